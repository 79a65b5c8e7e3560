import type {FeatureScreens} from '@/shared/navigation';

export const notificationScreens: FeatureScreens = {};

export function NotificationBanner(): null {
  return null;
}
