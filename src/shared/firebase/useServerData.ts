import {useEffect, useState} from 'react';
import type {CallableName, CallableRequest, CallableResponse} from '@domain/callables';
import type {OyenkoError} from '@domain/errors';
import {useIsOnline, useServices} from '../services/useServices';
import type {ResourceState} from './LiveResource';
import type {Resource} from './useResource';

/**
 * Reads from a callable, again when the request changes, the connection returns, or
 * `refreshIntervalMs` passes. A null `request` reads nothing.
 */
export function useServerData<Name extends CallableName>(
  name: Name,
  request: CallableRequest<Name> | null,
  refreshIntervalMs?: number,
): Resource<CallableResponse<Name>> {
  const {server, clock} = useServices();
  const isOnline = useIsOnline();
  const requestJson = JSON.stringify(request);
  const [attemptCount, setAttemptCount] = useState(0);
  const [result, setResult] = useState<{
    requestJson: string;
    state: ResourceState<CallableResponse<Name>>;
  }>();

  useEffect(() => {
    const parsedRequest = JSON.parse(requestJson) as CallableRequest<Name> | null;
    if (parsedRequest === null || !isOnline) {
      return;
    }
    let isCurrent = true;
    const load = async (): Promise<void> => {
      const state = await server.call(name, parsedRequest).then(
        data => ({data, error: null, isStale: false, syncedAt: clock.now()}),
        (error: OyenkoError) => ({data: undefined, error, isStale: true, syncedAt: null}),
      );
      if (isCurrent) {
        setResult({requestJson, state});
      }
    };
    void load();
    const interval = refreshIntervalMs ? setInterval(load, refreshIntervalMs) : undefined;
    return () => {
      isCurrent = false;
      clearInterval(interval);
    };
  }, [server, clock, name, requestJson, isOnline, refreshIntervalMs, attemptCount]);

  function retry(): void {
    setResult(previous => (previous?.state.error ? undefined : previous));
    setAttemptCount(count => count + 1);
  }

  return result?.requestJson === requestJson
    ? {...result.state, retry}
    : {data: undefined, error: null, isStale: true, syncedAt: null, retry};
}
