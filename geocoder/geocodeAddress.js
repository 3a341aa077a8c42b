import { isForeignPlace } from './foreignPlaces.js';
import { interpretAddress } from './interpretAddress.js';
import { isLocated, locateMatches } from './locateMatches.js';
import { matchAcrossBorder } from './matchAcrossBorder.js';
import { isCity } from './matchLocalities.js';
import { findSinglePlace, matchNationwide, MAX_CANDIDATE_COUNT } from './matchNationwide.js';
import { isExactMatch } from './nameEntries.js';
import { hasNumber, hasSeveralWords, parseAddress } from './parseAddress.js';
import { INVALID_ADDRESS_MESSAGE, isValidAddress } from './validateAddress.js';
import { AMBIGUOUS_ENGLISH_WORDS } from './vocabulary.js';

function createAnswer(locality, featureMatches) {
  const { lat, lng, precision, feature, houseNumber } = locateMatches(locality, featureMatches);
  const formatLabel = (featureName, localityName) =>
    [[featureName, houseNumber].filter(Boolean).join(' '), localityName].filter(Boolean).join(', ');
  return {
    lat,
    lng,
    label: formatLabel(feature?.name, locality.name),
    labelEn: formatLabel(feature?.nameEn ?? feature?.name, locality.nameEn),
    precision,
    isStreetUnmatched: !feature,
  };
}

function answerReading(gazetteer, { localityMatch, featureMatches }) {
  const { locality, span, isAlone } = localityMatch;
  if (featureMatches.some(isLocated)) {
    return createAnswer(locality, featureMatches);
  }
  // "יפו" names Tel Aviv-Yafo, and a point far from its centre.
  const district = gazetteer
    .getFeatureIndex(locality)
    .findExact(span.name)
    .find(({ entry }) => entry.feature.isDistrict);
  const answer = createAnswer(locality, district ? [{ feature: district.entry.feature }] : []);
  // A locality alone has the position that the phone's list gives it.
  const { lat, lng } = isAlone && !district ? locality : answer;
  return { ...answer, lat, lng, precision: 'locality', isStreetUnmatched: !isAlone };
}

/** Answers an address that is only the name of the streets or sites in `results`. */
function answerWithoutLocality(gazetteer, results, reading) {
  const [{ match }] = results;
  const candidates = results.map((result) => createAnswer(result.locality, [result.match]));
  // "נהלל 5" is a house in the village, or on a street that is named after it.
  if (reading?.localityMatch.isAlone && isExactMatch(reading.localityMatch)) {
    const allCandidates = [answerReading(gazetteer, reading), ...candidates];
    return { notFound: true, candidates: allCandidates.slice(0, MAX_CANDIDATE_COUNT) };
  }
  const { name } = match.span;
  if (match.houseNumber === null && (isForeignPlace(name) || AMBIGUOUS_ENGLISH_WORDS.has(name))) {
    return { notFound: true };
  }
  const isSpecific = match.houseNumber !== null || hasSeveralWords(match.span);
  const namedLocality = reading?.localityMatch.locality;
  const hasAnotherCity =
    namedLocality && isCity(namedLocality) && namedLocality !== results[0].locality;
  const isCertain =
    isSpecific && !hasAnotherCity && !match.isGeneric && findSinglePlace(results) !== undefined;
  return isCertain ? candidates[0] : { notFound: true, candidates };
}

/** True when the address is exactly a locality's name, whatever streets share that name. */
function isPlainLocality(tokens, { localityMatch }) {
  const { isAlone, hasLocalityPrefix } = localityMatch;
  return isAlone && isExactMatch(localityMatch) && (hasLocalityPrefix || !hasNumber(tokens));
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
    return answerReading(gazetteer, reading);
  }
  // "יגאל אלון 57" is a street, although אלון is a locality.
  const results = matchNationwide(gazetteer, tokens);
  if (results.length > 0) {
    return answerWithoutLocality(gazetteer, results, reading);
  }
  if (!reading) {
    return { notFound: true };
  }
  const neighbor =
    reading.featureMatches.length === 0 &&
    matchAcrossBorder(gazetteer, tokens, reading.localityMatch);
  return neighbor
    ? createAnswer(neighbor.locality, neighbor.featureMatches)
    : answerReading(gazetteer, reading);
}
