import {
  createFieldError,
  normalizeSecurityPhone,
  TARIFF_AMOUNT_FIELDS,
  validateCampusCenter,
  validateCampusDetails,
  validateLandmark,
  validateTariff,
  type CampusDetails,
  type LandmarkSettings,
} from '@domain/campusRules';
import {formatCoordinates, parseCoordinates} from '@domain/coordinateText';
import type {Campus, CountryCode, Landmark, Tariff} from '@domain/documents/campus';
import type {OyenkoError} from '@domain/errors';
import type {LatLng} from '@domain/geography';
import {formatAmountDigits, parseAmount, type Currency} from '@domain/money';
import {normalizeLine} from '@domain/text';
import type {ParsedForm} from '../hooks/useEditorForm';

export type TariffValues = Record<keyof Tariff, string>;

export type CampusValues = Record<
  Exclude<keyof CampusDetails, 'countryCode' | 'center'> | 'coordinates',
  string
> & {countryCode: CountryCode};

export type LandmarkValues = Pick<Landmark, 'name' | 'category' | 'isPopular' | 'isActive'> & {
  coordinates: string;
  aliases: string;
};

const DEFAULT_ROAD_DISTANCE_FACTOR = 1.4;
const DEFAULT_STAFF_ID_PATTERN = '[A-Z0-9/-]{4,15}';
const UNKNOWN_POSITION = {lat: NaN, lng: NaN};

/** Accepts `1.5`, `1,5`, `×2` and `20%`. Anything else is NaN, which fails every range. */
function parseFactor(text: string): number {
  const digits = text.replace(/[\s×x%]/gi, '').replace(',', '.');
  return digits === '' ? NaN : Number(digits);
}

/** Untouched text keeps the stored position, which has more decimal places than the text. */
function parsePosition(text: string, stored: LatLng | undefined): ParsedForm<LatLng> {
  const position = stored && text === formatCoordinates(stored) ? stored : parseCoordinates(text);
  if (position === null) {
    const error = createFieldError('coordinatesUnreadable', 'coordinates', text, 'are unreadable');
    return {result: UNKNOWN_POSITION, errors: [error]};
  }
  return {result: {lat: position.lat, lng: position.lng}, errors: []};
}

export function toTariffValues(tariff?: Tariff): TariffValues {
  const formatField = (field: keyof Tariff): string =>
    tariff ? formatAmountDigits(tariff[field]) : '';
  return {
    baseFare: formatField('baseFare'),
    perKmFare: formatField('perKmFare'),
    charterMultiplier: String(tariff?.charterMultiplier ?? ''),
    guestSurchargePct: String(tariff?.guestSurchargePct ?? ''),
    urgentSurcharge: formatField('urgentSurcharge'),
    cancellationFee: formatField('cancellationFee'),
    cashRoundingUnit: formatField('cashRoundingUnit'),
  };
}

export function parseTariffValues(values: TariffValues, currency: Currency): ParsedForm<Tariff> {
  const amounts = TARIFF_AMOUNT_FIELDS.map(field => {
    const parsed = parseAmount(values[field], currency);
    return [field, parsed.problem === undefined ? parsed.amount : NaN];
  });
  const tariff: Tariff = {
    ...Object.fromEntries(amounts),
    charterMultiplier: parseFactor(values.charterMultiplier),
    guestSurchargePct: parseFactor(values.guestSurchargePct),
  };
  return {result: tariff, errors: validateTariff(tariff, currency)};
}

export function toCampusValues(countryCode: CountryCode, campus?: Campus): CampusValues {
  return {
    name: campus?.name ?? '',
    shortName: campus?.shortName ?? '',
    city: campus?.city ?? '',
    countryCode,
    coordinates: campus ? formatCoordinates(campus.center) : '',
    securityPhone: campus?.securityPhone ?? '',
    roadDistanceFactor: String(campus?.roadDistanceFactor ?? DEFAULT_ROAD_DISTANCE_FACTOR),
    idRegex: campus?.idRegex ?? '',
    idExample: campus?.idExample ?? '',
    staffIdRegex: campus?.staffIdRegex ?? DEFAULT_STAFF_ID_PATTERN,
  };
}

export function parseCampusValues(
  values: CampusValues,
  campus?: Campus,
): ParsedForm<CampusDetails> {
  const center = parsePosition(values.coordinates, campus?.center);
  const details = {
    name: values.name,
    shortName: values.shortName,
    city: values.city,
    countryCode: values.countryCode,
    center: center.result,
    securityPhone: normalizeSecurityPhone(values.securityPhone),
    roadDistanceFactor: parseFactor(values.roadDistanceFactor),
    idRegex: values.idRegex.trim(),
    idExample: values.idExample,
    staffIdRegex: values.staffIdRegex.trim(),
  };
  const errors: OyenkoError[] = [
    ...center.errors,
    ...validateCampusCenter(details.center, details.countryCode),
    ...validateCampusDetails(details),
  ];
  return {result: details, errors};
}

export function toLandmarkValues(landmark?: Landmark): LandmarkValues {
  return {
    name: landmark?.name ?? '',
    coordinates: landmark ? formatCoordinates(landmark) : '',
    aliases: landmark?.aliases.join(', ') ?? '',
    category: landmark?.category ?? 'hall',
    isPopular: landmark?.isPopular ?? false,
    isActive: landmark?.isActive ?? true,
  };
}

export function parseLandmarkValues(
  {coordinates, aliases, ...fields}: LandmarkValues,
  campus: Campus,
  otherLandmarks: Landmark[],
  stored?: Landmark,
): ParsedForm<LandmarkSettings & {isActive: boolean}> {
  const position = parsePosition(coordinates, stored);
  const landmark = {
    ...fields,
    ...position.result,
    aliases: [...new Set(aliases.split(/[,;|]/).map(normalizeLine).filter(Boolean))],
  };
  const errors = [...position.errors, ...validateLandmark(landmark, campus.center, otherLandmarks)];
  return {result: landmark, errors};
}
