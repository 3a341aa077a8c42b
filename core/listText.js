import { MAX_ITEM_NAME_LENGTH, MAX_PASTED_ITEM_COUNT, MAX_QUANTITY } from './limits.js';
import { cleanText } from './text.js';

const MAX_TEXT_LENGTH = MAX_PASTED_ITEM_COUNT * MAX_ITEM_NAME_LENGTH;
const LINE_BREAK = /[\r\n\u2028\u2029]/;
/** A comma or semicolon, unless it is inside a number such as "1,5". */
const ITEM_SEPARATOR = /[,;](?!\d)|(?<!\d)[,;]/;

/** "[10.1.2027, 19:42] Name: " or "10/01/2027, 19:42 - Name: ", as chats copy and export them. */
const CHAT_PREFIX =
  /^(?:\[[\d\s.,:/apm]{8,}\]|[\d./]{6,},? \d{1,2}:\d{2}(?: [ap]m)? -) [^:]{1,60}: ?/i;
const BULLET = /^(?:[-–—•·●○◦▪■□*+>☐⬜🔹🔸👉]\ufe0f?\s*|\[ ?\]\s*|\d{1,3}[.)](?!\d)\s*)+/u;
const CHECK_MARK = /^(?:[✓✔☑✅]\ufe0f?|\[x\])\s*/iu;
const EMPHASIS = /^([*_])(.+)\1$/;
const HAS_CONTENT = /[^\s!-/:-@[-`{-~–—•·\u200b-\u200f]/;

const QUANTITY_PATTERNS = [
  /^(?<name>.+) (?:[x×*]|כפול) ?(?<quantity>\d+)$/i,
  /^(?<name>.*[א-ת%])[x×*](?<quantity>\d+)$/i,
  /^(?<name>.+) (?<quantity>\d+) ?[x×]$/i,
  /^(?<name>.+) \((?<quantity>\d+)\)$/,
  /^(?<name>.+?)(?: [-–]|:) (?<quantity>\d+)$/,
  /^[x×] ?(?<quantity>\d+) (?<name>.+)$/i,
  /^(?<quantity>\d+) ?(?:[×*] ?|x |x(?=[א-ת]))(?<name>[^\d\s].*)$/i,
  /^(?<quantity>\d+) (?:יח['׳]?|יחידות|חבילות|pcs|packs(?: of)?) (?<name>.+)$/i,
];
const LEADING_NUMBER = /^(?<quantity>\d+)(?: [-–])? (?<name>\D.*)$/;
/** After these words a leading number is a size or part of a name: "500 גרם גבינה", "7 up". */
const SIZE_WORD =
  /^(?:%|אחוז|גר(?:ם|['׳])?|ג['׳]|מ["״]?ל|ליטר(?:ים)?|g|grams?|ml|l|lit(?:er|re)s?|oz|percent|up|אפ|days)(?: |$)/i;
/** "12 ביצים" is one carton of twelve. */
const EGG_CARTON = /^(?:6|12|18|30) (?:ביצים|eggs)/i;

function splitQuantity(text) {
  const leadingNumber = LEADING_NUMBER.exec(text);
  const isLeadingCount =
    leadingNumber && !SIZE_WORD.test(leadingNumber.groups.name) && !EGG_CARTON.test(text);
  const match =
    QUANTITY_PATTERNS.map((pattern) => pattern.exec(text)).find(Boolean) ??
    (isLeadingCount && leadingNumber);
  const quantity = Number(match?.groups?.quantity);
  return quantity >= 1 && quantity <= MAX_QUANTITY
    ? { name: match.groups.name.trim(), quantity }
    : { name: text, quantity: 1 };
}

function removeDecoration(line) {
  return cleanText(line).replace(CHAT_PREFIX, '').replace(EMPHASIS, '$2').replace(BULLET, '');
}

/** Reads one item as `{ name, quantity, checked }`, without its bullet or check mark. */
export function parseListLine(line) {
  const text = removeDecoration(line);
  return { ...splitQuantity(text.replace(CHECK_MARK, '')), checked: CHECK_MARK.test(text) };
}

export function hasLineBreak(text) {
  return LINE_BREAK.test(text);
}

/**
 * Reads typed or pasted text: one item a line, or a single line of items between commas. Among
 * several lines, one that ends with a colon is a heading. Returns `{ entries }`, or `{ error }`
 * with `tooManyItems` or `nameTooLong`.
 */
export function parseListText(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return { error: 'tooManyItems' };
  }
  const lines = text.split(LINE_BREAK).filter((line) => HAS_CONTENT.test(line));
  const itemTexts =
    lines.length === 1
      ? removeDecoration(lines[0]).split(ITEM_SEPARATOR)
      : lines.filter((line) => !removeDecoration(line).endsWith(':'));
  const entries = itemTexts.map(parseListLine).filter((entry) => HAS_CONTENT.test(entry.name));
  if (entries.length > MAX_PASTED_ITEM_COUNT) {
    return { error: 'tooManyItems' };
  }
  return entries.some((entry) => [...entry.name].length > MAX_ITEM_NAME_LENGTH)
    ? { error: 'nameTooLong' }
    : { entries };
}

function formatListLine({ name, quantity, checked }) {
  // A name that would itself be read as having a quantity needs an explicit one.
  const hasQuantity = quantity > 1 || splitQuantity(name).name !== name;
  return `${checked ? '✓' : '•'} ${name}${hasQuantity ? ` × ${quantity}` : ''}`;
}

/** Writes a list as plain text that `parseListText` reads back. `heading` may be null. */
export function formatListText(title, sections) {
  const blocks = sections.map(({ heading, entries }) =>
    [...(heading === null ? [] : [`${heading}:`]), ...entries.map(formatListLine)].join('\n'),
  );
  return [`${title}:`, ...blocks].join('\n\n');
}
