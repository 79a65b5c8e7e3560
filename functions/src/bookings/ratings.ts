import {randomUUID} from 'node:crypto';
import {bookingPaths, getBookingKey, type BookingReference} from '@domain/documents/booking';
import {campusPaths} from '@domain/documents/campus';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import {getDocumentPath} from '@domain/paths';
import {getStartOfDay} from '@domain/time';
import type {StoreTransaction} from '../core/StoreTransaction';

export interface NewRating extends BookingReference {
  fromUserId: string;
  toUserId: string;
  ratedAs: 'driver' | 'rider';
  stars: number;
  comment: string;
}

/** Records one rating per author and booking. An identical replay succeeds and changes nothing. */
export async function recordRating(
  transaction: StoreTransaction,
  rating: NewRating,
): Promise<void> {
  const {refType, refId, fromUserId, toUserId, ratedAs, stars, comment} = rating;
  const id = `${getBookingKey(rating)}-${fromUserId}`;
  const path = getDocumentPath(bookingPaths.ratings, id);
  await transaction.prefetch(path, userPaths.user(toUserId));
  const previous = await transaction.get(path);
  if (previous) {
    if (previous.stars !== stars || (previous.comment ?? '') !== comment) {
      throw new OyenkoError('alreadyRated', `Rating ${id} already exists.`);
    }
    return;
  }
  // Null when the rated user has deleted their account.
  const ratedUser = await transaction.get(userPaths.user(toUserId));
  // A random id keeps the driver from linking a comment to its trip.
  const feedbackId = ratedUser && ratedAs === 'driver' && comment !== '' ? randomUUID() : null;
  transaction.set(path, {
    id,
    refType,
    refId,
    fromUserId,
    toUserId,
    stars,
    comment: comment || null,
    feedbackId,
    createdAt: transaction.now,
  });
  if (!ratedUser) {
    return;
  }
  const summaryField = ratedAs === 'driver' ? 'driverRating' : 'riderRating';
  const {starTotal, count} = ratedUser[summaryField];
  transaction.update(userPaths.user(toUserId), {
    [summaryField]: {starTotal: starTotal + stars, count: count + 1},
  });
  if (feedbackId !== null) {
    const {timeZone} = await transaction.getRequired(campusPaths.campus(ratedUser.campusId));
    transaction.set(getDocumentPath(bookingPaths.feedback(toUserId), feedbackId), {
      id: feedbackId,
      stars,
      comment,
      dayStartAt: getStartOfDay(transaction.now, timeZone),
    });
  }
}
