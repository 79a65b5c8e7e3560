import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ledgerPaths, type LedgerRow} from '@domain/documents/ledger';
import {formatReferenceCode} from '@domain/referenceCode';
import {useDependencies} from '@/di';
import {useAccount} from '@/shared/account';
import {CardsSkeleton, ErrorNotice, IconButton, ResourceView, Screen} from '@/shared/design-system';
import {useAction, useDocument} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import type {ScreenProps} from '@/shared/navigation';
import {TopupCheckButton} from '../components/TopupCheckButton';
import {TransactionDetail} from '../components/TransactionDetail';
import {useRowPresenter} from '../hooks/useRowPresenter';
import {useTopupVerification} from '../hooks/useTopup';

export function TransactionScreen({route}: ScreenProps<'Transaction'>): ReactElement {
  const {t} = useTranslation('wallet');
  const {system} = useDependencies();
  const {formatAmount, formatDate, formatTime} = useFormatters();
  const presentRow = useRowPresenter();
  const rowResource = useDocument(ledgerPaths.row(useAccount().user.id, route.params.rowId));
  const row = rowResource.data;
  const isPendingTopup = row?.kind === 'topup' && row.status === 'pending';
  const verify = useTopupVerification(row?.refId);

  // The receipt goes to other people, so it omits the balance.
  const shareReceipt = useAction((sharedRow: LedgerRow) =>
    system.shareText(
      t('detail.receipt', {
        title: presentRow(sharedRow).title,
        amount: formatAmount(sharedRow.amount),
        description: sharedRow.description,
        status: t(`status.${sharedRow.status}`),
        date: `${formatDate(sharedRow.createdAt)}, ${formatTime(sharedRow.createdAt)}`,
        reference: sharedRow.gatewayRef ?? formatReferenceCode(sharedRow.refId),
      }),
    ),
  );

  return (
    <Screen
      title={t('detail.title')}
      headerAction={
        row && (
          <IconButton
            icon="share-variant-outline"
            label={t('detail.share')}
            onPress={() => shareReceipt.run(row)}
          />
        )
      }
      footer={isPendingTopup && <TopupCheckButton verify={verify} />}>
      <ErrorNotice error={shareReceipt.error} />
      <ResourceView resource={rowResource} skeleton={<CardsSkeleton heights={[170, 200, 150]} />}>
        {loadedRow => <TransactionDetail row={loadedRow} />}
      </ResourceView>
    </Screen>
  );
}
