import fc from 'fast-check';
import {formatMoney, parseAmount, roundToUnit} from '../money';

test.each([
  [120_000, 'NGN', '₦1,200'],
  [20_150, 'NGN', '₦201.50'],
  [5, 'GHS', 'GH₵0.05'],
  [-100_000_000, 'NGN', '−₦1,000,000'],
])('formats %d %s as %s', (amount, currency, expected) => {
  expect(formatMoney(amount, currency)).toBe(expected);
});

test.each(['2000', '2 000', '₦2,000.00', ' N2000 ', 'NGN 2,000', '2000 naira', '2000.'])(
  'parses "%s" as ₦2,000',
  text => {
    expect(parseAmount(text, 'NGN')).toEqual({amount: 200_000});
  },
);

test.each([
  ['', 'empty'],
  ['2.000', 'ambiguous'],
  ['2,50', 'ambiguous'],
  ['1.000,50', 'ambiguous'],
  ['-5', 'negative'],
  ['GH₵20', 'otherCurrency'],
  ['two', 'notANumber'],
  ['1e3', 'notANumber'],
])('refuses "%s" as %s', (text, problem) => {
  expect(parseAmount(text, 'NGN')).toEqual({problem});
});

test('parses every formatted amount back to itself', () => {
  fc.assert(
    fc.property(fc.nat(10_000_000_000), fc.constantFrom('NGN', 'GHS'), (amount, currency) => {
      expect(parseAmount(formatMoney(amount, currency), currency)).toEqual({amount});
    }),
    {seed: 1},
  );
});

test('rounds an exact half up despite binary error', () => {
  expect(roundToUnit(1750 * 0.7, 50)).toBe(1250);
});
