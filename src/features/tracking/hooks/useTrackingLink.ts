import {useState} from 'react';
import {toTripReference, type Trip} from '@domain/documents/trip';
import {useAction, useServerData, type Action} from '@/shared/firebase';
import {useServices} from '@/shared/services';

export interface TrackingLinkState {
  linkStatus: 'none' | 'shared' | 'stopped';
  /** Resolves to the link's URL. A trip that has a link keeps it. */
  createLink(): Promise<string>;
  stopSharing: Action<[]>;
}

/** It asks the server for the current link only while `isEnabled`. */
export function useTrackingLink(trip: Trip, isEnabled: boolean): TrackingLinkState {
  const {server} = useServices();
  const reference = toTripReference(trip);
  const existingLink = useServerData('getTrackingLink', isEnabled ? reference : null);
  const [changedStatus, setChangedStatus] = useState<'shared' | 'stopped' | null>(null);

  async function createLink(): Promise<string> {
    const {url} = await server.call('createTrackingLink', reference);
    setChangedStatus('shared');
    return url;
  }

  const stopSharing = useAction(async () => {
    await server.call('revokeTrackingLink', reference);
    setChangedStatus('stopped');
  });

  return {
    linkStatus: changedStatus ?? (existingLink.data?.url ? 'shared' : 'none'),
    createLink,
    stopSharing,
  };
}
