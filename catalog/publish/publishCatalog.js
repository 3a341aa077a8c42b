import { listPackIds } from '../../core/pack/manifest.js';
import { splitIntoBatches } from '../../core/splitIntoBatches.js';
import { diffDirectory, diffPrices, diffProducts } from './documentChanges.js';
import { packCatalog } from './packCatalog.js';
import { createPackWriter } from './packWriter.js';
import { createPackReader, openPublishedCatalog } from './publishedCatalog.js';
import { openPublisherState } from './publisherState.js';

const PACKS_PER_WRITE = 100;

function createCountingWriter(store) {
  const counts = { writeCount: 0, deleteCount: 0 };
  async function writeChanges(changes) {
    await store.writeChanges(changes);
    for (const { data } of changes) {
      counts[data === null ? 'deleteCount' : 'writeCount'] += 1;
    }
  }
  return { counts, writeChanges };
}

async function uploadPacks(packs, writeChanges, onProgress) {
  let completedCount = 0;
  for (const chunk of splitIntoBatches(packs, PACKS_PER_WRITE)) {
    await writeChanges(chunk.map(([id, data]) => ({ path: `packs/${id}`, data: { data } })));
    completedCount += chunk.length;
    onProgress({ step: 'packs', completedCount, totalCount: packs.length });
  }
}

async function writePriceDocuments({ target, baselines, asOf, writeChanges, onProgress }) {
  await writeChanges(await diffProducts(target, baselines));
  const branchesById = new Map(
    [...baselines, target]
      .flatMap((version) => version?.manifest.branches ?? [])
      .map((branch) => [branch.id, branch]),
  );
  for (const [index, branch] of [...branchesById.values()].entries()) {
    await writeChanges(await diffPrices(branch, target, baselines, Date.parse(asOf)));
    onProgress({ step: 'prices', completedCount: index + 1, totalCount: branchesById.size });
  }
}

/** A publish renews `publishedAt`, which would hide from phones that all prices are old. */
function assertSomeChainIsUpdated(chainSummaries) {
  const isUpdated = ({ status, branchCount }) =>
    ['built', 'partial'].includes(status) && branchCount > 0;
  if (!chainSummaries.some(isUpdated)) {
    const statuses = chainSummaries
      .filter(({ branchCount }) => branchCount > 0)
      .map(({ chainId, status }) => `${chainId}: ${status}`);
    throw new Error(`Every chain was kept, so nothing was published (${statuses.join(', ')}).`);
  }
}

/**
 * Publishes `builtCatalog` to `store` (see firestoreStore.js), writing only what changed. Phones
 * keep reading the previous version until `meta/snapshot` is replaced, so the process can be
 * killed at any point. Resolves to `{ version, chainSummaries, writeCount, deleteCount }`.
 */
export async function publishCatalog({
  builtCatalog,
  store,
  isPacksOnly = false,
  onlyChainId,
  canShrink = false,
  now = Date.now(),
  onProgress = () => {},
}) {
  if (onlyChainId !== undefined && !builtCatalog.chains.some(({ id }) => id === onlyChainId)) {
    throw new Error(`The built catalog has no chain "${onlyChainId}".`);
  }
  const state = await openPublisherState(store);
  const { asOf } = builtCatalog;
  if (Date.parse(asOf) < Date.parse(state.publishedAsOf)) {
    throw new Error(
      `The build of ${asOf} is older than the published one of ${state.publishedAsOf}.`,
    );
  }
  const storedPackIds = new Set(await store.listDocumentIds('packs'));
  const { packs, addPack } = createPackWriter();
  const readPack = createPackReader(store, packs);
  const openVersion = (manifestId) => manifestId && openPublishedCatalog(manifestId, readPack);
  const { counts, writeChanges } = createCountingWriter(store);

  const { manifestId, chainSummaries } = await packCatalog({
    builtCatalog,
    previous: await openVersion(state.publishedManifestId),
    onlyChainId,
    canShrink,
    addPack,
    onProgress,
  });
  const target = await openVersion(manifestId);
  if (target.manifest.branches.length === 0) {
    throw new Error('The catalog has no branch with prices, so nothing was published.');
  }
  assertSomeChainIsUpdated(chainSummaries);
  const newPacks = [...packs].filter(([packId]) => !storedPackIds.has(packId));
  await uploadPacks(newPacks, writeChanges, onProgress);

  const baselineIds = await state.beginDocuments(manifestId, isPacksOnly);
  await writeChanges(await diffDirectory(store, target.manifest));
  if (!isPacksOnly) {
    const baselines = await Promise.all(baselineIds.map(openVersion));
    await writePriceDocuments({ target, baselines, asOf, writeChanges, onProgress });
  }
  const retainedIds = await state.switchSnapshot({ manifestId, asOf, isPacksOnly, now });

  for (const retainedId of retainedIds) {
    const { manifest } = await openVersion(retainedId);
    [retainedId, ...listPackIds(manifest)].forEach((packId) => storedPackIds.delete(packId));
  }
  await writeChanges([...storedPackIds].map((id) => ({ path: `packs/${id}`, data: null })));

  return { version: manifestId, chainSummaries, ...counts };
}
