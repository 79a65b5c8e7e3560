import type {CallableRequest} from '@domain/callables';
import type {ReportContext} from '@domain/callables/disputes';
import {getReportReasons, isReportWindowOpen, MAX_REPORTS_PER_USER} from '@domain/disputeRules';
import {getBookingKey} from '@domain/documents/booking';
import {disputePaths, type DisputeReference} from '@domain/documents/dispute';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {queryReportsOfUser} from '@domain/queries/disputes';
import type {ServerDependencies} from '../core/dependencies';
import {consumeRateLimit} from '../core/rateLimits';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {attachImage} from '../images/imageAccess';
import {queueNotification} from '../notifications/queueNotification';
import {openSeatDispute} from '../seats/bookingEndings';
import type {TripContext} from '../trips/tripContext';
import {openTripDispute} from '../trips/tripEndings';
import {loadDisputeSubject, type LoadedSubject} from './disputeSubjects';
import {openDisputeCase} from './openDisputeCase';

async function findRefusal(
  transaction: StoreTransaction,
  loaded: LoadedSubject,
  userId: string,
): Promise<ReportContext['refusal']> {
  const {subject} = loaded;
  // Before any driver has accepted, a report would only freeze a fare that can still be refunded.
  const isFirstSearch =
    loaded.type === 'trip' &&
    loaded.trip.state === 'requested' &&
    subject.formerDriverIds.length === 0;
  if (isFirstSearch) {
    return 'reportTooEarly';
  }
  if (!isReportWindowOpen(subject.endedAt, transaction.now)) {
    return 'reportWindowClosed';
  }
  const reports = await transaction.query(queryReportsOfUser(userId, getBookingKey(subject)));
  return reports.length >= MAX_REPORTS_PER_USER ? 'tooManyReports' : null;
}

async function buildReportContext(
  transaction: StoreTransaction,
  loaded: LoadedSubject,
  userId: string,
): Promise<ReportContext> {
  const {payerId, driverId, refId, description, amount} = loaded.subject;
  if (userId !== payerId && userId !== driverId) {
    throw new OyenkoError('permissionDenied', `User ${userId} is not a party to ${refId}.`);
  }
  const refusal = await findRefusal(transaction, loaded, userId);
  const role = userId === payerId ? 'payer' : 'driver';
  return {description, amount, role, isFareHeld: loaded.hold?.state === 'open', refusal};
}

export function getReportContext(
  {store}: ServerDependencies,
  {userId}: Caller,
  reference: DisputeReference,
): Promise<ReportContext> {
  return store.runTransaction(async transaction => {
    const loaded = await loadDisputeSubject(transaction, reference, userId);
    return buildReportContext(transaction, loaded, userId);
  });
}

function openReportedCase(context: TripContext, loaded: LoadedSubject): Promise<unknown> {
  switch (loaded.type) {
    case 'trip':
      return openTripDispute(context, loaded.trip, 'report');
    case 'seat':
      return openSeatDispute(context.transaction, loaded.booking, 'report');
    case 'payment': {
      const {refType, refId, campusId, payerId, description, currency, amount} = loaded.subject;
      const details = {refType, refId, campusId, payerId, description, currency, amount};
      return openDisputeCase(context.transaction, {...details, driverId: null, cause: 'report'});
    }
  }
}

/**
 * Explains a payout that this report delays. It is never sent during a trip, when the reporter may
 * be in the driver's vehicle.
 */
function notifyOfDelayedPayout(
  {transaction, pushSender}: TripContext,
  {subject, hold}: LoadedSubject,
): void {
  const disputeId = getBookingKey(subject);
  if (subject.driverId && subject.endedAt !== null && hold?.state === 'open' && !hold.isFrozen) {
    queueNotification(transaction, pushSender, subject.driverId, {
      id: `dispute-${disputeId}-opened`,
      title: 'A fare is under review',
      body: `${subject.description}. It stays held until the transport office decides.`,
      target: {screen: 'dispute', disputeId},
    });
  }
}

export async function openDispute(
  {store, pushSender}: ServerDependencies,
  {userId}: Caller,
  request: CallableRequest<'openDispute'>,
): Promise<{disputeId: string}> {
  const {reportId, refType, reason, text, imageId} = request;
  const disputeId = getBookingKey(request);
  await store.runTransaction(async transaction => {
    const existingReport = await transaction.get(disputePaths.report(reportId));
    if (existingReport) {
      if (existingReport.reporterId !== userId || existingReport.disputeId !== disputeId) {
        throw new OyenkoError('invalidRequest', `reportId ${reportId} belongs to another report.`);
      }
      return;
    }
    // Reading the user orders this transaction with a concurrent account deletion.
    await transaction.getRequired(userPaths.user(userId));
    const loaded = await loadDisputeSubject(transaction, request, userId);
    const {role, refusal, description} = await buildReportContext(transaction, loaded, userId);
    if (refusal !== null) {
      throw new OyenkoError(refusal, `User ${userId} cannot report ${disputeId}: ${refusal}.`);
    }
    if (!getReportReasons(refType, role).includes(reason)) {
      const message = `reason ${reason} does not apply to the ${role} of a ${refType}.`;
      throw new OyenkoError('invalidRequest', message);
    }
    await consumeRateLimit(transaction, 'report', userId);
    if (imageId !== null) {
      // `getDisputeDetails` grants access to each admin who opens the case.
      await attachImage(transaction, imageId, userId, {viewerIds: [], isVisibleToAdmins: false});
    }
    await openReportedCase({transaction, pushSender}, loaded);
    transaction.set(disputePaths.report(reportId), {
      id: reportId,
      disputeId,
      campusId: loaded.subject.campusId,
      reporterId: userId,
      reporterRole: role,
      description,
      reason,
      text,
      imageId,
      status: 'open',
      createdAt: transaction.now,
    });
    notifyOfDelayedPayout({transaction, pushSender}, loaded);
  });
  return {disputeId};
}
