import {applyTouchMove, IDENTITY_TRANSFORM} from '../data/zoomTransform';

const VIEWPORT = {width: 400, height: 800};

function createPinch(distance: number) {
  return [
    {x: 200 - distance / 2, y: 400},
    {x: 200 + distance / 2, y: 400},
  ];
}

test('doubles the scale when two fingers move twice as far apart', () => {
  const transform = applyTouchMove(
    IDENTITY_TRANSFORM,
    createPinch(100),
    createPinch(200),
    VIEWPORT,
  );

  expect(transform).toEqual({x: 0, y: 0, scale: 2});
});

test('stops a drag at the edge of the zoomed image', () => {
  const zoomed = {x: 0, y: 0, scale: 2};

  const transform = applyTouchMove(zoomed, [{x: 0, y: 0}], [{x: 390, y: 50}], VIEWPORT);

  expect(transform).toEqual({x: 200, y: 50, scale: 2});
});

test('does not move when a finger lifts', () => {
  const zoomed = {x: 10, y: 10, scale: 2};

  expect(applyTouchMove(zoomed, createPinch(200), [{x: 0, y: 0}], VIEWPORT)).toEqual(zoomed);
});
