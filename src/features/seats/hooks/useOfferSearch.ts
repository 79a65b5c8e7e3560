import {useState} from 'react';
import type {Campus} from '@domain/documents/campus';
import type {IntercityOffer} from '@domain/documents/seats';
import {queryIntercityOffers} from '@domain/queries/seats';
import {getDayRange, MAX_OFFER_LEAD_MS} from '@domain/seatRules';
import {MINUTE_MS, type EpochMs} from '@domain/time';
import {useAccount} from '@/shared/account';
import {useQuery, type PagedResource} from '@/shared/firebase';
import {useNow} from '@/shared/services';

export interface OfferFilter {
  origin: Campus;
  /** Null matches every destination. */
  destination: Campus | null;
  /** Null matches every day. */
  dayStartAt: EpochMs | null;
}

export interface OfferSearch {
  filter: OfferFilter;
  changeFilter(changes: Partial<OfferFilter>): void;
  todayStartAt: EpochMs;
  offers: PagedResource<IntercityOffer>;
}

export function useOfferSearch(): OfferSearch {
  const {campus} = useAccount();
  const now = useNow(MINUTE_MS);
  const [filter, setFilter] = useState<OfferFilter>({
    origin: campus,
    destination: null,
    dayStartAt: null,
  });
  const {origin, destination, dayStartAt} = filter;
  // Whole days keep the query, and so its listener and cache entry, the same all day.
  const today = getDayRange(now, origin.timeZone);
  const {startAt, endAt} =
    dayStartAt === null
      ? {startAt: today.startAt, endAt: today.endAt + MAX_OFFER_LEAD_MS}
      : getDayRange(dayStartAt, origin.timeZone);
  const offers = useQuery(queryIntercityOffers(origin.id, startAt, endAt, destination?.id), {
    isCached: true,
  });
  return {
    filter,
    changeFilter: changes => setFilter({...filter, ...changes}),
    todayStartAt: today.startAt,
    offers: {...offers, data: offers.data?.filter(offer => offer.departAt > now)},
  };
}
