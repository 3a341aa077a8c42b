import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';
import { parse } from 'csv-parse/sync';
import proj4 from 'proj4';

// Israeli Transverse Mercator (EPSG:2039), with the datum shift to WGS 84.
const ITM = proj4(
  '+proj=tmerc +lat_0=31.7343936111111 +lon_0=35.2045169444444 +k=1.0000067 +x_0=219529.584 ' +
    '+y_0=626907.39 +ellps=GRS80 ' +
    '+towgs84=-24.0024,-17.1032,-17.8444,-0.33077,-1.85269,1.66969,5.4248 +units=m',
);

/** Converts ITM metres to `{ lat, lng }`. */
export function convertItm(x, y) {
  const [lng, lat] = ITM.inverse([Number(x), Number(y)]);
  return { lat, lng };
}

/** Reads the gzipped source files in `sourceDirectory`. */
export function readSources(sourceDirectory) {
  const readText = (fileName, encoding = 'utf-8') =>
    new TextDecoder(encoding).decode(
      gunzipSync(readFileSync(path.join(sourceDirectory, `${fileName}.gz`))),
    );
  const readJson = (fileName) => JSON.parse(readText(fileName));
  const readCsv = (fileName, encoding) =>
    parse(readText(fileName, encoding), { columns: true, relax_quotes: true });

  return {
    cbsLocalities: readJson('cbs_localities_2023.json').result.records,
    outlines: readJson('cbs_locality_outlines_2022.geojson').features,
    registryCities: readJson('registry_cities.json'),
    registryStreets: readJson('registry_streets.json'),
    junctions: readCsv('cbs_junctions.csv', 'windows-1255'),
    junctionArms: readCsv('cbs_junction_arms.csv', 'windows-1255'),
    stops: readCsv('gtfs_stops.txt'),
    translations: readCsv('gtfs_translations.txt'),
    shops: readJson('osm_grocery_shops.json'),
    telAvivAddresses: readCsv('tel_aviv_addresses.csv'),
    telAvivStreets: readJson('tel_aviv_streets.geojson').features,
    serviceArea: readJson('service_area_footprint.geojson').features[0].geometry.coordinates[0],
  };
}
