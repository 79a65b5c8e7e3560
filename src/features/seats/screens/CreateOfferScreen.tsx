import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {MAX_OFFER_LEAD_MS} from '@domain/seatRules';
import {MINUTE_MS} from '@domain/time';
import {useAccount} from '@/shared/account';
import {AmountField, CampusField, DateTimeField} from '@/shared/components';
import {Column, DiscardGuard, Screen, Stepper, SubmitButton} from '@/shared/design-system';
import {useNow} from '@/shared/services';
import {CampusLandmarkField} from '../components/CampusLandmarkField';
import {CostSplit} from '../components/CostSplit';
import {useOfferForm} from '../hooks/useOfferForm';

export function CreateOfferScreen(): ReactElement {
  const {t} = useTranslation('seats');
  const {currency} = useAccount().campus;
  const now = useNow(MINUTE_MS);
  const form = useOfferForm();
  const {draft, changeDraft, errors, price, publication} = form;
  const footer = (
    <SubmitButton
      label={t('offerForm.submit')}
      footnote={Object.values(errors).some(Boolean) ? t('checkFields') : undefined}
      error={publication.error}
      isPending={publication.isPending}
      onPress={publication.run}
    />
  );
  return (
    <Screen isPlain title={t('offerForm.title')} footer={footer}>
      <Column gap="lg">
        <CampusField
          label={t('intercity.from')}
          isSelectable={campus => campus.currency === currency}
          value={draft.origin}
          onChange={origin => changeDraft({origin, meetingPoint: null})}
        />
        <CampusLandmarkField
          label={t('offerForm.meetingPoint')}
          campusId={draft.origin.id}
          error={errors.meetingPoint}
          value={draft.meetingPoint}
          onChange={meetingPoint => changeDraft({meetingPoint})}
        />
        <CampusField
          label={t('intercity.to')}
          isSelectable={campus => campus.currency === currency && campus.id !== draft.origin.id}
          error={errors.destination}
          value={draft.destination}
          onChange={destination => changeDraft({destination})}
        />
        <DateTimeField
          mode="dateTime"
          label={t('offerForm.departAt')}
          timeZone={draft.origin.timeZone}
          minimum={now}
          maximum={now + MAX_OFFER_LEAD_MS}
          error={errors.departAt}
          value={draft.departAt}
          onChange={departAt => changeDraft({departAt})}
        />
        <Stepper
          label={t('offerForm.seats')}
          minimum={1}
          maximum={form.maxSeats}
          value={form.seats}
          onChange={seats => changeDraft({seats})}
        />
        <AmountField
          label={t('offerForm.price')}
          currency={currency}
          error={errors.price}
          value={price.text}
          onChangeText={price.setText}
        />
        <CostSplit seats={form.seats} pricePerSeat={price.amount} />
      </Column>
      <DiscardGuard hasUnsavedInput={form.hasUnsavedInput} />
    </Screen>
  );
}
