import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import type {PaymentMethod, RideType, TripReference} from './trip';

export type UserRole = 'student' | 'staff' | 'guest';
export type IdStatus = 'none' | 'pending' | 'verified' | 'rejected';
export type DriverStatus = 'none' | 'pending' | 'approved' | 'rejected' | 'suspended';
export type UserMode = 'rider' | 'driver';

export interface RideChoice {
  pickupId: string;
  dropoffId: string;
  type: RideType;
  seats: number;
  paymentMethod: PaymentMethod;
}

export interface RatingSummary {
  starTotal: number;
  count: number;
}

/** Phone numbers and e-mail addresses are stored only in Firebase Auth. */
export interface UserAccount {
  /** The Firebase Auth uid. */
  id: string;
  name: string;
  /** Prefixes of the name's words, and the ID number, for the admin search. */
  searchKeys: string[];
  campusId: string;
  role: UserRole;
  idNumber: string | null;
  idNumberKey: string | null;
  idStatus: IdStatus;
  idSubmittedAt: EpochMs | null;
  idRejectionReason: string | null;
  /** True from an ID rejection until a verification, so resubmitting keeps the guest surcharge. */
  hasRejectedId: boolean;
  driverStatus: DriverStatus;
  isSuspended: boolean;
  suspensionReason: string | null;
  mode: UserMode;
  referralCode: string;
  driverRating: RatingSummary;
  riderRating: RatingSummary;
  /** The rides and deliveries that this user requested and that have not ended. */
  activeTrips: TripReference[];
  /** The latest distinct rides, newest first. */
  recentRides: RideChoice[];
  favouriteLandmarkIds: string[];
  /** Callables refuse a session that signed in before this time. */
  sessionsValidAt: EpochMs | null;
  createdAt: EpochMs;
}

export const VEHICLE_TYPES = ['keke', 'car', 'minivan', 'bus'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

/** A driver's application and vehicle. Its review state is the user's `driverStatus`. */
export interface Vehicle {
  /** The driver's uid. */
  id: string;
  campusId: string;
  type: VehicleType;
  make: string;
  colour: string;
  plate: string;
  seats: number;
  photoImageId: string | null;
  licenceImageId: string | null;
  rejectionReason: string | null;
  submittedAt: EpochMs;
}

/** What the other party of a trip may know about a user. */
export interface PartySummary {
  /** Abbreviated, such as `Tunde A.` */
  name: string;
  rating: RatingSummary;
}

export interface DriverSummary extends PartySummary {
  vehicle: Pick<Vehicle, 'type' | 'make' | 'colour' | 'plate'>;
}

export interface AdminGrant {
  /** The admin's uid. */
  id: string;
  campusIds: string[];
}

export interface ReferralCodeOwner {
  /** The referral code. */
  id: string;
  userId: string;
}

export function getAverageRating({starTotal, count}: RatingSummary): number | null {
  return count === 0 ? null : starTotal / count;
}

export const userPaths = {
  users: 'users' as CollectionPath<UserAccount>,
  user: (userId: string): DocumentPath<UserAccount> => `users/${userId}`,
  vehicle: (userId: string): DocumentPath<Vehicle> => `vehicles/${userId}`,
  adminGrant: (userId: string): DocumentPath<AdminGrant> => `admins/${userId}`,
  referralCode: (code: string): DocumentPath<ReferralCodeOwner> => `referralCodes/${code}`,
};
