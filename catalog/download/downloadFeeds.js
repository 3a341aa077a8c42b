import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { downloadChain } from './downloadChain.js';
import { writeFileAtomically } from './feedDirectory.js';
import { createHostLimiters } from './httpClient.js';
import { DEFAULT_HTTP_OPTIONS } from './httpOptions.js';

const REPORT_NAME = 'download-report.json';
const CHAIN_CONCURRENCY = 4;

/** Returns the id of the chain whose portal has `chain`'s files. */
const getPublisherId = (chain) => chain.parentFeed?.chainId ?? chain.id;

function selectPublishers(chains, chainId) {
  const publishers = chains.filter((chain) => chain.portal !== null);
  if (chainId === undefined) {
    return publishers;
  }
  const chain = chains.find(({ id }) => id === chainId);
  const publisher = chain && publishers.find(({ id }) => id === getPublisherId(chain));
  if (publisher === undefined) {
    const chainIds = publishers.map(({ id }) => id).join(', ');
    throw new Error(`No portal for chain "${chainId}". Expected one of: ${chainIds}`);
  }
  return [publisher];
}

async function readPreviousResults(outputDirectory) {
  const reportPath = path.join(outputDirectory, REPORT_NAME);
  return existsSync(reportPath) ? (JSON.parse(await readFile(reportPath)).results ?? []) : [];
}

/**
 * Updates `outputDirectory/<chain id>/` from the portals of `chains`, or of `chainId` alone, and
 * writes `download-report.json`. Resolves to `downloadChain`'s result for each chain tried.
 * `environment` holds the passwords.
 */
export async function downloadFeeds({
  chains,
  chainId,
  outputDirectory,
  environment,
  now,
  httpOptions,
  onChainDone = () => {},
}) {
  const publishers = selectPublishers(chains, chainId);
  const options = { ...DEFAULT_HTTP_OPTIONS, ...httpOptions };
  const getHostLimiter = createHostLimiters(options.concurrency);
  // A run for one chain leaves the other chains' entries in the report.
  const otherResults =
    chainId === undefined
      ? []
      : (await readPreviousResults(outputDirectory)).filter(
          (result) => result.chainId !== publishers[0].id,
        );

  const results = await pLimit(CHAIN_CONCURRENCY).map(publishers, async (chain) => {
    const result = await downloadChain({
      chain,
      directory: path.join(outputDirectory, chain.id),
      environment,
      now,
      httpOptions: { ...options, getHostLimiter },
    });
    onChainDone(result, publishers.length);
    return result;
  });

  const allResults = [...otherResults, ...results];
  const failedIds = allResults
    .filter(({ error }) => error !== null)
    .map((result) => result.chainId);
  const failedChainIds = chains
    .filter((chain) => failedIds.includes(getPublisherId(chain)))
    .map(({ id }) => id);
  const report = JSON.stringify({ failedChainIds, results: allResults }, null, 2);
  await writeFileAtomically(outputDirectory, REPORT_NAME, `${report}\n`);
  return results;
}
