import { MAX_FEED_BYTES } from '../parse/decodeFeed.js';
import { PortalError } from './portalError.js';

export const USER_AGENT = 'Salsala/1.0 (price comparison; downloads the statutory price files)';

const MAX_REDIRECT_COUNT = 5;
const REDIRECT_STATUSES = [301, 302, 303, 307, 308];
// Super-Pharm answers clients outside Israel with status 247.
const REFUSAL_STATUSES = [247, 401, 403, 451];
const RETRY_STATUSES = [408, 429];
const CERTIFICATE_ERROR_PATTERN = /CERT|UNABLE_TO_VERIFY/;

/** Resolves `link` against `baseUrl`. A link from an HTTPS page is always fetched over HTTPS. */
export function resolveLink(link, baseUrl) {
  const url = new URL(link, baseUrl);
  if (new URL(baseUrl).protocol === 'https:') {
    url.protocol = 'https:';
  }
  return url.href;
}

function createStatusError({ status, headers }) {
  if (REFUSAL_STATUSES.includes(status)) {
    return new PortalError('refused', `access refused with HTTP ${status}`, { status });
  }
  const code = status >= 500 || RETRY_STATUSES.includes(status) ? 'unavailable' : 'rejected';
  const retryAfter = headers.get('retry-after') ?? '0';
  const retryAfterMs = /^\d+$/.test(retryAfter)
    ? retryAfter * 1000
    : Date.parse(retryAfter) - Date.now() || 0;
  return new PortalError(code, `HTTP ${status}`, { status, retryAfterMs });
}

function createNetworkError(error) {
  const { code = '', message } = error.cause ?? error;
  return CERTIFICATE_ERROR_PATTERN.test(code)
    ? new PortalError('refused', `TLS certificate not trusted (${code})`)
    : new PortalError('unavailable', `network error (${message || code})`);
}

async function readBody(response) {
  const chunks = [];
  let byteCount = 0;
  for await (const chunk of response.body) {
    byteCount += chunk.length;
    if (byteCount > MAX_FEED_BYTES) {
      throw new PortalError('rejected', `response is larger than ${MAX_FEED_BYTES / 1e6} MB`);
    }
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

// Redirects are followed here because fetch would drop the cookies that they set. The form, which
// may hold a password, goes to the first URL only.
async function fetchWithCookies({ url, form, cookieJar, signal }, redirectCount = 0) {
  const cookie = await cookieJar.getCookieString(url);
  const response = await fetch(url, {
    method: form ? 'POST' : 'GET',
    body: form && new URLSearchParams(form),
    headers: { 'user-agent': USER_AGENT, ...(cookie && { cookie }) },
    redirect: 'manual',
    signal,
  });
  for (const header of response.headers.getSetCookie()) {
    await cookieJar.setCookie(header, url, { ignoreError: true });
  }
  if (response.status === 200) {
    return { url, bytes: await readBody(response) };
  }
  await response.body?.cancel();
  const location = response.headers.get('location');
  if (!REDIRECT_STATUSES.includes(response.status) || location === null) {
    throw createStatusError(response);
  }
  if (redirectCount === MAX_REDIRECT_COUNT) {
    throw new PortalError('invalid', `more than ${MAX_REDIRECT_COUNT} redirects`);
  }
  const nextRequest = { url: resolveLink(location, url), cookieJar, signal };
  return fetchWithCookies(nextRequest, redirectCount + 1);
}

/**
 * Makes one attempt at a GET, or a POST of `form`. Resolves to `{ url, bytes }`, where `url` is the
 * address after redirects. `timeoutMs` covers the body too. Rejects with a PortalError.
 */
export async function sendRequest({ url, form, cookieJar, timeoutMs }) {
  const signal = AbortSignal.timeout(timeoutMs);
  try {
    return await fetchWithCookies({ url, form, cookieJar, signal });
  } catch (error) {
    if (error instanceof PortalError) {
      throw error;
    }
    throw signal.aborted
      ? new PortalError('unavailable', `timed out after ${timeoutMs / 1000} s`)
      : createNetworkError(error);
  }
}
