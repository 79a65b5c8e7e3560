import {userPaths} from '@domain/documents/user';
import {queryAuditEntries} from '@domain/queries/admin';
import {backend, collectOutcomes, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

const APPROVE = {outcome: 'approve'};
const REJECT = {outcome: 'reject', reason: 'Not in our records'};

let admin;
beforeEach(async () => {
  admin = await backend.createAdmin();
});

function createPendingStudent(seed = {}) {
  return backend.createRider({...seed, fields: {idStatus: 'pending', ...seed.fields}});
}

function createApplicant(fields = {}) {
  return backend.createDriver({fields: {driverStatus: 'pending', ...fields}});
}

function reviewId({campusId, id, name, idSubmittedAt}, decision, reviewer = admin) {
  const submission = {campusId, userId: id, name, submittedAt: idSubmittedAt};
  return backend.call(reviewer, 'reviewIdNumber', {...submission, decision});
}

function reviewDriver({campusId, id}, decision, submittedAt = backend.now) {
  const request = {campusId, userId: id, submittedAt, decision};
  return backend.call(admin, 'reviewDriverApplication', request);
}

function revokeVerification({campusId, id}) {
  return backend.call(admin, 'revokeIdVerification', {campusId, userId: id, reason: 'Impostor'});
}

function getUser({id}) {
  return backend.store.get(userPaths.user(id));
}

function getAuditEntries() {
  return backend.store.query(queryAuditEntries(backend.campus.id));
}

describe('an ID', () => {
  test('that is verified ends the surcharge of an earlier rejection', async () => {
    const student = await createPendingStudent({fields: {hasRejectedId: true}});

    await reviewId(student, APPROVE);

    expect(await getUser(student)).toMatchObject({idStatus: 'verified', hasRejectedId: false});
  });

  test('that is rejected keeps the reason and starts the guest surcharge', async () => {
    const student = await createPendingStudent();

    await reviewId(student, REJECT);

    expect(await getUser(student)).toMatchObject({
      idStatus: 'rejected',
      idRejectionReason: 'Not in our records',
      hasRejectedId: true,
    });
  });

  test('cannot be rejected without a reason', async () => {
    const call = reviewId(await createPendingStudent(), {outcome: 'reject', reason: '  '});

    await expect(call).rejects.toMatchObject({code: 'invalidRequest'});
  });

  test('decided twice notifies and audits once', async () => {
    const student = await createPendingStudent();

    await reviewId(student, APPROVE);
    await reviewId(student, APPROVE);

    expect(backend.getPushTitles(student)).toEqual(['Your ID is verified']);
    expect(await getAuditEntries()).toMatchObject([
      {adminName: 'Funke Alabi', summary: 'Verified an ID', subject: 'Ada Okafor'},
    ]);
  });

  test.each([
    ['number', {idNumber: '239999002', idSubmittedAt: 1}],
    ['name', {name: 'Bola Ojo'}],
    ['status', {idStatus: 'rejected'}],
  ])('is not verified after its %s changed', async (_field, changes) => {
    const student = await createPendingStudent();
    await backend.store.update(userPaths.user(student.id), changes);

    await expect(reviewId(student, APPROVE)).rejects.toMatchObject({code: 'submissionChanged'});
  });

  test('is not verified for a second account', async () => {
    await backend.createRider({idNumber: '239999001'});
    const claimant = await createPendingStudent({idNumber: '239 999 001'});

    await expect(reviewId(claimant, APPROVE)).rejects.toMatchObject({code: 'idVerifiedElsewhere'});
  });

  test('is verified for one account when two are decided concurrently', async () => {
    const claimants = [await createPendingStudent(), await createPendingStudent()];

    const outcomes = await collectOutcomes(claimants.map(user => reviewId(user, APPROVE)));

    expect(outcomes).toEqual(['idVerifiedElsewhere', 'ok']);
  });

  test('can be verified although another campus has the same number', async () => {
    await backend.createRider({campusId: (await backend.createCampus()).id});
    const student = await createPendingStudent();

    await reviewId(student, APPROVE);

    expect((await getUser(student)).idStatus).toBe('verified');
  });

  test('can be verified for its owner once a wrong verification is withdrawn', async () => {
    const impostor = await backend.createRider();
    const owner = await createPendingStudent();

    await revokeVerification(impostor);
    await reviewId(owner, APPROVE);

    expect((await getUser(owner)).idStatus).toBe('verified');
  });

  test('that is withdrawn takes its driver off an unstarted ride', async () => {
    const {driver, trip} = await backend.createRide('accepted');

    await revokeVerification(driver);

    expect(await backend.getTrip(trip)).toMatchObject({state: 'requested', driverId: null});
  });

  test('is not decided by the admin who owns it', async () => {
    const owner = await backend.createAdmin({idNumber: 'SS-2000', fields: {idStatus: 'pending'}});

    await expect(reviewId(owner, APPROVE, owner)).rejects.toMatchObject({code: 'ownAccountReview'});
  });
});

describe('a driver application', () => {
  test('that is approved lets the driver complete a ride', async () => {
    const applicant = await createApplicant();
    const trip = await backend.bookRide(await backend.createRider());

    await reviewDriver(applicant, APPROVE);
    await backend.driveTrip(applicant, trip, 'completed');

    expect(await backend.getBalances(applicant)).toEqual({available: 120_000, held: 0});
  });

  test('that is rejected keeps the reason and notifies the applicant', async () => {
    const applicant = await createApplicant();

    await reviewDriver(applicant, {outcome: 'reject', reason: 'Licence has expired'});

    expect((await getUser(applicant)).driverStatus).toBe('rejected');
    const vehicle = await backend.store.get(userPaths.vehicle(applicant.id));
    expect(vehicle.rejectionReason).toBe('Licence has expired');
    expect(backend.pushes).toMatchObject([{userId: applicant.id, body: 'Licence has expired'}]);
  });

  test('is not approved before the ID is verified', async () => {
    const call = reviewDriver(await createApplicant({idStatus: 'pending'}), APPROVE);

    await expect(call).rejects.toMatchObject({code: 'applicantIdNotVerified'});
  });

  test('is not approved from an earlier submission', async () => {
    const call = reviewDriver(await createApplicant(), APPROVE, backend.now - 1);

    await expect(call).rejects.toMatchObject({code: 'submissionChanged'});
  });

  test('gets one decision when two admins disagree concurrently', async () => {
    const applicant = await createApplicant();

    const outcomes = await collectOutcomes([
      reviewDriver(applicant, APPROVE),
      reviewDriver(applicant, REJECT),
    ]);

    expect(outcomes).toEqual(['ok', 'submissionChanged']);
  });
});
