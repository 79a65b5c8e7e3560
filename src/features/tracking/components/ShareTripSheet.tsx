import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {
  Button,
  Column,
  ErrorNotice,
  InlineNotice,
  ListRow,
  Sheet,
  SubmitButton,
} from '@/shared/design-system';
import {useIsOnline} from '@/shared/services';
import {useTripSharing, type TripSharing} from '../hooks/useTripSharing';

interface ShareTripSheetProps {
  trip: Trip;
  isOpen: boolean;
  onClose: () => void;
}

function SharingActions({trip, sharing}: {trip: Trip; sharing: TripSharing}): ReactElement {
  const {shareLink, sharePinOnly, stopSharing, isMessageReady} = sharing;
  const {t} = useTranslation(['tracking', 'common', 'errors']);
  const isOnline = useIsOnline();
  const pendingReason = isMessageReady ? undefined : t('common:loading');
  return (
    <>
      <ErrorNotice error={stopSharing.error ?? sharePinOnly.error} />
      <SubmitButton
        icon="share-variant-outline"
        label={t(`share.${trip.kind}`)}
        disabledReason={trip.isActive ? pendingReason : t('errors:tripEnded')}
        error={shareLink.error}
        isPending={shareLink.isPending}
        onPress={shareLink.run}
      />
      {trip.kind === 'delivery' && isMessageReady && (!isOnline || shareLink.error !== null) && (
        <Button variant="secondary" label={t('sharePinOnly')} onPress={sharePinOnly.run} />
      )}
      {sharing.linkStatus === 'shared' && isOnline && (
        <Button
          variant="secondaryDanger"
          label={t('stop')}
          isPending={stopSharing.isPending}
          onPress={stopSharing.run}
        />
      )}
    </>
  );
}

/** Shares or revokes the trip's tracking link. A delivery's message also carries its PIN. */
export function ShareTripSheet({trip, isOpen, onClose}: ShareTripSheetProps): ReactElement {
  const {t} = useTranslation('tracking');
  const sharing = useTripSharing(trip, isOpen);
  const name = trip.kind === 'delivery' ? getFirstName(trip.recipientName) : '';
  return (
    <Sheet
      isOpen={isOpen}
      title={t(`title.${trip.kind}`, {name})}
      onClose={onClose}
      footer={<SharingActions trip={trip} sharing={sharing} />}>
      {sharing.linkStatus === 'shared' && (
        <InlineNotice tone="green" icon="access-point" text={t('isShared')} />
      )}
      {sharing.linkStatus === 'stopped' && <InlineNotice icon="link-off" text={t('isStopped')} />}
      <Column>
        <ListRow
          icon="map-marker-radius-outline"
          tone="green"
          title={t('link.title')}
          subtitle={t(`link.${trip.kind}`)}
        />
        {trip.kind === 'delivery' && (
          <ListRow
            icon="key-outline"
            tone="orange"
            title={t('pin.title')}
            subtitle={t('pin.body', {name})}
          />
        )}
        <ListRow
          icon="timer-outline"
          tone="blue"
          title={t('expiry.title')}
          subtitle={t('expiry.body')}
        />
      </Column>
    </Sheet>
  );
}
