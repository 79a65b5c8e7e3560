import type {Call} from './common';

export interface ChatCallables {
  /** `messageId` is the id that the draft will be sent with. */
  reportTyping: Call<{conversationId: string; messageId: string}>;
  markConversationRead: Call<{conversationId: string}>;
  /** Lets the other party read a stored image. The app calls it before it writes the message. */
  attachChatImage: Call<{conversationId: string; imageId: string}>;
  registerPushToken: Call<{token: string}>;
}

export type ChatErrorCode = 'conversationClosed';
