import type {PaymentErrorCode} from '@domain/callables/payments';

export const walletStrings = {};

export const paymentErrorStrings: Record<PaymentErrorCode, string> = {
  gatewayUnavailable: 'We couldn’t reach the payment service. Please try again.',
  amountOutOfRange: 'Enter an amount from {{minimum}} to {{maximum}}.',
  invalidAccountNumber: 'That account number has the wrong number of digits.',
  bankAccountNotFound: 'We couldn’t find this account. Check the bank and the number.',
  walletInDebt: 'Your wallet owes money. You can withdraw once that is cleared.',
  noAvailableBalance: 'This wallet has no available balance.',
  balanceChanged: 'The balance has just changed. Check the new amount and try again.',
  balanceRequestOpen: 'You already have a request waiting.',
  balanceRequestClosed: 'This request has already been decided or cancelled.',
  ownPaymentCase: 'This is about your own wallet, so another admin must handle it.',
};
