import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { writeGazetteerFile } from '../gazetteerFile.js';
import { loadGeocoder } from '../index.js';
import { buildGazetteer } from './buildGazetteer.js';
import { convertItm } from './sources.js';

const [CENTER_X, CENTER_Y] = [180_000, 665_000];

function createStop(name, address, eastMeters) {
  const { lat, lng } = convertItm(CENTER_X + eastMeters, CENTER_Y);
  const description = `רחוב: ${address} עיר: תל אביב יפו רציף:  קומה: `;
  return { stop_name: name, stop_desc: description, stop_lat: lat, stop_lon: lng };
}

const createJunction = (teur, eastMeters) => ({
  teur,
  X_Lamas: CENTER_X + eastMeters,
  Y_Lamas: CENTER_Y,
});

/** Returns sources for one city whose only street has a junction at each of `junctionOffsets`. */
function createSources({
  junctionOffsets = [0, 200, 400],
  street = { nameHe: 'הרצל', aliases: [] },
  namedJunctions = [],
  stops = [],
  shops = [],
  translations = [],
}) {
  return {
    cbsLocalities: [
      {
        'סמל יישוב': 5000,
        'שם יישוב': 'תל אביב -יפו',
        'סמל מחוז': 5,
        'סך הכל אוכלוסייה 2023 - ארעי': 400_000,
        קואורדינטות: Number(`${CENTER_X}${CENTER_Y}`),
      },
    ],
    registryCities: [],
    registryStreets: { 5000: [{ code: 101, ...street }] },
    junctions: [
      ...junctionOffsets.map((x, kod) => ({ kod, ...createJunction('', x) })),
      ...namedJunctions,
    ],
    junctionArms: junctionOffsets.map((x, kod) => ({
      SemelTsomet: kod,
      SemelYishuv: '5000',
      SemelRechov: '101',
    })),
    outlines: [],
    shops,
    telAvivStreets: [],
    telAvivAddresses: [],
    stops,
    translations,
  };
}

const buildFeatures = (options) =>
  buildGazetteer(createSources(options))[0].features.filter((feature) => !feature.isDistrict);

test('converts ITM with the datum shift', () => {
  // The projection's origin is about 80 m from where it would be without the shift.
  expect(convertItm(219_529.584, 626_907.39).lng).toBeCloseTo(35.2052, 4);
});

test('drops a junction that is far from the rest of its street', () => {
  expect(buildFeatures({ junctionOffsets: [0, 200, 9000] })[0].points).toHaveLength(2);
});

test('takes a house number from the description of a stop', () => {
  const [street] = buildFeatures({ stops: [createStop('הרצל', 'הרצל 12', 100)] });
  expect(street.houses).toEqual([[expect.closeTo(100, -1), expect.closeTo(0, -1), 12]]);
});

test('takes a house number only from a shop that is on the street', () => {
  const createShop = (number, eastMeters) => ({
    ...convertItm(CENTER_X + eastMeters, CENTER_Y),
    tags: { 'addr:street': 'הרצל', 'addr:housenumber': number },
  });
  const [street] = buildFeatures({ shops: [createShop('12', 100), createShop('90', 1200)] });
  expect(street.houses.map((house) => house[2])).toEqual([12]);
});

test('merges a longer name into the street that passes by the stop', () => {
  const features = buildFeatures({ stops: [createStop('הרצל', 'בנימין זאב הרצל', 100)] });
  expect(features).toMatchObject([{ name: 'הרצל', aliases: ['בנימינ זאב הרצל'] }]);
});

test('adds a mall from the name of a stop', () => {
  const features = buildFeatures({ stops: [createStop('קניון הדקל/הרצל', 'הרצל', 100)] });
  expect(features[1]).toMatchObject({ name: 'קניון הדקל', isSite: true });
});

test('treats a mall that has a street code as a site', () => {
  const [mall] = buildFeatures({ street: { nameHe: 'קניון הדקל', aliases: [] } });
  expect(mall.isSite).toBe(true);
});

test('locates a mall that the register lists as a synonym of its street', () => {
  const features = buildFeatures({
    street: { nameHe: 'הרצל', aliases: ['קניון הדקל'] },
    stops: [createStop('קניון הדקל', 'הרצל', 100)],
  });
  expect(features[1]).toMatchObject({ name: 'קניון הדקל', isSite: true });
});

test('adds a named junction as a site', () => {
  const features = buildFeatures({ namedJunctions: [createJunction('צומת הדקל', 900)] });
  expect(features[1]).toMatchObject({ name: 'צומת הדקל', isSite: true });
});

test('adds an entrance only when it adjoins the streets', () => {
  const buildWithEntrance = (eastMeters) =>
    buildFeatures({ namedJunctions: [createJunction('כניסה לתל אביב', eastMeters)] });
  expect(buildWithEntrance(500)[1].name).toBe('כניסה ליישוב');
  expect(buildWithEntrance(2000)).toHaveLength(1);
});

test('takes an English name from a translated stop name', () => {
  const translations = [{ trans_id: 'הדקל/הרצל', lang: 'EN', translation: 'HaDekel/Herzl' }];
  expect(buildFeatures({ translations })[0].nameEn).toBe('Herzl');
});

test('writes a file that the geocoder loads from its directory', () => {
  const dataDirectory = mkdtempSync(path.join(tmpdir(), 'gazetteer-'));
  writeGazetteerFile(buildGazetteer(createSources({})), dataDirectory);
  const answer = loadGeocoder(dataDirectory).geocodeAddress('הרצל, תל אביב');
  rmSync(dataDirectory, { recursive: true });
  expect(answer).toMatchObject({ label: 'הרצל, תל אביב-יפו', precision: 'street' });
});
