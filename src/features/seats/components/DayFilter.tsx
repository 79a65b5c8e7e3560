import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_OFFER_LEAD_MS} from '@domain/seatRules';
import {DAY_MS, getStartOfDay, type EpochMs} from '@domain/time';
import {useDependencies} from '@/di';
import {ChipGroup, type Choice} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {OfferSearch} from '../hooks/useOfferSearch';

const CHIP_DAY_COUNT = 7;

/** The start of a day, null for any day, or `other` for the date picker. */
type DayChoice = EpochMs | 'other' | null;

export function DayFilter({search}: {search: OfferSearch}): ReactElement {
  const {t} = useTranslation(['seats', 'common']);
  const {DateTimePicker} = useDependencies();
  const {formatShortDay, formatDay} = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const {todayStartAt, filter} = search;
  const {dayStartAt, origin} = filter;
  const isOtherDay = dayStartAt !== null && dayStartAt >= todayStartAt + CHIP_DAY_COUNT * DAY_MS;
  const choices: Choice<DayChoice>[] = [
    {value: null, label: t('intercity.anyDay')},
    ...Array.from({length: CHIP_DAY_COUNT}, (_, index) => {
      const value = todayStartAt + index * DAY_MS;
      return {value, label: index === 0 ? t('common:dates.today') : formatShortDay(value)};
    }),
    {
      value: 'other',
      label: isOtherDay ? formatDay(dayStartAt) : t('intercity.otherDay'),
      icon: 'calendar-outline',
    },
  ];
  return (
    <>
      <ChipGroup<DayChoice>
        label={t('intercity.day')}
        choices={choices}
        value={isOtherDay ? 'other' : dayStartAt}
        onChange={value =>
          value === 'other' ? setIsPickerOpen(true) : search.changeFilter({dayStartAt: value})
        }
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          label={t('intercity.day')}
          timeZone={origin.timeZone}
          minimum={todayStartAt}
          maximum={todayStartAt + MAX_OFFER_LEAD_MS}
          value={dayStartAt ?? todayStartAt}
          onPick={time => {
            setIsPickerOpen(false);
            search.changeFilter({dayStartAt: getStartOfDay(time, origin.timeZone)});
          }}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </>
  );
}
