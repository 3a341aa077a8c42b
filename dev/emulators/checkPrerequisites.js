import { execFile } from 'node:child_process';
import { access, constants } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

async function isOnPath(command, searchPath) {
  const results = await Promise.allSettled(
    searchPath
      .split(path.delimiter)
      .map((directory) => access(path.join(directory, command), constants.X_OK)),
  );
  return results.some((result) => result.status === 'fulfilled');
}

/** Rejects with a one-line message when Java or the Firebase CLI is not on `searchPath`. */
export async function checkPrerequisites(searchPath = process.env.PATH) {
  if (!(await isOnPath('firebase', searchPath))) {
    throw new Error('The Firebase CLI is not on PATH. Run: npm install --global firebase-tools@14');
  }
  // Java is run, not only located, because macOS ships a java command without a runtime.
  try {
    await promisify(execFile)('java', ['-version'], { env: { ...process.env, PATH: searchPath } });
  } catch {
    throw new Error('Java is not on PATH. The Firestore emulator needs Java 17 or newer.');
  }
}
