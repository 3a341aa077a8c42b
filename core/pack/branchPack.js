import { createInterner, indexValues } from '../collections.js';
import {
  decodeBarcodes,
  decodePrices,
  encodeBarcodes,
  encodeGaps,
  encodePrices,
  sortBarcodes,
} from './columns.js';
import { createBranchColumns } from './priceTable.js';

// A branch pack lists the items of the chain's base that the branch stocks, each with a choice:
// n for the item's nth offer in the base, or EXPLICIT for an offer spelled out in this pack.
// Barcodes and promotion sets that the base lacks are in the pack too, numbered after the base's.

const EXPLICIT = 0;

function findChoice(base, itemIndex, price, promotionIndex) {
  if (itemIndex >= base.barcodes.length) {
    return EXPLICIT;
  }
  const start = base.offerStarts[itemIndex];
  for (let index = start; index < base.offerStarts[itemIndex + 1]; index += 1) {
    if (base.prices[index] === price && base.promotionIndexes[index] === promotionIndex) {
      return index - start + 1;
    }
  }
  return EXPLICIT;
}

/** Returns `{ packs, explicitCount }`: a pack's content for each branch of the PriceTable. */
export function encodeBranchPacks(table, base) {
  const baseItemIndexes = indexValues(base.barcodes);
  const basePromotionIndexes = indexValues(base.promotionSets);
  const toBaseItem = table.barcodes.map((barcode) => baseItemIndexes.get(barcode));
  const toBasePromotion = table.promotionSets.map((set) => basePromotionIndexes.get(set));
  let explicitCount = 0;

  const packs = table.branches.map(({ itemIndexes, prices, promotionIndexes }) => {
    const extraBarcodes = sortBarcodes(
      Array.from(
        itemIndexes.filter((itemIndex) => toBaseItem[itemIndex] === undefined),
        (itemIndex) => table.barcodes[itemIndex],
      ),
    );
    const extraIndexes = indexValues(extraBarcodes);
    const extraSets = [];
    const internExtraSet = createInterner(extraSets);
    const packIndexes = Array.from(
      itemIndexes,
      (itemIndex) =>
        toBaseItem[itemIndex] ?? base.barcodes.length + extraIndexes.get(table.barcodes[itemIndex]),
    );
    const order = [...packIndexes.keys()].sort((a, b) => packIndexes[a] - packIndexes[b]);

    const explicitPrices = [];
    const explicitPromotionIndexes = [];
    const choices = order.map((index) => {
      const promotionIndex =
        toBasePromotion[promotionIndexes[index]] ??
        base.promotionSets.length + internExtraSet(table.promotionSets[promotionIndexes[index]]);
      const choice = findChoice(base, packIndexes[index], prices[index], promotionIndex);
      if (choice === EXPLICIT) {
        explicitPrices.push(prices[index]);
        explicitPromotionIndexes.push(promotionIndex);
      }
      return choice;
    });
    explicitCount += explicitPrices.length;

    const { barcodeGaps, otherBarcodes } = encodeBarcodes(extraBarcodes);
    return {
      json: [otherBarcodes, extraSets],
      columns: [
        encodeGaps(order.map((index) => packIndexes[index])),
        choices,
        ...encodePrices(explicitPrices),
        explicitPromotionIndexes,
        barcodeGaps,
      ],
    };
  });
  return { packs, explicitCount };
}

/** Returns a PriceTable without branches, and `decodeBranch(pack)`, which gives BranchColumns. */
export function createBranchDecoder(base) {
  const table = {
    barcodes: base.barcodes.slice(),
    promotionSets: base.promotionSets.slice(),
    branches: [],
  };
  const internBarcode = createInterner(table.barcodes);
  const internSet = createInterner(table.promotionSets);

  function decodeBranch({ json, columns }) {
    const [itemGaps, choices, shekelDeltas, agorot, explicitSetIndexes, barcodeGaps] = columns;
    const [otherBarcodes, extraSets] = json;
    const extraItems = decodeBarcodes(barcodeGaps, otherBarcodes).map(internBarcode);
    const extraSetIndexes = extraSets.map(internSet);
    const explicitPrices = decodePrices(shekelDeltas, agorot);
    const { offerStarts, prices: basePrices, promotionIndexes: baseSetIndexes } = base;
    const baseItemCount = base.barcodes.length;
    const baseSetCount = base.promotionSets.length;
    const offerCount = choices.length;
    const { itemIndexes, prices, promotionIndexes } = createBranchColumns(offerCount);

    let itemIndex = 0;
    let explicitIndex = 0;
    for (let index = 0; index < offerCount; index += 1) {
      itemIndex += itemGaps[index];
      itemIndexes[index] =
        itemIndex < baseItemCount ? itemIndex : extraItems[itemIndex - baseItemCount];
      if (choices[index] === EXPLICIT) {
        const setIndex = explicitSetIndexes[explicitIndex];
        prices[index] = explicitPrices[explicitIndex];
        promotionIndexes[index] =
          setIndex < baseSetCount ? setIndex : extraSetIndexes[setIndex - baseSetCount];
        explicitIndex += 1;
      } else {
        const offerIndex = offerStarts[itemIndex] + choices[index] - 1;
        prices[index] = basePrices[offerIndex];
        promotionIndexes[index] = baseSetIndexes[offerIndex];
      }
    }
    return { itemIndexes, prices, promotionIndexes };
  }

  return { table, decodeBranch };
}
