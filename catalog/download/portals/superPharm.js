import { createUrl, getRecentDates, listEach, listTableFiles } from './listing.js';

const CATEGORIES = ['Stores', 'Price', 'PriceFull', 'Promo', 'PromoFull'];

/** Lists prices.super-pharm.co.il. */
export function listSuperPharmFiles({ http, chain: { portal }, now }) {
  return listEach(getRecentDates(now), ({ year, month, day }) =>
    listEach(CATEGORIES, (category) =>
      listTableFiles(http, {
        getPageUrl: (page) =>
          createUrl(portal.url, '/', {
            'Category-equals': category,
            'Date-equals': `${day}/${month}/${year}`,
            page,
          }),
        nameColumn: 1,
        linkColumn: 5,
        readPageNumbers: ($) =>
          $('.mvc-grid-pager [data-page]')
            .toArray()
            .map((element) => element.attribs['data-page']),
      }),
    ),
  );
}
