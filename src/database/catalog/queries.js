import { parsePromotions } from '../../../core/pack/priceTable.js';
import { getActivePromotions } from '../../../core/promotion.js';
import { NOT_STOCKED_CODE } from './schema.js';
import { createMatchExpressions } from './searchTerms.js';

// Each query takes an open snapshot: `{ database, branchIdsByChain }` (see snapshotFile.js).

export function toProduct(row) {
  return {
    barcode: row.barcode,
    name: row.name,
    brand: row.brand,
    unitSize: row.unit_size,
    defaultCategory: row.default_category,
    isWeighted: row.is_weighted === 1,
  };
}

export async function getProducts({ database }, barcodes) {
  const rows = await database.execute(
    'SELECT * FROM products WHERE barcode IN (SELECT value FROM json_each(?))',
    [JSON.stringify(barcodes)],
  );
  return new Map(rows.map((row) => [row.barcode, toProduct(row)]));
}

async function getPromotionSets(database, setIds) {
  const rows = await database.execute(
    'SELECT * FROM promotion_sets WHERE id IN (SELECT value FROM json_each(?))',
    [JSON.stringify(setIds)],
  );
  return new Map([[0, []], ...rows.map((row) => [row.id, parsePromotions(row.promotions)])]);
}

export async function getOffers({ database, branchIdsByChain }, barcodes) {
  const rows = await database.execute(
    `SELECT * FROM offers
     WHERE chain_index IN (SELECT value FROM json_each(?))
       AND barcode IN (SELECT value FROM json_each(?))`,
    [JSON.stringify([...branchIdsByChain.keys()]), JSON.stringify(barcodes)],
  );
  const variantsByRow = rows.map((row) => JSON.parse(row.variants));
  const setIds = variantsByRow.flatMap((variants) =>
    variants.filter((_, index) => index % 2 === 1),
  );
  const promotionsById = await getPromotionSets(database, setIds);

  const offersByBarcode = new Map(rows.map((row) => [row.barcode, []]));
  rows.forEach((row, rowIndex) => {
    const variants = variantsByRow[rowIndex];
    const offers = offersByBarcode.get(row.barcode);
    branchIdsByChain.get(row.chain_index).forEach((branchId, position) => {
      const offset = (row.choices.charCodeAt(position) - NOT_STOCKED_CODE - 1) * 2;
      if (offset >= 0) {
        const promotions = promotionsById.get(variants[offset + 1]);
        offers.push({ branchId, price: variants[offset], promotions });
      }
    });
  });
  return offersByBarcode;
}

const MATCHING_IDS = '(SELECT rowid FROM product_search WHERE product_search MATCH ?)';

/** Returns a branch's rows, best match and most widely stocked first. A `limit` of -1 is none. */
function selectBranchRows(
  database,
  { chainIndex, position, match, category, isPromotedOnly, limit },
) {
  return database.execute(
    `WITH stocked AS (
       SELECT barcode, variants,
         (unicode(substr(choices, ?, 1)) - ${NOT_STOCKED_CODE + 1}) * 2 AS variant_offset
       FROM offers WHERE chain_index = ? AND variant_offset >= 0
     )
     SELECT products.*, variants ->> variant_offset AS price, promotion_sets.promotions
     FROM stocked
       CROSS JOIN products USING (barcode)
       LEFT JOIN promotion_sets ON promotion_sets.id = variants ->> (variant_offset + 1)
     WHERE (? IS NULL OR coalesce(default_category, 'other') = ?)
       ${isPromotedOnly ? 'AND variants ->> (variant_offset + 1) > 0' : ''}
       ${match ? `AND +products.id IN ${MATCHING_IDS}` : ''}
     ORDER BY ${match ? `products.id NOT IN ${MATCHING_IDS},` : ''} products.id
     LIMIT ?`,
    [
      position + 1,
      chainIndex,
      category,
      category,
      ...(match ? [match.prefix, match.headWord] : []),
      limit,
    ],
  );
}

export async function getBranchProducts(
  { database, branchIdsByChain },
  { branchId, query = '', category = null, isPromotedOnly = false, limit, offset = 0, now },
) {
  const [chainIndex, branchIds] =
    [...branchIdsByChain].find(([, ids]) => ids.includes(branchId)) ?? [];
  if (branchIds === undefined) {
    return [];
  }
  const rows = await selectBranchRows(database, {
    chainIndex,
    position: branchIds.indexOf(branchId),
    match: createMatchExpressions(query),
    category,
    isPromotedOnly,
    // Whether a promotion is active is decided below, so SQL cannot count the promoted rows.
    limit: isPromotedOnly ? -1 : offset + limit,
  });
  const results = [];
  for (let index = 0; index < rows.length && results.length < offset + limit; index += 1) {
    const row = rows[index];
    const promotions = row.promotions === null ? [] : parsePromotions(row.promotions);
    const offer = { branchId, price: row.price, promotions };
    if (!isPromotedOnly || getActivePromotions(offer, now).length > 0) {
      results.push({ product: toProduct(row), offer });
    }
  }
  return results.slice(offset);
}
