import type {SeatBookingRequest} from '@domain/callables/seats';
import {ledgerPaths} from '@domain/documents/ledger';
import {
  seatPaths,
  toSeatReference,
  type Departure,
  type SeatBooking,
} from '@domain/documents/seats';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {isGuestSurchargeDue} from '@domain/fares';
import {calculateSeatFare, describeSeatRoute, isOnSale} from '@domain/seatRules';
import {abbreviateName} from '@domain/text';
import type {EpochMs} from '@domain/time';
import {PIN_LENGTH} from '@domain/tripRules';
import type {ServerDependencies} from '../core/dependencies';
import {createRandomDigits} from '../core/randomDigits';
import {consumeRateLimit, getRateLimitPath} from '../core/rateLimits';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {createHold} from '../ledger/holds';
import {assertNotSuspended} from '../users/guards';
import {runInBookingQueue} from './bookingQueue';
import {assertValidReferral} from './referrals';
import {assertPassenger, changeSeatsLeft, type SeatContext} from './seatContext';
import {notifyDriverOfBooking, notifyPassenger} from './seatNotifications';
import {openSeatConversation, writeSeatActivity} from './seatProjections';

function assertSeatsAvailable(departure: Departure, seats: number, now: EpochMs): void {
  const {id, state, seatsLeft} = departure;
  if (!isOnSale(departure, now)) {
    throw new OyenkoError('departureUnavailable', `Departure ${id} (${state}) is not on sale.`);
  }
  if (seatsLeft < seats) {
    const message = `Departure ${id} has ${seatsLeft} seats left; seats is ${seats}.`;
    const code = seatsLeft === 0 ? 'noSeatsLeft' : 'notEnoughSeats';
    throw new OyenkoError(code, message, {count: seatsLeft});
  }
}

async function assertEligible(
  transaction: StoreTransaction,
  user: UserAccount,
  departure: Departure,
  referralCode: string | null,
): Promise<void> {
  assertNotSuspended(user);
  if (departure.driverId === user.id) {
    throw new OyenkoError('ownDeparture', `User ${user.id} drives departure ${departure.id}.`);
  }
  const {currency} = await transaction.getRequired(ledgerPaths.wallet(user.id));
  if (currency !== departure.currency) {
    const message = `The wallet is in ${currency}; the departure is in ${departure.currency}.`;
    throw new OyenkoError('seatCurrencyMismatch', message);
  }
  if (referralCode !== null) {
    if (departure.kind !== 'shuttle') {
      throw new OyenkoError('invalidRequest', 'referralCode applies to shuttles only.');
    }
    await assertValidReferral(transaction, user.id, referralCode);
  }
}

function buildBooking(
  user: UserAccount,
  departure: Departure,
  {bookingId, seats, referralCode}: SeatBookingRequest,
  now: EpochMs,
): SeatBooking {
  return {
    id: bookingId,
    departureId: departure.id,
    kind: departure.kind,
    campusId: departure.campusId,
    eventTitle: departure.kind === 'shuttle' ? departure.eventTitle : null,
    origin: departure.origin,
    destination: departure.destination,
    meetingPoint: departure.meetingPoint,
    departAt: departure.departAt,
    routeDescription: describeSeatRoute(departure),
    userId: user.id,
    passenger: {name: abbreviateName(user.name), rating: user.riderRating},
    driverId: departure.driverId,
    driver: departure.driver,
    seats,
    currency: departure.currency,
    fare: calculateSeatFare(departure, {
      seats,
      hasReferral: referralCode !== null,
      paysGuestSurcharge: isGuestSurchargeDue(user),
    }),
    referralCode,
    state: 'held',
    isOpen: true,
    endReason: null,
    releaseAt: null,
    conversationId: null,
    disputeId: null,
    isRated: false,
    boardedAt: null,
    endedAt: null,
    createdAt: now,
  };
}

async function saveNewBooking(
  context: SeatContext,
  departure: Departure,
  booking: SeatBooking,
): Promise<void> {
  const {transaction} = context;
  await createHold(transaction, {
    ...toSeatReference(booking),
    payerId: booking.userId,
    campusId: booking.campusId,
    currency: booking.currency,
    amount: booking.fare.total,
    description: booking.routeDescription,
  });
  const conversationId = openSeatConversation(transaction, booking);
  transaction.set(seatPaths.booking(booking.id), {...booking, conversationId});
  transaction.set(seatPaths.pin(booking.id), {
    userId: booking.userId,
    pin: createRandomDigits(PIN_LENGTH),
    failedAttemptIds: [],
  });
  await writeSeatActivity(transaction, booking);
  const updatedDeparture = changeSeatsLeft(context, departure, -booking.seats);
  notifyPassenger(context, booking, 'booked');
  notifyDriverOfBooking(context, updatedDeparture, booking, 'booked');
}

function commitBooking(
  {store, pushSender}: ServerDependencies,
  userId: string,
  request: SeatBookingRequest,
): Promise<void> {
  const {bookingId, departureId, expectedTotal} = request;
  return store.runTransaction(async transaction => {
    // One round trip keeps the lock on the departure, which every buyer needs, short.
    await transaction.prefetch(
      seatPaths.departure(departureId),
      seatPaths.booking(bookingId),
      userPaths.user(userId),
      ledgerPaths.wallet(userId),
      ledgerPaths.hold(toSeatReference({id: bookingId})),
      getRateLimitPath('booking', userId),
    );
    const existingBooking = await transaction.get(seatPaths.booking(bookingId));
    if (existingBooking) {
      assertPassenger(existingBooking, userId);
      return;
    }
    const departure = await transaction.getRequired(seatPaths.departure(departureId));
    const user = await transaction.getRequired(userPaths.user(userId));
    await assertEligible(transaction, user, departure, request.referralCode);
    assertSeatsAvailable(departure, request.seats, transaction.now);
    await consumeRateLimit(transaction, 'booking', userId);
    const booking = buildBooking(user, departure, request, transaction.now);
    const {total} = booking.fare;
    if (total !== expectedTotal) {
      const message = `The fare is ${total}; expectedTotal is ${expectedTotal}.`;
      throw new OyenkoError('fareChanged', message, {total});
    }
    await saveNewBooking({transaction, pushSender}, departure, booking);
  });
}

export function bookSeats(
  dependencies: ServerDependencies,
  {userId}: Caller,
  request: SeatBookingRequest,
): Promise<void> {
  return runInBookingQueue(dependencies.store, request.departureId, () =>
    commitBooking(dependencies, userId, request),
  );
}
