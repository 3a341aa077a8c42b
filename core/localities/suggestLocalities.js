import { getLocalityNames } from './aliases.js';
import { getLocalityRows } from './localityTable.js';
import { createNameKey, joinWords, tokenizeAddress } from './tokenizeAddress.js';

const MAX_NAME_WORD_COUNT = 5;
const MIN_INNER_PREFIX_LENGTH = 3;
const EDGE_PUNCTUATION = /^[\s,;.-]+|[\s,;.-]+$/g;

let entries;

function getEntries() {
  entries ??= getLocalityRows().map(({ locality }) => {
    const names = getLocalityNames(locality);
    return {
      locality,
      keys: names.map(createNameKey),
      innerKeys: names
        .filter((name) => name.includes(' '))
        .map((name) => createNameKey(name.slice(name.indexOf(' ')))),
    };
  });
  return entries;
}

const findByName = (key) => getEntries().filter((entry) => entry.keys.includes(key));

function findByPrefix(prefix) {
  const hasPrefix = (keys) => keys.some((key) => key.startsWith(prefix));
  const innerMatches =
    prefix.length < MIN_INNER_PREFIX_LENGTH
      ? []
      : getEntries().filter((entry) => hasPrefix(entry.innerKeys));
  // Two letters are more often the start of a name than an abbreviation.
  const exactMatches = prefix.length < MIN_INNER_PREFIX_LENGTH ? [] : findByName(prefix);
  return [...exactMatches, ...getEntries().filter(({ keys }) => hasPrefix(keys)), ...innerMatches];
}

/** Returns the suggestions of the longest run of words for which `suggest(wordCount)` has any. */
function suggestLongestRun(tokens, suggest) {
  for (let wordCount = Math.min(tokens.length, MAX_NAME_WORD_COUNT); wordCount > 0; wordCount--) {
    const suggestions = suggest(wordCount);
    if (suggestions.length > 0) {
      return { suggestions, wordCount };
    }
  }
  return { suggestions: [], wordCount: 0 };
}

function createSuggestions(matches, remainingText) {
  const streetText = remainingText.replace(EDGE_PUNCTUATION, '');
  return matches.map(({ locality }) => ({ locality, streetText }));
}

/**
 * Returns up to `limit` of `{ locality, streetText }` for an address being typed: completions of
 * its last words, and the locality that its first words name. `streetText` is the rest of `text`.
 */
export function suggestLocalities(text, limit) {
  const tokens = tokenizeAddress(text);
  const trailing = suggestLongestRun(tokens, (wordCount) => {
    const run = tokens.slice(-wordCount);
    const matches = findByPrefix(createNameKey(joinWords(run)));
    return createSuggestions(matches, text.slice(0, run[0].start));
  });
  const leading = suggestLongestRun(tokens, (wordCount) => {
    const run = tokens.slice(0, wordCount);
    const matches = findByName(createNameKey(joinWords(run)));
    return createSuggestions(matches, text.slice(run[wordCount - 1].end));
  });

  // In "רמת גן הר" the last word starts a street; in "יבנה 4 תל" the first word is one.
  const isLeadingPreferred =
    trailing.wordCount < tokens.length &&
    leading.suggestions.some(({ streetText }) => !/\d/.test(streetText));
  const suggestions = isLeadingPreferred
    ? [...leading.suggestions, ...trailing.suggestions]
    : [...trailing.suggestions, ...(trailing.wordCount < tokens.length ? leading.suggestions : [])];

  const suggestionsByCode = new Map();
  for (const suggestion of suggestions) {
    if (!suggestionsByCode.has(suggestion.locality.code)) {
      suggestionsByCode.set(suggestion.locality.code, suggestion);
    }
  }
  return [...suggestionsByCode.values()].slice(0, limit);
}
