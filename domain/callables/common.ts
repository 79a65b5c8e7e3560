import type {EpochMs} from '../time';

export const FUNCTIONS_REGION = 'europe-west1';

export type NoFields = Record<string, never>;

export interface Call<Request, Response = void> {
  request: Request;
  response: Response;
}

/** Every reply carries the server time, because phone clocks are often wrong. */
export interface CallableReply<Response> {
  response: Response;
  serverTime: EpochMs;
}

export type CommonErrorCode =
  | 'unauthenticated'
  | 'sessionRevoked'
  | 'onboardingRequired'
  | 'permissionDenied'
  | 'accountSuspended'
  | 'invalidRequest'
  | 'notFound'
  | 'rateLimited'
  | 'contention'
  | 'insufficientBalance'
  | 'fareChanged'
  | 'landmarkUnavailable'
  | 'driverNotApproved'
  | 'alreadyRated'
  | 'wrongPin'
  | 'pinLocked'
  | 'offline'
  | 'timeout'
  | 'internal';
