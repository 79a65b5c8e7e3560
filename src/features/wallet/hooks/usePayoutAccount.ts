import {useState} from 'react';
import type {Bank, BankAccount} from '@domain/documents/payment';
import {
  getAccountNumberFormat,
  parseAccountNumber,
  type AccountNumberFormat,
} from '@domain/paymentRules';
import {querySavedBankAccounts} from '@domain/queries/payments';
import {useAccount} from '@/shared/account';
import {useQuery, useServerData, type Resource} from '@/shared/firebase';
import {useIsTyping} from './useIsTyping';

export const NEW_ACCOUNT_ID = 'new';

export interface PayoutAccountForm {
  savedAccounts: Resource<BankAccount[]>;
  /** A saved account's id, or `NEW_ACCOUNT_ID`. */
  selectedId: string;
  selectAccount(accountId: string): void;
  bank: Bank | null;
  setBank(bank: Bank): void;
  numberText: string;
  setNumberText(text: string): void;
  format: AccountNumberFormat;
  isNumberComplete: boolean;
  lookup: Resource<BankAccount>;
  /** Null until the chosen account's name is known. */
  account: BankAccount | null;
}

/** Chooses a saved account, or resolves a new one as soon as its number is complete. */
export function usePayoutAccount(): PayoutAccountForm {
  const {user, campus} = useAccount();
  const savedAccounts = useQuery(querySavedBankAccounts(user.id));
  const [chosenId, setChosenId] = useState<string | null>(null);
  const [bank, setBank] = useState<Bank | null>(null);
  const [numberText, setNumberText] = useState('');

  const format = getAccountNumberFormat(bank, campus.currency);
  const accountNumber = parseAccountNumber(numberText, format);
  const isTyping = useIsTyping(numberText);
  // Look-ups are rate-limited, so a number of variable length waits for a pause in typing.
  const settledNumber = format === 'ghanaianBank' && isTyping ? null : accountNumber;
  const lookup = useServerData(
    'resolveBankAccount',
    bank && settledNumber ? {bankCode: bank.code, accountNumber: settledNumber} : null,
  );

  const isTypingFirstAccount = chosenId === null && (bank !== null || numberText !== '');
  const savedAccount = isTypingFirstAccount
    ? undefined
    : savedAccounts.data?.find(({id}) => chosenId === null || id === chosenId);
  return {
    savedAccounts,
    selectedId: savedAccount?.id ?? NEW_ACCOUNT_ID,
    selectAccount: setChosenId,
    bank,
    setBank,
    numberText,
    setNumberText,
    format,
    isNumberComplete: accountNumber !== null,
    lookup,
    account: savedAccount ?? lookup.data ?? null,
  };
}
