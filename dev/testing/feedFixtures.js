import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const RAMI_LEVY_FEED_ID = '7290058140886';

/** Formats an object as XML elements. An array repeats its element; undefined omits it. */
export function formatXml(fields) {
  const formatElement = (name, value) =>
    `<${name}>${typeof value === 'object' ? formatXml(value) : value}</${name}>`;
  return Object.entries(fields)
    .filter(([, values]) => values !== undefined)
    .flatMap(([name, values]) => [values].flat().map((value) => formatElement(name, value)))
    .join('\n');
}

function formatStoreFeed(body, { feedId = RAMI_LEVY_FEED_ID, storeNumber = 1 } = {}) {
  return formatXml({ Root: { ChainID: feedId, SubChainID: '001', StoreID: storeNumber, ...body } });
}

export function formatPriceFeed(items, store) {
  return formatStoreFeed({ Items: { Item: items } }, store);
}

export function formatPromotionFeed(promotions, store) {
  return formatStoreFeed({ Promotions: { Promotion: promotions } }, store);
}

/** `storesBySubChain` maps a subchain number to its Store elements. */
export function formatStoresFeed(storesBySubChain, feedId = RAMI_LEVY_FEED_ID) {
  const subChains = Object.entries(storesBySubChain).map(([SubChainID, stores]) => ({
    SubChainID,
    Stores: { Store: stores },
  }));
  return formatXml({ Root: { ChainID: feedId, SubChains: { SubChain: subChains } } });
}

/** Returns a chain's item as the build summarises it. */
export function createChainItem({ name = 'קפה נמס', isTruncated = false, ...fields }) {
  return {
    chainId: 'rami-levy',
    code: '7290000176420',
    names: [{ text: name, isTruncated }],
    manufacturer: '',
    unitSize: null,
    isWeighted: false,
    medianPrice: 1000,
    conflictingNames: [],
    ...fields,
  };
}

/** Returns `writeFiles(contentsByPath)`, which fills a new directory that is removed after the tests. */
export function createFileWriter() {
  const directories = [];
  afterAll(() => Promise.all(directories.map((directory) => rm(directory, { recursive: true }))));
  return async (contentsByPath) => {
    const directory = await mkdtemp(join(tmpdir(), 'salsala-feeds-'));
    directories.push(directory);
    for (const [path, content] of Object.entries(contentsByPath)) {
      await mkdir(dirname(join(directory, path)), { recursive: true });
      await writeFile(join(directory, path), content);
    }
    return directory;
  };
}
