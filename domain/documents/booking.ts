import type {MinorUnits} from '../money';
import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import type {PaymentMethod} from './trip';

/** The things that a user books and pays for. */
export const BOOKING_TYPES = ['ride', 'delivery', 'seat'] as const;
export type BookingType = (typeof BOOKING_TYPES)[number];

export interface BookingReference {
  refType: BookingType;
  refId: string;
}

/** The id of a booking's hold, activity entry and dispute. */
export function getBookingKey({refType, refId}: {refType: string; refId: string}): string {
  return `${refType}-${refId}`;
}

/** One row of the Activity tab. The server rewrites it when the booking's status changes. */
export interface ActivityEntry extends BookingReference {
  id: string;
  product: 'shared' | 'charter' | 'delivery' | 'intercity' | 'shuttle';
  origin: string;
  destination: string;
  status: 'active' | 'completed' | 'cancelled' | 'expired' | 'disputed';
  /** What the user owes while the booking is active, and what they paid once it has ended. */
  amount: MinorUnits;
  paymentMethod: PaymentMethod;
  /** The scheduled departure of a seat booking. */
  departAt: EpochMs | null;
  createdAt: EpochMs;
}

/** One fare or fee that a driver earned. */
export interface EarningEntry extends BookingReference {
  id: string;
  kind: 'fare' | 'fee';
  description: string;
  amount: MinorUnits;
  paymentMethod: PaymentMethod;
  createdAt: EpochMs;
}

/** A driver's totals for one day in the campus's time zone. */
export interface DailyEarnings {
  id: string;
  dayStartAt: EpochMs;
  walletAmount: MinorUnits;
  cashAmount: MinorUnits;
  tripCount: number;
}

/** A rating as the rated driver sees it: without the author, the trip or the exact time. */
export interface DriverFeedback {
  id: string;
  stars: number;
  comment: string;
  dayStartAt: EpochMs;
}

/** Server only. */
export interface BookingRating extends BookingReference {
  id: string;
  fromUserId: string;
  toUserId: string;
  stars: number;
  comment: string | null;
  feedbackId: string | null;
  createdAt: EpochMs;
}

export const bookingPaths = {
  activity: (userId: string): CollectionPath<ActivityEntry> => `users/${userId}/activity`,
  earnings: (driverId: string): CollectionPath<EarningEntry> => `users/${driverId}/earnings`,
  earningDays: (driverId: string): CollectionPath<DailyEarnings> => `users/${driverId}/earningDays`,
  earningDay: (driverId: string, dayStartAt: EpochMs): DocumentPath<DailyEarnings> =>
    `users/${driverId}/earningDays/${dayStartAt}`,
  feedback: (driverId: string): CollectionPath<DriverFeedback> => `users/${driverId}/feedback`,
  ratings: 'ratings' as CollectionPath<BookingRating>,
};
