import { getLocalityNames } from '../core/localities/aliases.js';

/**
 * The types of a feature's names, each with the fraction of a match's score that it loses.
 * A partial name is one word of a longer name, such as a surname.
 */
export const NAME_COSTS = { names: 0, aliases: 0.05, partialNames: 0.3 };

/** Returns the name index entries `{ name, nameCost, feature }` of streets and sites. */
export function createFeatureEntries(features) {
  const entries = [];
  const nameCosts = Object.entries(NAME_COSTS);
  for (const feature of features) {
    for (const [nameType, nameCost] of nameCosts) {
      for (const name of feature[nameType]) {
        entries.push({ name, nameCost, feature });
      }
    }
  }
  return entries;
}

/** Returns the name index entries `{ name, locality }` of localities. */
export function createLocalityEntries(localities) {
  return localities.flatMap((locality) =>
    [...getLocalityNames(locality), ...locality.aliases].map((name) => ({ name, locality })),
  );
}

/** True when a locality or feature match has a standard spelling of a whole name. */
export const isExactMatch = (match) => match.cost <= NAME_COSTS.aliases;
