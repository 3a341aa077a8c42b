import { randomUUID } from 'node:crypto';
import { basename, join } from 'node:path';
import { CHAINS, findChainByFeedId, ONLINE_ONLY_FEED_IDS } from '../../chains.js';
import { FeedError } from '../../parse/feedError.js';
import { parseFeedFile } from '../../parse/parseFeed.js';
import { writeCompressedJson } from '../compressedJson.js';

/** Some headers carry only the first digits of the chain id; the file name then has the rest. */
function findChain(feedId, path) {
  const [nameDigits] = /\d{7,13}/.exec(basename(path)) ?? [];
  return (
    findChainByFeedId(feedId) ??
    CHAINS.find(({ feedIds }) => nameDigits && feedIds.some((id) => id.startsWith(nameDigits)))
  );
}

function findLatestUpdateTime(records) {
  return records.reduce((max, { updateTime }) => (updateTime > max ? updateTime : max), null);
}

async function stageFile({ path, parsedName, time: nameTime }, { stagingDirectory, cutoffTime }) {
  const isAfterCutoff = (type, time) =>
    type !== 'store' && cutoffTime !== null && time > cutoffTime;
  if (isAfterCutoff(parsedName?.type, nameTime)) {
    return { path, status: 'afterCutoff' };
  }
  const feed = await parseFeedFile(path);
  if (ONLINE_ONLY_FEED_IDS.includes(feed.feedId)) {
    return { path, status: 'onlineOnly' };
  }
  const chain = findChain(feed.feedId, path);
  if (chain === undefined) {
    throw new FeedError(`${path}: unknown ChainID ${feed.feedId}`);
  }
  // An empty full file is a fault at the chain, so the previous file stays in force.
  if (feed.rowCount === 0 && feed.type !== 'promotion') {
    return { path, status: 'empty' };
  }
  const time = nameTime ?? findLatestUpdateTime(feed.records);
  if (isAfterCutoff(feed.type, time)) {
    return { path, status: 'afterCutoff' };
  }
  if (time === null && feed.type !== 'store') {
    if (feed.rowCount === 0) {
      return { path, status: 'empty' };
    }
    throw new FeedError(`${path}: no date in the file name or in the rows`);
  }
  const file = { path, status: 'read', type: feed.type, chainId: chain.id, time };
  if (feed.type === 'store') {
    return { ...file, stores: feed.records };
  }
  const stagedPath = join(stagingDirectory, randomUUID());
  await writeCompressedJson(stagedPath, { records: feed.records, rejected: feed.rejected });
  return {
    ...file,
    stagedPath,
    rowCount: feed.rowCount,
    isFull: parsedName?.isFull ?? /full/i.test(basename(path)),
    storeNumbers: [feed.storeNumber, parsedName?.storeNumber].filter(Number.isInteger),
    subChainNumber: feed.subChainNumber,
  };
}

/**
 * Parses a series, newest first, up to its last readable full file, and writes the records to
 * `stagingDirectory`. Returns one entry per file, whose `status` is `read`, `refused`,
 * `superseded`, `afterCutoff`, `onlineOnly` or `empty`.
 */
export async function stageSeries({ series, ...options }) {
  const files = [];
  for (const file of series) {
    if (files.some(({ isFull }) => isFull)) {
      files.push({ path: file.path, status: 'superseded' });
      continue;
    }
    try {
      files.push(await stageFile(file, options));
    } catch (error) {
      if (!(error instanceof FeedError)) {
        throw error;
      }
      const chainId = findChain(null, file.path)?.id;
      files.push({ path: file.path, status: 'refused', chainId, message: error.message });
    }
  }
  return files;
}
