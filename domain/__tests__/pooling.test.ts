import fc from 'fast-check';
import {createLandmark, createRequest, createRoute} from '../../dev/testing/routeFixtures';
import {countOtherStops, estimateArrivalTimes, planRoute} from '../pooling';

const describeStops = stops => stops.map(stop => `${stop.action} ${stop.tripId}`);
const onTheWay = {pickup: createLandmark(0.5), dropoff: createLandmark(1.5)};

test('an idle vehicle takes a request however far away it is', () => {
  const request = createRequest('a', {pickup: createLandmark(10), dropoff: createLandmark(11)});

  expect(describeStops(planRoute(createRoute(), request).stops)).toEqual(['pickup a', 'dropoff a']);
});

test('a request with more seats than the vehicle does not fit', () => {
  expect(planRoute({...createRoute(), seatCapacity: 3}, createRequest('a', {seats: 4}))).toBeNull();
});

test('a ride on the way is served between the first rider’s stops', () => {
  const {stops} = planRoute(createRoute(createRequest('a')), createRequest('b', onTheWay));

  expect(describeStops(stops)).toEqual(['pickup a', 'pickup b', 'dropoff b', 'dropoff a']);
});

test('a ride on the way adds only its two 20 s halts', () => {
  const {addedMs} = planRoute(createRoute(createRequest('a')), createRequest('b', onTheWay));

  expect(addedMs).toBeCloseTo(40_000, -1);
});

test('riders with the same landmarks share their halts', () => {
  expect(planRoute(createRoute(createRequest('a')), createRequest('b')).addedMs).toBe(0);
});

test('the free seats are counted on the fullest leg', () => {
  const route = createRoute(createRequest('a', {seats: 2}));

  expect(planRoute(route, createRequest('b', onTheWay)).freeSeatCount).toBe(1);
});

test('a full vehicle takes a rider after its drop-off', () => {
  const route = createRoute(createRequest('a', {seats: 4, dropoff: createLandmark(1)}));

  const {stops} = planRoute(route, createRequest('b', onTheWay));

  expect(describeStops(stops)).toEqual(['pickup a', 'dropoff a', 'pickup b', 'dropoff b']);
});

test('a rider who would wait over 10 minutes does not fit', () => {
  const route = createRoute(createRequest('a', {seats: 4}));

  expect(planRoute(route, createRequest('b', onTheWay))).toBeNull();
});

test('a new request cannot postpone an accepted pickup by over 3 minutes', () => {
  const route = createRoute(createRequest('a', {dropoff: createLandmark(3)}));
  const request = createRequest('b', {pickup: createLandmark(-0.6), dropoff: createLandmark(0)});

  expect(planRoute(route, request)).toBeNull();
});

describe('with a rider on board for 3 km', () => {
  const {stops, ...vehicle} = createRoute(createRequest('a', {dropoff: createLandmark(3)}));
  const route = {...vehicle, stops: [{...stops[1], boardedAt: 0}]};
  const createDetour = northKm =>
    createRequest('b', {pickup: createLandmark(1.5, northKm), dropoff: createLandmark(3)});

  test('a detour of 2 min 52 s fits', () => {
    expect(planRoute(route, createDetour(1.2))).not.toBeNull();
  });

  test('a detour of 3 min 15 s does not fit', () => {
    expect(planRoute(route, createDetour(1.3))).toBeNull();
  });

  test('that rider’s seat counts although the pickup has left the route', () => {
    expect(planRoute(route, createRequest('b', {...onTheWay, seats: 4}))).toBeNull();
  });
});

test('a vehicle with Shared riders takes no Charter or delivery', () => {
  const route = createRoute(createRequest('a'));

  expect(planRoute(route, createRequest('b', {isPoolable: false}))).toBeNull();
});

test('a vehicle with a Charter or delivery takes no Shared ride', () => {
  const route = createRoute(createRequest('a', {isPoolable: false}));

  expect(planRoute(route, createRequest('b'))).toBeNull();
});

test('a rider’s other stops are those before their own drop-off', () => {
  const {stops} = createRoute(createRequest('a'), createRequest('b', onTheWay));

  expect([countOtherStops(stops, 'a'), countOtherStops(stops, 'b')]).toEqual([2, 1]);
});

test('every pooled route keeps the seat, wait and detour limits', () => {
  const coordinate = fc.integer({min: 0, max: 8}).map(value => value / 10);
  const landmark = fc
    .tuple(coordinate, coordinate)
    .map(([east, north]) => createLandmark(east, north));
  const ride = fc.record({
    pickup: landmark,
    dropoff: landmark,
    seats: fc.integer({min: 1, max: 4}),
  });

  const property = fc.property(fc.array(ride, {minLength: 2, maxLength: 8}), rides => {
    const route = createRoute();
    rides.forEach((fields, index) => {
      route.stops = planRoute(route, createRequest(`${index}`, fields))?.stops ?? route.stops;
    });
    const pickupTimes = {};
    let seatCount = 0;
    estimateArrivalTimes(route).forEach((time, index) => {
      const {action, tripId, seats, directTravelMs} = route.stops[index];
      seatCount += action === 'pickup' ? seats : -seats;
      pickupTimes[tripId] ??= time;
      expect(seatCount).toBeLessThanOrEqual(4);
      expect(pickupTimes[tripId]).toBeLessThanOrEqual(600_000);
      expect(time - pickupTimes[tripId] - 20_000 - directTravelMs).toBeLessThanOrEqual(180_000);
    });
  });

  fc.assert(property, {seed: 1, numRuns: 200});
});
