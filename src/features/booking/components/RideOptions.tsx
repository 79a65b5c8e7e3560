import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {RideType} from '@domain/documents/trip';
import {Column, InlineNotice, OptionCard, type IconName} from '@/shared/design-system';
import {toDisplayMinutes, useFormatters} from '@/shared/formatting';
import {useDriverAvailability} from '../hooks/useDriverAvailability';
import type {RideBooking} from '../hooks/useRideBooking';
import {SeatCountChoice} from './SeatCountChoice';

const RIDE_ICONS: Record<RideType, IconName> = {shared: 'account-multiple', charter: 'rickshaw'};

export function RideOptions({ride, pickupId}: {ride: RideBooking; pickupId: string}): ReactElement {
  const {t} = useTranslation(['booking', 'common']);
  const {formatAmount} = useFormatters();
  const availability = useDriverAvailability(pickupId);
  const charterSaving = ride.fares.shared.amountDue - ride.fares.charter.amountDue;

  function describeType(type: RideType): string {
    return availability?.pickupEtaMs && type === ride.type
      ? t('pickupIn', {count: toDisplayMinutes(availability.pickupEtaMs)})
      : t(`${type}Note`);
  }

  return (
    <Column gap="sm">
      {availability?.driverCount === 0 && (
        <InlineNotice icon="clock-outline" text={t('noDrivers')} />
      )}
      <Column role="radiogroup" aria-label={t('rideType')} gap="sm">
        {(['shared', 'charter'] as const).map(type => (
          <OptionCard
            key={type}
            icon={RIDE_ICONS[type]}
            title={t(`common:product.${type}`)}
            subtitle={describeType(type)}
            trailing={formatAmount(ride.fares[type].amountDue)}
            isSelected={type === ride.type}
            onPress={() => ride.setType(type)}
          />
        ))}
      </Column>
      {ride.type === 'shared' && <SeatCountChoice value={ride.seats} onChange={ride.setSeats} />}
      {ride.type === 'shared' && charterSaving > 0 && (
        <InlineNotice
          tone="green"
          icon="lightbulb-on-outline"
          text={t('charterHint', {saving: formatAmount(charterSaving), count: ride.seats})}
          action={{label: t('switchToCharter'), onPress: () => ride.setType('charter')}}
        />
      )}
    </Column>
  );
}
