import { cleanText } from '../../../core/text.js';

const ONLINE_STORE_TYPE = 2;
/** Many online stores and picking centres are listed with the physical store type. */
const NON_PHYSICAL_NAME_PATTERN =
  /או?ן[ -]?ליין|אונליין|online|אינטרנט|ליקוט|(^|\s)וולט(\s|$)|wolt|פיק[ -]?אפ|משלוחים|מרלו"?ג|לא פעיל/i;

const PLACEHOLDER_PATTERN = /^(unknown|לא ידוע|null|none|\P{L}*)$/iu;
const URL_PATTERN = /\|?\s*(https?\b\S*|www\.\S*)\s*\|?/gi;

/** What a chain adds to its branch names, besides its own name. */
const NAME_NOISE_PATTERNS = {
  be: /\bBE\b|\(פ\.י\)/gi,
  carrefour: /\(\d+\)|@/g,
  'dor-alon': /\bAM[-: ]*PM/gi,
  'king-store': /מיני קינג/g,
  'netiv-hesed': /[A-Z@]+/g,
  // The station operator's name follows the dash.
  yellow: /(\s-|-\s|-ניתוב).*/g,
};

export function isPhysicalStore({ storeType, name }) {
  return storeType !== ONLINE_STORE_TYPE && !NON_PHYSICAL_NAME_PATTERN.test(cleanText(name));
}

function trimPunctuation(text) {
  return cleanText(text).replace(/^[\s,./*-]+|[\s,./*-]+$/g, '');
}

/** Returns a store's address, house number last, without URLs and placeholders. */
export function cleanAddress(address) {
  const text = trimPunctuation(address.replace(URL_PATTERN, ' ').replace(/\s0+\s*$/, '')).replace(
    /^(\d+) (\D+)$/,
    '$2 $1',
  );
  return PLACEHOLDER_PATTERN.test(text) ? '' : text;
}

/** Returns a store's name without the chain's name, the store number and internal marks. */
export function cleanBranchName({ name, storeNumber }, chain) {
  const text = cleanText(name)
    .replace(NAME_NOISE_PATTERNS[chain.id] ?? /^$/, ' ')
    .replace(chain.name, ' ')
    .replace(new RegExp(`^\\s*0*${storeNumber}\\s|^\\s*סניף\\s`), '')
    .replace(/\s+-\s*|-\s+/g, ' - ');
  return trimPunctuation(text);
}
