import {campusPaths, toLandmarkSummary, type LandmarkSummary} from '@domain/documents/campus';
import {OyenkoError} from '@domain/errors';
import type {StoreTransaction} from '../core/StoreTransaction';

export async function loadActiveLandmark(
  transaction: StoreTransaction,
  campusId: string,
  landmarkId: string,
): Promise<LandmarkSummary> {
  const landmark = await transaction.get(campusPaths.landmark(campusId, landmarkId));
  if (!landmark?.isActive) {
    throw new OyenkoError('landmarkUnavailable', `Landmark ${landmarkId} is missing or inactive.`);
  }
  return toLandmarkSummary(landmark);
}
