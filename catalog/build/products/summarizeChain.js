import { computeMedianPrice, findMaxBy } from '../collections.js';
import { mergePriceFiles } from '../files/mergeFiles.js';
import { isNonProduct } from './cleanName.js';
import { getWordStems, hasCommonStem } from './nameMatching.js';
import { createNameReader } from './truncation.js';

/** Branches of one chain can name a code differently; each name is a variant with its prices. */
async function collectVariants(branchPriceFiles) {
  const variantsByCode = new Map();
  for (const priceFiles of branchPriceFiles) {
    const { recordsByCode } = await mergePriceFiles(priceFiles);
    for (const [code, record] of recordsByCode) {
      if (!variantsByCode.has(code)) {
        variantsByCode.set(code, []);
      }
      const variants = variantsByCode.get(code);
      const variant = variants.find(
        ({ name, isWeighted }) => name === record.name && isWeighted === record.isWeighted,
      );
      if (variant === undefined) {
        variants.push({ ...record, prices: [record.price] });
      } else {
        variant.prices.push(record.price);
      }
    }
  }
  return variantsByCode;
}

/**
 * Returns one item for each code that a chain sells: `{ chainId, code, names, manufacturer,
 * unitSize, isWeighted, medianPrice, conflictingNames }`. `names` are the display candidates, and
 * `conflictingNames` the raw names under which some branches sell something else with that code.
 */
export async function summarizeChain({ chainId, branchPriceFiles }) {
  const variantsByCode = await collectVariants(branchPriceFiles);
  const allVariants = [...variantsByCode.values()].flat();
  const readName = createNameReader(allVariants.map(({ name }) => name));
  const readDescription = createNameReader(allVariants.map(({ description }) => description));

  const items = [...variantsByCode].map(([code, variants]) => {
    const mainVariant = findMaxBy(variants, ({ prices }) => prices.length);
    const mainStems = getWordStems(mainVariant.name);
    const isSameItem = (text) =>
      text === mainVariant.name || hasCommonStem(mainStems, getWordStems(text));
    const matchingVariants = variants.filter(({ name }) => isSameItem(name));
    const { description, manufacturer, unitSize, isWeighted } = mainVariant;
    const names = [mainVariant, findMaxBy(matchingVariants, ({ name }) => name.length)].map(
      ({ name }) => readName(name),
    );
    if (
      description.length > mainVariant.name.length &&
      (names[0].text === '' || isSameItem(description))
    ) {
      names.push(readDescription(description));
    }
    return {
      chainId,
      code,
      names: names.filter(
        ({ text }, index) => text !== '' && names.findIndex((name) => name.text === text) === index,
      ),
      manufacturer,
      unitSize,
      isWeighted,
      medianPrice: computeMedianPrice(matchingVariants.flatMap(({ prices }) => prices)),
      conflictingNames: variants
        .filter((variant) => !matchingVariants.includes(variant))
        .map(({ name }) => name),
    };
  });
  return items.filter(({ names }) => !isNonProduct(names[0]?.text ?? ''));
}
