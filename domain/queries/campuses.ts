import {campusPaths, type Campus, type Landmark} from '../documents/campus';
import type {QuerySpec} from '../querySpec';

export const MAX_LANDMARKS_PER_CAMPUS = 300;

export function queryCampuses(): QuerySpec<Campus> {
  return {collection: campusPaths.campuses, orderBy: ['name', 'asc'], limit: 200};
}

export function queryLandmarks(campusId: string): QuerySpec<Landmark> {
  return {
    collection: campusPaths.landmarks(campusId),
    orderBy: ['name', 'asc'],
    limit: MAX_LANDMARKS_PER_CAMPUS,
  };
}
