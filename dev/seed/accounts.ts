import {campusPaths} from '@domain/documents/campus';
import {userPaths, type UserAccount, type UserRole, type Vehicle} from '@domain/documents/user';
import type {MinorUnits} from '@domain/money';
import type {ServerDependencies} from '../../functions/src/core/dependencies';
import {postLedgerRow} from '../../functions/src/ledger/wallets';
import {createAccount} from '../../functions/src/users/completeOnboarding';

export interface AccountSeed {
  campusId: string;
  userId?: string;
  name?: string;
  email?: string;
  role?: UserRole;
  idNumber?: string;
  /** Credited through the ledger, as a top-up. */
  balance?: MinorUnits;
  /** Makes the user an approved driver in Driver mode. */
  vehicle?: Partial<Vehicle>;
  adminOf?: string[];
  /** Applied last. */
  fields?: Partial<UserAccount>;
}

const DEFAULT_VEHICLE = {
  type: 'keke',
  make: 'TVS King',
  colour: 'Yellow',
  plate: 'KJA-482XY',
  seats: 4,
  photoImageId: null,
  licenceImageId: null,
  rejectionReason: null,
} as const;

/** Creates an onboarded account with a verified ID. The dev seed and the tests share it. */
export async function seedAccount(
  {store, auth}: ServerDependencies,
  seed: AccountSeed,
): Promise<UserAccount> {
  const {campusId, userId = store.createId(), name = 'Ada Okafor', role = 'student'} = seed;
  await auth.createUser({
    uid: userId,
    email: seed.email ?? `${userId.toLowerCase()}@oyenko.example`,
  });
  return store.runTransaction(async transaction => {
    const {idExample, currency} = await transaction.getRequired(campusPaths.campus(campusId));
    const idNumber = seed.idNumber ?? idExample;
    await createAccount(transaction, userId, {name, campusId, role, idNumber});
    transaction.update(userPaths.user(userId), {
      idStatus: role === 'guest' ? 'none' : 'verified',
      ...(seed.vehicle && {driverStatus: 'approved', mode: 'driver'}),
      ...seed.fields,
    });
    if (seed.vehicle) {
      const vehicle = {...DEFAULT_VEHICLE, id: userId, campusId, submittedAt: transaction.now};
      transaction.set(userPaths.vehicle(userId), {...vehicle, ...seed.vehicle});
    }
    if (seed.adminOf) {
      transaction.set(userPaths.adminGrant(userId), {id: userId, campusIds: seed.adminOf});
    }
    if (seed.balance) {
      await postLedgerRow(transaction, userId, {
        id: `topup-opening-${userId}`,
        kind: 'topup',
        refType: 'topup',
        refId: `opening-${userId}`,
        description: 'Bank transfer',
        currency,
        amount: seed.balance,
        availableChange: seed.balance,
      });
    }
    return transaction.getRequired(userPaths.user(userId));
  });
}
