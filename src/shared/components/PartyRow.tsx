import type {ReactElement, ReactNode} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {
  getAverageRating,
  type DriverSummary,
  type PartySummary,
  type VehicleType,
} from '@domain/documents/user';
import {
  AppText,
  Avatar,
  Column,
  createThemedStyles,
  Icon,
  Row,
  space,
  Star,
  type IconName,
} from '../design-system';

export const VEHICLE_ICONS: Record<VehicleType, IconName> = {
  keke: 'rickshaw',
  car: 'car-side',
  minivan: 'van-passenger',
  bus: 'bus-side',
};

export function PlateTag({plate}: {plate: string}): ReactElement {
  const {t} = useTranslation();
  return (
    <View style={useStyles().plate}>
      <AppText accessibilityLabel={t('plate', {plate})} variant="rowTitle">
        {plate}
      </AppText>
    </View>
  );
}

interface PartyRowProps {
  party: PartySummary | DriverSummary;
  /** Defaults to a driver's number plate. */
  trailing?: ReactNode;
}

/** The other party of a booking: name and rating, and for a driver the vehicle. */
export function PartyRow({party, trailing}: PartyRowProps): ReactElement {
  const {t} = useTranslation();
  const styles = useStyles();
  const vehicle = 'vehicle' in party ? party.vehicle : null;
  const rating = getAverageRating(party.rating)?.toFixed(1) ?? t('rating.new');
  return (
    <Row gap="md">
      <Avatar name={party.name} />
      <Column fill>
        <Row gap="xs">
          <AppText variant="rowTitle" numberOfLines={1} style={styles.name}>
            {party.name}
          </AppText>
          {vehicle && (
            <View accessible role="img" aria-label={t('verifiedDriver')}>
              <Icon name="check-decagram" size={16} color="green" />
            </View>
          )}
        </Row>
        <Row gap="xs" align="flex-start">
          <View style={styles.star}>
            <Star isFilled size={14} />
          </View>
          <AppText fill variant="caption">
            {vehicle ? `${rating} · ${vehicle.colour} ${vehicle.make}` : rating}
          </AppText>
        </Row>
      </Column>
      {trailing ?? (vehicle && <PlateTag plate={vehicle.plate} />)}
    </Row>
  );
}

const useStyles = createThemedStyles(palette => ({
  name: {flexShrink: 1},
  star: {paddingTop: 2},
  plate: {
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: space.sm,
    borderWidth: 1.5,
    borderColor: palette.heading,
  },
}));
