import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsFocused} from '@react-navigation/native';
import type {Trip} from '@domain/documents/trip';
import {MINUTE_MS} from '@domain/time';
import {isTrackingLinkExpired} from '@domain/trackingRules';
import {ErrorNotice, InlineNotice} from '@/shared/design-system';
import {useNow} from '@/shared/services';
import {useTrackingLink} from '../hooks/useTrackingLink';

/** Lets the requester revoke a working link once the trip no longer offers the share sheet. */
export function SharedLinkNotice({trip}: {trip: Trip}): ReactElement | null {
  const {t} = useTranslation('tracking');
  const isFocused = useIsFocused();
  const isExpired = isTrackingLinkExpired(trip, useNow(MINUTE_MS));
  const {linkStatus, stopSharing} = useTrackingLink(trip, isFocused && !isExpired);
  if (linkStatus === 'none') {
    return null;
  }
  if (linkStatus === 'stopped') {
    return <InlineNotice icon="link-off" text={t('isStopped')} />;
  }
  return (
    <>
      <InlineNotice
        icon="access-point"
        text={t('isStillShared')}
        action={{label: t(stopSharing.isPending ? 'stopping' : 'stop'), onPress: stopSharing.run}}
      />
      <ErrorNotice error={stopSharing.error} />
    </>
  );
}
