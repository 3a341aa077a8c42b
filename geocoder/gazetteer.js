import { createNameKey } from '../core/localities/tokenizeAddress.js';
import { memoize } from '../core/collections.js';
import { readGazetteerFile } from './gazetteerFile.js';
import { createFeatureEntries, createLocalityEntries } from './nameEntries.js';
import { createNameIndex } from './nameIndex.js';

/**
 * Returns the look-up tables of the gazetteer in `dataDirectory`. A feature is a street, or a site
 * such as a mall, an industrial zone or a neighbourhood.
 */
export function openGazetteer(dataDirectory) {
  const { localities, readFeatures, findLocalityCodes } = readGazetteerFile(dataDirectory);
  const localitiesByCode = new Map(localities.map((locality) => [locality.code, locality]));
  const getFeatures = memoize(readFeatures);
  const getFeatureIndex = memoize((locality) =>
    createNameIndex(createFeatureEntries(getFeatures(locality))),
  );

  function findLocalitiesWithFeature(name) {
    return findLocalityCodes(createNameKey(name)).map((code) => localitiesByCode.get(code));
  }

  const localityIndex = createNameIndex(createLocalityEntries(localities));
  return {
    localitiesByCode,
    localityIndex,
    getFeatures,
    getFeatureIndex,
    findLocalitiesWithFeature,
  };
}
