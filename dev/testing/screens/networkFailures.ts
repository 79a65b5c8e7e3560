import type {CallableName} from '@domain/callables';

function interruptNextCall(name: CallableName, {isDelivered}: {isDelivered: boolean}): void {
  const realFetch = globalThis.fetch;
  globalThis.fetch = async (...args: Parameters<typeof fetch>) => {
    if (!String(args[0]).endsWith(`/${name}`)) {
      return realFetch(...args);
    }
    globalThis.fetch = realFetch;
    if (isDelivered) {
      await realFetch(...args);
    }
    throw new TypeError('Network request failed');
  };
}

/** The next call of `name` fails before it reaches the server. */
export function failNextCall(name: CallableName): void {
  interruptNextCall(name, {isDelivered: false});
}

/** The next call of `name` runs on the server, and then its connection fails before the reply. */
export function loseNextReply(name: CallableName): void {
  interruptNextCall(name, {isDelivered: true});
}
