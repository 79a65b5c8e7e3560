import {useState, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import type {BankAccount} from '@domain/documents/payment';
import {describeBankAccount} from '@domain/paymentRules';
import {
  Button,
  CardsSkeleton,
  Column,
  ConfirmDialog,
  FieldFrame,
  OptionCard,
  ResourceView,
} from '@/shared/design-system';
import {useAction} from '@/shared/firebase';
import {useServices} from '@/shared/services';
import {NEW_ACCOUNT_ID, type PayoutAccountForm} from '../hooks/usePayoutAccount';
import {getBankIcon} from './BankField';
import {NewAccountFields} from './NewAccountFields';

function RemoveAccountButton({account}: {account: BankAccount}): ReactElement {
  const {t} = useTranslation('wallet');
  const {server} = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const removeAccount = useAction(() => server.call('removeBankAccount', {accountId: account.id}));
  return (
    <>
      <Button variant="text" label={t('account.remove')} onPress={() => setIsConfirming(true)} />
      <ConfirmDialog
        isDestructive
        isOpen={isConfirming}
        title={t('account.removeTitle')}
        body={`${account.accountName}\n${describeBankAccount(account)}`}
        confirmLabel={t('account.removeConfirm')}
        onConfirm={removeAccount}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function PayoutAccountFields({form}: {form: PayoutAccountForm}): ReactElement {
  const {t} = useTranslation('wallet');
  const isNewAccount = form.selectedId === NEW_ACCOUNT_ID;
  return (
    <ResourceView resource={form.savedAccounts} skeleton={<CardsSkeleton heights={[76, 76]} />}>
      {savedAccounts => (
        <>
          {savedAccounts.length > 0 && (
            <FieldFrame label={t('account.sendTo')}>
              <Column gap="sm" role="radiogroup" aria-label={t('account.sendTo')}>
                {savedAccounts.map(account => (
                  <OptionCard
                    key={account.id}
                    icon={getBankIcon(account.bank)}
                    title={account.accountName}
                    subtitle={describeBankAccount(account)}
                    isSelected={account.id === form.selectedId}
                    onPress={() => form.selectAccount(account.id)}
                  />
                ))}
                <OptionCard
                  icon="plus"
                  title={t('account.another')}
                  isSelected={isNewAccount}
                  onPress={() => form.selectAccount(NEW_ACCOUNT_ID)}
                />
              </Column>
            </FieldFrame>
          )}
          {isNewAccount ? (
            <NewAccountFields form={form} />
          ) : (
            form.account && <RemoveAccountButton key={form.account.id} account={form.account} />
          )}
        </>
      )}
    </ResourceView>
  );
}
