import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queryRecentLedgerRows} from '@domain/queries/payments';
import {getStartOfDay, MINUTE_MS} from '@domain/time';
import {useAccount} from '@/shared/account';
import {
  Button,
  Card,
  Column,
  Divider,
  EmptyState,
  ResourceView,
  RowsSkeleton,
  SectionTitle,
} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';
import {useNow} from '@/shared/services';
import {TransactionRow} from './TransactionRow';

export function RecentTransactions(): ReactElement {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  const {user, campus} = useAccount();
  const {formatDay, formatTime} = useFormatters();
  const todayStartAt = getStartOfDay(useNow(MINUTE_MS), campus.timeZone);
  const recentRows = useQuery(queryRecentLedgerRows(user.id), {isCached: true});
  const seeAllButton = (
    <Button
      variant="text"
      label={t('history.seeAll')}
      onPress={() => navigation.navigate('Transactions')}
    />
  );
  return (
    <Column gap="xs">
      <SectionTitle
        title={t('history.title')}
        action={recentRows.data?.length !== 0 && seeAllButton}
      />
      <ResourceView resource={recentRows} skeleton={<RowsSkeleton rowCount={4} />}>
        {rows =>
          rows.length === 0 ? (
            <EmptyState
              icon="receipt-text-outline"
              title={t('history.emptyTitle')}
              body={t('history.emptyBody')}
            />
          ) : (
            <Card isList>
              {rows.map((row, index) => (
                <Fragment key={row.id}>
                  {index > 0 && <Divider />}
                  <TransactionRow
                    row={row}
                    timeText={
                      row.createdAt >= todayStartAt
                        ? formatTime(row.createdAt)
                        : formatDay(row.createdAt)
                    }
                  />
                </Fragment>
              ))}
            </Card>
          )
        }
      </ResourceView>
    </Column>
  );
}
