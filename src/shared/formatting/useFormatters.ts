import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import type {Campus} from '@domain/documents/campus';
import {formatMoney, type MinorUnits} from '@domain/money';
import {useAccount} from '../account';
import {useServices} from '../services';
import {createDateFormatters, type DateFormatters} from './dates';

export interface Formatters extends DateFormatters {
  formatAmount(amount: MinorUnits): string;
  formatDistance(distanceKm: number): string;
}

/** Formats in the currency and time zone of `campus`, by default the user's own. */
export function useFormatters(campus?: Pick<Campus, 'currency' | 'timeZone'>): Formatters {
  const ownCampus = useAccount().campus;
  const {currency, timeZone} = campus ?? ownCampus;
  const {clock} = useServices();
  const {t} = useTranslation('common');
  return useMemo(
    () => ({
      ...createDateFormatters(timeZone, () => clock.now(), t),
      formatAmount: amount => formatMoney(amount, currency),
      formatDistance: distanceKm => t('distanceKm', {distance: distanceKm.toFixed(1)}),
    }),
    [currency, timeZone, clock, t],
  );
}
