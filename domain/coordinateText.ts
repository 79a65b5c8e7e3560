import type {LatLng} from './geography';

const NUMBER = String.raw`(\d{1,3}(?:[.,]\d+)?)`;
const DEGREES = new RegExp(
  String.raw`^([+-])?${NUMBER}(?:°(?:${NUMBER}'(?:${NUMBER}")?)?)?([NSEW])?$`,
);
const AXES = {lat: {hemispheres: 'NS', maxDegrees: 90}, lng: {hemispheres: 'EW', maxDegrees: 180}};
// In a Google Maps link, `!3d…!4d…` is the marked position and `@…` only the camera's.
const LINK_PATTERNS = [
  /!3d(-?[\d.]+)!4d(-?[\d.]+)/,
  /(?:[?&](?:q|query|ll)=|geo:|\/search\/)(-?[\d.]+)(?:,|%2C)\+?(-?[\d.]+)/i,
  /@(-?[\d.]+),(-?[\d.]+)/,
];
// Most specific first: a comma can also be a decimal separator, and a space can follow `°`.
const PAIR_PATTERNS = [
  /^(.+[NS])[\s,;]*(.+[EW])$/i,
  /^(.+);(.+)$/,
  /^(.+?),\s+(.+)$/,
  /^(\S+)\s+(\S+)$/,
  /^([^,]*\.[^,]*),([^,]+)$/,
];

function parseDecimal(text = '0'): number {
  return Number(text.replace(',', '.'));
}

/** Parses `6.5177`, `6,5177`, `0.187° W` or `6°31'03.7"N`. Returns null for anything else. */
export function parseDegrees(text: string, axis: keyof LatLng): number | null {
  const normalizedText = text
    .toUpperCase()
    .replace(/\s/g, '')
    .replace(/[−–]/g, '-')
    .replace(/[′’]/g, "'")
    .replace(/[″”]|''/g, '"');
  const [, sign, degrees, minutes, seconds, hemisphere = ''] = DEGREES.exec(normalizedText) ?? [];
  if (degrees === undefined || !AXES[axis].hemispheres.includes(hemisphere)) {
    return null;
  }
  const value = parseDecimal(degrees) + parseDecimal(minutes) / 60 + parseDecimal(seconds) / 3600;
  if (value > AXES[axis].maxDegrees) {
    return null;
  }
  const isNegative = sign === '-' || hemisphere === 'S' || hemisphere === 'W';
  return Number((isNegative ? -value : value).toFixed(6));
}

/** Parses a latitude and a longitude as map apps copy them, or a full Google Maps link. */
export function parseCoordinates(text: string): LatLng | null {
  const pairText = text.replace(/[()[\]]/g, '').trim();
  for (const pattern of [...LINK_PATTERNS, ...PAIR_PATTERNS]) {
    const [, latText = '', lngText = ''] = pattern.exec(pairText) ?? [];
    const lat = parseDegrees(latText, 'lat');
    const lng = parseDegrees(lngText, 'lng');
    if (lat !== null && lng !== null) {
      return {lat, lng};
    }
  }
  return null;
}

/** Five decimal places, which is about one metre. */
export function formatCoordinates({lat, lng}: LatLng): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
