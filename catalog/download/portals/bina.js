import { resolveLink } from '../sendRequest.js';
import { createUrl, listEach } from './listing.js';

const FILE_TYPES = { stores: 1, price: 2, promo: 3, priceFull: 4, promoFull: 5 };
const ALL_STORES = 0;
/** The portal cuts a listing at this length without notice. It lists the newest files first. */
const MAX_ROW_COUNT = 1000;

/** Lists a chain's subdomain of binaprojects.com. */
export async function listBinaFiles({ http, chain: { portal, feedIds } }) {
  const listNames = (WFileType, WStore) => {
    const parameters = { _: feedIds[0], wReshet: 'הכל', WFileType, WStore, WDate: '' };
    return http.fetchJson(createUrl(portal.url, '/MainIO_Hok.aspx', parameters), (rows) =>
      rows.map((row) => row.FileNm),
    );
  };

  let storeCodes;
  async function listNamesOfType(fileType) {
    const names = await listNames(fileType, ALL_STORES);
    if (names.length < MAX_ROW_COUNT || fileType === FILE_TYPES.stores) {
      return names;
    }
    storeCodes ??= http.fetchJson(createUrl(portal.url, '/Select_Store.aspx'), (rows) =>
      rows.map((row) => row.Kod).filter((code) => Number(code) !== ALL_STORES),
    );
    return [...names, ...(await listEach(await storeCodes, (code) => listNames(fileType, code)))];
  }

  async function downloadFile(name) {
    const url = await http.fetchJson(
      createUrl(portal.url, '/Download.aspx', { FileNm: name }),
      ([{ SPath }]) => resolveLink(SPath, portal.url),
    );
    return http.fetchFeed(url);
  }

  const names = await listEach(Object.values(FILE_TYPES), listNamesOfType);
  return names.map((name) => ({ name, download: () => downloadFile(name) }));
}
