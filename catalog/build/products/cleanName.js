import { cleanText } from '../../../core/text.js';

const PLACEHOLDER_PATTERN =
  /^(לא ידוע|unknown|null|none|פריט( חדש)?|מוצר( חדש)?|ללא שם|[^\p{L}]*)$/iu;

const NON_PRODUCT_PATTERN = new RegExp(
  [
    '^(ק\\.|דמי |החזרת? |זיכוי |אריזת |פריט )?פי?קדון',
    '^(מוסדי |דמי |ספח |שי?רות |עלות |תוספת )?משלוח(?!י? מנות)',
    '^דמי (טיפול|ליקוט|הובלה|חבר|שי?רות|מנוי)',
    '^(קופון|זיכוי|תרומ[הת]|עמל[הת]|הנח[הת]|הובלה|ליקוט|שובר|חסום|מבוטל)(?![א-ת])',
    '^(תו|תווי) (קני|שי|זהב)|^(גיפט ?קארד|gift ?card)|^עיגול (אגורות|לטובה)',
    '^((פריט|מוצר|מחלקה) )?(כללי|כללית|שונות|בדיקה|test)[\\s\\d]*$',
  ].join('|'),
  'i',
);

/** Applied in order. */
const REPLACEMENTS = [
  // Escapes and substitutes for quotation marks
  [/\\n|\\/g, (match) => (match === '\\n' ? ' ' : '')],
  [/``|''|[״“”]/g, '"'],
  [/[`׳’]/g, "'"],

  // Notes for the chain's staff
  [/\*+ ?(מבצע|לא פעיל|חדש) ?\*+|[\s-](ב?מבצע|לא פעיל)(?=[\s*.]*$)/g, ' '],
  [/[\s-]+((מוצר|פריט) )?ב?פיקוח(?![א-ת])/g, ' '],
  [/(?<!לא) (כולל |\+ ?)?פי?קדון\s*$/, ''],
  [/\(\d+\)|\)\d+\(|\d{12,}/g, ' '],
  [/(?<!\d ?)\*+|\*+(?! ?\d)|[#~{}[\]|^_]|!+/g, ' '],
  [/^\s*[א-ת\d]\/(?=[א-ת]{2})/, ''],
  // Spacing
  [/([א-ת]['"]?)(?=\d)/g, '$1 '],
  [/([\d%])(?=[א-ת])/g, '$1 '],
  [/([א-ת]{2})(?=[A-Za-z])|([A-Za-z])(?=[א-ת])/g, '$1$2 '],
  [/\s*,(?!\d)\s*/g, ', '],
  [/\s+-\s*|-\s+/g, ' - '],
  [/\s+/g, ' '],
  // One chain writes "brand - product".
  [/^((?:\S+ ){1,3})- (?=\D)/, '$1'],
  // Units
  [/(\d\.\d)0(?= [א-ת])/g, '$1'],
  [/(\d) (גר|ג'ר|ג"ר|ג)['.]?(?=$|[\s,)*])/g, '$1 גרם'],
  [/(\d) (מל|מ ל|מ'ל)['.]?(?=$|[\s,)*])/g, '$1 מ"ל'],
  [/(\d) (קג|ק ג|ק'ג)['.]?(?=$|[\s,)*])/g, '$1 ק"ג'],
  [/(\d) (ליט|ל'|ל(?= ?$))['.]?(?=$|[\s,)*])/g, '$1 ליטר'],
  [/(\d) יח(?=$|[\s,)*])/g, "$1 יח'"],
  // Quotation marks around a brand
  [/(?<![א-תA-Za-z])"([^"]+)"(?![א-תA-Za-z])/g, '$1'],
  // A last word that repeats an earlier one, usually the brand
  [/(?<![א-ת])([א-ת]{3,})( .+?)( -)? \1$/, '$1$2'],
  [/^[\s.,:;/+)'-]+|[\s.,:;/(-]+$/g, ''],
];

function removeUnpairedBrackets(name) {
  return name.includes('(') === name.includes(')') ? name : cleanText(name.replace(/[()]/g, ' '));
}

/** Returns a feed's item name as shoppers should see it; empty for a placeholder. */
export function cleanName(rawName) {
  const name = REPLACEMENTS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    cleanText(rawName),
  );
  return PLACEHOLDER_PATTERN.test(name) ? '' : removeUnpairedBrackets(name);
}

/** True for deposits, delivery fees, coupons and other till entries. */
export function isNonProduct(name) {
  return NON_PRODUCT_PATTERN.test(name);
}
