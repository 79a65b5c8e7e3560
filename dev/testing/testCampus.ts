import {saveImportedCampus} from '../../functions/src/campuses/saveImportedCampus';
import {readCampusFiles} from '../../scripts/campusFiles';
import type {Campus, Tariff} from '../../domain/documents/campus';
import type {ServerDependencies} from '../../functions/src/core/dependencies';

/**
 * Flat, so that on any route a single fare is ₦600, a Charter ₦1,200, a Shared seat ₦360, an urgent
 * delivery ₦800, the guest surcharge 20% and the cancellation fee ₦50.
 */
export const FLAT_TARIFF: Partial<Tariff> = {baseFare: 60_000, perKmFare: 0};

export interface CampusSeed {
  /** The file in `data/campuses/` that supplies the settings and landmarks. */
  template?: 'unilag' | 'oau' | 'ug-legon' | 'knust';
  name?: string;
  tariff?: Partial<Tariff>;
}

/** A private copy of a real campus, so that tests can share one database. */
export async function seedCampus(
  {store}: ServerDependencies,
  {template = 'unilag', name, tariff = template === 'unilag' ? FLAT_TARIFF : {}}: CampusSeed = {},
): Promise<Campus> {
  const {settings, landmarks} = await readCampusFiles(`data/campuses/${template}.json`);
  const id = store.createId();
  return saveImportedCampus(store, {
    landmarks,
    // The suffix keeps copies apart from the real campus in a campus picker.
    settings: {
      ...settings,
      id,
      name: name ?? `${settings.name} ${id.slice(0, 4)}`,
      tariff: {...settings.tariff, ...tariff},
    },
  });
}
