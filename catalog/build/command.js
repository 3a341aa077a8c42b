import { join } from 'node:path';
import { InvalidArgumentError, Option } from 'commander';
import { CHAINS } from '../chains.js';
import { parseIsraelEndTime } from '../parse/israelTime.js';
import { buildCatalog, DEFAULT_MAX_AGE_DAYS } from './buildCatalog.js';
import { REPORT_FILE_NAME } from './builtCatalog.js';
import { formatReport } from './report.js';

const TASK_LABELS = {
  stageSeries: 'Parsing files',
  summarizeChain: 'Collecting items',
  createProducts: 'Naming products',
  writeChainOffers: 'Writing prices',
};
const PROGRESS_INTERVAL_MS = 5000;

function parseAsOf(text) {
  const time = /^\d{4}-\d\d-\d\d$/.test(text) ? parseIsraelEndTime(text) : null;
  if (time === null) {
    throw new InvalidArgumentError('Expected a date as YYYY-MM-DD.');
  }
  return time;
}

function parseMaxAgeDays(text) {
  if (!/^([1-9]\d*|none)$/.test(text)) {
    throw new InvalidArgumentError('Expected a positive whole number or "none".');
  }
  return text === 'none' ? Infinity : Number(text);
}

function createProgressLogger() {
  let lastLogTime = Date.now();
  return ({ taskName, completedCount, totalCount }) => {
    if (completedCount === totalCount || Date.now() - lastLogTime >= PROGRESS_INTERVAL_MS) {
      lastLogTime = Date.now();
      console.error(
        `${TASK_LABELS[taskName]}: ${Math.floor((100 * completedCount) / totalCount)}%`,
      );
    }
  };
}

async function runBuild({ feeds, output, asOf, maxAgeDays, chain, overrides }) {
  const report = await buildCatalog({
    feedsDirectory: feeds,
    outputDirectory: output,
    cutoffTime: asOf,
    maxAgeDays,
    chainId: chain,
    overridesPath: overrides,
    onProgress: createProgressLogger(),
  });
  console.log(formatReport(report));
  if (report.branchCount === 0) {
    throw new Error(
      `No catalog was written: no branch in ${feeds} has usable prices and a location.`,
    );
  }
  console.log(
    `Built ${report.branchCount} branches of ${report.chains.length} chains with ${report.productCount} products. Details: ${join(output, REPORT_FILE_NAME)}`,
  );
}

export function registerBuildCommand(program) {
  program
    .command('build')
    .description('turn a directory of feed files into a catalog for publish')
    .requiredOption('--feeds <directory>', 'feed files, in any directory layout')
    .requiredOption('--output <directory>', 'where the catalog and its report are written')
    .option('--as-of <date>', 'import an archive as of the end of this day (YYYY-MM-DD)', parseAsOf)
    .option(
      '--max-age-days <days>',
      'leave out branches with older prices; "none" for no limit',
      parseMaxAgeDays,
      DEFAULT_MAX_AGE_DAYS,
    )
    .addOption(
      new Option('--chain <id>', 'write only this chain').choices(CHAINS.map(({ id }) => id)),
    )
    .option('--overrides <file>', 'branch corrections (default: catalog/branchOverrides.json)')
    .action(runBuild);
}
