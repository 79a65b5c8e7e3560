import type {CallableName} from '@domain/callables';
import {accountModule} from './account/module';
import {adminModule} from './admin/module';
import {signInModule} from './auth/module';
import {chatModule} from './chat/module';
import type {AnyCallableDefinition} from './core/invokeCallable';
import type {CreationTrigger, HttpEndpoint, ScheduledJob} from './core/serverModule';
import {disputeModule} from './disputes/module';
import {imageModule} from './images/module';
import {paymentModule} from './payments/module';
import {seatModule} from './seats/module';
import {trackingModule} from './tracking/module';
import {tripModule} from './trips/module';

const modules = [
  accountModule,
  adminModule,
  chatModule,
  disputeModule,
  imageModule,
  paymentModule,
  seatModule,
  signInModule,
  trackingModule,
  tripModule,
];

export const callableDefinitions: Record<CallableName, AnyCallableDefinition> = Object.assign(
  {},
  ...modules.map(module => module.callables),
);

export const scheduledJobs: Record<string, ScheduledJob> = Object.assign(
  {},
  ...modules.map(module => module.jobs),
);

export const httpEndpoints: Record<string, HttpEndpoint> = Object.assign(
  {},
  ...modules.map(module => module.endpoints),
);

export const creationTriggers: Record<string, CreationTrigger> = Object.assign(
  {},
  ...modules.map(module => module.triggers),
);
