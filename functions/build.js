import { fileURLToPath } from 'node:url';
import { buildFunctions, writeLockfile } from './buildFunctions.js';

const outputDirectory = fileURLToPath(new URL('dist', import.meta.url));
await buildFunctions(outputDirectory);
await writeLockfile(outputDirectory);
console.log(`Built the functions in ${outputDirectory}`);
