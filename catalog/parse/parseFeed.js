import { readFile, stat } from 'node:fs/promises';
import { basename } from 'node:path';
import { parseFeedFileName } from '../feedFileName.js';
import { createSizeError, decodeFeed, MAX_FEED_BYTES } from './decodeFeed.js';
import { detectRowType } from './dialects.js';
import { FeedError } from './feedError.js';
import { parseNumber } from './fields.js';
import { createPriceRecord } from './priceRecord.js';
import { createPromotionRecord } from './promotionRecord.js';
import { readRows } from './readRows.js';
import { createStoreRecord } from './storeRecord.js';

const RECORD_FACTORIES = {
  price: createPriceRecord,
  promotion: createPromotionRecord,
  store: createStoreRecord,
};

/** Super-Pharm's files without rows have only these elements, so the name must give the type. */
const EMPTY_ENVELOPE_PATTERN = /^OrderXml\/Envelope\/(BikoretNo|Header(\/Details)?)$/i;

/**
 * Parses a feed document of any dialect, or throws a FeedError. Returns `{ type, feedId,
 * subChainNumber, storeNumber, rowCount, records, rejected }`; each row is in one of the two lists.
 */
export function parseFeedXml(xml, fileName = '') {
  const records = [];
  const rejected = [];
  let type = null;
  let feedId;
  let hasKnownFields = false;

  const { header, containerType, unknownPath } = readRows(xml, (row, currentHeader, rowType) => {
    type ??= rowType ?? detectRowType(row);
    feedId ??= row.feedId;
    hasKnownFields ||= detectRowType(row) !== null;
    const record = RECORD_FACTORIES[type]?.(row, currentHeader) ?? { reason: 'unknown fields' };
    if (record.reason === undefined) {
      records.push(record);
    } else {
      rejected.push({ rowNumber: records.length + rejected.length + 1, ...record });
    }
  });

  const rowCount = records.length + rejected.length;
  const path = unknownPath.join('/');
  type ??= containerType;
  if (rowCount === 0 && EMPTY_ENVELOPE_PATTERN.test(path)) {
    type ??= parseFeedFileName(fileName)?.type ?? null;
  }
  if (type === null) {
    throw new FeedError(`unknown dialect: no known row element in ${path}`);
  }
  // Row fields outside a known row element would otherwise pass as a valid file without rows.
  if (rowCount === 0 && (header.itemCode || header.promotionId)) {
    throw new FeedError(`unknown dialect: rows in an unknown element, near ${path}`);
  }
  if (rowCount > 0 && records.length === 0 && !hasKnownFields) {
    throw new FeedError(`unknown dialect: the ${type} rows lack their required fields`);
  }
  return {
    type,
    feedId: header.feedId || feedId || null,
    subChainNumber: type === 'store' ? null : parseNumber(header.subChainNumber),
    storeNumber: type === 'store' ? null : parseNumber(header.storeNumber),
    rowCount,
    records,
    rejected,
  };
}

/** Reads and parses the feed file at `path`. A FeedError's message names the file and the cause. */
export async function parseFeedFile(path) {
  try {
    const { size } = await stat(path);
    if (size === 0) {
      throw new FeedError('empty file');
    }
    if (size > MAX_FEED_BYTES) {
      throw createSizeError();
    }
    return parseFeedXml(decodeFeed(await readFile(path)), basename(path));
  } catch (error) {
    if (error instanceof FeedError || error.syscall !== undefined) {
      throw new FeedError(`${path}: ${error.message}`, { cause: error });
    }
    throw error;
  }
}
