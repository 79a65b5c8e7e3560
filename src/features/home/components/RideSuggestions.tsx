import {Fragment, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Landmark} from '@domain/documents/campus';
import {calculateRideFare, isGuestSurchargeDue} from '@domain/fares';
import {findRouteDetails} from '@/features/booking';
import {useAccount} from '@/shared/account';
import {Column, Divider, ListRow, SectionTitle} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {CATEGORY_STYLES} from '@/shared/map';
import {useAppNavigation} from '@/shared/navigation';

const ROW_COUNT = 2;

interface RideSuggestionsProps {
  landmarks: Landmark[];
  /** The landmark that the user is at; it is not suggested as a destination. */
  nearbyLandmark: Landmark | undefined;
  onChooseDropoff(landmark: Landmark): void;
}

/** The user's recent rides at today's fares, or popular destinations before their first ride. */
export function RideSuggestions(props: RideSuggestionsProps): ReactElement | null {
  const {landmarks, nearbyLandmark, onChooseDropoff} = props;
  const {t} = useTranslation(['home', 'common']);
  const navigation = useAppNavigation();
  const {formatAmount} = useFormatters();
  const {user, campus} = useAccount();

  const recentRows = user.recentRides.flatMap(ride => {
    const route = findRouteDetails(campus, landmarks, ride);
    if (route === null) {
      return [];
    }
    const {type, seats, paymentMethod} = ride;
    const terms = {
      tariff: campus.tariff,
      paysGuestSurcharge: isGuestSurchargeDue(user),
      paymentMethod,
    };
    const details = [
      t(`common:product.${type}`),
      ...(type === 'shared' ? [t('common:seats', {count: seats})] : []),
      t(`common:paymentMethod.${paymentMethod}`),
    ];
    return (
      <ListRow
        key={`${ride.pickupId}/${ride.dropoffId}`}
        icon="history"
        title={t('common:route', {origin: route.pickup.name, destination: route.dropoff.name})}
        subtitle={details.join(' · ')}
        value={formatAmount(calculateRideFare({...ride, ...route}, terms).amountDue)}
        onPress={() => navigation.navigate('BookRide', ride)}
      />
    );
  });
  const popularRows = landmarks
    .filter(landmark => landmark.isPopular && landmark !== nearbyLandmark)
    .map(landmark => (
      <ListRow
        key={landmark.id}
        {...CATEGORY_STYLES[landmark.category]}
        title={landmark.name}
        subtitle={landmark.aliases.join(' · ')}
        onPress={() => onChooseDropoff(landmark)}
      />
    ));

  const rows = (recentRows.length > 0 ? recentRows : popularRows).slice(0, ROW_COUNT);
  return rows.length === 0 ? null : (
    <Column>
      <SectionTitle title={t(recentRows.length > 0 ? 'rideAgain' : 'popular')} />
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Column>
  );
}
