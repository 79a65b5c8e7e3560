import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  deleteDoc,
  doc,
  getDoc,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import {getClient, seedDocuments, setUpRules} from '../../dev/testing/rulesEnvironment';

setUpRules();

function createFix(recordedAtMs, fields = {}) {
  const recordedAt = Timestamp.fromMillis(recordedAtMs);
  return {lat: 6.52, lng: 3.39, accuracyMeters: 10, recordedAt, ...fields};
}

function writeFields(userId, path, fields) {
  return updateDoc(doc(getClient(userId), path), {updatedAt: serverTimestamp(), ...fields});
}

const INVALID_FIX_FIELDS = [
  ['a latitude out of range', {lat: 91}],
  ['a longitude that is text', {lng: '3.39'}],
  ['a negative accuracy', {accuracyMeters: -1}],
  ['a time that is a number', {recordedAt: 3000}],
  ['an unknown field', {speed: 5}],
];

describe('presence', () => {
  const path = 'driverPresence/driver';
  const presence = {...createFix(1000), id: 'driver', campusId: 'unilag'};

  test('a driver cannot go online by creating it', async () => {
    const fields = {...presence, updatedAt: serverTimestamp()};

    await assertFails(setDoc(doc(getClient('driver'), path), fields));
  });

  describe('of an online driver', () => {
    beforeEach(() => seedDocuments({[path]: presence}));

    test('the driver updates the position', async () => {
      await assertSucceeds(writeFields('driver', path, createFix(2000)));
    });

    test.each(['stranger', null])('user %s cannot update it', async userId => {
      await assertFails(writeFields(userId, path, createFix(2000)));
    });

    test.each([
      ...INVALID_FIX_FIELDS,
      ['another campus', {campusId: 'oau'}],
      ['a client time as updatedAt', {updatedAt: Timestamp.fromMillis(2000)}],
    ])('an update with %s is refused', async (_description, fields) => {
      await assertFails(writeFields('driver', path, createFix(2000, fields)));
    });

    test('the driver cannot delete it', async () => {
      await assertFails(deleteDoc(doc(getClient('driver'), path)));
    });
  });
});

describe.each(['rides', 'deliveries'])('the location of one of the %s', collection => {
  const path = `${collection}/trip/driverLoc/driver`;
  const location = {requesterId: 'requester', fix: createFix(2000)};

  describe('while the trip is active', () => {
    beforeEach(() => seedDocuments({[path]: location}));

    test('the driver writes a newer fix', async () => {
      await assertSucceeds(writeFields('driver', path, {fix: createFix(3000)}));
    });

    test.each([1000, 2000])(
      'a fix recorded at %i ms, not after the stored one, is refused',
      async time => {
        await assertFails(writeFields('driver', path, {fix: createFix(time)}));
      },
    );

    test.each(INVALID_FIX_FIELDS)('a fix with %s is refused', async (_description, fields) => {
      await assertFails(writeFields('driver', path, {fix: createFix(3000, fields)}));
    });

    test.each(['requester', 'stranger', null])('user %s cannot write a fix', async userId => {
      await assertFails(writeFields(userId, path, {fix: createFix(3000)}));
    });

    test('the driver cannot change who reads it', async () => {
      await assertFails(
        writeFields('driver', path, {fix: createFix(3000), requesterId: 'stranger'}),
      );
    });
  });

  describe('after the server has deleted it at the end of the trip', () => {
    test('the driver cannot create it again', async () => {
      const fields = {...location, updatedAt: serverTimestamp()};

      await assertFails(setDoc(doc(getClient('driver'), path), fields));
    });

    test.each(['requester', 'driver'])('the %s cannot read it', async userId => {
      await assertFails(getDoc(doc(getClient(userId), path)));
    });
  });
});
