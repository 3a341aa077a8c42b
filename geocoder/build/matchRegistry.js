import { findMinimum } from '../../core/findMinimum.js';
import { projectPosition } from '../../core/localities/plane.js';
import { createFeatureEntries, NAME_COSTS } from '../nameEntries.js';
import { createNameIndex } from '../nameIndex.js';
import { isDistinctive, normalizeFeatureName, removeTypeWords } from './feature.js';

const MAX_SAME_STREET_DISTANCE_METERS = 200;
const SITE_WORDS = /(?:^| )(?:קניונ|מרכז|מתחמ|בית|אזור|פארק|מסופ|צומת|מחלפ|תחנת|תחנה|שוק|קרית|גנ) /;

const getDistance = (feature, position) =>
  Math.min(...feature.positions.map((other) => Math.hypot(...projectPosition(other, position))));

/**
 * Returns a function that finds which of the register's `features` a bus stop at `position` means
 * by `text`. The two sources word many names differently: "דרך זאב ז'בוטינסקי" and "ז'בוטינסקי".
 */
export function createRegistryMatcher(features) {
  const index = createNameIndex(createFeatureEntries(features));

  function findByName(name, position) {
    const matches = [name, removeTypeWords(name)]
      .flatMap((form) => [...index.findExact(form), ...index.findPhonetic(form)])
      .filter(({ entry }) => entry.nameCost < NAME_COSTS.partialNames);
    const getCost = ({ entry, spellingCost }) =>
      entry.nameCost +
      spellingCost +
      (isNearby(entry.feature, position) ? 0 : NAME_COSTS.aliases * 2);
    return findMinimum(matches, getCost)?.entry.feature;
  }

  /** Finds a street that passes by the stop and shares a word with `name`. */
  function findByWord(name, position) {
    const words = name.split(' ').filter((word) => isDistinctive(word));
    const streets = [name, ...words.slice(-1)]
      .flatMap((form) => index.findClosest(form))
      .map(({ entry }) => entry.feature)
      .filter((feature) => !feature.isSite && isNearby(feature, position));
    return findMinimum(streets, (street) => getDistance(street, position));
  }

  return (text, position) => {
    const name = normalizeFeatureName(text);
    if (name === '') {
      return undefined;
    }
    const namedFeature = findByName(name, position);
    if (namedFeature || SITE_WORDS.test(name)) {
      return namedFeature;
    }
    const street = findByWord(name, position);
    street?.synonyms.push(text);
    return street;
  };
}

/** True when `feature` passes within 200 m of `position`. */
export function isNearby(feature, position) {
  return getDistance(feature, position) <= MAX_SAME_STREET_DISTANCE_METERS;
}
