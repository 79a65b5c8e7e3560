import {useMemo, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {LEDGER_KINDS, type LedgerRow} from '@domain/documents/ledger';
import {queryLedgerRows} from '@domain/queries/payments';
import {DAY_MS} from '@domain/time';
import {useAccount} from '@/shared/account';
import {
  AppText,
  ChipGroup,
  Column,
  IconButton,
  InlineNotice,
  PagedList,
  Screen,
  space,
} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import type {ScreenProps} from '@/shared/navigation';
import {TransactionFilterSheet, type TransactionFilter} from '../components/TransactionFilterSheet';
import {TransactionRow} from '../components/TransactionRow';

/** Rows of one operation share `createdAt`, and Firestore would order those by id. */
function compareNewestFirst(left: LedgerRow, right: LedgerRow): number {
  return right.createdAt - left.createdAt || right.sequence - left.sequence;
}

export function TransactionsScreen({navigation}: ScreenProps<'Transactions'>): ReactElement {
  const {t} = useTranslation('wallet');
  const {user} = useAccount();
  const {formatDate, formatDay, formatTime} = useFormatters();
  const [filter, setFilter] = useState<TransactionFilter>({});
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const {kind, status, firstDayAt, lastDayAt} = filter;
  const sheetFilterLabels = [
    status && t(`status.${status}`),
    firstDayAt && t('history.since', {date: formatDate(firstDayAt)}),
    lastDayAt && t('history.until', {date: formatDate(lastDayAt)}),
  ].filter(Boolean);
  const sheetFilterCount = sheetFilterLabels.length;
  const isFiltered = kind !== undefined || sheetFilterCount > 0;

  const history = useQuery(
    queryLedgerRows(user.id, kind, status, firstDayAt, lastDayAt && lastDayAt + DAY_MS),
    {isCached: !isFiltered},
  );
  const rows = useMemo(
    () => history.data && [...history.data].sort(compareNewestFirst),
    [history.data],
  );

  function renderRow(row: LedgerRow, index: number): ReactElement {
    const previousRow = rows?.[index - 1];
    const day = formatDay(row.createdAt);
    return (
      <Column>
        {(!previousRow || formatDay(previousRow.createdAt) !== day) && (
          <AppText
            role="heading"
            variant="label"
            color="muted"
            style={index > 0 && styles.laterDay}>
            {day}
          </AppText>
        )}
        <TransactionRow row={row} timeText={formatTime(row.createdAt)} />
      </Column>
    );
  }

  const clearAction = {label: t('history.clearFilters'), onPress: () => setFilter({})};
  const topUpAction = {label: t('topUp'), onPress: () => navigation.navigate('TopUp')};
  const filterButton = (
    <IconButton
      icon="tune-variant"
      label={
        sheetFilterCount > 0
          ? t('history.filterActive', {count: sheetFilterCount})
          : t('history.filter')
      }
      badgeCount={sheetFilterCount}
      onPress={() => setIsSheetOpen(true)}
    />
  );
  return (
    <Screen isFixed isPlain title={t('history.title')} headerAction={filterButton}>
      <Column gap="xs" style={styles.filters}>
        <ChipGroup
          label={t('history.kind')}
          choices={[
            {value: undefined, label: t('history.all')},
            ...LEDGER_KINDS.map(value => ({value, label: t(`history.kinds.${value}`)})),
          ]}
          value={kind}
          onChange={value => setFilter({...filter, kind: value})}
        />
        {sheetFilterCount > 0 && (
          <InlineNotice
            icon="tune-variant"
            text={sheetFilterLabels.join(' · ')}
            action={clearAction}
          />
        )}
      </Column>
      <PagedList
        resource={{...history, data: rows}}
        separator="divider"
        renderItem={renderRow}
        empty={{
          icon: 'receipt-text-outline',
          title: t('history.emptyTitle'),
          body: t(isFiltered ? 'history.noMatchBody' : 'history.emptyBody'),
          action: isFiltered ? clearAction : topUpAction,
        }}
      />
      <TransactionFilterSheet
        isOpen={isSheetOpen}
        filter={filter}
        onChange={setFilter}
        onClose={() => setIsSheetOpen(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {paddingTop: space.sm, paddingHorizontal: space.lg},
  laterDay: {marginTop: space.lg},
});
