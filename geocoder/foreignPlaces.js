import { createNameKey, normalizeName } from '../core/localities/tokenizeAddress.js';

const CITIES_AND_REGIONS = `
  לונדון, פריז, פריס, ברלין, רומא, מדריד, ברצלונה, ליסבון, אמסטרדם, בריסל, אנטוורפן, וינה, פראג,
  בודפשט, ורשה, קרקוב, מוסקבה, קייב, אודסה, אומן, מינסק, וילנה, ריגה, בוקרשט, סופיה, אתונה, סלוניקי,
  לרנקה, לימסול, פאפוס, ניקוסיה, איסטנבול, אנקרה, אנטליה, מילאנו, ונציה, נאפולי, פירנצה, מינכן,
  פרנקפורט, המבורג, ציריך, ז'נבה, באזל, אוסלו, שטוקהולם, קופנהגן, הלסינקי, דבלין, מנצ'סטר, מרסיי,
  ליון, ניס, טביליסי, בטומי, באקו, ניו יורק, ברוקלין, מנהטן, לוס אנג'לס, מיאמי, שיקגו, בוסטון,
  וושינגטון, סן פרנסיסקו, לאס וגאס, טורונטו, מונטריאול, קליפורניה, פלורידה, טקסס, ניו ג'רזי,
  בואנוס איירס, סאו פאולו, ריו דה ז'ניירו, סידני, מלבורן, טוקיו, בייג'ינג, שנגחאי, בנגקוק, דלהי,
  מומבאי, סיאול, קהיר, אלכסנדריה, טאבה, דהב, נואיבה, שארם א-שייח, סיני, עמאן, עמן, רבת עמון, עקבה,
  פטרה, אירביד, ביירות, צור, צידון, דמשק, חלב, בגדד, טהרן, דובאי, אבו דאבי, דוחא, ריאד, מכה, מרקש,
  קזבלנקה, עזה, רפיח, חאן יונס, רמאללה, שכם, ג'נין, יריחו, בית לחם, טול כרם, קלקיליה, ארה"ב, אנגליה,
  אמריקה, אירופה, אפריקה, אסיה, אורלנדו, דנוור, סיאטל, דאלאס, יוסטון, אטלנטה, אוטווה, ליברפול, גלזגו,
  טורינו, בולוניה, ורונה, פיזה, ולנסיה, סביליה, מלגה, פורטו, לודז', רודוס, קורפו, כרתים, איזמיר,
  טירנה, בלגרד, זגרב, טאלין, ירוואן, טשקנט, ניירובי, מנילה, לימה, הוואנה, האנוי, אל עריש, טריפולי,
  Barcelona, Milan, Milano, Roma, Venice, Naples, Florence, Munich, Frankfurt, Hamburg, Geneva, Basel,
  Antwerp, Manchester, Liverpool, Oxford, Cambridge, Marseille, Lyon, Nice, Krakow, Odessa, Uman, Kyiv,
  Larnaca, Limassol, Paphos, Ankara, Antalya, Brooklyn, Manhattan, Queens, Miami, Boston, Washington,
  San Francisco, Las Vegas, Seattle, Houston, Dallas, Atlanta, Philadelphia, Montreal, Ontario, Quebec,
  Beijing, Delhi, New Delhi, Mumbai, Alexandria, Taba, Dahab, Nuweiba, Sharm el-Sheikh, Sinai, Aqaba,
  Petra, Irbid, Tyre, Sidon, Aleppo, Abu Dhabi, Doha, Mecca, Medina, Marrakesh, Rafah, Khan Yunis,
  Ramallah, Nablus, Jenin, Jericho, Bethlehem, Tulkarm, USA, US, UK, UAE, NY, NYC, NJ, England, Scotland,
  America, Europe, Africa, Asia, Alabama, Alaska, Arizona, Arkansas, California, Colorado, Connecticut,
  Delaware, Florida, Hawaii, Idaho, Illinois, Indiana, Iowa, Kansas, Kentucky, Louisiana, Maine,
  Maryland, Massachusetts, Michigan, Minnesota, Mississippi, Missouri, Montana, Nebraska, Nevada,
  New Hampshire, New Jersey, New Mexico, Carolina, Dakota, Ohio, Oklahoma, Oregon, Pennsylvania,
  Rhode Island, Tennessee, Texas, Utah, Vermont, Virginia, Wisconsin, Wyoming, El Arish, Arish, Qalqilya,
  Salfit, AZ, CA, CT, GA, MA, MD, MI, NC, OH, PA, TX, VA, WA`;

const LETTERS = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];

function listCountryNames(language) {
  const displayNames = new Intl.DisplayNames(language, { type: 'region', fallback: 'none' });
  return LETTERS.flatMap((first) => LETTERS.map((second) => first + second))
    .filter((regionCode) => regionCode !== 'IL')
    .flatMap((regionCode) => displayNames.of(regionCode) ?? []);
}

function listTimeZoneCities() {
  return Intl.supportedValuesOf('timeZone')
    .filter((timeZone) => !['Asia/Jerusalem', 'Asia/Hebron'].includes(timeZone))
    .map((timeZone) => timeZone.split('/').at(-1).replaceAll('_', ' '));
}

let foreignKeys;

/** True when the normalized `name` is a country, or a well-known place outside the service area. */
export function isForeignPlace(name) {
  foreignKeys ??= new Set(
    [
      ...CITIES_AND_REGIONS.split(','),
      ...listCountryNames('he'),
      ...listCountryNames('en'),
      ...listTimeZoneCities(),
    ].map((place) => createNameKey(normalizeName(place))),
  );
  return foreignKeys.has(createNameKey(name));
}
