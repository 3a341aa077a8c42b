import { classifyItem } from '../../core/classifier/classifyItem.js';
import { getItemKey, getProductCategory } from '../../core/listItem.js';
import { removeKilograms } from '../../core/quantityText.js';
import { tokenizeText } from '../../core/text.js';
import { rankCandidates } from './rankCandidates.js';
import { addLowestPrices } from './searchPricedProducts.js';
import { getStapleQuery } from './stapleQueries.js';

const CANDIDATE_COUNT = 20;
const MAX_WORD_COUNT = 8;
const AMOUNT_WORDS = tokenizeText(`קילו ק"ג חצי חבילה חבילת חבילות בקבוק בקבוקי קופסה קופסת קופסאות
  שקית קרטון תבנית צרור קצת של kg kilo of`);

/**
 * Returns `[{ query, isComplete }]` for `name`, best first. The last queries drop its final words,
 * so they may find another product: "נייר" for "נייר אפייה".
 */
function listQueries(name) {
  const words = tokenizeText(removeKilograms(name))
    .filter((word) => !AMOUNT_WORDS.includes(word))
    .slice(0, MAX_WORD_COUNT);
  const plainName = words.join(' ');
  // "אורז 5 ק"ג" is a package size, but loose produce has no weight in its name.
  const isProduce = classifyItem(name).category === 'produce';
  const completeQueries = [
    getStapleQuery(name),
    !isProduce && name,
    getStapleQuery(plainName),
    plainName,
  ];
  const nouns = words.filter((word) => !/^\d/.test(word));
  const shorterQueries = nouns.map((_, index) => nouns.slice(0, nouns.length - index).join(' '));
  return [...new Set([...completeQueries, ...shorterQueries])]
    .filter(Boolean)
    .map((query) => ({ query, isComplete: completeQueries.includes(query) }));
}

/** A product from another aisle, such as a chocolate for "milk", is not proposed. */
async function searchProduct(catalog, name, branchIds) {
  const { category, isConfident } = classifyItem(name);
  for (const { query, isComplete } of listQueries(name)) {
    const results = await catalog.searchProducts({ query, branchIds, limit: CANDIDATE_COUNT });
    const products = rankCandidates(results, query);
    const product =
      products.find((candidate) => getProductCategory(candidate) === category) ??
      (isComplete && !isConfident ? products[0] : undefined);
    if (product !== undefined) {
      return { product, isComplete };
    }
  }
  return { product: undefined, isComplete: false };
}

async function proposeProduct(catalog, listItem, match, { branchIds, chainCount, now }) {
  const priceProduct = async (product) =>
    product && (await addLowestPrices(catalog, [product], { branchIds, now }))[0];

  if (match?.barcode) {
    const products = await catalog.getProducts([match.barcode]);
    const earlierProduct = await priceProduct(products.get(match.barcode));
    if (earlierProduct) {
      return { listItem, product: earlierProduct, isAccepted: true };
    }
  }
  const { product, isComplete } = await searchProduct(catalog, listItem.customName, branchIds);
  // A product of one chain would make that chain the cheapest, as the only one that has it.
  const isComparable = chainCount === 1 || product?.chainIds.length > 1;
  const isAccepted = isComplete && isComparable && match?.barcode !== null;
  return { listItem, product: (await priceProduct(product)) ?? null, isAccepted };
}

/**
 * Proposes a product in `branches` for each custom item: the one chosen for it before, or else the
 * most ordinary search result. Resolves to `[{ listItem, product, isAccepted }]`, with a null
 * `product` when there is none. An item starts unaccepted when it was skipped before, or when the
 * product matches only a part of its name or is sold by only one of the chains.
 */
export async function proposeProducts(catalog, { listItems, productMatches, branches, now }) {
  const branchIds = branches.map((branch) => branch.id);
  const chainCount = new Set(branches.map((branch) => branch.chainId)).size;
  const proposals = [];
  for (const listItem of listItems) {
    const match = productMatches[getItemKey(listItem)];
    proposals.push(await proposeProduct(catalog, listItem, match, { branchIds, chainCount, now }));
  }
  return proposals;
}
