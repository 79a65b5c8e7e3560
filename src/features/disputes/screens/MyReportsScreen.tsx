import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queryReportsOfUser} from '@domain/queries/disputes';
import {useAccount} from '@/shared/account';
import {Card, ListRow, PagedList, Screen} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import type {ScreenProps} from '@/shared/navigation';
import {CaseStatusBadge} from '../components/SubjectRow';

export function MyReportsScreen({navigation}: ScreenProps<'MyReports'>): ReactElement {
  const {t} = useTranslation('disputes');
  const {user} = useAccount();
  const {formatDayAndTime} = useFormatters();
  const reports = useQuery(queryReportsOfUser(user.id), {isCached: true});
  const historyTab = user.mode === 'driver' ? 'Earnings' : 'Activity';
  return (
    <Screen isFixed title={t('myReports.title')}>
      <PagedList
        resource={reports}
        empty={{
          icon: 'flag-outline',
          tone: 'orange',
          title: t('myReports.emptyTitle'),
          body: t('myReports.emptyBody'),
          action: {
            label: t('myReports.emptyAction'),
            variant: 'secondary',
            onPress: () => navigation.popTo('Tabs', {screen: historyTab}),
          },
        }}
        renderItem={report => (
          <Card isList>
            <ListRow
              icon="flag-outline"
              tone="orange"
              title={t(`reason.${report.reason}`)}
              subtitle={`${report.description}\n${formatDayAndTime(report.createdAt)}`}
              trailing={<CaseStatusBadge status={report.status} />}
              onPress={() => navigation.navigate('Dispute', {disputeId: report.disputeId})}
            />
          </Card>
        )}
      />
    </Screen>
  );
}
