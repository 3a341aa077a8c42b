import { createServer } from 'vite';
import { createViteConfig } from './createViteConfig.js';

/** Serves the preview, which reloads when a source file changes. Resolves to `{ url, stop }`. */
export async function startPreviewServer({ port, settings }) {
  const server = await createServer({
    ...createViteConfig(settings),
    server: { host: '127.0.0.1', port, strictPort: true },
  });
  await server.listen();
  return { url: server.resolvedUrls.local[0], stop: () => server.close() };
}
