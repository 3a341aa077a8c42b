import { isProduceBarcode } from '../../core/barcode.js';
import { groupBy } from '../../core/collections.js';
import { formatIsraelDate } from '../parse/israelTime.js';
import { incrementCount } from './collections.js';
import { PRODUCE_IDS } from './products/produce.js';

const OMISSION_LABELS = {
  online: 'online stores and picking centres',
  excluded: 'excluded by an override',
  noFullPriceFile: 'no full price file',
  stale: 'prices older than --max-age-days',
  unlisted: 'not in any Stores file (add an override)',
  notGeocoded: 'address not found (add an override)',
};
const MAX_LISTED_BRANCH_COUNT = 12;

function createChainReport({ id }, branches, result) {
  const dates = branches
    .filter(({ chainId }) => chainId === id)
    .map((branch) => branch.priceUpdatedAt)
    .sort();
  return {
    chainId: id,
    branchCount: result.branchIds.length,
    productCount: result.barcodes.size,
    priceCount: result.priceCount,
    promotedPriceCount: result.promotedPriceCount,
    produceCount: [...result.barcodes].filter(isProduceBarcode).length,
    oldestPriceAt: dates[0],
    newestPriceAt: dates.at(-1),
    droppedCounts: result.droppedCounts,
    promotionCounts: result.promotionCounts,
  };
}

/** Returns the content of report.json. */
export function createReport({ catalog, files, omissions, resultsByChain, geocodingCounts }) {
  const fileCounts = {};
  files.forEach(({ status }) => incrementCount(fileCounts, status));
  return {
    asOf: catalog.asOf,
    branchCount: catalog.branches.length,
    productCount: catalog.products.length,
    fileCounts,
    refusedFiles: files
      .filter(({ status }) => status === 'refused')
      .map(({ path, message }) => ({ path, message })),
    chains: catalog.chains.map((chain) =>
      createChainReport(chain, catalog.branches, resultsByChain.get(chain.id)),
    ),
    failedChainIds: catalog.failedChainIds,
    omittedBranches: omissions,
    geocodingCounts,
  };
}

function formatCounts(countObjects) {
  const totals = {};
  countObjects
    .flatMap(Object.entries)
    .forEach(([key, count]) => incrementCount(totals, key, count));
  return (
    Object.entries(totals)
      .map(([key, count]) => `${count} ${key}`)
      .join(', ') || 'none'
  );
}

function formatChainTable(chains) {
  const rows = [
    ['chain', 'branches', 'products', 'prices', 'promoted', 'produce', 'oldest', 'newest'],
    ...chains.map((chain) => [
      chain.chainId,
      chain.branchCount,
      chain.productCount,
      chain.priceCount,
      chain.promotedPriceCount,
      `${chain.produceCount}/${PRODUCE_IDS.length}`,
      formatIsraelDate(chain.oldestPriceAt),
      formatIsraelDate(chain.newestPriceAt),
    ]),
  ];
  return rows.map(
    ([name, ...cells]) => name.padEnd(24) + cells.map((cell) => String(cell).padStart(11)).join(''),
  );
}

function formatOmissions(omittedBranches) {
  return [...groupBy(omittedBranches, ({ reason }) => reason)].map(([reason, branches]) => {
    const ids = branches.slice(0, MAX_LISTED_BRANCH_COUNT).map(({ id }) => id);
    const suffix = branches.length > ids.length ? ', ...' : '';
    return `Left out ${branches.length}, ${OMISSION_LABELS[reason]}: ${ids.join(', ')}${suffix}`;
  });
}

/** Returns the summary that `build` prints. */
export function formatReport(report) {
  const { chains, failedChainIds } = report;
  return [
    ...(chains.length > 0 ? formatChainTable(chains) : []),
    `Files: ${formatCounts([report.fileCounts])}`,
    `Dropped prices: ${formatCounts(chains.map((chain) => chain.droppedCounts))}`,
    `Promotions: ${formatCounts(chains.map((chain) => chain.promotionCounts))}`,
    `Stores listed: ${formatCounts(Object.values(report.geocodingCounts))}`,
    ...formatOmissions(report.omittedBranches),
    ...(failedChainIds.length > 0 ? [`Failed chains: ${failedChainIds.join(', ')}`] : []),
    ...report.refusedFiles.map(({ message }) => `Refused ${message}`),
  ].join('\n');
}
