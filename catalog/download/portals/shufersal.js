import { parseFeedFileName } from '../../feedFileName.js';
import { PortalError } from '../portalError.js';
import { createUrl, listEach, listTableRows, readLinkedPageNumbers } from './listing.js';

const CATEGORY_IDS = { price: 1, priceFull: 2, promo: 3, promoFull: 4, stores: 5 };
const ALL_STORES = 0;

/** Lists prices.shufersal.co.il, whose links are signed and expire within minutes. */
export function listShufersalFiles({ http, chain: { portal } }) {
  const listRows = (catID, storeId) =>
    listTableRows(http, {
      getPageUrl: (page) =>
        createUrl(portal.url, '/FileObject/UpdateCategory', { catID, storeId, page }),
      nameColumn: 6,
      linkColumn: 0,
      readPageNumbers: ($) => readLinkedPageNumbers($('#gridContainer a'), 'page'),
    });

  async function downloadFile(categoryId, { name, url }) {
    try {
      return await http.fetchFeed(url);
    } catch (error) {
      // The storage service answers an expired signature with 403.
      if (error.status !== 403) {
        throw error;
      }
      const rows = await listRows(categoryId, parseFeedFileName(name).storeNumber ?? ALL_STORES);
      const renewedRow = rows.find((row) => row.name === name);
      if (renewedRow === undefined) {
        throw new PortalError('rejected', 'the file is no longer listed');
      }
      return http.fetchFeed(renewedRow.url);
    }
  }

  return listEach(Object.values(CATEGORY_IDS), async (categoryId) => {
    const rows = await listRows(categoryId, ALL_STORES);
    return rows.map((row) => ({ name: row.name, download: () => downloadFile(categoryId, row) }));
  });
}
