import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Tariff} from '@domain/documents/campus';
import {calculateDeliveryFare, calculateRideFare, type PayerTerms} from '@domain/fares';
import {formatMoney, type Currency, type MinorUnits} from '@domain/money';
import {AppText, Card, DetailRow, Row, SectionTitle, SegmentedChoice} from '@/shared/design-system';
import {parseTariffValues, type TariffValues} from '../forms/formValues';

export const TYPICAL_DISTANCE_KM = 1.5;
const DISTANCES_KM = [0.5, TYPICAL_DISTANCE_KM, 3];
const EXAMPLES = ['shared', 'sharedCash', 'sharedGuest', 'charter', 'delivery', 'urgent'] as const;
type Example = (typeof EXAMPLES)[number];

export function calculateExamples(tariff: Tariff, distanceKm: number): Record<Example, MinorUnits> {
  const terms: PayerTerms = {tariff, paysGuestSurcharge: false, paymentMethod: 'wallet'};
  const seat = {distanceKm, type: 'shared', seats: 1} as const;
  return {
    shared: calculateRideFare(seat, terms).amountDue,
    sharedCash: calculateRideFare(seat, {...terms, paymentMethod: 'cash'}).amountDue,
    sharedGuest: calculateRideFare(seat, {...terms, paysGuestSurcharge: true}).amountDue,
    charter: calculateRideFare({...seat, type: 'charter'}, terms).amountDue,
    delivery: calculateDeliveryFare({distanceKm, urgency: 'standard'}, terms).amountDue,
    urgent: calculateDeliveryFare({distanceKm, urgency: 'urgent'}, terms).amountDue,
  };
}

interface ExampleFaresProps {
  values: TariffValues;
  currency: Currency;
  /** Shown beside each fare that would change. */
  currentTariff?: Tariff;
}

export function ExampleFares({values, currency, currentTariff}: ExampleFaresProps): ReactElement {
  const {t} = useTranslation(['admin', 'common']);
  const [distanceKm, setDistanceKm] = useState(TYPICAL_DISTANCE_KM);
  const {result: tariff, errors} = parseTariffValues(values, currency);
  const newFares = calculateExamples(tariff, distanceKm);
  const currentFares = calculateExamples(currentTariff ?? tariff, distanceKm);

  const renderFare = (example: Example): ReactElement => (
    <Row gap="sm">
      {currentFares[example] !== newFares[example] && (
        <AppText variant="caption">
          {t('fares.was', {amount: formatMoney(currentFares[example], currency)})}
        </AppText>
      )}
      <AppText variant="label">{formatMoney(newFares[example], currency)}</AppText>
    </Row>
  );
  return (
    <Card gap="md">
      <SectionTitle title={t('fares.examples')} />
      <SegmentedChoice
        label={t('fares.distance')}
        choices={DISTANCES_KM.map(value => ({
          value,
          label: t('common:distanceKm', {distance: value}),
        }))}
        value={distanceKm}
        onChange={setDistanceKm}
      />
      {errors.length > 0 ? (
        <AppText variant="caption">{t('fares.examplesUnavailable')}</AppText>
      ) : (
        EXAMPLES.map(example => (
          <DetailRow
            key={example}
            label={t(`fares.example.${example}`)}
            value={renderFare(example)}
          />
        ))
      )}
    </Card>
  );
}
