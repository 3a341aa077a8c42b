import { encodeBranchPacks } from '../../core/pack/branchPack.js';
import { encodeChainBase } from '../../core/pack/chainBase.js';
import { indexValues } from '../../core/collections.js';
import { sortBarcodes } from '../../core/pack/columns.js';
import { NO_PROMOTIONS } from '../../core/pack/priceTable.js';
import { countPrices } from './selectChain.js';

/** The published base stays until a new one would cover this much more of the chain's prices. */
const MAX_BASE_DRIFT = 0.05;

/** Returns each item's distinct offers as `{ price, promotionIndex, branchCount }`. */
function countOffers(table) {
  const offersByItem = table.barcodes.map(() => []);
  for (const { itemIndexes, prices, promotionIndexes } of table.branches) {
    itemIndexes.forEach((itemIndex, index) => {
      const price = prices[index];
      const promotionIndex = promotionIndexes[index];
      const knownOffer = offersByItem[itemIndex].find(
        (offer) => offer.price === price && offer.promotionIndex === promotionIndex,
      );
      if (knownOffer) {
        knownOffer.branchCount += 1;
      } else {
        offersByItem[itemIndex].push({ price, promotionIndex, branchCount: 1 });
      }
    });
  }
  return offersByItem;
}

/** Returns the ChainBase of the offers that at least two branches share. */
function createChainBase(table) {
  const minBranchCount = Math.min(2, table.branches.length);
  const offersByBarcode = new Map(
    countOffers(table)
      .map((offers, itemIndex) => [
        table.barcodes[itemIndex],
        offers
          .filter((offer) => offer.branchCount >= minBranchCount)
          .sort((first, second) => second.branchCount - first.branchCount),
      ])
      .filter(([, offers]) => offers.length > 0),
  );
  const barcodes = sortBarcodes([...offersByBarcode.keys()]);
  const offers = barcodes.flatMap((barcode) => offersByBarcode.get(barcode));
  const offerSets = offers.map((offer) => table.promotionSets[offer.promotionIndex]);
  const promotionSets = [...new Set([NO_PROMOTIONS, ...offerSets])];
  const setIndexes = indexValues(promotionSets);
  let offerEnd = 0;
  return {
    barcodes,
    offerStarts: [
      0,
      ...barcodes.map((barcode) => (offerEnd += offersByBarcode.get(barcode).length)),
    ],
    prices: offers.map((offer) => offer.price),
    promotionIndexes: offerSets.map((set) => setIndexes.get(set)),
    promotionSets,
  };
}

/**
 * Packs one chain and returns its `{ chain, branches }` entries for the manifest. Phones hold the
 * base of the `previous` version, so it is reused while it fits, and only branch packs change.
 */
export async function packChain({ chain, branches, table }, previous, addPack) {
  const createEntries = ({ itemPackIds, promotionPackIds }, branchPacks) => ({
    chain: { ...chain, itemPackIds, promotionPackIds },
    branches: branches.map((branch, index) => ({ ...branch, packId: addPack(branchPacks[index]) })),
  });

  const newBase = createChainBase(table);
  const rebased = encodeBranchPacks(table, newBase);
  const previousChain = previous?.chainsById.get(chain.id);
  if (previousChain) {
    const { packs, explicitCount } = encodeBranchPacks(table, await previous.readBase(chain.id));
    if (explicitCount - rebased.explicitCount <= countPrices(branches) * MAX_BASE_DRIFT) {
      return createEntries(previousChain, packs);
    }
  }
  const { itemPacks, promotionPacks } = encodeChainBase(newBase);
  return createEntries(
    { itemPackIds: itemPacks.map(addPack), promotionPackIds: promotionPacks.map(addPack) },
    rebased.packs,
  );
}
