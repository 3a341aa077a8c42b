import { DAY_MS } from '../../core/time.js';
import { parseFeedFileName } from '../feedFileName.js';
import { parseIsraelTime } from '../parse/israelTime.js';

// A series is the successive files of one type for one branch, or a chain's Stores files.

/** Price and promotion files older than this are neither downloaded nor kept. */
const RETENTION_DAYS = 30;

// A listed name becomes a path, so it may not contain a separator.
const SAFE_NAME_PATTERN = /^[\w.-]{1,200}$/;

const compareFiles = (first, second) =>
  first.time - second.time || first.name.localeCompare(second.name);

/**
 * Returns a Map from a series key to its files, oldest first. Each is one of `files` with `type`,
 * `time` and `isBase` added. Names that are repeated, or are not feed names, are left out.
 */
export function groupBySeries(files) {
  const seriesByKey = new Map();
  for (const file of new Map(files.map((entry) => [entry.name, entry])).values()) {
    const fields = SAFE_NAME_PATTERN.test(file.name) ? parseFeedFileName(file.name) : null;
    const time = fields && parseIsraelTime(fields.localTime);
    if (time === null) {
      continue;
    }
    const key = `${fields.type} ${fields.feedId} ${fields.storeNumber}`;
    if (!seriesByKey.has(key)) {
      seriesByKey.set(key, []);
    }
    // A file with the NULL prefix is usually empty, so it never replaces a full file.
    const isBase = fields.isFull && !fields.hasNullPrefix;
    seriesByKey.get(key).push({ ...file, type: fields.type, time, isBase });
  }
  seriesByKey.forEach((series) => series.sort(compareFiles));
  return seriesByKey;
}

/** False for an expired file, and for a misdated one, which would supersede every later file. */
export function isCurrent({ type, time }, now) {
  const isExpired = type !== 'store' && time < now - RETENTION_DAYS * DAY_MS;
  return !isExpired && time < now + DAY_MS;
}

/** Returns the files of `series` that are expired or older than its newest full file. */
export function findSupersededFiles(series, now) {
  const base = series.findLast((file) => file.isBase && isCurrent(file, now));
  return series.filter((file) => base === undefined || (file !== base && file.time <= base.time));
}
