import { NOT_STOCKED_CODE } from './schema.js';

/** Regroups a PriceTable's offers by item with a counting sort. Branch order is kept. */
async function transposeTable(table, pause) {
  const starts = new Int32Array(table.barcodes.length + 1);
  const isSetUsed = new Uint8Array(table.promotionSets.length);
  for (const { itemIndexes, promotionIndexes } of table.branches) {
    for (let index = itemIndexes.length - 1; index >= 0; index -= 1) {
      starts[itemIndexes[index] + 1] += 1;
      isSetUsed[promotionIndexes[index]] = 1;
    }
    await pause();
  }
  for (let index = 1; index < starts.length; index += 1) {
    starts[index] += starts[index - 1];
  }

  const offerCount = starts[table.barcodes.length];
  const positions = new Int32Array(offerCount);
  const prices = new Int32Array(offerCount);
  const setIndexes = new Int32Array(offerCount);
  const cursors = starts.slice();
  for (const [position, branch] of table.branches.entries()) {
    const { itemIndexes, prices: branchPrices, promotionIndexes } = branch;
    for (let index = itemIndexes.length - 1; index >= 0; index -= 1) {
      const target = cursors[itemIndexes[index]]++;
      positions[target] = position;
      prices[target] = branchPrices[index];
      setIndexes[target] = promotionIndexes[index];
    }
    await pause();
  }
  return { starts, positions, prices, setIndexes, isSetUsed };
}

/**
 * Converts a PriceTable to rows of `offers`. The rows depend only on the offers, not on the
 * table's order. Resolves to `promotionSets`, whose ids start at `firstSetId`, and
 * `createRow(itemIndex)`, which gives `{ choices, variants, branchCount }` or null if unstocked.
 */
export async function createOfferRows(table, firstSetId, pause) {
  const { starts, positions, prices, setIndexes, isSetUsed } = await transposeTable(table, pause);
  const promotionSets = table.promotionSets.filter((_, index) => index > 0 && isSetUsed[index]);
  const setIdsByText = new Map(promotionSets.sort().map((set, index) => [set, firstSetId + index]));
  const setIds = table.promotionSets.map((set) => setIdsByText.get(set) ?? 0);
  const emptyCodes = table.branches.map(() => NOT_STOCKED_CODE);

  function createRow(itemIndex) {
    const start = starts[itemIndex];
    const end = starts[itemIndex + 1];
    if (start === end) {
      return null;
    }
    const codes = emptyCodes.slice();
    const variants = [];
    for (let index = start; index < end; index += 1) {
      const price = prices[index];
      const setId = setIds[setIndexes[index]];
      let offset = 0;
      while (
        offset < variants.length &&
        (variants[offset] !== price || variants[offset + 1] !== setId)
      ) {
        offset += 2;
      }
      if (offset === variants.length) {
        variants.push(price, setId);
      }
      codes[positions[index]] = NOT_STOCKED_CODE + 1 + offset / 2;
    }
    return { choices: String.fromCharCode.apply(null, codes), variants, branchCount: end - start };
  }

  return { promotionSets, createRow };
}
