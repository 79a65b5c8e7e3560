import type {CampusDetails, LandmarkSettings} from '../campusRules';
import type {Tariff} from '../documents/campus';
import type {MinorUnits} from '../money';
import type {EpochMs} from '../time';
import type {Call} from './common';

export const MAX_REASON_LENGTH = 300;

/** The rides and deliveries that were completed on one day in the campus's time zone. */
export interface DayTotals {
  dayStartAt: EpochMs;
  rideCount: number;
  deliveryCount: number;
  rideFares: MinorUnits;
  deliveryFares: MinorUnits;
}

export interface AttentionCounts {
  pendingIds: number;
  pendingDrivers: number;
  openDisputes: number;
  balanceRequests: number;
  paymentAlerts: number;
  shuttlesNeedingDriver: number;
}

export interface CampusOverview {
  activeTripCount: number;
  onlineDriverCount: number;
  escrowAmount: MinorUnits;
  /** Seven days, ending today. */
  days: DayTotals[];
  attention: AttentionCounts;
}

export interface UserTarget {
  campusId: string;
  userId: string;
}

/** `account` blocks booking, driving and withdrawing; `driving` blocks driving only. */
export type SuspensionScope = 'account' | 'driving';

export type ReviewDecision = {outcome: 'approve'} | {outcome: 'reject'; reason: string};

export interface AdminCallables {
  getCampusOverview: Call<{campusId: string}, CampusOverview>;
  /** `name` and `submittedAt` identify the submission that the admin saw. */
  reviewIdNumber: Call<UserTarget & {name: string; submittedAt: EpochMs; decision: ReviewDecision}>;
  /** Rejects an ID that was verified by mistake, which frees its number for another account. */
  revokeIdVerification: Call<UserTarget & {reason: string}>;
  reviewDriverApplication: Call<UserTarget & {submittedAt: EpochMs; decision: ReviewDecision}>;
  suspendUser: Call<UserTarget & {scope: SuspensionScope; reason: string}>;
  reinstateUser: Call<UserTarget & {scope: SuspensionScope}>;
  /** `campusId` is a campus that the caller already administers. */
  createCampus: Call<{
    campusId: string;
    newCampusId: string;
    details: CampusDetails;
    tariff: Tariff;
  }>;
  updateCampus: Call<{campusId: string; details: CampusDetails}>;
  updateTariff: Call<{campusId: string; tariff: Tariff}>;
  /** Creates the landmark when `landmarkId` is new. */
  saveLandmark: Call<{
    campusId: string;
    landmarkId: string;
    landmark: LandmarkSettings & {isActive: boolean};
  }>;
}

export type AdminErrorCode =
  | 'ownAccountReview'
  | 'submissionChanged'
  | 'idVerifiedElsewhere'
  | 'applicantIdNotVerified'
  | 'settingMissing'
  | 'settingOutOfRange'
  | 'settingNotWhole'
  | 'patternInvalid'
  | 'patternTooSlow'
  | 'idExampleMismatch'
  | 'securityPhoneInvalid'
  | 'coordinatesUnreadable'
  | 'coordinatesSwapped'
  | 'coordinatesWrongSign'
  | 'coordinatesOffCampus'
  | 'coordinatesOutsideCountry'
  | 'centerFarFromLandmarks'
  | 'campusNameTaken'
  | 'currencyLocked'
  | 'aliasesTooLong'
  | 'landmarkNameTaken'
  | 'tooManyLandmarks';
