import {isDeepStrictEqual} from 'node:util';
import type {CallableRequest} from '@domain/callables';
import {
  CAMPUS_RADIUS_KM,
  createFieldError,
  isOnCampus,
  validateLandmark,
  type CampusDetails,
} from '@domain/campusRules';
import {campusPaths, type Campus, type Landmark, type Tariff} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {formatMoney} from '@domain/money';
import {MAX_LANDMARKS_PER_CAMPUS, queryLandmarks} from '@domain/queries/campuses';
import {writeAuditEntry} from '../audit/auditLog';
import type {ServerDependencies} from '../core/dependencies';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {assertCampusNameUnused, throwFirstError, writeCampus} from './writeCampus';

const DETAIL_LABELS: Record<keyof CampusDetails, string> = {
  name: 'Name',
  shortName: 'Short name',
  city: 'City',
  countryCode: 'Country',
  center: 'Centre',
  idRegex: 'Matric number pattern',
  staffIdRegex: 'Staff ID pattern',
  idExample: 'Example matric number',
  securityPhone: 'Security telephone',
  roadDistanceFactor: 'Road distance factor',
};

const TARIFF_LABELS: Record<keyof Tariff, string> = {
  baseFare: 'Base fare',
  perKmFare: 'Per kilometre',
  charterMultiplier: 'Charter multiplier',
  guestSurchargePct: 'Guest surcharge',
  urgentSurcharge: 'Urgent surcharge',
  cancellationFee: 'Cancellation fee',
  cashRoundingUnit: 'Cash rounding',
};

function findChangedFields<T extends object>(before: NoInfer<T>, after: T): (keyof T)[] {
  const fields = Object.keys(after) as (keyof T)[];
  return fields.filter(field => !isDeepStrictEqual(before[field], after[field]));
}

function writeCampusAudit(
  transaction: StoreTransaction,
  admin: Caller,
  campusId: string,
  summary: string,
  subject: string,
): void {
  const details = {campusId, summary, subject, subjectUserId: null, reason: null};
  writeAuditEntry(transaction, admin.user, {...details, category: 'campus'});
}

export function createCampus(
  {store}: ServerDependencies,
  admin: Caller,
  {newCampusId: id, details, tariff}: CallableRequest<'createCampus'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const {campusIds} = await transaction.getRequired(userPaths.adminGrant(admin.userId));
    if (await transaction.get(campusPaths.campus(id))) {
      if (campusIds.includes(id)) {
        return;
      }
      throw new OyenkoError('permissionDenied', `Campus ${id} exists and has other admins.`);
    }
    await assertCampusNameUnused(transaction, {id, name: details.name});
    await writeCampus(transaction, {...details, id, tariff, landmarksVersion: 1});
    transaction.update(userPaths.adminGrant(admin.userId), {campusIds: [...campusIds, id]});
    writeCampusAudit(transaction, admin, id, 'Created the campus', details.name);
  });
}

async function assertLandmarksOnCampus(
  transaction: StoreTransaction,
  {id, center}: Campus,
): Promise<void> {
  const landmarks = await transaction.query(queryLandmarks(id));
  const outlier = landmarks.find(landmark => landmark.isActive && !isOnCampus(landmark, center));
  if (outlier) {
    const reason = `are over ${CAMPUS_RADIUS_KM} km from landmark ${outlier.id}`;
    throw createFieldError('centerFarFromLandmarks', 'coordinates', center, reason, {
      name: outlier.name,
    });
  }
}

export function updateCampus(
  {store}: ServerDependencies,
  admin: Caller,
  {campusId, details}: CallableRequest<'updateCampus'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const previous = await transaction.getRequired(campusPaths.campus(campusId));
    const changedFields = findChangedFields(previous, details);
    if (changedFields.length === 0) {
      return;
    }
    const campus = await writeCampus(transaction, {...previous, ...details});
    if (changedFields.includes('name')) {
      await assertCampusNameUnused(transaction, campus);
    }
    if (changedFields.includes('center')) {
      await assertLandmarksOnCampus(transaction, campus);
    }
    const subject = changedFields.map(field => DETAIL_LABELS[field]).join(', ');
    writeCampusAudit(transaction, admin, campusId, 'Changed the campus settings', subject);
  });
}

function formatTariffValue({tariff, currency}: Campus, field: keyof Tariff): string {
  switch (field) {
    case 'charterMultiplier':
      return `×${tariff[field]}`;
    case 'guestSurchargePct':
      return `${tariff[field]}%`;
    default:
      return formatMoney(tariff[field], currency);
  }
}

export function updateTariff(
  {store}: ServerDependencies,
  admin: Caller,
  {campusId, tariff}: CallableRequest<'updateTariff'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const previous = await transaction.getRequired(campusPaths.campus(campusId));
    const changedFields = findChangedFields(previous.tariff, tariff);
    if (changedFields.length === 0) {
      return;
    }
    const campus = await writeCampus(transaction, {...previous, tariff});
    const changes = changedFields.map(
      field =>
        `${TARIFF_LABELS[field]} ${formatTariffValue(previous, field)} → ${formatTariffValue(campus, field)}`,
    );
    writeCampusAudit(transaction, admin, campusId, 'Changed the fares', changes.join(', '));
  });
}

function describeLandmarkChange(previous: Landmark | undefined, landmark: Landmark): string {
  if (previous === undefined) {
    return 'Added a landmark';
  }
  if (previous.isActive === landmark.isActive) {
    return 'Edited a landmark';
  }
  return landmark.isActive ? 'Reactivated a landmark' : 'Deactivated a landmark';
}

export function saveLandmark(
  {store}: ServerDependencies,
  admin: Caller,
  {campusId, landmarkId: id, landmark: fields}: CallableRequest<'saveLandmark'>,
): Promise<void> {
  return store.runTransaction(async transaction => {
    const campus = await transaction.getRequired(campusPaths.campus(campusId));
    const landmarks = await transaction.query(queryLandmarks(campusId));
    const previous = landmarks.find(stored => stored.id === id);
    const otherLandmarks = landmarks.filter(stored => stored.id !== id);
    const landmark = {...fields, id, campusId};
    if (previous && findChangedFields(previous, landmark).length === 0) {
      return;
    }
    if (otherLandmarks.length >= MAX_LANDMARKS_PER_CAMPUS) {
      const message = `Campus ${campusId} has ${MAX_LANDMARKS_PER_CAMPUS} landmarks.`;
      throw new OyenkoError('tooManyLandmarks', message, {max: MAX_LANDMARKS_PER_CAMPUS});
    }
    throwFirstError(validateLandmark(landmark, campus.center, otherLandmarks));
    transaction.set(campusPaths.landmark(campusId, id), landmark);
    transaction.update(campusPaths.campus(campusId), {
      landmarksVersion: campus.landmarksVersion + 1,
      updatedAt: transaction.now,
    });
    const summary = describeLandmarkChange(previous, landmark);
    writeCampusAudit(transaction, admin, campusId, summary, landmark.name);
  });
}
