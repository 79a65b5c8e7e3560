import {userPaths} from '@domain/documents/user';
import {MINUTE_MS, SECOND_MS} from '@domain/time';
import {backend, setUpBackend, TEST_START_TIME} from '../../../../dev/testing/handlerBackend';
import {invokeCallable} from '../../core/invokeCallable';
import {callableDefinitions} from '../../modules';

setUpBackend();

const STUDENT_ID = {role: 'student', idNumber: '239 999 002'} as const;

function getUser({id}: {id: string}) {
  return backend.store.getRequired(userPaths.user(id));
}

describe('changeName', () => {
  test('trims the name and keeps its accents', async () => {
    const rider = await backend.createRider();

    await backend.call(rider, 'changeName', {name: '  Ọláolúwa   Yɛboah '});

    expect((await getUser(rider)).name).toBe('Ọláolúwa Yɛboah');
  });

  test('replaces the name in the admin search', async () => {
    const rider = await backend.createRider();

    await backend.call(rider, 'changeName', {name: 'Ada Bello'});

    const {searchKeys} = await getUser(rider);
    expect(searchKeys).toContain('bello');
    expect(searchKeys).not.toContain('okafor');
  });
});

describe('submitIdNumber', () => {
  test('makes a guest a student with a pending ID', async () => {
    const guest = await backend.createRider({role: 'guest'});

    await backend.call(guest, 'submitIdNumber', STUDENT_ID);

    expect(await getUser(guest)).toMatchObject({
      role: 'student',
      idNumber: '239999002',
      idStatus: 'pending',
    });
  });

  test('a correction keeps the guest surcharge until it is verified', async () => {
    const rider = await backend.createRider({fields: {idStatus: 'rejected', hasRejectedId: true}});

    await backend.call(rider, 'submitIdNumber', STUDENT_ID);

    const trip = await backend.getTrip(await backend.bookRide(await getUser(rider)));
    expect(trip.fare.total).toBe(144_000);
  });

  test('a replay keeps the submission time', async () => {
    const guest = await backend.createRider({role: 'guest'});
    await backend.call(guest, 'submitIdNumber', STUDENT_ID);
    backend.advanceClock(MINUTE_MS);

    await backend.call(guest, 'submitIdNumber', STUDENT_ID);

    expect((await getUser(guest)).idSubmittedAt).toBe(TEST_START_TIME);
  });

  test('refuses an ID that fails the campus format', async () => {
    const guest = await backend.createRider({role: 'guest'});

    const submission = backend.call(guest, 'submitIdNumber', {role: 'student', idNumber: 'ABC'});

    await expect(submission).rejects.toMatchObject({code: 'invalidIdNumber'});
  });

  test('refuses to change a verified ID', async () => {
    const submission = backend.call(await backend.createRider(), 'submitIdNumber', STUDENT_ID);

    await expect(submission).rejects.toMatchObject({code: 'idAlreadyVerified'});
  });
});

describe('signOutOtherDevices', () => {
  // A token's auth_time is real time in whole seconds, whatever the injected clock shows.
  function checkSession(user: {id: string}, signInTime: number) {
    const session = {userId: user.id, signedInAt: Math.floor(signInTime / SECOND_MS) * SECOND_MS};
    const context = {session, ipAddress: '127.0.0.1'};
    return invokeCallable(backend.dependencies, callableDefinitions.checkSession, context, {});
  }

  test('refuses the next call of an earlier session', async () => {
    const rider = await backend.createRider();
    const earlierSignInTime = Date.now() - SECOND_MS;

    await backend.call(rider, 'signOutOtherDevices', {});

    await expect(checkSession(rider, earlierSignInTime)).rejects.toMatchObject({
      code: 'sessionRevoked',
    });
  });

  test('accepts a session that signs in immediately afterwards', async () => {
    const rider = await backend.createRider();

    await backend.call(rider, 'signOutOtherDevices', {});

    await expect(checkSession(rider, Date.now())).resolves.toBeUndefined();
  });
});
