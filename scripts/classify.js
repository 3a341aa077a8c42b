// Reads a name per line of stdin, and writes one `{"category", "isConfident"}` line for each.
import { createInterface } from 'node:readline';
import { pipeline } from 'node:stream/promises';
import { classifyItem } from '../core/classifier/classifyItem.js';

async function* classifyLines(names) {
  for await (const name of names) {
    yield `${JSON.stringify(classifyItem(name))}\n`;
  }
}

const lines = createInterface({ input: process.stdin, crlfDelay: Infinity });
await pipeline(classifyLines(lines), process.stdout);
