import {useCallback, useContext, useEffect, useRef, useState, useSyncExternalStore} from 'react';
import {NavigationContainerRefContext} from '@react-navigation/native';
import type {InboxNotification} from '@domain/documents/notification';
import type {EpochMs} from '@domain/time';
import {useAccount} from '@/shared/account';
import {useIsAppActive} from '@/shared/state/useIsAppActive';
import {getTargetRoute, isRouteOpen} from '../notificationTargets';
import {useMarkNotificationRead, useUnreadNotifications} from './useInbox';

const DISPLAY_DURATION_MS = 6000;

/** The banner is outside the navigator, where `useRoute` is unavailable. */
function useCurrentRoute(): {name: string; params?: object} | undefined {
  const container = useContext(NavigationContainerRefContext)!;
  const subscribe = useCallback(
    (listener: () => void) => container.addListener('state', listener),
    [container],
  );
  return useSyncExternalStore(subscribe, () =>
    container.isReady() ? container.getCurrentRoute() : undefined,
  );
}

/**
 * The notification that has just arrived, unless its screen is open. A notification whose screen is
 * open is marked read instead, because that screen shows the same news.
 */
export function useBannerNotification(): {
  notification: InboxNotification | null;
  dismiss(): void;
} {
  const {mode} = useAccount().user;
  const {data: unread, isStale} = useUnreadNotifications();
  const markRead = useMarkNotificationRead();
  const currentRoute = useCurrentRoute();
  const isAppActive = useIsAppActive();
  const [notification, setNotification] = useState<InboxNotification | null>(null);
  // Null until the first server result, which holds only notifications from before the launch.
  const newestCreatedAt = useRef<EpochMs | null>(null);

  useEffect(() => {
    if (!unread || isStale || !isAppActive) {
      return;
    }
    const isOnScreen = ({target}: InboxNotification): boolean =>
      isRouteOpen(getTargetRoute(target, mode), currentRoute);
    // The server clears a message notification when the chat reports its messages as read.
    unread.filter(item => isOnScreen(item) && item.target.screen !== 'chat').forEach(markRead);

    const previousCreatedAt = newestCreatedAt.current ?? unread[0]?.createdAt ?? 0;
    newestCreatedAt.current = Math.max(previousCreatedAt, unread[0]?.createdAt ?? 0);
    const candidates =
      currentRoute?.name === 'Notifications' ? [] : unread.filter(item => !isOnScreen(item));
    const arrival = candidates.find(item => item.createdAt > previousCreatedAt);
    setNotification(
      shown => arrival ?? (candidates.some(item => item.id === shown?.id) ? shown : null),
    );
  }, [unread, isStale, isAppActive, currentRoute, mode, markRead]);

  useEffect(() => {
    if (notification) {
      const timeout = setTimeout(() => setNotification(null), DISPLAY_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [notification]);

  return {notification, dismiss: () => setNotification(null)};
}
