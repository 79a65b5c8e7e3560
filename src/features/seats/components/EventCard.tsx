import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {CampusEvent, Shuttle} from '@domain/documents/seats';
import {formatMoney} from '@domain/money';
import {queryEventShuttles} from '@domain/queries/seats';
import {isAwaitingDeparture} from '@domain/seatRules';
import {
  AppText,
  Badge,
  Card,
  Column,
  Gradient,
  Icon,
  Row,
  space,
  Touchable,
} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import type {Formatters} from '@/shared/formatting';

interface EventHeadingProps {
  event: CampusEvent;
  formatters: Formatters;
  isLarge?: boolean;
}

/** White text, for the purple gradient. */
export function EventHeading({event, formatters, isLarge}: EventHeadingProps): ReactElement {
  return (
    <Column gap="xs">
      <AppText variant="label" color="onPrimary">
        {formatters.formatDayAndTime(event.startsAt)}
      </AppText>
      <AppText role="heading" variant={isLarge ? 'pageTitle' : 'headline'} color="onPrimary">
        {event.title}
      </AppText>
      <Row gap="xs">
        <Icon name="map-marker-outline" size={16} color="onPrimary" />
        <AppText fill color="onPrimary">
          {event.venue.name}
        </AppText>
      </Row>
    </Column>
  );
}

/** Fills its parent, which sets `overflow: 'hidden'`. */
export function EventBackdrop({artworkSize}: {artworkSize: number}): ReactElement {
  return (
    <>
      <Gradient name="purple" />
      <View style={[styles.artwork, {top: artworkSize / 6, right: -artworkSize / 8}]}>
        <Icon name="party-popper" size={artworkSize} color="onPrimary" />
      </View>
    </>
  );
}

interface EventCardProps {
  event: CampusEvent;
  formatters: Formatters;
  /** Flags a shuttle without a driver. */
  isForAdmin?: boolean;
  onPress: () => void;
}

export function EventCard({event, formatters, isForAdmin, onPress}: EventCardProps): ReactElement {
  const {t} = useTranslation(['seats', 'common']);
  const shuttles = useQuery(queryEventShuttles(event.id), {isCached: true}).data?.filter(shuttle =>
    isAwaitingDeparture(shuttle.state),
  );

  function describeShuttles(upcoming: Shuttle[]): string {
    const [cheapest] = [...upcoming].sort((a, b) => a.pricePerSeat - b.pricePerSeat);
    if (!cheapest) {
      return t('events.noShuttles');
    }
    const price = formatMoney(cheapest.pricePerSeat, cheapest.currency);
    return t('events.shuttleSummary', {count: upcoming.length, price});
  }

  return (
    <Touchable onPress={onPress}>
      <Card style={styles.card}>
        <View style={styles.banner}>
          <EventBackdrop artworkSize={120} />
          <EventHeading event={event} formatters={formatters} />
        </View>
        <Row gap="sm" style={styles.summary}>
          <Icon name="bus-side" size={20} color="purple" />
          <AppText fill variant="label">
            {shuttles ? describeShuttles(shuttles) : t('events.shuttles')}
          </AppText>
          {event.isCancelled && <Badge tone="red" label={t('state.cancelled')} />}
          {isForAdmin && shuttles?.some(shuttle => shuttle.driverId === null) && (
            <Badge tone="orange" label={t('state.needsDriver')} />
          )}
          <Icon name="chevron-right" color="muted" />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {padding: 0, overflow: 'hidden'},
  banner: {padding: space.lg, paddingTop: space.xl, overflow: 'hidden'},
  artwork: {position: 'absolute', opacity: 0.14},
  summary: {paddingLeft: space.lg, paddingRight: space.md, paddingVertical: space.md},
});
