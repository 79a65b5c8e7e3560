import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {TripRequest} from '@domain/documents/trip';
import {Button, Column, ErrorNotice, Row} from '@/shared/design-system';
import {useDriverSession} from '../../data/driverSession';
import {useAcceptOffer} from '../../hooks/useAcceptOffer';

export function OfferActions({request}: {request: TripRequest}): ReactElement {
  const {t} = useTranslation('driver');
  const {offers} = useDriverSession();
  const {run, isPending, error} = useAcceptOffer(request);
  return (
    <Column gap="sm">
      <ErrorNotice error={error} />
      <Row gap="md">
        <Button
          flex={1}
          variant="secondary"
          label={t('offer.decline')}
          isDisabled={isPending}
          onPress={() => offers.decline()}
        />
        <Button flex={2} label={t('offer.accept')} isPending={isPending} onPress={run} />
      </Row>
    </Column>
  );
}
