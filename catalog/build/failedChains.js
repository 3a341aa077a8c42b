import { CHAINS } from '../chains.js';

/** Omissions that show a missing file, not a closed branch. */
const MISSING_FILE_REASONS = ['unlisted', 'noFullPriceFile'];

function getPublisherId(chainId) {
  return CHAINS.find(({ id }) => id === chainId)?.parentFeed?.chainId ?? chainId;
}

/**
 * Returns the chains whose last published prices should stay: the download of their feed failed,
 * or missing and corrupt files left it without a branch.
 */
export function findFailedChainIds({ failedDownloadIds, files, omissions, builtChainIds }) {
  const builtPublisherIds = builtChainIds.map(getPublisherId);
  const unusablePublisherIds = [
    ...files.filter(({ status }) => status === 'refused'),
    ...omissions.filter(({ reason }) => MISSING_FILE_REASONS.includes(reason)),
  ]
    .map(({ chainId }) => getPublisherId(chainId))
    .filter((id) => !builtPublisherIds.includes(id));
  const failedPublisherIds = [...failedDownloadIds, ...unusablePublisherIds];
  return CHAINS.map(({ id }) => id).filter((id) => failedPublisherIds.includes(getPublisherId(id)));
}
