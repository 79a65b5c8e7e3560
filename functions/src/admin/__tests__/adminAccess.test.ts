import {createHandlerBackend} from '../../../../dev/testing/handlerBackend';
import {callableDefinitions} from '../../modules';

const adminCallableNames = Object.entries(callableDefinitions)
  .filter(([, definition]) => definition.access === 'admin')
  .map(([name]) => name);

let backend;
let callers;

// No call below writes, so the tests share one backend.
beforeAll(async () => {
  backend = await createHandlerBackend();
  const otherCampus = await backend.createCampus();
  callers = {
    'a signed-out user': null,
    'a rider': await backend.createRider(),
    'a driver': await backend.createDriver(),
    'another campus’s admin': await backend.createAdmin({campusId: otherCampus.id}),
    'a suspended admin': await backend.createAdmin({fields: {isSuspended: true}}),
    'the campus’s admin': await backend.createAdmin(),
  };
});
afterAll(() => backend.dispose());

describe.each(adminCallableNames)('%s', name => {
  test.each([
    ['a signed-out user', 'unauthenticated'],
    ['a rider', 'permissionDenied'],
    ['a driver', 'permissionDenied'],
    ['another campus’s admin', 'permissionDenied'],
    ['a suspended admin', 'permissionDenied'],
  ])('refuses %s', async (caller, code) => {
    const call = backend.call(callers[caller], name, {campusId: backend.campus.id});

    await expect(call).rejects.toMatchObject({code});
  });

  // The control: the refusals above come from the caller, not from the incomplete request.
  test('authorises the campus’s admin', async () => {
    const outcome = await backend
      .call(callers['the campus’s admin'], name, {campusId: backend.campus.id})
      .then(
        () => 'ok',
        error => error.code,
      );

    expect(['ok', 'invalidRequest']).toContain(outcome);
  });
});

test.each([
  'reviewIdNumber',
  'revokeIdVerification',
  'reviewDriverApplication',
  'suspendUser',
  'reinstateUser',
])('%s refuses a target outside the campus that the admin names', async name => {
  const admin = callers['another campus’s admin'];
  const {id: userId, name: userName, idSubmittedAt} = callers['a driver'];

  const call = backend.call(admin, name, {
    campusId: admin.campusId,
    userId,
    name: userName,
    submittedAt: idSubmittedAt,
    decision: {outcome: 'approve'},
    scope: 'account',
    reason: 'Unsafe driving',
  });

  await expect(call).rejects.toMatchObject({code: 'permissionDenied'});
});
