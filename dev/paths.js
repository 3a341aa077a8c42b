import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_ROOT = path.resolve(path.dirname(fileURLToPath(import.meta.url)), '..');

/** Scratch data and caches. Git ignores the directory, and deleting it loses nothing. */
export const DATA_DIRECTORY = path.join(PROJECT_ROOT, '.data');
