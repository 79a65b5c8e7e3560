import type {LatLng} from '../geography';
import type {Currency, MinorUnits} from '../money';
import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs, TimeZone} from '../time';

export type CountryCode = 'NG' | 'GH';

export const COUNTRY_SETTINGS: Record<
  CountryCode,
  {currency: Currency; timeZone: TimeZone; dialCode: string}
> = {
  NG: {currency: 'NGN', timeZone: 'Africa/Lagos', dialCode: '+234'},
  GH: {currency: 'GHS', timeZone: 'Africa/Accra', dialCode: '+233'},
};

/** Works in both countries. */
export const EMERGENCY_NUMBER = '112';

export interface Tariff {
  baseFare: MinorUnits;
  perKmFare: MinorUnits;
  charterMultiplier: number;
  guestSurchargePct: number;
  urgentSurcharge: MinorUnits;
  cancellationFee: MinorUnits;
  cashRoundingUnit: MinorUnits;
}

export interface Campus {
  id: string;
  name: string;
  shortName: string;
  city: string;
  countryCode: CountryCode;
  currency: Currency;
  timeZone: TimeZone;
  center: LatLng;
  /** Patterns match the whole ID, in capitals. */
  idRegex: string;
  staffIdRegex: string;
  idExample: string;
  securityPhone: string | null;
  roadDistanceFactor: number;
  tariff: Tariff;
  /** Increases with every landmark change; the app reloads its cached landmarks when it differs. */
  landmarksVersion: number;
  updatedAt: EpochMs;
}

export const LANDMARK_CATEGORIES = [
  'hall',
  'faculty',
  'gate',
  'library',
  'health',
  'market',
  'sports',
  'worship',
  'admin',
  'venue',
] as const;
export type LandmarkCategory = (typeof LANDMARK_CATEGORIES)[number];

export interface Landmark extends LatLng {
  id: string;
  campusId: string;
  name: string;
  category: LandmarkCategory;
  aliases: string[];
  isPopular: boolean;
  isActive: boolean;
}

/** The copy of a landmark that a booking keeps, so that later edits do not change the booking. */
export type LandmarkSummary = Pick<Landmark, 'id' | 'name' | 'lat' | 'lng'>;

export function toLandmarkSummary({id, name, lat, lng}: LandmarkSummary): LandmarkSummary {
  return {id, name, lat, lng};
}

export const campusPaths = {
  campuses: 'campuses' as CollectionPath<Campus>,
  campus: (campusId: string): DocumentPath<Campus> => `campuses/${campusId}`,
  landmarks: (campusId: string): CollectionPath<Landmark> => `campuses/${campusId}/landmarks`,
  landmark: (campusId: string, landmarkId: string): DocumentPath<Landmark> =>
    `campuses/${campusId}/landmarks/${landmarkId}`,
};
