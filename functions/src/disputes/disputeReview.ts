import type {CallableRequest, CallableResponse} from '@domain/callables';
import type {DisputeDetails, DisputeSubject, DisputeTarget} from '@domain/callables/disputes';
import {DELETED_USER_NAME} from '@domain/documents/accountDeletion';
import type {Message} from '@domain/documents/chat';
import {disputePaths, type Dispute} from '@domain/documents/dispute';
import {imagePaths} from '@domain/documents/image';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {queryMessages} from '@domain/queries/chat';
import {
  queryConversationsOfBooking,
  queryOpenSafetyReports,
  queryReportsOfDispute,
} from '@domain/queries/disputes';
import {assertInCampus, writeAuditEntry} from '../audit/auditLog';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {addImageViewer} from '../images/imageAccess';
import {loadDisputeSubject, type LoadedSubject} from './disputeSubjects';

const MAX_MESSAGES_PER_CONVERSATION = 200;

function listInvolvedUserIds(dispute: Dispute, subject: DisputeSubject): string[] {
  const userIds = [...dispute.partyIds, ...subject.formerDriverIds, subject.driverId];
  return [...new Set(userIds)].filter(userId => userId !== null);
}

/** Loads a case of the admin's campus in which the admin is not involved. */
export async function loadCaseForAdmin(
  transaction: StoreTransaction,
  adminId: string,
  {campusId, disputeId}: DisputeTarget,
): Promise<LoadedSubject & {dispute: Dispute}> {
  const dispute = await transaction.getRequired(disputePaths.dispute(disputeId));
  assertInCampus(dispute, campusId);
  const loaded = await loadDisputeSubject(transaction, dispute, dispute.payerId);
  if (listInvolvedUserIds(dispute, loaded.subject).includes(adminId)) {
    throw new OyenkoError('ownDispute', `Admin ${adminId} is a party to dispute ${disputeId}.`);
  }
  return {...loaded, dispute};
}

/** Access is per admin, because an image's campus is its owner's and can differ from the case's. */
async function grantImageAccess(
  transaction: StoreTransaction,
  imageId: string,
  ownerId: string,
  adminId: string,
): Promise<void> {
  const image = await transaction.get(imagePaths.image(imageId));
  if (image?.ownerId === ownerId) {
    await addImageViewer(transaction, imageId, adminId);
  }
}

export async function listSafetyDisputes(
  {store}: ServerDependencies,
  {userId}: Caller,
  {campusId}: CallableRequest<'listSafetyDisputes'>,
): Promise<CallableResponse<'listSafetyDisputes'>> {
  const reports = await store.query(queryOpenSafetyReports(campusId));
  const disputeIds = [...new Set(reports.map(report => report.disputeId))];
  const disputes = await Promise.all(
    disputeIds.map(disputeId => store.getRequired(disputePaths.dispute(disputeId))),
  );
  return {
    disputeIds: disputes.filter(({partyIds}) => !partyIds.includes(userId)).map(({id}) => id),
  };
}

export function getDisputeDetails(
  {store}: ServerDependencies,
  {userId: adminId}: Caller,
  target: DisputeTarget,
): Promise<DisputeDetails> {
  return store.runTransaction(async transaction => {
    const {dispute, subject, hold} = await loadCaseForAdmin(transaction, adminId, target);
    const names: Record<string, string> = {};
    for (const userId of listInvolvedUserIds(dispute, subject)) {
      names[userId] = (await transaction.get(userPaths.user(userId)))?.name ?? DELETED_USER_NAME;
    }
    const reports = await transaction.query(queryReportsOfDispute(dispute.id));
    for (const {imageId, reporterId} of reports) {
      if (imageId !== null) {
        await grantImageAccess(transaction, imageId, reporterId, adminId);
      }
    }
    return {subject, hold, names, reports};
  });
}

export function getDisputeEvidence(
  {store}: ServerDependencies,
  {user: admin}: Caller,
  target: DisputeTarget,
): Promise<CallableResponse<'getDisputeEvidence'>> {
  return store.runTransaction(async transaction => {
    const {dispute} = await loadCaseForAdmin(transaction, admin.id, target);
    const messages: Message[] = [];
    let isTruncated = false;
    // Read outside the transaction, whose locks would delay the messages of an active trip.
    for (const {id} of await store.query(
      queryConversationsOfBooking(dispute.refType, dispute.refId),
    )) {
      const page = await store.query({...queryMessages(id), limit: MAX_MESSAGES_PER_CONVERSATION});
      messages.push(...page);
      isTruncated ||= page.length === MAX_MESSAGES_PER_CONVERSATION;
    }
    for (const message of messages) {
      if (message.kind === 'image') {
        await grantImageAccess(transaction, message.imageId, message.senderId, admin.id);
      }
    }
    writeAuditEntry(transaction, admin, {
      campusId: dispute.campusId,
      category: 'dispute',
      summary: 'Read a disputed trip’s chat',
      subject: dispute.description,
      subjectUserId: null,
      reason: null,
    });
    return {messages: messages.sort((first, second) => first.sentAt - second.sentAt), isTruncated};
  });
}
