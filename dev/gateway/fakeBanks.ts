import type {Currency} from '@domain/money';

export interface FakeBank {
  name: string;
  code: string;
  type: 'nuban' | 'ghipss' | 'mobile_money';
  currency: Currency;
  active: boolean;
  is_deleted: boolean | null;
}

const NIGERIAN_BANKS = [
  ['044', 'Access Bank'],
  ['035A', 'ALAT by WEMA'],
  ['050', 'Ecobank Nigeria'],
  ['070', 'Fidelity Bank'],
  ['011', 'First Bank of Nigeria'],
  ['214', 'First City Monument Bank'],
  ['058', 'Guaranty Trust Bank'],
  ['301', 'Jaiz Bank'],
  ['082', 'Keystone Bank'],
  ['50211', 'Kuda Bank'],
  ['50515', 'Moniepoint MFB'],
  ['999992', 'OPay'],
  ['999991', 'PalmPay'],
  ['076', 'Polaris Bank'],
  ['221', 'Stanbic IBTC Bank'],
  ['232', 'Sterling Bank'],
  ['032', 'Union Bank of Nigeria'],
  ['033', 'United Bank For Africa'],
  ['035', 'Wema Bank'],
  ['057', 'Zenith Bank'],
] as const;

const GHANAIAN_BANKS = [
  ['030100', 'Absa Bank Ghana'],
  ['140100', 'CalBank'],
  ['130100', 'Ecobank Ghana'],
  ['240100', 'Fidelity Bank Ghana'],
  ['040100', 'GCB Bank'],
] as const;

const MOBILE_MONEY_PROVIDERS = [
  ['ATL', 'AirtelTigo'],
  ['MTN', 'MTN'],
  ['VOD', 'Vodafone'],
] as const;

// 20 towns × 14 suffixes: invented banks that bring the Nigerian list to its real length of 300.
const TOWNS =
  'Aba Akure Asaba Bauchi Calabar Enugu Epe Ibadan Ikeja Ilorin Jos Kano Lokoja Minna Nsukka Owerri Sokoto Uyo Warri Yola';
const SUFFIXES =
  'Capital Central City Community Farmers Heritage Market Peoples Premier Prime Savings Traders Trust Unity';
const MICROFINANCE_BANKS = TOWNS.split(' ')
  .flatMap(town => SUFFIXES.split(' ').map(suffix => `${town} ${suffix} Microfinance Bank`))
  .map((name, index) => [`MFB${70_000 + index}`, name] as const);

function describeBanks(
  entries: readonly (readonly [code: string, name: string])[],
  type: FakeBank['type'],
): FakeBank[] {
  const currency = type === 'nuban' ? 'NGN' : 'GHS';
  return entries.map(([code, name]) => ({
    name,
    code,
    type,
    currency,
    active: true,
    is_deleted: null,
  }));
}

export const FAKE_BANKS: FakeBank[] = [
  ...describeBanks([...NIGERIAN_BANKS, ...MICROFINANCE_BANKS], 'nuban'),
  ...describeBanks([['057', 'Zenith Bank (duplicate code)']], 'nuban'),
  {
    name: 'Closed Bank',
    code: '030',
    type: 'nuban',
    currency: 'NGN',
    active: false,
    is_deleted: true,
  },
  ...describeBanks(GHANAIAN_BANKS, 'ghipss'),
  ...describeBanks(MOBILE_MONEY_PROVIDERS, 'mobile_money'),
];

const ACCOUNT_NAMES: Record<Currency, string> = {NGN: 'TUNDE ADEYEMI', GHS: 'KWAME MENSAH'};

/** Every account exists, except those whose number ends in 0000. */
export function findAccountName(accountNumber: string, currency: Currency): string | null {
  return accountNumber.endsWith('0000') ? null : ACCOUNT_NAMES[currency];
}
