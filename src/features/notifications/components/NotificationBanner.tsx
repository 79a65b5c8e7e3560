import {useEffect, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo} from 'react-native';
import Animated, {useAnimatedStyle, useSharedValue, withTiming} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import type {InboxNotification} from '@domain/documents/notification';
import {
  AppText,
  Column,
  createThemedStyles,
  durations,
  elevations,
  IconButton,
  IconTile,
  radii,
  space,
  Touchable,
} from '@/shared/design-system';
import {useBannerNotification} from '../hooks/useBannerNotification';
import {useMarkNotificationRead, useOpenTarget} from '../hooks/useInbox';
import {getTargetStyle} from '../notificationTargets';

const SLIDE_DISTANCE = 24;

function BannerCard(props: {notification: InboxNotification; onDismiss(): void}): ReactElement {
  const {notification, onDismiss} = props;
  const {title, body, target} = notification;
  const {t} = useTranslation('notifications');
  const styles = useStyles();
  const {top} = useSafeAreaInsets();
  const markRead = useMarkNotificationRead();
  const openTarget = useOpenTarget();
  const progress = useSharedValue(0);
  const enterStyle = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{translateY: (progress.get() - 1) * SLIDE_DISTANCE}],
  }));

  useEffect(() => progress.set(withTiming(1, {duration: durations.enterMs})), [progress]);
  useEffect(
    () => void AccessibilityInfo.announceForAccessibility(`${title}. ${body}`),
    [title, body],
  );

  function openNotification(): void {
    onDismiss();
    markRead(notification);
    openTarget(target);
  }

  return (
    <Animated.View style={[styles.card, {top: top + space.xs}, enterStyle]}>
      <Touchable onPress={openNotification} style={styles.content}>
        <IconTile {...getTargetStyle(target)} />
        <Column fill>
          <AppText variant="rowTitle" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="body" numberOfLines={2}>
            {body}
          </AppText>
        </Column>
      </Touchable>
      <IconButton icon="close" color="muted" label={t('dismiss')} onPress={onDismiss} />
    </Animated.View>
  );
}

/** Shows a notification that arrives while the app is open, over any screen. */
export function NotificationBanner(): ReactElement | null {
  const {notification, dismiss} = useBannerNotification();
  return notification && <BannerCard notification={notification} onDismiss={dismiss} />;
}

const useStyles = createThemedStyles(palette => ({
  card: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palette.border,
    backgroundColor: palette.card,
    boxShadow: elevations.floating,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingLeft: space.md,
  },
}));
