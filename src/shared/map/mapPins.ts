import type {LandmarkCategory} from '@domain/documents/campus';
import type {LatLng} from '@domain/geography';
import type {IconName, Tone} from '../design-system';

/** `landmark` pins are dropped when they would overlap something; the others always show. */
export type MapPin = LatLng & {id: string; label?: string; onPress?: () => void} & (
    | {kind: 'pickup' | 'dropoff' | 'user'}
    | {kind: 'landmark'; category: LandmarkCategory}
    | {kind: 'vehicle'; icon: IconName}
  );

export const PIN_SIZES: Record<MapPin['kind'], number> = {
  pickup: 26,
  dropoff: 26,
  user: 44,
  landmark: 44,
  vehicle: 56,
};

export const CATEGORY_STYLES: Record<LandmarkCategory, {icon: IconName; tone: Tone}> = {
  hall: {icon: 'bed-outline', tone: 'purple'},
  faculty: {icon: 'school-outline', tone: 'blue'},
  gate: {icon: 'boom-gate-outline', tone: 'orange'},
  library: {icon: 'book-open-variant', tone: 'blue'},
  health: {icon: 'hospital-box-outline', tone: 'red'},
  market: {icon: 'cart-outline', tone: 'orange'},
  sports: {icon: 'soccer', tone: 'green'},
  worship: {icon: 'hands-pray', tone: 'yellow'},
  admin: {icon: 'office-building-outline', tone: 'neutral'},
  venue: {icon: 'drama-masks', tone: 'purple'},
};
