import {createLandmark, createRequest} from '../../../../dev/testing/routeFixtures';
import {OfferPresenter} from '../data/OfferPresenter';
import {createLocalStore} from './createLocalStore';

const near = createRequest('near');
const far = createRequest('far', {pickup: createLandmark(1)});

function createPresenter(...initialRequests) {
  const presenter = new OfferPresenter({
    driverId: 'driver',
    clock: {now: () => Date.now()},
    localStore: createLocalStore(),
    getPosition: () => createLandmark(0),
    onOpen: () => undefined,
  });
  const setRequests = (...requests) =>
    presenter.setSource({requests, stops: [], seatCapacity: 4, roadDistanceFactor: 1});
  setRequests(...initialRequests);
  return {presenter, setRequests, getOpenId: () => presenter.offer.getSnapshot()?.request.id};
}

beforeEach(() => jest.useFakeTimers({now: 0}));
afterEach(() => jest.useRealTimers());

test.each([
  [19, 'near'],
  [20, undefined],
  [79, undefined],
  [85, 'near'],
])('%i s after an unanswered card opened, the open request is %s', (secondCount, expectedId) => {
  const {getOpenId} = createPresenter(near);

  jest.advanceTimersByTime(secondCount * 1000);

  expect(getOpenId()).toBe(expectedId);
});

test('a nearer request does not replace the open card', () => {
  const {setRequests, getOpenId} = createPresenter(far);

  setRequests(far, near);

  expect(getOpenId()).toBe('far');
});

test('the next request opens a second after a decline', () => {
  const {presenter, getOpenId} = createPresenter(near, far);

  presenter.decline();
  jest.advanceTimersByTime(1000);

  expect(getOpenId()).toBe('far');
});

test('a declined request does not return', () => {
  const {presenter} = createPresenter(near);
  presenter.decline();
  const onChange = jest.fn();
  presenter.offer.subscribe(onChange);

  jest.advanceTimersByTime(290_000);

  expect(onChange).not.toHaveBeenCalled();
});

test('the card says so when another driver takes the request', () => {
  const {presenter, setRequests} = createPresenter(near);

  setRequests();

  expect(presenter.offer.getSnapshot().isUnavailable).toBe(true);
});

test('the card closes 2 s after another driver takes the request', () => {
  const {setRequests, getOpenId} = createPresenter(near);

  setRequests();
  jest.advanceTimersByTime(2000);

  expect(getOpenId()).toBeUndefined();
});

test('the driver’s own acceptance does not mark the request as unavailable', () => {
  const {presenter, setRequests} = createPresenter(near);
  void presenter.accept(() => new Promise(() => undefined));

  setRequests();

  expect(presenter.offer.getSnapshot().isUnavailable).toBe(false);
});

test('the card closes when the driver goes offline', () => {
  const {presenter, getOpenId} = createPresenter(near);

  presenter.setSource(null);

  expect(getOpenId()).toBeUndefined();
});
