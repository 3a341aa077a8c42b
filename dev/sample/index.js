import { createSampleCatalog } from './createSampleCatalog.js';
import { writeCatalogFeeds } from './writeCatalogFeeds.js';

/** Writes the sample's feed files, dated from `now` (epoch milliseconds), to `outputDirectory`. */
export function writeSampleFeeds({ outputDirectory, now }) {
  return writeCatalogFeeds({ catalog: createSampleCatalog(now), outputDirectory });
}
