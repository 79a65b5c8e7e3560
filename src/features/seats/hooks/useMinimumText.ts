import {useTranslation} from 'react-i18next';
import type {Shuttle} from '@domain/documents/seats';
import {getBookedSeatCount, getDecisionTime} from '@domain/seatRules';
import type {Formatters} from '@/shared/formatting';
import {useDeadlineText} from './useDeadlineText';

/** Returns a function that says how near an open shuttle is to being confirmed. */
export function useMinimumText(formatters: Formatters): (shuttle: Shuttle) => string {
  const {t} = useTranslation('seats');
  const formatDeadline = useDeadlineText(formatters);
  return function describeMinimum(shuttle) {
    const time = formatDeadline(getDecisionTime(shuttle));
    const missingCount = shuttle.minSeats - getBookedSeatCount(shuttle);
    return missingCount > 0
      ? t('shuttle.needed', {count: missingCount, time})
      : t('shuttle.minimumReached', {count: shuttle.minSeats, time});
  };
}
