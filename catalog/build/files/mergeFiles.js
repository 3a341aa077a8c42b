import { normalizeBarcode } from '../../../core/barcode.js';
import { groupBy } from '../../../core/collections.js';
import { readCompressedJson } from '../compressedJson.js';

/** Of two rows for one product the later update wins; on a tie, the higher price is the safer. */
export function choosePriceRecord(first, second) {
  if (first === undefined) {
    return second;
  }
  if (first.updateTime === second.updateTime) {
    return second.price > first.price ? second : first;
  }
  return second.updateTime > first.updateTime ? second : first;
}

/**
 * Applies staged price files in order. Returns `{ recordsByCode, rejectedRows }`, keyed by item
 * code without leading zeros. A rejected row, such as a zero price, withdraws the earlier price.
 */
export async function mergePriceFiles(files) {
  const recordsByCode = new Map();
  let rejectedRows = [];
  for (const { stagedPath } of files) {
    const { records, rejected } = await readCompressedJson(stagedPath);
    rejectedRows = rejectedRows.concat(rejected);
    for (const { itemCode } of recordsByCode.size === 0 ? [] : [...rejected, ...records]) {
      recordsByCode.delete(normalizeBarcode(itemCode ?? ''));
    }
    for (const record of records) {
      const code = normalizeBarcode(record.itemCode);
      recordsByCode.set(code, choosePriceRecord(recordsByCode.get(code), record));
    }
  }
  return { recordsByCode, rejectedRows };
}

/** Joins the rows of the dialects that repeat a promotion once per item. */
function joinLineRecords(records) {
  const recordsByTerms = groupBy(records, ({ groups, updateTime, ...terms }) =>
    JSON.stringify([terms, groups[0].minimumBasket]),
  );
  return [...recordsByTerms.values()].map((rows) => ({
    ...rows[0],
    groups: [{ ...rows[0].groups[0], itemSets: rows.flatMap(({ groups }) => groups[0].itemSets) }],
  }));
}

/** Applies staged promotion files in order. A later file replaces a promotion with the same id. */
export async function mergePromotionFiles(files) {
  const recordsById = new Map();
  for (const { stagedPath } of files) {
    const { records } = await readCompressedJson(stagedPath);
    for (const [id, rows] of groupBy(records, ({ promotionId }) => normalizeBarcode(promotionId))) {
      recordsById.set(id, rows[0].layout === 'line' ? joinLineRecords(rows) : rows);
    }
  }
  return [...recordsById.values()].flat();
}
