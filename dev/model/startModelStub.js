import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { respondToChat, sendError } from './respondToChat.js';

export const MODEL_STUB_API_KEY = 'stub-api-key';

/**
 * Starts a local server with the OpenAI-compatible chat endpoint that sortCategories calls.
 * `onRequest(body)` observes each chat request.
 */
export async function startModelStub({ port = 0, onRequest } = {}) {
  const server = createServer(async (request, response) => {
    if (request.method !== 'POST' || request.url !== '/v1/chat/completions') {
      sendError(response, 404, `No route for ${request.method} ${request.url}.`);
      return;
    }
    if (request.headers.authorization !== `Bearer ${MODEL_STUB_API_KEY}`) {
      sendError(response, 401, 'Incorrect API key.');
      return;
    }
    try {
      const body = await json(request);
      onRequest?.(body);
      respondToChat(response, body);
    } catch (error) {
      sendError(response, 400, error.message);
    }
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');

  return {
    port: server.address().port,
    baseUrl: `http://127.0.0.1:${server.address().port}/v1`,
    async stop() {
      server.close().closeAllConnections();
      await once(server, 'close');
    },
  };
}
