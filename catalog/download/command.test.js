import { Command } from 'commander';
import {
  STORES_NAME,
  createDownloadFixture,
  createName,
  disposeFixtures,
} from '../../dev/portals/downloadFixture.js';
import { registerDownloadCommand } from './command.js';

const NAMES = [STORES_NAME, createName('PriceFull', 1, 6)];

/** Runs the command for the chains of `fixtures` only, into the first one's directory. */
function runCommand(fixtures, ...options) {
  const program = new Command().exitOverride().configureOutput({ writeErr: () => {} });
  registerDownloadCommand(
    program,
    fixtures.map((fixture) => fixture.chain),
  );
  const commandLine = ['download', '--output', fixtures[0].outputDirectory, ...options];
  return program.parseAsync(commandLine, { from: 'user' });
}

const createFixture = (id, names) => createDownloadFixture({ family: 'bina', id, names });

beforeEach(() => {
  jest.spyOn(console, 'log').mockImplementation(() => {});
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse('2027-01-10T12:00:00Z'));
});

afterEach(() => {
  jest.restoreAllMocks();
  return disposeFixtures();
});

test("succeeds when one chain does, and prints each chain's outcome", async () => {
  await runCommand([await createFixture('good', NAMES), await createFixture('empty', [])]);
  const output = console.log.mock.calls.join('\n');
  expect(output).toContain('good: 2 downloaded, 0 deleted, 0 failed');
  expect(output).toContain('empty: FAILED: the portal lists no current PriceFull file');
  expect(output).toContain('Downloaded 1 of 2 chains');
});

test('fails when every chain does', async () => {
  await expect(runCommand([await createFixture('empty', [])])).rejects.toThrow(/No chain/);
});

test('--chain contacts only that chain', async () => {
  const fixtures = [await createFixture('first', NAMES), await createFixture('second', NAMES)];
  await runCommand(fixtures, '--chain', 'first');
  expect(fixtures[0].listSavedNames()).toHaveLength(2);
  expect(fixtures[1].portal.requests).toEqual([]);
});

test('an unknown --chain lists the known ones', async () => {
  await expect(runCommand([await createFixture('good', NAMES)], '--chain', 'x')).rejects.toThrow(
    'No portal for chain "x". Expected one of: good',
  );
});

test.each(['0', '17', 'many'])('refuses --concurrency %s', async (value) => {
  await expect(
    runCommand([await createFixture('good', NAMES)], '--concurrency', value),
  ).rejects.toThrow(/integer from 1 to 16/);
});
