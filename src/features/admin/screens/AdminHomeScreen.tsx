import {useEffect, useEffectEvent, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsFocused} from '@react-navigation/native';
import type {Campus} from '@domain/documents/campus';
import {MINUTE_MS} from '@domain/time';
import {CampusSheet} from '@/shared/components';
import {Button, CardsSkeleton, EmptyState, ResourceView, Screen} from '@/shared/design-system';
import {useServerData} from '@/shared/firebase';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation';
import {AdminMenu} from '../components/AdminMenu';
import {AttentionList} from '../components/AttentionList';
import {OverviewSummary} from '../components/OverviewSummary';
import {WeekChart} from '../components/WeekChart';
import {useAdministeredCampus} from '../hooks/useAdministeredCampus';

const SKELETON = <CardsSkeleton heights={[210, 130, 260]} />;

function CampusDashboard({campus}: {campus: Campus}): ReactElement {
  const navigation = useAppNavigation();
  const isFocused = useIsFocused();
  const overview = useServerData('getCampusOverview', {campusId: campus.id});
  const refresh = useEffectEvent(overview.retry);
  useEffect(() => navigation.addListener('focus', () => refresh()), [navigation]);
  useEffect(() => {
    const interval = isFocused ? setInterval(() => refresh(), MINUTE_MS) : undefined;
    return () => clearInterval(interval);
  }, [isFocused]);
  return (
    <>
      <ResourceView resource={overview} skeleton={SKELETON}>
        {data => (
          <>
            <OverviewSummary overview={data} campus={campus} />
            <AttentionList campusId={campus.id} counts={data.attention} />
            <WeekChart days={data.days} campus={campus} />
          </>
        )}
      </ResourceView>
      <AdminMenu campus={campus} />
    </>
  );
}

export function AdminHomeScreen({navigation}: ScreenProps<'AdminHome'>): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const {campus, campusIds, selectCampus} = useAdministeredCampus();
  const [isSwitcherOpen, setIsSwitcherOpen] = useState(false);
  const switchButton = campusIds.length > 1 && (
    <Button
      variant="text"
      icon="swap-horizontal"
      label={t('home.switch')}
      accessibilityLabel={t('home.switchCampus')}
      onPress={() => setIsSwitcherOpen(true)}
    />
  );
  return (
    <Screen title={t('titles.AdminHome')} subtitle={campus.data?.name} headerAction={switchButton}>
      {campus.data === null ? (
        <EmptyState
          icon="shield-lock-outline"
          tone="neutral"
          title={t('home.noRole')}
          body={t('home.noRoleBody')}
          action={{label: t('common:back'), variant: 'secondary', onPress: navigation.goBack}}
        />
      ) : (
        <ResourceView resource={campus} skeleton={SKELETON}>
          {data => <CampusDashboard campus={data} />}
        </ResourceView>
      )}
      {campusIds.length > 1 && (
        <CampusSheet
          isOpen={isSwitcherOpen}
          title={t('home.switchCampus')}
          selectedId={campus.data?.id}
          isSelectable={({id}) => campusIds.includes(id)}
          onSelect={({id}) => selectCampus(id)}
          onClose={() => setIsSwitcherOpen(false)}
        />
      )}
    </Screen>
  );
}
