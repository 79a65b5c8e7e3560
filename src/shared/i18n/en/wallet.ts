import type {PaymentErrorCode} from '@domain/callables/payments';

export const walletStrings = {};

export const paymentErrorStrings: Record<PaymentErrorCode, string> = {};
