import { findMinimum } from '../core/findMinimum.js';
import { matchBranchText } from './branchText.js';
import { findLocalityMentions } from './localityMentions.js';
import { findMeetingPoint, isLocated } from './locateMatches.js';
import { isCity } from './matchLocalities.js';
import { findLocalitiesWithFeatures, findSinglePlace, matchNationwide } from './matchNationwide.js';
import { isExactMatch } from './nameEntries.js';
import { hasSeveralWords, isHouseNumber, listSpans } from './parseAddress.js';

const MIN_UNIQUE_LETTER_COUNT = 5;
const MAX_NEIGHBOR_GAP_METERS = 1000;
const STREET_EVIDENCE_SCORE = 20;
const CITY_SCORE = 10;

function findReliableMatches(gazetteer, tokens, locality) {
  return matchBranchText(gazetteer, tokens, locality).filter(
    (match) => isExactMatch(match) && match.isComplete && !match.isGeneric,
  );
}

/** True when the address has a house number, and names neither `locality` nor a street of it. */
function hasUnknownStreet(gazetteer, addressTokens, locality) {
  const isLocalityMention = (mention) => mention.locality === locality && !mention.hasHouseNumber;
  return (
    addressTokens.some((token) => isHouseNumber(Number(token.word))) &&
    matchBranchText(gazetteer, addressTokens, locality).length === 0 &&
    !findLocalityMentions(gazetteer, addressTokens).some(isLocalityMention)
  );
}

/** Returns the best `{ locality, span, hasStreet }` of the localities that the texts name. */
function findNamedLocality(gazetteer, { addressTokens, nameTokens }) {
  const addressMentions = findLocalityMentions(gazetteer, addressTokens);
  // A branch is often named after its street, and a street after a locality.
  const streetNamesakes = addressMentions
    .filter((mention) => mention.isNamesake || mention.hasHouseNumber)
    .map((mention) => mention.locality);

  const hasStreet = ({ locality, span }) =>
    findReliableMatches(gazetteer, addressTokens, locality).some(
      (match) => match.span.name !== span.name,
    );
  const isUnmistakable = ({ locality, span, isOwnSegment, isBareInitials }) => {
    if (streetNamesakes.includes(locality) || isBareInitials) {
      return false;
    }
    const isDelimited = isOwnSegment || hasSeveralWords(span);
    return (
      isCity(locality) || (isDelimited && !hasUnknownStreet(gazetteer, addressTokens, locality))
    );
  };
  const getScore = (mention) =>
    mention.score +
    (mention.hasStreet ? STREET_EVIDENCE_SCORE : 0) +
    (isCity(mention.locality) ? CITY_SCORE : 0);

  const mentions = [...findLocalityMentions(gazetteer, nameTokens), ...addressMentions]
    .filter((mention) => !mention.isNamesake && !mention.isRoadDestination)
    .map((mention) => ({ ...mention, hasStreet: hasStreet(mention) }))
    .filter((mention) => mention.hasStreet || isUnmistakable(mention));
  return findMinimum(mentions, (mention) => -getScore(mention));
}

function hasNamedSiteNearAddress(gazetteer, { addressTokens, nameTokens }, locality) {
  const findFeatures = (tokens) =>
    findReliableMatches(gazetteer, tokens, locality)
      .filter(isLocated)
      .map((match) => match.feature);
  const [street] = findFeatures(addressTokens);
  const isSiteNearStreet = (feature) =>
    feature.isSite &&
    feature !== street &&
    findMeetingPoint(street, feature).gap <= MAX_NEIGHBOR_GAP_METERS;
  return street !== undefined && findFeatures(nameTokens).some(isSiteNearStreet);
}

/** Returns the one locality in which the branch's name is a site next to its street. */
function findByNeighboringSite(gazetteer, texts) {
  const addressLocalities = findLocalitiesWithFeatures(gazetteer, listSpans(texts.addressTokens));
  const localities = findLocalitiesWithFeatures(gazetteer, listSpans(texts.nameTokens))
    .filter((locality) => addressLocalities.includes(locality))
    .filter((locality) => hasNamedSiteNearAddress(gazetteer, texts, locality));
  return localities.length === 1 ? localities[0] : undefined;
}

/** Returns the locality of the one site in the country that is the whole address or name. */
function findByUniqueSite(gazetteer, { addressTokens, nameTokens }) {
  return [addressTokens, nameTokens]
    .map((tokens) => findSinglePlace(matchNationwide(gazetteer, tokens)))
    .filter((result) => result?.match.feature.isSite && !result.match.isGeneric)
    .filter((result) => result.match.span.letterCount >= MIN_UNIQUE_LETTER_COUNT)
    .map((result) => result.locality)
    .find((locality) => !hasUnknownStreet(gazetteer, addressTokens, locality));
}

/** True for רמות, which is a village and also a neighbourhood of a city. */
function isUrbanSiteName(gazetteer, span) {
  return findLocalitiesWithFeatures(gazetteer, [span])
    .filter(isCity)
    .flatMap((city) => gazetteer.getFeatureIndex(city).findExact(span.name))
    .some(({ entry }) => entry.feature.isSite);
}

/**
 * Returns the locality of a branch from its parsed address and name, or undefined when they fit
 * several. A wrong locality is worse than none.
 */
export function inferBranchLocality(gazetteer, texts) {
  const named = findNamedLocality(gazetteer, texts);
  if (!named) {
    return findByNeighboringSite(gazetteer, texts) ?? findByUniqueSite(gazetteer, texts);
  }
  if (named.hasStreet || isCity(named.locality)) {
    return named.locality;
  }
  const village = isUrbanSiteName(gazetteer, named.span) ? undefined : named.locality;
  return findByNeighboringSite(gazetteer, texts) ?? village;
}
