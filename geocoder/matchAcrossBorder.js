import { getDistanceMeters } from '../core/geo.js';
import { getPointDistance, projectPosition } from '../core/localities/plane.js';
import { isLocated, locateMatches } from './locateMatches.js';
import { matchFeatures } from './matchFeatures.js';
import { findLocalitiesWithFeatures } from './matchNationwide.js';
import { isExactMatch } from './nameEntries.js';
import { hasSeveralWords, isOverlapping, listSpans } from './parseAddress.js';

const MAX_CENTER_DISTANCE_METERS = 8000;
const MAX_STREET_GAP_METERS = 500;
const MAX_SITE_GAP_METERS = 1500;

/** True when `match` is a street with a number, or a site with a name of several words. */
function isSpecificMatch(match) {
  const isSpecific = match.feature.isSite ? hasSeveralWords(match.span) : match.houseNumber > 0;
  return (
    isSpecific && isExactMatch(match) && isLocated(match) && match.isComplete && !match.isGeneric
  );
}

/**
 * Returns `{ locality, featureMatches }` when the address is just outside the locality that it
 * names, and in exactly one neighbour. Cities adjoin, so people often name the wrong one.
 */
export function matchAcrossBorder(gazetteer, tokens, { locality: namedLocality, span }) {
  function isNearBorder({ locality, featureMatches }) {
    const point = projectPosition(locateMatches(locality, featureMatches), namedLocality);
    const maxGap = featureMatches[0].feature.isSite ? MAX_SITE_GAP_METERS : MAX_STREET_GAP_METERS;
    return gazetteer
      .getFeatures(namedLocality)
      .some(({ points }) => points.some((other) => getPointDistance(point, other) <= maxGap));
  }

  // In "כפר סבא, כפר סבא" the first name is not the neighbour's street of that name.
  const isNotLocalityName = (match) =>
    !gazetteer.localityIndex
      .findClosest(match.span.name)
      .some(({ entry }) => entry.locality === namedLocality);
  const otherSpans = listSpans(tokens).filter((other) => !isOverlapping(other, span));
  const results = findLocalitiesWithFeatures(gazetteer, otherSpans)
    .filter((locality) => locality !== namedLocality)
    .filter((locality) => getDistanceMeters(locality, namedLocality) <= MAX_CENTER_DISTANCE_METERS)
    .map((locality) => ({
      locality,
      featureMatches: matchFeatures(gazetteer, tokens, { locality, span })
        .filter(isSpecificMatch)
        .filter(isNotLocalityName),
    }))
    .filter((result) => result.featureMatches.length > 0 && isNearBorder(result));
  return results.length === 1 ? results[0] : undefined;
}
