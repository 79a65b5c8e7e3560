import {chatPaths, type Conversation} from '../documents/chat';
import {disputePaths, type Dispute, type ProblemReport} from '../documents/dispute';
import type {QuerySpec} from '../querySpec';

/** Oldest first, because an open dispute can be holding someone's money. */
export function queryOpenDisputes(campusId: string): QuerySpec<Dispute> {
  return {
    collection: disputePaths.disputes,
    where: [
      ['campusId', '==', campusId],
      ['status', '==', 'open'],
    ],
    orderBy: ['createdAt', 'asc'],
    limit: 20,
  };
}

export function queryDecidedDisputes(campusId: string): QuerySpec<Dispute> {
  return {
    collection: disputePaths.disputes,
    where: [
      ['campusId', '==', campusId],
      ['status', '==', 'decided'],
    ],
    orderBy: ['createdAt', 'desc'],
    limit: 20,
  };
}

export function queryDisputesOfParty(
  userId: string,
  status?: Dispute['status'],
): QuerySpec<Dispute> {
  return {
    collection: disputePaths.disputes,
    where: [['partyIds', 'array-contains', userId]],
    optionalWhere: [['status', '==', status]],
    limit: 50,
  };
}

/** Newest first. */
export function queryReportsOfUser(userId: string, disputeId?: string): QuerySpec<ProblemReport> {
  return {
    collection: disputePaths.reports,
    where: [['reporterId', '==', userId]],
    optionalWhere: [['disputeId', '==', disputeId]],
    orderBy: ['createdAt', 'desc'],
    limit: 20,
  };
}

/** Oldest first. */
export function queryReportsOfDispute(disputeId: string): QuerySpec<ProblemReport> {
  return {
    collection: disputePaths.reports,
    where: [['disputeId', '==', disputeId]],
    orderBy: ['createdAt', 'asc'],
    limit: 100,
  };
}

export function queryOpenSafetyReports(campusId: string): QuerySpec<ProblemReport> {
  return {
    collection: disputePaths.reports,
    where: [
      ['campusId', '==', campusId],
      ['status', '==', 'open'],
      ['reason', '==', 'safety'],
    ],
    limit: 100,
  };
}

/** A booking has one conversation for each driver that it has had. */
export function queryConversationsOfBooking(
  refType: string,
  refId: string,
): QuerySpec<Conversation> {
  return {
    collection: chatPaths.conversations,
    where: [
      ['refType', '==', refType],
      ['refId', '==', refId],
    ],
    limit: 10,
  };
}
