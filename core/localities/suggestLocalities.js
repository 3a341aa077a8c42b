import { getLocalityRows } from './localityTable.js';
import { createNameKey, joinWords, tokenizeAddress } from './tokenizeAddress.js';

const MAX_NAME_WORD_COUNT = 5;
// The Hebrew and the English name.
const PRIMARY_NAME_COUNT = 2;
const MIN_DISTINCTIVE_LENGTH = 3;
const ABBREVIATION_MARK = /["״”.-]/;
const EDGE_PUNCTUATION = /^[\s,;.-]+|[\s,;.-]+$/g;

let entries;

function createEntry({ locality, names }) {
  const keys = names.map(createNameKey);
  const innerKeys = names
    .filter((name) => name.includes(' '))
    .map((name) => createNameKey(name.slice(name.indexOf(' '))));
  return { locality, keys, primaryKeys: keys.slice(0, PRIMARY_NAME_COUNT), innerKeys };
}

function getEntries() {
  entries ??= getLocalityRows().map(createEntry);
  return entries;
}

const findByName = (key) => getEntries().filter((entry) => entry.keys.includes(key));

/** Returns the entries that `prefix` could start, best first and with repeats. */
function findByPrefix(prefix) {
  const findIn = (property) =>
    getEntries().filter((entry) => entry[property].some((key) => key.startsWith(prefix)));
  // One or two letters are more often the start of a name than an abbreviation or a later word.
  return prefix.length < MIN_DISTINCTIVE_LENGTH
    ? [...findIn('primaryKeys'), ...findIn('keys')]
    : [...findByName(prefix), ...findIn('primaryKeys'), ...findIn('keys'), ...findIn('innerKeys')];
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
    const key = createNameKey(joinWords(run));
    const isAbbreviation = ABBREVIATION_MARK.test(text.slice(run[0].start));
    const matches = [...(isAbbreviation ? findByName(key) : []), ...findByPrefix(key)];
    return createSuggestions(matches, text.slice(0, run[0].start));
  });
  const leading = suggestLongestRun(tokens, (wordCount) => {
    const run = tokens.slice(0, wordCount);
    const matches = findByName(createNameKey(joinWords(run)));
    return createSuggestions(matches, text.slice(run[wordCount - 1].end));
  });

  const leadingSuggestions = trailing.wordCount < tokens.length ? leading.suggestions : [];
  // In "רמת גן הר" the last word starts a street; in "יבנה 4 תל" the first word is one.
  const isLeadingPreferred = !/\d/.test(text);
  const suggestions = isLeadingPreferred
    ? [...leadingSuggestions, ...trailing.suggestions]
    : [...trailing.suggestions, ...leadingSuggestions];

  const suggestionsByCode = new Map();
  for (const suggestion of suggestions) {
    if (!suggestionsByCode.has(suggestion.locality.code)) {
      suggestionsByCode.set(suggestion.locality.code, suggestion);
    }
  }
  return [...suggestionsByCode.values()].slice(0, limit);
}
