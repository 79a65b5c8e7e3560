import type {ReactNode} from 'react';
import type {FeatureScreens} from '@/shared/navigation';

export const chatScreens: FeatureScreens = {};

export function ChatProvider({children}: {children: ReactNode}): ReactNode {
  return children;
}
