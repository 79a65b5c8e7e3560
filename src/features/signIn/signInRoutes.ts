import type {SignInDestination} from '@domain/callables/signIn';
import type {EpochMs} from '@domain/time';

export type SignInRoutes = {
  Welcome: undefined;
  EnterCode: {destination: SignInDestination; resendAt: EpochMs};
  Onboarding: undefined;
};
