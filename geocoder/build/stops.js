import { createNameKey } from '../../core/localities/tokenizeAddress.js';
import { cleanText } from '../../core/text.js';
import { createLocalityEntries } from '../nameEntries.js';
import { createNameIndex } from '../nameIndex.js';
import { GENERIC_WORDS, isNumber, isTypeWord } from '../vocabulary.js';
import { createFeature, hasSiteName, normalizeFeatureName } from './feature.js';
import { createRegistryMatcher } from './matchRegistry.js';

const STOP_DESCRIPTION =
  /^רחוב:\s*(?<street>.*?)(?: (?<number>\d+))?\s*עיר:\s*(?<city>.*?)\s*רציף:/;
const DIRECTION_SUFFIX = / (?:[אבגד]'?|ל(?:צפון|דרום|מזרח|מערב))$/;
// Stops at these sites say nothing about an address or a shop.
const IGNORED_SITE =
  /^(?:בית ספר|בית כנסת|גנ ילדימ|מסעפ|כביש|כניסה|יציאה|מחנה|בית עלמינ|רציפ|תחנת מוניות|תחנה תפעולית)/;
const COMMERCIAL_SITE = /^(?:אזור תעשיה|מרכז מסחרי|קניונ)/;

/** Returns `{ nameParts, street, number, position, locality }` for a row of the GTFS stops. */
export function parseStop(row, findLocality) {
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
    locality: findLocality(position, city),
  };
}

function isUsefulSiteName(name) {
  const isIdentifying = (word) =>
    word.length > 1 && !GENERIC_WORDS.has(word) && !isNumber(word) && !isTypeWord(word);
  return (
    COMMERCIAL_SITE.test(name) || (!IGNORED_SITE.test(name) && name.split(' ').some(isIdentifying))
  );
}

/** The register lists malls, hospitals and neighbourhoods as synonyms of the street they are on. */
function isSiteOnStreet(text, feature) {
  const words = normalizeFeatureName(text).split(' ');
  const isOfficialWord = (word) => createNameKey(feature.names[0]).includes(createNameKey(word));
  return (
    !feature.isSite &&
    words.some((word) => GENERIC_WORDS.has(word) && !isOfficialWord(word)) &&
    !words.some(isTypeWord)
  );
}

/**
 * Adds what its bus stops tell about a locality: house numbers from their descriptions, and cross
 * streets, malls, industrial zones and other sites from their names.
 */
export function addStops(locality, stops) {
  const findRegistryFeature = createRegistryMatcher(locality.features);
  const localityIndex = createNameIndex(createLocalityEntries([locality]));
  const addedFeatures = new Map();

  function findFeature(text, position, isStopName) {
    const feature = findRegistryFeature(text, position);
    return isStopName && feature && isSiteOnStreet(text, feature) ? undefined : feature;
  }

  function findOrAddFeature(text, position, isSite) {
    const name = normalizeFeatureName(text);
    const key = createNameKey(name);
    const feature = findFeature(text, position, isSite) ?? addedFeatures.get(key);
    if (feature || !isUsefulSiteName(name) || localityIndex.findClosest(name).length > 0) {
      return feature;
    }
    addedFeatures.set(
      key,
      createFeature({ name: text, isSite: isSite || hasSiteName(text) }, locality),
    );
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
        findFeature(part, position, true) ??
        findOrAddFeature(part.replace(DIRECTION_SUFFIX, ''), position, true);
      feature?.positions.push(position);
    }
  }
  locality.features.push(...addedFeatures.values());
}
