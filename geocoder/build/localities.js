import { getLocalityNames } from '../../core/localities/aliases.js';
import { unprojectPoint } from '../../core/localities/plane.js';
import { normalizeName } from '../../core/localities/tokenizeAddress.js';
import { cleanText } from '../../core/text.js';
import {
  convertToTitleCase,
  ENGLISH_NAMES,
  HEBREW_NAMES,
  simplifyRomanization,
} from './displayNames.js';
import { convertItm } from './sources.js';

const DISTRICTS = {
  1: 'jerusalem',
  2: 'north',
  3: 'haifa',
  4: 'center',
  5: 'telAviv',
  6: 'south',
  7: 'judeaSamaria',
};
// CBS locality forms that are regions and not points: tribes and statistical areas.
const REGION_FORMS = [460, 530];

const cleanName = (name) => cleanText(name.replace('*', '').replace('- ', '-'));

function createLocality({ code, name, officialNameEn, district, population, position }, sources) {
  const registryCity = sources.registryCities.find((city) => city.code === code);
  const romanizedName = convertToTitleCase(cleanName(officialNameEn || registryCity?.nameEn || ''));
  const locality = {
    code,
    name: HEBREW_NAMES[code] ?? cleanName(name),
    nameEn: ENGLISH_NAMES[code] ?? (simplifyRomanization(romanizedName) || cleanName(name)),
    district,
    population,
    ...unprojectPoint([0, 0], position),
  };

  const otherNames = [name, romanizedName, registryCity?.nameHe, registryCity?.nameEn];
  const names = getLocalityNames(locality);
  const aliases = otherNames.filter(Boolean).map(normalizeName);
  return { ...locality, aliases: [...new Set(aliases)].filter((alias) => !names.includes(alias)) };
}

function parseCbsRecord(record) {
  const coordinates = String(record['קואורדינטות']);
  return {
    code: record['סמל יישוב'],
    name: record['שם יישוב'],
    officialNameEn: record['שם יישוב באנגלית'] || record['תעתיק'],
    district: DISTRICTS[record['סמל מחוז']],
    population: record['סך הכל אוכלוסייה 2023 - ארעי'] ?? 0,
    position: convertItm(coordinates.slice(0, 6), coordinates.slice(6)),
  };
}

/**
 * Returns the localities that the register lists and the older CBS table does not, at the position
 * of one of their bus stops.
 */
function findRecentLocalities({ registryCities, cbsLocalities, stops }) {
  const cbsCodes = new Set(cbsLocalities.map((record) => record['סמל יישוב']));
  const cbsNames = new Set(cbsLocalities.map((record) => record['שם יישוב']));
  return registryCities
    .filter((city) => !cbsCodes.has(city.code) && !cbsNames.has(city.nameHe))
    .flatMap(({ code, nameHe }) => {
      const stop = stops.find((candidate) => candidate.stop_desc.includes(`עיר: ${nameHe} רציף`));
      const position = stop && { lat: Number(stop.stop_lat), lng: Number(stop.stop_lon) };
      return stop ? [{ code, name: nameHe, population: 0, position }] : [];
    });
}

/**
 * Returns every locality that has a position, the most populous first. Industrial parks and other
 * places with a locality code and no residents have a population of 0.
 */
export function buildLocalities(sources) {
  const cbsLocalities = sources.cbsLocalities
    .filter((record) => record['קואורדינטות'])
    .filter((record) => !REGION_FORMS.includes(record['צורת יישוב שוטפת - ארעי']))
    .map(parseCbsRecord);
  return [...cbsLocalities, ...findRecentLocalities(sources)]
    .map((locality) => createLocality(locality, sources))
    .sort((first, second) => second.population - first.population);
}
