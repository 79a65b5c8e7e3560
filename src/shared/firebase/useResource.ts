import {useMemo} from 'react';
import type {DocumentPath} from '@domain/paths';
import type {QuerySpec} from '@domain/querySpec';
import {useServices} from '../services/useServices';
import {useObservable} from '../state/ObservableValue';
import type {ResourceState} from './LiveResource';
import type {ResourceOptions} from './ResourceRegistry';

export interface Resource<T> extends ResourceState<T> {
  retry(): void;
}

export interface PagedResource<T> extends Resource<T[]> {
  hasMore: boolean;
  loadMore(): void;
}

const DISABLED_STATE = {data: undefined, error: null, isStale: false, syncedAt: null};
const DISABLED_RESOURCE = {
  getSnapshot: () => DISABLED_STATE,
  subscribe: () => () => undefined,
  retry: () => undefined,
  loadMore: () => undefined,
  hasMore: () => false,
};

/** Listens to a document. A null `path` listens to nothing. */
export function useDocument<T>(
  path: DocumentPath<T> | null,
  {isCached}: ResourceOptions = {},
): Resource<T | null> {
  const {resources} = useServices();
  const resource = useMemo(
    () => (path === null ? DISABLED_RESOURCE : resources.getDocument(path, {isCached})),
    [resources, path, isCached],
  );
  const state = useObservable<ResourceState<T | null>>(resource);
  return {...state, retry: resource.retry};
}

/** Listens to a query. Specs are compared by value, so the caller need not memoise `spec`. */
export function useQuery<T>(
  spec: QuerySpec<T> | null,
  {isCached}: ResourceOptions = {},
): PagedResource<T> {
  const {resources} = useServices();
  const specKey = JSON.stringify(spec);
  const resource = useMemo(
    () => (spec === null ? DISABLED_RESOURCE : resources.getQuery(spec, {isCached})),
    // eslint-disable-next-line react-hooks/exhaustive-deps -- specKey is the value of spec.
    [resources, specKey, isCached],
  );
  const state = useObservable<ResourceState<T[]>>(resource);
  return {
    ...state,
    retry: resource.retry,
    hasMore: resource.hasMore(),
    loadMore: resource.loadMore,
  };
}
