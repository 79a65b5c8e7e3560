import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getAverageRating} from '@domain/documents/user';
import {queryEarningEntries} from '@domain/queries/driver';
import {useAccount} from '@/shared/account';
import {
  Card,
  CardsSkeleton,
  Column,
  ListRow,
  PagedList,
  Screen,
  SectionTitle,
} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {EarningRow} from '../components/earnings/EarningRow';
import {TodayCard} from '../components/earnings/TodayCard';
import {WeekCard} from '../components/earnings/WeekCard';
import {useTodayEarnings} from '../hooks/useEarnings';

function EarningsSummary(): ReactElement {
  const {t} = useTranslation('driver');
  const navigation = useAppNavigation();
  const today = useTodayEarnings();
  const {driverRating} = useAccount().user;
  const average = getAverageRating(driverRating)?.toFixed(1);
  const ratings = t('ratings.count', {count: driverRating.count});
  return (
    <Column gap="md">
      {today && <TodayCard today={today} />}
      <WeekCard />
      <Card isList>
        <ListRow
          icon="star"
          tone="yellow"
          title={average ? t('ratings.summary', {average, ratings}) : t('ratings.none')}
          subtitle={t('ratings.hint')}
          onPress={() => navigation.navigate('DriverRatings')}
        />
      </Card>
      <SectionTitle title={t('earnings.listTitle')} />
    </Column>
  );
}

export function EarningsTab(): ReactElement {
  const {t} = useTranslation('driver');
  const navigation = useAppNavigation();
  const entries = useQuery(queryEarningEntries(useAccount().user.id), {isCached: true});
  return (
    <Screen isRoot isFixed title={t('earnings.title')}>
      <PagedList
        resource={entries}
        separator="divider"
        header={entries.data?.length ? <EarningsSummary /> : undefined}
        skeleton={<CardsSkeleton heights={[172, 300, 68]} />}
        renderItem={entry => <EarningRow entry={entry} />}
        empty={{
          icon: 'cash-multiple',
          title: t('earnings.emptyTitle'),
          body: t('earnings.emptyBody'),
          action: {
            label: t('earnings.emptyAction'),
            onPress: () => navigation.navigate('Tabs', {screen: 'Drive'}),
          },
        }}
      />
    </Screen>
  );
}
