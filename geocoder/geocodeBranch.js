import { interpretAddress } from './interpretAddress.js';
import { locateMatches } from './locate.js';
import { matchFeatures } from './matchFeatures.js';
import { parseAddress } from './parseAddress.js';

/** Returns `{ lat, lng, precision, city }` for a row of a Stores file, or null. */
export function geocodeBranch(gazetteer, { city, address, name }) {
  const texts = [city, address, name].map((text) => parseAddress(String(text ?? '')));
  const locality =
    gazetteer.localitiesByCode.get(Number(city)) ??
    texts.map((tokens) => interpretAddress(gazetteer, tokens)).find(Boolean)?.localityMatch
      .locality;
  if (!locality) {
    return null;
  }
  const matches = matchFeatures(texts[1], gazetteer.getFeatureIndex(locality));
  const { lat, lng, precision } = locateMatches(locality, matches);
  return { lat, lng, precision, city: locality.name };
}
