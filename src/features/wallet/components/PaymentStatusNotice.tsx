import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {LedgerRow} from '@domain/documents/ledger';
import {paymentPaths} from '@domain/documents/payment';
import {InlineNotice} from '@/shared/design-system';
import {useDocument} from '@/shared/firebase';

/** Explains a pending top-up or withdrawal, or a failed top-up. Renders nothing for other rows. */
export function PaymentStatusNotice({row}: {row: LedgerRow}): ReactElement | null {
  const {t} = useTranslation('wallet');
  const isFailedTopup = row.kind === 'topup' && row.status === 'failed';
  const failure = useDocument(isFailedTopup ? paymentPaths.topup(row.refId) : null).data?.failure;
  if (row.status === 'pending') {
    const text = t(row.kind === 'topup' ? 'topup.pendingBody' : 'detail.withdrawalPending');
    return <InlineNotice tone="yellow" icon="clock-outline" text={text} />;
  }
  return failure ? <InlineNotice text={t(`topup.failure.${failure}`)} /> : null;
}
