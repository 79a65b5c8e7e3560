import type {Currency, MinorUnits} from '../money';
import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import type {BookingReference} from './booking';

export type DisputeCause = 'report' | 'cashNotPaid' | 'pinLockout' | 'completionTimeout';

/** One case per booking. It holds no report text, because both parties can read it. */
export interface Dispute extends BookingReference {
  id: string;
  campusId: string;
  payerId: string;
  driverId: string | null;
  description: string;
  currency: Currency;
  amount: MinorUnits;
  cause: DisputeCause;
  status: 'open' | 'decided';
  createdAt: EpochMs;
}

export const disputePaths = {
  disputes: 'disputes' as CollectionPath<Dispute>,
  dispute: (disputeId: string): DocumentPath<Dispute> => `disputes/${disputeId}`,
};
