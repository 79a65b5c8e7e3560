import type {AdminErrorCode} from '@domain/callables/admin';

export const adminStrings = {};

export const adminErrorStrings: Record<AdminErrorCode, string> = {};
