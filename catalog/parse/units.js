import { normalizeText } from '../../core/text.js';
import { createUnitSize } from '../../core/unitSize.js';
import { memoize } from './memoize.js';

const UNIT_SPELLINGS = {
  g: ['גרם', 'גרמים', 'גר', 'ג', 'g', 'gr'],
  kg: ['קילוגרם', 'קילוגרמים', 'קילוג', 'קילו', 'קג', 'kg'],
  ml: ['מיליליטר', 'מיליליטרים', 'מל', 'ml'],
  l: ['ליטר', 'ליטרים', 'ליט', 'ל', 'l'],
  unit: ['יחידה', 'יחידות', 'יחידו', 'יח', 'פריט'],
  m: ['מטר', 'מטרים'],
};

const UNITS_BY_SPELLING = new Map(
  Object.entries(UNIT_SPELLINGS).flatMap(([unit, spellings]) =>
    spellings.map((spelling) => [normalizeText(spelling), unit]),
  ),
);

/** Amounts outside these ranges are data entry errors, such as 1 gram or 500 litres. */
const PLAUSIBLE_AMOUNTS = {
  g: [2, 30_000],
  kg: [0.002, 30],
  ml: [2, 30_000],
  l: [0.002, 30],
  unit: [2, 2000],
  m: [2, 1000],
};

const LARGER_UNITS = { g: 'kg', ml: 'l' };
const SMALLER_UNITS = { kg: 'g', l: 'ml' };

/** Returns the unit that `spelling` names, or null. */
export const parseUnit = memoize(
  (spelling = '') => UNITS_BY_SPELLING.get(normalizeText(spelling)) ?? null,
);

/** Returns one spelling for equal sizes (1500 g is "1.5 kg"), or null for an implausible size. */
export function normalizeUnitSize(amount, unit) {
  if (unit === null || !(amount >= PLAUSIBLE_AMOUNTS[unit][0])) {
    return null;
  }
  if (amount > PLAUSIBLE_AMOUNTS[unit][1]) {
    return null;
  }
  if (amount >= 1000 && unit in LARGER_UNITS) {
    return createUnitSize(Math.round(amount) / 1000, LARGER_UNITS[unit]);
  }
  if (amount < 1 && unit in SMALLER_UNITS) {
    return createUnitSize(Math.round(amount * 1000), SMALLER_UNITS[unit]);
  }
  return createUnitSize(amount, unit);
}
