import { TZDate } from '@date-fns/tz';
import { ISRAEL_TIME_ZONE } from '../../../core/time.js';
import { resolveLink } from '../sendRequest.js';

const MAX_PAGE_COUNT = 2000;

export function createUrl(baseUrl, path, parameters = {}) {
  const url = new URL(path, baseUrl);
  url.search = new URLSearchParams(parameters).toString();
  return url.href;
}

/** Returns a listed file that is a plain GET of `url`. */
export function createRemoteFile(http, name, url) {
  return { name, download: () => http.fetchFeed(url) };
}

/**
 * Returns today and yesterday in Israel, as zero-padded `{ year, month, day }`. Portals that list
 * one day at a time are incomplete in the early morning, and some are empty on Saturday.
 */
export function getRecentDates(now) {
  return [0, 1].map((dayCount) => {
    const date = new TZDate(now, ISRAEL_TIME_ZONE);
    date.setDate(date.getDate() - dayCount);
    const [year, month, day] = date.toISOString().slice(0, 10).split('-');
    return { year, month, day };
  });
}

/** Returns the concatenated results of `listPart` for each of `values`. */
export async function listEach(values, listPart) {
  return (await Promise.all(values.map(listPart))).flat();
}

/** Returns the value of the query `parameter` in each link of `elements`. */
export function readLinkedPageNumbers(elements, parameter) {
  const pattern = new RegExp(`[?&]${parameter}=(\\d+)`);
  return elements.toArray().map((link) => pattern.exec(link.attribs.href ?? '')?.[1]);
}

function readTableRows($, pageUrl, { nameColumn, linkColumn }) {
  return $('table tr')
    .toArray()
    .flatMap((row) => {
      const cells = $(row).children('td');
      const name = cells.eq(nameColumn).text().trim();
      const link = cells.eq(linkColumn).find('a').attr('href');
      return name && link ? [{ name, url: resolveLink(link, pageUrl) }] : [];
    });
}

/**
 * Returns `{ name, url }` for the rows of every page of an HTML table.
 *
 * @param {object} table
 * @param {(pageNumber: number) => string} table.getPageUrl
 * @param {number} table.nameColumn Zero-based, as is `linkColumn`.
 * @param {($) => Array<string|undefined>} table.readPageNumbers The numbers in a page's pager.
 */
export async function listTableRows(http, table) {
  const fetchPage = (pageNumber) =>
    http.fetchHtml(table.getPageUrl(pageNumber), ($, pageUrl) => {
      const rows = readTableRows($, pageUrl, table);
      if (pageNumber > 1 && rows.length === 0) {
        throw new Error(`page ${pageNumber} of the listing has no rows`);
      }
      const pageCount = Math.max(1, ...table.readPageNumbers($).map((text) => Number(text) || 0));
      if (pageCount > MAX_PAGE_COUNT) {
        throw new Error(`the listing has ${pageCount} pages; the limit is ${MAX_PAGE_COUNT}`);
      }
      return { rows, pageCount };
    });

  const pages = [await fetchPage(1)];
  // A pager may show only nearby page numbers, so each batch can reveal further pages.
  while (pages.at(-1).pageCount > pages.length) {
    const length = pages.at(-1).pageCount - pages.length;
    const pageNumbers = Array.from({ length }, (_, index) => pages.length + index + 1);
    pages.push(...(await Promise.all(pageNumbers.map(fetchPage))));
  }
  return pages.flatMap((page) => page.rows);
}

/** Like `listTableRows`, for a table whose links need only a GET. */
export async function listTableFiles(http, table) {
  const rows = await listTableRows(http, table);
  return rows.map(({ name, url }) => createRemoteFile(http, name, url));
}
