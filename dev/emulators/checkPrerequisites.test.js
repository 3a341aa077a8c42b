import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { checkPrerequisites } from './checkPrerequisites.js';

let searchPath;

const addCommand = (name, exitCode = 0) =>
  writeFile(path.join(searchPath, name), `#!/bin/sh\nexit ${exitCode}\n`, { mode: 0o755 });

beforeEach(async () => {
  searchPath = await mkdtemp(path.join(tmpdir(), 'salsala-path-'));
});

afterEach(() => rm(searchPath, { recursive: true }));

test('passes when both commands are present', async () => {
  await addCommand('firebase');
  await addCommand('java');
  await expect(checkPrerequisites(searchPath)).resolves.toBeUndefined();
});

test('names a missing Firebase CLI', async () => {
  await addCommand('java');
  await expect(checkPrerequisites(searchPath)).rejects.toThrow('The Firebase CLI is not on PATH.');
});

test('names a missing Java', async () => {
  await addCommand('firebase');
  await expect(checkPrerequisites(searchPath)).rejects.toThrow('Java is not on PATH.');
});

test('treats a java command without a runtime as missing', async () => {
  await addCommand('firebase');
  await addCommand('java', 1);
  await expect(checkPrerequisites(searchPath)).rejects.toThrow('Java is not on PATH.');
});
