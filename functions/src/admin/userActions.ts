import type {UserTarget} from '@domain/callables/admin';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {assertInCampus, writeAuditEntry} from '../audit/auditLog';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {queueNotification, type NotificationContent} from '../notifications/queueNotification';
import type {TripContext} from '../trips/tripContext';

export interface UserActionContext extends TripContext {
  admin: UserAccount;
  user: UserAccount;
}

interface UserActionOutcome {
  changes: Partial<UserAccount>;
  auditSummary: string;
  reason: string | null;
  notification: Omit<NotificationContent, 'id'>;
}

/** Runs `body` in a transaction that has read a user whom the admin may act on. */
export function runUserAction(
  {store, pushSender}: ServerDependencies,
  {user: admin}: Caller,
  {campusId, userId}: UserTarget,
  body: (context: UserActionContext) => Promise<void>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const user = await transaction.getRequired(userPaths.user(userId));
    assertInCampus(user, campusId);
    if (user.id === admin.id) {
      throw new OyenkoError('ownAccountReview', `Admin ${admin.id} is the target of the action.`);
    }
    await body({transaction, pushSender, admin, user});
  });
}

/** Updates the user, writes the audit entry and notifies the user. */
export function applyUserAction(
  {transaction, pushSender, admin, user}: UserActionContext,
  {changes, auditSummary, reason, notification}: UserActionOutcome,
): void {
  transaction.update(userPaths.user(user.id), changes);
  writeAuditEntry(transaction, admin, {
    campusId: user.campusId,
    category: 'user',
    summary: auditSummary,
    subject: user.name,
    subjectUserId: user.id,
    reason,
  });
  const id = `admin-${notification.target.screen}-${transaction.now}`;
  queueNotification(transaction, pushSender, user.id, {...notification, id});
}

export function createSubmissionChangedError(user: UserAccount): OyenkoError {
  const statuses = `idStatus ${user.idStatus}, driverStatus ${user.driverStatus}`;
  return new OyenkoError('submissionChanged', `User ${user.id} has changed: ${statuses}.`);
}
