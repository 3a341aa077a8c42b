import { Path, Rect } from 'react-native-svg';
import { getVisibleBounds, projectPoint } from './viewport.js';

const PALETTES = {
  light: { land: '#EFEBE2', street: '#F8F6F0', road: '#FFFFFF', park: '#DDE8CF', sea: '#CBE1EF' },
  dark: { land: '#26282B', street: '#2E3135', road: '#3D4146', park: '#26352C', sea: '#1A2B3A' },
};

// A rough outline of the Mediterranean, as [lat, lng]. Roads and parks are invented.
// prettier-ignore
const SEA_OUTLINE = [
  [31.2, 34.0], [31.68, 34.55], [31.8, 34.625], [31.93, 34.695], [32.02, 34.735], [32.053, 34.746],
  [32.06, 34.756], [32.08, 34.764], [32.1, 34.771], [32.165, 34.793], [32.33, 34.845],
  [32.7, 34.925], [32.83, 34.95], [32.84, 34.98], [32.825, 35.02], [32.85, 35.055],
  [32.92, 35.062], [33.3, 35.15], [33.3, 32], [31.2, 32],
];

const ROAD_SPACING_DEGREES = 0.02;
const STREET_SPACING_DEGREES = 0.004;
const MIN_SCALE_FOR_STREETS = 25;
const MIN_SCALE_FOR_ROADS = 6;

/** Returns the integers from one before `min / spacing` to one after `max / spacing`. */
function listGridIndexes(min, max, spacing) {
  const firstIndex = Math.floor(min / spacing) - 1;
  const count = Math.ceil(max / spacing) - firstIndex + 2;
  return Array.from({ length: count }, (_, offset) => firstIndex + offset);
}

/** Returns the grid's intersections by row, displaced by position so that the lines bend. */
function createGrid({ west, south, east, north }, spacing) {
  return listGridIndexes(south, north, spacing).map((row) =>
    listGridIndexes(west, east, spacing).map((column) => {
      const lat = row * spacing;
      const lng = column * spacing;
      return {
        lat: lat + 0.003 * Math.sin(lng * 70 + lat * 110),
        lng: lng + 0.003 * Math.sin(lat * 55 + lng * 130),
        hasPark: (row * 31 + column * 17) % 13 === 0,
      };
    }),
  );
}

function listGridLines(rows) {
  return [...rows, ...rows[0].map((_, column) => rows.map((row) => row[column]))];
}

function listParks(rows) {
  return rows.slice(1).flatMap((row, rowIndex) =>
    row.slice(1).flatMap((corner, column) => {
      const previousRow = rows[rowIndex];
      const outline = [corner, row[column], previousRow[column], previousRow[column + 1]];
      return corner.hasPark ? [outline] : [];
    }),
  );
}

/** Draws land, parks, roads and the sea. Render it inside an `Svg` of `size`. */
export function MapTerrain({ viewport, size, isDark }) {
  const palette = isDark ? PALETTES.dark : PALETTES.light;
  const bounds = getVisibleBounds(viewport, size);

  const formatPoint = (point) => {
    const { x, y } = projectPoint(point, viewport, size);
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  };
  const formatPath = (lines) => lines.map((line) => `M${line.map(formatPoint).join('L')}`).join('');

  const streets =
    viewport.scale >= MIN_SCALE_FOR_STREETS && createGrid(bounds, STREET_SPACING_DEGREES);
  const roads = viewport.scale >= MIN_SCALE_FOR_ROADS && createGrid(bounds, ROAD_SPACING_DEGREES);
  const roadWidth = Math.min(10, 1 + viewport.scale / 12);

  return (
    <>
      <Rect width={size.width} height={size.height} fill={palette.land} />
      {streets && <Path d={formatPath(listParks(streets))} fill={palette.park} />}
      {streets && (
        <Path
          d={formatPath(listGridLines(streets))}
          fill="none"
          stroke={palette.street}
          strokeWidth={roadWidth / 3}
        />
      )}
      {roads && (
        <Path
          d={formatPath(listGridLines(roads))}
          fill="none"
          stroke={palette.road}
          strokeWidth={roadWidth}
          strokeLinejoin="round"
        />
      )}
      <Path d={formatPath([SEA_OUTLINE.map(([lat, lng]) => ({ lat, lng }))])} fill={palette.sea} />
    </>
  );
}
