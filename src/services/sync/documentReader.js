import { getAreaBounds } from '../../../core/grid.js';
import { toOffer, toProduct } from '../../../core/pack/documents.js';
import { createPriceTableBuilder } from '../../../core/pack/priceTable.js';
import { SyncError } from '../../../core/pack/syncError.js';
import { splitIntoBatches } from '../../../core/splitIntoBatches.js';
import { selectBranches } from './selectBranches.js';
import { BATCH_SIZE } from './syncTask.js';

const PARALLEL_PRODUCT_QUERY_COUNT = 10;

/** The share of the download that is prices; the rest is products. */
const PRICE_SHARE = 0.9;

/** The collections change in place, so they are consistent only between two publishes. */
function assertNotPublishing(meta, expectedVersion) {
  if (meta?.isPublishing || meta?.version !== expectedVersion) {
    throw new SyncError('publishing', 'The catalog is being published.');
  }
}

/** Returns the reader (see runSync.js) of the one-document-per-price collections. */
export async function openDocumentReader({ meta, area, catalogSource, task, onDownloadProgress }) {
  assertNotPublishing(meta, meta.version);
  const [allChains, allBranches] = await task.request(() =>
    Promise.all([catalogSource.getChains(), catalogSource.getBranches(getAreaBounds(area))]),
  );
  const { chains, groups } = selectBranches(allChains, allBranches, area);
  const branchIds = groups.flatMap((group) => group.branches.map((branch) => branch.id));
  const batches = splitIntoBatches(branchIds, BATCH_SIZE);
  const offersByBranchId = new Map();
  const barcodes = new Set();
  let readBatchCount = 0;

  async function readNextBatch() {
    const batchIds = batches[readBatchCount];
    batchIds.forEach((branchId) => offersByBranchId.set(branchId, []));
    let page = { cursor: null };
    do {
      const { cursor } = page;
      page = await task.request(() => catalogSource.getPrices(batchIds, cursor));
      for (const document of page.documents) {
        barcodes.add(document.barcode);
        offersByBranchId.get(document.branchId).push(toOffer(document));
      }
      // Pages arrive in branch order, so the number of started branches measures the batch.
      const startedCount = batchIds.filter((id) => offersByBranchId.get(id).length > 0).length;
      const batchCount = readBatchCount + startedCount / batchIds.length;
      onDownloadProgress((PRICE_SHARE * batchCount) / batches.length);
    } while (page.cursor !== null);
    readBatchCount += 1;
  }

  return {
    chains,
    groups,

    async readPriceTable({ branches }, onBranchRead) {
      const { table, addBranch } = createPriceTableBuilder();
      for (const branch of branches) {
        if (!offersByBranchId.has(branch.id)) {
          await readNextBatch();
        }
        addBranch(offersByBranchId.get(branch.id));
        offersByBranchId.delete(branch.id);
        onBranchRead();
        await task.pause();
      }
      return table;
    },

    async readProducts(onProducts) {
      const queries = splitIntoBatches([...barcodes], BATCH_SIZE);
      const rounds = splitIntoBatches(queries, PARALLEL_PRODUCT_QUERY_COUNT);
      for (const [index, round] of rounds.entries()) {
        const results = await task.request(() =>
          Promise.all(round.map((batch) => catalogSource.getProducts(batch))),
        );
        onProducts(results.flat().map(toProduct));
        onDownloadProgress(PRICE_SHARE + ((1 - PRICE_SHARE) * (index + 1)) / rounds.length);
      }
      assertNotPublishing(await task.request(() => catalogSource.getMeta()), meta.version);
    },
  };
}
