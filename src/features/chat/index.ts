import type {ReactNode} from 'react';
import type {FeatureScreens} from '@/shared/navigation';

export {useUnreadCount} from './hooks/useUnreadCount';

export const chatScreens: FeatureScreens = {};

export function ChatProvider({children}: {children: ReactNode}): ReactNode {
  return children;
}
