import { isProduceBarcode } from '../../core/barcode.js';
import { tokenizeText } from '../../core/text.js';

/** These words mark a special kind, which a shopper who wants it would have written. */
const VARIANT_WORDS = new Set(
  tokenizeText(`זירו דיאט לייט קל קלה ללא דל מופחת מועשר אורגני אורגנית אורגניות טבעוני חלבון פרו
    כוסמין שיפון מלא מלאה חריף חריפה פיקנטי מעושן מעושנת מתובל בטעם במילוי ממולא בתוספת עם בסגנון
    שוקו וניל לימון תות אפרסק אגוזים עוגיות מיני בייבי ביס ג׳מבו מיקס מארז מאגדת שישייה שישיה
    עשירייה למיקרו קר ברביקיו בדבש צלוי בגריל מבושל פסטרמה zero diet light max`),
);
const SIZE_WORDS = new Set(tokenizeText('גרם גר ג ק"ג מ"ל ליטר ל יח יחידות'));
const INFLECTED_ENDING = /(...)(?:ימ|ות|יה|ה|ת|י)$/;
const NUMBERS = /\d+(?:\.\d+)?/g;

const WEIGHTS = {
  looseProduce: 4,
  otherHeadWord: 0.5,
  queryWordMissing: 0.3,
  variantWord: 0.5,
  extraWord: 0.96,
};

function isSameWord(nameWord, queryWord) {
  return nameWord.startsWith(queryWord.replace(INFLECTED_ENDING, '$1'));
}

function scoreCandidate(product, queryWords) {
  const nameWords = tokenizeText(product.name);
  const isQueried = (word) => queryWords.some((queryWord) => isSameWord(word, queryWord));
  const extraWords = nameWords.filter(
    (word) => !isQueried(word) && !/^\d/.test(word) && !SIZE_WORDS.has(word),
  );
  // A word may have matched the brand only: Coca-Cola also makes Sprite.
  const hasEveryWord = queryWords.every((queryWord) =>
    nameWords.some((word) => isSameWord(word, queryWord)),
  );
  const factors = [
    isProduceBarcode(product.barcode) && WEIGHTS.looseProduce,
    !isQueried(nameWords[0] ?? '') && WEIGHTS.otherHeadWord,
    !hasEveryWord && WEIGHTS.queryWordMissing,
    ...extraWords.map((word) =>
      VARIANT_WORDS.has(word) ? WEIGHTS.variantWord : WEIGHTS.extraWord,
    ),
  ];
  // Chains count for more than branches: a product that one chain sells compares nothing.
  const availabilityScore = product.chainIds.length * Math.sqrt(product.branchCount);
  return factors.filter(Boolean).reduce((score, factor) => score * factor, availabilityScore);
}

/** Search matches prefixes, but the 2 of "פסטה 2" does not mean 260 grams. */
function hasEveryNumber(product, queryWords) {
  const productNumbers = `${product.name} ${product.unitSize}`.match(NUMBERS) ?? [];
  const queryNumbers = queryWords.join(' ').match(NUMBERS) ?? [];
  return queryNumbers.every((number) => productNumbers.includes(number));
}

/** Orders search results for `query` from the most ordinary: widely stocked and plainly named. */
export function rankCandidates(products, query) {
  const queryWords = tokenizeText(query);
  return products
    .filter((product) => hasEveryNumber(product, queryWords))
    .map((product) => ({ product, score: scoreCandidate(product, queryWords) }))
    .sort((first, second) => second.score - first.score)
    .map(({ product }) => product);
}
