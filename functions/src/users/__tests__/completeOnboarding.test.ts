import {ledgerPaths} from '@domain/documents/ledger';
import {userPaths} from '@domain/documents/user';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

const newcomer = {id: 'newcomer'};

beforeEach(() => backend.dependencies.auth.createUser({uid: newcomer.id}));

function completeOnboarding(changes = {}) {
  const request = {
    name: 'Ada Okafor',
    campusId: backend.campus.id,
    role: 'student',
    idNumber: '239 999 001',
  };
  return backend.call(newcomer, 'completeOnboarding', {...request, ...changes});
}

test('creates the user, the referral code and the wallet', async () => {
  await completeOnboarding();

  const user = await backend.store.get(userPaths.user(newcomer.id));
  expect(user).toMatchObject({idNumber: '239999001', idStatus: 'pending', driverStatus: 'none'});
  expect(await backend.store.get(userPaths.referralCode(user.referralCode))).toMatchObject({
    userId: newcomer.id,
  });
  expect(await backend.getBalances(newcomer)).toEqual({available: 0, held: 0});
});

test('saves nothing when the matric number fails the campus format', async () => {
  await expect(completeOnboarding({idNumber: 'ABC'})).rejects.toMatchObject({
    code: 'invalidIdNumber',
  });

  expect(await backend.store.get(userPaths.user(newcomer.id))).toBeNull();
  expect(await backend.store.get(ledgerPaths.wallet(newcomer.id))).toBeNull();
});

test('a guest needs no ID', async () => {
  await completeOnboarding({role: 'guest', idNumber: null});

  expect(await backend.store.get(userPaths.user(newcomer.id))).toMatchObject({
    role: 'guest',
    idStatus: 'none',
  });
});

test('a second call does not change the account', async () => {
  await completeOnboarding({role: 'guest', idNumber: null});

  await completeOnboarding({name: 'Someone Else'});

  expect(await backend.store.get(userPaths.user(newcomer.id))).toMatchObject({
    name: 'Ada Okafor',
    role: 'guest',
  });
});

test('refuses a name over 80 characters', async () => {
  await expect(completeOnboarding({name: 'a'.repeat(81)})).rejects.toMatchObject({
    code: 'invalidRequest',
  });
});
