import {useTranslation} from 'react-i18next';
import type {LedgerKind, LedgerRow, LedgerStatus} from '@domain/documents/ledger';
import {formatMoney, formatSignedMoney} from '@domain/money';
import type {ColorName, IconName, Tone} from '@/shared/design-system';
import type {walletStrings} from '@/shared/i18n/en/wallet';

export interface RowPresentation {
  title: string;
  icon: IconName;
  tone: Tone;
  amountText: string;
  amountColor: ColorName;
}

const KIND_ICONS: Record<LedgerKind, {icon: IconName; tone: Tone}> = {
  topup: {icon: 'plus', tone: 'green'},
  hold: {icon: 'lock-outline', tone: 'yellow'},
  release: {icon: 'check', tone: 'neutral'},
  refund: {icon: 'arrow-u-left-top', tone: 'blue'},
  fee: {icon: 'close', tone: 'red'},
  payout: {icon: 'cash-plus', tone: 'green'},
  withdrawal: {icon: 'bank-outline', tone: 'neutral'},
  correction: {icon: 'scale-balance', tone: 'purple'},
};

export const STATUS_TONES: Record<LedgerStatus, Tone> = {
  success: 'green',
  pending: 'yellow',
  failed: 'red',
};

function getTitleKey({kind, refType}: LedgerRow): keyof typeof walletStrings.rowTitle {
  const isTrip = refType === 'ride' || refType === 'delivery';
  if (isTrip && (kind === 'hold' || kind === 'release' || kind === 'payout')) {
    return `${kind}-${refType}`;
  }
  if (kind === 'refund' && refType === 'withdrawal') {
    return 'withdrawalRefund';
  }
  return kind === 'correction' && refType === 'topup' ? 'topupCorrection' : kind;
}

export function useRowPresenter(): (row: LedgerRow) => RowPresentation {
  const {t} = useTranslation('wallet');
  return row => {
    // Zero for a release or fee, whose money left with the hold, and for an unpaid top-up.
    const change = row.availableChange - row.debtChange;
    const isMuted = change === 0 || row.status === 'failed';
    const movementColor = change > 0 ? 'green' : 'heading';
    return {
      ...KIND_ICONS[row.kind],
      title: t(`rowTitle.${getTitleKey(row)}`),
      amountText:
        change === 0
          ? formatMoney(row.amount, row.currency)
          : formatSignedMoney(change, row.currency),
      amountColor: isMuted ? 'body' : movementColor,
    };
  };
}
