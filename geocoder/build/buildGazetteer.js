import { addDistricts } from './districts.js';
import { addEnglishNames } from './englishNames.js';
import { createFeatureNames } from './feature.js';
import { compactGeometry } from './geometry.js';
import { buildLocalities } from './localities.js';
import { addShopAddresses } from './shops.js';
import { addStops } from './stops.js';
import { addJunctions, addTelAvivData, createRegistryFeatures } from './streets.js';

function compactFeature(feature, locality) {
  const { name, nameEn, isSite, isDistrict } = feature;
  return {
    name,
    nameEn,
    isSite,
    isDistrict,
    ...createFeatureNames(feature, locality),
    ...compactGeometry(feature, locality),
  };
}

/**
 * Computes the gazetteer from `readSources`' result: localities, each with its streets and sites.
 * A street without points is kept, so that its name is not read as a typo of another street.
 */
export function buildGazetteer(sources) {
  const localities = buildLocalities(sources).map((locality) => ({
    ...locality,
    features: createRegistryFeatures(sources.registryStreets[locality.code] ?? [], locality),
  }));
  addJunctions(localities, sources);
  addTelAvivData(localities, sources);
  addStops(localities, sources);
  addShopAddresses(localities, sources);
  addEnglishNames(localities, sources);
  addDistricts(localities);
  return localities.map((locality) => ({
    ...locality,
    features: locality.features
      .map((feature) => compactFeature(feature, locality))
      .filter((feature) => !feature.isSite || feature.points.length > 0),
  }));
}
