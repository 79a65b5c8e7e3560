import type {AccountCallables, AccountErrorCode} from './account';
import type {AdminCallables, AdminErrorCode} from './admin';
import type {ChatCallables, ChatErrorCode} from './chat';
import type {CommonErrorCode} from './common';
import type {DisputeCallables, DisputeErrorCode} from './disputes';
import type {ImageCallables, ImageErrorCode} from './images';
import type {PaymentCallables, PaymentErrorCode} from './payments';
import type {SeatCallables, SeatErrorCode} from './seats';
import type {SignInCallables, SignInErrorCode} from './signIn';
import type {TrackingCallables, TrackingErrorCode} from './tracking';
import type {TripCallables, TripErrorCode} from './trips';

export type Callables = AccountCallables &
  AdminCallables &
  ChatCallables &
  DisputeCallables &
  ImageCallables &
  PaymentCallables &
  SeatCallables &
  SignInCallables &
  TrackingCallables &
  TripCallables;

export type CallableName = keyof Callables;
export type CallableRequest<Name extends CallableName> = Callables[Name]['request'];
export type CallableResponse<Name extends CallableName> = Callables[Name]['response'];

export type ErrorCode =
  | AccountErrorCode
  | AdminErrorCode
  | ChatErrorCode
  | CommonErrorCode
  | DisputeErrorCode
  | ImageErrorCode
  | PaymentErrorCode
  | SeatErrorCode
  | SignInErrorCode
  | TrackingErrorCode
  | TripErrorCode;
