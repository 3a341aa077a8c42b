import {
  createUrl,
  getRecentDates,
  listEach,
  listTableFiles,
  readLinkedPageNumbers,
} from './listing.js';

const FILE_TYPES = { price: 1, promo: 2, stores: 3 };

function listFiles({ http, chain: { portal }, now }, linkColumn) {
  return listEach(getRecentDates(now), ({ year, month, day }) =>
    listEach(Object.values(FILE_TYPES), (t) =>
      listTableFiles(http, {
        getPageUrl: (p) =>
          createUrl(portal.url, '', { p, t, d: `${year}-${month}-${day}`, f: '', s: '' }),
        nameColumn: 2,
        linkColumn,
        readPageNumbers: ($) => readLinkedPageNumbers($('li.pagination-item a'), 'p'),
      }),
    ),
  );
}

/** Lists shop.hazi-hinam.co.il/Prices. */
export const listHaziHinamFiles = (context) => listFiles(context, 5);

/** Lists citymarket-shops.co.il, which runs the same software with one more column. */
export const listCityMarketFiles = (context) => listFiles(context, 6);
