import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Departure} from '@domain/documents/seats';
import {formatMoney} from '@domain/money';
import {PartyRow} from '@/shared/components';
import {AppText, Column} from '@/shared/design-system';
import {SeatsLeftBadge} from './DepartureBadges';
import {DepartureCard} from './DepartureCard';

export function OfferCard({
  offer,
  onPress,
}: {
  offer: Departure;
  onPress?: () => void;
}): ReactElement {
  const {t} = useTranslation('seats');
  const price = (
    <Column align="flex-end">
      <AppText variant="section">{formatMoney(offer.pricePerSeat, offer.currency)}</AppText>
      <AppText variant="caption">{t('perSeat')}</AppText>
    </Column>
  );
  return (
    <DepartureCard
      departure={offer}
      badge={<SeatsLeftBadge seatsLeft={offer.seatsLeft} />}
      onPress={onPress}>
      {offer.driver && <PartyRow party={offer.driver} trailing={price} />}
    </DepartureCard>
  );
}
