import { getPrefix, listInflections } from './wordForms.js';

const DEFINITE_ARTICLE = 'ה';
const MIN_TRUNCATED_LENGTH = 2;

/** Returns the forms to look up for `word`: its inflections, then those without its prefix. */
function analyzeWord(word) {
  const prefix = getPrefix(word);
  return {
    word,
    prefix,
    forms: listInflections(word),
    unprefixedForms: prefix ? listInflections(word.slice(prefix.length)) : [],
  };
}

function listNextWords(node, analyses, index) {
  const { word, forms, unprefixedForms } = analyses[index];
  const nextWords = forms.concat(unprefixedForms);
  // Chains cut names at a fixed width, so the last word may be incomplete: משחת שינ.
  if (index === analyses.length - 1 && word.length >= MIN_TRUNCATED_LENGTH) {
    return nextWords.concat([...node.children.keys()].filter((key) => key.startsWith(word)));
  }
  return nextWords;
}

/** Returns the longest term `{ senses, endIndex }` that takes one of `forms` at `index`, or null. */
function findLongestTerm(node, forms, analyses, index) {
  let longestTerm = null;
  const endIndex = index + 1;
  for (const form of forms) {
    const child = node.children.get(form);
    if (!child) {
      continue;
    }
    const longerTerm =
      child.children && endIndex < analyses.length
        ? findLongestTerm(child, listNextWords(child, analyses, endIndex), analyses, endIndex)
        : null;
    const term = longerTerm ?? (child.senses && { senses: child.senses, endIndex });
    if (term && term.endIndex > (longestTerm?.endIndex ?? 0)) {
      longestTerm = term;
    }
  }
  return longestTerm;
}

/**
 * Segments `words` into the longest terms of `trie`, left to right. Returns
 * `{ senses, startIndex, hasPreposition }` for each segment; an unknown word has no senses.
 */
export function matchTerms(words, trie) {
  const analyses = words.map(analyzeWord);
  const matches = [];
  let index = 0;
  while (index < analyses.length) {
    const { prefix, forms, unprefixedForms } = analyses[index];
    const plainTerm = findLongestTerm(trie, forms, analyses, index);
    const term = plainTerm ?? findLongestTerm(trie, unprefixedForms, analyses, index);
    matches.push({
      senses: term?.senses ?? [],
      startIndex: index,
      hasPreposition: term !== null && plainTerm === null && prefix !== DEFINITE_ARTICLE,
    });
    index = term?.endIndex ?? index + 1;
  }
  return matches;
}

export function hasRole(match, role) {
  return match.senses.some((sense) => sense.role === role);
}

export function isUnknown(match) {
  return match.senses.length === 0;
}
