import type {BookingMilestone, DisputeSubject} from '@domain/callables/disputes';
import type {DisputeReference} from '@domain/documents/dispute';
import {getPaymentRowId, ledgerPaths, type Hold, type LedgerRow} from '@domain/documents/ledger';
import {seatPaths, type SeatBooking} from '@domain/documents/seats';
import {tripPaths, type Delivery, type Trip} from '@domain/documents/trip';
import type {EpochMs} from '@domain/time';
import type {StoreTransaction} from '../core/StoreTransaction';
import {describeRoute} from '../trips/tripContext';

/** The subject, with the document that it was derived from. */
export type LoadedSubject = {subject: DisputeSubject; hold: Hold | null} & (
  {type: 'trip'; trip: Trip} | {type: 'seat'; booking: SeatBooking} | {type: 'payment'}
);

function listMilestones(
  times: Partial<Record<BookingMilestone, EpochMs | null>>,
): DisputeSubject['milestones'] {
  return Object.entries(times).flatMap(([name, reachedAt]) =>
    reachedAt === null ? [] : [{name: name as BookingMilestone, reachedAt}],
  );
}

function listPhotos(delivery: Delivery): DisputeSubject['photos'] {
  const photos = [
    {name: 'item', imageId: delivery.itemImageId},
    {name: 'pickup', imageId: delivery.pickupImageId},
    {name: 'handover', imageId: delivery.handoverImageId},
  ] as const;
  return photos.flatMap(({name, imageId}) => (imageId === null ? [] : [{name, imageId}]));
}

function describeTrip(trip: Trip): DisputeSubject {
  const delivery = trip.kind === 'delivery' ? trip : null;
  return {
    refType: trip.kind,
    refId: trip.id,
    campusId: trip.campusId,
    payerId: trip.requesterId,
    driverId: trip.driverId,
    formerDriverIds: trip.withdrawals.map(withdrawal => withdrawal.driverId),
    description: describeRoute(trip),
    currency: trip.currency,
    amount: trip.fare.amountDue,
    paymentMethod: trip.paymentMethod,
    endedAt: trip.endedAt,
    milestones: listMilestones({
      booked: trip.createdAt,
      accepted: trip.acceptedAt,
      arrived: trip.arrivalVerifiedAt,
      arrivedUnverified: trip.arrivalVerifiedAt === null ? trip.arrivedAt : null,
      started: trip.startedAt,
      reachedDropoff: delivery?.dropoffArrivedAt ?? null,
      returnStarted: delivery?.returnStartedAt ?? null,
      completed: trip.state === 'completed' ? trip.endedAt : null,
      cancelled: trip.state === 'cancelled' ? trip.endedAt : null,
      expired: trip.state === 'expired' ? trip.endedAt : null,
    }),
    photos: delivery ? listPhotos(delivery) : [],
    payment: null,
  };
}

function describeSeatBooking(booking: SeatBooking): DisputeSubject {
  const {state, endedAt} = booking;
  return {
    refType: 'seat',
    refId: booking.id,
    campusId: booking.campusId,
    payerId: booking.userId,
    driverId: booking.driverId,
    formerDriverIds: [],
    description: booking.routeDescription,
    currency: booking.currency,
    amount: booking.fare.total,
    paymentMethod: 'wallet',
    endedAt,
    milestones: listMilestones({
      booked: booking.createdAt,
      boarded: booking.boardedAt,
      completed: state === 'completed' ? endedAt : null,
      noShow: state === 'noShow' ? endedAt : null,
      cancelled: state === 'refunded' || state === 'disputed' ? endedAt : null,
    }),
    photos: [],
    payment: null,
  };
}

function describePayment(row: LedgerRow, campusId: string): DisputeSubject {
  return {
    refType: row.refType,
    refId: row.refId,
    campusId,
    payerId: row.walletId,
    driverId: null,
    formerDriverIds: [],
    // The row's description names a bank account, which must not outlive the user's account.
    description: row.refType === 'topup' ? 'Wallet top-up' : 'Withdrawal',
    currency: row.currency,
    amount: row.amount,
    paymentMethod: 'wallet',
    endedAt: row.status === 'pending' ? null : row.createdAt,
    milestones: listMilestones({paymentStarted: row.createdAt}),
    photos: [],
    payment: {status: row.status, gatewayRef: row.gatewayRef},
  };
}

/** A top-up or withdrawal is looked up in the wallet `walletId`; a booking ignores it. */
export async function loadDisputeSubject(
  transaction: StoreTransaction,
  {refType, refId}: DisputeReference,
  walletId: string,
): Promise<LoadedSubject> {
  if (refType === 'topup' || refType === 'withdrawal') {
    const rowPath = ledgerPaths.row(walletId, getPaymentRowId(refType, refId));
    const row = await transaction.getRequired(rowPath);
    const {campusId} = await transaction.getRequired(ledgerPaths.wallet(walletId));
    return {type: 'payment', subject: describePayment(row, campusId), hold: null};
  }
  const hold = await transaction.get(ledgerPaths.hold({refType, refId}));
  if (refType === 'seat') {
    const booking = await transaction.getRequired(seatPaths.booking(refId));
    return {type: 'seat', booking, subject: describeSeatBooking(booking), hold};
  }
  const trip = await transaction.getRequired(tripPaths.trip({kind: refType, tripId: refId}));
  return {type: 'trip', trip, subject: describeTrip(trip), hold};
}
