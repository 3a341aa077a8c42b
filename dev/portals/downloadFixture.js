import { existsSync, mkdtempSync, readFileSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { gzipSync } from 'node:zlib';
import { downloadFeeds } from '../../catalog/download/downloadFeeds.js';
import { CERBERUS_USERNAME } from './cerberus.js';
import { startPortal } from './startPortal.js';

export const FEED_ID = '7290000000010';
const TODAY = '20270110';
export const YESTERDAY = '20270109';
const NOW = Date.parse('2027-01-10T15:00:00+02:00');

export const STORES_NAME = `Stores${FEED_ID}-000-${TODAY}-010000.xml`;

/** Returns a file name in the current form, such as `PriceFull...-001-007-20270110-060000.gz`. */
export const createName = (prefix, storeNumber, hour, date = TODAY) =>
  `${prefix}${FEED_ID}-001-${String(storeNumber).padStart(3, '0')}-${date}-${String(hour).padStart(2, '0')}0000.gz`;

/** Returns a small gzipped document whose content depends on `name`. */
export const createFeedBytes = (name) => gzipSync(`<Root><Name>${name}</Name><Items/></Root>`);

const cleanups = [];

/** Stops the portals and deletes the directories of every fixture. */
export async function disposeFixtures() {
  await Promise.all(cleanups.splice(0).map((cleanup) => cleanup()));
}

/**
 * Starts a fake portal that has the files `names`, with a chain that points at it and an empty
 * output directory. `download(overrides)` runs the real downloader and returns the chain's result.
 */
export async function createDownloadFixture({ family, names, id = 'test', ...portalOptions }) {
  const portal = await startPortal({
    family,
    feedId: FEED_ID,
    today: '2027-01-10',
    ...portalOptions,
  });
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'salsala-download-'));
  const chainDirectory = path.join(outputDirectory, id);
  cleanups.push(portal.close, () => rmSync(outputDirectory, { recursive: true }));

  const chain = {
    id,
    feedIds: [FEED_ID],
    portal: { family, url: portal.url, username: CERBERUS_USERNAME },
  };
  const publish = (fileNames) =>
    portal.addFiles(fileNames.map((name) => [name, createFeedBytes(name)]));
  publish(names);

  return {
    portal,
    chain,
    outputDirectory,
    chainDirectory,
    publish,
    async download({ httpOptions, ...overrides } = {}) {
      const results = await downloadFeeds({
        chains: [chain],
        outputDirectory,
        environment: {},
        now: NOW,
        httpOptions: { retryCount: 2, minBackoffMs: 1, ...httpOptions },
        ...overrides,
      });
      return results[0];
    },
    listSavedNames: () => (existsSync(chainDirectory) ? readdirSync(chainDirectory).sort() : []),
    readSavedFile: (name) => readFileSync(path.join(chainDirectory, name)),
    readReport: () => JSON.parse(readFileSync(path.join(outputDirectory, 'download-report.json'))),
    countRequests: (urlPart) => portal.requests.filter(({ url }) => url.includes(urlPart)).length,
  };
}
