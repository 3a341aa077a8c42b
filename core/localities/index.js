export { findNearestLocality } from './localityTable.js';
export { isInServiceArea } from './serviceArea.js';
export { suggestLocalities } from './suggestLocalities.js';
