import { listBinaFiles } from './bina.js';
import { listCarrefourFiles } from './carrefour.js';
import { listCerberusFiles } from './cerberus.js';
import { listCityMarketFiles, listHaziHinamFiles } from './haziHinam.js';
import { listLaibcatalogFiles } from './laibcatalog.js';
import { listNetivFiles } from './netiv.js';
import { listShufersalFiles } from './shufersal.js';
import { listSuperPharmFiles } from './superPharm.js';

/**
 * For each portal family, a function from `{ http, chain, password, now }` to the chain's listed
 * files, as `{ name, download() -> Promise<Buffer> }`. It rejects if any part of the listing fails.
 */
export const LISTERS_BY_FAMILY = {
  bina: listBinaFiles,
  carrefour: listCarrefourFiles,
  cerberus: listCerberusFiles,
  cityMarket: listCityMarketFiles,
  haziHinam: listHaziHinamFiles,
  laibcatalog: listLaibcatalogFiles,
  netiv: listNetivFiles,
  shufersal: listShufersalFiles,
  superPharm: listSuperPharmFiles,
};
