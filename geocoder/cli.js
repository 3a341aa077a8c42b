// Reads one address per line of standard input and writes one JSON answer per line.
import { createInterface } from 'node:readline';
import { INVALID_ADDRESS_MESSAGE, isValidAddress, loadGeocoder } from './index.js';

const INVALID_ANSWER = { error: { code: 'invalid-argument', message: INVALID_ADDRESS_MESSAGE } };

const { geocodeAddress } = loadGeocoder();
for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
  console.log(JSON.stringify(isValidAddress(line) ? geocodeAddress(line) : INVALID_ANSWER));
}
