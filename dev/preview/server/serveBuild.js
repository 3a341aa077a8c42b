// The child process of startPreviewBuild.js. It builds the preview into a directory of its own,
// serves it on a free port, and exits when its parent disconnects.
import getPort from 'get-port';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build, mergeConfig, preview } from 'vite';
import { createViteConfig } from './createViteConfig.js';

const outDir = mkdtempSync(path.join(tmpdir(), 'salsala-preview-'));
process.on('exit', () => rmSync(outDir, { recursive: true, force: true }));
process.on('disconnect', () => process.exit());
process.on('SIGINT', () => process.exit());

const config = mergeConfig(createViteConfig(JSON.parse(process.argv[2])), {
  build: { outDir, emptyOutDir: true },
  preview: { host: '127.0.0.1', port: await getPort() },
});

try {
  await build(config);
} catch (error) {
  console.error(error.message);
  process.exit(1);
}
const server = await preview(config);
process.send({ url: server.resolvedUrls.local[0] });
