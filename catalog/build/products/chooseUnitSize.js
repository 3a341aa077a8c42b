import { groupBy } from '../../../core/pack/collections.js';
import { normalizeUnitSize, parseUnit } from '../../parse/units.js';
import { findMaxBy } from '../collections.js';
import { isMultipackName } from './nameMatching.js';

const AMOUNT = '\\d+(?:\\.\\d+)?';
const UNIT = 'גרם|ק"ג|קילו|מ"ל|ליטר|יחידות|יח\'|מטר';
/** A range or an upper bound, such as a nappy's "9-14 kg", is not the package's size. */
const SIZE_PATTERN = new RegExp(`(?<![\\d.,/+-]|עד |\\d - )(${AMOUNT}) (${UNIT})(?![א-ת])`, 'g');
const MULTIPLIED_SIZE_PATTERN = new RegExp(
  `(?<![\\d.*xX])(${AMOUNT}) ?[*xX×] ?(${AMOUNT}) (${UNIT})(?![א-ת])`,
);

/** What a quantity of 1 with a default unit looks like. */
const DEFAULT_SIZES = ['1 kg', '1 l'];

function findNameSizes(name) {
  return [...name.matchAll(SIZE_PATTERN)]
    .map(([, amount, unit]) => normalizeUnitSize(Number(amount), parseUnit(unit)))
    .filter(Boolean);
}

/** Some chains publish grams or millilitres as "units", so a count is taken from names only. */
function getFieldSizes(items) {
  return items.map(({ unitSize }) => unitSize).filter((size) => size?.endsWith('unit') === false);
}

/** "6*330 ml" can also describe the wholesale case, so a chain must publish the same total. */
function findConfirmedTotal(name, items) {
  const [, count, amount, unit] = MULTIPLIED_SIZE_PATTERN.exec(name) ?? [];
  const total = normalizeUnitSize(Number((count * amount).toFixed(3)), parseUnit(unit));
  return getFieldSizes(items).includes(total) ? total : null;
}

function findMajoritySize(sizes) {
  const votes = findMaxBy(groupBy(sizes, (size) => size).values(), (group) => group.length) ?? [];
  const isDefaultValue = votes.length === 1 && DEFAULT_SIZES.includes(votes[0]);
  return votes.length * 2 > sizes.length && !isDefaultValue ? votes[0] : null;
}

/**
 * Returns the package size, or null when it is ambiguous: a wrong size gives a wrong unit price.
 * The size in the chosen `name` comes first, then the one that most chains give.
 */
export function chooseUnitSize(name, items) {
  const allNames = items.flatMap(({ names }) => names.map(({ text }) => text));
  const multipackCount = allNames.filter(isMultipackName).length;
  // For a multipack, chains give either the size of one unit or the total.
  if (isMultipackName(name) || multipackCount * 3 >= allNames.length) {
    return findConfirmedTotal(name, items);
  }
  const nameSizes = [...new Set(findNameSizes(name))];
  if (nameSizes.length > 0) {
    return nameSizes.length === 1 ? nameSizes[0] : null;
  }
  return findMajoritySize([...getFieldSizes(items), ...allNames.flatMap(findNameSizes)]);
}
