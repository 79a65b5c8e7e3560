import type {LedgerReferenceType} from '@domain/documents/ledger';
import type {IconName, Tone} from '../design-system';

/** The icon tile of each kind of booking or payment. */
export const REFERENCE_TILES: Record<LedgerReferenceType, {icon: IconName; tone: Tone}> = {
  ride: {icon: 'rickshaw', tone: 'green'},
  delivery: {icon: 'package-variant-closed', tone: 'orange'},
  seat: {icon: 'bus-side', tone: 'blue'},
  topup: {icon: 'plus', tone: 'green'},
  withdrawal: {icon: 'bank-outline', tone: 'neutral'},
};
