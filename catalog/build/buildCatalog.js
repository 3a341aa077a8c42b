import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import { basename, join } from 'node:path';
import { groupBy } from '../../core/collections.js';
import { DAY_MS } from '../../core/time.js';
import { loadGeocoder } from '../../geocoder/index.js';
import { CHAINS } from '../chains.js';
import { formatIsoTime } from '../parse/israelTime.js';
import { DEFAULT_OVERRIDES_PATH, readOverrides } from './branches/overrides.js';
import { countGeocodedStores, planBranches } from './branches/planBranches.js';
import { createStoreDirectory } from './branches/storeDirectory.js';
import { buildProducts } from './buildProducts.js';
import {
  commitBuiltCatalog,
  OFFERS_DIRECTORY_PREFIX,
  STAGING_DIRECTORY_PREFIX,
} from './builtCatalog.js';
import { createTaskPool } from './createTaskPool.js';
import { findFailedChainIds } from './failedChains.js';
import { listFeedSeries, readFailedDownloads } from './files/listFeedFiles.js';
import { createReport } from './report.js';

export const DEFAULT_MAX_AGE_DAYS = 14;

function createChain({ id, name, nameEn, colour, chainType }) {
  return { id, name, nameEn, colour, chainType };
}

async function assembleCatalog(options, pool) {
  const { feedSeries, overrides, failedDownloadIds, asOfTime, cutoffTime, oldestTime } = options;
  const { geocoder, stagingDirectory, offersDirectory, isChainSelected } = options;
  const asOf = formatIsoTime(asOfTime);
  const stagingTasks = feedSeries.map((series) => ({ series, stagingDirectory, cutoffTime }));
  const files = (await pool.runTasks('stageSeries', stagingTasks)).flat();

  const storeFiles = files.filter(({ type }) => type === 'store');
  const storeDirectory = createStoreDirectory({ storeFiles, overrides, geocoder });
  const plans = planBranches(
    files.filter((file) => file.stagedPath),
    storeDirectory,
    oldestTime,
  );
  // Every chain informs names and barcodes, so a build of one chain agrees with a full build.
  const { products, mappingsByChain } = await buildProducts(plans, pool);

  const branchPlans = plans.filter(({ branch }) => branch && isChainSelected(branch.chainId));
  const offerTasks = [...groupBy(branchPlans, (plan) => plan.chainId)]
    .map(([chainId, chainPlans]) => ({
      chainId,
      plans: chainPlans,
      mappingsByCode: mappingsByChain.get(chainId),
      asOf,
      offersDirectory,
    }))
    .sort((first, second) => second.plans.length - first.plans.length);
  const results = await pool.runTasks('writeChainOffers', offerTasks);
  const resultsByChain = new Map(
    results.map((result, index) => [offerTasks[index].chainId, result]),
  );

  const branchIds = new Set(results.flatMap((result) => result.branchIds));
  const branches = branchPlans.map(({ branch }) => branch).filter(({ id }) => branchIds.has(id));
  const builtChainIds = branches.map(({ chainId }) => chainId);
  const omissions = plans
    .map((plan) => plan.omission)
    .filter((omission) => omission && isChainSelected(omission.chainId));
  const catalog = {
    asOf,
    chains: CHAINS.filter(({ id }) => builtChainIds.includes(id)).map(createChain),
    branches,
    products: products
      .filter(({ barcode }) => results.some(({ barcodes }) => barcodes.has(barcode)))
      .sort((first, second) => (first.barcode < second.barcode ? -1 : 1)),
    failedChainIds: findFailedChainIds({
      failedDownloadIds,
      files,
      omissions,
      builtChainIds,
    }).filter(isChainSelected),
    offersDirectoryName: basename(offersDirectory),
  };
  const geocodingCounts = countGeocodedStores(storeFiles, storeDirectory);
  return {
    catalog,
    report: createReport({ catalog, files, omissions, resultsByChain, geocodingCounts }),
  };
}

/**
 * Builds a catalog from the feed files under `feedsDirectory` and resolves to the build report.
 * `cutoffTime` (epoch milliseconds) imports an archive as it stood then; `maxAgeDays` may be
 * Infinity. When no branch results, `outputDirectory` keeps its previous catalog.
 */
export async function buildCatalog({
  feedsDirectory,
  outputDirectory,
  cutoffTime = null,
  maxAgeDays = DEFAULT_MAX_AGE_DAYS,
  chainId = null,
  overridesPath = DEFAULT_OVERRIDES_PATH,
  onProgress = () => {},
}) {
  const asOfTime = cutoffTime ?? Date.now();
  const options = {
    asOfTime,
    cutoffTime,
    oldestTime: asOfTime - maxAgeDays * DAY_MS,
    isChainSelected: (id) => chainId === null || id === chainId,
    geocoder: loadGeocoder(),
    overrides: await readOverrides(overridesPath),
    feedSeries: await listFeedSeries(feedsDirectory),
    failedDownloadIds: await readFailedDownloads(feedsDirectory),
  };
  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(join(outputDirectory, STAGING_DIRECTORY_PREFIX));
  const offersDirectory = await mkdtemp(join(outputDirectory, OFFERS_DIRECTORY_PREFIX));
  const pool = createTaskPool(onProgress);
  let hasCatalog = false;
  try {
    const { catalog, report } = await assembleCatalog(
      { ...options, stagingDirectory, offersDirectory },
      pool,
    );
    hasCatalog = catalog.branches.length > 0;
    if (hasCatalog) {
      await commitBuiltCatalog(outputDirectory, catalog, report);
    }
    return report;
  } finally {
    await pool.close();
    await rm(stagingDirectory, { recursive: true, force: true });
    if (!hasCatalog) {
      await rm(offersDirectory, { recursive: true });
    }
  }
}
