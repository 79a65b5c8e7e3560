import {useTranslation} from 'react-i18next';
import {toTripReference, tripPaths, type Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {useDependencies} from '@/di';
import {useAction, useDocument, type Action} from '@/shared/firebase';
import {useTrackingLink, type TrackingLinkState} from './useTrackingLink';

export interface TripSharing extends Pick<TrackingLinkState, 'linkStatus' | 'stopSharing'> {
  /** False while a delivery's PIN has not loaded. */
  isMessageReady: boolean;
  shareLink: Action<[]>;
  /** For a sender without data, who can still send an SMS. */
  sharePinOnly: Action<[]>;
}

export function useTripSharing(trip: Trip, isEnabled: boolean): TripSharing {
  const {t} = useTranslation('tracking');
  const {system} = useDependencies();
  const {linkStatus, createLink, stopSharing} = useTrackingLink(trip, isEnabled);
  const pinsPath = trip.kind === 'delivery' ? tripPaths.pins(toTripReference(trip)) : null;
  const pin = useDocument(pinsPath, {isCached: true}).data?.handover;

  function composeMessage(url: string | null): string {
    const dropoff = trip.dropoff.name;
    if (trip.kind === 'ride') {
      return t('message.ride', {pickup: trip.pickup.name, dropoff, url});
    }
    const text = t('message.parcel', {name: getFirstName(trip.recipientName), dropoff, pin});
    return url === null ? text : `${text}\n\n${t('message.parcelLink', {url})}`;
  }

  const shareLink = useAction(async () => system.shareText(composeMessage(await createLink())));
  const sharePinOnly = useAction(() => system.shareText(composeMessage(null)));

  return {
    linkStatus,
    isMessageReady: trip.kind === 'ride' || !!pin,
    shareLink,
    sharePinOnly,
    stopSharing,
  };
}
