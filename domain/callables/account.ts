import type {UserRole, Vehicle} from '../documents/user';
import type {Call, NoFields} from './common';

export interface DriverApplication extends Pick<
  Vehicle,
  'type' | 'make' | 'colour' | 'plate' | 'seats'
> {
  licenceImageId: string;
  photoImageId: string;
}

/** Something that must end before an account can be deleted. */
export type DeletionBlocker =
  'trip' | 'seat' | 'dispute' | 'hold' | 'topup' | 'withdrawal' | 'debt' | 'balance';

export interface AccountCallables {
  changeName: Call<{name: string}>;
  /** Adds a guest's ID, or corrects a pending or rejected one. */
  submitIdNumber: Call<{role: Exclude<UserRole, 'guest'>; idNumber: string}>;
  /** Creates an application, or replaces a pending or rejected one. */
  submitDriverApplication: Call<DriverApplication>;
  /** Revokes every session. The caller stays signed in by using the returned token. */
  signOutOtherDevices: Call<NoFields, {token: string}>;
  getDeletionBlockers: Call<NoFields, {blockers: DeletionBlocker[]}>;
  deleteOwnAccount: Call<NoFields>;
}

export type AccountErrorCode =
  | 'idAlreadyVerified'
  | 'idRequiredToApply'
  | 'applicationAlreadyApproved'
  | 'invalidPlate'
  | 'accountDeletionBlocked';
