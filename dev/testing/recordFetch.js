/**
 * Records each request of the Firebase SDK as `{ url, headers, body, byteCount, documentCount }`
 * until `stop()`. `byteCount` is the size of the response body before any HTTP compression.
 */
export function recordFetch() {
  const originalFetch = globalThis.fetch;
  const requests = [];

  globalThis.fetch = async (url, options) => {
    const request = { url, headers: options.headers, body: options.body };
    requests.push(request);
    const response = await originalFetch(url, options);
    const bytes = Buffer.from(await response.arrayBuffer());
    const json = JSON.parse(bytes.toString());
    request.byteCount = bytes.length;
    // Firestore bills one read for a response without documents too.
    request.documentCount = Math.max(1, [json].flat().filter((result) => result.document).length);
    return { ok: response.ok, status: response.status, json: async () => json };
  };

  return {
    requests,
    stop() {
      globalThis.fetch = originalFetch;
    },
  };
}
