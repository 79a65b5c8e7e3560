import type {CallableRequest} from '@domain/callables';
import {campusPaths} from '@domain/documents/campus';
import {ledgerPaths} from '@domain/documents/ledger';
import {seatPaths} from '@domain/documents/seats';
import {OyenkoError} from '@domain/errors';
import {DEPARTURE_TIMEOUT_MS, MAX_OFFER_LEAD_MS} from '@domain/seatRules';
import type {ServerDependencies} from '../core/dependencies';
import {consumeRateLimit} from '../core/rateLimits';
import type {Caller} from '../core/serverModule';
import {loadApprovedDriver} from '../users/guards';
import {assertSchedulable, buildDepartureDraft} from './departureDrafts';
import {cancelDeparture} from './departureEndings';
import {assertDepartureDriver, assertDepartureState, runDepartureTransaction} from './seatContext';

export async function createIntercityOffer(
  {store}: ServerDependencies,
  {userId}: Caller,
  request: CallableRequest<'createIntercityOffer'>,
): Promise<void> {
  const {departureId, originCampusId, destinationCampusId, departAt} = request;
  if (originCampusId === destinationCampusId) {
    throw new OyenkoError('sameCampus', `Both campus ids are ${originCampusId}.`);
  }
  await store.runTransaction(async transaction => {
    const existingOffer = await transaction.get(seatPaths.departure(departureId));
    if (existingOffer) {
      assertDepartureDriver(existingOffer, userId);
      return;
    }
    const driver = await loadApprovedDriver(transaction, userId);
    assertSchedulable(departAt, transaction.now, MAX_OFFER_LEAD_MS);
    const origin = await transaction.getRequired(campusPaths.campus(originCampusId));
    const destination = await transaction.getRequired(campusPaths.campus(destinationCampusId));
    const {currency} = await transaction.getRequired(ledgerPaths.wallet(userId));
    if (origin.currency !== currency || destination.currency !== currency) {
      const route = `${origin.currency} to ${destination.currency}`;
      throw new OyenkoError('seatCurrencyMismatch', `Route: ${route}; wallet: ${currency}.`);
    }
    await consumeRateLimit(transaction, 'booking', userId);
    const draft = await buildDepartureDraft(transaction, origin, driver, request);
    transaction.set(seatPaths.departure(departureId), {
      ...draft,
      kind: 'intercity',
      destinationCampusId,
      origin: `${origin.shortName} · ${draft.meetingPoint.name}`,
      destination: `${destination.shortName}, ${destination.city}`,
      deadlineAt: departAt + DEPARTURE_TIMEOUT_MS,
    });
  });
}

export function cancelIntercityOffer(
  dependencies: ServerDependencies,
  {userId}: Caller,
  {departureId}: CallableRequest<'cancelIntercityOffer'>,
): Promise<void> {
  return runDepartureTransaction(dependencies, departureId, async (context, departure) => {
    assertDepartureDriver(departure, userId);
    if (departure.kind !== 'intercity') {
      throw new OyenkoError('permissionDenied', `Only an admin cancels shuttle ${departureId}.`);
    }
    if (departure.state !== 'cancelled') {
      assertDepartureState(departure, 'open', 'full');
      await cancelDeparture(context, departure, 'driverCancelled');
    }
  });
}
