import type {LedgerStatus} from '../documents/ledger';
import type {Bank, BankAccount} from '../documents/payment';
import type {MinorUnits} from '../money';
import type {Call, NoFields} from './common';

export interface TopupCheckout {
  topupId: string;
  checkoutUrl: string;
  /** The checkout navigates here after a payment or a cancellation. */
  returnUrl: string;
}

export interface BalanceRequestReference {
  campusId: string;
  userId: string;
  requestId: string;
}

export interface PaymentCallables {
  /** After `gatewayUnavailable`, retry with a new `requestId`: the gateway may have used this one. */
  startTopup: Call<{requestId: string; amount: MinorUnits}, TopupCheckout>;
  /** Asks the gateway about the top-up, and credits it if it is paid. */
  verifyTopup: Call<{topupId: string}, {status: LedgerStatus}>;

  listBanks: Call<NoFields, {banks: Bank[]}>;
  resolveBankAccount: Call<{bankCode: string; accountNumber: string}, BankAccount>;
  removeBankAccount: Call<{accountId: string}>;
  requestWithdrawal: Call<
    {requestId: string; accountId: string; amount: MinorUnits},
    {withdrawalId: string}
  >;

  requestBalancePayout: Call<{requestId: string; accountId: string}>;
  cancelBalanceRequest: Call<NoFields>;
  /** Pays the whole available balance. Refused with `balanceChanged` unless it is `expectedAmount`. */
  payBalanceRequest: Call<BalanceRequestReference & {expectedAmount: MinorUnits}>;
  rejectBalanceRequest: Call<BalanceRequestReference & {reason: string}>;
  closePaymentAlert: Call<{campusId: string; alertId: string; note: string}>;
}

export type PaymentErrorCode =
  | 'gatewayUnavailable'
  | 'amountOutOfRange'
  | 'invalidAccountNumber'
  | 'bankAccountNotFound'
  | 'walletInDebt'
  | 'noAvailableBalance'
  | 'balanceChanged'
  | 'balanceRequestOpen'
  | 'balanceRequestClosed'
  | 'ownPaymentCase';
