import { createRemoteFile, createUrl, listEach } from './listing.js';

/** Lists laibcatalog.co.il, under each of the chain's feed ids. */
export function listLaibcatalogFiles({ http, chain: { portal, feedIds } }) {
  return listEach(feedIds, async (feedId) => {
    const readFiles = (rows) =>
      rows.map(({ fileName }) =>
        createRemoteFile(http, fileName, createUrl(portal.url, `/webapi/${feedId}/${fileName}`)),
      );
    try {
      const url = createUrl(portal.url, '/webapi/api/getfiles', { edi: feedId });
      return await http.fetchJson(url, readFiles);
    } catch (error) {
      // 400 means that this id has no branches.
      if (error.status === 400) {
        return [];
      }
      throw error;
    }
  });
}
