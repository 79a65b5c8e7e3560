import type {Tariff} from './documents/campus';
import type {PaymentMethod, RideType, Urgency} from './documents/trip';
import type {UserAccount} from './documents/user';
import {roundToUnit, type MinorUnits} from './money';

export type FareLineKind =
  | 'sharedSeats'
  | 'charter'
  | 'delivery'
  | 'seats'
  | 'urgentSurcharge'
  | 'guestSurcharge'
  | 'groupDiscount'
  | 'referralDiscount';

export interface FareLine {
  kind: FareLineKind;
  /** Negative for a discount. */
  amount: MinorUnits;
  seatCount?: number;
  percent?: number;
}

export interface Fare {
  lines: FareLine[];
  /** The sum of `lines`. */
  total: MinorUnits;
  /** What the user pays: `total`, rounded to the campus's `cashRoundingUnit` for cash. */
  amountDue: MinorUnits;
}

export interface PayerTerms {
  tariff: Tariff;
  paysGuestSurcharge: boolean;
  paymentMethod: PaymentMethod;
}

export const MAX_SHARED_SEATS = 4;
const FARE_ROUNDING_UNIT = 50;
const SHARED_SEAT_PERCENT = 60;

export function calculatePercentage(amount: MinorUnits, percent: number): MinorUnits {
  return roundToUnit((amount * percent) / 100, FARE_ROUNDING_UNIT);
}

export function isGuestSurchargeDue(user: Pick<UserAccount, 'role' | 'hasRejectedId'>): boolean {
  return user.role === 'guest' || user.hasRejectedId;
}

function sumLines(lines: FareLine[]): MinorUnits {
  return lines.reduce((sum, line) => sum + line.amount, 0);
}

/** Appends the guest surcharge to `subtotalLines` when it is due, and computes the totals. */
export function buildFare(subtotalLines: FareLine[], terms: PayerTerms): Fare {
  const {guestSurchargePct: percent, cashRoundingUnit} = terms.tariff;
  const lines = [...subtotalLines];
  if (terms.paysGuestSurcharge && percent > 0) {
    const amount = calculatePercentage(sumLines(subtotalLines), percent);
    lines.push({kind: 'guestSurcharge', amount, percent});
  }
  const total = sumLines(lines);
  const amountDue = terms.paymentMethod === 'cash' ? roundToUnit(total, cashRoundingUnit) : total;
  return {lines, total, amountDue};
}

function calculateSingleFare(tariff: Tariff, distanceKm: number): MinorUnits {
  return roundToUnit(tariff.baseFare + tariff.perKmFare * distanceKm, FARE_ROUNDING_UNIT);
}

export function calculateRideFare(
  ride: {distanceKm: number; type: RideType; seats: number},
  terms: PayerTerms,
): Fare {
  const singleFare = calculateSingleFare(terms.tariff, ride.distanceKm);
  if (ride.type === 'charter') {
    const amount = roundToUnit(singleFare * terms.tariff.charterMultiplier, FARE_ROUNDING_UNIT);
    return buildFare([{kind: 'charter', amount}], terms);
  }
  const amount = calculatePercentage(singleFare, SHARED_SEAT_PERCENT) * ride.seats;
  return buildFare([{kind: 'sharedSeats', amount, seatCount: ride.seats}], terms);
}

export function calculateDeliveryFare(
  delivery: {distanceKm: number; urgency: Urgency},
  terms: PayerTerms,
): Fare {
  const lines: FareLine[] = [
    {kind: 'delivery', amount: calculateSingleFare(terms.tariff, delivery.distanceKm)},
  ];
  if (delivery.urgency === 'urgent') {
    lines.push({kind: 'urgentSurcharge', amount: terms.tariff.urgentSurcharge});
  }
  return buildFare(lines, terms);
}
