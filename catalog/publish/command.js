import { openBuiltCatalog } from '../build/builtCatalog.js';
import { publishCatalog } from './publishCatalog.js';

const EMULATOR_PROJECT_ID = 'demo-salsala';
const PROGRESS_INTERVAL_MS = 2000;

const STEP_LABELS = {
  chains: 'Packing chains',
  packs: 'Uploading packs',
  prices: 'Writing price documents of branches',
};

const STATUS_LABELS = {
  built: 'published',
  partial: 'published in part: the download failed',
  skipped: 'kept: not selected',
  failed: 'kept: the download failed',
  shrank: 'kept: the build has under half of its prices (see --allow-shrink)',
};

function resolveProjectId(project) {
  if (project === undefined && !process.env.FIRESTORE_EMULATOR_HOST) {
    throw new Error('--project is required unless FIRESTORE_EMULATOR_HOST is set.');
  }
  return project ?? EMULATOR_PROJECT_ID;
}

function createProgressPrinter() {
  let lastPrintedAt = Date.now();
  return ({ step, completedCount, totalCount }) => {
    if (completedCount === totalCount || Date.now() - lastPrintedAt >= PROGRESS_INTERVAL_MS) {
      lastPrintedAt = Date.now();
      console.error(`${STEP_LABELS[step]}: ${completedCount}/${totalCount}`);
    }
  };
}

function printSummary({ version, chainSummaries, writeCount, deleteCount }, isDryRun) {
  for (const { chainId, status, branchCount, priceCount } of chainSummaries) {
    const counts = `${String(branchCount).padStart(4)} branches ${String(priceCount).padStart(8)} prices`;
    console.log(`${chainId.padEnd(24)} ${counts}  ${STATUS_LABELS[status]}`);
  }
  console.log(
    isDryRun
      ? `Dry run: version ${version} needs ${writeCount} writes and ${deleteCount} deletes.`
      : `Published version ${version} with ${writeCount} writes and ${deleteCount} deletes.`,
  );
}

function ignoreWrites(store) {
  return { ...store, writeChanges: async () => {}, runTransaction: async () => {} };
}

async function runPublish({ catalog, project, packsOnly, dryRun, chain, allowShrink }) {
  const projectId = resolveProjectId(project);
  const builtCatalog = await openBuiltCatalog(catalog);
  // Loaded on demand, so that the other commands start without the Admin SDK.
  const { createFirestoreStore } = await import('./firestoreStore.js');
  const store = createFirestoreStore(projectId);
  try {
    const summary = await publishCatalog({
      builtCatalog,
      store: dryRun ? ignoreWrites(store) : store,
      isPacksOnly: packsOnly,
      onlyChainId: chain,
      canShrink: allowShrink,
      onProgress: createProgressPrinter(),
    });
    printSummary(summary, dryRun);
  } finally {
    await store.close();
  }
}

export function registerPublishCommand(program) {
  program
    .command('publish')
    .description('write a built catalog to Firestore')
    .requiredOption('--catalog <directory>', 'the output directory of the build command')
    .option('--project <id>', 'the Firebase project; required outside the emulator')
    .option('--packs-only', 'skip the per-price and per-product documents')
    .option('--chain <id>', 'publish one chain and keep the others as they are')
    .option('--allow-shrink', 'publish a chain even if it lost over half of its prices')
    .option('--dry-run', 'report the changes without writing them')
    .action(async (options, command) => {
      try {
        await runPublish(options);
      } catch (error) {
        command.error(`Publish failed: ${error.message}`);
      }
    });
}
