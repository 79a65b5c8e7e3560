import {bookingPaths, getBookingKey, type EarningEntry} from '@domain/documents/booking';
import {campusPaths} from '@domain/documents/campus';
import {getDocumentPath} from '@domain/paths';
import {getStartOfDay} from '@domain/time';
import type {StoreTransaction} from '../core/StoreTransaction';

/**
 * Sets what a driver earned from one booking. A later call for the same booking replaces the amount
 * and corrects the totals of the original day.
 */
export async function recordEarning(
  transaction: StoreTransaction,
  driverId: string,
  campusId: string,
  earning: Omit<EarningEntry, 'id' | 'createdAt'>,
): Promise<void> {
  const id = getBookingKey(earning);
  const entryPath = getDocumentPath(bookingPaths.earnings(driverId), id);
  await transaction.prefetch(entryPath, campusPaths.campus(campusId));
  const previous = await transaction.get(entryPath);
  const {timeZone} = await transaction.getRequired(campusPaths.campus(campusId));
  const createdAt = previous?.createdAt ?? transaction.now;
  const dayStartAt = getStartOfDay(createdAt, timeZone);
  const dayPath = bookingPaths.earningDay(driverId, dayStartAt);
  const day = (await transaction.get(dayPath)) ?? {
    id: String(dayStartAt),
    dayStartAt,
    walletAmount: 0,
    cashAmount: 0,
    tripCount: 0,
  };
  const totalField = earning.paymentMethod === 'wallet' ? 'walletAmount' : 'cashAmount';
  transaction.set(entryPath, {...earning, id, createdAt});
  transaction.set(dayPath, {
    ...day,
    [totalField]: day[totalField] + earning.amount - (previous?.amount ?? 0),
    tripCount: day.tripCount + (previous === null && earning.kind === 'fare' ? 1 : 0),
  });
}
