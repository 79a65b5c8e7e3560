import {httpsCallable, type Functions, type FunctionsError} from 'firebase/functions';
import type {CallableName, CallableRequest, CallableResponse, ErrorCode} from '@domain/callables';
import type {CallableReply} from '@domain/callables/common';
import {OyenkoError, type ErrorDetails} from '@domain/errors';
import type {ConnectionMonitor} from '../services/ConnectionMonitor';
import type {ServerClock} from '../services/ServerClock';

const DEFAULT_TIMEOUT_MS = 15_000;

function convertFunctionsError(error: FunctionsError): OyenkoError {
  const refusal = error.details as {code: ErrorCode; details: ErrorDetails} | undefined;
  if (refusal?.code) {
    return new OyenkoError(refusal.code, error.message, refusal.details);
  }
  if (error.code === 'functions/unauthenticated') {
    return new OyenkoError('unauthenticated', error.message);
  }
  // Our functions always send details, so any other error means that no reply arrived.
  const code = error.code === 'functions/deadline-exceeded' ? 'timeout' : 'offline';
  return new OyenkoError(code, error.message);
}

/** After these errors the call may or may not have run. Retry it with the same request id. */
export const RETRYABLE_ERROR_CODES: ErrorCode[] = ['offline', 'timeout', 'contention', 'internal'];

export class ServerClient {
  constructor(
    private readonly functions: Functions,
    private readonly clock: ServerClock,
    private readonly connection: ConnectionMonitor,
    private readonly onSessionRevoked: () => Promise<void>,
  ) {}

  /** Rejects only with `OyenkoError`. */
  async call<Name extends CallableName>(
    name: Name,
    request: CallableRequest<Name>,
    timeoutMs: number = DEFAULT_TIMEOUT_MS,
  ): Promise<CallableResponse<Name>> {
    if (!this.connection.hasNetwork()) {
      throw new OyenkoError('offline', `Cannot call ${name} without a network.`);
    }
    const callable = httpsCallable<unknown, CallableReply<CallableResponse<Name>>>(
      this.functions,
      name,
      {timeout: timeoutMs},
    );
    try {
      const {data} = await callable(request);
      this.clock.synchronize(data.serverTime);
      return data.response;
    } catch (cause) {
      const error = convertFunctionsError(cause as FunctionsError);
      if (error.code === 'sessionRevoked') {
        await this.onSessionRevoked();
      }
      throw error;
    }
  }
}
