// Builds a gazetteer without some of the sources' own addresses, and measures how well it predicts
// them. This needs no evaluation set, so it is the place to tune constants. See docs/geocoding.md.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { program } from 'commander';
import { getDistanceMeters } from '../../core/geo.js';
import { findNearestLocality, isInServiceArea } from '../../core/localities/index.js';
import { getPointDistance } from '../../core/localities/plane.js';
import { buildGazetteer } from '../../geocoder/build/buildGazetteer.js';
import { readSources } from '../../geocoder/build/sources.js';
import { estimateHousePoint } from '../../geocoder/estimatePoint.js';
import { writeGazetteerFile } from '../../geocoder/gazetteerFile.js';
import { loadGeocoder } from '../../geocoder/index.js';
import { summarizeErrors } from './geocoderErrors.js';

const TEL_AVIV_SAMPLE_INTERVAL = 10;
// The stop across the road would give the answer away.
const HIDDEN_RADIUS_METERS = 150;

const hasAddress = ({ tags }) => tags['addr:street'] && tags['addr:housenumber'];

function listShopRows(shops) {
  return shops
    .filter((shop) => hasAddress(shop) && isInServiceArea(shop))
    .filter(({ tags }) => /[א-תa-z]/i.test(tags['addr:street']))
    .map(({ tags, lat, lng }) => {
      const city = findNearestLocality({ lat, lng }).name;
      return { address: `${tags['addr:street']} ${tags['addr:housenumber']}, ${city}`, lat, lng };
    });
}

function listTelAvivRows(addresses) {
  return addresses
    .filter((row, index) => index % TEL_AVIV_SAMPLE_INTERVAL === 0 && Number(row.ms_bayit) > 0)
    .map(({ t_rechov: street, ms_bayit: number, lat, lon }) => ({
      address: `${street} ${number}, תל אביב`,
      lat: Number(lat),
      lng: Number(lon),
    }));
}

function createGeocoder(localities) {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'gazetteer-'));
  writeGazetteerFile(localities, dataDirectory);
  const geocoder = loadGeocoder(dataDirectory);
  rmSync(dataDirectory, { recursive: true });
  return geocoder;
}

/** Returns the error of each stop's house, predicted from the others for which `isVisible` holds. */
function measureStopErrors(streets, isVisible) {
  return streets.flatMap((street) =>
    street.houses.map((house) => {
      const houses = street.houses.filter((other) => isVisible(other, house));
      return getPointDistance(house, estimateHousePoint({ ...street, houses }, house[2]).point);
    }),
  );
}

function evaluateHouses(sourceDirectory) {
  const sources = readSources(sourceDirectory);
  const shops = sources.shops.filter((shop) => !hasAddress(shop));
  const localities = buildGazetteer({ ...sources, shops, telAvivAddresses: [] });
  const streets = localities.flatMap(({ features }) => features.filter(({ isSite }) => !isSite));
  const { geocodeAddress } = createGeocoder(localities);
  const measureError = (row) => {
    const answer = geocodeAddress(row.address);
    return answer.notFound ? Infinity : getDistanceMeters(answer, row);
  };
  const isDistant = (other, house) => getPointDistance(other, house) > HIDDEN_RADIUS_METERS;
  console.table({
    telAvivAddresses: summarizeErrors(listTelAvivRows(sources.telAvivAddresses).map(measureError)),
    shops: summarizeErrors(listShopRows(sources.shops).map(measureError)),
    stops: summarizeErrors(measureStopErrors(streets, isDistant)),
    stopsWithoutKnownHouses: summarizeErrors(measureStopErrors(streets, () => false)),
  });
}

program
  .argument('<source-directory>', 'the gzipped source files listed in docs/geocoding.md')
  .action(evaluateHouses)
  .parse();
