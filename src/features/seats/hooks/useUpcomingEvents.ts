import type {Campus} from '@domain/documents/campus';
import type {CampusEvent} from '@domain/documents/seats';
import {queryUpcomingEvents} from '@domain/queries/seats';
import {getStartOfDay, MINUTE_MS} from '@domain/time';
import {useQuery, type PagedResource} from '@/shared/firebase';
import {useNow} from '@/shared/services';

/** Events from the start of today. Without `isCancelled`, cancelled ones are included. */
export function useUpcomingEvents(
  {id, timeZone}: Campus,
  isCancelled?: boolean,
): PagedResource<CampusEvent> {
  const todayStartAt = getStartOfDay(useNow(MINUTE_MS), timeZone);
  return useQuery(queryUpcomingEvents(id, todayStartAt, isCancelled), {isCached: true});
}
