import { matchBranchText } from './branchText.js';
import { findLocalityMentions } from './localityMentions.js';
import { findMeetingPoint, isLocated } from './locateMatches.js';
import { isCity } from './matchLocalities.js';
import { isExactMatch } from './nameEntries.js';
import { hasSeveralWords, isOverlapping } from './parseAddress.js';

const MAX_CORNER_GAP_METERS = 500;

const findExactMatches = (gazetteer, tokens, locality) =>
  matchBranchText(gazetteer, tokens, locality).filter(
    (match) => isExactMatch(match) && !match.isGeneric,
  );

/** True when the words of `mention` may mean a street or site of `declaredLocality`. */
function canBeLocalFeature(gazetteer, { addressTokens, nameTokens }, mention, declaredLocality) {
  const nameMatches = findExactMatches(gazetteer, nameTokens, declaredLocality);
  const namesake = nameMatches.find(({ span }) => isOverlapping(span, mention.span));
  if (namesake === undefined) {
    return false;
  }
  // In "כפר סבא - ויצמן" the street is the other part, unless the two form a corner.
  const street = findExactMatches(gazetteer, addressTokens, declaredLocality).find(
    ({ feature }) =>
      feature !== namesake.feature && nameMatches.some((match) => match.feature === feature),
  );
  return (
    street === undefined ||
    ![street, namesake].every(isLocated) ||
    findMeetingPoint(street.feature, namesake.feature).gap <= MAX_CORNER_GAP_METERS
  );
}

/** True when the address is a street of the mentioned locality, or is absent and that is a city. */
function isSupportedByAddress(gazetteer, addressTokens, { locality, span }) {
  return addressTokens.length === 0
    ? isCity(locality) && hasSeveralWords(span)
    : findExactMatches(gazetteer, addressTokens, locality).some(
        (match) => match.isComplete && !match.span.name.includes(span.name),
      );
}

/**
 * Returns the locality in a branch's name when it shows the feed's `City` to be wrong. Undefined
 * when either text names `declaredLocality`, or the name can be read as a place inside it.
 */
export function findCorrectedLocality(gazetteer, texts, declaredLocality) {
  const nameMentions = findLocalityMentions(gazetteer, texts.nameTokens);
  const addressMentions = findLocalityMentions(gazetteer, texts.addressTokens);
  if ([...nameMentions, ...addressMentions].some(({ locality }) => locality === declaredLocality)) {
    return undefined;
  }
  return nameMentions
    .filter(({ isNamesake, isRoadDestination }) => !isNamesake && !isRoadDestination)
    .filter(({ locality, span }) => isCity(locality) || hasSeveralWords(span))
    .filter((mention) => !mention.isBareInitials && isExactMatch(mention))
    .filter((mention) => isSupportedByAddress(gazetteer, texts.addressTokens, mention))
    .find((mention) => !canBeLocalFeature(gazetteer, texts, mention, declaredLocality))?.locality;
}
