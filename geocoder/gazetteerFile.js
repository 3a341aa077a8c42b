// The file is gzipped JSON lines: a header, each locality's features, then the feature keys in
// shards by first letter. A query needs a few of these lines, so the others are never parsed.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { createNameKey } from '../core/localities/tokenizeAddress.js';
import { groupBy, memoize } from '../core/collections.js';

// One output buffer for the whole file saves a second copy of it.
const GUNZIP_CHUNK_BYTES = 2 ** 25;

function getFilePath(dataDirectory) {
  // A bundle passes its own directory and may have no `import.meta.url`.
  const directory = dataDirectory ?? fileURLToPath(new URL('data', import.meta.url));
  return path.join(directory, 'gazetteer.json.gz');
}

function listNationwideNames({ names, aliases, partialNames, isSite }) {
  // "מישור אדומים" identifies "צומת מישור אדומים"; a surname does not identify a street.
  return [...names, ...aliases, ...partialNames.filter((name) => isSite && name.includes(' '))];
}

/** Returns `[key, locality codes]` for every name by which a feature is found without a locality. */
function listCodesByFeatureKey(localities) {
  const pairs = localities.flatMap(({ code, features }) =>
    features.flatMap(listNationwideNames).map((name) => ({ key: createNameKey(name), code })),
  );
  return [...groupBy(pairs, (pair) => pair.key)].map(([key, group]) => [
    key,
    [...new Set(group.map((pair) => pair.code))],
  ]);
}

/** A stored feature. Its geometry is most of its size, so it stays JSON text until first used. */
class Feature {
  #geometry;

  constructor(storedFeature) {
    Object.assign(this, storedFeature);
  }

  get points() {
    return (this.#geometry ??= JSON.parse(this.geometryJson))[0];
  }

  get houses() {
    return (this.#geometry ??= JSON.parse(this.geometryJson))[1];
  }
}

const serializeFeature = ({ points, houses, ...properties }) => ({
  ...properties,
  geometryJson: JSON.stringify([points, houses]),
});

/** Writes `buildGazetteer`'s result to `dataDirectory`, by default geocoder/data/. */
export function writeGazetteerFile(localities, dataDirectory) {
  const keyShards = groupBy(listCodesByFeatureKey(localities), ([key]) => key[0]);
  const lines = [
    {
      localities: localities.map(({ features, ...locality }) => locality),
      keyInitials: [...keyShards.keys()],
    },
    ...localities.map((locality) => locality.features.map(serializeFeature)),
    ...keyShards.values(),
  ];
  const text = lines.map((line) => `${JSON.stringify(line)}\n`).join('');
  writeFileSync(getFilePath(dataDirectory), gzipSync(text, { level: 9 }));
}

function splitLines(buffer) {
  const lines = [];
  for (let start = 0; start < buffer.length;) {
    const end = buffer.indexOf('\n', start);
    lines.push(buffer.subarray(start, end));
    start = end + 1;
  }
  return lines;
}

/** Returns the `localities`, `readFeatures(locality)` and `findLocalityCodes(featureKey)`. */
export function readGazetteerFile(dataDirectory) {
  const [headerLine, ...lines] = splitLines(
    gunzipSync(readFileSync(getFilePath(dataDirectory)), { chunkSize: GUNZIP_CHUNK_BYTES }),
  );
  const { localities, keyInitials } = JSON.parse(headerLine);
  const keyLines = lines.slice(localities.length);
  const getKeyShard = memoize((shardIndex) => new Map(JSON.parse(keyLines[shardIndex] ?? '[]')));
  return {
    localities,
    readFeatures: (locality) =>
      JSON.parse(lines[localities.indexOf(locality)]).map((stored) => new Feature(stored)),
    findLocalityCodes: (featureKey) =>
      getKeyShard(keyInitials.indexOf(featureKey[0])).get(featureKey) ?? [],
  };
}
