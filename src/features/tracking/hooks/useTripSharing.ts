import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {toTripReference, tripPaths, type Trip} from '@domain/documents/trip';
import {getFirstName} from '@domain/text';
import {useDependencies} from '@/di';
import {useAction, useDocument, useServerData, type Action} from '@/shared/firebase';
import {useServices} from '@/shared/services';

export interface TripSharing {
  linkStatus: 'none' | 'shared' | 'stopped';
  /** False while a delivery's PIN has not loaded. */
  isMessageReady: boolean;
  shareLink: Action<[]>;
  /** For a sender without data, who can still send an SMS. */
  sharePinOnly: Action<[]>;
  stopSharing: Action<[]>;
}

/** It asks the server for the current link only while `isEnabled`. */
export function useTripSharing(trip: Trip, isEnabled: boolean): TripSharing {
  const {t} = useTranslation('tracking');
  const {system} = useDependencies();
  const {server} = useServices();
  const reference = toTripReference(trip);
  const existingLink = useServerData('getTrackingLink', isEnabled ? reference : null);
  const pinsPath = trip.kind === 'delivery' ? tripPaths.pins(reference) : null;
  const pin = useDocument(pinsPath, {isCached: true}).data?.handover;
  const [changedStatus, setChangedStatus] = useState<'shared' | 'stopped' | null>(null);

  function composeMessage(url: string | null): string {
    const dropoff = trip.dropoff.name;
    if (trip.kind === 'ride') {
      return t('message.ride', {pickup: trip.pickup.name, dropoff, url});
    }
    const text = t('message.parcel', {name: getFirstName(trip.recipientName), dropoff, pin});
    return url === null ? text : `${text}\n\n${t('message.parcelLink', {url})}`;
  }

  const shareLink = useAction(async () => {
    const {url} = await server.call('createTrackingLink', reference);
    setChangedStatus('shared');
    await system.shareText(composeMessage(url));
  });
  const sharePinOnly = useAction(() => system.shareText(composeMessage(null)));
  const stopSharing = useAction(async () => {
    await server.call('revokeTrackingLink', reference);
    setChangedStatus('stopped');
  });

  return {
    linkStatus: changedStatus ?? (existingLink.data?.url ? 'shared' : 'none'),
    isMessageReady: trip.kind === 'ride' || !!pin,
    shareLink,
    sharePinOnly,
    stopSharing,
  };
}
