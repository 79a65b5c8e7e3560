import {mkdtempSync, readFileSync, rmSync, writeFileSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {readCampusFiles} from '../campusFiles';

const SETTINGS = readFileSync('data/campuses/unilag.json', 'utf8');
const HEADER = 'name,category,aliases,lat,lng,popular';
const GATE_ROW = 'Main Gate,gate,First Gate|Unilag Gate,6.5177,3.38517,yes';
const VALID_ROWS = [HEADER, GATE_ROW, 'New Hall,hall,,6.51983,3.39244,no'].join('\n');

let directory;
beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'campus-'));
});
afterEach(() => rmSync(directory, {recursive: true}));

function readFiles({csv = VALID_ROWS, json = SETTINGS}) {
  writeFileSync(join(directory, 'campus.json'), json);
  writeFileSync(join(directory, 'campus.csv'), csv);
  return readCampusFiles(join(directory, 'campus.json'));
}

test.each([
  ['a byte-order mark and CRLF', `\uFEFF${HEADER}\r\n${GATE_ROW}\r\n`],
  ['title rows and empty rows', `UNILAG landmarks,,,,,\n\n${HEADER}\n,,,,,\n${GATE_ROW}\n\n`],
  ['an extra column', `${HEADER},Remarks\n${GATE_ROW},Checked in May`],
  ['tabs', `${HEADER}\n${GATE_ROW}`.replaceAll(',', '\t')],
  [
    'semicolons and decimal commas',
    'name;category;aliases;lat;lng;popular\nMain Gate;gate;First Gate|Unilag Gate;6,5177;3,38517;yes',
  ],
  [
    'capitals, spaces and reordered columns',
    'Latitude, Longitude, Name, Category, Popular, Aliases,\n6.5177° N, 3.38517, Main Gate, Gate, TRUE, First Gate | Unilag Gate,',
  ],
])('reads a CSV file with %s', async (_variant, csv) => {
  expect((await readFiles({csv})).landmarks).toEqual([
    {
      name: 'Main Gate',
      category: 'gate',
      aliases: ['First Gate', 'Unilag Gate'],
      lat: 6.5177,
      lng: 3.38517,
      isPopular: true,
    },
  ]);
});

test.each([
  ['Arts,faculty,,3.39782,6.51981,no', 'coordinates [3.39782,6.51981] have lat and lng swapped'],
  ['Arts,faculty,,7.51981,3.39782,no', 'coordinates [7.51981,3.39782] are over 15 km'],
  ['Arts,faculty,,,3.39782,no', 'lat is missing'],
  ['Arts,faculty,,N/A,3.39782,no', 'lat "N/A": expected degrees'],
  ['Arts,hostel,,6.51981,3.39782,no', 'category "hostel"'],
  ['Arts,faculty,,6.51981,3.39782,maybe', 'popular "maybe"'],
  ['Arts,faculty,,6,51981,3,39782,no', 'Cell "39782" has no column'],
  ['MAIN GATE,gate,,6.51981,3.39782,no', 'name "MAIN GATE" is used by another landmark'],
])('names the file, line and value of the row %s', async (row, expectedMessage) => {
  await expect(readFiles({csv: `${VALID_ROWS}\n${row}`})).rejects.toThrow(
    `campus.csv:4: ${expectedMessage}`,
  );
});

test.each([
  ['a misspelt column', VALID_ROWS.replace('popular', 'populer'), 'Column "populer" is not one of'],
  ['swapped columns', VALID_ROWS.replace('lat,lng', 'lng,lat'), 'have lat and lng swapped'],
  ['no header', GATE_ROW, 'No header row'],
  ['no rows', HEADER, 'Found 0 landmarks'],
  ['another encoding', Buffer.from(VALID_ROWS.replace('New', 'Café'), 'latin1'), 'not UTF-8'],
])('refuses a CSV file with %s', async (_problem, csv, expectedMessage) => {
  await expect(readFiles({csv})).rejects.toThrow(expectedMessage);
});

test.each([
  ['"perKmFare": 10000', '"perKmFare": -5', 'campus.json:14: perKmFare -5 is not in 0–5000000'],
  ['"perKmFare": 10000', '"perKmFare": "100"', 'campus.json:14: tariff.perKmFare "100"'],
  ['\\\\d{9}', '(1+)+2', 'campus.json:7: idRegex "(1+)+2" can backtrack too long'],
  ['"securityPhone"', '"securityphone"', 'campus.json:10: Unrecognized key: "securityphone"'],
  ['"Lagos",', '"Lagos"', 'campus.json:6: '],
])('locates the problem when %s becomes %s', async (original, replacement, expectedMessage) => {
  await expect(readFiles({json: SETTINGS.replace(original, replacement)})).rejects.toThrow(
    expectedMessage,
  );
});
