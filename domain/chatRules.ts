import type {Conversation} from './documents/chat';
import {SECOND_MS, type EpochMs} from './time';

/** The app reports typing of one draft at most this often. */
export const TYPING_THROTTLE_MS = 8 * SECOND_MS;
/** Longer than the throttle, so that the typing line stays on while the user keeps typing. */
export const TYPING_TIMEOUT_MS = 10 * SECOND_MS;

/** The other party, who may no longer be a member. */
export function getCounterpartId({names}: Conversation, userId: string): string {
  return Object.keys(names).find(partyId => partyId !== userId)!;
}

export function isConversationReadOnly({readOnlyAt}: Conversation, now: EpochMs): boolean {
  return readOnlyAt !== null && now >= readOnlyAt;
}
