import {bookingPaths, getBookingKey, type ActivityEntry} from '@domain/documents/booking';
import {getDocumentPath} from '@domain/paths';
import type {StoreTransaction} from '../core/StoreTransaction';

export function writeActivityEntry(
  transaction: StoreTransaction,
  userId: string,
  entry: Omit<ActivityEntry, 'id'>,
): void {
  const id = getBookingKey(entry);
  transaction.set(getDocumentPath(bookingPaths.activity(userId), id), {...entry, id});
}
