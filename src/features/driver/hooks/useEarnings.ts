import {bookingPaths, type DailyEarnings} from '@domain/documents/booking';
import type {MinorUnits} from '@domain/money';
import {DAYS_PER_WEEK, queryWeekEarnings} from '@domain/queries/driver';
import {DAY_MS, getStartOfDay, getUtcOffsetMs, MINUTE_MS, type EpochMs} from '@domain/time';
import {useAccount} from '@/shared/account';
import {useDocument, useQuery, type Resource} from '@/shared/firebase';
import {useNow} from '@/shared/services';

export function getEarningsTotal({walletAmount, cashAmount}: DailyEarnings): MinorUnits {
  return walletAmount + cashAmount;
}

function createEmptyDay(dayStartAt: EpochMs): DailyEarnings {
  return {id: String(dayStartAt), dayStartAt, walletAmount: 0, cashAmount: 0, tripCount: 0};
}

function useTodayStart(): EpochMs {
  return getStartOfDay(useNow(MINUTE_MS), useAccount().campus.timeZone);
}

/** Undefined until it has loaded. */
export function useTodayEarnings(): DailyEarnings | undefined {
  const dayStartAt = useTodayStart();
  const path = bookingPaths.earningDay(useAccount().user.id, dayStartAt);
  const {data} = useDocument(path, {isCached: true});
  return data === null ? createEmptyDay(dayStartAt) : data;
}

export interface WeekEarnings {
  /** Seven days from Monday, including those without earnings. */
  resource: Resource<DailyEarnings[]>;
  weekStartAt: EpochMs;
  todayIndex: number;
}

export function useWeekEarnings(weeksAgo: number): WeekEarnings {
  const {user, campus} = useAccount();
  const todayStartAt = useTodayStart();
  const sundayBasedIndex = new Date(todayStartAt + getUtcOffsetMs(campus.timeZone)).getUTCDay();
  const todayIndex = (sundayBasedIndex + 6) % DAYS_PER_WEEK;
  const weekStartAt = todayStartAt - (todayIndex + weeksAgo * DAYS_PER_WEEK) * DAY_MS;
  const resource = useQuery(queryWeekEarnings(user.id, weekStartAt), {isCached: weeksAgo === 0});
  const storedDays = resource.data;
  const days =
    storedDays &&
    Array.from({length: DAYS_PER_WEEK}, (_, index) => {
      const dayStartAt = weekStartAt + index * DAY_MS;
      return storedDays.find(day => day.dayStartAt === dayStartAt) ?? createEmptyDay(dayStartAt);
    });
  return {resource: {...resource, data: days}, weekStartAt, todayIndex};
}
