import type {LandmarkSettings} from '@domain/campusRules';
import {campusPaths, type Campus, type Landmark} from '@domain/documents/campus';
import type {LatLng} from '@domain/geography';
import {MAX_LANDMARKS_PER_CAMPUS, queryLandmarks} from '@domain/queries/campuses';
import {toSearchKey} from '@domain/text';
import {OPERATOR, writeAuditEntry} from '../audit/auditLog';
import type {DocumentStore} from '../core/DocumentStore';
import type {StoreTransaction} from '../core/StoreTransaction';
import type {CampusSettings} from './campusSchemas';
import {assertCampusNameUnused, writeCampus} from './writeCampus';

export interface CampusImport {
  settings: CampusSettings;
  landmarks: LandmarkSettings[];
}

function getBoundsCenter(points: LatLng[]): LatLng {
  const getMidpoint = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  return {
    lat: getMidpoint(points.map(point => point.lat)),
    lng: getMidpoint(points.map(point => point.lng)),
  };
}

/** `Yɛboah Hall` → `yeboah-hall`. Ids are ASCII, so any other letter becomes its code point. */
function createLandmarkId(name: string): string {
  return toSearchKey(name)
    .replaceAll(' ', '-')
    .replace(/[^a-z0-9-]/gu, letter => letter.codePointAt(0)!.toString(36))
    .slice(0, 128);
}

function findStoredLandmark(storedLandmarks: Landmark[], name: string): Landmark | undefined {
  return (
    storedLandmarks.find(stored => toSearchKey(stored.name) === toSearchKey(name)) ??
    storedLandmarks.find(stored => stored.id === createLandmarkId(name))
  );
}

async function writeImportedCampus(
  transaction: StoreTransaction,
  {settings, landmarks}: CampusImport,
): Promise<Campus> {
  const campusId = settings.id;
  const previous = await transaction.get(campusPaths.campus(campusId));
  const storedLandmarks = previous ? await transaction.query(queryLandmarks(campusId)) : [];
  const landmarkIds = new Set(storedLandmarks.map(stored => stored.id));
  for (const landmark of landmarks) {
    const stored = findStoredLandmark(storedLandmarks, landmark.name);
    const {id, isActive} = stored ?? {id: createLandmarkId(landmark.name), isActive: true};
    landmarkIds.add(id);
    transaction.set(campusPaths.landmark(campusId, id), {...landmark, id, campusId, isActive});
  }
  if (landmarkIds.size > MAX_LANDMARKS_PER_CAMPUS) {
    throw new Error(
      `Campus ${campusId} would have ${landmarkIds.size} landmarks; the limit is ${MAX_LANDMARKS_PER_CAMPUS}.`,
    );
  }
  return writeCampus(transaction, {
    ...settings,
    center: getBoundsCenter(landmarks),
    landmarksVersion: (previous?.landmarksVersion ?? 0) + 1,
  });
}

/** Creates or replaces a campus and the listed landmarks, without an audit entry. */
export function saveImportedCampus(
  store: DocumentStore,
  campusImport: CampusImport,
): Promise<Campus> {
  return store.runTransaction(transaction => writeImportedCampus(transaction, campusImport));
}

/** The operator's import: audited, and atomic across all of `campusImports`. */
export function saveOperatorImport(
  store: DocumentStore,
  campusImports: CampusImport[],
  {canReplace}: {canReplace: boolean},
): Promise<void> {
  return store.runTransaction(async transaction => {
    for (const campusImport of campusImports) {
      const {id, name} = campusImport.settings;
      if (!canReplace && (await transaction.get(campusPaths.campus(id)))) {
        throw new Error(`Campus ${id} exists. Pass --replace to overwrite its settings and fares.`);
      }
      await assertCampusNameUnused(transaction, {id, name});
      await writeImportedCampus(transaction, campusImport);
      writeAuditEntry(transaction, OPERATOR, {
        campusId: id,
        category: 'campus',
        summary: 'Imported the campus',
        subject: name,
        subjectUserId: null,
        reason: null,
      });
    }
  });
}
