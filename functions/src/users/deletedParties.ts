import {DELETED_USER_NAME} from '@domain/documents/accountDeletion';
import type {DriverSummary, PartySummary} from '@domain/documents/user';

/** Replaces a deleted user's summary in the bookings that remain. */
export const DELETED_PARTY: PartySummary = {
  name: DELETED_USER_NAME,
  rating: {starTotal: 0, count: 0},
};

export function anonymizeDriver(driver: DriverSummary | null): DriverSummary | null {
  return driver && {...DELETED_PARTY, vehicle: {...driver.vehicle, plate: ''}};
}
