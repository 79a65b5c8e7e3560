import type {FeatureScreens} from '@/shared/navigation';
import {ConversationScreen} from './screens/ConversationScreen';

export {ChatProvider} from './ChatProvider';
export {useHasQueuedMessages} from './hooks/useHasQueuedMessages';
export {useUnreadCount} from './hooks/useUnreadCount';

export const chatScreens: FeatureScreens = {Chat: ConversationScreen};
