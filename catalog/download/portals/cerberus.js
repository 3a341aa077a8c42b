import { PortalError } from '../portalError.js';
import { createUrl } from './listing.js';

const MAX_ROW_COUNT = 100_000;

function readCsrfToken($) {
  const token = $('meta[name="csrftoken"]').attr('content');
  if (token === undefined) {
    throw new Error('the page has no csrftoken');
  }
  return token;
}

/**
 * Returns `{ client, csrftoken }`. Each login has its own cookies, because a late response to an
 * expired session would overwrite them.
 */
async function logIn(http, { url, username }, password) {
  const client = http.createSession();
  const loginToken = await client.fetchHtml(createUrl(url, '/login'), readCsrfToken);
  const form = { username, password, csrftoken: loginToken };
  await client.fetchHtml(createUrl(url, '/login/user'), () => {}, form);
  const csrftoken = await client.fetchHtml(createUrl(url, '/file'), ($, pageUrl) => {
    if (new URL(pageUrl).pathname.startsWith('/login')) {
      throw new PortalError('refused', `login rejected for user ${username}`);
    }
    return readCsrfToken($);
  });
  return { client, csrftoken };
}

function readFileNames({ aaData }) {
  if (aaData.length >= MAX_ROW_COUNT) {
    throw new Error(`the listing was cut at ${MAX_ROW_COUNT} rows`);
  }
  return aaData.map((row) => row.fname);
}

/** Lists a chain's directory on publishedprices.co.il through its HTTPS file manager. */
export async function listCerberusFiles({ http, chain: { portal }, password }) {
  let session = logIn(http, portal, password);
  const { client, csrftoken } = await session;
  const form = { csrftoken, cd: '/', sSearch: '', iDisplayLength: MAX_ROW_COUNT };
  const names = await client.fetchJson(
    createUrl(portal.url, '/file/json/dir'),
    readFileNames,
    form,
  );

  // An expired session answers with the login page. Concurrent downloads share one new login.
  async function downloadFile(name) {
    const url = createUrl(portal.url, `/file/d/${name}`);
    const usedSession = session;
    try {
      return await (await usedSession).client.fetchFeed(url);
    } catch (error) {
      if (error.code !== 'html') {
        throw error;
      }
      if (session === usedSession) {
        session = logIn(http, portal, password);
      }
      return (await session).client.fetchFeed(url);
    }
  }

  return names.map((name) => ({ name, download: () => downloadFile(name) }));
}
