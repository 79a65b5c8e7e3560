import type {CallableRequest, CallableResponse} from '@domain/callables';
import {ledgerPaths} from '@domain/documents/ledger';
import {
  paymentPaths,
  type Bank,
  type BankAccount,
  type PayoutAccount,
} from '@domain/documents/payment';
import {userPaths} from '@domain/documents/user';
import {OyenkoError} from '@domain/errors';
import type {Currency} from '@domain/money';
import {getAccountNumberFormat, parseAccountNumber} from '@domain/paymentRules';
import {DAY_MS} from '@domain/time';
import type {ServerDependencies} from '../core/dependencies';
import {consumeRateLimit} from '../core/rateLimits';
import type {Caller} from '../core/serverModule';
import type {StoreTransaction} from '../core/StoreTransaction';
import {deriveId} from './gatewayPayments';

/** The list is cached for a day, and for longer while the gateway is unavailable. */
async function loadBanks(
  {store, clock, paymentGateway}: ServerDependencies,
  currency: Currency,
): Promise<Bank[]> {
  const cachedList = await store.get(paymentPaths.bankList(currency));
  if (cachedList && clock.now() < cachedList.fetchedAt + DAY_MS) {
    return cachedList.banks;
  }
  try {
    const banks = await paymentGateway.listBanks(currency);
    await store.set(paymentPaths.bankList(currency), {banks, fetchedAt: clock.now()});
    return banks;
  } catch (error) {
    if (cachedList) {
      return cachedList.banks;
    }
    throw error;
  }
}

export async function listBanks(
  dependencies: ServerDependencies,
  {userId}: Caller,
): Promise<CallableResponse<'listBanks'>> {
  const {currency} = await dependencies.store.getRequired(ledgerPaths.wallet(userId));
  return {banks: await loadBanks(dependencies, currency)};
}

/** Stores the result, so that a payout goes to exactly the account whose name the user saw. */
export async function resolveBankAccount(
  dependencies: ServerDependencies,
  {userId}: Caller,
  request: CallableRequest<'resolveBankAccount'>,
): Promise<BankAccount> {
  const {store, paymentGateway} = dependencies;
  const {currency} = await store.getRequired(ledgerPaths.wallet(userId));
  const bank = (await loadBanks(dependencies, currency)).find(
    ({code}) => code === request.bankCode,
  );
  if (!bank) {
    throw new OyenkoError('invalidRequest', `bankCode ${request.bankCode} is no ${currency} bank.`);
  }
  const format = getAccountNumberFormat(bank, currency);
  const accountNumber = parseAccountNumber(request.accountNumber, format);
  if (accountNumber === null) {
    throw new OyenkoError('invalidAccountNumber', `accountNumber is not in format ${format}.`);
  }
  await store.runTransaction(transaction => consumeRateLimit(transaction, 'accountLookup', userId));
  const accountName = await paymentGateway.resolveAccount(bank.code, accountNumber, currency);
  if (accountName === null) {
    throw new OyenkoError('bankAccountNotFound', `Bank ${bank.code} does not know accountNumber.`);
  }
  const id = deriveId(userId, bank.code, accountNumber);
  const path = paymentPaths.bankAccount(userId, id);
  return store.runTransaction(async transaction => {
    await transaction.prefetch(userPaths.user(userId), path);
    // A concurrent account deletion must not leave this document behind.
    await transaction.getRequired(userPaths.user(userId));
    const isSaved = (await transaction.get(path))?.isSaved ?? false;
    const {now} = transaction;
    const expiresAt = isSaved ? null : now + DAY_MS;
    const account = {id, bank, accountNumber, accountName, isSaved, updatedAt: now, expiresAt};
    transaction.set(path, account);
    return account;
  });
}

/** Saves an account that the user has resolved, and returns it for a payout. */
export async function saveResolvedAccount(
  transaction: StoreTransaction,
  userId: string,
  accountId: string,
): Promise<PayoutAccount> {
  const path = paymentPaths.bankAccount(userId, accountId);
  const account = await transaction.get(path);
  if (account === null) {
    throw new OyenkoError('bankAccountNotFound', `accountId ${accountId} was not resolved.`);
  }
  transaction.update(path, {isSaved: true, updatedAt: transaction.now, expiresAt: null});
  const {bank, accountNumber, accountName} = account;
  return {bank, accountNumber, accountName};
}

export function removeBankAccount(
  {store}: ServerDependencies,
  {userId}: Caller,
  {accountId}: CallableRequest<'removeBankAccount'>,
): Promise<void> {
  return store.delete(paymentPaths.bankAccount(userId, accountId));
}
