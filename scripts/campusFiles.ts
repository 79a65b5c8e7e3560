import {readFile} from 'node:fs/promises';
import {parse} from 'csv-parse/sync';
import {
  campusSettingsSchema,
  landmarkSettingsSchema,
} from '../functions/src/campuses/campusSchemas';
import type {CampusImport} from '../functions/src/campuses/saveImportedCampus';

/** Reads `<id>.json` and the `<id>.csv` beside it. */
export async function readCampusFiles(settingsPath: string): Promise<CampusImport> {
  const settings = campusSettingsSchema.parse(JSON.parse(await readFile(settingsPath, 'utf8')));
  const csv = await readFile(settingsPath.replace(/\.json$/, '.csv'), 'utf8');
  const rows = parse<Record<string, string>>(csv, {bom: true, columns: true, trim: true});
  const landmarks = rows.map(row =>
    landmarkSettingsSchema.parse({
      name: row.name,
      category: row.category,
      aliases: row.aliases ? row.aliases.split('|') : [],
      lat: Number(row.lat),
      lng: Number(row.lng),
      isPopular: row.popular === 'yes',
    }),
  );
  return {settings, landmarks};
}
