import { groupBy } from '../../../core/collections.js';
import { parseUnitSize } from '../../../core/unitSize.js';
import { normalizeUnitSize, parseUnit } from '../../parse/units.js';
import { computeMedianPrice, findMaxBy } from '../collections.js';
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

/** These are named by what they hold, which is not an amount that the shopper buys. */
const CONTAINER_PATTERN =
  /^(סט )?(דלי|פח|סיר|קער[הת]|קופס[אהת]|קופסאות|מיכלי?|קנקן|כד|ספל|כוס|כוסות|סלסל[הת]|תבנית|צידנית|תרמוס|קומקום|טוסטר|מיקרוגל|מיקסר|בלנדר|שקיו?ת (אשפה|זבל))(?![א-ת])/;
const PROTEIN_PRODUCT_PATTERN = /חלבון|פרוטאין|(?<![א-תa-z])(פרו|pro|go)(?![א-תa-z])/i;
const MAX_PROTEIN_GRAMS = 30;
const PROTEIN_AMOUNT_PATTERN = /(\d+(?:\.\d+)?) גרם חלבון/g;

/** A smaller difference is a package that has changed size. */
const MAX_SIZE_RATIO = 3;
/** Only water and salt approach this price per kilogram or litre, in agorot. */
const MIN_KILOGRAM_PRICE = 140;
const BASE_AMOUNTS = { g: 1, ml: 1, kg: 1000, l: 1000 };

/** Returns a size in grams or millilitres; NaN for a count, a length or null. */
function getBaseAmount(size) {
  const { amount, unit } = parseUnitSize(size) ?? {};
  return amount * BASE_AMOUNTS[unit];
}

/** Returns a test for sizes that are a protein content: "דנונה פרו 20 גרם" weighs 200 g. */
function createProteinTest(names) {
  const text = names.join('\n');
  const statedAmounts = [...text.matchAll(PROTEIN_AMOUNT_PATTERN)].map(([, grams]) =>
    Number(grams),
  );
  const maxAmount = PROTEIN_PRODUCT_PATTERN.test(text) ? MAX_PROTEIN_GRAMS : 0;
  return (size) => getBaseAmount(size) <= maxAmount || statedAmounts.includes(getBaseAmount(size));
}

function areFarApart(firstSize, secondSize) {
  const ratio = getBaseAmount(firstSize) / getBaseAmount(secondSize);
  return ratio > MAX_SIZE_RATIO || ratio < 1 / MAX_SIZE_RATIO;
}

/** True for a size that has lost its decimal point, such as "15 litres" of chocolate milk. */
function isTooLargeForPrice(size, items) {
  const price = computeMedianPrice(items.map(({ medianPrice }) => medianPrice));
  return price / (getBaseAmount(size) / BASE_AMOUNTS.kg) < MIN_KILOGRAM_PRICE;
}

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

function chooseSingleSize(name, allNames, items) {
  const isProteinContent = createProteinTest(allNames);
  const isPackageSize = (size) => !isProteinContent(size);
  const nameSizes = [...new Set(findNameSizes(name))].filter(isPackageSize);
  const majoritySize = findMajoritySize(
    [...getFieldSizes(items), ...allNames.flatMap(findNameSizes)].filter(isPackageSize),
  );
  if (nameSizes.length === 0) {
    return majoritySize;
  }
  return nameSizes.length === 1 && !areFarApart(nameSizes[0], majoritySize) ? nameSizes[0] : null;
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
  const size = chooseSingleSize(name, allNames, items);
  const isCapacity = CONTAINER_PATTERN.test(name) && size?.endsWith('l');
  return isCapacity || isTooLargeForPrice(size, items) ? null : size;
}
