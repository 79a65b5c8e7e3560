import type {CountryCode} from './documents/campus';
import type {UserAccount, VehicleType} from './documents/user';

export const VEHICLE_TEXT_LIMITS = {make: 40, colour: 20, plate: 20};

/** Passenger seats, without the driver's. */
export const VEHICLE_SEATS: Record<VehicleType, {usual: number; maximum: number}> = {
  keke: {usual: 3, maximum: 4},
  car: {usual: 4, maximum: 7},
  minivan: {usual: 7, maximum: 14},
  bus: {usual: 14, maximum: 60},
};

const STANDARD_PLATES: Record<CountryCode, {pattern: RegExp; format: string}> = {
  NG: {pattern: /^([A-Z]{3})(\d{3}[A-Z]{2})$/, format: '$1-$2'},
  GH: {pattern: /^([A-Z]{2})(\d{3,4})(\d{2}|[A-Z])$/, format: '$1 $2-$3'},
};

/**
 * Returns the normalised plate, or null when `text` cannot be one. Validation is loose, because
 * older and official series differ and an admin compares the plate with the vehicle's photo.
 */
export function parsePlate(text: string, countryCode: CountryCode): string | null {
  const groups = text
    .toUpperCase()
    .split(/[\s./\-–—]+/)
    .filter(group => group !== '');
  const characters = groups.join('');
  if (!/^[A-Z\d]{4,10}$/.test(characters) || !/[A-Z]/.test(characters) || !/\d/.test(characters)) {
    return null;
  }
  const {pattern, format} = STANDARD_PLATES[countryCode];
  return pattern.test(characters) ? characters.replace(pattern, format) : groups.join('-');
}

/** A pending ID is enough to apply: an admin can approve the driver only after verifying it. */
export function hasIdForApplication({idStatus}: UserAccount): boolean {
  return idStatus === 'pending' || idStatus === 'verified';
}
