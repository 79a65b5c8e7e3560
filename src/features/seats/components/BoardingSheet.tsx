import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {SeatBooking} from '@domain/documents/seats';
import {hasErrorCode} from '@domain/errors';
import {PIN_LENGTH} from '@domain/tripRules';
import {useDependencies} from '@/di';
import {DigitsField, Sheet, SubmitButton} from '@/shared/design-system';
import {useAction, useRequestId} from '@/shared/firebase';
import {useErrorText} from '@/shared/i18n/useErrorText';
import {useServices} from '@/shared/services';

interface BoardingSheetProps {
  booking: SeatBooking;
  isOpen: boolean;
  onClose: () => void;
}

export function BoardingSheet({booking, isOpen, onClose}: BoardingSheetProps): ReactElement {
  const {t} = useTranslation('seats');
  const {server} = useServices();
  const {system} = useDependencies();
  const [pin, setPin] = useState('');
  const [attemptId, renewAttemptId] = useRequestId();
  const boarding = useAction(async () => {
    await server.call('boardPassenger', {bookingId: booking.id, pinAttempt: {pin, attemptId}});
    system.playHaptic('success');
    onClose();
  });
  const isPinError = hasErrorCode(boarding.error, 'wrongPin', 'pinLocked');
  const pinErrorText = useErrorText(isPinError ? boarding.error : null);

  function changePin(digits: string): void {
    setPin(digits);
    // A retry of the same digits keeps its id, so that it counts as one attempt.
    renewAttemptId();
    boarding.clearError();
  }

  const footer = (
    <SubmitButton
      label={t('driver.confirmBoarding')}
      disabledReason={pin.length < PIN_LENGTH ? t('driver.pinIncomplete') : undefined}
      error={isPinError ? null : boarding.error}
      isPending={boarding.isPending}
      onPress={boarding.run}
    />
  );
  return (
    <Sheet
      isOpen={isOpen}
      title={t('driver.boardName', {name: booking.passenger.name})}
      footer={footer}
      onClose={onClose}>
      <DigitsField
        label={t('driver.pinLabel')}
        hint={t('driver.pinHint')}
        error={pinErrorText}
        digitCount={PIN_LENGTH}
        value={pin}
        onChange={changePin}
      />
    </Sheet>
  );
}
