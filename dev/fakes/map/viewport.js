// A viewport is `{ lat, lng, scale }`: the point at the view's centre, and pixels per kilometre.
// The projection is equirectangular at Israel's latitude.

const KM_PER_LAT_DEGREE = 111.2;
const KM_PER_LNG_DEGREE = 94.3;

const MIN_SCALE = 2;
const MAX_SCALE = 3000;
const FIT_PADDING = 16;

const clampScale = (scale) => Math.min(MAX_SCALE, Math.max(MIN_SCALE, scale));

/** Returns the pixel `{ x, y }` of a `{ lat, lng }` point in a view of `size`. */
export function projectPoint({ lat, lng }, viewport, size) {
  return {
    x: size.width / 2 + (lng - viewport.lng) * KM_PER_LNG_DEGREE * viewport.scale,
    y: size.height / 2 - (lat - viewport.lat) * KM_PER_LAT_DEGREE * viewport.scale,
  };
}

/** Returns the bounds that extend `xKm` east and west of `center`, and `yKm` north and south. */
export function getBoundsAround(center, xKm, yKm) {
  return {
    west: center.lng - xKm / KM_PER_LNG_DEGREE,
    south: center.lat - yKm / KM_PER_LAT_DEGREE,
    east: center.lng + xKm / KM_PER_LNG_DEGREE,
    north: center.lat + yKm / KM_PER_LAT_DEGREE,
  };
}

export function getVisibleBounds(viewport, { width, height }) {
  return getBoundsAround(viewport, width / 2 / viewport.scale, height / 2 / viewport.scale);
}

export function fitViewport({ west, south, east, north }, { width, height }) {
  const scale = Math.min(
    (width - 2 * FIT_PADDING) / ((east - west) * KM_PER_LNG_DEGREE),
    (height - 2 * FIT_PADDING) / ((north - south) * KM_PER_LAT_DEGREE),
  );
  return { lat: (south + north) / 2, lng: (west + east) / 2, scale: clampScale(scale) };
}

export function panViewport({ lat, lng, scale }, deltaX, deltaY) {
  return {
    lat: lat + deltaY / scale / KM_PER_LAT_DEGREE,
    lng: lng - deltaX / scale / KM_PER_LNG_DEGREE,
    scale,
  };
}

export function zoomViewport(viewport, factor) {
  return { ...viewport, scale: clampScale(viewport.scale * factor) };
}
