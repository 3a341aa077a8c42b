/** How many full files are tried, newest first, when they are corrupt or gone. */
const MAX_BASE_ATTEMPT_COUNT = 2;

/**
 * Brings one series up to date with its newest full file and the deltas after it. Resolves to
 * whether a listed full file, or a newer one, is on disk. `saveFile` resolves to false on failure.
 *
 * It stops at the first file that fails: later deltas would put a new date on old prices.
 */
export async function updateSeries({ listedFiles, localFiles, saveFile }) {
  const localBaseTime = localFiles.findLast((file) => file.isBase)?.time ?? -Infinity;
  const ensureFile = (file) => localFiles.some(({ name }) => name === file.name) || saveFile(file);
  const bases = listedFiles.filter((file) => file.isBase).reverse();

  let endTime = Infinity;
  for (const base of bases.slice(0, MAX_BASE_ATTEMPT_COUNT)) {
    if (base.time < localBaseTime) {
      return true;
    }
    if (await ensureFile(base)) {
      for (const delta of listedFiles.filter(({ time }) => time > base.time && time < endTime)) {
        if (!(await ensureFile(delta))) {
          break;
        }
      }
      return true;
    }
    endTime = base.time;
  }
  return false;
}
