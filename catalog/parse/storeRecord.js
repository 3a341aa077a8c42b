import { parseNumber } from './fields.js';

/** Converts a store row to a record, or to `{ reason }`. */
export function createStoreRecord(row, header) {
  const storeNumber = parseNumber(row.storeNumber);
  if (storeNumber === null) {
    return { reason: `StoreID "${row.storeNumber ?? ''}" is not a number` };
  }
  return {
    storeNumber,
    subChainNumber: parseNumber(row.subChainNumber ?? header.subChainNumber),
    subChainName: row.subChainName ?? header.subChainName ?? '',
    storeType: parseNumber(row.storeType),
    name: row.storeName ?? '',
    address: row.address ?? '',
    city: row.city ?? '',
  };
}
