import { isGtin } from '../../../core/barcode.js';
import { writeOffers } from '../builtCatalog.js';
import { incrementCount } from '../collections.js';
import { choosePriceRecord, mergePriceFiles, mergePromotionFiles } from '../files/mergeFiles.js';
import { resolvePromotions } from '../promotions/resolvePromotions.js';

function findDropReason(record, mapping) {
  if (mapping === undefined) {
    return 'nonProduct';
  }
  const isOtherItem =
    mapping.conflictingNames.includes(record.name) || mapping.isWeighted !== record.isWeighted;
  if (isOtherItem && !isGtin(mapping.barcode)) {
    return 'conflictingCode';
  }
  return record.price < mapping.minPrice || record.price > mapping.maxPrice ? 'outlier' : null;
}

/** Returns the one row that prices each barcode, with its `code` and the product's unit. */
function selectRows(recordsByCode, mappingsByCode, droppedCounts) {
  const rowsByBarcode = new Map();
  for (const [code, record] of recordsByCode) {
    const mapping = mappingsByCode.get(code);
    const reason = findDropReason(record, mapping);
    if (reason === null) {
      const { barcode, isProductWeighted } = mapping;
      const row = {
        barcode,
        code,
        price: record.price,
        updateTime: record.updateTime,
        isWeighted: isProductWeighted,
      };
      rowsByBarcode.set(barcode, choosePriceRecord(rowsByBarcode.get(barcode), row));
    } else {
      incrementCount(droppedCounts, reason);
    }
  }
  return [...rowsByBarcode.values()].sort((first, second) =>
    first.barcode < second.barcode ? -1 : 1,
  );
}

/**
 * Writes the offers of one chain's branches. Returns the ids of the branches that have any, the
 * barcodes offered, and counts for the report.
 */
export async function writeChainOffers({ plans, mappingsByCode, asOf, offersDirectory }) {
  const result = {
    branchIds: [],
    barcodes: new Set(),
    priceCount: 0,
    promotedPriceCount: 0,
    droppedCounts: {},
    promotionCounts: {},
  };
  for (const { branch, priceFiles, promotionFiles } of plans) {
    const { recordsByCode, rejectedRows } = await mergePriceFiles(priceFiles);
    for (const { reason } of rejectedRows) {
      incrementCount(result.droppedCounts, reason === 'zero price' ? 'zeroPrice' : 'invalidRow');
    }
    const rows = selectRows(recordsByCode, mappingsByCode, result.droppedCounts);
    if (rows.length === 0) {
      continue;
    }
    const { promotionsByCode, counts } = resolvePromotions(
      await mergePromotionFiles(promotionFiles),
      new Map(rows.map((row) => [row.code, row])),
      asOf,
    );
    const offers = rows.map(({ barcode, code, price }) => ({
      barcode,
      price,
      promotions: promotionsByCode.get(code) ?? [],
    }));
    await writeOffers(offersDirectory, branch.id, offers);

    result.branchIds.push(branch.id);
    result.priceCount += offers.length;
    result.promotedPriceCount += promotionsByCode.size;
    offers.forEach(({ barcode }) => result.barcodes.add(barcode));
    Object.entries(counts).forEach(([key, count]) =>
      incrementCount(result.promotionCounts, key, count),
    );
  }
  return result;
}
