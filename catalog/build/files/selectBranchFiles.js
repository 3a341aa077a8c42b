import { DAY_MS } from '../../../core/time.js';

/** Some chains publish their whole range under a delta's name. */
const MIN_STANDALONE_DELTA_ROW_COUNT = 2000;
/** After a longer gap between two files, changes have been missed. */
const MAX_FILE_GAP_MS = 14 * DAY_MS;

function sortByTime(files) {
  return files.toSorted(
    (first, second) => first.time - second.time || second.isFull - first.isFull,
  );
}

function selectPriceFiles(files) {
  const fullIndex = files.findLastIndex(({ isFull }) => isFull);
  const baseIndex =
    fullIndex === -1
      ? files.findIndex(({ rowCount }) => rowCount >= MIN_STANDALONE_DELTA_ROW_COUNT)
      : fullIndex;
  return baseIndex === -1 ? [] : files.slice(baseIndex);
}

/** A delta that follows a long gap does not make the older prices current. */
function getPriceTime(priceFiles) {
  return priceFiles
    .map(({ time }) => time)
    .reduce((priceTime, time) => (time - priceTime <= MAX_FILE_GAP_MS ? time : priceTime));
}

/**
 * Selects one branch's last full files and the deltas after them, oldest first. Returns
 * `{ priceFiles, promotionFiles, priceTime }`, or null when there is no full price file.
 */
export function selectBranchFiles(files, oldestTime) {
  const sortedFiles = sortByTime(files);
  const priceFiles = selectPriceFiles(sortedFiles.filter(({ type }) => type === 'price'));
  if (priceFiles.length === 0) {
    return null;
  }
  const priceTime = getPriceTime(priceFiles);
  // Open-ended promotions in a file much older than the prices may have been withdrawn since.
  const oldestPromotionTime = Math.max(oldestTime, priceTime - MAX_FILE_GAP_MS);
  const promotionFiles = sortedFiles.filter(
    ({ type, time }) => type === 'promotion' && time >= oldestPromotionTime,
  );
  const fullIndex = promotionFiles.findLastIndex(({ isFull }) => isFull);
  return { priceFiles, promotionFiles: promotionFiles.slice(Math.max(fullIndex, 0)), priceTime };
}
