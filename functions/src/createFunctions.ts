import {onDocumentCreated} from 'firebase-functions/firestore';
import {
  HttpsError,
  onCall,
  onRequest,
  type CallableRequest,
  type FunctionsErrorCode,
} from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import type {GlobalOptions} from 'firebase-functions/options';
import {onSchedule} from 'firebase-functions/scheduler';
import type {ErrorCode} from '@domain/callables';
import {FUNCTIONS_REGION, type CallableReply} from '@domain/callables/common';
import {OyenkoError} from '@domain/errors';
import type {ServerDependencies} from './core/dependencies';
import {invokeCallable, type AnyCallableDefinition} from './core/invokeCallable';
import {callableDefinitions, creationTriggers, httpEndpoints, scheduledJobs} from './modules';

export interface DeploymentOptions {
  secrets?: GlobalOptions['secrets'];
  bookingMinInstances?: GlobalOptions['minInstances'];
}

const HTTPS_ERROR_CODES: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  sessionRevoked: 'unauthenticated',
  permissionDenied: 'permission-denied',
  invalidRequest: 'invalid-argument',
  notFound: 'not-found',
  rateLimited: 'resource-exhausted',
  contention: 'aborted',
};

function toHttpsError(error: unknown, callableName: string): HttpsError {
  if (error instanceof OyenkoError) {
    const status = HTTPS_ERROR_CODES[error.code] ?? 'failed-precondition';
    return new HttpsError(status, error.message, {code: error.code, details: error.details});
  }
  logger.error(`Callable ${callableName} failed.`, error);
  return new HttpsError('internal', `${callableName} failed.`, {code: 'internal', details: {}});
}

async function answerCall(
  dependencies: ServerDependencies,
  definition: AnyCallableDefinition,
  {auth, rawRequest, data}: CallableRequest,
): Promise<CallableReply<unknown>> {
  const session = auth ? {userId: auth.uid, signedInAt: auth.token.auth_time * 1000} : null;
  // Google's front end appends the client's address; earlier entries are client-supplied.
  const forwardedAddress = rawRequest.header('x-forwarded-for')?.split(',').at(-1)?.trim();
  const ipAddress = forwardedAddress ?? rawRequest.ip ?? 'unknown';
  const response = await invokeCallable(dependencies, definition, {session, ipAddress}, data);
  return {response, serverTime: dependencies.clock.now()};
}

/**
 * Returns every deployable function by name. `getDependencies` is a function because secrets are
 * readable only while a function runs, not while the CLI loads this module to deploy it.
 */
export function createFunctions(
  getDependencies: () => ServerDependencies,
  {secrets = [], bookingMinInstances}: DeploymentOptions = {},
): Record<string, unknown> {
  const options = {region: FUNCTIONS_REGION, maxInstances: 20, secrets};
  const functions: Record<string, unknown> = {};
  for (const [name, definition] of Object.entries(callableDefinitions)) {
    const minInstances = definition.isLatencyCritical ? bookingMinInstances : undefined;
    const memory = definition.memory ?? '256MiB';
    functions[name] = onCall({...options, minInstances, memory}, async request => {
      try {
        return await answerCall(getDependencies(), definition, request);
      } catch (error) {
        throw toHttpsError(error, name);
      }
    });
  }
  for (const [name, handleRequest] of Object.entries(httpEndpoints)) {
    functions[name] = onRequest(options, (request, response) =>
      handleRequest(getDependencies(), request, response),
    );
  }
  for (const [name, job] of Object.entries(scheduledJobs)) {
    functions[name] = onSchedule({...options, schedule: job.schedule, timeoutSeconds: 540}, () =>
      job.run(getDependencies()),
    );
  }
  for (const [name, {document, run}] of Object.entries(creationTriggers)) {
    functions[name] = onDocumentCreated({...options, document, retry: true}, event =>
      run(getDependencies(), event.params),
    );
  }
  return functions;
}
