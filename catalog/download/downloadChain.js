import { setMaxListeners } from 'node:events';
import pLimit from 'p-limit';
import { pruneDirectory, readLocalSeries, writeFileAtomically } from './feedDirectory.js';
import { groupBySeries, isCurrent } from './feedSeries.js';
import { createHttpClient } from './httpClient.js';
import { PortalError } from './portalError.js';
import { LISTERS_BY_FAMILY } from './portals/index.js';
import { updateSeries } from './updateSeries.js';

/** After this many files in a row are unavailable, the portal is down and the rest are not tried. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 8;

function getPassword({ passwordVariable }, environment) {
  if (passwordVariable !== undefined && !environment[passwordVariable]) {
    throw new Error(`the environment variable ${passwordVariable} is not set`);
  }
  return passwordVariable === undefined ? '' : environment[passwordVariable];
}

/** Returns `saveFile(file)`, which records a file's own failure and throws the whole portal's. */
function createFileSaver(directory, result, signal) {
  let consecutiveFailureCount = 0;
  return async function saveFile(file) {
    try {
      await writeFileAtomically(directory, file.name, await file.download());
    } catch (error) {
      if (!(error instanceof PortalError) || error.code === 'refused' || signal.aborted) {
        throw error;
      }
      result.failedFiles.push({ name: file.name, reason: error.message });
      consecutiveFailureCount = error.code === 'unavailable' ? consecutiveFailureCount + 1 : 0;
      if (consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT) {
        throw new Error(`${consecutiveFailureCount} files in a row failed: ${error.message}`);
      }
      return false;
    }
    consecutiveFailureCount = 0;
    result.downloadedCount += 1;
    return true;
  };
}

/** Updates each listed series that has a current full file. Returns `{ type, hasBase }` for each. */
async function updateAllSeries({ files, directory, now, concurrency, saveFile, controller }) {
  const localSeries = await readLocalSeries(directory);
  const selectCurrent = (series = []) => series.filter((file) => isCurrent(file, now));
  const updates = [...groupBySeries(files)]
    .map(([key, series]) => ({
      listedFiles: selectCurrent(series),
      localFiles: selectCurrent(localSeries.get(key)),
    }))
    .filter(({ listedFiles }) => listedFiles.some((file) => file.isBase));

  // Every update settles before this returns, so that no write follows the chain's result.
  const outcomes = await pLimit(concurrency).map(updates, async (update) => {
    const hasBase = await updateSeries({ ...update, saveFile }).catch((error) =>
      controller.abort(error),
    );
    return { type: update.listedFiles[0].type, hasBase };
  });
  controller.signal.throwIfAborted();
  return outcomes;
}

async function assertUsable(outcomes, directory) {
  const priceOutcomes = outcomes.filter(({ type }) => type === 'price');
  const failedCount = priceOutcomes.filter(({ hasBase }) => !hasBase).length;
  if (priceOutcomes.length === 0) {
    throw new Error('the portal lists no current PriceFull file');
  }
  if (failedCount > priceOutcomes.length / 2) {
    throw new Error(`PriceFull failed for ${failedCount} of ${priceOutcomes.length} branches`);
  }
  const localFiles = [...(await readLocalSeries(directory)).values()].flat();
  if (!localFiles.some(({ type }) => type === 'store')) {
    throw new Error('no Stores file could be downloaded');
  }
}

/**
 * Updates `directory` from the chain's portal. Never rejects; resolves to
 * `{ chainId, downloadedCount, deletedCount, failedFiles, error }`, where `error` is null or the
 * reason that the chain failed.
 */
export async function downloadChain({ chain, directory, environment, now, httpOptions }) {
  const result = { chainId: chain.id, downloadedCount: 0, deletedCount: 0, failedFiles: [] };
  const controller = new AbortController();
  const { signal } = controller;
  // Each request that is backing off listens to the signal.
  setMaxListeners(0, signal);
  try {
    const password = getPassword(chain.portal, environment);
    const http = createHttpClient({ ...httpOptions, signal });
    const files = await LISTERS_BY_FAMILY[chain.portal.family]({ http, chain, password, now });
    const saveFile = createFileSaver(directory, result, signal);
    const { concurrency } = httpOptions;
    const outcomes = await updateAllSeries({
      files,
      directory,
      now,
      concurrency,
      saveFile,
      controller,
    });
    result.deletedCount = await pruneDirectory(directory, now);
    await assertUsable(outcomes, directory);
    return { ...result, error: null };
  } catch (error) {
    controller.abort(error);
    return { ...result, error: error.message };
  }
}
