import type {ActivityEntry} from '@domain/documents/booking';
import {tripPaths, type Trip, type TripRequest} from '@domain/documents/trip';
import type {MinorUnits} from '@domain/money';
import {isPoolable, REQUEST_TIMEOUT_MS} from '@domain/tripRules';
import {writeActivityEntry} from '../bookings/activity';
import type {StoreTransaction} from '../core/StoreTransaction';
import {toBookingReference} from './tripContext';

export function toTripRequest(trip: Trip): TripRequest {
  return {
    id: trip.id,
    kind: trip.kind,
    campusId: trip.campusId,
    pickup: trip.pickup,
    dropoff: trip.dropoff,
    distanceKm: trip.distanceKm,
    seats: trip.kind === 'ride' ? trip.seats : 0,
    isPoolable: isPoolable(trip),
    urgency: trip.kind === 'delivery' ? trip.urgency : 'standard',
    itemDescription: trip.kind === 'delivery' ? trip.description : null,
    paymentMethod: trip.paymentMethod,
    amountDue: trip.fare.amountDue,
    excludedDriverIds: trip.withdrawals.map(withdrawal => withdrawal.driverId),
    requestedAt: trip.requestedAt,
    expiresAt: trip.requestedAt + REQUEST_TIMEOUT_MS,
  };
}

export function publishTripRequest(transaction: StoreTransaction, trip: Trip): void {
  transaction.set(tripPaths.request(trip.id), toTripRequest(trip));
}

export function writeTripActivity(
  transaction: StoreTransaction,
  trip: Trip,
  status: ActivityEntry['status'],
  amount: MinorUnits,
): void {
  writeActivityEntry(transaction, trip.requesterId, {
    ...toBookingReference(trip),
    product: trip.kind === 'ride' ? trip.type : 'delivery',
    origin: trip.pickup.name,
    destination: trip.dropoff.name,
    status,
    amount,
    paymentMethod: trip.paymentMethod,
    departAt: null,
    createdAt: trip.createdAt,
  });
}
