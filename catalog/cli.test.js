import { spawnSync } from 'node:child_process';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { createFileWriter, formatPriceFeed } from '../dev/testing/feedFixtures.js';

const CLI_PATH = fileURLToPath(new URL('./cli.js', import.meta.url));
const writeFiles = createFileWriter();

function runCli(...args) {
  return spawnSync(process.execPath, [CLI_PATH, ...args], { encoding: 'utf8' });
}

test('parse prints one JSON object with prices in shekels', async () => {
  const directory = await writeFiles({
    feed: formatPriceFeed([{ ItemCode: '0123', ItemPrice: '7.9' }]),
  });
  expect(JSON.parse(runCli('parse', join(directory, 'feed')).stdout)).toMatchObject({
    type: 'price',
    rowCount: 1,
    records: [{ itemCode: '0123', price: '7.90' }],
    rejected: [],
  });
});

test('parse fails with the name of an unreadable file', async () => {
  const path = join(await writeFiles({}), 'missing.gz');
  expect(runCli('parse', path)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(path),
  });
});

test.each([
  [[], 'No catalog was written'],
  [['--as-of', '21/10/2026'], 'YYYY-MM-DD'],
  [['--max-age-days', 'forever'], 'positive whole number'],
])('build of an empty directory with %j fails with "%s"', async (args, message) => {
  const directory = await writeFiles({});
  const result = runCli(
    'build',
    '--feeds',
    directory,
    '--output',
    join(directory, 'catalog'),
    ...args,
  );
  expect(result).toMatchObject({ status: 1, stderr: expect.stringContaining(message) });
});
