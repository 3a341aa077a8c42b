import { hasRole, isUnknown } from './matchTerms.js';

const MIN_MARGIN = 7;
const MIN_DOUBTFUL_MARGIN = 16;
const MAX_RUNNER_UP_SHARE = 0.35;

const isProductTerm = (match) => hasRole(match, 'heads') || hasRole(match, 'foods');

/** True when the category that leads `ranking` (see scoreCategories) is safe to store as a default. */
export function isConfidentRanking(ranking, matches) {
  if (ranking.length === 0) {
    return false;
  }
  const [[category, score], [, runnerUpScore] = [null, 0]] = ranking;
  const productTerm = matches.find(isProductTerm);
  const isAmbiguous = productTerm !== undefined && hasRole(productTerm, 'ambiguous');
  // Beside an unknown word, a fruit is often the flavour of a brand that the lexicon lacks.
  const isPossibleFlavour = category === 'produce' && matches.some(isUnknown);
  const minMargin = isAmbiguous || isPossibleFlavour ? MIN_DOUBTFUL_MARGIN : MIN_MARGIN;
  return score - runnerUpScore >= minMargin && runnerUpScore <= score * MAX_RUNNER_UP_SHARE;
}
