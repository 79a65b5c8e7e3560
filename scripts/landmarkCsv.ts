import {parse, type Info} from 'csv-parse/sync';
import {z} from 'zod';
import {validateCampusCenter, validateLandmark, type LandmarkSettings} from '../domain/campusRules';
import {parseDegrees} from '../domain/coordinateText';
import type {CountryCode} from '../domain/documents/campus';
import type {LatLng} from '../domain/geography';
import {MAX_LANDMARKS_PER_CAMPUS} from '../domain/queries/campuses';
import {normalizeLine} from '../domain/text';
import {landmarkSettingsSchema} from '../functions/src/campuses/campusSchemas';
import {describeIssue, InvalidFileError, type FileProblem} from './fileProblems';

interface CsvRow {
  line: number;
  cells: string[];
}

interface LandmarkRow {
  line: number;
  landmark: LandmarkSettings;
}

const REQUIRED_COLUMNS = ['name', 'category', 'lat', 'lng'];
const COLUMNS = [...REQUIRED_COLUMNS, 'aliases', 'popular'];
const COLUMN_SYNONYMS: Record<string, string> = {
  latitude: 'lat',
  longitude: 'lng',
  long: 'lng',
  lon: 'lng',
  alias: 'aliases',
};
// Spreadsheets in locales with a decimal comma separate cells with semicolons.
const DELIMITERS = [',', ';', '\t'];

function createDegreesSchema(axis: keyof LatLng): z.ZodType<number> {
  return z
    .string()
    .refine(text => parseDegrees(text, axis) !== null, 'expected degrees, such as 6.5177')
    .transform(text => parseDegrees(text, axis)!);
}

const rowSchema = z
  .object({
    name: landmarkSettingsSchema.shape.name,
    category: z.string().toLowerCase().pipe(landmarkSettingsSchema.shape.category),
    aliases: z
      .string()
      .transform(text => text.split('|').filter(alias => alias.trim() !== ''))
      .pipe(z.array(z.string().transform(normalizeLine)))
      .default([]),
    lat: createDegreesSchema('lat'),
    lng: createDegreesSchema('lng'),
    popular: z.stringbool().default(false),
  })
  .transform(({popular, ...fields}) => ({...fields, isPopular: popular}));

function toColumnName(cell: string): string {
  return COLUMN_SYNONYMS[cell.toLowerCase()] ?? cell.toLowerCase();
}

/** Returns the rows from the header on; title rows above the header are skipped. */
function parseRows(path: string, text: string): CsvRow[] {
  const lines = text.split(/\r\n|\r|\n/);
  const headerIndex = lines.findIndex(line => /\bname\b/i.test(line) && /\blat/i.test(line));
  const delimiter = DELIMITERS.find(candidate => lines[headerIndex]?.includes(candidate));
  if (delimiter === undefined) {
    const message = `No header row. Expected the columns ${COLUMNS.join(', ')}.`;
    throw new InvalidFileError(path, [{message}]);
  }
  try {
    const records = parse(text, {
      delimiter,
      record_delimiter: ['\r\n', '\n', '\r'],
      from_line: headerIndex + 1,
      info: true,
      trim: true,
      relax_quotes: true,
      relax_column_count: true,
      skip_empty_lines: true,
      skip_records_with_empty_values: true,
    }) as unknown as {record: string[]; info: Info}[];
    return records.map(({record, info}) => ({
      line: info.lines,
      cells: record.map(cell => cell.trim()),
    }));
  } catch (error) {
    throw new InvalidFileError(path, [{message: (error as Error).message}]);
  }
}

function findHeaderProblems({line, cells}: CsvRow): FileProblem[] {
  const names = cells.map(toColumnName);
  // While a column is absent, an unknown one may be its misspelling, whose values would be lost.
  const unknownCells = COLUMNS.every(name => names.includes(name))
    ? []
    : cells.filter(cell => cell !== '' && !COLUMNS.includes(toColumnName(cell)));
  return [
    ...REQUIRED_COLUMNS.filter(name => !names.includes(name)).map(
      name => `Column ${name} is missing.`,
    ),
    ...COLUMNS.filter(name => names.indexOf(name) !== names.lastIndexOf(name)).map(
      name => `Column ${name} appears twice.`,
    ),
    ...unknownCells.map(cell => `Column "${cell}" is not one of ${COLUMNS.join(', ')}.`),
  ].map(message => ({line, message}));
}

function parseLandmarkRow({line, cells}: CsvRow, columns: string[]): LandmarkRow | FileProblem[] {
  const strayCell = cells.find((cell, index) => cell !== '' && !columns[index]);
  if (strayCell !== undefined) {
    const message = `Cell "${strayCell}" has no column. Quote any value that contains the separator.`;
    return [{line, message}];
  }
  const record = Object.fromEntries(
    columns.map((name, index) => [name, cells[index] || undefined]),
  );
  const result = rowSchema.safeParse(record, {reportInput: true});
  return result.success
    ? {line, landmark: result.data}
    : result.error.issues.map(issue => ({line, message: describeIssue(issue)}));
}

function getMedian(values: number[]): number {
  return [...values].sort((first, second) => first - second)[Math.floor(values.length / 2)]!;
}

function findLandmarkProblems(rows: LandmarkRow[], countryCode: CountryCode): FileProblem[] {
  const landmarks = rows.map(row => row.landmark);
  // The median, so that one wrong row cannot move the centre away from the correct rows.
  const center = {
    lat: getMedian(landmarks.map(landmark => landmark.lat)),
    lng: getMedian(landmarks.map(landmark => landmark.lng)),
  };
  const centerErrors = validateCampusCenter(center, countryCode);
  if (centerErrors.length > 0) {
    return centerErrors.map(error => ({message: `The median ${error.message}`}));
  }
  return rows.flatMap(({line, landmark}, index) =>
    validateLandmark(landmark, center, landmarks.slice(0, index)).map(({message}) => ({
      line,
      message,
    })),
  );
}

export function parseLandmarkCsv(
  path: string,
  text: string,
  countryCode: CountryCode,
): LandmarkSettings[] {
  const [header, ...csvRows] = parseRows(path, text);
  if (header === undefined || csvRows.length === 0 || csvRows.length > MAX_LANDMARKS_PER_CAMPUS) {
    const message = `Found ${csvRows.length} landmarks; expected 1–${MAX_LANDMARKS_PER_CAMPUS}.`;
    throw new InvalidFileError(path, [{message}]);
  }
  const headerProblems = findHeaderProblems(header);
  if (headerProblems.length > 0) {
    throw new InvalidFileError(path, headerProblems);
  }
  const results = csvRows.map(row => parseLandmarkRow(row, header.cells.map(toColumnName)));
  const rows = results.filter((result): result is LandmarkRow => !Array.isArray(result));
  const problems = [
    ...results.filter(result => Array.isArray(result)).flat(),
    ...(rows.length > 0 ? findLandmarkProblems(rows, countryCode) : []),
  ];
  if (problems.length > 0) {
    throw new InvalidFileError(path, problems);
  }
  return rows.map(row => row.landmark);
}
