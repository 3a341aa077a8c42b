import { createRemoteFile, createUrl, getRecentDates, listEach } from './listing.js';

const PATH_PATTERN = /const\s+path\s*=\s*['"](\d{8})['"]/;
const FILES_PATTERN = /const\s+files\s*=\s*(\[.*?\])\s*(?:;|$)/m;

/** Lists prices.carrefour.co.il, whose pages hold one day's files in an inline script. */
export function listCarrefourFiles({ http, chain: { portal }, now }) {
  function readFiles($) {
    const script = $('script').text();
    const [, directory] = PATH_PATTERN.exec(script) ?? [];
    const [, filesJson] = FILES_PATTERN.exec(script) ?? [];
    if (directory === undefined || filesJson === undefined) {
      throw new Error('the page does not define `path` and `files`');
    }
    return JSON.parse(filesJson).map(({ name }) =>
      createRemoteFile(http, name, createUrl(portal.url, `/${directory}/${name}`)),
    );
  }

  const [, { year, month, day }] = getRecentDates(now);
  const urls = [portal.url, createUrl(portal.url, '/', { p: `./${year}${month}${day}` })];
  return listEach(urls, (url) => http.fetchHtml(url, readFiles));
}
