import { LOCALITIES_JSON } from './localities.generated.js';
import { findMinimum } from '../findMinimum.js';
import { getPointDistance, projectPosition } from './plane.js';

/** The unit of the anchor offsets in the generated table. */
export const ANCHOR_UNIT_METERS = 100;

let rows;

/**
 * Returns `{ locality, names, anchors }` for every populated locality, the most populous first.
 * `names` is the stored result of `getLocalityNames`, which is slow on a phone. `anchors` are
 * `[x, y]` offsets from the locality's centre that sample its built-up area.
 */
export function getLocalityRows() {
  rows ??= JSON.parse(LOCALITIES_JSON).map(
    ([code, name, nameEn, district, lat, lng, names, anchors]) => ({
      locality: { code, name, nameEn, district, lat, lng },
      names,
      anchors,
    }),
  );
  return rows;
}

function getDistanceToRow(position, { locality, anchors }) {
  const point = projectPosition(position, locality).map((meters) => meters / ANCHOR_UNIT_METERS);
  return Math.min(...anchors.map((anchor) => getPointDistance(point, anchor)));
}

/**
 * Returns the locality whose built-up area is nearest to `position`. The nearest centre would name
 * the outskirts of a city after the village next to them.
 */
export function findNearestLocality(position) {
  return findMinimum(getLocalityRows(), (row) => getDistanceToRow(position, row)).locality;
}
