// A route handler returns `{ status, headers, body }`; the status defaults to 200.

const NOT_FOUND = { status: 404, body: 'Not found' };

export const createJsonResponse = (value) => ({
  headers: { 'content-type': 'application/json' },
  body: JSON.stringify(value),
});

export const createHtmlResponse = (body, head = '') => ({
  headers: { 'content-type': 'text/html; charset=utf-8' },
  body: `<!DOCTYPE html><html><head>${head}</head><body>${body}</body></html>`,
});

export const createRedirect = (location, headers) => ({
  status: 302,
  headers: { location, ...headers },
});

export function createFileResponse(files, name) {
  const file = files.find((entry) => entry.name === name);
  return file ? { body: file.bytes } : NOT_FOUND;
}

export const formatLink = (url, text = 'הורדה') =>
  `<a href="${url.replaceAll('&', '&amp;')}">${text}</a>`;

/** Formats rows of cells as a table with a header row. */
export function formatTable(rows, footer = '') {
  const body = rows.map(
    (cells) => `<tr>${cells.map((cell) => `<td>\n${cell}\n</td>`).join('')}</tr>`,
  );
  return `<table><thead><tr><th>קובץ</th></tr></thead>${footer}<tbody>${body.join('')}</tbody></table>`;
}

/** Returns one page of `files`, and every page number. */
export function paginate(files, pageText, pageSize) {
  const start = (Number(pageText ?? 1) - 1) * pageSize;
  const pageCount = Math.ceil(files.length / pageSize);
  return {
    pageFiles: files.slice(start, start + pageSize),
    pageNumbers: Array.from({ length: pageCount }, (_, index) => index + 1),
  };
}
