import type {Response} from 'express';
import type {Request} from 'firebase-functions/https';
import type {MemoryOption} from 'firebase-functions/options';
import type {ZodType} from 'zod';
import type {Call} from '@domain/callables/common';
import type {UserAccount} from '@domain/documents/user';
import type {EpochMs} from '@domain/time';
import type {ServerDependencies} from './dependencies';

export interface AnonymousCaller {
  ipAddress: string;
}

/** A signed-in caller, who may not have completed onboarding. */
export interface SessionCaller {
  userId: string;
  signedInAt: EpochMs;
}

/** An onboarded caller. `user` is read from Firestore on each call, never from the token. */
export interface Caller extends SessionCaller {
  user: UserAccount;
}

type Handler<CallerType, C extends Call<unknown, unknown>> = (
  dependencies: ServerDependencies,
  caller: CallerType,
  request: C['request'],
) => Promise<C['response']>;

export type CallableDefinition<C extends Call<unknown, unknown>> = {
  schema: ZodType<C['request']>;
  /** Keeps instances warm when the operator sets `BOOKING_MIN_INSTANCES`. */
  isLatencyCritical?: boolean;
  memory?: MemoryOption;
} & (
  | {access: 'public'; handler: Handler<AnonymousCaller, C>}
  | {access: 'session'; handler: Handler<SessionCaller, C>}
  | {access: 'user'; handler: Handler<Caller, C>}
  /** The caller must be an admin of `request.campusId`; the handler checks its target's campus. */
  | {access: 'admin'; handler: Handler<Caller, C>}
);

export interface ScheduledJob {
  /** A Cloud Scheduler expression, such as `every 1 minutes`. */
  schedule: string;
  /** Must be safe to run twice and concurrently with itself. */
  run(dependencies: ServerDependencies): Promise<void>;
}

export type HttpEndpoint = (
  dependencies: ServerDependencies,
  request: Request,
  response: Response,
) => Promise<void>;

/** Runs when a document is created, whoever wrote it. */
export interface CreationTrigger {
  /** A document path with `{name}` wildcards. */
  document: string;
  /** `params` holds the wildcards' values. Events repeat, and a failure is retried. */
  run(dependencies: ServerDependencies, params: Record<string, string>): Promise<void>;
}

/** Everything that one directory of `functions/src` deploys. */
export interface ServerModule<ModuleCallables> {
  callables: {
    [Name in keyof ModuleCallables]: ModuleCallables[Name] extends Call<unknown, unknown>
      ? CallableDefinition<ModuleCallables[Name]>
      : never;
  };
  jobs?: Record<string, ScheduledJob>;
  endpoints?: Record<string, HttpEndpoint>;
  triggers?: Record<string, CreationTrigger>;
}
