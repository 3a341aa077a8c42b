import { parseAgorot } from '../../../core/money.js';
import { cleanText } from '../../../core/text.js';
import { memoize } from '../../parse/memoize.js';

// Chains often state a condition only in the Hebrew description, so it is read beside the fields.

/** Matches whole words, with an optional one-letter prefix. `\b` knows only Latin letters. */
function createWordPattern(alternatives) {
  return new RegExp(`(?<![א-תa-z])[ובלה]?(${alternatives.join('|')})(?![א-תa-z])`, 'i');
}

const NON_OFFER_PATTERN = createWordPattern([
  // Payment vouchers
  'תו (זהב|הזהב|קני\\S*|שי|פלוס)',
  'תווי',
  'תוים',
  'שובר(ים|י)?',
  'סיבוס',
  'תן ביס',
  // Till adjustments and messages
  'קיזוז',
  'זיכוי',
  'פיצוי',
  'ספח',
  'הודעה',
  'צביר[הת]',
  'תגמול',
  // Other customers and channels
  'עובדים',
  'עובדי',
  'סטודנטים',
  'חיילים',
  'גמלאים',
  'אזרח ותיק',
  'סיטונא(ים|ות)',
  'אתר',
  'אונליין',
  'online',
  'וולט(?=[ .]+[א-ת])',
  // Certain hours or days
  'בשעות',
  'בין השעות',
  'בימי',
  'ימי [א-ו]',
  '(יום|ימי) (ראשון|שני|שלישי|רביעי|חמישי|שישי)',
]);
const COUPON_PATTERN = /קופון|קופונים|coupon/i;
const CLUB_PATTERN = createWordPattern([
  'מועדון',
  'מועדו?$',
  'חבר',
  'חברי',
  'חברים',
  'אשראי',
  'אפליקצי\\S*',
  'card',
]);
const PURCHASE_REWARD_PATTERN = /(?<![א-ת])(קנה|קונים|בקני\S*)\s.*(קבל|מתנה)|(מתנה|חינם).*בקני/;

const NUMBER = '\\d+(?:\\.\\d+)?';
const NOT_A_MEASURE = `(?![\\d.]*\\s*(?:%|(?:גרם|גר|ג|מ"?ל|ליטר|ק"?ג|ק ג|יח|יחידות)(?![א-ת])))`;
const BASKET_PATTERN = new RegExp(
  `(?<![א-ת])(?:מעל|מותנה|מותנית|מות(?=[\\s\\d])|בקניי?ה\\s*(?:ב|של|מ)?)[\\s-]*(?:(${NUMBER})${NOT_A_MEASURE}|$)`,
);
const STATED_PRICE_PATTERN = new RegExp(`(?<![א-ת])ב[\\s-]*(${NUMBER})${NOT_A_MEASURE}`, 'g');
const QUANTITY_LIMIT_PATTERN =
  /(?<![א-ת])(?:(?:מוגבל|מוג|מו)\s*(?:ל|עד)?[\s-]*(\d+)\s*(מימוש|מנות)?|עד\s*(\d+)\s*ק)/;
const FREE_UNITS_PATTERN = /(?<![\d.])(\d)\s*\+\s*(\d)(?![\d.])/;
const LAST_UNIT_PATTERN = /(?<![א-ת])ה?(שני|שניי?ה|שלישי|רביעי)\s*(ב(?![א-ת])|בחצי|חינם|ב?מתנה|\d)/;
const PER_KILOGRAM_PATTERN = /ל\s?ק["' ]?ג|לקילו/;

function readQuantityLimit(text) {
  const [, count, redemptionWord, kilograms] = QUANTITY_LIMIT_PATTERN.exec(text) ?? [];
  const quantity = Number(count ?? kilograms);
  return quantity > 0 ? { quantity, isRedemptionCount: redemptionWord !== undefined } : null;
}

function readFreeUnits(text) {
  const counts = FREE_UNITS_PATTERN.exec(text)?.slice(1).map(Number);
  // "2+1" is also typed "1+2", so that it displays correctly from right to left.
  return counts ? { quantity: counts[0] + counts[1], freeQuantity: Math.min(...counts) } : null;
}

/** Returns what a promotion's description states. Amounts are in agorot. */
export const readDescription = memoize((description) => {
  const text = cleanText(description.replaceAll('¤', '₪').replaceAll('`', "'"));
  const basketMatch = BASKET_PATTERN.exec(text);
  return {
    text,
    isNonOffer: NON_OFFER_PATTERN.test(text) || PURCHASE_REWARD_PATTERN.test(text),
    isCoupon: COUPON_PATTERN.test(text),
    isClubOnly: CLUB_PATTERN.test(text),
    hasMinimumBasket: basketMatch !== null,
    minimumBasket: parseAgorot(basketMatch?.[1] ?? ''),
    quantityLimit: readQuantityLimit(text),
    freeUnits: readFreeUnits(text),
    hasLastUnitDiscount: LAST_UNIT_PATTERN.test(text),
    hasDeposit: /פי?קדון/.test(text),
    isPerKilogram: PER_KILOGRAM_PATTERN.test(text),
    statedPrices: [...text.matchAll(STATED_PRICE_PATTERN)].map((match) => parseAgorot(match[1])),
    amounts: (text.match(new RegExp(NUMBER, 'g')) ?? []).map(parseAgorot),
  };
});
