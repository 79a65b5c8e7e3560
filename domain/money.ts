export type Currency = 'NGN' | 'GHS';

/** An integer number of kobo or pesewas. */
export type MinorUnits = number;

export const CURRENCY_SYMBOLS: Record<Currency, string> = {NGN: '₦', GHS: 'GH₵'};

/** Rounds half up to a multiple of `unit`. */
export function roundToUnit(amount: number, unit: MinorUnits): MinorUnits {
  // toFixed removes binary error, which could move an exact half below the rounding boundary.
  return Math.round(Number((amount / unit).toFixed(6))) * unit;
}

/** `120000` → `1,200`; `20150` → `201.50`. The sign is dropped. */
export function formatAmountDigits(amount: MinorUnits): string {
  const major = String(Math.floor(Math.abs(amount) / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const minor = Math.abs(amount) % 100;
  return minor === 0 ? major : `${major}.${String(minor).padStart(2, '0')}`;
}

export function formatMoney(amount: MinorUnits, currency: Currency): string {
  return `${amount < 0 ? '−' : ''}${CURRENCY_SYMBOLS[currency]}${formatAmountDigits(amount)}`;
}

export function formatSignedMoney(amount: MinorUnits, currency: Currency): string {
  return `${amount > 0 ? '+' : ''}${formatMoney(amount, currency)}`;
}

export type AmountProblem = 'empty' | 'ambiguous' | 'negative' | 'otherCurrency' | 'notANumber';
export type ParsedAmount = {amount: MinorUnits; problem?: never} | {problem: AmountProblem};

const CURRENCY_MARKS: Record<Currency, RegExp> = {
  NGN: /^(ngn|₦|n|#)|(naira|ngn)$/,
  GHS: /^(gh[s₵¢c]|[₵¢])|(cedis?|ghs)$/,
};

/** Parses an amount in major units as a person types it, such as `₦2,000.00` or `2 000`. */
export function parseAmount(text: string, currency: Currency): ParsedAmount {
  const digits = text.toLowerCase().replace(/\s/g, '').replace(CURRENCY_MARKS[currency], '');
  if (digits === '') {
    return {problem: 'empty'};
  }
  if (/^[-−]/.test(digits)) {
    return {problem: 'negative'};
  }
  if (!/^[\d.,]*\d[\d.,]*$/.test(digits)) {
    const hasCurrencyMark = Object.values(CURRENCY_MARKS).some(mark => mark.test(digits));
    return {problem: hasCurrencyMark && /\d/.test(digits) ? 'otherCurrency' : 'notANumber'};
  }
  const match = /^(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/.exec(digits);
  if (!match) {
    return {problem: 'ambiguous'};
  }
  const [, major = '', minor = ''] = match;
  return {amount: Number(major.replace(/,/g, '')) * 100 + Number(minor.padEnd(2, '0'))};
}
