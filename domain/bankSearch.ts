import type {Bank} from './documents/payment';
import {toSearchKey} from './text';

/** The most used providers by bank code, with the names that people know them by. */
const POPULAR_BANK_ALIASES = new Map([
  ['999992', 'opay paycom'],
  ['999991', 'palm pay'],
  ['50515', 'monie point'],
  ['50211', 'kuda'],
  ['058', 'gtbank gtco gt bank'],
  ['044', 'access'],
  ['011', 'firstbank fbn'],
  ['033', 'uba'],
  ['057', 'zenith'],
  ['MTN', 'momo mobile money'],
  ['VOD', 'telecel vodafone cash mobile money'],
  ['ATL', 'airtel tigo at mobile money'],
]);
const POPULAR_BANK_CODES = [...POPULAR_BANK_ALIASES.keys()];
const CONNECTING_WORDS = ['of', 'for', 'and', 'the'];

interface IndexedBank {
  bank: Bank;
  words: string[];
}

function getPopularityRank({code}: Bank): number {
  const index = POPULAR_BANK_CODES.indexOf(code);
  return index === -1 ? POPULAR_BANK_CODES.length : index;
}

function indexBank(bank: Bank): IndexedBank {
  const nameWords = toSearchKey(bank.name).split(' ');
  const initials = nameWords.map(word => (CONNECTING_WORDS.includes(word) ? '' : word[0])).join('');
  const aliasWords = POPULAR_BANK_ALIASES.get(bank.code)?.split(' ') ?? [];
  return {bank, words: [...nameWords, nameWords.join(''), initials, ...aliasWords]};
}

/** Returns a search by name, initials and alias. Popular banks come first, then the rest by name. */
export function createBankSearch(banks: Bank[]): (text: string) => Bank[] {
  const indexedBanks = [...banks]
    .sort(
      (left, right) =>
        getPopularityRank(left) - getPopularityRank(right) ||
        (left.name.toLowerCase() < right.name.toLowerCase() ? -1 : 1),
    )
    .map(indexBank);
  return text => {
    const terms = toSearchKey(text).split(' ');
    return indexedBanks
      .filter(({words}) => terms.every(term => words.some(word => word.startsWith(term))))
      .map(({bank}) => bank);
  };
}
