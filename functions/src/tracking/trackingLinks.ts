import {randomBytes} from 'node:crypto';
import type {CallableResponse} from '@domain/callables';
import {trackingPaths, type TrackingLink} from '@domain/documents/tracking';
import {tripPaths, type Trip, type TripReference} from '@domain/documents/trip';
import {OyenkoError} from '@domain/errors';
import {queryTrackingLink} from '@domain/queries/tracking';
import {DAY_MS} from '@domain/time';
import {isTrackingLinkExpired} from '@domain/trackingRules';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {assertRequester, runTripTransaction} from '../trips/tripContext';

const TOKEN_BYTE_COUNT = 16;
/** Hexadecimal, because chat apps drop a trailing `-` or `_` from a link. */
const TOKEN_PATTERN = /^[0-9a-f]{32}$/;
const DOCUMENT_LIFETIME_MS = 2 * DAY_MS;

function getLinkUrl({settings}: ServerDependencies, {token}: TrackingLink): string {
  return `${settings.functionsBaseUrl}/trackTrip?token=${token}`;
}

export function createTrackingLink(
  dependencies: ServerDependencies,
  {userId}: Caller,
  reference: TripReference,
): Promise<CallableResponse<'createTrackingLink'>> {
  return runTripTransaction(dependencies, reference, async ({transaction}, trip) => {
    assertRequester(trip, userId);
    if (!trip.isActive) {
      throw new OyenkoError('tripEnded', `Trip ${trip.id} is ${trip.state}.`);
    }
    const link = (await transaction.get(trackingPaths.link(trip.id))) ?? {
      ...reference,
      token: randomBytes(TOKEN_BYTE_COUNT).toString('hex'),
      expiresAt: transaction.now + DOCUMENT_LIFETIME_MS,
    };
    transaction.set(trackingPaths.link(trip.id), link);
    return {url: getLinkUrl(dependencies, link)};
  });
}

export async function getTrackingLink(
  dependencies: ServerDependencies,
  {userId}: Caller,
  reference: TripReference,
): Promise<CallableResponse<'getTrackingLink'>> {
  const {store, clock} = dependencies;
  const trip = await store.getRequired(tripPaths.trip(reference));
  assertRequester(trip, userId);
  const link = await store.get(trackingPaths.link(trip.id));
  return {
    url: link && !isTrackingLinkExpired(trip, clock.now()) ? getLinkUrl(dependencies, link) : null,
  };
}

export async function revokeTrackingLink(
  {store}: ServerDependencies,
  {userId}: Caller,
  reference: TripReference,
): Promise<void> {
  assertRequester(await store.getRequired(tripPaths.trip(reference)), userId);
  await store.delete(trackingPaths.link(reference.tripId));
}

/** Null for a malformed, unknown, revoked or expired token. */
export async function findTrackedTrip(
  {store, clock}: ServerDependencies,
  token: unknown,
): Promise<Trip | null> {
  if (typeof token !== 'string' || !TOKEN_PATTERN.test(token)) {
    return null;
  }
  const [link] = await store.query(queryTrackingLink(token));
  const trip = link ? await store.get(tripPaths.trip(link)) : null;
  return trip && !isTrackingLinkExpired(trip, clock.now()) ? trip : null;
}
