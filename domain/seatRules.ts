import type {Departure, DepartureState, SeatBooking, SeatRoute, Shuttle} from './documents/seats';
import {buildFare, calculatePercentage, type Fare, type FareLine} from './fares';
import type {Currency, MinorUnits} from './money';
import {DAY_MS, getStartOfDay, HOUR_MS, type EpochMs, type TimeZone} from './time';

export const MAX_OFFER_SEATS = 14;
export const MAX_SHUTTLE_SEATS = 60;
export const MAX_SEATS_PER_BOOKING = 14;
export const MAX_SHUTTLES_PER_EVENT = 20;
export const EVENT_TEXT_LIMITS = {title: 80, description: 500};
export const SEAT_PRICE_LIMITS: Record<Currency, {minimum: MinorUnits; maximum: MinorUnits}> = {
  NGN: {minimum: 5_000, maximum: 20_000_000},
  GHS: {minimum: 100, maximum: 200_000},
};

export const MAX_OFFER_LEAD_MS = 60 * DAY_MS;
export const MAX_EVENT_LEAD_MS = 365 * DAY_MS;
/** The longest time between a shuttle's departure and its event's start, in either direction. */
export const MAX_SHUTTLE_OFFSET_MS = 12 * HOUR_MS;
export const SHUTTLE_DECISION_LEAD_MS = 48 * HOUR_MS;
const FREE_CANCELLATION_LEAD_MS = 24 * HOUR_MS;
export const DEPARTURE_TIMEOUT_MS = 6 * HOUR_MS;
export const JOURNEY_TIMEOUT_MS = 24 * HOUR_MS;
export const NO_SHOW_RELEASE_DELAY_MS = 24 * HOUR_MS;

export const GROUP_SEAT_COUNT = 3;
const DISCOUNT_PERCENT = 10;
const MAX_DISCOUNT_PERCENT = 20;

export function describeSeatRoute({origin, destination}: SeatRoute): string {
  return `${origin} → ${destination}`;
}

/** The calendar day of `time` in `timeZone`. `endAt` is exclusive. */
export function getDayRange(time: EpochMs, timeZone: TimeZone): {startAt: EpochMs; endAt: EpochMs} {
  const startAt = getStartOfDay(time, timeZone);
  return {startAt, endAt: startAt + DAY_MS};
}

export function getBookedSeatCount({seatsTotal, seatsLeft}: Departure): number {
  return seatsTotal - seatsLeft;
}

export function isSeatPriceAllowed(price: MinorUnits, currency: Currency): boolean {
  const {minimum, maximum} = SEAT_PRICE_LIMITS[currency];
  return price >= minimum && price <= maximum;
}

export function isAwaitingDeparture(state: DepartureState): boolean {
  return state === 'open' || state === 'full' || state === 'confirmed';
}

/** When a shuttle is confirmed or cancelled. */
export function getDecisionTime({departAt}: Pick<Shuttle, 'departAt'>): EpochMs {
  return departAt - SHUTTLE_DECISION_LEAD_MS;
}

export function isNearEventStart(departAt: EpochMs, startsAt: EpochMs): boolean {
  return Math.abs(departAt - startsAt) <= MAX_SHUTTLE_OFFSET_MS;
}

/**
 * The state at `now`, including a shuttle's decision that is due but that the job has not stored
 * yet. Bookings and cancellations use it, so neither can change the outcome after the deadline.
 */
export function getEffectiveState(departure: Departure, now: EpochMs): DepartureState {
  if (
    departure.kind === 'shuttle' &&
    departure.state === 'open' &&
    now >= getDecisionTime(departure)
  ) {
    return getBookedSeatCount(departure) >= departure.minSeats ? 'confirmed' : 'cancelled';
  }
  return departure.state;
}

/** Whether bookings are accepted at `now`, provided that seats are left. */
export function isOnSale(departure: Departure, now: EpochMs): boolean {
  return (
    isAwaitingDeparture(getEffectiveState(departure, now)) &&
    departure.driverId !== null &&
    now < departure.departAt
  );
}

export function getFreeCancellationEnd(departure: Departure): EpochMs {
  return departure.kind === 'shuttle'
    ? getDecisionTime(departure)
    : departure.departAt - FREE_CANCELLATION_LEAD_MS;
}

/** The fee that the passenger pays for cancelling at `now`, or null if they cannot cancel. */
export function getSeatCancellationFee(
  departure: Departure,
  booking: SeatBooking,
  now: EpochMs,
): MinorUnits | null {
  if (booking.state !== 'held' || booking.boardedAt !== null) {
    return null;
  }
  if (departure.kind === 'shuttle') {
    return getEffectiveState(departure, now) === 'open' ? 0 : null;
  }
  if (!isAwaitingDeparture(departure.state)) {
    return null;
  }
  return now <= getFreeCancellationEnd(departure)
    ? 0
    : Math.min(departure.tariff.cancellationFee, booking.fare.total);
}

export interface SeatOrder {
  seats: number;
  hasReferral: boolean;
  paysGuestSurcharge: boolean;
}

function buildDiscountLines(subtotal: MinorUnits, {seats, hasReferral}: SeatOrder): FareLine[] {
  const lines: FareLine[] = [];
  const discount = calculatePercentage(subtotal, DISCOUNT_PERCENT);
  const groupDiscount = seats >= GROUP_SEAT_COUNT ? discount : 0;
  if (seats >= GROUP_SEAT_COUNT) {
    lines.push({kind: 'groupDiscount', amount: 0 - groupDiscount, percent: DISCOUNT_PERCENT});
  }
  if (hasReferral) {
    // Two lines that both round up could exceed the maximum.
    const remainder = calculatePercentage(subtotal, MAX_DISCOUNT_PERCENT) - groupDiscount;
    const amount = 0 - Math.min(discount, remainder);
    lines.push({kind: 'referralDiscount', amount, percent: DISCOUNT_PERCENT});
  }
  return lines;
}

/** Discounts apply to shuttles only. The guest surcharge applies to the discounted subtotal. */
export function calculateSeatFare(
  {kind, pricePerSeat, tariff}: Pick<Departure, 'kind' | 'pricePerSeat' | 'tariff'>,
  order: SeatOrder,
): Fare {
  const subtotal = pricePerSeat * order.seats;
  return buildFare(
    [
      {kind: 'seats', amount: subtotal, seatCount: order.seats},
      ...(kind === 'shuttle' ? buildDiscountLines(subtotal, order) : []),
    ],
    {tariff, paymentMethod: 'wallet', paysGuestSurcharge: order.paysGuestSurcharge},
  );
}

export function sumSeatFares(bookings: SeatBooking[]): MinorUnits {
  return bookings.reduce((sum, booking) => sum + booking.fare.total, 0);
}

export const REFERRAL_CODE_LENGTH = 6;
export const REFERRAL_CODE_PATTERN = new RegExp(`^[A-Z0-9]{${REFERRAL_CODE_LENGTH}}$`);

/** ` kem-i42 ` → `KEMI42` */
export function normalizeReferralCode(text: string): string {
  return text.toUpperCase().replace(/[\s-]/g, '');
}
