import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {toTripReference, type Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {SECOND_MS} from '@domain/time';
import {getCappedFee, RIDER_WAIT_MS} from '@domain/tripRules';
import {ConfirmDialog, ErrorNotice, InlineNotice} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {formatMinutesAndSeconds, useFormatters} from '@/shared/formatting';
import {useNow, useServices} from '@/shared/services';
import {useDriverSession} from '../../data/driverSession';
import {WaitCountdown} from './WaitCountdown';

function UnverifiedArrivalNotice({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation('driver');
  const {server} = useServices();
  const {publishArrivalFix} = useDriverSession();
  const verify = useAction(async () => {
    await publishArrivalFix(trip.id);
    await server.call('markArrived', toTripReference(trip));
  });
  return (
    <>
      <InlineNotice
        tone="yellow"
        icon="crosshairs-question"
        text={t('waiting.unverified', {landmark: trip.pickup.name})}
        action={{
          label: t(verify.isPending ? 'waiting.checking' : 'waiting.checkAgain'),
          onPress: verify.run,
        }}
      />
      <ErrorNotice error={verify.error} />
    </>
  );
}

function NoShowNotice({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation('driver');
  const {server} = useServices();
  const {formatAmount} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const reportNoShow = useAction(() => server.call('reportNoShow', toTripReference(trip)));
  const fee = getCappedFee(trip);
  return (
    <>
      <InlineNotice
        tone="yellow"
        icon="timer-sand-complete"
        text={t('waiting.riderOver')}
        action={{label: t('waiting.noShow'), onPress: () => setIsOpen(true)}}
      />
      <ConfirmDialog
        isDestructive
        isOpen={isOpen}
        title={t('waiting.noShowTitle')}
        body={
          fee > 0
            ? t('waiting.noShowWithFee', {fee: formatAmount(fee)})
            : t('waiting.noShowWithoutFee')
        }
        confirmLabel={t('waiting.noShowConfirm')}
        dismissLabel={t('waiting.keepWaiting')}
        onConfirm={reportNoShow}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

/** The wait at a pickup, which runs from a verified arrival and ends in the no-show option. */
export function PickupWait({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation('driver');
  const now = useNow(SECOND_MS);
  if (trip.arrivalVerifiedAt === null) {
    return <UnverifiedArrivalNotice trip={trip} />;
  }
  const remainingMs = trip.arrivalVerifiedAt + RIDER_WAIT_MS - now;
  if (remainingMs <= 0) {
    return <NoShowNotice trip={trip} />;
  }
  const name = getFirstName(trip.requester.name);
  const time = formatMinutesAndSeconds(Math.min(remainingMs, RIDER_WAIT_MS));
  return <WaitCountdown text={t('waiting.rider', {name, time})} />;
}
