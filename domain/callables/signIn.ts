import type {CountryCode} from '../documents/campus';
import type {UserRole} from '../documents/user';
import type {EpochMs} from '../time';
import type {Call, NoFields} from './common';

export const SIGN_IN_CODE_LENGTH = 6;

/** A destination as the user typed it; the server normalises it. */
export type SignInDestination =
  | {channel: 'phone'; address: string; countryCode: CountryCode}
  | {channel: 'email'; address: string};

export interface SignInCallables {
  requestSignInCode: Call<{destination: SignInDestination}, {address: string; resendAt: EpochMs}>;
  verifySignInCode: Call<
    {destination: SignInDestination; code: string; requestId: string},
    {token: string}
  >;
  completeOnboarding: Call<
    {name: string; campusId: string; role: UserRole; idNumber: string | null},
    {token: string}
  >;
  /** Fails when the session was revoked; its reply also sets the app's clock. */
  checkSession: Call<NoFields>;
}

export type SignInErrorCode =
  'invalidPhone' | 'invalidEmail' | 'codeNotSent' | 'codeWrongOrExpired' | 'invalidIdNumber';
