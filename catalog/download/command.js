import { InvalidArgumentError } from 'commander';
import { CHAINS } from '../chains.js';
import { DEFAULT_HTTP_OPTIONS } from './httpOptions.js';

const MAX_CONCURRENCY = 16;
const MAX_TIMEOUT_SECONDS = 3600;
const MAX_PRINTED_FILE_COUNT = 5;

function createIntegerParser(max) {
  return (text) => {
    if (!/^[1-9]\d*$/.test(text) || Number(text) > max) {
      throw new InvalidArgumentError(`Expected an integer from 1 to ${max}.`);
    }
    return Number(text);
  };
}

function formatResult({ chainId, downloadedCount, deletedCount, failedFiles, error }) {
  const counts = `${downloadedCount} downloaded, ${deletedCount} deleted, ${failedFiles.length} failed`;
  return [
    `${chainId}: ${error === null ? counts : `FAILED: ${error}`}`,
    ...failedFiles.slice(0, MAX_PRINTED_FILE_COUNT).map((file) => `  ${file.name}: ${file.reason}`),
  ].join('\n');
}

async function runDownload(chains, { output, chain, concurrency, timeout }) {
  // Loaded on demand, so that the other commands start without the HTML and cookie libraries.
  const { downloadFeeds } = await import('./downloadFeeds.js');
  let completedCount = 0;
  const results = await downloadFeeds({
    chains,
    chainId: chain,
    outputDirectory: output,
    environment: process.env,
    now: Date.now(),
    httpOptions: { concurrency, timeoutMs: timeout * 1000 },
    onChainDone(result, chainCount) {
      completedCount += 1;
      console.log(`[${completedCount}/${chainCount}] ${formatResult(result)}`);
    },
  });
  const successCount = results.filter(({ error }) => error === null).length;
  if (successCount === 0) {
    throw new Error('No chain could be downloaded.');
  }
  console.log(`Downloaded ${successCount} of ${results.length} chains to ${output}.`);
}

/**
 * Adds `download` to `program`. It fails only when every chain does, so that one portal cannot
 * stop the other chains from being built and published.
 */
export function registerDownloadCommand(program, chains = CHAINS) {
  program
    .command('download')
    .description("download the newest feed files from the chains' portals")
    .requiredOption('--output <directory>', 'the feed directory; files already there are reused')
    .option('--chain <id>', 'download one chain')
    .option(
      '--concurrency <count>',
      'requests per host',
      createIntegerParser(MAX_CONCURRENCY),
      DEFAULT_HTTP_OPTIONS.concurrency,
    )
    .option(
      '--timeout <seconds>',
      'time limit of one request',
      createIntegerParser(MAX_TIMEOUT_SECONDS),
      DEFAULT_HTTP_OPTIONS.timeoutMs / 1000,
    )
    .action((options) => runDownload(chains, options));
}
