import { groupBy } from '../../core/collections.js';
import { convertToTitleCase, simplifyRomanization } from './displayNames.js';
import { createFeature, hasSiteName } from './feature.js';
import { convertItm } from './sources.js';

const FIRST_SITE_CODE = 6000;
// The register's code for an address that has only a locality.
const LOCALITY_STREET_CODE = 9000;
export const TEL_AVIV_CODE = 5000;
const DISPLAY_PREFIXES = [
  [/^שד /, 'שדרות '],
  [/^סמ /, 'סמטת '],
  [/^שכ? /, 'שכונת '],
  [/^רח /, 'רחוב '],
];

const formatStreetName = (name) =>
  DISPLAY_PREFIXES.reduce((text, [from, to]) => text.replace(from, to), name);

/** Returns the register's streets and sites of one locality, without geometry. */
export function createRegistryFeatures(registryStreets, locality) {
  return registryStreets
    .filter(({ code }) => code !== LOCALITY_STREET_CODE)
    .map(({ code, nameHe, aliases }) =>
      createFeature(
        {
          code,
          name: formatStreetName(nameHe),
          synonyms: [...aliases],
          isSite: code >= FIRST_SITE_CODE || hasSiteName(nameHe),
        },
        locality,
      ),
    );
}

const indexByCode = (features) => new Map(features.map((feature) => [feature.code, feature]));

/** Adds each junction's position to the streets that meet at it. */
export function addJunctions(localities, { junctions, junctionArms }) {
  const positions = new Map(
    junctions.map((row) => [row.kod, convertItm(row.X_Lamas, row.Y_Lamas)]),
  );
  const armsByLocality = groupBy(junctionArms, (arm) => Number(arm.SemelYishuv));
  for (const locality of localities) {
    const featuresByCode = indexByCode(locality.features);
    for (const arm of armsByLocality.get(locality.code) ?? []) {
      if (positions.has(arm.SemelTsomet)) {
        featuresByCode.get(Number(arm.SemelRechov))?.positions.push(positions.get(arm.SemelTsomet));
      }
    }
  }
}

function getSegmentPosition({ geometry }) {
  const [lng, lat] = geometry.coordinates[0][0];
  return { lat, lng };
}

/** Adds the municipality's address points, English street names and neighbourhoods. */
export function addTelAvivData(localities, { telAvivStreets, telAvivAddresses }) {
  const telAviv = localities.find(({ code }) => code === TEL_AVIV_CODE);
  const { features } = telAviv;
  const featuresByCode = indexByCode(features);
  const featuresByMunicipalCode = new Map();
  const segments = telAvivStreets.filter(({ geometry }) => geometry);

  for (const segment of segments) {
    const { ms_lamas: code, k_rechov: municipalCode, shem_angli, t_rechov } = segment.properties;
    const feature = featuresByCode.get(code);
    if (feature) {
      featuresByMunicipalCode.set(municipalCode, feature);
      feature.positions.push(getSegmentPosition(segment));
      const nameEn = simplifyRomanization(convertToTitleCase(shem_angli ?? ''));
      feature.nameEn ??= nameEn || null;
      feature.synonyms = [...new Set([...feature.synonyms, t_rechov, nameEn])];
    }
  }

  for (const { k_rechov: municipalCode, ms_bayit: number, lat, lon } of telAvivAddresses) {
    const house = { number: Number(number), lat: Number(lat), lng: Number(lon) };
    featuresByMunicipalCode.get(Number(municipalCode))?.houses.push(house);
  }

  for (const [name, group] of groupBy(segments, ({ properties }) => properties.shem_shchuna)) {
    if (name?.trim()) {
      // The export writes a closing parenthesis as an opening one at the start of the name.
      const neighborhood = createFeature(
        { name: name.replace(/^\((.*)/, '$1)'), isSite: true },
        telAviv,
      );
      features.push({ ...neighborhood, positions: group.map(getSegmentPosition) });
    }
  }
}
