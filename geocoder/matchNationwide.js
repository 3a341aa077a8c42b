import { NAME_COSTS } from './featureNames.js';
import { matchFeatures } from './matchFeatures.js';
import { listSpans, listUnmatchedTokens } from './parseAddress.js';
import { expandAbbreviations } from './vocabulary.js';

/**
 * Returns `{ locality, match }` for each locality with a street or site whose name is all of
 * `tokens`, spelled exactly, the most populous locality first.
 */
export function matchNationwide(gazetteer, tokens, maxCount) {
  const wholeSpans = listSpans(tokens).filter(
    (span) => listUnmatchedTokens(tokens, [span]).length === 0,
  );
  const localities = new Set(
    wholeSpans.flatMap((span) =>
      gazetteer.findLocalitiesWithFeature(expandAbbreviations(span.name)),
    ),
  );
  const results = [];
  for (const locality of [...localities].sort((a, b) => b.population - a.population)) {
    const [match] = matchFeatures(tokens, gazetteer.getFeatureIndex(locality));
    if (match?.cost < NAME_COSTS.partialNames) {
      results.push({ locality, match });
    }
    if (results.length === maxCount) {
      break;
    }
  }
  return results;
}
