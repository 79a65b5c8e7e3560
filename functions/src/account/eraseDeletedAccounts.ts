import type {Auth} from 'firebase-admin/auth';
import {getCounterpartId} from '@domain/chatRules';
import {
  accountPaths,
  DELETED_USER_NAME,
  type AccountDeletion,
} from '@domain/documents/accountDeletion';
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

/** Each step is safe to repeat. Append new steps: a deletion in progress stores an index into them. */
function listErasureSteps(
  dependencies: ServerDependencies,
  userId: string,
): (() => Promise<void>)[] {
  const {store, auth} = dependencies;
  return [
    () => deleteAuthUser(auth, userId),
    () => deleteImagesOfUser(dependencies, userId),
    () => eraseTripIdentity(store, userId),
    () => eraseSeatIdentity(dependencies, userId),
    // It finds its bookings through the chat memberships that the next step removes.
    () => deleteBookingNotifications(store, userId),
    () => eraseMessagesOfUser(dependencies, userId),
    () => eraseRatingComments(store, userId),
    () => eraseReports(store, userId),
    () => eraseAuditNames(store, userId),
    () => erasePaymentData(store, userId),
    () => store.firestore.recursiveDelete(store.firestore.doc(userPaths.user(userId))),
  ];
}

/** Stores its progress, because a long history can take more than one run's timeout to erase. */
async function eraseAccount(
  dependencies: ServerDependencies,
  deletion: AccountDeletion,
): Promise<void> {
  const {store} = dependencies;
  const path = accountPaths.deletion(deletion.id);
  let {completedStepCount} = deletion;
  for (const runStep of listErasureSteps(dependencies, deletion.id).slice(completedStepCount)) {
    await runStep();
    completedStepCount++;
    // `set`, because an overlapping run may have deleted the document.
    await store.set(path, {...deletion, completedStepCount});
  }
  await store.delete(path);
}

export function eraseDeletedAccounts(dependencies: ServerDependencies): Promise<void> {
  return processMatches(dependencies.store, queryAccountDeletions(), deletion =>
    eraseAccount(dependencies, deletion),
  );
}
