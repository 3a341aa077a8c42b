import { getCircleBounds, getDistanceMeters } from './geo.js';

// Requests are computed from an area, never from the position. An area is a circle around the
// centre of a grid cell, wide enough for a shopper anywhere in that cell.

/** A cell is about 2 km by 2 km at Israel's latitudes. */
const CELL_HEIGHT_DEGREES = 0.018;
const CELL_WIDTH_DEGREES = 0.021;

/** Exceeds the distance from a cell's centre to its corners, which is 1.43 km in Eilat. */
const CELL_MARGIN_METERS = 1450;

function getCellCenter(degrees, cellSize) {
  return Number(((Math.floor(degrees / cellSize) + 0.5) * cellSize).toFixed(4));
}

/** Returns the area to download. It is the same for every position in one grid cell. */
export function getArea({ lat, lng, radiusKm }) {
  return {
    lat: getCellCenter(lat, CELL_HEIGHT_DEGREES),
    lng: getCellCenter(lng, CELL_WIDTH_DEGREES),
    radiusMeters: radiusKm * 1000 + CELL_MARGIN_METERS,
  };
}

export function isSameArea(first, second) {
  return (
    first.lat === second.lat &&
    first.lng === second.lng &&
    first.radiusMeters === second.radiusMeters
  );
}

export function containsPoint(area, point) {
  return getDistanceMeters(area, point) <= area.radiusMeters;
}

/** True when `area` contains every point within `location.radiusKm` of `location`. */
export function coversLocation(area, location) {
  return getDistanceMeters(area, location) + location.radiusKm * 1000 <= area.radiusMeters;
}

/** Returns the bounding box of `area`. */
export function getAreaBounds(area) {
  return getCircleBounds(area, area.radiusMeters);
}
