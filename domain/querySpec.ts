import type {CollectionPath} from './paths';

export type FilterOperator = '==' | '<' | '<=' | '>' | '>=' | 'in' | 'array-contains';
export type QueryFilter<T> = [field: keyof T & string, operator: FilterOperator, value: unknown];

/**
 * A Firestore query as plain data. Every query is built by a function in `domain/queries/`, so that
 * one test can check all of them against `firestore.indexes.json`.
 */
export interface QuerySpec<T> {
  collection: CollectionPath<T>;
  where?: QueryFilter<T>[];
  /** Filters that are dropped when their value is undefined. */
  optionalWhere?: QueryFilter<T>[];
  orderBy?: [field: keyof T & string, direction: 'asc' | 'desc'];
  /** The page size. Counts and sums ignore it. */
  limit: number;
  /** The field that a sum adds up; a composite index must include it. */
  sumField?: keyof T & string;
}

export function getActiveFilters<T>(spec: QuerySpec<T>): QueryFilter<T>[] {
  const optionalFilters = (spec.optionalWhere ?? []).filter(([, , value]) => value !== undefined);
  return [...(spec.where ?? []), ...optionalFilters];
}
