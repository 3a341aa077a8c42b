import { groupBy } from '../../core/collections.js';
import { findActivityCenter } from './activityCenter.js';
import { addDistricts } from './districts.js';
import { addEnglishNames } from './englishNames.js';
import { createFeatureNames } from './feature.js';
import { createLocalityFinder } from './findLocality.js';
import { compactGeometry } from './geometry.js';
import { addEntrances, addJunctionSites } from './junctionSites.js';
import { buildLocalities } from './localities.js';
import { addNumberingDirections } from './numberingDirection.js';
import { addShopAddresses } from './shops.js';
import { addStops, parseStop } from './stops.js';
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
  const findLocality = createLocalityFinder(localities, sources.outlines);
  const stops = sources.stops.map((row) => parseStop(row, findLocality));
  const stopsByLocality = groupBy(stops, (stop) => stop.locality);
  const shopsByLocality = groupBy(sources.shops, findLocality);

  addJunctions(localities, sources);
  addTelAvivData(localities, sources);
  localities.forEach((locality) => addStops(locality, stopsByLocality.get(locality) ?? []));
  addEntrances(localities, sources);
  addJunctionSites(sources, findLocality);
  addShopAddresses(localities, sources);
  addEnglishNames(localities, sources);
  addDistricts(localities);
  return localities.map((locality) => ({
    ...locality,
    activityCenter: findActivityCenter(locality, {
      stops: stopsByLocality.get(locality) ?? [],
      shops: shopsByLocality.get(locality) ?? [],
    }),
    features: addNumberingDirections(
      locality.features
        .map((feature) => compactFeature(feature, locality))
        .filter((feature) => !feature.isSite || feature.points.length > 0),
    ),
  }));
}
