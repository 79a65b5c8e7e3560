import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {ledgerPaths} from '@domain/documents/ledger';
import type {BalanceRequest} from '@domain/documents/payment';
import {formatMoney} from '@domain/money';
import {useAccount} from '@/shared/account';
import {
  Avatar,
  Button,
  Card,
  ConfirmDialog,
  InlineNotice,
  ListRow,
  Row,
} from '@/shared/design-system';
import {useAction, useDocument} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useServices} from '@/shared/services';
import {GATEWAY_CALL_TIMEOUT_MS} from '../data/timeouts';
import {AdminNoteDialog} from './AdminNoteDialog';
import {PayoutAccountDetails} from './PayoutAccountDetails';

export function BalanceRequestCard({request}: {request: BalanceRequest}): ReactElement {
  const {id: userId, campusId, requestId, userName: name} = request;
  const {t} = useTranslation(['wallet', 'errors']);
  const {server} = useServices();
  const {formatDayAndTime} = useFormatters();
  const isOwnRequest = useAccount().user.id === userId;
  const wallet = useDocument(ledgerPaths.wallet(userId)).data;
  const [dialog, setDialog] = useState<'pay' | 'reject' | null>(null);

  const reference = {campusId, userId, requestId};
  const expectedAmount = wallet?.available ?? 0;
  const amount = wallet ? formatMoney(wallet.available, wallet.currency) : undefined;
  const payRequest = useAction(() =>
    server.call('payBalanceRequest', {...reference, expectedAmount}, GATEWAY_CALL_TIMEOUT_MS),
  );
  return (
    <Card gap="sm">
      <ListRow
        leading={<Avatar name={name} size={40} />}
        title={name}
        subtitle={formatDayAndTime(request.createdAt)}
        value={amount}
      />
      <PayoutAccountDetails account={request.account} />
      {isOwnRequest ? (
        <InlineNotice text={t('admin.ownCase')} />
      ) : (
        <Row gap="sm" align="stretch">
          <Button
            isCompact
            flex={1}
            variant="secondaryDanger"
            label={t('admin.reject')}
            onPress={() => setDialog('reject')}
          />
          <Button
            isCompact
            flex={1}
            label={t('admin.pay')}
            isDisabled={!wallet}
            onPress={() => setDialog('pay')}
          />
        </Row>
      )}
      <ConfirmDialog
        isOpen={dialog === 'pay'}
        title={t('admin.payTitle', {amount})}
        body={t('admin.payBody', {name})}
        confirmLabel={t('admin.payConfirm', {amount})}
        disabledReason={expectedAmount === 0 ? t('errors:noAvailableBalance') : undefined}
        onConfirm={payRequest}
        onClose={() => setDialog(null)}>
        <PayoutAccountDetails account={request.account} />
      </ConfirmDialog>
      <AdminNoteDialog
        isDestructive
        isOpen={dialog === 'reject'}
        title={t('admin.rejectTitle')}
        label={t('admin.reason')}
        hint={t('admin.reasonHint', {name})}
        confirmLabel={t('admin.rejectConfirm')}
        onSubmit={reason => server.call('rejectBalanceRequest', {...reference, reason})}
        onClose={() => setDialog(null)}
      />
    </Card>
  );
}
