import { OVERRIDE_RULES } from './lexicon/overrideRules.js';
import { splitTerms } from './words.js';

const parseList = (list) => list && new Set(splitTerms(list));

/** Returns `findOverride(words, category)`: the category that a precedence rule imposes, or null. */
export function createOverrideFinder() {
  const rules = OVERRIDE_RULES.map((rule) => ({
    ...rule,
    markers: parseList(rule.markers),
    subjects: parseList(rule.subjects),
    exceptions: parseList(rule.exceptions),
  }));

  return function findOverride(words, category) {
    const wordPairs = words.slice(1).map((word, index) => `${words[index]} ${word}`);
    const terms = words.concat(wordPairs);
    const hasAny = (termSet) => terms.some((term) => termSet.has(term));
    const rule = rules.find(
      ({ replaces, markers, subjects, exceptions }) =>
        (!replaces || replaces.includes(category)) &&
        hasAny(markers) &&
        (!subjects || hasAny(subjects)) &&
        !(exceptions && hasAny(exceptions)),
    );
    return rule?.category ?? null;
  };
}
