import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Campus} from '@domain/documents/campus';
import {seatPaths, type CampusEvent} from '@domain/documents/seats';
import {queryEventShuttles} from '@domain/queries/seats';
import {PendingScreen} from '@/shared/components';
import {
  AppText,
  Button,
  Card,
  CardsSkeleton,
  DetailRow,
  InlineNotice,
  ResourceView,
  Screen,
  SectionTitle,
} from '@/shared/design-system';
import {useDocument, useQuery} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation, type ScreenProps} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {AdminShuttleCard} from '../components/AdminShuttleCard';
import {CancelButton} from '../components/CancelButton';

function CancelEventButton({event}: {event: CampusEvent}): ReactElement {
  const {t} = useTranslation('seats');
  const {server} = useServices();
  return (
    <CancelButton
      label={t('admin.cancelEvent')}
      title={t('admin.cancelEventTitle', {title: event.title})}
      body={t('admin.cancelEventBody')}
      confirmLabel={t('admin.confirmCancel')}
      dismissLabel={t('admin.keep')}
      sendCancellation={() =>
        server.call('cancelEvent', {campusId: event.campusId, eventId: event.id})
      }
    />
  );
}

function EventManagement({campus, event}: {campus: Campus; event: CampusEvent}): ReactElement {
  const {t} = useTranslation('seats');
  const navigation = useAppNavigation();
  const formatters = useFormatters(campus);
  const shuttles = useQuery(queryEventShuttles(event.id), {isCached: true});
  const editButton = (
    <Button
      variant="text"
      label={t('admin.editEvent')}
      onPress={() => navigation.navigate('EditEvent', {campus, event})}
    />
  );
  const addButton = (
    <Button
      icon="plus"
      label={t('admin.addShuttle')}
      onPress={() => navigation.navigate('EditShuttle', {campus, event})}
    />
  );
  return (
    <Screen
      title={event.title}
      headerAction={!event.isCancelled && editButton}
      footer={!event.isCancelled && addButton}>
      {event.isCancelled && <InlineNotice tone="red" text={t('events.cancelled')} />}
      <Card gap="sm">
        <DetailRow
          label={t('admin.startsAt')}
          value={formatters.formatDayAndTime(event.startsAt)}
        />
        <DetailRow label={t('admin.venue')} value={event.venue.name} />
        {event.description !== '' && <AppText variant="caption">{event.description}</AppText>}
      </Card>
      <SectionTitle title={t('events.shuttles')} />
      <ResourceView resource={shuttles} skeleton={<CardsSkeleton heights={[220]} />}>
        {loadedShuttles =>
          loadedShuttles.length === 0 ? (
            <InlineNotice icon="bus-clock" text={t('admin.noShuttles')} />
          ) : (
            loadedShuttles.map(shuttle => (
              <AdminShuttleCard
                key={shuttle.id}
                shuttle={shuttle}
                formatters={formatters}
                onEdit={() => navigation.navigate('EditShuttle', {campus, event, shuttle})}
              />
            ))
          )
        }
      </ResourceView>
      {!event.isCancelled && <CancelEventButton event={event} />}
    </Screen>
  );
}

export function AdminEventScreen({route}: ScreenProps<'AdminEvent'>): ReactElement {
  const {campus, eventId} = route.params;
  const {t} = useTranslation('seats');
  const event = useDocument(seatPaths.event(eventId), {isCached: true});
  return event.data ? (
    <EventManagement campus={campus} event={event.data} />
  ) : (
    <PendingScreen title={t('ticket.event')} resource={event} cardHeights={[90, 220]} />
  );
}
