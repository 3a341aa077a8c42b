import { classifyItem } from '../../core/classifier/classifyItem.js';
import { getItemKey, getProductCategory } from '../../core/listItem.js';
import { tokenizeText } from '../../core/text.js';
import { addLowestPrices } from './searchPricedProducts.js';

const CANDIDATE_COUNT = 12;
const AMOUNT_WORDS = tokenizeText(
  'קילו ק"ג חצי חבילה חבילת בקבוק קופסה קופסת שקית קרטון של kg kilo',
);

/** Returns queries for `name`, from the whole name down to its first meaningful word. */
function listQueries(name) {
  const words = tokenizeText(name).filter((word) => !AMOUNT_WORDS.includes(word));
  const firstNoun = Math.max(
    0,
    words.findIndex((word) => !/^\d/.test(word)),
  );
  const shorterQueries = words
    .slice(firstNoun)
    .map((word, index) => words.slice(firstNoun, words.length - index).join(' '));
  return [...new Set([name, words.join(' '), ...shorterQueries])].filter(Boolean);
}

/** A product from another aisle, such as a chocolate for "milk", is never proposed. */
async function searchProduct(catalog, name, branchIds) {
  const { category, isConfident } = classifyItem(name);
  for (const query of listQueries(name)) {
    const products = await catalog.searchProducts({ query, branchIds, limit: CANDIDATE_COUNT });
    const product =
      products.find((candidate) => getProductCategory(candidate) === category) ??
      (!isConfident && query === name ? products[0] : undefined);
    if (product !== undefined) {
      return product;
    }
  }
  return undefined;
}

/**
 * Proposes a product in `branches` for each custom item: the one chosen for it before, or else the
 * best search result. Resolves to `[{ listItem, product, isAccepted }]`, with a null `product` when
 * there is none. An item that was skipped before starts skipped.
 */
export async function proposeProducts(catalog, { listItems, productMatches, branches, now }) {
  const branchIds = branches.map((branch) => branch.id);
  const priceProduct = async (product) =>
    product && (await addLowestPrices(catalog, [product], { branchIds, now }))[0];

  const proposals = [];
  for (const listItem of listItems) {
    const match = productMatches[getItemKey(listItem)];
    const earlierProduct =
      match?.barcode && (await catalog.getProducts([match.barcode])).get(match.barcode);
    const product =
      (await priceProduct(earlierProduct)) ??
      (await priceProduct(await searchProduct(catalog, listItem.customName, branchIds))) ??
      null;
    proposals.push({ listItem, product, isAccepted: product !== null && match?.barcode !== null });
  }
  return proposals;
}
