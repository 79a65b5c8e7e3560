export interface TouchPoint {
  x: number;
  y: number;
}

/** A scale about the viewport's centre, then a translation by `x` and `y`. */
export interface ZoomTransform {
  x: number;
  y: number;
  scale: number;
}

export const IDENTITY_TRANSFORM: ZoomTransform = {x: 0, y: 0, scale: 1};
const MAX_SCALE = 4;

function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(maximum, Math.max(minimum, value));
}

/** The midpoint of the first two touches and their distance, which is 1 for a single touch. */
function measureTouches(first: TouchPoint, second = first): TouchPoint & {distance: number} {
  return {
    x: (first.x + second.x) / 2,
    y: (first.y + second.y) / 2,
    distance: Math.max(1, Math.hypot(first.x - second.x, first.y - second.y)),
  };
}

/** The transform after the touches move, limited so that the content still covers `viewport`. */
export function applyTouchMove(
  transform: ZoomTransform,
  previousTouches: TouchPoint[],
  touches: TouchPoint[],
  viewport: {width: number; height: number},
): ZoomTransform {
  if (!previousTouches[0] || !touches[0] || previousTouches.length !== touches.length) {
    return transform;
  }
  const from = measureTouches(previousTouches[0], previousTouches[1]);
  const to = measureTouches(touches[0], touches[1]);
  const scale = clampValue((transform.scale * to.distance) / from.distance, 1, MAX_SCALE);
  const scaleChange = scale / transform.scale;
  const maxX = (viewport.width * (scale - 1)) / 2;
  const maxY = (viewport.height * (scale - 1)) / 2;
  return {
    x: clampValue(transform.x * scaleChange + to.x - from.x, -maxX, maxX),
    y: clampValue(transform.y * scaleChange + to.y - from.y, -maxY, maxY),
    scale,
  };
}
