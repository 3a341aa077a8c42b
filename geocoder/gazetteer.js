import { createNameKey } from '../core/localities/tokenizeAddress.js';
import { readGazetteerFile } from './gazetteerFile.js';
import { createFeatureEntries, createLocalityEntries } from './nameEntries.js';
import { createNameIndex } from './nameIndex.js';

/**
 * Returns the look-up tables of the gazetteer in `dataDirectory`. A feature is a street, or a site
 * such as a mall, an industrial zone or a neighbourhood.
 */
export function openGazetteer(dataDirectory) {
  const { localities, codesByFeatureKey, readFeatures } = readGazetteerFile(dataDirectory);
  const localitiesByCode = new Map(localities.map((locality) => [locality.code, locality]));
  const featureIndexes = new Map();

  function getFeatureIndex(locality) {
    if (!featureIndexes.has(locality)) {
      featureIndexes.set(locality, createNameIndex(createFeatureEntries(readFeatures(locality))));
    }
    return featureIndexes.get(locality);
  }

  function findLocalitiesWithFeature(name) {
    const codes = codesByFeatureKey.get(createNameKey(name)) ?? [];
    return codes.map((code) => localitiesByCode.get(code));
  }

  const localityIndex = createNameIndex(createLocalityEntries(localities));
  return { localitiesByCode, localityIndex, getFeatureIndex, findLocalitiesWithFeature };
}
