import { resolveLink } from '../sendRequest.js';
import { createRemoteFile, createUrl, getRecentDates, listEach } from './listing.js';

/** Lists app.netiv-hesed.com. */
export function listNetivFiles({ http, chain: { portal }, now }) {
  const readFiles = ($, pageUrl) =>
    $('table a[href*="fileName="]')
      .toArray()
      .map((link) => resolveLink(link.attribs.href, pageUrl))
      .map((url) => createRemoteFile(http, new URL(url).searchParams.get('fileName'), url));

  return listEach(getRecentDates(now), ({ year, month, day }) =>
    http.fetchHtml(createUrl(portal.url, '/', { Date: `${year}-${month}-${day}` }), readFiles),
  );
}
