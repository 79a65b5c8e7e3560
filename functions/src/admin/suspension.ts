import type {CallableRequest} from '@domain/callables';
import type {SuspensionScope} from '@domain/callables/admin';
import {tripPaths} from '@domain/documents/trip';
import type {UserAccount} from '@domain/documents/user';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import {withdrawDriverFromDepartures} from '../seats/seatAccounts';
import {getRouteStops} from '../trips/driverRoute';
import {returnTripToSearch} from '../trips/tripAssignment';
import {
  applyUserAction,
  createSubmissionChangedError,
  runUserAction,
  type UserActionContext,
} from './userActions';

const SUSPENSIONS = {
  account: {
    changes: {isSuspended: true},
    auditSummary: 'Suspended an account',
    title: 'Your account is suspended',
    screen: 'account',
  },
  driving: {
    changes: {driverStatus: 'suspended'},
    auditSummary: 'Suspended a driver',
    title: 'Your driving is suspended',
    screen: 'driverApplication',
  },
} as const;

const REINSTATEMENTS = {
  account: {
    changes: {isSuspended: false},
    auditSummary: 'Reinstated an account',
    title: 'Your account is active again',
    screen: 'account',
  },
  driving: {
    changes: {driverStatus: 'approved'},
    auditSummary: 'Reinstated a driver',
    title: 'Your driving is reinstated',
    screen: 'driverApplication',
  },
} as const;

function isSuspendedIn(user: UserAccount, scope: SuspensionScope): boolean {
  return scope === 'account' ? user.isSuspended : user.driverStatus === 'suspended';
}

/** Takes the user offline and returns their unstarted trips to search. A trip in progress continues. */
export async function stopDriving(context: UserActionContext): Promise<void> {
  const {transaction, user} = context;
  transaction.delete(tripPaths.presence(user.id));
  const stops = await getRouteStops(transaction, user.id);
  // A trip keeps its pickup stop until it starts.
  for (const {tripKind: kind, tripId} of stops.filter(stop => stop.action === 'pickup')) {
    const trip = await transaction.getRequired(tripPaths.trip({kind, tripId}));
    await returnTripToSearch(context, {...trip, driverId: user.id}, 'suspended');
  }
}

export async function suspendUser(
  dependencies: ServerDependencies,
  admin: Caller,
  request: CallableRequest<'suspendUser'>,
): Promise<void> {
  const {scope, reason} = request;
  await runUserAction(dependencies, admin, request, async context => {
    const {user} = context;
    if (isSuspendedIn(user, scope)) {
      return;
    }
    // Reinstating sets `approved`, so an unreviewed application must not become `suspended`.
    if (scope === 'driving' && user.driverStatus !== 'approved') {
      throw createSubmissionChangedError(user);
    }
    const {changes, auditSummary, title, screen} = SUSPENSIONS[scope];
    applyUserAction(context, {
      changes: {...changes, suspensionReason: reason},
      auditSummary,
      reason,
      notification: {title, body: reason, target: {screen}},
    });
    await stopDriving(context);
  });
  // It also runs on a replay, which thereby completes a call that failed here.
  await withdrawDriverFromDepartures(dependencies, request.userId);
}

export function reinstateUser(
  dependencies: ServerDependencies,
  admin: Caller,
  request: CallableRequest<'reinstateUser'>,
): Promise<void> {
  const {scope} = request;
  return runUserAction(dependencies, admin, request, async context => {
    const {user} = context;
    if (!isSuspendedIn(user, scope)) {
      return;
    }
    const {changes, auditSummary, title, screen} = REINSTATEMENTS[scope];
    const isStillSuspended = isSuspendedIn(user, scope === 'account' ? 'driving' : 'account');
    applyUserAction(context, {
      changes: {...changes, suspensionReason: isStillSuspended ? user.suspensionReason : null},
      auditSummary,
      reason: null,
      notification: {title, body: 'The transport office lifted the suspension.', target: {screen}},
    });
  });
}
