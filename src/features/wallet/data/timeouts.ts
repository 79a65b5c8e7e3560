/** A callable can make several gateway requests in a row, and each may take 10 s. */
export const GATEWAY_CALL_TIMEOUT_MS = 30_000;
