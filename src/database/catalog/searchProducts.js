import { toProduct } from './queries.js';
import { NOT_STOCKED_CODE } from './schema.js';
import { createMatchExpressions } from './searchTerms.js';

/** A result's score is the weight of its best kind of match times the root of its branch count. */
const MATCH_WEIGHTS = { headWord: 1, word: 0.25, headPrefix: 0.2, prefix: 0.08 };

const NOT_STOCKED = String.fromCharCode(NOT_STOCKED_CODE);

// `selection` has a GLOB pattern per chain, which matches the `choices` of a product that none of
// the selected branches stocks. The index returns ids in ascending order, most widely stocked
// first, so each kind of match stops at its limit instead of ranking every result.
const SELECT_MATCHES = `
  SELECT * FROM (
    SELECT products.id, ? AS weight
    FROM product_search CROSS JOIN products ON products.id = product_search.rowid
    WHERE product_search MATCH ? AND EXISTS (
      SELECT 1 FROM selection CROSS JOIN offers USING (chain_index)
      WHERE offers.barcode = products.barcode AND choices NOT GLOB pattern
    )
    ORDER BY product_search.rowid LIMIT ?
  )`;

const SELECT_CANDIDATES = `
  WITH selection AS MATERIALIZED (
    SELECT value ->> 0 AS chain_index, value ->> 1 AS pattern FROM json_each(?)
  ),
  matches AS (${Object.keys(MATCH_WEIGHTS)
    .map(() => SELECT_MATCHES)
    .join(' UNION ALL ')})
  SELECT products.*, weight, (
    SELECT json_group_array(json_array(chain_index, choices))
    FROM selection CROSS JOIN offers USING (chain_index)
    WHERE offers.barcode = products.barcode AND choices NOT GLOB pattern
  ) AS stock
  FROM (SELECT id, max(weight) AS weight FROM matches GROUP BY id) CROSS JOIN products USING (id)`;

/** Returns a Map of chain index to `{ positions, pattern }` for the branches in `branchIds`. */
function selectBranches(branchIdsByChain, branchIds) {
  const selectedIds = new Set(branchIds);
  const selection = new Map();
  for (const [chainIndex, ids] of branchIdsByChain) {
    const positions = [...ids.keys()].filter((position) => selectedIds.has(ids[position]));
    if (positions.length > 0) {
      const pattern = ids.map((id) => (selectedIds.has(id) ? NOT_STOCKED : '?')).join('');
      selection.set(chainIndex, { positions, pattern });
    }
  }
  return selection;
}

function countBranches(stock, selection) {
  let branchCount = 0;
  for (const [chainIndex, choices] of stock) {
    const { positions } = selection.get(chainIndex);
    for (let index = 0; index < positions.length; index += 1) {
      branchCount += choices[positions[index]] === NOT_STOCKED ? 0 : 1;
    }
  }
  return branchCount;
}

/** Returns up to `limit` products that match `query` and are stocked in `branchIds`, best first. */
export async function searchProducts(
  { database, snapshot, branchIdsByChain },
  { query, branchIds, limit },
) {
  const expressions = createMatchExpressions(query);
  if (expressions === null) {
    return [];
  }
  const selection = selectBranches(branchIdsByChain, branchIds);
  const rows = await database.execute(SELECT_CANDIDATES, [
    JSON.stringify([...selection].map(([chainIndex, { pattern }]) => [chainIndex, pattern])),
    ...Object.entries(MATCH_WEIGHTS).flatMap(([matchType, weight]) => [
      weight,
      expressions[matchType],
      limit,
    ]),
  ]);
  return rows
    .map((row) => {
      const stock = JSON.parse(row.stock);
      const branchCount = countBranches(stock, selection);
      return { row, stock, branchCount, score: row.weight * Math.sqrt(branchCount) };
    })
    .sort((first, second) => second.score - first.score || first.row.id - second.row.id)
    .slice(0, limit)
    .map(({ row, stock, branchCount }) => ({
      ...toProduct(row),
      branchCount,
      chainIds: stock.map(([chainIndex]) => snapshot.chains[chainIndex].id),
    }));
}
