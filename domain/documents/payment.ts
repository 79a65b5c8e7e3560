import type {Currency, MinorUnits} from '../money';
import type {CollectionPath, DocumentPath} from '../paths';
import type {EpochMs} from '../time';
import type {LedgerStatus} from './ledger';

export interface Bank {
  /** A string that can contain letters, such as `035A` or `MTN`. */
  code: string;
  name: string;
  type: 'bank' | 'mobileMoney';
}

/** An account whose name the gateway has resolved. */
export interface PayoutAccount {
  bank: Bank;
  accountNumber: string;
  accountName: string;
}

/** The result of a look-up. It becomes a saved account when the user sends money to it. */
export interface BankAccount extends PayoutAccount {
  id: string;
  isSaved: boolean;
  updatedAt: EpochMs;
  /** When an unused look-up is deleted. Null for a saved account. */
  expiresAt: EpochMs | null;
}

/** The fields that a top-up and a withdrawal share. */
export interface GatewayPayment {
  id: string;
  userId: string;
  campusId: string;
  currency: Currency;
  amount: MinorUnits;
  gatewayRef: string;
  /** Borne by the operator. Null until the gateway reports it. */
  gatewayFee: MinorUnits | null;
  status: LedgerStatus;
  /** When the scheduled job next asks the gateway. Null once there is nothing to ask. */
  nextCheckAt: EpochMs | null;
  createdAt: EpochMs;
}

export type TopupFailure = 'declined' | 'expired' | 'mismatch' | 'reversed';

/** `lost` also covers a refund that the operator made in the gateway's dashboard. */
export interface Chargeback {
  state: 'open' | 'lost' | 'won';
  amount: MinorUnits;
}

export interface Topup extends GatewayPayment {
  checkoutUrl: string;
  failure: TopupFailure | null;
  chargeback: Chargeback | null;
  /** The one correction that a top-up can get. It can be reversed once, wholly or in part. */
  correction: {amount: MinorUnits; isReversed: boolean} | null;
}

export interface Withdrawal extends GatewayPayment {
  /** Null once the user's account is deleted. */
  account: PayoutAccount | null;
  /** Increased before each payout call, so that a crash during the call still counts. */
  attemptCount: number;
}

export interface BalanceRequest {
  /** The user's uid: a user has one request at a time. */
  id: string;
  /** Ties an admin's decision to the request that the admin saw. */
  requestId: string;
  campusId: string;
  userName: string;
  account: PayoutAccount;
  status: 'open' | 'paid' | 'rejected' | 'cancelled';
  rejectionReason: string | null;
  withdrawalId: string | null;
  createdAt: EpochMs;
}

export type PaymentAlertKind =
  | 'staleWithdrawal'
  | 'payoutRejected'
  | 'amountMismatch'
  | 'chargeback'
  | 'deletedAccountCredit'
  | 'reconciliationMismatch';

/** Two figures that should be equal. */
export interface AmountDifference {
  subject: 'payment' | 'available' | 'held' | 'debt' | 'openHolds';
  expected: MinorUnits;
  actual: MinorUnits;
  /** As the gateway reported it, so it can be a currency that the app does not support. */
  actualCurrency: string;
}

export interface PaymentAlert {
  id: string;
  kind: PaymentAlertKind;
  campusId: string;
  userId: string;
  currency: Currency;
  amount: MinorUnits;
  gatewayRef: string | null;
  /** The gateway's explanation of a rejected payout. */
  gatewayMessage: string | null;
  differences: AmountDifference[];
  status: 'open' | 'handled';
  createdAt: EpochMs;
}

export const paymentPaths = {
  topups: 'topups' as CollectionPath<Topup>,
  topup: (topupId: string): DocumentPath<Topup> => `topups/${topupId}`,
  withdrawals: 'withdrawals' as CollectionPath<Withdrawal>,
  withdrawal: (withdrawalId: string): DocumentPath<Withdrawal> => `withdrawals/${withdrawalId}`,
  bankAccounts: (userId: string): CollectionPath<BankAccount> => `users/${userId}/bankAccounts`,
  bankAccount: (userId: string, accountId: string): DocumentPath<BankAccount> =>
    `users/${userId}/bankAccounts/${accountId}`,
  bankList: (currency: Currency): DocumentPath<{banks: Bank[]; fetchedAt: EpochMs}> =>
    `bankLists/${currency}`,
  balanceRequests: 'balanceRequests' as CollectionPath<BalanceRequest>,
  balanceRequest: (userId: string): DocumentPath<BalanceRequest> => `balanceRequests/${userId}`,
  alerts: 'paymentAlerts' as CollectionPath<PaymentAlert>,
  alert: (alertId: string): DocumentPath<PaymentAlert> => `paymentAlerts/${alertId}`,
};
