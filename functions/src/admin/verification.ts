import type {CallableRequest} from '@domain/callables';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {queryIdNumberHolders} from '@domain/queries/admin';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {withdrawDriverFromDepartures} from '../seats/seatAccounts';
import {stopDriving} from './suspension';
import {
  applyUserAction,
  createSubmissionChangedError,
  runUserAction,
  type UserActionContext,
} from './userActions';

async function verifyId(context: UserActionContext): Promise<void> {
  const {transaction, user} = context;
  // The query locks every account with this number, so concurrent verifications run in sequence.
  const holders = await transaction.query(queryIdNumberHolders(user.campusId, user.idNumberKey!));
  const verifiedHolder = holders.find(holder => holder.idStatus === 'verified');
  if (verifiedHolder) {
    const message = `The ID of user ${user.id} is verified for user ${verifiedHolder.id}.`;
    throw new OyenkoError('idVerifiedElsewhere', message);
  }
  applyUserAction(context, {
    changes: {idStatus: 'verified', idRejectionReason: null, hasRejectedId: false},
    auditSummary: 'Verified an ID',
    reason: null,
    notification: {
      title: 'Your ID is verified',
      body: 'The transport office has confirmed your ID.',
      target: {screen: 'account'},
    },
  });
}

function rejectId(context: UserActionContext, reason: string, auditSummary: string): void {
  applyUserAction(context, {
    changes: {idStatus: 'rejected', idRejectionReason: reason, hasRejectedId: true},
    auditSummary,
    reason,
    notification: {
      title: 'We couldn’t verify your ID',
      body: `Correct it in Account. Guest fares apply until it is verified. Reason: ${reason}`,
      target: {screen: 'account'},
    },
  });
}

export function reviewIdNumber(
  dependencies: ServerDependencies,
  admin: Caller,
  request: CallableRequest<'reviewIdNumber'>,
): Promise<void> {
  const {name, submittedAt, decision} = request;
  return runUserAction(dependencies, admin, request, async context => {
    const {user} = context;
    const isSameSubmission = user.idSubmittedAt === submittedAt && user.name === name;
    const decidedStatus = decision.outcome === 'approve' ? 'verified' : 'rejected';
    if (isSameSubmission && user.idStatus === decidedStatus) {
      return;
    }
    if (!isSameSubmission || user.idStatus !== 'pending') {
      throw createSubmissionChangedError(user);
    }
    if (decision.outcome === 'approve') {
      await verifyId(context);
    } else {
      rejectId(context, decision.reason, 'Rejected an ID');
    }
  });
}

export async function revokeIdVerification(
  dependencies: ServerDependencies,
  admin: Caller,
  request: CallableRequest<'revokeIdVerification'>,
): Promise<void> {
  await runUserAction(dependencies, admin, request, async context => {
    const {user} = context;
    if (user.idStatus === 'rejected') {
      return;
    }
    if (user.idStatus !== 'verified') {
      throw createSubmissionChangedError(user);
    }
    rejectId(context, request.reason, 'Withdrew an ID verification');
    await stopDriving(context);
  });
  await withdrawDriverFromDepartures(dependencies, request.userId);
}

function approveDriver(context: UserActionContext): void {
  const {user} = context;
  if (user.idStatus !== 'verified') {
    const message = `User ${user.id} has idStatus ${user.idStatus}; expected verified.`;
    throw new OyenkoError('applicantIdNotVerified', message);
  }
  applyUserAction(context, {
    changes: {driverStatus: 'approved'},
    auditSummary: 'Approved a driver',
    reason: null,
    notification: {
      title: 'You’re approved to drive',
      body: 'Switch to Driver mode and go online to get requests.',
      target: {screen: 'driverApplication'},
    },
  });
}

function rejectDriver(context: UserActionContext, reason: string): void {
  context.transaction.update(userPaths.vehicle(context.user.id), {rejectionReason: reason});
  applyUserAction(context, {
    changes: {driverStatus: 'rejected'},
    auditSummary: 'Rejected a driver application',
    reason,
    notification: {
      title: 'Your driver application needs changes',
      body: reason,
      target: {screen: 'driverApplication'},
    },
  });
}

export function reviewDriverApplication(
  dependencies: ServerDependencies,
  admin: Caller,
  request: CallableRequest<'reviewDriverApplication'>,
): Promise<void> {
  const {submittedAt, decision} = request;
  return runUserAction(dependencies, admin, request, async context => {
    const {transaction, user} = context;
    const vehicle = await transaction.getRequired(userPaths.vehicle(user.id));
    const isSameSubmission = vehicle.submittedAt === submittedAt;
    const decidedStatus = decision.outcome === 'approve' ? 'approved' : 'rejected';
    if (isSameSubmission && user.driverStatus === decidedStatus) {
      return;
    }
    if (!isSameSubmission || user.driverStatus !== 'pending') {
      throw createSubmissionChangedError(user);
    }
    if (decision.outcome === 'approve') {
      approveDriver(context);
    } else {
      rejectDriver(context, decision.reason);
    }
  });
}
