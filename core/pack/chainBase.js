import { splitIntoBatches } from '../splitIntoBatches.js';
import {
  decodeBarcodes,
  decodeOptionalIndexes,
  decodePrices,
  encodeBarcodes,
  encodeOptionalIndexes,
  encodePrices,
} from './columns.js';
import { decodePromotionPack, encodePromotionPack } from './promotionPack.js';

/**
 * @typedef {object} ChainBase The offers that several branches of a chain share.
 * @property {string[]} barcodes In pack order.
 * @property {number[]} offerStarts Item n's offers are at `offerStarts[n]` up to
 *   `offerStarts[n + 1]` in `prices` and `promotionIndexes`, most common first.
 * @property {number[]} prices
 * @property {number[]} promotionIndexes
 * @property {string[]} promotionSets
 */

// The sizes bound the time that decoding one pack blocks the JavaScript thread.
const ITEMS_PER_PACK = 6000;
const PROMOTION_SETS_PER_PACK = 2000;

function encodeItemPack(base, startIndex, barcodes) {
  const starts = base.offerStarts.slice(startIndex, startIndex + barcodes.length + 1);
  const sliceOffers = (column) => column.slice(starts[0], starts[barcodes.length]);
  const { barcodeGaps, otherBarcodes } = encodeBarcodes(barcodes);
  return {
    json: otherBarcodes,
    columns: [
      barcodeGaps,
      barcodes.map((_, index) => starts[index + 1] - starts[index]),
      ...encodePrices(sliceOffers(base.prices)),
      encodeOptionalIndexes(sliceOffers(base.promotionIndexes)),
    ],
  };
}

/** Returns the contents of the packs that hold `base`. */
export function encodeChainBase(base) {
  return {
    itemPacks: splitIntoBatches(base.barcodes, ITEMS_PER_PACK).map((barcodes, index) =>
      encodeItemPack(base, index * ITEMS_PER_PACK, barcodes),
    ),
    promotionPacks: splitIntoBatches(base.promotionSets, PROMOTION_SETS_PER_PACK).map(
      encodePromotionPack,
    ),
  };
}

/** Reads the base of a manifest's `chain`. `readPack(packId)` resolves to a pack's content. */
export async function readChainBase(chain, readPack) {
  const base = {
    barcodes: [],
    offerStarts: [0],
    prices: [],
    promotionIndexes: [],
    promotionSets: [],
  };
  for (const packId of chain.itemPackIds) {
    const { json: otherBarcodes, columns } = await readPack(packId);
    const [barcodeGaps, offerCounts, shekelDeltas, agorot, promotionCodes] = columns;
    let offerEnd = base.prices.length;
    base.offerStarts = base.offerStarts.concat(offerCounts.map((count) => (offerEnd += count)));
    base.barcodes = base.barcodes.concat(decodeBarcodes(barcodeGaps, otherBarcodes));
    base.prices = base.prices.concat(decodePrices(shekelDeltas, agorot));
    base.promotionIndexes = base.promotionIndexes.concat(decodeOptionalIndexes(promotionCodes));
  }
  for (const packId of chain.promotionPackIds) {
    base.promotionSets = base.promotionSets.concat(decodePromotionPack(await readPack(packId)));
  }
  return base;
}
