import {readdirSync} from 'node:fs';
import path from 'node:path';
import type {QueryFilter, QuerySpec} from '@domain/querySpec';

type AnySpec = QuerySpec<Record<string, unknown>>;
type AnyFilter = QueryFilter<Record<string, unknown>>;
type IndexField = {fieldPath: string} & (
  {order: 'ASCENDING' | 'DESCENDING'} | {arrayConfig: 'CONTAINS'}
);

export interface FirestoreIndex {
  collectionGroup: string;
  queryScope: 'COLLECTION';
  fields: IndexField[];
}

export interface QueryIndex {
  queryName: string;
  index: FirestoreIndex;
}

const QUERY_DIRECTORY = path.resolve('domain/queries');
// The trip kinds, because a query's `kind` parameter selects its collection.
const SAMPLE_ARGUMENTS = ['ride', 'delivery'];
const MAX_PARAMETER_COUNT = 8;

function listSubsets<T>(items: T[]): T[][] {
  return items.reduce<T[][]>(
    (subsets, item) => subsets.flatMap(subset => [subset, [...subset, item]]),
    [[]],
  );
}

function isRangeFilter([, operator]: AnyFilter): boolean {
  return operator.startsWith('<') || operator.startsWith('>');
}

/** Firestore's order: equality fields, the sort field, other range fields, then the summed field. */
function listIndexFields({orderBy, sumField}: AnySpec, filters: AnyFilter[]): IndexField[] {
  const equalityFields = filters
    .filter(filter => !isRangeFilter(filter))
    .sort(([first], [second]) => first.localeCompare(second))
    .map(([fieldPath, operator]): IndexField =>
      operator === 'array-contains'
        ? {fieldPath, arrayConfig: 'CONTAINS'}
        : {fieldPath, order: 'ASCENDING'},
    );
  const rangeNames = filters.filter(isRangeFilter).map(([name]) => name);
  const sortedNames = new Set(
    [orderBy?.[0], ...rangeNames.sort(), sumField].filter(name => name !== undefined),
  );
  const sortedFields = [...sortedNames].map((fieldPath): IndexField => ({
    fieldPath,
    order: orderBy?.[1] === 'desc' && fieldPath !== sumField ? 'DESCENDING' : 'ASCENDING',
  }));
  return [...equalityFields, ...sortedFields];
}

function listSpecIndexes(spec: AnySpec): FirestoreIndex[] {
  const collectionGroup = spec.collection.split('/').at(-1)!;
  return listSubsets(spec.optionalWhere ?? []).flatMap(optionalFilters => {
    const filters = [...(spec.where ?? []), ...optionalFilters];
    const fields = listIndexFields(spec, filters);
    // Firestore merges single-field indexes for a query that has only equality filters.
    const isEqualityOnly = !spec.orderBy && !spec.sumField && !filters.some(isRangeFilter);
    const fieldLists = isEqualityOnly ? fields.map(field => [field]) : [fields];
    return fieldLists.map(fieldList => ({
      collectionGroup,
      queryScope: 'COLLECTION' as const,
      fields: fieldList,
    }));
  });
}

/** The single-field and composite indexes that each `query…` function in `domain/queries/` uses. */
export function listQueryIndexes(): QueryIndex[] {
  const fileNames = readdirSync(QUERY_DIRECTORY).filter(fileName => fileName.endsWith('.ts'));
  return (
    fileNames
      // eslint-disable-next-line @typescript-eslint/no-require-imports -- the directory lists the modules.
      .flatMap(fileName => Object.entries(require(path.join(QUERY_DIRECTORY, fileName))))
      .filter(([exportName]) => exportName.startsWith('query'))
      .flatMap(([queryName, createSpec]) =>
        SAMPLE_ARGUMENTS.flatMap(sample => {
          const sampleArguments = Array<string>(MAX_PARAMETER_COUNT).fill(sample);
          const spec = (createSpec as (...values: string[]) => AnySpec)(...sampleArguments);
          return listSpecIndexes(spec).map(index => ({queryName, index}));
        }),
      )
  );
}
