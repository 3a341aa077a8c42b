import { createInterner } from '../collections.js';
import { decodePrices, encodePrices } from './columns.js';

// A serialized promotion is [description, bundlePrice, ...terms]. Few distinct terms exist, so each
// is stored once.

/** Returns the content of a pack that holds serialized `promotionSets` (see priceTable.js). */
export function encodePromotionPack(promotionSets) {
  const sets = promotionSets.map((set) => JSON.parse(set));
  const promotions = sets.flat();
  const termLists = [];
  const termIndexes = promotions
    .map(([, , ...terms]) => JSON.stringify(terms))
    .map(createInterner(termLists));
  return {
    json: [
      promotions.map(([description]) => description),
      termLists.map((terms) => JSON.parse(terms)),
    ],
    columns: [
      sets.map((set) => set.length),
      termIndexes,
      ...encodePrices(promotions.map(([, bundlePrice]) => bundlePrice)),
    ],
  };
}

export function decodePromotionPack({ json, columns }) {
  const [descriptions, termLists] = json;
  const [setSizes, termIndexes, shekelDeltas, agorot] = columns;
  const promotions = decodePrices(shekelDeltas, agorot).map((bundlePrice, index) =>
    [descriptions[index], bundlePrice].concat(termLists[termIndexes[index]]),
  );
  let setEnd = 0;
  return setSizes.map((size) => JSON.stringify(promotions.slice(setEnd, (setEnd += size))));
}
