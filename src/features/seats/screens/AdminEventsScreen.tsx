import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {campusPaths, type Campus} from '@domain/documents/campus';
import {PendingScreen} from '@/shared/components';
import {Button, CardsSkeleton, PagedList, Screen} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation';
import {EventCard} from '../components/EventCard';
import {useUpcomingEvents} from '../hooks/useUpcomingEvents';

const CARD_HEIGHTS = [160, 160, 160];

function CampusEvents({campus}: {campus: Campus}): ReactElement {
  const {t} = useTranslation('seats');
  const navigation = useAppNavigation();
  const formatters = useFormatters(campus);
  const events = useUpcomingEvents(campus);
  const footer = (
    <Button
      icon="plus"
      label={t('admin.newEvent')}
      onPress={() => navigation.navigate('EditEvent', {campus})}
    />
  );
  return (
    <Screen isFixed title={t('events.title')} subtitle={campus.name} footer={footer}>
      <PagedList
        resource={events}
        skeleton={<CardsSkeleton heights={CARD_HEIGHTS} />}
        empty={{
          icon: 'party-popper',
          tone: 'purple',
          title: t('events.emptyTitle'),
          body: t('admin.emptyBody'),
        }}
        renderItem={event => (
          <EventCard
            isForAdmin
            event={event}
            formatters={formatters}
            onPress={() => navigation.navigate('AdminEvent', {campus, eventId: event.id})}
          />
        )}
      />
    </Screen>
  );
}

export function AdminEventsScreen({route}: ScreenProps<'AdminEvents'>): ReactElement {
  const {t} = useTranslation('seats');
  const campus = useDocument(campusPaths.campus(route.params.campusId), {isCached: true});
  return campus.data ? (
    <CampusEvents campus={campus.data} />
  ) : (
    <PendingScreen title={t('events.title')} resource={campus} cardHeights={CARD_HEIGHTS} />
  );
}
