import { groupBy } from '../../../core/collections.js';
import { formatIsoTime } from '../../parse/israelTime.js';
import { findMaxBy, incrementCount } from '../collections.js';
import { selectBranchFiles } from '../files/selectBranchFiles.js';

function planBranch(files, storeDirectory, oldestTime) {
  const selection = selectBranchFiles(files, oldestTime);
  const { chainId, storeNumber, subChainNumber, time } = selection?.priceFiles[0] ?? files[0];
  const branch = storeDirectory.geocodeStore({ chainId, storeNumber, subChainNumber, time });
  const identity = { id: branch.id, chainId: branch.chainId };
  if (['online', 'excluded'].includes(branch.reason)) {
    return { omission: branch };
  }
  if (selection === null) {
    return { omission: { ...identity, reason: 'noFullPriceFile' } };
  }
  const { priceFiles, promotionFiles, priceTime } = selection;
  if (priceTime < oldestTime) {
    return { omission: { ...identity, reason: 'stale' } };
  }
  if (branch.reason !== undefined) {
    // Its rows still give evidence for names and barcodes.
    return { omission: branch, chainId: branch.chainId, priceFiles };
  }
  return {
    branch: { ...branch, priceUpdatedAt: formatIsoTime(priceTime) },
    chainId: branch.chainId,
    priceFiles,
    promotionFiles,
  };
}

/**
 * Groups staged price and promotion files by store. Returns one plan per store, with either
 * `branch` or `omission` (`{ id, chainId, reason }`), and the `priceFiles` that are usable.
 */
export function planBranches(files, storeDirectory, oldestTime) {
  const storeFiles = files
    .map((file) => ({
      ...file,
      storeNumber: storeDirectory.resolveStoreNumber(file.chainId, file.storeNumbers),
    }))
    .sort(
      (first, second) =>
        first.chainId.localeCompare(second.chainId) || first.storeNumber - second.storeNumber,
    );
  const filesByStore = groupBy(storeFiles, (file) => `${file.chainId}-${file.storeNumber}`);
  return [...filesByStore.values()].map((group) => planBranch(group, storeDirectory, oldestTime));
}

/** Counts the stores of each chain's newest Stores file by location precision or by reason. */
export function countGeocodedStores(storeFiles, storeDirectory) {
  const countsByChain = {};
  for (const [chainId, files] of groupBy(storeFiles, (file) => file.chainId)) {
    const { stores, time } = findMaxBy(files, (file) => file.time ?? 0);
    for (const { storeNumber } of stores) {
      const branch = storeDirectory.geocodeStore({ chainId, storeNumber, time });
      incrementCount(
        (countsByChain[branch.chainId] ??= {}),
        branch.reason ?? branch.locationPrecision,
      );
    }
  }
  return countsByChain;
}
