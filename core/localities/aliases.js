import { normalizeName } from './tokenizeAddress.js';

/** Abbreviations, short forms, former names and English exonyms, by locality code. */
const ALIASES = {
  195: ['קדימה', 'צורן', 'Kadima', 'Tzoran'],
  240: ['יקנעם', 'יוקנעם', 'יוקנעם עילית', 'Yokneam'],
  469: ['עקרון'],
  494: ['דליה אל כרמל', 'דלית אל כרמל', 'Daliyat al-Karmel'],
  534: ['עוספיה', 'עוספיא', 'Usfiya', 'Isfiya'],
  634: ['קאסם'],
  681: ['גב"ש'],
  874: ['מגה"ע'],
  1015: ['מבשרת', 'Mevaseret'],
  1061: ['נצרת עילית', 'Nazareth Illit', 'Upper Nazareth'],
  1063: ['מעלות', 'תרשיחא', 'Maalot', 'Tarshiha'],
  1167: ['Keisaria'],
  1200: ['מודיעין', 'מכבים', 'רעות', 'מכבים רעות', 'Modiin', 'Maccabim', 'Reut'],
  1224: ['כוכב יאיר צור יגאל', 'צור יגאל', 'Tzur Yigal'],
  1292: ['ג׳דיידה', 'Judeida'],
  1745: ['עמק חפר', 'Emek Hefer'],
  1746: ['איירפורט סיטי', 'קרית שדה התעופה'],
  1748: ['נתב"ג', 'שדה התעופה בן גוריון'],
  2034: ['חצור', 'Hatzor'],
  2100: ['טירת הכרמל', 'Tirat HaCarmel'],
  2300: ['טבעון', 'Tivon'],
  2600: ['Elat', 'Eliat'],
  2610: ['ביש"מ', 'רמת בית שמש', 'Ramat Beit Shemesh'],
  2640: ['ראה"ע', 'רה"ע'],
  2650: ['רמה"ש'],
  2710: ['אום אל פאחם', 'אום אלפחם'],
  2730: ['Taibe', 'Taybeh'],
  2800: ['ק"ש'],
  3000: ['י-ם', 'Yerushalayim', 'Jlm', 'القدس', 'Иерусалим'],
  3780: ['ביתר', 'Beitar'],
  3797: ['קרית ספר', 'Kiryat Sefer'],
  4000: ['קריית חיים', 'Kiryat Haim', 'Hefa', 'חיפא', 'حيفا', 'Хайфа'],
  5000: [
    'תל אביב',
    'ת"א',
    'ת"א יפו',
    'יפו',
    'Tel Aviv',
    'Tel Aviv Jaffa',
    'TLV',
    'Jaffa',
    'Yafo',
    'Тель-Авив',
  ],
  6000: ['באקה', 'Baka al-Gharbiya', 'Baqa'],
  6100: ['ב"ב'],
  6400: ['הרצליה פיתוח', 'Herzliya Pituach'],
  6700: ['Tveria', 'Teverya'],
  7300: ['Natzrat', 'الناصرة'],
  7200: ['נס"צ'],
  7500: ['סכנין'],
  7600: ['Acre'],
  7800: ['פרדס חנה', 'כרכור', 'Pardes Hanna', 'Karkur'],
  7900: ['פ"ת'],
  8000: ['Tzfat', 'Zefat'],
  8200: ['מוצקין', 'Motzkin'],
  8300: ['ראשל"צ', 'רשל"צ', 'ראשון', 'Rishon'],
  6900: ['כפ"ס', 'כ"ס'],
  8600: ['ר"ג'],
  9000: ['ב"ש', 'Beersheba'],
  9300: ['זכרון', 'זיכרון', 'Zichron'],
  9400: ['יהוד', 'נווה מונוסון', 'Yehud', 'Neve Monosson'],
  9700: ['הוד"ש', 'הוה"ש'],
  9800: ['בנימינה', 'גבעת עדה', 'Binyamina', 'Givat Ada'],
};

const QUALIFIER = /\s*\(.*\)/;
const TYPE_QUALIFIER = /^(.*) \((מושב|קיבוץ)\)$/;
const ABBREVIATED_FIRST_WORD = /^(ק)רי+ת |^(כ)פר |^(גב)עת /;

/**
 * Returns the normalized names by which people refer to `locality`, its Hebrew and English names
 * first. They include the name without a qualifier in parentheses, and forms such as "ק. אתא".
 */
export function getLocalityNames({ code, name, nameEn }) {
  const names = [
    name,
    nameEn,
    name.replace(QUALIFIER, ''),
    nameEn.replace(QUALIFIER, ''),
    name.replace(TYPE_QUALIFIER, '$2 $1'),
    name.replace(ABBREVIATED_FIRST_WORD, '$1$2$3 '),
    name.replace('עילית', 'עלית'),
    ...(ALIASES[code] ?? []),
  ];
  return [...new Set([...new Set(names)].map(normalizeName))];
}
