import type {AdminErrorCode} from './callables/admin';
import type {Campus, CountryCode, Landmark, Tariff} from './documents/campus';
import {OyenkoError, type ErrorDetails} from './errors';
import {getGreatCircleKm, type LatLng} from './geography';
import {parseIdNumber} from './idNumber';
import {findPatternProblem} from './idPattern';
import {formatMoney, type Currency, type MinorUnits} from './money';
import {TEXT_LIMITS, toSearchKey} from './text';

// The editors, the callables and the import all validate with these functions. Each returns one
// error per invalid field, with the field's name in `details.field`.

export type CampusDetails = Omit<
  Campus,
  'id' | 'currency' | 'timeZone' | 'tariff' | 'landmarksVersion' | 'updatedAt'
>;
export type LandmarkSettings = Omit<Landmark, 'id' | 'campusId' | 'isActive'>;

export const MAX_SHORT_NAME_LENGTH = 12;
export const MAX_PHONE_LENGTH = 24;
const MAX_ALIAS_COUNT = 10;
export const CAMPUS_RADIUS_KM = 15;
export const TARIFF_AMOUNT_FIELDS = [
  'baseFare',
  'perKmFare',
  'urgentSurcharge',
  'cancellationFee',
  'cashRoundingUnit',
] as const;

const MIN_AMOUNTS: Partial<Tariff> = {baseFare: 100, cashRoundingUnit: 1};
const MAX_AMOUNTS: Record<Currency, MinorUnits> = {NGN: 5_000_000, GHS: 50_000};
const COUNTRY_BOUNDS: Record<CountryCode, {southWest: LatLng; northEast: LatLng}> = {
  NG: {southWest: {lat: 4.2, lng: 2.6}, northEast: {lat: 13.9, lng: 14.7}},
  GH: {southWest: {lat: 4.7, lng: -3.3}, northEast: {lat: 11.2, lng: 1.2}},
};
const REQUIRED_FIELDS = [
  'name',
  'shortName',
  'city',
  'idRegex',
  'staffIdRegex',
  'idExample',
] as const;
const PATTERN_REASONS = {
  patternInvalid: 'is not a valid regular expression',
  patternTooSlow: 'can backtrack too long; replace + and * with bounded counts such as {2,4}',
};

export function createFieldError(
  code: AdminErrorCode,
  field: string,
  value: unknown,
  reason: string,
  details: ErrorDetails = {},
): OyenkoError {
  return new OyenkoError(code, `${field} ${JSON.stringify(value)} ${reason}.`, {...details, field});
}

function checkRange(
  field: string,
  value: number,
  [min, max]: [number, number],
  formatLimit: (limit: number) => string = String,
): OyenkoError[] {
  const limits = {min: formatLimit(min), max: formatLimit(max)};
  return value >= min && value <= max
    ? []
    : [createFieldError('settingOutOfRange', field, value, `is not in ${min}–${max}`, limits)];
}

export function validateTariff(tariff: Tariff, currency: Currency): OyenkoError[] {
  const formatLimit = (amount: MinorUnits): string => formatMoney(amount, currency);
  return [
    ...TARIFF_AMOUNT_FIELDS.flatMap(field =>
      checkRange(
        field,
        tariff[field],
        [MIN_AMOUNTS[field] ?? 0, MAX_AMOUNTS[currency]],
        formatLimit,
      ),
    ),
    ...checkRange('charterMultiplier', tariff.charterMultiplier, [1, 10]),
    ...checkRange('guestSurchargePct', tariff.guestSurchargePct, [0, 100]),
    ...[...TARIFF_AMOUNT_FIELDS, 'guestSurchargePct' as const]
      .filter(field => !Number.isInteger(tariff[field]))
      .map(field => createFieldError('settingNotWhole', field, tariff[field], 'is not an integer')),
  ];
}

function checkPosition(
  {lat, lng}: LatLng,
  isInArea: (position: LatLng) => boolean,
  outsideCode: AdminErrorCode,
  outsideReason: string,
): OyenkoError[] {
  const fail = (code: AdminErrorCode, reason: string): OyenkoError[] => [
    createFieldError(code, 'coordinates', [lat, lng], reason),
  ];
  if (isInArea({lat, lng})) {
    return [];
  }
  if (isInArea({lat: lng, lng: lat})) {
    return fail('coordinatesSwapped', 'have lat and lng swapped');
  }
  if (isInArea({lat, lng: -lng})) {
    return fail('coordinatesWrongSign', 'have the wrong sign in lng');
  }
  return fail(outsideCode, outsideReason);
}

export function isOnCampus(position: LatLng, center: LatLng): boolean {
  return getGreatCircleKm(position, center) <= CAMPUS_RADIUS_KM;
}

export function validateCampusCenter(center: LatLng, countryCode: CountryCode): OyenkoError[] {
  const {southWest, northEast} = COUNTRY_BOUNDS[countryCode];
  const isInCountry = ({lat, lng}: LatLng): boolean =>
    lat >= southWest.lat && lat <= northEast.lat && lng >= southWest.lng && lng <= northEast.lng;
  const reason = `are outside country ${countryCode}`;
  return checkPosition(center, isInCountry, 'coordinatesOutsideCountry', reason);
}

function checkIdFormats(details: Omit<CampusDetails, 'center'>): OyenkoError[] {
  const errors = (['idRegex', 'staffIdRegex'] as const).flatMap(field => {
    const code = findPatternProblem(details[field]);
    return code ? [createFieldError(code, field, details[field], PATTERN_REASONS[code])] : [];
  });
  // Only a pattern that passed is safe to run.
  if (errors.length === 0 && parseIdNumber(details.idExample, 'student', details) === null) {
    const reason = 'does not match idRegex';
    errors.push(createFieldError('idExampleMismatch', 'idExample', details.idExample, reason));
  }
  return errors;
}

function checkSecurityPhone(phone: string | null): OyenkoError[] {
  const reason = 'is not a telephone number';
  return phone === null || /^\+?\d{3,15}$/.test(phone)
    ? []
    : [createFieldError('securityPhoneInvalid', 'securityPhone', phone, reason)];
}

/** `+234 (0) 802-123-4567` → `+2348021234567`; blank → null. */
export function normalizeSecurityPhone(text: string): string | null {
  return text.replace(/^(\s*\+\d+\s*)\(0\)/, '$1').replace(/[\s().-]/g, '') || null;
}

export function validateCampusDetails(details: Omit<CampusDetails, 'center'>): OyenkoError[] {
  return [
    ...REQUIRED_FIELDS.filter(field => details[field].trim() === '').map(field =>
      createFieldError('settingMissing', field, details[field], 'is blank'),
    ),
    ...checkIdFormats(details),
    ...checkSecurityPhone(details.securityPhone),
    ...checkRange('roadDistanceFactor', details.roadDistanceFactor, [1, 3]),
  ];
}

export function validateLandmark(
  landmark: LandmarkSettings,
  campusCenter: LatLng,
  otherLandmarks: {name: string}[],
): OyenkoError[] {
  const {name, aliases} = landmark;
  const nameKey = toSearchKey(name);
  const errors = checkPosition(
    landmark,
    position => isOnCampus(position, campusCenter),
    'coordinatesOffCampus',
    `are over ${CAMPUS_RADIUS_KM} km from the campus centre`,
  );
  if (nameKey === '') {
    errors.push(createFieldError('settingMissing', 'name', name, 'has no letter or digit'));
  } else if (otherLandmarks.some(other => toSearchKey(other.name) === nameKey)) {
    errors.push(createFieldError('landmarkNameTaken', 'name', name, 'is used by another landmark'));
  }
  if (aliases.length > MAX_ALIAS_COUNT || aliases.some(alias => alias.length > TEXT_LIMITS.name)) {
    const reason = `exceed ${MAX_ALIAS_COUNT} names or ${TEXT_LIMITS.name} characters in a name`;
    errors.push(createFieldError('aliasesTooLong', 'aliases', aliases, reason));
  }
  return errors;
}
