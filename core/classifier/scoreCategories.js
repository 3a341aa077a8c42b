import { hasRole } from './matchTerms.js';

/**
 * `weight` is the vote of a term in the head position. `decay` scales the votes of the nouns that
 * come after it, and `minWeight` is the floor of a scaled vote. Brands and hints do not depend on
 * their position.
 */
const ROLES = {
  heads: { weight: 14, minWeight: 2.5, decay: 0.25 },
  foods: { weight: 8, minWeight: 0.5, decay: 0.45 },
  generics: { weight: 5, minWeight: 1, decay: 0.8 },
  brands: { weight: 10, minWeight: 7, decay: 0.6 },
  hints: { weight: 2.5, minWeight: 2.5, decay: 1 },
};
const MODIFIER_FACTOR = 0.25;
const FLAVOUR_FACTOR = 0.3;

/** Orders `matches` by how likely each is the head noun: first in Hebrew, last in English. */
function orderHeadFirst(matches, isHeadLast) {
  const modifierIndex = matches.findIndex(
    (match, index) => index > 0 && hasRole(match, 'prepositions'),
  );
  const phraseLength = modifierIndex === -1 ? matches.length : modifierIndex;
  const phrase = matches.slice(0, phraseLength);
  const modifiers = matches
    .slice(phraseLength)
    .map((match) => ({ ...match, hasPreposition: true }));
  return (isHeadLast ? phrase.reverse() : phrase).concat(modifiers);
}

/** Returns `[category, score]` pairs for `matches`, highest score first. */
export function scoreCategories(matches, isHeadLast) {
  const scores = new Map();
  let positionFactor = 1;
  let isAfterProduct = false;
  for (const { senses, hasPreposition } of orderHeadFirst(matches, isHeadLast)) {
    const votes = senses.filter(({ role }) => role in ROLES);
    let decay = 1;
    for (const { category, role } of votes) {
      const { weight, minWeight } = ROLES[role];
      const factor =
        positionFactor *
        (hasPreposition ? MODIFIER_FACTOR : 1) *
        (role === 'foods' && isAfterProduct ? FLAVOUR_FACTOR : 1);
      scores.set(category, (scores.get(category) ?? 0) + Math.max(minWeight, weight * factor));
      decay = Math.min(decay, ROLES[role].decay);
    }
    positionFactor *= decay;
    isAfterProduct ||= decay < 1;
  }
  return [...scores].sort((first, second) => second[1] - first[1]);
}
