import { MAX_ADDRESS_LENGTH } from '../core/limits.js';
import { matchFeatures } from './matchFeatures.js';
import { matchLocalities } from './matchLocalities.js';
import { isOverlapping, parseAddress } from './parseAddress.js';
import { RETAIL_WORDS } from './vocabulary.js';

const PLACEHOLDER = /^\s*(?:unknown|null|https?:.*|www\..*)\s*$/i;

/** Parses a branch's address or name, in which the words of chains are not significant. */
export function parseBranchText(text) {
  const knownText = (text ?? '').slice(0, MAX_ADDRESS_LENGTH).replace(PLACEHOLDER, '');
  // Such a word can still be part of a name, as in "קינג ג'ורג'".
  return parseAddress(knownText).map((token) =>
    RETAIL_WORDS.has(token.word) ? { ...token, isSignificant: false } : token,
  );
}

/** Matches streets and sites in a text that may also name the branch's own locality. */
export function matchBranchText(gazetteer, tokens, locality) {
  const mention = matchLocalities(gazetteer, tokens).find(
    (match) => match.locality === locality && !match.hasStreetType,
  );
  const matches = matchFeatures(gazetteer, tokens, mention ?? { locality });
  if (!mention) {
    return matches;
  }
  // The locality's name can be part of a site's name: "קניון חיפה".
  const longerMatches = matchFeatures(gazetteer, tokens, { locality }).filter(
    (match) =>
      isOverlapping(match.span, mention.span) && match.span.letterCount > mention.span.letterCount,
  );
  return [...matches, ...longerMatches].sort((first, second) => second.score - first.score);
}
