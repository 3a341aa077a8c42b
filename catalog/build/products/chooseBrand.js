import { cleanText, normalizeText } from '../../../core/text.js';
import { memoize } from '../../parse/memoize.js';
import { findMaxBy } from '../collections.js';

const MIN_LONG_BRAND_VOTE_COUNT = 3;
/** Longer values that few chains give are the legal names of suppliers and factories. */
const BRAND_PATTERN = /^[^\s.,]+( [^\s.,]+)?$/;
const PLACEHOLDER_PATTERN =
  /^(לא ידוע|unknown|general|null|none|כללי|משתנה|שונות|אחר|אין|יבוא|ישראל|ספק.*|יצרן.*|אתר .*|מפעל .*|קריות זול|[^\p{L}]*|.)$/iu;
/** The legal form, and everything from the first word that describes the company. */
const COMPANY_SUFFIX_PATTERN =
  /\s(בע["'\s]*מ?|ltd|inc|gmbh|s\.?p\.?a|s\.?r\.?l|גרופ|השקעות|תעשיות|תעשיה|שיווק|סחר|מפעלי|יבוא|י?יצור|אחזקות|מעבדות|ישראל|-)(?![א-תa-z]).*$/i;

const cleanBrand = memoize((manufacturer) => {
  const brand = cleanText(manufacturer.replace(/[\\*]|\(.*/g, '').replaceAll('`', "'"))
    .replace(COMPANY_SUFFIX_PATTERN, '')
    .replace(/^(קבוצת|חברת) |[\s,.-]+$/g, '');
  return PLACEHOLDER_PATTERN.test(brand) ? null : brand;
});

/**
 * Returns the brand among the chains' manufacturer fields, or null. They also hold importers and
 * factories, so one that a product name repeats comes first, then the one that most chains give.
 */
export function chooseBrand(items) {
  const brands = items.map(({ manufacturer }) => cleanBrand(manufacturer)).filter(Boolean);
  if (brands.length === 0) {
    return null;
  }
  const nameText = ` ${normalizeText(items.flatMap(({ names }) => names.map(({ text }) => text)).join(' '))} `;
  const candidates = [...new Set(brands)]
    .map((brand) => ({
      brand,
      isInName: nameText.includes(` ${normalizeText(brand)} `),
      voteCount: brands.filter((other) => other.startsWith(brand)).length,
    }))
    .filter(
      ({ brand, isInName, voteCount }) =>
        isInName || voteCount >= MIN_LONG_BRAND_VOTE_COUNT || BRAND_PATTERN.test(brand),
    );
  const getScore = ({ brand, isInName, voteCount }) =>
    (isInName ? items.length : 0) + voteCount + (/[א-ת]/.test(brand) ? 0.5 : 0);
  return findMaxBy(candidates, getScore)?.brand ?? null;
}
