import { once } from 'node:events';
import { createServer } from 'node:http';
import { createServer as createTlsServer } from 'node:https';
import { text } from 'node:stream/consumers';
import { parseFeedFileName } from '../../catalog/feedFileName.js';
import { createCerberusHandler } from './cerberus.js';
import {
  createBinaHandler,
  createCarrefourHandler,
  createLaibcatalogHandler,
} from './jsonPortals.js';
import {
  createCityMarketHandler,
  createHaziHinamHandler,
  createNetivHandler,
  createShufersalHandler,
  createSuperPharmHandler,
} from './tablePortals.js';

const HANDLER_FACTORIES = {
  bina: createBinaHandler,
  carrefour: createCarrefourHandler,
  cerberus: createCerberusHandler,
  cityMarket: createCityMarketHandler,
  haziHinam: createHaziHinamHandler,
  laibcatalog: createLaibcatalogHandler,
  netiv: createNetivHandler,
  shufersal: createShufersalHandler,
  superPharm: createSuperPharmHandler,
};

export const PORTAL_FAMILIES = Object.keys(HANDLER_FACTORIES);

/** Responses for `injectFault` that are not plain HTTP responses. */
export const FAULTS = {
  hang: () => {},
  dropConnection(response) {
    response.writeHead(200, { 'content-length': 1000 });
    response.write('<Root>', () => response.destroy());
  },
  stallBody(response) {
    response.writeHead(200, { 'content-length': 1000 });
    response.write('<Root>');
  },
};

function describeFile(name, bytes) {
  const { type, storeNumber = null, localTime = '' } = parseFeedFileName(name) ?? {};
  const category = /stores|pr(ice|omo)(full)?/.exec(name.toLowerCase())?.[0];
  return { name, bytes, type, category, storeNumber, localTime, date: localTime.slice(0, 10) };
}

/**
 * Starts a fake portal of `family` on loopback. `today` is its date, as `YYYY-MM-DD`, and `tls` an
 * optional `{ key, cert }`. It records each request in `requests` as `{ url, headers, body }`.
 */
export async function startPortal({ family, feedId, today, password = '', pageSize = 20, tls }) {
  const state = { feedId, today, password, pageSize, epoch: 0 };
  const handleRequest = HANDLER_FACTORIES[family](state);
  const requests = [];
  const faults = [];
  let files = [];

  const server = tls ? createTlsServer(tls) : createServer();
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const origin = `${tls ? 'https' : 'http'}://127.0.0.1:${server.address().port}`;

  server.on('request', async (request, response) => {
    const { url, headers } = request;
    const body = await text(request);
    requests.push({ url, headers, body });
    const { pathname: path, searchParams: query } = new URL(url, origin);
    const createResponse = () =>
      handleRequest({ origin, path, query, headers, files, form: new URLSearchParams(body) });
    const send = (result) =>
      response.writeHead(result.status ?? 200, result.headers).end(result.body);

    const fault = faults.find(({ urlPart, count }) => count > 0 && url.includes(urlPart));
    if (fault === undefined) {
      send(createResponse());
      return;
    }
    fault.count -= 1;
    if (typeof fault.response === 'function') {
      fault.response(response, () => send(createResponse()));
    } else {
      send(fault.response);
    }
  });

  return {
    url: family === 'haziHinam' ? `${origin}/Prices` : origin,
    requests,
    /** Publishes `[name, bytes]` entries. Listings show the newest first. */
    addFiles(entries) {
      files = [...files, ...entries.map(([name, bytes]) => describeFile(name, bytes))].sort(
        (first, second) => second.localTime.localeCompare(first.localTime),
      );
    },
    /**
     * Answers the next `count` requests whose URL contains `urlPart` with `response`: a
     * `{ status, headers, body }`, or a function of the ServerResponse and of a function that
     * sends the normal answer.
     */
    injectFault(urlPart, response, count = Infinity) {
      faults.push({ urlPart, response, count });
    },
    /** Expires every Cerberus session and Shufersal link. */
    expireCredentials() {
      state.epoch += 1;
    },
    async close() {
      server.closeAllConnections();
      await once(server.close(), 'close');
    },
  };
}
