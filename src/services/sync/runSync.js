import { isSameArea } from '../../../core/grid.js';
import { PACK_FORMAT } from '../../../core/pack/container.js';
import { toBranch, toChain } from '../../../core/pack/documents.js';
import { SyncError } from '../../../core/pack/syncError.js';
import { createSnapshotWriter } from '../../database/catalog/snapshotWriter.js';
import { openDocumentReader } from './documentReader.js';
import { createPackLoader } from './packLoader.js';
import { openPackReader } from './packReader.js';
import { createSyncProgress } from './syncProgress.js';

/**
 * Copies a reader's catalog to a writer. A reader has `chains` and `groups` (selectBranches.js),
 * `readPriceTable(group, onBranchRead)`, called for each group in order, and
 * `readProducts(onProducts)`, called last.
 */
async function copyCatalog(reader, writer, progress) {
  progress.start(
    reader.groups.map((group) => toChain(group.chain)),
    reader.groups.reduce((count, group) => count + group.branches.length, 0),
  );
  await writer.writeChains(reader.chains.map(toChain));
  for (const group of reader.groups) {
    await writer.writePrices({
      chainId: group.chain.id,
      branches: group.branches.map(toBranch),
      table: await reader.readPriceTable(group, progress.completeBranch),
    });
    progress.completeChain(group.chain.id);
  }
  await reader.readProducts(writer.addProducts);
  await writer.writeProducts((fraction) => progress.setStage('products', fraction));
  progress.finish();
}

async function readMeta(catalogSource, task) {
  const meta = await task.request(() => catalogSource.getMeta());
  if (meta?.version === undefined) {
    throw new SyncError(
      meta?.isPublishing ? 'publishing' : 'unpublished',
      'No catalog exists yet.',
    );
  }
  if (meta.format > PACK_FORMAT) {
    throw new SyncError(
      'updateRequired',
      `Pack format ${meta.format} is newer than ${PACK_FORMAT}.`,
    );
  }
  if (meta.manifestId && meta.format < PACK_FORMAT) {
    throw new SyncError('publishing', `Pack format ${meta.format} is older than ${PACK_FORMAT}.`);
  }
  return meta;
}

/** Brings `snapshotStore` to the published version for `area`. It never sees the position. */
export async function runSync({
  area,
  task,
  onProgress,
  catalogSource,
  snapshotStore,
  packCache,
  clock,
}) {
  const meta = await readMeta(catalogSource, task);
  const version = String(meta.version);
  const getDates = () => ({
    publishedAt: typeof meta.publishedAt === 'string' ? meta.publishedAt : null,
    lastSyncAt: new Date(clock.getNow()).toISOString(),
  });
  const current = snapshotStore.getSnapshot();
  if (current?.version === version && isSameArea(current.area, area)) {
    await snapshotStore.confirm(getDates());
    return;
  }

  const progress = createSyncProgress(onProgress);
  const onDownloadProgress = (fraction) => progress.setStage('download', fraction);
  await packCache.prepare();
  const packLoader = createPackLoader({ catalogSource, packCache, task });
  try {
    const reader = meta.manifestId
      ? await openPackReader({ manifestId: meta.manifestId, area, packLoader, onDownloadProgress })
      : await openDocumentReader({ meta, area, catalogSource, task, onDownloadProgress });
    await snapshotStore.replace(async (database) => {
      await copyCatalog(reader, createSnapshotWriter(database, task.pause), progress);
      await packLoader.removeUnusedPacks();
      task.throwIfCancelled();
      return { version, area, ...getDates() };
    });
  } catch (error) {
    // On a full disk the cache would grow with every version. After any other failure the packs of
    // the current snapshot stay, for its next refresh.
    if (error.code === 'storage') {
      await packLoader.removeUnusedPacks().catch(() => {});
    }
    throw error;
  } finally {
    // After a failure, the batch that is downloading ahead must not outlive the sync.
    task.cancel();
    await packLoader.waitUntilIdle();
  }
}
