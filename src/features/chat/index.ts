import type {FeatureScreens} from '@/shared/navigation';
import {ConversationScreen} from './screens/ConversationScreen';

export {ChatProvider} from './ChatProvider';
export {useUnreadCount} from './hooks/useUnreadCount';

export const chatScreens: FeatureScreens = {Chat: ConversationScreen};
