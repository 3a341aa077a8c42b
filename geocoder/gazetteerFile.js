// The file is gzipped JSON lines: the localities, the feature keys, then each locality's features.
// A query needs the features of a few localities, so the other lines are never parsed.
import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { createNameKey } from '../core/localities/tokenizeAddress.js';
import { groupBy } from '../core/pack/collections.js';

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

/** Writes `buildGazetteer`'s result to `dataDirectory`, by default geocoder/data/. */
export function writeGazetteerFile(localities, dataDirectory) {
  const lines = [
    localities.map(({ features, ...locality }) => locality),
    listCodesByFeatureKey(localities),
    ...localities.map((locality) => locality.features),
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

/** Returns the `localities`, `codesByFeatureKey`, and `readFeatures(locality)`. */
export function readGazetteerFile(dataDirectory) {
  const [localitiesLine, keysLine, ...featureLines] = splitLines(
    gunzipSync(readFileSync(getFilePath(dataDirectory))),
  );
  const localities = JSON.parse(localitiesLine);
  return {
    localities,
    codesByFeatureKey: new Map(JSON.parse(keysLine)),
    readFeatures: (locality) => JSON.parse(featureLines[localities.indexOf(locality)]),
  };
}
