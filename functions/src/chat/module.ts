import type {ChatCallables} from '@domain/callables/chat';
import type {ServerModule} from '../core/serverModule';

export const chatModule: ServerModule<ChatCallables> = {callables: {}};
