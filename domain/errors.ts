import type {ErrorCode} from './callables';

export type ErrorDetails = Record<string, string | number>;

/** An expected failure. `code` is stable and selects the user's text; `message` is technical. */
export class OyenkoError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: ErrorDetails = {},
  ) {
    super(message);
    this.name = 'OyenkoError';
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): error is OyenkoError {
  return error instanceof OyenkoError && codes.includes(error.code);
}
