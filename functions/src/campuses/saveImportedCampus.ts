import {campusPaths, COUNTRY_SETTINGS, type Campus} from '@domain/documents/campus';
import {toSearchKey} from '@domain/text';
import type {DocumentStore} from '../core/DocumentStore';
import type {CampusSettings, LandmarkSettings} from './campusSchemas';

export interface CampusImport {
  settings: CampusSettings;
  landmarks: LandmarkSettings[];
}

function getMidpoint(values: number[]): number {
  return (Math.min(...values) + Math.max(...values)) / 2;
}

/** Creates or replaces a campus and the listed landmarks. A landmark's id comes from its name. */
export function saveImportedCampus(
  store: DocumentStore,
  {settings, landmarks}: CampusImport,
): Promise<Campus> {
  return store.runTransaction(async transaction => {
    const previous = await transaction.get(campusPaths.campus(settings.id));
    const {currency, timeZone} = COUNTRY_SETTINGS[settings.countryCode];
    if (previous && previous.currency !== currency) {
      throw new Error(`Campus ${settings.id} uses ${previous.currency}; the file has ${currency}.`);
    }
    const campus = {
      ...settings,
      currency,
      timeZone,
      center: {
        lat: getMidpoint(landmarks.map(landmark => landmark.lat)),
        lng: getMidpoint(landmarks.map(landmark => landmark.lng)),
      },
      landmarksVersion: (previous?.landmarksVersion ?? 0) + 1,
      updatedAt: transaction.now,
    };
    transaction.set(campusPaths.campus(campus.id), campus);
    for (const landmark of landmarks) {
      const id = toSearchKey(landmark.name).replaceAll(' ', '-');
      const path = campusPaths.landmark(campus.id, id);
      transaction.set(path, {...landmark, id, campusId: campus.id, isActive: true});
    }
    return campus;
  });
}
