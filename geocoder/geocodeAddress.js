import { isForeignPlace } from './foreignPlaces.js';
import { interpretAddress, isExactMatch } from './interpretAddress.js';
import { locateMatches } from './locate.js';
import { matchNationwide } from './matchNationwide.js';
import { listUnmatchedTokens, parseAddress } from './parseAddress.js';
import { INVALID_ADDRESS_MESSAGE, isValidAddress } from './validateAddress.js';
import { isNumber } from './vocabulary.js';

const MAX_CANDIDATE_COUNT = 8;

function createAnswer(locality, featureMatches, hasStreetText) {
  const { lat, lng, precision, feature, houseNumber } = locateMatches(locality, featureMatches);
  const formatLabel = (featureName, localityName) =>
    feature
      ? `${[featureName, houseNumber].filter(Boolean).join(' ')}, ${localityName}`
      : localityName;
  return {
    lat,
    lng,
    label: formatLabel(feature?.name, locality.name),
    labelEn: formatLabel(feature?.nameEn ?? feature?.name, locality.nameEn),
    precision,
    isStreetUnmatched: !feature && hasStreetText,
  };
}

function answerReading(tokens, { localityMatch, featureMatches }) {
  const hasStreetText = listUnmatchedTokens(tokens, [localityMatch.span]).length > 0;
  return createAnswer(localityMatch.locality, featureMatches, hasStreetText);
}

/** Answers an address that is only the name of a street or site, found in `results`. */
function answerWithoutLocality(tokens, results, reading) {
  const candidates = results.map(({ locality, match }) => createAnswer(locality, [match], true));
  // "נהלל 5" is a house in the village, or on a street named after it.
  if (
    reading &&
    isExactMatch(reading.localityMatch) &&
    isLocalityAlone(reading) &&
    !reading.localityMatch.hasStreetType
  ) {
    return {
      notFound: true,
      candidates: [answerReading(tokens, reading), ...candidates].slice(0, MAX_CANDIDATE_COUNT),
    };
  }
  const [{ match }] = results;
  const isSpecific = match.houseNumber !== null || match.span.end - match.span.start > 1;
  if (isForeignPlace(match.span.name) && match.houseNumber === null) {
    return { notFound: true };
  }
  const isCertain = results.length === 1 && isSpecific && !candidates[0].isStreetUnmatched;
  return isCertain ? candidates[0] : { notFound: true, candidates };
}

const isLocalityAlone = ({ localityMatch }) => localityMatch.isFirst && localityMatch.isLast;

/** True when the address is exactly a locality's name, whatever streets share that name. */
function isPlainLocality(tokens, reading) {
  const { localityMatch } = reading;
  const hasNumber = tokens.some((token) => isNumber(token.word));
  return (
    isLocalityAlone(reading) &&
    isExactMatch(localityMatch) &&
    (localityMatch.hasLocalityPrefix || !hasNumber)
  );
}

/**
 * Returns the match for a typed address, or `{ notFound: true }`. When the address names a street
 * of several localities and no locality, the answer also has `candidates`.
 */
export function geocodeAddress(gazetteer, address) {
  if (!isValidAddress(address)) {
    throw new TypeError(INVALID_ADDRESS_MESSAGE);
  }
  const tokens = parseAddress(address);
  const reading = interpretAddress(gazetteer, tokens);
  if (reading && isPlainLocality(tokens, reading)) {
    return answerReading(tokens, reading);
  }
  // "יגאל אלון 57" is a street, although אלון is a locality.
  const results = matchNationwide(gazetteer, tokens, MAX_CANDIDATE_COUNT);
  if (results.length > 0) {
    return answerWithoutLocality(tokens, results, reading);
  }
  return reading ? answerReading(tokens, reading) : { notFound: true };
}
