import { readdir, readFile, stat } from 'node:fs/promises';
import { basename, join, sep } from 'node:path';
import { groupBy } from '../../../core/collections.js';
import { parseFeedFileName } from '../../feedFileName.js';
import { parseIsraelTime } from '../../parse/israelTime.js';

const DOWNLOAD_REPORT_FILE_NAME = 'download-report.json';
const NON_FEED_PATTERN = /\.(json|md|txt|tsv|csv|log|part|partial|tmp)$/i;

function describeFile(path) {
  const parsedName = parseFeedFileName(basename(path));
  return { path, parsedName, time: parsedName && parseIsraelTime(parsedName.localTime) };
}

function getSeriesKey({ path, parsedName }) {
  if (parsedName === null || parsedName.type === 'store') {
    return path;
  }
  return [
    parsedName.type,
    parsedName.feedId,
    parsedName.subChainNumber,
    parsedName.storeNumber,
  ].join();
}

/**
 * Lists the feed files under `directory` as series: the files of one store and type, newest first.
 * A Stores file, and a file whose name gives no store, is a series of its own.
 */
export async function listFeedSeries(directory) {
  const files = [];
  for (const relativePath of (await readdir(directory, { recursive: true })).sort()) {
    const path = join(directory, relativePath);
    const isHidden = relativePath.split(sep).some((segment) => segment.startsWith('.'));
    if (!isHidden && !NON_FEED_PATTERN.test(path) && (await stat(path)).isFile()) {
      files.push(describeFile(path));
    }
  }
  files.sort((first, second) => second.time - first.time);
  return [...groupBy(files, getSeriesKey).values()];
}

/** Returns the ids of the chains that `download` reported as failed in `directory`. */
export async function readFailedDownloads(directory) {
  try {
    const text = await readFile(join(directory, DOWNLOAD_REPORT_FILE_NAME), 'utf8');
    return JSON.parse(text).failedChainIds;
  } catch (error) {
    if (error.code === 'ENOENT') {
      return [];
    }
    throw new Error(`Cannot read ${DOWNLOAD_REPORT_FILE_NAME}: ${error.message}`, { cause: error });
  }
}
