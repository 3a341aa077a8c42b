import { normalizeUnitSize, parseUnit } from '../../parse/units.js';
import { findMaxBy, groupBy } from '../collections.js';

const AMOUNT = '\\d+(?:\\.\\d+)?';
const UNIT = 'גרם|ק"ג|קילו|מ"ל|ליטר|יחידות|יח\'|מטר';
/** A range or an upper bound, such as a nappy's "9-14 kg", is not the package's size. */
const SIZE_PATTERN = new RegExp(`(?<![\\d.,/+-]|עד |\\d - )(${AMOUNT}) (${UNIT})(?![א-ת])`, 'g');
const MULTIPLIED_SIZE_PATTERN = new RegExp(
  `(?<![\\d.*xX])(${AMOUNT}) ?[*xX×] ?(${AMOUNT}) (${UNIT})(?![א-ת])`,
);
/** Chains give either the size of one unit or the total for these. */
const MULTIPACK_PATTERN =
  /מארז|מאגדת|זוג|צמד|(שליש|רביע|חמיש|שי?ש|שמינ|עשיר)י+[הת]|[*×]|\d ?x|x ?\d|\d ?\+ ?\d/i;

function findNameSizes(name) {
  return [...name.matchAll(SIZE_PATTERN)]
    .map(([, amount, unit]) => normalizeUnitSize(Number(amount), parseUnit(unit)))
    .filter(Boolean);
}

/**
 * Returns the package size, or null when it is ambiguous: a wrong size gives a wrong unit price.
 * The size in the chosen `name` comes first, then the one that most chains give.
 */
export function chooseUnitSize(name, items) {
  const multiplied = MULTIPLIED_SIZE_PATTERN.exec(name);
  if (multiplied !== null) {
    const [, count, amount, unit] = multiplied;
    return normalizeUnitSize(Number((count * amount).toFixed(3)), parseUnit(unit));
  }
  const nameSizes = new Set(findNameSizes(name));
  const allNames = items.flatMap(({ names }) => names.map(({ text }) => text));
  if (nameSizes.size > 1 || allNames.some((text) => MULTIPACK_PATTERN.test(text))) {
    return null;
  }
  if (nameSizes.size === 1) {
    return [...nameSizes][0];
  }
  // Some chains publish grams or millilitres as "units", so a count is taken from names only.
  const fieldSizes = items
    .map(({ unitSize }) => unitSize)
    .filter((size) => size?.endsWith('unit') === false);
  const sizes = [...fieldSizes, ...allNames.flatMap(findNameSizes)];
  const votes = findMaxBy(groupBy(sizes, (size) => size).values(), (group) => group.length);
  return votes?.length * 2 > sizes.length ? votes[0] : null;
}
