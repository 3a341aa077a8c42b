import { gunzipSync } from 'node:zlib';
import { decodeBuffer } from 'encoding-sniffer';
import { unzipSync } from 'fflate';
import { FeedError } from './feedError.js';

export const MAX_FEED_BYTES = 200_000_000;

const GZIP_MAGIC = Buffer.from([0x1f, 0x8b]);
const ZIP_MAGIC = Buffer.from('PK');

export function createSizeError() {
  return new FeedError(`larger than the limit of ${MAX_FEED_BYTES / 1e6} MB decompressed`);
}

function decompressGzip(bytes) {
  try {
    return gunzipSync(bytes, { maxOutputLength: MAX_FEED_BYTES, chunkSize: 1 << 20 });
  } catch (error) {
    throw error.code === 'ERR_BUFFER_TOO_LARGE'
      ? createSizeError()
      : new FeedError(`truncated or corrupt gzip data (${error.message})`);
  }
}

function decompressZip(bytes) {
  let totalBytes = 0;
  let entries;
  try {
    // fflate allocates an entry's declared size and never writes past it.
    const filter = ({ name, originalSize }) => {
      totalBytes += originalSize;
      return totalBytes <= MAX_FEED_BYTES && !name.endsWith('/') && !name.startsWith('__MACOSX/');
    };
    entries = Object.values(unzipSync(bytes, { filter }));
  } catch (error) {
    throw new FeedError(`truncated or corrupt ZIP data (${error.message})`);
  }
  if (totalBytes > MAX_FEED_BYTES) {
    throw createSizeError();
  }
  if (entries.length !== 1) {
    throw new FeedError(`ZIP archive has ${entries.length} files, expected 1`);
  }
  return Buffer.from(entries[0].buffer, entries[0].byteOffset, entries[0].byteLength);
}

function decompressFeed(bytes) {
  const magic = bytes.subarray(0, 2);
  if (magic.equals(GZIP_MAGIC)) {
    return decompressGzip(bytes);
  }
  return magic.equals(ZIP_MAGIC) ? decompressZip(bytes) : bytes;
}

/** Returns the text of a feed. The container is given by the magic bytes: ZIP is often named .gz. */
export function decodeFeed(bytes) {
  return decodeBuffer(decompressFeed(bytes), { defaultEncoding: 'utf-8' });
}
