import type {Auth} from 'firebase-admin/auth';
import {getCounterpartId} from '@domain/chatRules';
import {accountPaths, DELETED_USER_NAME} from '@domain/documents/accountDeletion';
import {auditPaths} from '@domain/documents/audit';
import {bookingPaths} from '@domain/documents/booking';
import {disputePaths} from '@domain/documents/dispute';
import {notificationPaths} from '@domain/documents/notification';
import {userPaths} from '@domain/documents/user';
import {getDocumentPath} from '@domain/paths';
import {
  queryAccountDeletions,
  queryAuditEntriesAbout,
  queryAuditEntriesBy,
  queryNotificationsWithIdPrefix,
  queryRatingsFrom,
  queryRatingsOf,
} from '@domain/queries/account';
import {queryConversationsOfDriver, queryConversationsOfMember} from '@domain/queries/chat';
import {queryReportsOfUser} from '@domain/queries/disputes';
import {eraseMessagesOfUser} from '../chat/eraseMessagesOfUser';
import type {ServerDependencies} from '../core/dependencies';
import type {DocumentStore} from '../core/DocumentStore';
import {processMatches} from '../core/processMatches';
import {deleteImagesOfUser} from '../images/deleteImages';
import {erasePaymentData} from '../payments/erasePaymentData';
import {eraseSeatIdentity} from '../seats/seatAccounts';
import {eraseTripIdentity} from './eraseTripIdentity';

async function deleteAuthUser(auth: Auth, userId: string): Promise<void> {
  if ((await auth.getUsers([{uid: userId}])).users.length > 0) {
    await auth.deleteUser(userId);
  }
}

/** The other party's notifications about a shared booking quote the user's name and plate. */
async function deleteBookingNotifications(store: DocumentStore, userId: string): Promise<void> {
  for (const spec of [queryConversationsOfDriver(userId), queryConversationsOfMember(userId)]) {
    await processMatches(store, spec, conversation => {
      const {refType, refId} = conversation;
      const recipientId = getCounterpartId(conversation, userId);
      const idPrefix = refType === 'seat' ? `seat-${refId}-` : `${refId}-`;
      return processMatches(store, queryNotificationsWithIdPrefix(recipientId, idPrefix), ({id}) =>
        store.delete(notificationPaths.notification(recipientId, id)),
      );
    });
  }
}

/** The stars remain, so that the averages of other users do not change. */
async function eraseRatingComments(store: DocumentStore, userId: string): Promise<void> {
  for (const spec of [queryRatingsFrom(userId), queryRatingsOf(userId)]) {
    await processMatches(store, spec, async ({id, toUserId, feedbackId}) => {
      if (feedbackId !== null) {
        await store.delete(getDocumentPath(bookingPaths.feedback(toUserId), feedbackId));
      }
      const path = getDocumentPath(bookingPaths.ratings, id);
      await store.update(path, {comment: null, feedbackId: null});
    });
  }
}

function eraseReports(store: DocumentStore, userId: string): Promise<void> {
  return processMatches(store, queryReportsOfUser(userId), ({id}) =>
    store.update(disputePaths.report(id), {text: '', imageId: null}),
  );
}

async function eraseAuditNames(store: DocumentStore, userId: string): Promise<void> {
  await processMatches(store, queryAuditEntriesAbout(userId), ({id}) =>
    store.update(getDocumentPath(auditPaths.entries, id), {
      subject: DELETED_USER_NAME,
      reason: null,
    }),
  );
  await processMatches(store, queryAuditEntriesBy(userId), ({id}) =>
    store.update(getDocumentPath(auditPaths.entries, id), {adminName: DELETED_USER_NAME}),
  );
}

/** Each step is safe to repeat. The deletion record goes last, so a failed run is retried. */
async function eraseAccount(dependencies: ServerDependencies, userId: string): Promise<void> {
  const {store, auth} = dependencies;
  await deleteAuthUser(auth, userId);
  await deleteImagesOfUser(dependencies, userId);
  await eraseTripIdentity(store, userId);
  await eraseSeatIdentity(dependencies, userId);
  // It finds its bookings through the chat memberships that the next step removes.
  await deleteBookingNotifications(store, userId);
  await eraseMessagesOfUser(dependencies, userId);
  await eraseRatingComments(store, userId);
  await eraseReports(store, userId);
  await eraseAuditNames(store, userId);
  await erasePaymentData(store, userId);
  await store.firestore.recursiveDelete(store.firestore.doc(userPaths.user(userId)));
  await store.delete(accountPaths.deletion(userId));
}

export function eraseDeletedAccounts(dependencies: ServerDependencies): Promise<void> {
  return processMatches(dependencies.store, queryAccountDeletions(), ({id}) =>
    eraseAccount(dependencies, id),
  );
}
