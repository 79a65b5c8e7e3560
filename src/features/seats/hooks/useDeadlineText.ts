import {useTranslation} from 'react-i18next';
import type {EpochMs} from '@domain/time';
import type {Formatters} from '@/shared/formatting';

/** Returns a formatter for a time inside a sentence: `tomorrow at 7:30 am`, `Thu 14 Jan at 5:15 pm`. */
export function useDeadlineText({formatDay, formatTime}: Formatters): (time: EpochMs) => string {
  const {t} = useTranslation('seats');
  return function formatDeadline(time) {
    const day = formatDay(time);
    const isDate = /\d/.test(day);
    return t('deadline', {day: isDate ? day : day.toLowerCase(), time: formatTime(time)});
  };
}
