import { normalizeName } from '../core/localities/tokenizeAddress.js';

const createWordSet = (text) => new Set(normalizeName(text).split(' '));

/** Words that precede a street's name. */
export const STREET_PREFIXES = createWordSet(`
  רחוב ברחוב רח שדרות בשדרות שדרת שד דרך בדרך סמטת סמטה סימטת סמ משעול שביל כיכר ככר כביש
  rehov rechov rh sderot sd derech derekh simtat kikar rue via calle ulica`);

/** Words that follow a street's name. */
export const STREET_SUFFIXES = createWordSet(`
  street st str road rd boulevard blvd bd avenue ave av lane ln way alley square sq drive
  strasse`);

/** Words that precede a neighbourhood's name. */
const NEIGHBORHOOD_PREFIXES = createWordSet('שכונת בשכונת שכונה שכ ש שיכון שכון');

/** Words that precede a locality's name. */
export const LOCALITY_PREFIXES = createWordSet(`
  קיבוץ בקיבוץ קבוץ מושב במושב יישוב ישוב העיר בעיר עיר כפר kibbutz kibutz moshav`);

/** Titles that people add to or omit from the name of a person. */
export const TITLES = createWordSet(`
  הרב רב רבי ר ד"ר דוקטור פרופ פרופסור אלוף האלוף סרן רס"ן הנשיא המלך המלכה הנביא השר הלורד לורד
  rabbi rav harav dr prof`);

/** Words that carry no location. */
export const FILLER_WORDS = createWordSet(`
  מס מספר פינת פינה ליד מול על יד בתוך ללא no number corner of the in at near and
  ישראל israel il`);

/** Words that are followed by a number other than the house number. */
export const UNIT_WORDS = createWordSet(`
  דירה דירת קומה קומת כניסה מיקוד ת"ד דואר חדר
  apt apartment flat floor fl entrance unit suite zip postcode box pob`);

/** Words that name a type of site and do not identify one. */
export const GENERIC_WORDS = createWordSet(`
  מרכז המרכז מסחרי המסחרי מסחר קניון מתחם אזור איזור תעשיה תעשייה התעשיה התעשייה תעשיות פארק בית ספר בנין בניין מגדל מגדלי צומת מחלף
  תחנת תחנה דלק מסוף כניסה יציאה הורדה איסוף רציפים צפון דרום מזרח מערב לכיוון צפוני דרומי מזרחי מערבי
  הצפוני הדרומי המזרחי המערבי חדש ישן החדש הישן ראשי הראשי העיר הכפר סנטר קרית רמת נווה נוה גבעת
  גן בן בר אבו אל הר נחל center centre mall park junction north south east west main`);

/** Words after which a locality is where a road leads. */
export const ROAD_WORDS = createWordSet('כביש לכיוון לכוון בין');

/** Names of chains and store formats, which branch names mix with the names of places. */
export const RETAIL_WORDS = createWordSet(`
  סניף שופרסל דיל שלי אקספרס יוניברס יש חסד בשכונה גוד be קרפור סיטי מרקט היפר סופר מיני קינג סטור
  וולט wolt יוחננוף ויקטורי קשת טעמים אלונית am pm yellow ילו פז סונול פארם קופיקס פיק אפ בע"מ`);

/** Common English words that read as a transliteration of a locality: "door" as דור. */
export const AMBIGUOUS_ENGLISH_WORDS = createWordSet(`
  cannot caramel channel chosen door gallon lion metal now offer refine shall three`);

const createReplacement = (pattern, replacement) => [
  new RegExp(`(?<=^| )(?:${pattern})(?= |$)`, 'g'),
  replacement,
];

// Patterns and replacements are in normalized form, with final letters in their medial form.
const ABBREVIATIONS = [
  createReplacement('אזהת|אזת|אהת|א ת|^את|(?:אזור|איזור|אז|א) ה?תעשי+(?:ה|ות)?', 'אזור תעשיה'),
  createReplacement('ביה?ח|בית החולימ', 'בית חולימ'),
  createReplacement('ביה?ס|בית הספר', 'בית ספר'),
  createReplacement('ת מרכזית|ה?תחנה המרכזית', 'תחנה מרכזית'),
  createReplacement('ת רכבת|תחנת הרכבת', 'תחנת רכבת'),
  createReplacement('מ מסחרי|המרכז המסחרי', 'מרכז מסחרי'),
  createReplacement('ב?שד|שדרת|בשדרות', 'שדרות'),
  createReplacement('סמ|סמטה|סימטת', 'סמטת'),
  createReplacement('קינג(?= גורג)', 'המלכ'),
  createReplacement(
    '[בה]?כניסה (?:לעיר|לכפר|לישוב|למושב|לקיבוצ|ה?ראשית)|[בה]כניסה ליישוב',
    'כניסה ליישוב',
  ),
  createReplacement('ככר', 'כיכר'),
  createReplacement('קנ', 'קניונ'),
  createReplacement('^ק(?= )', 'קרית'),
];

/** Returns the normalized `name` with its abbreviations written in full. */
export function expandAbbreviations(name) {
  return ABBREVIATIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    name,
  );
}

/** True when `word` says what type of street or neighbourhood a name refers to. */
export function isTypeWord(word) {
  return STREET_PREFIXES.has(word) || STREET_SUFFIXES.has(word) || NEIGHBORHOOD_PREFIXES.has(word);
}

export const isNumber = (word) => /^\d+$/.test(word);
export const isLatin = (word) => /[a-z]/.test(word);
