// The tasks that the build runs on its thread pool, by export name.
export { stageSeries } from './files/stageSeries.js';
export { writeChainOffers } from './offers/writeChainOffers.js';
export { createProducts } from './products/createProducts.js';
export { summarizeChain } from './products/summarizeChain.js';
