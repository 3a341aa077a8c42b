import { getBounds, isPointInPolygon } from 'geolib';
import { findMinimum } from '../../core/localities/findMinimum.js';
import { projectPosition } from '../../core/localities/plane.js';
import { createNameKey, normalizeName } from '../../core/localities/tokenizeAddress.js';
import { cleanText } from '../../core/text.js';
import { createLocalityEntries } from '../nameEntries.js';
import { groupBy } from '../../core/pack/collections.js';
import { createNameIndex } from '../nameIndex.js';
import { GENERIC_WORDS, isNumber, isTypeWord } from '../vocabulary.js';
import { createFeature, normalizeFeatureName } from './feature.js';
import { createRegistryMatcher } from './matchRegistry.js';

const STOP_DESCRIPTION =
  /^רחוב:\s*(?<street>.*?)(?: (?<number>\d+))?\s*עיר:\s*(?<city>.*?)\s*רציף:/;
const DIRECTION_SUFFIX = / (?:[אבגד]'?|ל(?:צפון|דרום|מזרח|מערב))$/;
// Stops at these sites say nothing about an address or a shop.
const IGNORED_SITE =
  /^(?:בית ספר|בית כנסת|גנ ילדימ|מסעפ|כביש|כניסה|יציאה|מחנה|בית עלמינ|רציפ|תחנת מוניות|תחנה תפעולית)/;
const COMMERCIAL_SITE = /^(?:אזור תעשיה|מרכז מסחרי|קניונ)/;
const MAX_RURAL_STOP_DISTANCE_METERS = 3000;
const MAX_URBAN_STOP_DISTANCE_METERS = 15_000;

const getDistanceToCenter = (position, locality) =>
  Math.hypot(...projectPosition(position, locality));

/** Returns a function that finds the locality of a stop, whose city may be a regional council. */
function createLocalityFinder(localities, outlines) {
  const nameIndex = createNameIndex(createLocalityEntries(localities));
  const polygons = outlines.flatMap(({ properties, geometry }) => {
    const locality = localities.find(({ code }) => code === properties.code);
    const parts = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
    return locality ? parts.map(([ring]) => ({ locality, ring, bounds: getBounds(ring) })) : [];
  });
  const containsPosition = ({ ring, bounds }, { lat, lng }) =>
    lat >= bounds.minLat && lat <= bounds.maxLat && isPointInPolygon({ lat, lng }, ring);

  return (city, position) => {
    const findNearest = (candidates, maxDistance) => {
      const nearest = findMinimum(candidates, (item) => getDistanceToCenter(position, item));
      return nearest && getDistanceToCenter(position, nearest) <= maxDistance ? nearest : null;
    };
    const namedLocalities = nameIndex
      .findExact(normalizeName(city))
      .map(({ entry }) => entry.locality);
    return (
      findNearest(namedLocalities, MAX_URBAN_STOP_DISTANCE_METERS) ??
      polygons.find((polygon) => containsPosition(polygon, position))?.locality ??
      findNearest(localities, MAX_RURAL_STOP_DISTANCE_METERS)
    );
  };
}

function parseStop(row, findLocality) {
  const { street = '', number, city = '' } = STOP_DESCRIPTION.exec(row.stop_desc)?.groups ?? {};
  const position = { lat: Number(row.stop_lat), lng: Number(row.stop_lon) };
  return {
    nameParts: row.stop_name
      .replaceAll("''", '"')
      .replace(/^"(.*)"$/, '$1')
      .split(/[/\\]/)
      .map(cleanText),
    street: street.replaceAll("''", '"'),
    number: Number(number),
    position,
    locality: findLocality(city, position),
  };
}

function isUsefulSiteName(name) {
  const isIdentifying = (word) =>
    word.length > 1 && !GENERIC_WORDS.has(word) && !isNumber(word) && !isTypeWord(word);
  return (
    COMMERCIAL_SITE.test(name) || (!IGNORED_SITE.test(name) && name.split(' ').some(isIdentifying))
  );
}

function addLocalityStops(locality, stops) {
  const findRegistryFeature = createRegistryMatcher(locality.features);
  const localityIndex = createNameIndex(createLocalityEntries([locality]));
  const addedFeatures = new Map();

  function findOrAddFeature(text, position, isSite) {
    const name = normalizeFeatureName(text);
    const key = createNameKey(name);
    const feature = findRegistryFeature(text, position) ?? addedFeatures.get(key);
    if (feature || !isUsefulSiteName(name) || localityIndex.findClosest(name).length > 0) {
      return feature;
    }
    addedFeatures.set(key, createFeature({ name: text, isSite }, locality));
    return addedFeatures.get(key);
  }

  // Streets come first, so that a stop named after a street does not add it as a site.
  for (const { street, number, position } of stops) {
    const feature = findOrAddFeature(street, position, false);
    feature?.positions.push(position);
    feature?.houses.push({ number, ...position });
  }
  for (const { nameParts, position } of stops) {
    for (const part of nameParts) {
      const feature =
        findRegistryFeature(part, position) ??
        findOrAddFeature(part.replace(DIRECTION_SUFFIX, ''), position, true);
      feature?.positions.push(position);
    }
  }
  locality.features.push(...addedFeatures.values());
}

/**
 * Adds what bus stops tell about each locality: house numbers from their descriptions, and cross
 * streets, malls, industrial zones and other sites from their names.
 */
export function addStops(localities, { stops, outlines }) {
  const findLocality = createLocalityFinder(localities, outlines);
  const parsedStops = stops.map((row) => parseStop(row, findLocality));
  for (const [locality, localityStops] of groupBy(parsedStops, (stop) => stop.locality)) {
    if (locality) {
      addLocalityStops(locality, localityStops);
    }
  }
}
