import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useAccount} from '@/shared/account';
import {CardsSkeleton, Column, PagedList, Screen} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {ScreenProps} from '@/shared/navigation';
import {EventCard} from '../components/EventCard';
import {OwnReferralCard} from '../components/OwnReferralCard';
import {UpcomingTickets} from '../components/TicketLinks';
import {useUpcomingEvents} from '../hooks/useUpcomingEvents';

export function EventListScreen({navigation}: ScreenProps<'EventList'>): ReactElement {
  const {t} = useTranslation('seats');
  const {campus} = useAccount();
  const formatters = useFormatters();
  const events = useUpcomingEvents(campus, false);
  const header = (
    <Column gap="md">
      <UpcomingTickets kind="shuttle" />
      <OwnReferralCard />
    </Column>
  );
  return (
    <Screen isFixed title={t('events.title')} subtitle={campus.name}>
      <PagedList
        resource={events}
        header={header}
        skeleton={<CardsSkeleton heights={[160, 160, 160]} />}
        empty={{
          icon: 'party-popper',
          tone: 'purple',
          title: t('events.emptyTitle'),
          body: t('events.emptyBody'),
        }}
        renderItem={event => (
          <EventCard
            event={event}
            formatters={formatters}
            onPress={() => navigation.navigate('Event', {eventId: event.id})}
          />
        )}
      />
    </Screen>
  );
}
