import { tokenizeText } from '../../../core/text.js';

/**
 * Loose fruit and vegetables that compare across chains: the display name, then other names for the
 * same variety. Any further word, such as cherry, organic or packed, makes another product.
 */
const PRODUCE_NAMES = {
  tomato: ['עגבנייה', 'עגבניות', 'עגבניות חממה', 'עגבנייה חממה'],
  'plum-tomato': ['עגבניות תמר', 'עגבנייה תמר', 'עגבניית תמר'],
  cucumber: ['מלפפון', 'מלפפונים', 'מלפפון חממה', 'מלפפון ירוק'],
  'red-pepper': ['פלפל אדום', 'גמבה', 'גמבה אדומה'],
  'yellow-pepper': ['פלפל צהוב'],
  'orange-pepper': ['פלפל כתום'],
  'green-pepper': ['פלפל ירוק', 'פלפל ירוק כהה', 'פלפל כהה'],
  'pale-pepper': ['פלפל בהיר', 'פלפל ירוק בהיר'],
  'hot-pepper': ['פלפל חריף', 'פלפל חריף ירוק'],
  'red-hot-pepper': ['פלפל חריף אדום'],
  'pointed-pepper': ['פלפל שושקה'],
  onion: ['בצל יבש', 'בצל', 'בצל לבן'],
  'red-onion': ['בצל סגול', 'בצל אדום', 'בצל יבש אדום', 'בצל יבש סגול'],
  garlic: ['שום יבש', 'שום'],
  potato: ['תפוח אדמה לבן', 'תפוח אדמה'],
  'red-potato': ['תפוח אדמה אדום'],
  'sweet-potato': ['בטטה', 'בטטות'],
  carrot: ['גזר'],
  beet: ['סלק', 'סלק אדום'],
  radish: ['צנון'],
  turnip: ['לפת'],
  kohlrabi: ['קולורבי', 'קולרבי'],
  fennel: ['שומר'],
  celeriac: ['שורש סלרי', 'סלרי ראש'],
  'parsley-root': ['שורש פטרוזיליה'],
  ginger: ['ג׳ינג׳ר', 'זנגביל', 'זנגוויל', "שורש ג'ינג'ר"],
  leek: ['כרישה', 'לוף', 'פרסה'],
  artichoke: ['ארטישוק'],
  'jerusalem-artichoke': ['ארטישוק ירושלמי'],
  'white-cabbage': ['כרוב לבן', 'כרוב'],
  'red-cabbage': ['כרוב אדום', 'כרוב סגול'],
  cauliflower: ['כרובית'],
  broccoli: ['ברוקולי'],
  eggplant: ['חציל', 'חצילים'],
  'baladi-eggplant': ['חציל בלדי', 'חציל בלאדי', 'חצילים בלדי'],
  squash: ['קישוא', 'קישואים', 'קישוא ירוק', 'קישוא בהיר'],
  zucchini: ['זוקיני', 'קישוא זוקיני', 'קישואים זוקיני', 'קישוא זוקיני ירוק'],
  pumpkin: ['דלעת'],
  'butternut-squash': ['דלורית'],
  'chestnut-squash': ['דלעת ערמונים'],
  'japanese-pumpkin': ['דלעת יפנית', 'דלעת יפני'],
  'green-beans': ['שעועית ירוקה'],
  okra: ['במיה'],
  avocado: ['אבוקדו'],
  lemon: ['לימון', 'לימונים'],
  lime: ['ליים', 'לימון ליים'],
  orange: ['תפוז', 'תפוזים'],
  clementine: ['קלמנטינה', 'קלמנטינות'],
  'red-grapefruit': ['אשכולית אדומה', 'אשכוליות אדומות'],
  'white-grapefruit': ['אשכולית לבנה', 'אשכולית צהובה'],
  pomelo: ['פומלה'],
  sweetie: ['פומלית'],
  banana: ['בננה', 'בננות'],
  'golden-apple': [
    'תפוח מוזהב',
    'תפוח זהוב',
    'תפוח זהב',
    'תפוח גולדן',
    'תפוח צהוב',
    'תפוח דלישס מוזהב',
  ],
  'granny-smith-apple': [
    'תפוח גרני סמית',
    'תפוח סמית',
    'תפוח סמיט',
    'תפוח גרני סמיט',
    'תפוח גרנד',
    'תפוח גרנד סמית',
    'תפוח גרנד סמיט',
    'תפוח גרני',
    'תפוח ירוק',
  ],
  'starking-apple': ['תפוח חרמון', 'תפוח סטרקינג', 'תפוח סטארקינג'],
  'gala-apple': ['תפוח גאלה', 'תפוח גלה'],
  'pink-lady-apple': ['תפוח פינק ליידי', 'תפוח פינק'],
  pear: ['אגס', 'אגסים', 'אגס ירוק', 'אגס ספדונה'],
  'red-pear': ['אגס אדום'],
  'nashi-pear': ['אגס נאשי', 'אגס נשי', 'אגס תפוח'],
  quince: ['חבוש', 'חבושים'],
  peach: ['אפרסק', 'אפרסקים'],
  nectarine: ['נקטרינה', 'נקטרינות'],
  apricot: ['משמש', 'מישמש'],
  'red-plum': ['שזיף אדום', 'שזיף', 'שזיפים'],
  'green-plum': ['שזיף ירוק'],
  'green-grapes': ['ענבים ירוקים', 'ענבים לבנים', 'ענב לבן', 'ענב ירוק'],
  'black-grapes': ['ענבים שחורים', 'ענב שחור'],
  'red-grapes': ['ענבים אדומים', 'ענב אדום', 'ענבים אדום'],
  watermelon: ['אבטיח', 'אבטיח שלם'],
  melon: ['מלון'],
  mango: ['מנגו'],
  persimmon: ['אפרסמון'],
  pomegranate: ['רימון', 'רימונים', 'רימון אדום'],
  kiwi: ['קיווי', 'קיווי ירוק'],
  fig: ['תאנים', 'תאנה'],
  loquat: ['שסק'],
  'custard-apple': ['אנונה'],
  papaya: ['פפאיה'],
  guava: ['גויאבה', 'גואיבה'],
  'passion-fruit': ['פסיפלורה'],
  lychee: ['ליצ׳י'],
};

const NEUTRAL_WORDS = new Set(
  tokenizeText(
    'ישראל ישראלי מובחרים מובחרות יבוא תפזורת בתפזורת תפז במשקל משקל שקיל טרי טריה מובחר מובחרת רגיל קג לקג עץ גודל',
  ),
);

/** Ignores word order, origin, size grades and doubled vowel letters. */
function createProduceKey(name) {
  const text = name
    .replace(/תוצרת .*|\d+(?![\d ]*(גרם|ק"ג|יח))/g, ' ')
    .replace(/תפו["' ]?א(?![א-ת])|ת\. ?אדמה|תפוחי אדמה/, 'תפוח אדמה')
    .replace(/תפו["' ]?ע(?![א-ת])|ת\. ?עץ|תפוחי עץ|תפוחים/, 'תפוח');
  return tokenizeText(text)
    .map((word) => word.replace(/([וי])\1/g, '$1'))
    .filter((word) => !NEUTRAL_WORDS.has(word))
    .sort()
    .join(' ');
}

const PRODUCE_IDS_BY_KEY = new Map(
  Object.entries(PRODUCE_NAMES).flatMap(([id, names]) =>
    names.map((name) => [createProduceKey(name), id]),
  ),
);

export const PRODUCE_IDS = Object.keys(PRODUCE_NAMES);

/** Returns the id of the loose produce that `name` denotes, or null. */
export function findProduceId(name) {
  return PRODUCE_IDS_BY_KEY.get(createProduceKey(name)) ?? null;
}

export function getProduceName(produceId) {
  return PRODUCE_NAMES[produceId][0];
}
