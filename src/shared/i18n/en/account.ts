import type {AccountErrorCode} from '@domain/callables/account';

export const accountStrings = {};

export const accountErrorStrings: Record<AccountErrorCode, string> = {};
