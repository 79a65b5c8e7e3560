import type {CollectionReference} from 'firebase-admin/firestore';
import {paymentPaths} from '@domain/documents/payment';
import type {UserAccount} from '@domain/documents/user';
import {queryImagesOfUser} from '@domain/queries/images';
import {DAY_MS} from '@domain/time';
import {driveDeparture} from '../../../../dev/seed/departures';
import {seedImage} from '../../../../dev/seed/images';
import {seedMessage} from '../../../../dev/testing/chat';
import {decideCase, fileReport} from '../../../../dev/testing/disputes';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {arrangeOffer, arrangeSeatBooking} from '../../../../dev/testing/seatFixtures';

setUpBackend();

/** The paths of the documents, at any depth, whose data matches `pattern`. */
async function findDocuments(pattern: RegExp, collections?: CollectionReference[]) {
  const paths: string[] = [];
  for (const collection of collections ?? (await backend.store.firestore.listCollections())) {
    if (collection.id === 'campuses') {
      continue;
    }
    for (const document of await collection.listDocuments()) {
      if (pattern.test(JSON.stringify((await document.get()).data() ?? {}))) {
        paths.push(document.path);
      }
      paths.push(...(await findDocuments(pattern, await document.listCollections())));
    }
  }
  return paths;
}

async function deleteAndErase(user: UserAccount) {
  await backend.call(user, 'deleteOwnAccount', {});
  await backend.runJob('eraseDeletedAccounts');
}

/** A user with an empty wallet, who sent a parcel and then chatted, rated, reported and was audited. */
async function arrangeSenderHistory() {
  const [sender, driver, admin] = await Promise.all([
    backend.createRider({name: 'Zainab Quadri', idNumber: '239999777', balance: 60_000}),
    backend.createDriver(),
    backend.createAdmin(),
  ]);
  const imageId = await seedImage(backend.dependencies, sender, 'parcel');
  const trip = await backend.bookDelivery(sender, {description: 'Passport of Zainab', imageId});
  await backend.driveTrip(driver, trip, 'in_progress');
  await backend.call(sender, 'confirmTripEnd', trip);
  const conversationId = (await backend.getTrip(trip)).conversationId!;
  await seedMessage(backend, conversationId, sender, 'This is Zainab');
  await backend.call(sender, 'rateTrip', {...trip, stars: 4, comment: 'Thanks from Zainab'});
  await backend.call(driver, 'rateTrip', {...trip, stars: 5, comment: 'Zainab was on time'});
  const disputeId = await fileReport(backend, sender, trip, {text: 'Zainab here: it was late.'});
  await decideCase(backend, admin, disputeId, {refundAmount: 0});
  await backend.call(admin, 'revokeIdVerification', {
    campusId: admin.campusId,
    userId: sender.id,
    reason: 'Zainab has graduated.',
  });
  const account = {accountName: 'ZAINAB QUADRI', accountNumber: '0123456789'};
  await backend.store.set(`${paymentPaths.bankAccounts(sender.id)}/account-1`, account);
  const withdrawal = {id: 'withdrawal-1', userId: sender.id, status: 'success', account};
  await backend.store.set(`${paymentPaths.withdrawals}/withdrawal-1`, withdrawal);
  return sender;
}

const SENDER_IDENTITY = /Zainab|Quadri|239999777|0123456789|Kemi Lawal/i;

test('erases every copy of a sender’s personal data', async () => {
  const sender = await arrangeSenderHistory();
  expect(await findDocuments(SENDER_IDENTITY)).not.toEqual([]);

  await deleteAndErase(sender);

  expect(await findDocuments(SENDER_IDENTITY)).toEqual([]);
  expect(await backend.store.count(queryImagesOfUser(sender.id))).toBe(0);
});

test('the next run completes an erasure that failed halfway', async () => {
  const sender = await arrangeSenderHistory();
  await backend.call(sender, 'deleteOwnAccount', {});
  jest.spyOn(backend.store, 'update').mockRejectedValueOnce(new Error('Firestore is unavailable.'));
  await expect(backend.runJob('eraseDeletedAccounts')).rejects.toThrow();

  await backend.runJob('eraseDeletedAccounts');

  expect(await findDocuments(SENDER_IDENTITY)).toEqual([]);
});

test('the next run skips the steps that have finished', async () => {
  const sender = await arrangeSenderHistory();
  await backend.call(sender, 'deleteOwnAccount', {});
  jest.spyOn(backend.store, 'update').mockRejectedValueOnce(new Error('Firestore is unavailable.'));
  await expect(backend.runJob('eraseDeletedAccounts')).rejects.toThrow();
  const getAuthUsers = jest.spyOn(backend.dependencies.auth, 'getUsers');

  await backend.runJob('eraseDeletedAccounts');

  expect(getAuthUsers).not.toHaveBeenCalled();
});

test('erases a driver’s name and plate from completed and abandoned rides', async () => {
  const rider = await backend.createRider();
  const driver = await backend.createDriver({name: 'Yusuf Quadri', vehicle: {plate: 'EKY-901ZZ'}});
  const completedTrip = await backend.bookRide(rider, {paymentMethod: 'cash'});
  await backend.driveTrip(driver, completedTrip, 'completed');
  const abandonedTrip = await backend.bookRide(rider);
  await backend.driveTrip(driver, abandonedTrip, 'accepted');
  await backend.call(driver, 'withdrawFromTrip', {...abandonedTrip, reason: 'other'});

  await deleteAndErase(driver);

  expect(await findDocuments(/Yusuf|Quadri|EKY-901ZZ/i)).toEqual([]);
});

test('erases a passenger’s name from a seat booking', async () => {
  const {driver, departureId} = await arrangeOffer(backend);
  const passenger = await backend.createRider({name: 'Zainab Quadri', balance: 200_000});
  await arrangeSeatBooking(backend, departureId, {passenger});
  backend.advanceClock(3 * DAY_MS);
  await driveDeparture(backend.dependencies, driver, departureId, 'completed');

  await deleteAndErase(passenger);

  expect(await findDocuments(/Zainab|Quadri/i)).toEqual([]);
});

test('keeps the ledger rows', async () => {
  const rider = await backend.createRider({balance: 120_000});
  await backend.driveTrip(await backend.createDriver(), await backend.bookRide(rider), 'completed');

  await deleteAndErase(rider);

  const rows = await backend.getLedgerRows(rider);
  expect(rows.map(row => row.kind)).toEqual(['topup', 'hold', 'release']);
});
