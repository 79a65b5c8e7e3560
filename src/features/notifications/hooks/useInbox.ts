import {useCallback} from 'react';
import {CommonActions} from '@react-navigation/native';
import {doc, serverTimestamp, updateDoc, type FirestoreError} from 'firebase/firestore';
import {
  notificationPaths,
  type InboxNotification,
  type NotificationTarget,
} from '@domain/documents/notification';
import {queryUnreadNotifications} from '@domain/queries/notifications';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {useQuery, type PagedResource} from '@/shared/firebase';
import {useAppNavigation} from '@/shared/navigation';
import {getTargetRoute} from '../notificationTargets';

/** The newest unread notifications. The bell, the banner and the list share this listener. */
export function useUnreadNotifications(): PagedResource<InboxNotification> {
  return useQuery(queryUnreadNotifications(useAccount().user.id), {isCached: true});
}

export function useMarkNotificationRead(): (notification: InboxNotification) => void {
  const {firebase, crashReporter} = useDependencies();
  const userId = useAccount().user.id;
  return useCallback(
    ({id}) => {
      const reference = doc(firebase.firestore, notificationPaths.notification(userId, id));
      updateDoc(reference, {readAt: serverTimestamp()}).catch((error: FirestoreError) => {
        // The server deletes a message notification when its chat is read, which refuses this write.
        if (error.code !== 'permission-denied' && error.code !== 'not-found') {
          crashReporter.recordError(error, 'markNotificationRead');
        }
      });
    },
    [firebase, crashReporter, userId],
  );
}

export function useOpenTarget(): (target: NotificationTarget) => void {
  const navigation = useAppNavigation();
  const {mode} = useAccount().user;
  return target => {
    const {name, params} = getTargetRoute(target, mode);
    navigation.dispatch(CommonActions.navigate(name, params, {pop: name === 'Tabs'}));
  };
}
