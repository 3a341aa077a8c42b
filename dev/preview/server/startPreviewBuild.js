import { fork } from 'node:child_process';
import path from 'node:path';
import { PROJECT_ROOT } from '../../paths.js';

/**
 * Builds the preview once and serves it, so that later edits cannot reload a running page.
 * Resolves to `{ url, stop }`. Vite runs in a child process because Jest cannot load it.
 */
export function startPreviewBuild(settings = {}) {
  const child = fork(
    path.join(PROJECT_ROOT, 'dev/preview/server/serveBuild.js'),
    [JSON.stringify(settings)],
    { cwd: PROJECT_ROOT, execArgv: [], env: { ...process.env, NODE_ENV: 'development' } },
  );
  return new Promise((resolve, reject) => {
    child.once('message', ({ url }) => resolve({ url, stop: () => child.disconnect() }));
    child.once('exit', (code) => reject(new Error(`The preview build exited with code ${code}.`)));
  });
}
