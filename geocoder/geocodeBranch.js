import { getDistanceMeters } from '../core/geo.js';
import { normalizeName } from '../core/localities/tokenizeAddress.js';
import { findMinimum } from '../core/findMinimum.js';
import { matchBranchText, parseBranchText } from './branchText.js';
import { findCorrectedLocality } from './geocodeBranchByName.js';
import { inferBranchLocality } from './inferBranchLocality.js';
import { isLocated, locateMatches } from './locateMatches.js';

const MAX_NAME_MATCH_COST = 0.3;
const MAX_NEIGHBOR_DISTANCE_METERS = 8000;

/** Returns the locality of a feed's `City` value, which is a code or a name. */
function findDeclaredLocality(gazetteer, city) {
  const name = normalizeName(String(city ?? ''));
  if (/^\d*$/.test(name)) {
    return gazetteer.localitiesByCode.get(Number(name));
  }
  const matches = gazetteer.localityIndex.findClosest(name);
  // Of equally close names, the index returns the most populous locality's first.
  return findMinimum(matches, (match) => match.spellingCost)?.entry.locality;
}

function locateInLocality(gazetteer, { addressTokens, nameTokens }, locality) {
  const addressMatches = matchBranchText(gazetteer, addressTokens, locality);
  const nameMatches = matchBranchText(gazetteer, nameTokens, locality).filter(
    (match) => match.cost <= MAX_NAME_MATCH_COST,
  );
  const matches = [...addressMatches, ...nameMatches].filter(isLocated);
  const { lat, lng, precision } = locateMatches(locality, [
    ...matches.filter((match) => !match.isGeneric),
    ...matches.filter((match) => match.isGeneric),
  ]);
  return { lat, lng, precision, city: locality.name };
}

/**
 * Returns `{ lat, lng, precision, city }` for a row of a Stores file, or null. `city` is a locality
 * code, a name, '0' or empty.
 */
export function geocodeBranch(gazetteer, { city, address, name }) {
  const texts = { addressTokens: parseBranchText(address), nameTokens: parseBranchText(name) };
  const declaredLocality = findDeclaredLocality(gazetteer, city);
  const locality =
    declaredLocality &&
    (findCorrectedLocality(gazetteer, texts, declaredLocality) ?? declaredLocality);
  const position = locality && locateInLocality(gazetteer, texts, locality);
  if (position && position.precision !== 'locality') {
    return position;
  }

  const inferredLocality = inferBranchLocality(gazetteer, texts);
  const inferredPosition = inferredLocality && locateInLocality(gazetteer, texts, inferredLocality);
  if (!position) {
    return inferredPosition ?? null;
  }
  // A branch near a municipal border is often filed under the neighbouring locality.
  const isBetter =
    inferredPosition &&
    inferredPosition.precision !== 'locality' &&
    getDistanceMeters(position, inferredPosition) <= MAX_NEIGHBOR_DISTANCE_METERS;
  return isBetter ? inferredPosition : position;
}
