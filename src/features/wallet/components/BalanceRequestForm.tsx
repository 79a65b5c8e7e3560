import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {getPaymentRowId} from '@domain/documents/ledger';
import type {BalanceRequest} from '@domain/documents/payment';
import type {MinorUnits} from '@domain/money';
import {
  AppText,
  Card,
  DiscardGuard,
  EmptyState,
  InlineNotice,
  Screen,
  SubmitButton,
} from '@/shared/design-system';
import {useAction, useRequestId} from '@/shared/firebase';
import {useFormatters} from '@/shared/formatting';
import {useAppNavigation} from '@/shared/navigation';
import {useServices} from '@/shared/services';
import {usePayoutAccount} from '../hooks/usePayoutAccount';
import {PayoutAccountFields} from './PayoutAccountFields';

function PreviousDecision({request}: {request: BalanceRequest}): ReactElement | null {
  const {t} = useTranslation('wallet');
  const navigation = useAppNavigation();
  if (request.rejectionReason !== null) {
    return (
      <InlineNotice
        tone="orange"
        title={t('balanceRequest.rejectedSummary')}
        text={request.rejectionReason}
      />
    );
  }
  if (request.withdrawalId === null) {
    return null;
  }
  const rowId = getPaymentRowId('withdrawal', request.withdrawalId);
  const action = {
    label: t('balanceRequest.view'),
    onPress: () => navigation.navigate('Transaction', {rowId}),
  };
  return (
    <InlineNotice
      tone="green"
      icon="check-circle-outline"
      text={t('balanceRequest.paid')}
      action={action}
    />
  );
}

interface BalanceRequestFormProps {
  available: MinorUnits;
  previousRequest: BalanceRequest | null;
}

export function BalanceRequestForm({
  available,
  previousRequest,
}: BalanceRequestFormProps): ReactElement {
  const {t} = useTranslation('wallet');
  const {server} = useServices();
  const amount = useFormatters().formatAmount(available);
  const accountForm = usePayoutAccount();
  const {account} = accountForm;
  const [requestId] = useRequestId();
  const submit = useAction((accountId: string) =>
    server.call('requestBalancePayout', {requestId, accountId}),
  );
  const footer = (
    <SubmitButton
      label={t('balanceRequest.submit', {amount})}
      disabledReason={account === null ? t('account.required') : undefined}
      footnote={t('account.recipient', {name: account?.accountName})}
      error={submit.error}
      isPending={submit.isPending}
      onPress={() => account && submit.run(account.id)}
    />
  );
  return (
    <Screen isPlain title={t('balanceRequest.title')} footer={available > 0 && footer}>
      {previousRequest && <PreviousDecision request={previousRequest} />}
      {available === 0 ? (
        <EmptyState
          icon="wallet-outline"
          title={t('balanceRequest.emptyTitle')}
          body={t('balanceRequest.emptyBody')}
        />
      ) : (
        <>
          <Card gap="xs">
            <AppText variant="caption">{t('available')}</AppText>
            <AppText variant="pageTitle">{amount}</AppText>
            <AppText>{t('balanceRequest.explanation')}</AppText>
          </Card>
          <PayoutAccountFields form={accountForm} />
          <DiscardGuard hasUnsavedInput={accountForm.numberText !== ''} />
        </>
      )}
    </Screen>
  );
}
