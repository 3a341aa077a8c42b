export { HOUR_MS } from '../../../core/time.js';
export * from './actions.js';
export * from './catalog.js';
export * from './queries.js';
export * from './renderApp.js';
export * from './settleApp.js';
