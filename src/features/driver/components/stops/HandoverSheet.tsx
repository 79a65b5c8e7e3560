import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {PIN_LENGTH} from '@domain/tripRules';
import {ImageField} from '@/features/images';
import {
  AppText,
  Button,
  DigitsField,
  ErrorNotice,
  InlineNotice,
  Sheet,
} from '@/shared/design-system';
import {useFormatters} from '@/shared/formatting';
import {useIsOnline} from '@/shared/services';
import {useHandover, type HandoverStep} from '../../hooks/useHandover';
import {CashChoice} from './CashChoice';

interface HandoverSheetProps {
  trip: Trip;
  step: HandoverStep;
  isOpen: boolean;
  onClose(): void;
}

/** Starts or completes a trip, with the PIN, the photo and the cash that the step involves. */
export function HandoverSheet({trip, step, isOpen, onClose}: HandoverSheetProps): ReactElement {
  const {t} = useTranslation('driver');
  const {formatAmount} = useFormatters();
  const isOnline = useIsOnline();
  const form = useHandover(trip, step);
  const isDelivery = trip.kind === 'delivery';
  const isCash = trip.paymentMethod === 'cash';
  const textKey = `handover.${step}.${trip.kind}` as const;
  const values = {
    name: getFirstName(trip.requester.name),
    recipient: isDelivery ? getFirstName(trip.recipientName) : '',
    item: isDelivery ? trip.description : '',
    landmark: trip.dropoff.name,
    amount: formatAmount(trip.fare.amountDue),
  };
  const footer = (
    <>
      <ErrorNotice error={form.error} />
      <Button
        label={t(`${textKey}.confirm`)}
        isPending={form.isPending}
        onPress={async () => (await form.submit()) && onClose()}
      />
    </>
  );
  return (
    <Sheet isOpen={isOpen} title={t(`${textKey}.title`, values)} onClose={onClose} footer={footer}>
      <AppText>{t(`${textKey}.body`, values)}</AppText>
      {step === 'start' && isDelivery && isCash && (
        <InlineNotice tone="yellow" icon="cash" text={t('handover.collectCash', values)} />
      )}
      {step === 'complete' && isCash && (
        <CashChoice
          trip={trip}
          isCashReceived={form.isCashReceived}
          onChange={form.setIsCashReceived}
        />
      )}
      {step === 'complete' && !isCash && (
        <InlineNotice
          tone="green"
          icon="wallet-outline"
          text={t('handover.walletPayout', values)}
        />
      )}
      {/* After the amount: the PIN's keyboard hides whatever follows it on a small phone. */}
      {form.needsPin && (
        <DigitsField
          label={t(`${textKey}.pinLabel`)}
          hint={t(`${textKey}.pinHint`, values)}
          error={form.pinError}
          digitCount={PIN_LENGTH}
          value={form.pin}
          onChange={form.setPin}
        />
      )}
      {isDelivery && (isOnline || form.photo.status !== 'empty') && (
        <ImageField label={t('handover.photo')} upload={form.photo} error={form.photoError} />
      )}
      {!isOnline && (
        <InlineNotice
          icon="wifi-off"
          text={t(form.needsPin ? 'handover.offlinePin' : 'handover.offline')}
        />
      )}
    </Sheet>
  );
}
