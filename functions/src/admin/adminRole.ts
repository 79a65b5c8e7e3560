import {campusPaths} from '@domain/documents/campus';
import {userPaths, type UserAccount} from '@domain/documents/user';
import {queryCampuses} from '@domain/queries/campuses';
import {OPERATOR, writeAuditEntry} from '../audit/auditLog';
import {normalizeDestination} from '../auth/destinations';
import type {ServerDependencies} from '../core/dependencies';

type RoleDependencies = Pick<ServerDependencies, 'store' | 'auth'>;

export interface RoleChange {
  action: 'grant' | 'revoke';
  /** The e-mail address or phone number with which the user signs in. */
  address: string;
  campusId: string;
}

async function findUserId(
  {store, auth}: RoleDependencies,
  {address, campusId}: RoleChange,
): Promise<string> {
  const campus = await store.get(campusPaths.campus(campusId));
  if (campus === null) {
    const campusLines = (await store.query(queryCampuses())).map(({id, name}) => `${id}: ${name}`);
    throw new Error([`Campus ${campusId} does not exist. The ids are:`, ...campusLines].join('\n'));
  }
  const {countryCode} = campus;
  const identifier = address.includes('@')
    ? {email: normalizeDestination({channel: 'email', address})}
    : {phoneNumber: normalizeDestination({channel: 'phone', address, countryCode})};
  const [authUser] = (await auth.getUsers([identifier])).users;
  if (authUser === undefined || (await store.get(userPaths.user(authUser.uid))) === null) {
    throw new Error('No account has this address. The user must first sign up in the app.');
  }
  return authUser.uid;
}

/** Grants or revokes the role for one campus, and returns the user's campuses afterwards. */
export async function changeAdminRole(
  dependencies: RoleDependencies,
  change: RoleChange,
): Promise<{user: UserAccount; campusIds: string[]}> {
  const {campusId} = change;
  const isGrant = change.action === 'grant';
  const userId = await findUserId(dependencies, change);
  return dependencies.store.runTransaction(async transaction => {
    const grantPath = userPaths.adminGrant(userId);
    const user = await transaction.getRequired(userPaths.user(userId));
    const previousIds = (await transaction.get(grantPath))?.campusIds ?? [];
    if (previousIds.includes(campusId) === isGrant) {
      return {user, campusIds: previousIds};
    }
    const campusIds = isGrant
      ? [...previousIds, campusId]
      : previousIds.filter(id => id !== campusId);
    if (campusIds.length === 0) {
      transaction.delete(grantPath);
    } else {
      transaction.set(grantPath, {id: userId, campusIds});
    }
    writeAuditEntry(transaction, OPERATOR, {
      campusId,
      category: 'role',
      summary: isGrant ? 'Granted the admin role' : 'Revoked the admin role',
      subject: user.name,
      subjectUserId: userId,
      reason: null,
    });
    return {user, campusIds};
  });
}
