import { OVERRIDE_RULES } from './lexicon/overrideRules.js';
import { splitTerms } from './words.js';

const parseList = (list) => list && new Set(splitTerms(list));

/** Returns the override rules with their lists as sets of normalized terms. */
export function parseOverrideRules() {
  return OVERRIDE_RULES.map((rule) => ({
    ...rule,
    markers: parseList(rule.markers),
    subjects: parseList(rule.subjects),
    exceptions: parseList(rule.exceptions),
  }));
}

/** Returns the markers of `rules` that are single words. */
export function listMarkerWords(rules) {
  return rules.flatMap(({ markers }) => [...markers]).filter((marker) => !marker.includes(' '));
}

/** Returns the category that the first applicable rule imposes over `category`, or null. */
export function findOverride(rules, words, category) {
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
}
