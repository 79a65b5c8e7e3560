import {useEffect} from 'react';
import type {UserAccount} from '@domain/documents/user';
import {
  queryCampusUsers,
  queryReviewedDrivers,
  querySuspendedUsers,
  queryUsersBySearchKey,
} from '@domain/queries/admin';
import {toSearchKey} from '@domain/text';
import {useQuery, type PagedResource} from '@/shared/firebase';
import {useDebouncedValue} from '@/shared/state/useDebouncedValue';

const FILTER_QUERIES = {
  all: queryCampusUsers,
  drivers: queryReviewedDrivers,
  suspended: querySuspendedUsers,
};
export type UserFilter = keyof typeof FILTER_QUERIES;

const DEBOUNCE_MS = 300;
const MIN_VISIBLE_MATCHES = 10;

/** One key for an ID number in any spelling, or the words of a name with the longest first. */
function toSearchTerms(text: string): string[] {
  const words = toSearchKey(text).split(' ').filter(Boolean);
  return words.length > 0 && /[\d/]/.test(text)
    ? [words.join('')]
    : words.sort((first, second) => second.length - first.length);
}

/** Firestore matches one term per query, so the other terms filter its pages. */
export function useUserSearch(
  campusId: string,
  text: string,
  filter: UserFilter,
): PagedResource<UserAccount> {
  const debouncedText = useDebouncedValue(text, DEBOUNCE_MS);
  const [queryTerm, ...otherTerms] = toSearchTerms(debouncedText);
  const users = useQuery(
    queryTerm ? queryUsersBySearchKey(campusId, queryTerm) : FILTER_QUERIES[filter](campusId),
  );
  const {data, hasMore, loadMore} = users;
  const matches = data?.filter(user => otherTerms.every(term => user.searchKeys.includes(term)));
  const needsNextPage = hasMore && (matches?.length ?? 0) < MIN_VISIBLE_MATCHES;
  useEffect(() => {
    if (needsNextPage) {
      loadMore();
    }
  }, [needsNextPage, loadMore, data]);

  return {...users, data: matches?.length === 0 && hasMore ? undefined : matches};
}
