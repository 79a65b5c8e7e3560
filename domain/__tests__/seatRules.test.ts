import type {Tariff} from '../documents/campus';
import {calculateSeatFare, type SeatOrder} from '../seatRules';

const TARIFF: Tariff = {
  baseFare: 15_000,
  perKmFare: 10_000,
  charterMultiplier: 2,
  guestSurchargePct: 20,
  urgentSurcharge: 20_000,
  cancellationFee: 5_000,
  cashRoundingUnit: 5_000,
};

function getLines(kind: 'intercity' | 'shuttle', pricePerSeat: number, order: Partial<SeatOrder>) {
  const fare = calculateSeatFare(
    {kind, pricePerSeat, tariff: TARIFF},
    {seats: 3, hasReferral: false, paysGuestSurcharge: false, ...order},
  );
  return fare.lines.map(line => [line.kind, line.amount]);
}

test('each discount is its own line', () => {
  expect(getLines('shuttle', 30_000, {hasReferral: true})).toEqual([
    ['seats', 90_000],
    ['groupDiscount', -9_000],
    ['referralDiscount', -9_000],
  ]);
});

test('two discounts that round up stay within 20%', () => {
  expect(getLines('shuttle', 250, {hasReferral: true})).toEqual([
    ['seats', 750],
    ['groupDiscount', -100],
    ['referralDiscount', -50],
  ]);
});

test('the guest surcharge applies to the discounted subtotal', () => {
  expect(getLines('shuttle', 30_000, {paysGuestSurcharge: true})).toEqual([
    ['seats', 90_000],
    ['groupDiscount', -9_000],
    ['guestSurcharge', 16_200],
  ]);
});

test('an inter-city offer has no group discount', () => {
  expect(getLines('intercity', 200_000, {})).toEqual([['seats', 600_000]]);
});
