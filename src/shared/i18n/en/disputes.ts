import type {DisputeErrorCode} from '@domain/callables/disputes';

export const disputesStrings = {};

export const disputeErrorStrings: Record<DisputeErrorCode, string> = {};
