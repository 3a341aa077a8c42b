const FILE_NAME_PATTERN = /^(null)?(price|promo|stores)(full)?(\d+)((?:-\d*)+)/i;
const TYPES_BY_PREFIX = { price: 'price', promo: 'promotion', stores: 'store' };
const TIMESTAMP_PATTERN = /^(20\d\d)(0[1-9]|1[0-2])(0[1-9]|[12]\d|3[01])(\d{0,6})$/;

/**
 * Parses a feed file's base name, or returns null when it is not one.
 *
 * Returns `{ type, isFull, hasNullPrefix, feedId, subChainNumber, storeNumber, localTime }`.
 * `type` is `price`, `promotion` or `store`. The two numbers are null when absent. `localTime` is
 * `YYYY-MM-DDThh:mm:ss` in Israel time, so names of one store sort by it.
 */
export function parseFeedFileName(name) {
  const match = FILE_NAME_PATTERN.exec(name);
  if (match === null) {
    return null;
  }
  const [, nullPrefix, typePrefix, fullSuffix, feedId, numberText] = match;
  const parts = numberText.split('-').filter((part) => part !== '');
  const timestampIndex = parts.findIndex((part) => TIMESTAMP_PATTERN.test(part));
  if (timestampIndex === -1) {
    return null;
  }
  const [, year, month, day, inlineTime] = TIMESTAMP_PATTERN.exec(parts[timestampIndex]);
  const time = (inlineTime || (parts[timestampIndex + 1] ?? '')).padEnd(6, '0');
  const ids = parts.slice(0, timestampIndex).map(Number);
  const type = TYPES_BY_PREFIX[typePrefix.toLowerCase()];
  return {
    type,
    isFull: type === 'store' || fullSuffix !== undefined,
    hasNullPrefix: nullPrefix !== undefined,
    feedId,
    subChainNumber: ids.length > 1 ? ids[0] : null,
    storeNumber: type === 'store' ? null : (ids.at(-1) ?? null),
    localTime: `${year}-${month}-${day}T${time.slice(0, 2)}:${time.slice(2, 4)}:${time.slice(4, 6)}`,
  };
}
