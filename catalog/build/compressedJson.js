import { readFile, writeFile } from 'node:fs/promises';
import { gunzipSync, gzipSync } from 'node:zlib';

export async function writeCompressedJson(path, value) {
  await writeFile(path, gzipSync(JSON.stringify(value), { level: 1 }));
}

export async function readCompressedJson(path) {
  return JSON.parse(gunzipSync(await readFile(path), { chunkSize: 1 << 20 }).toString());
}
