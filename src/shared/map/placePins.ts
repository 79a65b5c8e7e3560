import type {MapRegion} from '@/di';
import type {MapPin} from './mapPins';
import {projectCoordinates, type Point, type Size} from './mapProjection';

export interface Box {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

export interface LabelPlacement extends Size {
  side: 'above' | 'below';
  /** Where the pin is along the label's width, from 0 to 1. */
  anchorX: number;
}

export interface PlacedPin {
  pin: MapPin;
  label: LabelPlacement | null;
}

/** The distance from a pin's centre to its label. */
export const LABEL_OFFSET = 16;
const PIN_RADIUS = 15;
const MAX_LABEL_WIDTH = 190;
const CHARACTER_WIDTH = 6.9;

function isOverlapping(a: Box, b: Box): boolean {
  return a.left < b.right && b.left < a.right && a.top < b.bottom && b.top < a.bottom;
}

function getPinBox({x, y}: Point): Box {
  return {left: x - PIN_RADIUS, top: y - PIN_RADIUS, right: x + PIN_RADIUS, bottom: y + PIN_RADIUS};
}

function listLabelOptions(pin: MapPin, {x, y}: Point, visible: Box): [LabelPlacement, Box][] {
  const isPlain = pin.kind === 'landmark';
  const width = Math.min(MAX_LABEL_WIDTH, pin.label!.length * CHARACTER_WIDTH + (isPlain ? 8 : 24));
  const height = isPlain ? 18 : 30;
  const left = Math.max(visible.left, Math.min(x - width / 2, visible.right - width));
  const anchorX = Math.max(0, Math.min(1, (x - left) / width));
  return (['below', 'above'] as const).map(side => {
    const top = side === 'below' ? y + LABEL_OFFSET : y - LABEL_OFFSET - height;
    return [
      {side, anchorX, width, height},
      {left, top, right: left + width, bottom: top + height},
    ];
  });
}

/** Positions labels, and drops landmark pins, so that nothing overlaps or leaves `visible`. */
export function placePins(
  pins: MapPin[],
  region: MapRegion,
  size: Size,
  visible: Box,
): PlacedPin[] {
  const fixedPins = pins.filter(pin => pin.kind !== 'landmark');
  const occupiedBoxes = fixedPins.map(pin => getPinBox(projectCoordinates(pin, region, size)));
  const isFree = (box: Box): boolean =>
    box.top >= visible.top &&
    box.bottom <= visible.bottom &&
    box.left >= visible.left &&
    box.right <= visible.right &&
    !occupiedBoxes.some(other => isOverlapping(box, other));

  const placedPins: PlacedPin[] = [];
  for (const pin of [...fixedPins, ...pins.filter(other => other.kind === 'landmark')]) {
    const point = projectCoordinates(pin, region, size);
    const options = pin.label === undefined ? [] : listLabelOptions(pin, point, visible);
    const [label = null, labelBox] = options.find(([, box]) => isFree(box)) ?? [];
    if (pin.kind === 'landmark' && (label === null || !isFree(getPinBox(point)))) {
      continue;
    }
    occupiedBoxes.push(getPinBox(point), ...(labelBox ? [labelBox] : []));
    placedPins.push({pin, label});
  }
  return placedPins;
}
