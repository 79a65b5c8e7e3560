import {assertFails, assertSucceeds} from '@firebase/rules-unit-testing';
import {
  collection,
  doc,
  getDoc,
  getDocs,
  serverTimestamp,
  setDoc,
  Timestamp,
  updateDoc,
} from 'firebase/firestore';
import {getClient, seedDocuments, setUpRules} from '../../dev/testing/rulesEnvironment';

setUpRules();

const LOCATION_PATH = 'deliveries/a/driverLoc/driver';
const PINS_PATH = 'deliveries/a/secrets/pins';
const DELIVERY_DOCUMENTS = {
  'deliveries/a': {campusId: 'unilag', requesterId: 'sender', driverId: 'driver'},
  [PINS_PATH]: {requesterId: 'sender'},
};

function createFix(recordedAtMs: number) {
  return {lat: 6.52, lng: 3.39, accuracyMeters: 10, recordedAt: Timestamp.fromMillis(recordedAtMs)};
}

function writeFix(userId: string, recordedAtMs: number) {
  const changes = {fix: createFix(recordedAtMs), updatedAt: serverTimestamp()};
  return updateDoc(doc(getClient(userId), LOCATION_PATH), changes);
}

describe('during a delivery', () => {
  beforeEach(() =>
    seedDocuments({
      ...DELIVERY_DOCUMENTS,
      [LOCATION_PATH]: {requesterId: 'sender', fix: createFix(2000)},
    }),
  );

  test('a stranger cannot list deliveries or their locations', async () => {
    await assertFails(getDocs(collection(getClient('stranger'), 'deliveries')));
    await assertFails(getDocs(collection(getClient('stranger'), 'deliveries/a/driverLoc')));
  });

  test('the driver can neither read nor list the PINs', async () => {
    await assertFails(getDoc(doc(getClient('driver'), PINS_PATH)));
    await assertFails(getDocs(collection(getClient('driver'), 'deliveries/a/secrets')));
  });

  test('the driver writes a newer fix', async () => {
    await assertSucceeds(writeFix('driver', 3000));
  });

  test('an out-of-order fix is refused', async () => {
    await assertFails(writeFix('driver', 1000));
  });

  test('the sender cannot move the driver', async () => {
    await assertFails(writeFix('sender', 3000));
  });
});

// The server deletes the location document in the transaction that ends the delivery.
describe('after a delivery', () => {
  beforeEach(() => seedDocuments(DELIVERY_DOCUMENTS));

  test('the driver cannot write a location', async () => {
    const location = {requesterId: 'sender', fix: createFix(3000), updatedAt: serverTimestamp()};

    await assertFails(setDoc(doc(getClient('driver'), LOCATION_PATH), location));
  });

  test.each(['sender', 'driver'])('the %s cannot read a location', async userId => {
    await assertFails(getDoc(doc(getClient(userId), LOCATION_PATH)));
  });
});
