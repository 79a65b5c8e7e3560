import {MAX_ID_NUMBER_LENGTH} from './idNumber';

export const MAX_PATTERN_LENGTH = 200;
const MAX_MATCH_COST = 100_000;

const ESCAPE = /\\[^]/;
const CHARACTER_CLASS = /\[(?:\\[^]|[^\]\\])*\]/;
const GROUP_START = /\((?:\?(?:<?[:=!]|<[^>]+>))?/;
const QUANTIFIER = /(?:[?*+]|\{\d+(?:,\d*)?\})\??/;
const TOKEN = new RegExp(
  [ESCAPE, CHARACTER_CLASS, GROUP_START, QUANTIFIER, /[^]/].map(part => part.source).join('|'),
  'g',
);
const QUANTIFIER_TOKEN = new RegExp(`^${QUANTIFIER.source}$`);
const SYMBOL_BOUNDS: Record<string, [number, number]> = {
  '?': [0, 1],
  '*': [0, Infinity],
  '+': [1, Infinity],
};

function parseBounds(quantifier: string): [min: number, max: number] {
  const [min, max = min] = quantifier.replace(/[^\d,]/g, '').split(',');
  return SYMBOL_BOUNDS[quantifier.charAt(0)] ?? [Number(min), max ? Number(max) : Infinity];
}

function estimateRepetitionCost(atomCost: number, isGroup: boolean, quantifier: string): number {
  const [min, max] = parseBounds(quantifier);
  if (min > MAX_ID_NUMBER_LENGTH) {
    return Infinity;
  }
  let cost = 0;
  for (let count = min; count <= Math.min(max, MAX_ID_NUMBER_LENGTH); count++) {
    // A group can match the empty string, so the ID's length does not limit nested repetitions.
    cost += atomCost ** count * (isGroup ? Math.max(count, 1) : 1);
  }
  return cost;
}

/**
 * An upper bound on the paths that a backtracking engine can try: a sequence multiplies the costs
 * of its parts and an alternation adds them. Consumes `tokens` to the end of the current group.
 */
function estimateGroupCost(tokens: string[]): number {
  let earlierBranchesCost = 0;
  let branchCost = 1;
  for (let token = tokens.shift(); token && token !== ')'; token = tokens.shift()) {
    if (token === '|') {
      earlierBranchesCost += branchCost;
      branchCost = 1;
      continue;
    }
    const isGroup = token.startsWith('(');
    const atomCost = isGroup ? estimateGroupCost(tokens) : 1;
    branchCost *= QUANTIFIER_TOKEN.test(tokens[0] ?? '')
      ? estimateRepetitionCost(atomCost, isGroup, tokens.shift()!)
      : atomCost;
  }
  return earlierBranchesCost + branchCost;
}

/** Checks an ID pattern without running it, because a phone cannot interrupt a slow match. */
export function findPatternProblem(pattern: string): 'patternInvalid' | 'patternTooSlow' | null {
  try {
    new RegExp(pattern);
  } catch {
    return 'patternInvalid';
  }
  return estimateGroupCost(pattern.match(TOKEN) ?? []) > MAX_MATCH_COST ? 'patternTooSlow' : null;
}
