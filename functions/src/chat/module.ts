import {z} from 'zod';
import type {ChatCallables} from '@domain/callables/chat';
import {chatPaths} from '@domain/documents/chat';
import {idSchema} from '../core/schemas';
import type {ServerModule} from '../core/serverModule';
import {announceMessage} from './announceMessage';
import {attachChatImage, markConversationRead, reportTyping} from './conversationActions';

// A conversation id joins a booking key and a uid, so it can exceed the length of `idSchema`.
const conversationSchema = z.object({conversationId: z.string().regex(/^[a-z]+-[\w-]{1,300}$/)});

export const chatModule: ServerModule<ChatCallables> = {
  callables: {
    reportTyping: {
      access: 'user',
      schema: conversationSchema.extend({messageId: idSchema}),
      handler: reportTyping,
    },
    markConversationRead: {
      access: 'user',
      schema: conversationSchema,
      handler: markConversationRead,
    },
    attachChatImage: {
      access: 'user',
      schema: conversationSchema.extend({imageId: idSchema}),
      handler: attachChatImage,
    },
    registerPushToken: {
      access: 'user',
      schema: z.object({token: z.string().min(1).max(4096)}),
      handler: ({pushSender}, {userId}, {token}) => pushSender.register(userId, token),
    },
  },
  triggers: {
    announceMessage: {
      document: chatPaths.message('{conversationId}', '{messageId}'),
      run: announceMessage,
    },
  },
};
