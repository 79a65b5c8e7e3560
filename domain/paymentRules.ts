import type {Bank} from './documents/payment';
import type {Currency, MinorUnits} from './money';

export interface AmountRange {
  minimum: MinorUnits;
  maximum: MinorUnits;
}

export const TOPUP_LIMITS: Record<Currency, AmountRange> = {
  NGN: {minimum: 10_000, maximum: 50_000_000},
  GHS: {minimum: 100, maximum: 500_000},
};

export const WITHDRAWAL_LIMITS: Record<Currency, AmountRange> = {
  NGN: {minimum: 100_000, maximum: 100_000_000},
  GHS: {minimum: 1000, maximum: 1_000_000},
};

export const MAX_PAYMENT_NOTE_LENGTH = 200;

export function isAmountInRange(amount: MinorUnits, {minimum, maximum}: AmountRange): boolean {
  return amount >= minimum && amount <= maximum;
}

/** The smallest top-up in whole naira or cedis that covers `shortfall`, within the limits. */
export function getCoveringTopup(shortfall: MinorUnits, currency: Currency): MinorUnits {
  const {minimum, maximum} = TOPUP_LIMITS[currency];
  return Math.min(maximum, Math.max(minimum, Math.ceil(shortfall / 100) * 100));
}

export type AccountNumberFormat = 'nigerianBank' | 'ghanaianBank' | 'mobileMoney';

const ACCOUNT_NUMBER_PATTERNS: Record<AccountNumberFormat, RegExp> = {
  nigerianBank: /^\d{10}$/,
  ghanaianBank: /^\d{10,16}$/,
  mobileMoney: /^0\d{9}$/,
};

export function getAccountNumberFormat(bank: Bank | null, currency: Currency): AccountNumberFormat {
  if (bank?.type === 'mobileMoney') {
    return 'mobileMoney';
  }
  return currency === 'NGN' ? 'nigerianBank' : 'ghanaianBank';
}

/** The digits of a typed or pasted account number, or null when they do not fit `format`. */
export function parseAccountNumber(text: string, format: AccountNumberFormat): string | null {
  const compactText = text.replace(/[\s().-]/g, '');
  const digits = format === 'mobileMoney' ? compactText.replace(/^\+?2330?/, '0') : compactText;
  return ACCOUNT_NUMBER_PATTERNS[format].test(digits) ? digits : null;
}

/** `Guaranty Trust Bank ··· 6789` */
export function describeBankAccount(account: {bank: Bank; accountNumber: string}): string {
  return `${account.bank.name} ··· ${account.accountNumber.slice(-4)}`;
}
