import type {SmsSender} from '../core/dependencies';

const TIMEOUT_MS = 10_000;

/** Posts `{to, text}` as JSON to the operator's SMS endpoint. */
export function createHttpSmsSender(endpointUrl: string, apiKey: string): SmsSender {
  return {
    async send(phoneNumber, text) {
      const response = await fetch(endpointUrl, {
        method: 'POST',
        headers: {'content-type': 'application/json', authorization: `Bearer ${apiKey}`},
        body: JSON.stringify({to: phoneNumber, text}),
        signal: AbortSignal.timeout(TIMEOUT_MS),
      });
      if (!response.ok) {
        throw new Error(`The SMS endpoint answered with status ${response.status}.`);
      }
    },
  };
}
