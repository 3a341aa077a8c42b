import { SHOWCASE_DIGITS } from './showcase.js';

/**
 * The products behind the showcase barcodes. They have exactly the `promotionTypes` listed per
 * chain, and `isSoldAt` limits the branches that stock them.
 */
export const SHOWCASE_PRODUCTS = [
  {
    barcode: SHOWCASE_DIGITS.plain,
    category: 'dairy_eggs',
    row: '*חלב 3% בקרטון|תנובה|1 l|7.30',
    promotionTypes: {},
  },
  {
    barcode: SHOWCASE_DIGITS.promotion,
    category: 'dry_goods',
    row: '*טחינה גולמית משומשום מלא|הר ברכה|500 g|16.90',
    promotionTypes: { 'rami-levy': 'discount', victory: 'bundle', carrefour: 'percent' },
  },
  {
    barcode: SHOWCASE_DIGITS.bundle,
    category: 'dry_goods',
    row: '*פסטה פנה ריגטה|ברילה|500 g|8.90',
    promotionTypes: { 'osher-ad': 'bundle', yochananof: 'onePlusOne', victory: 'secondAtHalf' },
  },
  {
    barcode: SHOWCASE_DIGITS.club,
    category: 'dry_goods',
    row: '*קפה נמס מיובש בהקפאה|ג׳ייקובס|200 g|31.90',
    promotionTypes: { 'rami-levy': 'club', yochananof: 'club', 'tiv-taam': 'club' },
  },
  {
    barcode: SHOWCASE_DIGITS.conditions,
    category: 'cleaning',
    row: '*ג׳ל כביסה מרוכז מקסימה|סנו|3 l|32.90',
    promotionTypes: { 'osher-ad': 'capped', yochananof: 'coupon', 'rami-levy': 'minimumBasket' },
  },
  {
    barcode: SHOWCASE_DIGITS.longName,
    category: 'dry_goods',
    row: '*גרנולה אפויה עם שקדים, אגוזי פקאן, חמוציות ושבבי שוקולד מריר ללא תוספת סוכר|שקד תבור|400 g|24.90',
    promotionTypes: { victory: 'discount' },
  },
  {
    barcode: SHOWCASE_DIGITS.outsideRadius,
    category: 'bakery',
    row: '*קוגל ירושלמי|מעדני השבת|600 g|22.90',
    promotionTypes: {},
    isSoldAt: (branch) => branch.city === 'בני ברק',
  },
  {
    barcode: SHOWCASE_DIGITS.farAway,
    category: 'dry_goods',
    row: '*שמן זית סורי בכבישה קרה|בית הבד הגלילי|750 ml|52.90',
    promotionTypes: {},
    isSoldAt: (branch) => branch.city === 'חיפה',
  },
];
