import {createLandmark, createRequest, createRoute} from '../../dev/testing/routeFixtures';
import {selectOffer} from '../dispatch';

const near = createRequest('near', {pickup: createLandmark(0.2)});
const far = createRequest('far', {pickup: createLandmark(1)});

function selectRequestId(requests, route = createRoute()) {
  return selectOffer('driver', route, requests)?.request.id;
}

test('the nearest pickup is offered first', () => {
  expect(selectRequestId([far, near])).toBe('near');
});

test('an urgent delivery is offered before a nearer request', () => {
  expect(selectRequestId([near, {...far, kind: 'delivery', urgency: 'urgent'}])).toBe('far');
});

test('at one landmark, the longest wait is offered first', () => {
  const requests = [
    createRequest('newer', {requestedAt: -1}),
    createRequest('older', {requestedAt: -2}),
  ];

  expect(selectRequestId(requests)).toBe('older');
});

test('a request that does not fit gives way to the next', () => {
  expect(selectRequestId([{...near, seats: 4}, far], {...createRoute(), seatCapacity: 3})).toBe(
    'far',
  );
});

test('a request is not offered at its deadline', () => {
  expect(selectRequestId([near], {...createRoute(), now: 300_000})).toBeUndefined();
});

test('a request is not offered to a driver who gave it up', () => {
  expect(selectRequestId([{...near, excludedDriverIds: ['driver']}])).toBeUndefined();
});

test('a request that is already on the route is not offered', () => {
  expect(selectRequestId([near], createRoute(near))).toBeUndefined();
});
