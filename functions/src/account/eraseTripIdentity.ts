import {toTripReference, tripPaths, type Trip} from '@domain/documents/trip';
import {queryTripsDrivenBy, queryTripsRequestedBy} from '@domain/queries/account';
import type {DocumentStore} from '../core/DocumentStore';
import {processMatches} from '../core/processMatches';
import {anonymizeDriver, DELETED_PARTY} from '../users/deletedParties';

async function eraseRequester(store: DocumentStore, trip: Trip): Promise<void> {
  await store.update(tripPaths.trip(toTripReference(trip)), {
    requester: DELETED_PARTY,
    ...(trip.kind === 'delivery' && {recipientName: '', description: '', itemImageId: null}),
  });
  await store.delete(tripPaths.pins(toTripReference(trip)));
}

function eraseDriver(store: DocumentStore, trip: Trip): Promise<void> {
  return store.update(tripPaths.trip(toTripReference(trip)), {
    driver: anonymizeDriver(trip.driver),
    ...(trip.kind === 'delivery' && {pickupImageId: null, handoverImageId: null}),
  });
}

/** The trips remain, because they are the other party's history and explain ledger rows. */
export async function eraseTripIdentity(store: DocumentStore, userId: string): Promise<void> {
  for (const kind of ['ride', 'delivery'] as const) {
    await processMatches(store, queryTripsRequestedBy(kind, userId), trip =>
      eraseRequester(store, trip),
    );
    await processMatches(store, queryTripsDrivenBy(kind, userId), trip => eraseDriver(store, trip));
  }
}
