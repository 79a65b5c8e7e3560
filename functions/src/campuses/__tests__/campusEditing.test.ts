import {campusPaths} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import {queryAuditEntries} from '@domain/queries/admin';
import {backend, setUpBackend} from '../../../../dev/testing/handlerBackend';

setUpBackend();

const IBADAN = {
  name: 'University of Ibadan',
  shortName: 'UI',
  city: 'Ibadan',
  countryCode: 'NG',
  center: {lat: 7.4443, lng: 3.8995},
  idRegex: '\\d{6}',
  staffIdRegex: '[A-Z]\\d{4}',
  idExample: '229901',
  securityPhone: null,
  roadDistanceFactor: 1.4,
};
const IN_GHANA = {countryCode: 'GH', center: {lat: 5.1155, lng: -1.2909}};
const KIOSK = {
  name: 'Lagoon Front',
  category: 'venue',
  aliases: [],
  lat: 6.5211,
  lng: 3.4001,
  isPopular: false,
  isActive: true,
};

let admin;
beforeEach(async () => {
  admin = await backend.createAdmin();
});

function getCampus(campusId = backend.campus.id) {
  return backend.store.get(campusPaths.campus(campusId));
}

function createCampus({newCampusId = 'ibadan', ...details} = {}) {
  const {id: campusId, tariff} = backend.campus;
  return backend.call(admin, 'createCampus', {
    campusId,
    newCampusId,
    details: {...IBADAN, ...details},
    tariff: {...tariff, baseFare: 15_000},
  });
}

function updateCampus(changes, {id: campusId, center, name} = backend.campus) {
  const details = {...IBADAN, center, name, ...changes};
  return backend.call(admin, 'updateCampus', {campusId, details});
}

function updateTariff(changes) {
  const {id: campusId, tariff} = backend.campus;
  return backend.call(admin, 'updateTariff', {campusId, tariff: {...tariff, ...changes}});
}

function saveLandmark(changes = {}, landmarkId = 'lagoon') {
  const landmark = {...KIOSK, ...changes};
  return backend.call(admin, 'saveLandmark', {campusId: backend.campus.id, landmarkId, landmark});
}

describe('a new campus', () => {
  test('takes its currency and time zone from its country', async () => {
    await createCampus(IN_GHANA);

    expect(await getCampus('ibadan')).toMatchObject({currency: 'GHS', timeZone: 'Africa/Accra'});
  });

  test('joins its creator’s grant once, also on a replay', async () => {
    await createCampus();
    await createCampus();

    const grant = await backend.store.get(userPaths.adminGrant(admin.id));
    expect(grant.campusIds).toEqual([backend.campus.id, 'ibadan']);
  });

  test('cannot take the id of another admin’s campus', async () => {
    const {id: newCampusId} = await backend.createCampus();

    await expect(createCampus({newCampusId})).rejects.toMatchObject({code: 'permissionDenied'});
  });

  test('cannot take another campus’s name', async () => {
    const call = createCampus({name: backend.campus.name});

    await expect(call).rejects.toMatchObject({code: 'campusNameTaken'});
  });
});

describe('campus settings', () => {
  test.each([
    [{idRegex: '[0-9'}, 'patternInvalid', 'idRegex'],
    [{idRegex: '(\\d+)+X', idExample: '1'.repeat(40)}, 'patternTooSlow', 'idRegex'],
    [{staffIdRegex: '([A-Z]*)*1'}, 'patternTooSlow', 'staffIdRegex'],
    [{idExample: 'ABC'}, 'idExampleMismatch', 'idExample'],
    [{securityPhone: 'ask at the gate'}, 'securityPhoneInvalid', 'securityPhone'],
    [{roadDistanceFactor: 14}, 'settingOutOfRange', 'roadDistanceFactor'],
    [{center: {lat: 3.39, lng: 6.51}}, 'coordinatesSwapped', 'coordinates'],
    [{center: {lat: 51.5, lng: -0.12}}, 'coordinatesOutsideCountry', 'coordinates'],
    [{center: IBADAN.center}, 'centerFarFromLandmarks', 'coordinates'],
  ])('refuse %j with %s', async (changes, code, field) => {
    await expect(updateCampus(changes)).rejects.toMatchObject({code, details: {field}});
  });

  test('store the security telephone in a form that can be dialled', async () => {
    await updateCampus({securityPhone: '+234 (0) 802-123-4567'});

    expect((await getCampus()).securityPhone).toBe('+2348021234567');
  });

  test('keep the currency once a wallet exists', async () => {
    await expect(updateCampus(IN_GHANA)).rejects.toMatchObject({code: 'currencyLocked'});
  });

  test('change the currency while no wallet exists', async () => {
    await createCampus();

    await updateCampus(IN_GHANA, await getCampus('ibadan'));

    expect((await getCampus('ibadan')).currency).toBe('GHS');
  });
});

describe('a tariff', () => {
  test.each([
    [{perKmFare: -100}, 'settingOutOfRange'],
    [{baseFare: 0}, 'settingOutOfRange'],
    [{charterMultiplier: 0.5}, 'settingOutOfRange'],
    [{cashRoundingUnit: 0}, 'settingOutOfRange'],
    [{cancellationFee: 50.5}, 'settingNotWhole'],
  ])('refuses %j with %s', async (changes, code) => {
    const [field] = Object.keys(changes);

    await expect(updateTariff(changes)).rejects.toMatchObject({code, details: {field}});
  });

  test('prices new rides', async () => {
    await updateTariff({baseFare: 70_000});

    const {trip} = await backend.createRide('requested');

    expect((await backend.getTrip(trip)).fare.total).toBe(140_000);
  });

  test('leaves a booked ride at its fare', async () => {
    const {driver, trip} = await backend.createRide('accepted');

    await updateTariff({baseFare: 70_000});
    await backend.driveTrip(driver, trip, 'completed');

    expect((await backend.getBalances(driver)).available).toBe(120_000);
  });

  test('is audited with the old and new values', async () => {
    await updateTariff({baseFare: 70_000, guestSurchargePct: 25});

    expect(await backend.store.query(queryAuditEntries(backend.campus.id))).toMatchObject([
      {subject: 'Base fare ₦600 → ₦700, Guest surcharge 20% → 25%'},
    ]);
  });
});

describe('a landmark', () => {
  test('increases landmarksVersion once, also on a replay', async () => {
    await saveLandmark();
    await saveLandmark();

    expect((await getCampus()).landmarksVersion).toBe(2);
  });

  test.each([
    [{lat: 3.4001, lng: 6.5211}, 'coordinatesSwapped'],
    [{lng: -3.4001}, 'coordinatesWrongSign'],
    [{lat: 7.5211}, 'coordinatesOffCampus'],
    [{name: 'MAIN  gate'}, 'landmarkNameTaken'],
    [{name: '???'}, 'settingMissing'],
  ])('refuses %j with %s', async (changes, code) => {
    await expect(saveLandmark(changes)).rejects.toMatchObject({code});
  });

  test('that is deactivated cannot be booked', async () => {
    await saveLandmark({name: 'New Hall', isActive: false}, 'new-hall');

    await expect(backend.createRide('requested')).rejects.toMatchObject({
      code: 'landmarkUnavailable',
    });
  });

  test('that is edited stays unchanged in a booked ride', async () => {
    const {trip} = await backend.createRide('accepted');

    await saveLandmark({name: 'Old Hall'}, 'new-hall');

    expect((await backend.getTrip(trip)).pickup).toMatchObject({name: 'New Hall', lat: 6.51983});
  });
});
