import type {CallableName} from '@domain/callables';

/** The next call of `name` runs on the server, and then its connection fails before the reply. */
export function loseNextReply(name: CallableName): void {
  const realFetch = globalThis.fetch;
  globalThis.fetch = async (...args: Parameters<typeof fetch>) => {
    if (!String(args[0]).endsWith(`/${name}`)) {
      return realFetch(...args);
    }
    globalThis.fetch = realFetch;
    await realFetch(...args);
    throw new TypeError('Network request failed');
  };
}
