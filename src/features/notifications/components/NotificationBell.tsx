import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {queryUnreadNotifications} from '@domain/queries/notifications';
import {useAccount} from '@/shared/account';
import {IconButton} from '@/shared/design-system';
import {useAppNavigation} from '@/shared/navigation';
import {useUnreadNotifications} from '../hooks/useInbox';

/** Floats on a map, shows the unread count and opens the list. */
export function NotificationBell(): ReactElement {
  const {t} = useTranslation('notifications');
  const navigation = useAppNavigation();
  const count = useUnreadNotifications().data?.length ?? 0;
  const isPageFull = count === queryUnreadNotifications(useAccount().user.id).limit;
  const unreadLabel = t(isPageFull ? 'bell.unreadOrMore' : 'bell.unread', {count});
  return (
    <IconButton
      icon="bell-outline"
      variant="floating"
      label={count === 0 ? t('title') : unreadLabel}
      badgeCount={isPageFull ? count + 1 : count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
