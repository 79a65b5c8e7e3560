import {lightFormat} from 'date-fns/lightFormat';
import type {TFunction} from 'i18next';
import {DAY_MS, getStartOfDay, getUtcOffsetMs, type EpochMs, type TimeZone} from '@domain/time';

/** A `Date` whose local fields show the wall clock of `timeZone`, whatever the phone's zone. */
function toWallClock(time: EpochMs, timeZone: TimeZone): Date {
  const shifted = new Date(time + getUtcOffsetMs(timeZone));
  return new Date(
    shifted.getUTCFullYear(),
    shifted.getUTCMonth(),
    shifted.getUTCDate(),
    shifted.getUTCHours(),
    shifted.getUTCMinutes(),
  );
}

export interface DateFormatters {
  /** `2:41 pm` */
  formatTime(time: EpochMs): string;
  /** `Sat` */
  formatWeekday(time: EpochMs): string;
  /** `Sat 23` */
  formatShortDay(time: EpochMs): string;
  /** `10 Jan 2027` */
  formatDate(time: EpochMs): string;
  /** `Today`, `Yesterday`, `Tomorrow`, `Sat 23 Jan`, or the full date in another year. */
  formatDay(time: EpochMs): string;
  /** `Sat 23 Jan · 6:00 pm` */
  formatDayAndTime(time: EpochMs): string;
}

export function createDateFormatters(
  timeZone: TimeZone,
  getNow: () => EpochMs,
  t: TFunction<'common'>,
): DateFormatters {
  const weekdayNames = t('dates.weekdays').split(',');
  const monthNames = t('dates.months').split(',');

  function formatTime(time: EpochMs): string {
    return lightFormat(toWallClock(time, timeZone), 'h:mm aaa');
  }
  function formatWeekday(time: EpochMs): string {
    return weekdayNames[toWallClock(time, timeZone).getDay()]!;
  }
  function formatShortDay(time: EpochMs): string {
    return `${formatWeekday(time)} ${toWallClock(time, timeZone).getDate()}`;
  }
  function formatDate(time: EpochMs): string {
    const date = toWallClock(time, timeZone);
    return `${date.getDate()} ${monthNames[date.getMonth()]} ${date.getFullYear()}`;
  }
  function formatDay(time: EpochMs): string {
    const now = getNow();
    const dayOffset = (getStartOfDay(time, timeZone) - getStartOfDay(now, timeZone)) / DAY_MS;
    const nearDayKey = (['dates.yesterday', 'dates.today', 'dates.tomorrow'] as const)[
      dayOffset + 1
    ];
    if (nearDayKey) {
      return t(nearDayKey);
    }
    const date = toWallClock(time, timeZone);
    return date.getFullYear() === toWallClock(now, timeZone).getFullYear()
      ? `${formatShortDay(time)} ${monthNames[date.getMonth()]}`
      : formatDate(time);
  }
  function formatDayAndTime(time: EpochMs): string {
    return `${formatDay(time)} · ${formatTime(time)}`;
  }
  return {formatTime, formatWeekday, formatShortDay, formatDate, formatDay, formatDayAndTime};
}

/** `245000` → `4:05` */
export function formatMinutesAndSeconds(durationMs: number): string {
  const secondCount = Math.max(0, Math.ceil(durationMs / 1000));
  return `${Math.floor(secondCount / 60)}:${String(secondCount % 60).padStart(2, '0')}`;
}

/** Whole minutes, rounded up, and at least 1. */
export function toDisplayMinutes(durationMs: number): number {
  return Math.max(1, Math.ceil(durationMs / 60_000));
}
