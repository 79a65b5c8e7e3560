import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toTripReference, type Trip, type TripReference} from '@domain/documents/trip';
import {isParcelReturning} from '@domain/tripProgress';
import {useUnreadCount} from '@/features/chat';
import {useAccount} from '@/shared/account';
import {
  AppText,
  CountBadge,
  createThemedStyles,
  Icon,
  radii,
  Row,
  sizes,
  space,
  Touchable,
} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import {useTrip, useTripPins} from '../hooks/useTrip';
import {useExpiryRequest, useStateHaptics} from '../hooks/useTripEffects';

function TripPill({trip, isCompact}: {trip: Trip; isCompact: boolean}): ReactElement {
  const {t} = useTranslation('trips');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const unreadCount = useUnreadCount({refType: trip.kind, refId: trip.id});
  // The tab bar stays mounted under every screen, so these run for as long as the trip is active.
  useTripPins(trip);
  useExpiryRequest(trip);
  useStateHaptics(trip);
  const fullText = isParcelReturning(trip)
    ? t('status.returning')
    : t('pill', {state: t(`stateLabel.${trip.state}`), landmark: trip.dropoff.name});
  const shortText = trip.kind === 'delivery' ? trip.description : trip.dropoff.name;
  return (
    <Touchable
      aria-label={`${t(`title.${trip.kind}`)}: ${fullText}`}
      onPress={() => navigation.navigate('Trip', toTripReference(trip))}
      style={styles.pill}>
      <Icon
        name={trip.kind === 'ride' ? 'rickshaw' : 'package-variant-closed'}
        size={20}
        color="onPrimary"
      />
      <AppText fill variant="label" color="onPrimary" numberOfLines={1}>
        {isCompact ? shortText : fullText}
      </AppText>
      {unreadCount > 0 && <CountBadge count={unreadCount} />}
      {!isCompact && <Icon name="chevron-up" color="onPrimary" />}
    </Touchable>
  );
}

function TripPillLoader(props: {
  reference: TripReference;
  isCompact: boolean;
}): ReactElement | null {
  const trip = useTrip(props.reference).data;
  return trip ? <TripPill trip={trip} isCompact={props.isCompact} /> : null;
}

/** One pill above the tab bar for each of the user's active rides and deliveries. */
export function ActiveTripPills(): ReactElement | null {
  const {activeTrips} = useAccount().user;
  const styles = useStyles();
  return activeTrips.length === 0 ? null : (
    <Row wrap gap="sm" style={styles.container}>
      {activeTrips.map(reference => (
        <TripPillLoader
          key={reference.tripId}
          reference={reference}
          isCompact={activeTrips.length > 1}
        />
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(palette => ({
  container: {paddingHorizontal: space.lg, paddingVertical: space.sm},
  pill: {
    flexGrow: 1,
    flexBasis: '40%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radii.pill,
    backgroundColor: palette.primary,
  },
}));
