import {auditPaths} from '@domain/documents/audit';
import {ledgerPaths} from '@domain/documents/ledger';
import {queryReportsOfUser} from '@domain/queries/disputes';
import {queryActivity} from '@domain/queries/trips';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '@domain/time';
import {driveDeparture} from '../../../../dev/seed/departures';
import {
  arrangeDisputedRide,
  decideCase,
  fileReport,
  getDispute,
} from '../../../../dev/testing/disputes';
import {backend, collectOutcomes, setUpBackend} from '../../../../dev/testing/handlerBackend';
import {arrangeOffer, arrangeSeatBooking} from '../../../../dev/testing/seatFixtures';

setUpBackend();

describe.each(['held', 'paid'] as const)('a %s fare of ₦1,200', fare => {
  test.each([
    ['refund', 120_000, 500_000, 0],
    ['release', 0, 380_000, 120_000],
    ['split', 50_000, 430_000, 70_000],
  ])('a %s settles both wallets', async (_outcome, refundAmount, riderBalance, driverBalance) => {
    const {admin, rider, driver, disputeId} = await arrangeDisputedRide(backend, fare);

    await decideCase(backend, admin, disputeId, {refundAmount});

    expect(await backend.getBalances(rider)).toEqual({available: riderBalance, held: 0});
    expect(await backend.getBalances(driver)).toEqual({available: driverBalance, held: 0});
  });

  test('a split corrects the rider’s Activity entry', async () => {
    const {admin, rider, disputeId} = await arrangeDisputedRide(backend, fare);

    await decideCase(backend, admin, disputeId, {refundAmount: 50_000});

    expect(await backend.store.query(queryActivity(rider.id))).toMatchObject([
      {status: 'completed', amount: 70_000},
    ]);
  });

  test('two admins deciding at once move the money once', async () => {
    const {admin, rider, disputeId} = await arrangeDisputedRide(backend, fare);
    const admins = [admin, await backend.createAdmin()];

    const outcomes = await collectOutcomes(
      admins.map(decider => decideCase(backend, decider, disputeId, {refundAmount: 50_000})),
    );

    expect(outcomes).toEqual(['disputeAlreadyDecided', 'ok']);
    expect((await backend.getBalances(rider)).available).toBe(430_000);
  });
});

test('a retry with the same decisionId refunds once', async () => {
  const {admin, rider, disputeId} = await arrangeDisputedRide(backend, 'paid');
  const decision = {decisionId: 'decision-1', refundAmount: 50_000};
  await decideCase(backend, admin, disputeId, decision);

  await decideCase(backend, admin, disputeId, decision);

  expect((await backend.getBalances(rider)).available).toBe(430_000);
});

test('notifies each party of their own share', async () => {
  const {admin, rider, driver, disputeId} = await arrangeDisputedRide(backend, 'held');

  await decideCase(backend, admin, disputeId, {refundAmount: 50_000});

  expect(backend.getPushTitles(rider)).toContain('Case decided: ₦500 refunded');
  expect(backend.getPushTitles(driver)).toContain('Case decided: you keep ₦700');
});

test('marks the report as decided', async () => {
  const {admin, rider, disputeId} = await arrangeDisputedRide(backend, 'paid');

  await decideCase(backend, admin, disputeId, {refundAmount: 0});

  expect(await backend.store.query(queryReportsOfUser(rider.id))).toMatchObject([
    {status: 'decided'},
  ]);
});

test('writes the decision to the audit log', async () => {
  const {admin, disputeId} = await arrangeDisputedRide(backend, 'paid');

  await decideCase(backend, admin, disputeId, {refundAmount: 50_000, reason: 'Half the route.'});

  expect(await backend.store.query({collection: auditPaths.entries, limit: 10})).toMatchObject([
    {adminId: admin.id, summary: 'Split a disputed fare', reason: 'Half the route.'},
  ]);
});

test('a refund that the driver cannot cover becomes debt', async () => {
  const {admin, driver, disputeId} = await arrangeDisputedRide(backend, 'paid');
  await backend.call(driver, 'setUserMode', {mode: 'rider'});
  await backend.bookRide(driver);

  await decideCase(backend, admin, disputeId, {refundAmount: 50_000});

  expect(await backend.store.get(ledgerPaths.wallet(driver.id))).toMatchObject({
    available: 0,
    debt: 50_000,
  });
});

test('refuses a refund above the disputed amount', async () => {
  const {admin, disputeId} = await arrangeDisputedRide(backend, 'held');

  const decision = decideCase(backend, admin, disputeId, {refundAmount: 120_001});

  await expect(decision).rejects.toMatchObject({code: 'invalidRequest'});
});

test('refuses a decision while the trip is active', async () => {
  const {rider, trip} = await backend.createRide('in_progress');
  const disputeId = await fileReport(backend, rider, trip);

  const decision = decideCase(backend, await backend.createAdmin(), disputeId, {refundAmount: 0});

  await expect(decision).rejects.toMatchObject({code: 'bookingStillActive'});
});

test('refuses a decision that has not seen the latest report', async () => {
  const {admin, driver, trip, disputeId} = await arrangeDisputedRide(backend, 'paid');
  await fileReport(backend, driver, trip);

  const decision = decideCase(backend, admin, disputeId, {refundAmount: 0, reportCount: 1});

  await expect(decision).rejects.toMatchObject({code: 'disputeChanged'});
});

test('refuses an admin who is a party', async () => {
  const admin = await backend.createAdmin({balance: 500_000});
  const trip = await backend.bookRide(admin);
  await backend.driveTrip(await backend.createDriver(), trip, 'completed');
  const disputeId = await fileReport(backend, admin, trip);

  const decision = decideCase(backend, admin, disputeId, {refundAmount: 120_000});

  await expect(decision).rejects.toMatchObject({code: 'ownDispute'});
});

test('refuses an admin who names their own campus for another campus’s case', async () => {
  const {disputeId} = await arrangeDisputedRide(backend, 'paid');
  const otherAdmin = await backend.createAdmin({campusId: (await backend.createCampus()).id});

  const decision = decideCase(backend, otherAdmin, disputeId, {refundAmount: 0});

  await expect(decision).rejects.toMatchObject({code: 'permissionDenied'});
});

describe('a report after a decision', () => {
  async function arrangeReopenedCase() {
    const ride = await arrangeDisputedRide(backend, 'held');
    await decideCase(backend, ride.admin, ride.disputeId, {refundAmount: 50_000});
    await fileReport(backend, ride.rider, ride.trip);
    return ride;
  }

  test('reopens the case and keeps the earlier decision', async () => {
    const {disputeId} = await arrangeReopenedCase();

    expect(await getDispute(backend, disputeId)).toMatchObject({
      status: 'open',
      decisions: [{outcome: 'split'}],
    });
  });

  test('can refund what the driver still has', async () => {
    const {admin, rider, disputeId} = await arrangeReopenedCase();

    await decideCase(backend, admin, disputeId, {refundAmount: 70_000});

    expect((await backend.getBalances(rider)).available).toBe(500_000);
  });

  test('cannot refund the earlier refund again', async () => {
    const {admin, disputeId} = await arrangeReopenedCase();

    const decision = decideCase(backend, admin, disputeId, {refundAmount: 120_000});

    await expect(decision).rejects.toMatchObject({code: 'invalidRequest'});
  });
});

describe('a reported ride whose driver withdraws', () => {
  async function arrangeWithdrawal() {
    const {rider, driver, trip} = await backend.createRide('accepted');
    const disputeId = await fileReport(backend, rider, trip, {reason: 'askedForMore'});
    await backend.call(driver, 'withdrawFromTrip', {...trip, reason: 'other'});
    return {rider, trip, disputeId, admin: await backend.createAdmin()};
  }

  test('is released to the driver who completed it', async () => {
    const {admin, trip, disputeId} = await arrangeWithdrawal();
    const secondDriver = await backend.createDriver();
    await backend.driveTrip(secondDriver, trip, 'completed');

    await decideCase(backend, admin, disputeId, {refundAmount: 0});

    expect((await backend.getBalances(secondDriver)).available).toBe(120_000);
  });

  test('cannot be released when it expires without a driver', async () => {
    const {admin, rider, trip, disputeId} = await arrangeWithdrawal();
    backend.advanceClock(5 * MINUTE_MS);
    await backend.call(rider, 'expireTrip', trip);

    const decision = decideCase(backend, admin, disputeId, {refundAmount: 0});

    await expect(decision).rejects.toMatchObject({code: 'disputePartyMissing'});
  });
});

test('a refund of a timed-out ride changes its Activity entry from disputed to cancelled', async () => {
  const {rider, trip} = await backend.createRide('in_progress');
  backend.advanceClock(3 * HOUR_MS);
  await backend.call(rider, 'expireTrip', trip);
  const admin = await backend.createAdmin();

  await decideCase(backend, admin, `ride-${trip.tripId}`, {refundAmount: 120_000});

  expect(await backend.store.query(queryActivity(rider.id))).toMatchObject([
    {status: 'cancelled', amount: 0},
  ]);
});

test('a cash trip’s case closes without changing a wallet', async () => {
  const {rider, driver, trip} = await backend.createRide('completed', {paymentMethod: 'cash'});
  const disputeId = await fileReport(backend, driver, trip, {reason: 'didNotPay'});

  await decideCase(backend, await backend.createAdmin(), disputeId, {refundAmount: 0});

  expect((await getDispute(backend, disputeId)).decisions).toMatchObject([{outcome: 'close'}]);
  expect(await backend.getBalances(rider)).toEqual({available: 500_000, held: 0});
});

test('a top-up’s case cannot create money', async () => {
  const rider = await backend.createRider();
  const topup = {refType: 'topup', refId: `opening-${rider.id}`} as const;
  const disputeId = await fileReport(backend, rider, topup);

  const decision = decideCase(backend, await backend.createAdmin(), disputeId, {refundAmount: 100});

  await expect(decision).rejects.toMatchObject({code: 'invalidRequest'});
});

test('a split of a completed seat booking settles both wallets', async () => {
  const {driver, departureId} = await arrangeOffer(backend);
  const {passenger, bookingId} = await arrangeSeatBooking(backend, departureId);
  backend.advanceClock(3 * DAY_MS);
  await driveDeparture(backend.dependencies, driver, departureId, 'completed');
  const disputeId = await fileReport(backend, passenger, {refType: 'seat', refId: bookingId});

  await decideCase(backend, await backend.createAdmin(), disputeId, {refundAmount: 80_000});

  expect((await backend.getBalances(passenger)).available).toBe(380_000);
  expect((await backend.getBalances(driver)).available).toBe(120_000);
});
