import { fileURLToPath } from 'node:url';
import { buildFunctions } from './buildFunctions.js';

const outputDirectory = fileURLToPath(new URL('dist', import.meta.url));
await buildFunctions(outputDirectory);
console.log(`Built the functions in ${outputDirectory}`);
