/** Each stage's share of the progress bar, in percent. Download overlaps the other two. */
const STAGE_WEIGHTS = { download: 50, prices: 30, products: 20 };

/** Combines the stages of a sync, and calls `onProgress` once per percent or completed chain. */
export function createSyncProgress(onProgress) {
  const fractions = { download: 0, prices: 0, products: 0 };
  let progress = null;
  let completedBranchCount = 0;

  function report(changes) {
    progress = { ...progress, ...changes, completedBranchCount };
    onProgress(progress);
  }

  function setStage(stage, stageFraction) {
    fractions[stage] = stageFraction;
    const percent = Object.keys(fractions).reduce(
      (sum, name) => sum + fractions[name] * STAGE_WEIGHTS[name],
      0,
    );
    const fraction = Math.floor(percent) / 100;
    if (progress !== null && fraction > progress.fraction) {
      report({ fraction });
    }
  }

  return {
    setStage,

    start: (chains, branchCount) =>
      report({ fraction: 0, branchCount, chains, completedChainIds: [] }),

    completeBranch() {
      completedBranchCount += 1;
      setStage('prices', completedBranchCount / progress.branchCount);
    },

    completeChain: (chainId) =>
      report({ completedChainIds: [...progress.completedChainIds, chainId] }),

    finish: () => Object.keys(fractions).forEach((stage) => setStage(stage, 1)),
  };
}
