import type {CallableName, CallableRequest, CallableResponse} from '@domain/callables';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {invokeCallable} from '../../functions/src/core/invokeCallable';
import {callableDefinitions} from '../../functions/src/modules';
import {LOOPBACK_HOST} from '../ports';

/** Runs a callable in this process, with its authorisation and validation. Null is signed out. */
export function callAs<Name extends CallableName>(
  dependencies: ServerDependencies,
  user: {id: string} | null,
  name: Name,
  request: CallableRequest<Name>,
): Promise<CallableResponse<Name>> {
  const session = user && {userId: user.id, signedInAt: dependencies.clock.now()};
  const context = {session, ipAddress: LOOPBACK_HOST};
  const response = invokeCallable(dependencies, callableDefinitions[name], context, request);
  return response as Promise<CallableResponse<Name>>;
}
