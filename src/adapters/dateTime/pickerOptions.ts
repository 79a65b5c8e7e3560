import type {DateTimePickerProps} from '@/di';

interface RangeOptions {
  minimumDate: Date | undefined;
  maximumDate: Date | undefined;
  timeZoneName: string;
}

export function toRangeOptions({minimum, maximum, timeZone}: DateTimePickerProps): RangeOptions {
  return {
    minimumDate: minimum === undefined ? undefined : new Date(minimum),
    maximumDate: maximum === undefined ? undefined : new Date(maximum),
    timeZoneName: timeZone,
  };
}

/** Android's time dialog has no range, and the initial value can lie outside it. */
export function clampToRange(date: Date, {minimum, maximum}: DateTimePickerProps): number {
  return Math.min(Math.max(date.getTime(), minimum ?? -Infinity), maximum ?? Infinity);
}
