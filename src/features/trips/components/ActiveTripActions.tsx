import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {isParcelReturning} from '@domain/tripProgress';
import {isCancellable} from '@domain/tripRules';
import {ShareTripSheet} from '@/features/tracking';
import {Button, Column, Row} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import {CancelTripDialog} from './CancelTripDialog';
import {ConfirmEndButton} from './ConfirmEndButton';
import {TripChatButton} from './TripLinks';

export function ActiveTripActions({trip}: {trip: Trip}): ReactElement {
  const {t} = useTranslation(['trips', 'common']);
  const navigation = useAppNavigation();
  const [openDialog, setOpenDialog] = useState<'share' | 'cancel' | null>(null);
  const closeDialog = (): void => setOpenDialog(null);
  const canCancel = isCancellable(trip.state);
  return (
    <>
      {isParcelReturning(trip) && <ConfirmEndButton trip={trip} />}
      {trip.kind === 'delivery' && !isParcelReturning(trip) && (
        <Button
          icon="share-variant-outline"
          label={t('sendLink', {name: getFirstName(trip.recipientName)})}
          onPress={() => setOpenDialog('share')}
        />
      )}
      <Row gap="sm">
        <TripChatButton trip={trip} />
        {trip.kind === 'ride' && (
          <Column fill>
            <Button
              isCompact
              variant="secondary"
              icon="share-variant-outline"
              label={t('share')}
              onPress={() => setOpenDialog('share')}
            />
          </Column>
        )}
        <Column fill>
          {canCancel ? (
            <Button
              isCompact
              variant="secondaryDanger"
              icon="close"
              label={t('common:cancel')}
              onPress={() => setOpenDialog('cancel')}
            />
          ) : (
            <Button
              isCompact
              variant="secondary"
              icon="flag-outline"
              label={t('report')}
              accessibilityLabel={t('common:reportProblem')}
              onPress={() =>
                navigation.navigate('ReportProblem', {refType: trip.kind, refId: trip.id})
              }
            />
          )}
        </Column>
      </Row>
      <ShareTripSheet trip={trip} isOpen={openDialog === 'share'} onClose={closeDialog} />
      <CancelTripDialog
        trip={trip}
        isOpen={openDialog === 'cancel' && canCancel}
        onClose={closeDialog}
      />
    </>
  );
}
