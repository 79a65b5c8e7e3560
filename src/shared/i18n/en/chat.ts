import type {ChatErrorCode} from '@domain/callables/chat';

export const chatStrings = {};

export const chatErrorStrings: Record<ChatErrorCode, string> = {
  conversationClosed: 'This chat has closed.',
};
