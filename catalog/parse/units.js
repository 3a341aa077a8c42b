import { normalizeText } from '../../core/text.js';
import { createUnitSize } from '../../core/unitSize.js';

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
  g: { min: 2, max: 30_000 },
  kg: { min: 0.002, max: 30 },
  ml: { min: 2, max: 30_000 },
  l: { min: 0.002, max: 30 },
  unit: { min: 2, max: 2000 },
  m: { min: 2, max: 1000 },
};

const LARGER_UNITS = { g: 'kg', ml: 'l' };
const SMALLER_UNITS = { kg: 'g', l: 'ml' };

/** Returns the unit that `spelling` names, or null. */
export function parseUnit(spelling = '') {
  return UNITS_BY_SPELLING.get(normalizeText(spelling)) ?? null;
}

/** Returns one spelling for equal sizes (1500 g is "1.5 kg"), or null for an implausible size. */
export function normalizeUnitSize(amount, unit) {
  const range = PLAUSIBLE_AMOUNTS[unit];
  if (range === undefined || !(amount >= range.min && amount <= range.max)) {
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
