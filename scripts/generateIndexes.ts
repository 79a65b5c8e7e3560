import {readFileSync, writeFileSync} from 'node:fs';
import {listQueryIndexes} from './queryIndexes';

const INDEXES_PATH = 'firestore.indexes.json';

const compositeIndexes = listQueryIndexes()
  .filter(({index}) => index.fields.length > 1)
  .map(({index}) => JSON.stringify(index));
const indexes = [...new Set(compositeIndexes)].sort();
// TTL policies and index exemptions are edited by hand.
const {fieldOverrides} = JSON.parse(readFileSync(INDEXES_PATH, 'utf8')) as {
  fieldOverrides: object[];
};
const overrides = fieldOverrides.map(override => JSON.stringify(override));

function formatArray(name: string, lines: string[]): string {
  return `  "${name}": [\n    ${lines.join(',\n    ')}\n  ]`;
}

writeFileSync(
  INDEXES_PATH,
  `{\n${formatArray('indexes', indexes)},\n${formatArray('fieldOverrides', overrides)}\n}\n`,
);
console.log(`Wrote ${indexes.length} composite indexes to ${INDEXES_PATH}.`);
