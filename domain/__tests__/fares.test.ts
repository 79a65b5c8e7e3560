import fc from 'fast-check';
import {calculateDeliveryFare, calculateRideFare} from '../fares';
import {getRoadDistanceKm} from '../geography';

const tariff = {
  baseFare: 15_000,
  perKmFare: 10_000,
  charterMultiplier: 2,
  guestSurchargePct: 20,
  urgentSurcharge: 20_000,
  cancellationFee: 5000,
  cashRoundingUnit: 5000,
};
const terms = {tariff, paysGuestSurcharge: false, paymentMethod: 'wallet'};
const sharedSeat = {distanceKm: 1.3, type: 'shared', seats: 1};

test('New Hall is 1.3 km by road from the Faculty of Science', () => {
  const distanceKm = getRoadDistanceKm(
    {lat: 6.51983, lng: 3.39244},
    {lat: 6.51525, lng: 3.39937},
    1.39,
  );

  expect(distanceKm).toBe(1.3);
});

test('a shared seat costs 60% of the single fare', () => {
  expect(calculateRideFare(sharedSeat, terms).total).toBe(16_800);
});

test('a shared seat is rounded before it is multiplied by the seats', () => {
  const cediTerms = {...terms, tariff: {...tariff, baseFare: 400, perKmFare: 200}};

  expect(calculateRideFare({...sharedSeat, seats: 3}, cediTerms).total).toBe(1200);
});

test('a charter costs the single fare times the multiplier', () => {
  expect(calculateRideFare({...sharedSeat, type: 'charter'}, terms).total).toBe(56_000);
});

test('the guest surcharge is its own line, rounded to 50 minor units', () => {
  const fare = calculateRideFare(sharedSeat, {...terms, paysGuestSurcharge: true});

  expect(fare.lines[1]).toEqual({kind: 'guestSurcharge', amount: 3350, percent: 20});
});

test('cash rounds the amount due and leaves the fare unchanged', () => {
  const fare = calculateRideFare(sharedSeat, {
    ...terms,
    paysGuestSurcharge: true,
    paymentMethod: 'cash',
  });

  expect(fare).toMatchObject({total: 20_150, amountDue: 20_000});
});

test('a guest pays the surcharge on the urgent surcharge too', () => {
  const fare = calculateDeliveryFare(
    {distanceKm: 1.3, urgency: 'urgent'},
    {...terms, paysGuestSurcharge: true},
  );

  expect(fare.lines.map(line => line.amount)).toEqual([28_000, 20_000, 9600]);
});

test('the lines are multiples of 50 that sum to the total', () => {
  const rides = fc.record({
    distanceKm: fc.nat(200).map(tenths => tenths / 10),
    type: fc.constantFrom('shared', 'charter'),
    seats: fc.integer({min: 1, max: 4}),
  });
  fc.assert(
    fc.property(rides, fc.nat(50_000), (ride, perKmFare) => {
      const guestTerms = {...terms, paysGuestSurcharge: true, tariff: {...tariff, perKmFare}};
      const {lines, total} = calculateRideFare(ride, guestTerms);
      expect(lines.filter(line => line.amount % 50 !== 0)).toEqual([]);
      expect(lines.reduce((sum, line) => sum + line.amount, 0)).toBe(total);
    }),
    {seed: 1},
  );
});
