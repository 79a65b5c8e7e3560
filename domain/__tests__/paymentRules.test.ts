import {createBankSearch} from '../bankSearch';
import {getCoveringTopup, parseAccountNumber} from '../paymentRules';

describe('getCoveringTopup', () => {
  test.each([
    [70_000, 70_000],
    [70_050, 70_100],
    [1_500, 10_000],
    [60_000_000, 50_000_000],
  ])('a shortfall of %i kobo needs %i', (shortfall, expected) => {
    expect(getCoveringTopup(shortfall, 'NGN')).toBe(expected);
  });
});

describe('parseAccountNumber', () => {
  test.each([
    [' 012 345-6789\n', 'nigerianBank', '0123456789'],
    ['08021234567', 'nigerianBank', null],
    ['012345678O', 'nigerianBank', null],
    ['1011130004567', 'ghanaianBank', '1011130004567'],
    ['10111300045671234', 'ghanaianBank', null],
    ['+233 (0) 55 123 4987', 'mobileMoney', '0551234987'],
    ['551234987', 'mobileMoney', null],
  ] as const)('%j as %s is %s', (text, format, expected) => {
    expect(parseAccountNumber(text, format)).toBe(expected);
  });
});

describe('createBankSearch', () => {
  const searchBanks = createBankSearch(
    [
      ['801', 'Abbey Mortgage Bank'],
      ['214', 'First City Monument Bank'],
      ['058', 'Guaranty Trust Bank'],
      ['999992', 'Paycom'],
      ['033', 'United Bank For Africa'],
    ].map(([code, name]) => ({code, name, type: 'bank'})),
  );

  test.each([
    ['gtb', 'Guaranty Trust Bank'],
    ['GT Bank', 'Guaranty Trust Bank'],
    [' trust  guar', 'Guaranty Trust Bank'],
    ['FCMB', 'First City Monument Bank'],
    ['u.b.a', 'United Bank For Africa'],
    ['opay', 'Paycom'],
  ])('%j finds only %s', (text, name) => {
    expect(searchBanks(text).map(bank => bank.name)).toEqual([name]);
  });

  test('an empty search lists popular banks first, then the rest by name', () => {
    expect(searchBanks('').map(bank => bank.code)).toEqual(['999992', '058', '033', '801', '214']);
  });
});
