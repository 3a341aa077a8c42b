import { matchLocalities } from './matchLocalities.js';
import { findLocalitiesWithFeatures } from './matchNationwide.js';
import { isExactMatch } from './nameEntries.js';
import { isOverlapping, listSpans } from './parseAddress.js';
import { ROAD_WORDS } from './vocabulary.js';

const MIN_INEXACT_LETTER_COUNT = 7;
const MAX_INITIALS_LETTER_COUNT = 2;

const isFeatureName = (gazetteer, span) => findLocalitiesWithFeatures(gazetteer, [span]).length > 0;

function isReliableSpelling(gazetteer, match) {
  const { span, isOwnSegment } = match;
  const isLongPhrase = isOwnSegment && span.letterCount >= MIN_INEXACT_LETTER_COUNT;
  return isExactMatch(match) || (isLongPhrase && !isFeatureName(gazetteer, span));
}

/** True for אלון in "יגאל אלון", but not for חיפה in "קניון חיפה", which is a site of Haifa. */
function isPartOfOtherName(gazetteer, { locality, span }, nameSpans) {
  return nameSpans
    .filter((other) => isOverlapping(other, span) && other.letterCount > span.letterCount)
    .some((other) => !findLocalitiesWithFeatures(gazetteer, [other]).includes(locality));
}

/** True for both towns of "כביש עפולה בית שאן", which is a road between them. */
function isRoadDestination(tokens, span) {
  const { partIndex } = tokens[span.start];
  return tokens
    .slice(0, span.start)
    .some((token) => token.partIndex === partIndex && ROAD_WORDS.has(token.word));
}

/** True for initials without quotes or dots, which may be an ordinary word: פת. */
function isBareInitials(tokens, span) {
  return tokens[span.end - 1].end - tokens[span.start].start <= MAX_INITIALS_LETTER_COUNT;
}

/**
 * Returns the locality matches in a branch's name or address. Each also has `isBareInitials`,
 * `isRoadDestination`, and `isNamesake` when its words name a street or another place.
 */
export function findLocalityMentions(gazetteer, tokens) {
  const matches = matchLocalities(gazetteer, tokens).filter((match) =>
    isReliableSpelling(gazetteer, match),
  );
  const nameSpans = [
    ...matches.map((match) => match.span),
    ...listSpans(tokens).filter((span) => isFeatureName(gazetteer, span)),
  ];
  return matches.map((match) => ({
    ...match,
    isBareInitials: isBareInitials(tokens, match.span),
    isRoadDestination: isRoadDestination(tokens, match.span),
    isNamesake:
      match.hasStreetType ||
      (match.hasHouseNumber && !match.isAlone) ||
      isPartOfOtherName(gazetteer, match, nameSpans),
  }));
}
