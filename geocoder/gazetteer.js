import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { gunzipSync, gzipSync } from 'node:zlib';
import { getLocalityNames } from '../core/localities/aliases.js';
import { createNameKey } from '../core/localities/tokenizeAddress.js';
import { createFeatureEntries } from './featureNames.js';
import { createNameIndex } from './nameIndex.js';

const FILE_NAME = 'gazetteer.json.gz';

// A function, because a bundle that passes its own directory may have no `import.meta.url`.
const getDefaultDirectory = () => path.join(path.dirname(fileURLToPath(import.meta.url)), 'data');

/** Writes `buildGazetteer`'s result to `dataDirectory`. */
export function writeGazetteer(localities, dataDirectory = getDefaultDirectory()) {
  const json = JSON.stringify(localities);
  writeFileSync(path.join(dataDirectory, FILE_NAME), gzipSync(json, { level: 9 }));
}

function indexLocalitiesByFeatureKey(localities) {
  const localitiesByKey = new Map();
  for (const locality of localities) {
    for (const { names, aliases } of locality.features) {
      for (const key of [...names, ...aliases].map(createNameKey)) {
        if (!localitiesByKey.get(key)?.push(locality)) {
          localitiesByKey.set(key, [locality]);
        }
      }
    }
  }
  return localitiesByKey;
}

/** Reads the gazetteer in `dataDirectory` and returns its look-up tables. */
export function readGazetteer(dataDirectory = getDefaultDirectory()) {
  const localities = JSON.parse(gunzipSync(readFileSync(path.join(dataDirectory, FILE_NAME))));
  const localitiesByFeatureKey = indexLocalitiesByFeatureKey(localities);
  const featureIndexes = new Map();
  const getFeatureIndex = (locality) => {
    if (!featureIndexes.has(locality)) {
      featureIndexes.set(locality, createNameIndex(createFeatureEntries(locality.features)));
    }
    return featureIndexes.get(locality);
  };
  return {
    localities,
    localitiesByCode: new Map(localities.map((locality) => [locality.code, locality])),
    localityIndex: createNameIndex(
      localities.flatMap((locality) =>
        [...getLocalityNames(locality), ...locality.aliases].map((name) => ({ name, locality })),
      ),
    ),
    getFeatureIndex,
    findLocalitiesWithFeature: (name) => localitiesByFeatureKey.get(createNameKey(name)) ?? [],
  };
}
