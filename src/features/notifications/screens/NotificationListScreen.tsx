import {useDeferredValue, useEffect, useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {useIsFocused} from '@react-navigation/native';
import {queryNotifications} from '@domain/queries/notifications';
import {useAccount} from '@/shared/account';
import {PagedList, Screen} from '@/shared/design-system';
import {useQuery} from '@/shared/firebase';
import type {ScreenProps} from '@/shared/navigation';
import {useIsAppActive} from '@/shared/state/useIsAppActive';
import {NotificationRow} from '../components/NotificationRow';
import {useMarkNotificationRead, useUnreadNotifications} from '../hooks/useInbox';

/** Marks every notification read while the list is visible, and returns the ids that it marked. */
function useMarkAllRead(): ReadonlySet<string> {
  const {data: unread, isStale} = useUnreadNotifications();
  const markRead = useMarkNotificationRead();
  // False in the first render, so that the writes do not delay the list's first frame.
  const isFocused = useDeferredValue(useIsFocused(), false);
  const isAppActive = useIsAppActive();
  const [markedIds, setMarkedIds] = useState<ReadonlySet<string>>(new Set());
  // Marking one page brings the next one into the query, until none is left.
  useEffect(() => {
    if (unread?.length && !isStale && isFocused && isAppActive) {
      setMarkedIds(previousIds => new Set([...previousIds, ...unread.map(({id}) => id)]));
      unread.forEach(markRead);
    }
  }, [unread, isStale, isFocused, isAppActive, markRead]);
  return markedIds;
}

export function NotificationListScreen({navigation}: ScreenProps<'Notifications'>): ReactElement {
  const {t} = useTranslation('notifications');
  const notifications = useQuery(queryNotifications(useAccount().user.id), {isCached: true});
  const markedIds = useMarkAllRead();
  return (
    <Screen isFixed isPlain title={t('title')}>
      <PagedList
        resource={notifications}
        separator="divider"
        renderItem={item => (
          <NotificationRow
            notification={item}
            isNew={item.readAt === null || markedIds.has(item.id)}
          />
        )}
        empty={{
          icon: 'bell-outline',
          title: t('empty.title'),
          body: t('empty.body'),
          action: {label: t('empty.action'), variant: 'secondary', onPress: navigation.goBack},
        }}
      />
    </Screen>
  );
}
