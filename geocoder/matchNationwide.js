import { getDistanceMeters } from '../core/geo.js';
import { isLocated, locateMatches } from './locateMatches.js';
import { matchFeatures } from './matchFeatures.js';
import { isExactMatch } from './nameEntries.js';
import { listSpans, listTokensOutside } from './parseAddress.js';
import { expandAbbreviations } from './vocabulary.js';

export const MAX_CANDIDATE_COUNT = 8;
const MAX_SAME_SITE_DISTANCE_METERS = 2000;

/** Returns the localities with a street or site named by one of `spans`, most populous first. */
export function findLocalitiesWithFeatures(gazetteer, spans) {
  const localities = spans.flatMap((span) =>
    gazetteer.findLocalitiesWithFeature(expandAbbreviations(span.name)),
  );
  return [...new Set(localities)].sort((first, second) => second.population - first.population);
}

/**
 * Returns up to 8 of `{ locality, match }`: the streets and sites whose exact name is all
 * of `tokens` but the house number, in the most populous localities.
 */
export function matchNationwide(gazetteer, tokens) {
  const wholeSpans = listSpans(tokens).filter(
    (span) => listTokensOutside(tokens, span).length === 0,
  );
  return findLocalitiesWithFeatures(gazetteer, wholeSpans)
    .slice(0, MAX_CANDIDATE_COUNT)
    .map((locality) => ({ locality, match: matchFeatures(gazetteer, tokens, { locality })[0] }))
    .filter(({ match }) => match && (isExactMatch(match) || match.feature.isSite));
}

/**
 * Returns the first of `matchNationwide`'s `results` when they are all one located place. A site
 * between two localities, such as an industrial zone, is listed under both.
 */
export function findSinglePlace(results) {
  const [first, ...others] = results;
  const locateResult = ({ locality, match }) => locateMatches(locality, [match]);
  const isSameSite = (result) =>
    first.match.feature.isSite &&
    getDistanceMeters(locateResult(first), locateResult(result)) <= MAX_SAME_SITE_DISTANCE_METERS;
  return first && isLocated(first.match) && others.every(isSameSite) ? first : undefined;
}
