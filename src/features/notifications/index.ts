import type {FeatureScreens} from '@/shared/navigation';
import {NotificationListScreen} from './screens/NotificationListScreen';

export {NotificationBanner} from './components/NotificationBanner';
export {NotificationBell} from './components/NotificationBell';

export const notificationScreens: FeatureScreens = {Notifications: NotificationListScreen};
