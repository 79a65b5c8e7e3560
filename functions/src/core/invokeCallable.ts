import type {Call} from '@domain/callables/common';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import type {ServerDependencies} from './dependencies';
import type {Caller, CallableDefinition, SessionCaller} from './serverModule';

export type AnyCallableDefinition = CallableDefinition<Call<unknown, unknown>>;

export interface CallContext {
  session: SessionCaller | null;
  ipAddress: string;
}

const GRPC_ABORTED = 10;

function parseRequest(definition: AnyCallableDefinition, data: unknown): unknown {
  const result = definition.schema.safeParse(data);
  if (!result.success) {
    const problems = result.error.issues
      .slice(0, 5)
      .map(issue => `${issue.path.join('.') || 'request'}: ${issue.message}`);
    throw new OyenkoError('invalidRequest', problems.join('; ').slice(0, 500));
  }
  return result.data;
}

async function loadCaller({store}: ServerDependencies, session: SessionCaller): Promise<Caller> {
  const user = await store.get(userPaths.user(session.userId));
  if (user === null) {
    throw new OyenkoError('onboardingRequired', `User ${session.userId} has no account.`);
  }
  if (user.sessionsValidAt !== null && session.signedInAt < user.sessionsValidAt) {
    throw new OyenkoError('sessionRevoked', `The session of user ${user.id} was revoked.`);
  }
  return {...session, user};
}

async function authorizeAndRun(
  dependencies: ServerDependencies,
  definition: AnyCallableDefinition,
  {session, ipAddress}: CallContext,
  data: unknown,
): Promise<unknown> {
  if (definition.access === 'public') {
    return definition.handler(dependencies, {ipAddress}, parseRequest(definition, data));
  }
  if (session === null) {
    throw new OyenkoError('unauthenticated', 'The call has no valid ID token.');
  }
  if (definition.access === 'session') {
    return definition.handler(dependencies, session, parseRequest(definition, data));
  }
  const caller = await loadCaller(dependencies, session);
  if (definition.access === 'admin') {
    const grant = await dependencies.store.get(userPaths.adminGrant(caller.userId));
    const campusId = (data as {campusId?: string} | null)?.campusId ?? '';
    if (!grant?.campusIds.includes(campusId) || caller.user.isSuspended) {
      throw new OyenkoError('permissionDenied', `User ${caller.userId} is no admin of campusId.`);
    }
  }
  return definition.handler(dependencies, caller, parseRequest(definition, data));
}

/** Authenticates the caller, validates `data` and runs the handler. */
export async function invokeCallable(
  dependencies: ServerDependencies,
  definition: AnyCallableDefinition,
  context: CallContext,
  data: unknown,
): Promise<unknown> {
  try {
    return await authorizeAndRun(dependencies, definition, context, data);
  } catch (error) {
    if ((error as {code?: unknown}).code === GRPC_ABORTED) {
      throw new OyenkoError('contention', 'The transaction was aborted on every attempt.');
    }
    throw error;
  }
}
