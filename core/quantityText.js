import { MAX_QUANTITY, MIN_QUANTITY } from './limits.js';

/** With a multiplication sign, the number is always a quantity. */
const MULTIPLIER_PATTERNS = [
  /^(?<name>.+) (?:[x×*]|כפול) ?(?<quantity>\d+)$/i,
  /^(?<name>.*[א-ת%'׳’])[x×*] ?(?<quantity>\d+)$/i,
  /^(?<name>.+) (?<quantity>\d+) ?[x×*]$/i,
  /^[x×] ?(?<quantity>\d+) (?<name>.+)$/i,
  /^(?<quantity>\d+) ?(?:[×*] ?|x |x(?=[א-ת]))(?<name>[^\d\s].*)$/i,
  /^(?<quantity>\d+) (?:יח['׳]?|יחידות|חבילות|pcs|packs(?: of)?) (?<name>.+)$/i,
];

/** Without one, the number may be a size or a part of the name. */
const COUNT_PATTERNS = [
  /^(?<name>.+) \((?<quantity>\d+)\)$/,
  /^(?<name>.+?)(?: [-–]|[-:,]) (?<quantity>\d+)(?: (?:יח['׳]?|יחידות|חבילות))?$/,
  /^(?<quantity>\d+)(?: [-–] | |(?=[א-ת]))(?<name>[^\d\s].*)$/,
];

/** After these words a leading number is a size or part of a name: "500 גרם גבינה", "7 up". */
const LEADING_SIZE =
  /^\d+ ?(?:%|אחוז|גר(?:ם|['׳’])?|ג['׳’]|מ["״”]?ל|ליטר(?:ים)?|ב ?-?\d|g|grams?|ml|l|lit(?:er|re)s?|oz|percent|up|אפ|days)(?: |$)/i;

/** "12 ביצים" is one carton of twelve. */
const EGGS = /^(?:ביצים|eggs)/i;
const EGG_CARTON_SIZES = [6, 12, 18, 30];

const KILOGRAMS = /(?:^|[ (])(\d+) ?(?:קילו|ק["״”]?ג|kg|kilos?)(?:[ )]|$)/i;

const KILOGRAM_WORD = /(?:^|[\d (])(?:קילו|ק["״”]?ג|kg|kilos?)(?:[ )]|$)/i;

function matchQuantity(text, patterns) {
  const groups = patterns.map((pattern) => pattern.exec(text)).find(Boolean)?.groups;
  const quantity = Number(groups?.quantity);
  return quantity >= MIN_QUANTITY && quantity <= MAX_QUANTITY
    ? { name: groups.name.trim(), quantity }
    : null;
}

function matchCount(text) {
  const match = matchQuantity(text, COUNT_PATTERNS);
  if (match === null) {
    return null;
  }
  const isSize = LEADING_SIZE.test(text) && !text.startsWith(match.name);
  const isEggCarton = EGGS.test(match.name) && EGG_CARTON_SIZES.includes(match.quantity);
  return isSize || isEggCarton ? null : match;
}

/** Reads one item's clean `text` as `{ name, quantity }`. A doubtful number stays in the name. */
export function splitQuantity(text) {
  return (
    matchQuantity(text, MULTIPLIER_PATTERNS) ?? matchCount(text) ?? { name: text, quantity: 1 }
  );
}

/** Returns the whole kilograms that `name` states, as in "עגבניות 2 קילו", or null. */
export function parseKilograms(name) {
  const match = KILOGRAMS.exec(name);
  return match && Number(match[1]);
}

export function mentionsKilograms(name) {
  return KILOGRAM_WORD.test(name);
}

export function removeKilograms(name) {
  return name
    .replace(KILOGRAMS, ' ')
    .replace(/^קילו /, '')
    .trim();
}
