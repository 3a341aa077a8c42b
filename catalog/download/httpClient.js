import { setTimeout as sleep } from 'node:timers/promises';
import { load } from 'cheerio/slim';
import pLimit from 'p-limit';
import pRetry from 'p-retry';
import { CookieJar } from 'tough-cookie';
import { PortalError } from './portalError.js';
import { sendRequest } from './sendRequest.js';
import { validateFeed } from './validateFeed.js';

const MAX_RETRY_AFTER_MS = 5 * 60_000;

/** Returns a function from a URL to the limiter of its host. Many chains share one host. */
export function createHostLimiters(concurrency) {
  const limitersByHost = new Map();
  return (url) => {
    const { host } = new URL(url);
    if (!limitersByHost.has(host)) {
      limitersByHost.set(host, pLimit(concurrency));
    }
    return limitersByHost.get(host);
  };
}

function parseResponse(response, parse) {
  try {
    return parse(response);
  } catch (error) {
    throw error instanceof PortalError ? error : new PortalError('invalid', error.message);
  }
}

/**
 * Returns an HTTP client with its own cookies. The listing methods take a function that reads
 * the response; when it throws, the response counts as invalid and the request is retried.
 * After `signal` aborts, no further request is sent.
 */
export function createHttpClient(options) {
  const { getHostLimiter, signal, timeoutMs, retryCount, minBackoffMs } = options;
  const cookieJar = new CookieJar();

  async function shouldRetry({ error }) {
    if (!['unavailable', 'invalid'].includes(error.code)) {
      return false;
    }
    if (error.retryAfterMs > MAX_RETRY_AFTER_MS) {
      return false;
    }
    await sleep(Math.max(0, error.retryAfterMs), undefined, { signal });
    return true;
  }

  async function request(url, form, parse) {
    const attemptRequest = async () =>
      parseResponse(await sendRequest({ url, form, cookieJar, timeoutMs }), parse);
    const retryOptions = { retries: retryCount, minTimeout: minBackoffMs, randomize: true };
    try {
      // A request keeps its slot while it backs off, so a struggling host gets fewer requests.
      return await getHostLimiter(url)(() =>
        pRetry(attemptRequest, { ...retryOptions, shouldRetry, signal }),
      );
    } catch (error) {
      if (!(error instanceof PortalError) || signal.aborted) {
        throw error;
      }
      // The query is left out because it can hold a signature.
      const { origin, pathname } = new URL(url);
      throw new PortalError(error.code, `${error.message} at ${origin}${pathname}`, error);
    }
  }

  return {
    /** Returns a client with the same limits and no cookies. */
    createSession: () => createHttpClient(options),
    /** `readPage` receives the Cheerio document and the URL after redirects. */
    fetchHtml: (url, readPage, form) =>
      request(url, form, (response) => readPage(load(response.bytes.toString()), response.url)),
    fetchJson: (url, readValue, form) =>
      request(url, form, ({ bytes }) => readValue(JSON.parse(new TextDecoder().decode(bytes)))),
    fetchFeed: (url) =>
      request(url, undefined, ({ bytes }) => {
        validateFeed(bytes);
        return bytes;
      }),
  };
}
