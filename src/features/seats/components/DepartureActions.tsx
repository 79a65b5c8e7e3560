import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Departure, SeatBooking} from '@domain/documents/seats';
import {sumSeatFares} from '@domain/seatRules';
import {SECOND_MS} from '@domain/time';
import {ConfirmDialog, SubmitButton} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useNow, useServices} from '@/shared/services';
import {useDeadlineText} from '../hooks/useDeadlineText';
import {CancelButton} from './CancelButton';

interface DepartureActionProps {
  departure: Departure;
  heldBookings: SeatBooking[];
}

export function DepartButton({departure, heldBookings}: DepartureActionProps): ReactElement {
  const {t} = useTranslation('seats');
  const {server} = useServices();
  const formatDeadline = useDeadlineText(useFormatters());
  const now = useNow(5 * SECOND_MS);
  const [isOpen, setIsOpen] = useState(false);
  const start = useAction(() => server.call('startDeparture', {departureId: departure.id}));
  const count = heldBookings.filter(booking => booking.boardedAt === null).length;

  function getDisabledReason(): string | undefined {
    if (departure.kind === 'shuttle' && departure.state === 'open') {
      return t('driver.awaitingConfirmation');
    }
    return count > 0 && now < departure.departAt
      ? t('driver.waitForPassengers', {time: formatDeadline(departure.departAt)})
      : undefined;
  }

  return (
    <>
      <SubmitButton
        label={t('driver.depart')}
        disabledReason={getDisabledReason()}
        onPress={() => setIsOpen(true)}
      />
      <ConfirmDialog
        isOpen={isOpen}
        title={t('driver.departTitle')}
        body={count > 0 ? t('driver.departMissing', {count}) : t('driver.departBody')}
        confirmLabel={t('driver.confirmDepart')}
        dismissLabel={t('driver.notYet')}
        onConfirm={start}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function CompleteButton({departure, heldBookings}: DepartureActionProps): ReactElement {
  const {t} = useTranslation('seats');
  const {server} = useServices();
  const {formatAmount} = useFormatters();
  const [isOpen, setIsOpen] = useState(false);
  const completion = useAction(() => server.call('completeDeparture', {departureId: departure.id}));

  function describePayment(): string {
    const boardedAmount = sumSeatFares(heldBookings.filter(({boardedAt}) => boardedAt !== null));
    const noShowAmount = sumSeatFares(heldBookings) - boardedAmount;
    if (boardedAmount === 0) {
      return t('driver.completeNobody');
    }
    const boardedText = t('driver.completeBody', {amount: formatAmount(boardedAmount)});
    return noShowAmount > 0
      ? `${boardedText} ${t('driver.completeNoShows', {amount: formatAmount(noShowAmount)})}`
      : boardedText;
  }

  return (
    <>
      <SubmitButton label={t('driver.complete')} onPress={() => setIsOpen(true)} />
      <ConfirmDialog
        isOpen={isOpen}
        title={t('driver.completeTitle')}
        body={describePayment()}
        confirmLabel={t('driver.confirmComplete')}
        dismissLabel={t('driver.notYet')}
        onConfirm={completion}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

export function CancelOfferButton({departureId}: {departureId: string}): ReactElement {
  const {t} = useTranslation('seats');
  const {server} = useServices();
  return (
    <CancelButton
      label={t('driver.cancel')}
      title={t('driver.cancelTitle')}
      body={t('driver.cancelBody')}
      confirmLabel={t('driver.confirmCancel')}
      dismissLabel={t('driver.keep')}
      sendCancellation={() => server.call('cancelIntercityOffer', {departureId})}
    />
  );
}
