import {queryAuditEntries} from '@domain/queries/admin';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {changeAdminRole} from '../adminRole';

setUpBackend();

function changeRole(action, address, campusId = backend.campus.id) {
  return changeAdminRole(backend.dependencies, {action, address, campusId});
}

function getOverviewAs(user) {
  return backend.call(user, 'getCampusOverview', {campusId: backend.campus.id});
}

test('a grant by e-mail in any case gives access', async () => {
  const user = await backend.createRider({email: 'ada@oyenko.example'});

  await changeRole('grant', ' Ada@Oyenko.example');

  await expect(getOverviewAs(user)).resolves.toMatchObject({activeTripCount: 0});
});

test('a grant finds a phone number in its local form', async () => {
  const user = await backend.createRider();
  await backend.dependencies.auth.updateUser(user.id, {phoneNumber: '+2348021234567'});

  const result = await changeRole('grant', '0802 123 4567');

  expect(result).toMatchObject({user: {id: user.id}, campusIds: [backend.campus.id]});
});

test('a revocation ends access on the next call', async () => {
  const admin = await backend.createAdmin({email: 'funke@oyenko.example'});

  await changeRole('revoke', 'funke@oyenko.example');

  await expect(getOverviewAs(admin)).rejects.toMatchObject({code: 'permissionDenied'});
});

test('a revocation keeps the user’s other campuses', async () => {
  await backend.createAdmin({email: 'funke@oyenko.example', adminOf: [backend.campus.id, 'oau']});

  expect((await changeRole('revoke', 'funke@oyenko.example')).campusIds).toEqual(['oau']);
});

test('a repeated grant is audited once', async () => {
  await backend.createRider({email: 'ada@oyenko.example'});

  await changeRole('grant', 'ada@oyenko.example');
  await changeRole('grant', 'ada@oyenko.example');

  expect(await backend.store.query(queryAuditEntries(backend.campus.id, 'role'))).toMatchObject([
    {adminName: 'Operator', summary: 'Granted the admin role', subject: 'Ada Okafor'},
  ]);
});

test('an address without an account is refused', async () => {
  await expect(changeRole('grant', 'nobody@oyenko.example')).rejects.toThrow('No account');
});

test('an unknown campus is refused with the ids that exist', async () => {
  await expect(changeRole('grant', 'ada@oyenko.example', 'lagos')).rejects.toThrow(
    `${backend.campus.id}: ${backend.campus.name}`,
  );
});
