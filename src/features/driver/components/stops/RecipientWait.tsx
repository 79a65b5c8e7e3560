import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toTripReference, type Delivery} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {SECOND_MS} from '@domain/time';
import {RECIPIENT_WAIT_MS} from '@domain/tripRules';
import {ConfirmDialog, InlineNotice, SubmitButton} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {formatMinutesAndSeconds} from '@/shared/formatting';
import {useNow, useServices} from '@/shared/services';
import {useDriverSession} from '../../data/driverSession';
import {WaitCountdown} from './WaitCountdown';

/** From "recipient unreachable", through the wait, to the parcel's return. */
export function RecipientWait({delivery}: {delivery: Delivery}): ReactElement {
  const {t} = useTranslation('driver');
  const {server} = useServices();
  const {publishArrivalFix} = useDriverSession();
  const now = useNow(SECOND_MS);
  const [isReturnDialogOpen, setIsReturnDialogOpen] = useState(false);
  const reference = toTripReference(delivery);
  const startWait = useAction(async () => {
    await publishArrivalFix(delivery.id);
    await server.call('markArrivedAtDropoff', reference);
  });
  const startReturn = useAction(() => server.call('startParcelReturn', reference));
  const name = getFirstName(delivery.requester.name);
  const recipient = getFirstName(delivery.recipientName);

  if (delivery.returnStartedAt !== null) {
    return (
      <InlineNotice tone="orange" icon="keyboard-return" text={t('waiting.returning', {name})} />
    );
  }
  if (delivery.dropoffArrivedAt === null) {
    return (
      <SubmitButton
        isCompact
        variant="secondary"
        icon="account-question-outline"
        label={t('waiting.recipientMissing', {recipient})}
        error={startWait.error}
        isPending={startWait.isPending}
        onPress={startWait.run}
      />
    );
  }
  const remainingMs = delivery.dropoffArrivedAt + RECIPIENT_WAIT_MS - now;
  if (remainingMs > 0) {
    const time = formatMinutesAndSeconds(Math.min(remainingMs, RECIPIENT_WAIT_MS));
    return <WaitCountdown text={t('waiting.recipient', {name, time})} />;
  }
  return (
    <>
      <InlineNotice
        tone="yellow"
        icon="timer-sand-complete"
        text={t('waiting.recipientOver', {recipient})}
        action={{label: t('waiting.startReturn'), onPress: () => setIsReturnDialogOpen(true)}}
      />
      <ConfirmDialog
        isOpen={isReturnDialogOpen}
        title={t('waiting.returnTitle')}
        body={t('waiting.returnBody', {name, landmark: delivery.pickup.name})}
        confirmLabel={t('waiting.returnConfirm')}
        dismissLabel={t('waiting.keepWaiting')}
        onConfirm={startReturn}
        onClose={() => setIsReturnDialogOpen(false)}
      />
    </>
  );
}
