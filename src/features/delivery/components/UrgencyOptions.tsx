import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useDriverAvailability} from '@/features/booking';
import {useAccount} from '@/shared/account';
import {Column, InlineNotice, OptionCard} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import type {DeliveryBooking} from '../hooks/useDeliveryBooking';

const URGENCY_ICONS = [
  ['standard', 'package-variant-closed'],
  ['urgent', 'lightning-bolt'],
] as const;

export function UrgencyOptions(props: {delivery: DeliveryBooking; pickupId: string}): ReactElement {
  const {delivery, pickupId} = props;
  const {t} = useTranslation('delivery');
  const {formatAmount} = useFormatters();
  const surcharge = formatAmount(useAccount().campus.tariff.urgentSurcharge);
  const availability = useDriverAvailability(pickupId);
  return (
    <>
      <Column role="radiogroup" aria-label={t('urgency.label')} gap="sm">
        {URGENCY_ICONS.map(([urgency, icon]) => (
          <OptionCard
            key={urgency}
            icon={icon}
            title={t(`urgency.${urgency}`)}
            subtitle={t(`urgency.${urgency}Note`, {surcharge})}
            trailing={formatAmount(delivery.fares[urgency].amountDue)}
            isSelected={delivery.urgency === urgency}
            onPress={() => delivery.setUrgency(urgency)}
          />
        ))}
      </Column>
      {availability?.driverCount === 0 && (
        <InlineNotice tone="yellow" text={t('urgency.noDrivers')} />
      )}
    </>
  );
}
