import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {deleteDoc, doc, getDoc, setDoc, updateDoc} from 'firebase/firestore';
import {getClient, seedDocuments, setUpRules} from '../../dev/testing/rulesEnvironment';

setUpRules();

const USER_IDS = ['owner', 'driver', 'stranger', 'admin', 'otherAdmin', null];
const SIGNED_IN = USER_IDS.filter(userId => userId !== null);
const campusId = 'unilag';
const approvedDriver = {
  campusId,
  driverStatus: 'approved',
  idStatus: 'verified',
  isSuspended: false,
};
const trip = {campusId, requesterId: 'owner', driverId: 'driver'};

const BASE_DOCUMENTS = {
  'users/owner': {...approvedDriver, driverStatus: 'none'},
  'users/driver': approvedDriver,
  'users/stranger': {...approvedDriver, campusId: 'oau'},
  'users/admin': {...approvedDriver, driverStatus: 'none'},
  'users/otherAdmin': {...approvedDriver, driverStatus: 'none', campusId: 'oau'},
  'wallets/owner': {campusId},
  'admins/admin': {campusIds: [campusId]},
  'admins/otherAdmin': {campusIds: ['oau']},
};

const CASES = [
  ['users/owner', BASE_DOCUMENTS['users/owner'], ['owner', 'admin']],
  ['users/owner/activity/a', {}, ['owner']],
  ['users/driver/earnings/a', {}, ['driver']],
  ['users/driver/earningDays/a', {}, ['driver']],
  ['users/driver/feedback/a', {}, ['driver']],
  ['users/owner/notifications/a', {}, ['owner']],
  ['users/owner/bankAccounts/a', {}, ['owner', 'admin']],
  ['users/owner/devices/a', {}, []],
  ['vehicles/driver', {campusId}, ['driver', 'admin']],
  ['admins/admin', BASE_DOCUMENTS['admins/admin'], ['admin']],
  ['auditLog/a', {campusId}, ['admin']],
  ['campuses/unilag', {}, SIGNED_IN],
  ['campuses/unilag/landmarks/a', {}, SIGNED_IN],
  ['wallets/owner', {campusId}, ['owner', 'admin']],
  ['wallets/owner/transactions/a', {}, ['owner', 'admin']],
  ['holds/a', {campusId, payerId: 'owner'}, ['owner', 'admin']],
  ['rides/a', trip, ['owner', 'driver', 'admin']],
  ['rides/a/secrets/pins', {requesterId: 'owner'}, ['owner']],
  ['rides/a/driverLoc/driver', {requesterId: 'owner'}, ['owner', 'driver']],
  ['deliveries/a', trip, ['owner', 'driver', 'admin']],
  ['deliveries/a/secrets/pins', {requesterId: 'owner'}, ['owner']],
  ['deliveries/a/driverLoc/driver', {requesterId: 'owner'}, ['owner', 'driver']],
  ['tripRequests/a', {campusId}, ['driver']],
  ['driverPresence/driver', {campusId}, ['driver', 'admin']],
  ['driverRoutes/driver', {}, ['driver']],
  ['disputes/a', {campusId, partyIds: ['owner', 'driver']}, ['owner', 'driver', 'admin']],
  ['reports/a', {campusId, reporterId: 'owner'}, ['owner']],
  ['topups/a', {campusId, userId: 'owner'}, ['owner', 'admin']],
  ['withdrawals/a', {campusId, userId: 'owner'}, ['owner', 'admin']],
  ['balanceRequests/owner', {campusId}, ['owner', 'admin']],
  ['paymentAlerts/a', {campusId}, ['admin']],
  ['events/a', {}, SIGNED_IN],
  ['departures/a', {}, SIGNED_IN],
  ['seatBookings/a', {campusId, userId: 'owner', driverId: 'driver'}, ['owner', 'driver', 'admin']],
  ['seatBookings/a/secrets/pin', {userId: 'owner'}, ['owner']],
  ['conversations/a', {campusId, memberIds: ['owner', 'driver']}, ['owner', 'driver']],
  ['ratings/a', {fromUserId: 'owner', toUserId: 'driver'}, []],
  ['referralCodes/a', {userId: 'owner'}, []],
  ['signInCodes/a', {}, []],
  ['rateLimits/a', {}, []],
  ['trackingTokens/a', {}, []],
];

describe.each(CASES)('%s', (path, data, readerIds) => {
  beforeEach(() => seedDocuments({...BASE_DOCUMENTS, [path]: data}));

  test(`is readable only by: ${readerIds.join(', ') || 'the server'}`, async () => {
    await Promise.all(
      USER_IDS.map(userId => {
        const read = getDoc(doc(getClient(userId), path));
        return readerIds.includes(userId) ? assertSucceeds(read) : assertFails(read);
      }),
    );
  });

  test('is created, changed and deleted by no client', async () => {
    await Promise.all(
      ['owner', 'driver', 'admin', null].flatMap(userId => {
        const client = getClient(userId);
        return [
          assertFails(setDoc(doc(client, `${path}-new`), data)),
          assertFails(updateDoc(doc(client, path), {available: 1, driverStatus: 'approved'})),
          assertFails(deleteDoc(doc(client, path))),
        ];
      }),
    );
  });
});

test('a suspended admin cannot read the campus’s users', async () => {
  await seedDocuments({...BASE_DOCUMENTS, 'users/admin': {campusId, isSuspended: true}});

  await assertFails(getDoc(doc(getClient('admin'), 'users/owner')));
});

test('a user cannot grant themselves the admin role', async () => {
  await assertFails(setDoc(doc(getClient('owner'), 'admins/owner'), {campusIds: [campusId]}));
});

test('a new user cannot create their own account or wallet', async () => {
  await assertFails(setDoc(doc(getClient('newcomer'), 'users/newcomer'), approvedDriver));
  await assertFails(setDoc(doc(getClient('newcomer'), 'wallets/newcomer'), {available: 100}));
});
