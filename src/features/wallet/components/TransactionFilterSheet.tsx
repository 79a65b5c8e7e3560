import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {LEDGER_STATUSES, type LedgerKind, type LedgerStatus} from '@domain/documents/ledger';
import {getStartOfDay, MINUTE_MS, type EpochMs} from '@domain/time';
import {useAccount} from '@/shared/account';
import {DateTimeField} from '@/shared/components';
import {Button, ChipGroup, FieldFrame, Sheet} from '@/shared/design-system';
import {useNow} from '@/shared/services';

export interface TransactionFilter {
  kind?: LedgerKind;
  status?: LedgerStatus;
  /** The start of the first and of the last day to show, in the campus's time zone. */
  firstDayAt?: EpochMs;
  lastDayAt?: EpochMs;
}

interface TransactionFilterSheetProps {
  isOpen: boolean;
  filter: TransactionFilter;
  onChange(filter: TransactionFilter): void;
  onClose: () => void;
}

export function TransactionFilterSheet({
  isOpen,
  filter,
  onChange,
  onClose,
}: TransactionFilterSheetProps): ReactElement {
  const {t} = useTranslation('wallet');
  const {timeZone} = useAccount().campus;
  const now = useNow(MINUTE_MS);
  const footer = (
    <>
      <Button label={t('history.show')} onPress={onClose} />
      <Button variant="text" label={t('history.clearFilters')} onPress={() => onChange({})} />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={t('history.filterTitle')} footer={footer} onClose={onClose}>
      <FieldFrame label={t('history.status')}>
        <ChipGroup
          wrap
          label={t('history.status')}
          choices={[
            {value: undefined, label: t('history.all')},
            ...LEDGER_STATUSES.map(value => ({value, label: t(`status.${value}`)})),
          ]}
          value={filter.status}
          onChange={status => onChange({...filter, status})}
        />
      </FieldFrame>
      <DateTimeField
        mode="date"
        label={t('history.from')}
        timeZone={timeZone}
        maximum={filter.lastDayAt ?? now}
        value={filter.firstDayAt ?? null}
        onChange={time => onChange({...filter, firstDayAt: getStartOfDay(time, timeZone)})}
      />
      <DateTimeField
        mode="date"
        label={t('history.to')}
        timeZone={timeZone}
        minimum={filter.firstDayAt}
        maximum={now}
        value={filter.lastDayAt ?? null}
        onChange={time => onChange({...filter, lastDayAt: getStartOfDay(time, timeZone)})}
      />
    </Sheet>
  );
}
