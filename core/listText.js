import { MAX_ITEM_NAME_LENGTH, MAX_PASTED_ITEM_COUNT } from './limits.js';
import { splitQuantity } from './quantityText.js';
import { cleanText } from './text.js';

/** Leaves room for a bullet, a quantity or a chat prefix on each line. */
const MAX_TEXT_LENGTH = 2 * MAX_PASTED_ITEM_COUNT * MAX_ITEM_NAME_LENGTH;
const LINE_BREAK = /[\r\n\u2028\u2029]/;
const HAS_CONTENT = /[^\s!-/:-@[-`{-~–—•·\u200b-\u200f]/;

/** "[10.1.2027, 19:42] Name: " or "10/01/2027, 19:42 - Name: ", as chats copy and export them. */
const CHAT_PREFIX =
  /^(?:\[[\d .,/]{0,12}\d:\d{2}[^\]]{0,20}\]|[\d./]{6,10},? \d{1,2}:\d{2}(?: \S{2,6})? -) [^:]{1,60}: ?/;
/** "<Media omitted>" and "<This message was edited>". */
const CHAT_NOTE = / ?<[^<>]{1,40}>$/;

const BULLET =
  /^(?:[-–—⁃‣•·●○◦▪▫■□+>☐◻⬜🔹🔸👉]\ufe0f? ?|\* |\*(?=[^*]*$)|\[ ?\] ?|\d{1,3}(?:[.)](?!\d)|- |\ufe0f?\u20e3) ?)+/u;
const CHECK_MARK = /^(?:[✓✔☑☒✅]\ufe0f?|\[x\]) ?| ?[✓✔☑✅]\ufe0f?$/giu;
const EMPHASIS = /^([*_])(\S.*)\1(:?)$/;
const STRIKETHROUGH = /^~(.+)~$/;

const TITLE =
  /^(?:רשימת קניות|רשימה|קניות|לקנות|(?:shopping|grocery) list|groceries)(?: לסופר| לשבת| לשבוע| לחג| להיום| למחר| שבועית| שבועיות)?[^a-zא-ת\d]*$/i;
/** The "ירקות: " of "ירקות: עגבניות, בצל". */
const INLINE_HEADING = /^[^:,]{1,30}: (?!\d+(?:,|$))/;
/** A comma or semicolon, unless it is inside a number such as "1,5" or inside parentheses. */
const ITEM_SEPARATOR = /(?:[,;،](?!\d)|(?<!\d)[,;،])(?![^()]{0,60}\))/;
/** Text such as "3%" or "250 גרם", which describes the item before its comma. */
const AMOUNT = /^x?[\d.,]+ ?(?:%|אחוז|גרם|קילו|ק["״]?ג|ליטר|יח['׳]?|יחידות|g|kg|ml|l)?$/i;

const removeEmphasis = (text) => text.replace(EMPHASIS, '$2$3');

/** Returns a line's `text` without its decoration, and whether it is `checked` or `isBulleted`. */
function readLine(line) {
  const message = removeEmphasis(cleanText(line).replace(CHAT_PREFIX, '').replace(CHAT_NOTE, ''));
  const markedText = message.replace(BULLET, '');
  const text = markedText.replace(CHECK_MARK, '').replace(STRIKETHROUGH, '$1');
  return { text: removeEmphasis(text), checked: text !== markedText, isBulleted: text !== message };
}

/** Splits a sentence such as "חלב, 3%, לחם." into the text of each item. */
function splitItems(text) {
  const itemTexts = [];
  for (const part of text.split(ITEM_SEPARATOR).map((untrimmed) => untrimmed.trim())) {
    itemTexts.push(
      AMOUNT.test(part) && itemTexts.length > 0 ? `${itemTexts.pop()}, ${part}` : part,
    );
  }
  return itemTexts.length === 1
    ? itemTexts
    : itemTexts.map((itemText) => itemText.replace(INLINE_HEADING, '').replace(/\.$/, ''));
}

function readEntries({ text, checked, isBulleted }) {
  return (isBulleted ? [text] : splitItems(text))
    .filter((itemText) => HAS_CONTENT.test(itemText))
    .map((itemText) => ({ ...splitQuantity(itemText), checked }));
}

function isHeading({ text, isBulleted }) {
  return text.endsWith(':') || (!isBulleted && TITLE.test(text));
}

export function hasLineBreak(text) {
  return LINE_BREAK.test(text);
}

/**
 * Reads typed or pasted text. A bulleted line is one item, and any other may hold several between
 * commas. Among several lines, headings are skipped. Returns `{ entries }`, each
 * `{ name, quantity, checked }`, or `{ error }` with `tooManyItems` or `nameTooLong`.
 */
export function parseListText(text) {
  if (text.length > MAX_TEXT_LENGTH) {
    return { error: 'tooManyItems' };
  }
  const lines = text
    .split(LINE_BREAK)
    .filter((line) => HAS_CONTENT.test(line))
    .map(readLine);
  const entries = lines
    .filter((line) => lines.length === 1 || !isHeading(line))
    .flatMap(readEntries);
  if (entries.length > MAX_PASTED_ITEM_COUNT) {
    return { error: 'tooManyItems' };
  }
  return entries.some((entry) => [...entry.name].length > MAX_ITEM_NAME_LENGTH)
    ? { error: 'nameTooLong' }
    : { entries };
}

function formatListLine({ name, quantity, checked }) {
  // An explicit quantity keeps a name from being read as a heading or as having a quantity.
  const hasQuantity = quantity > 1 || name.endsWith(':') || splitQuantity(name).name !== name;
  return `${checked ? '✓' : '•'} ${name}${hasQuantity ? ` × ${quantity}` : ''}`;
}

/** Writes a list as plain text that `parseListText` reads back. `heading` may be null. */
export function formatListText(title, sections) {
  const blocks = sections.map(({ heading, entries }) =>
    [...(heading === null ? [] : [`${heading}:`]), ...entries.map(formatListLine)].join('\n'),
  );
  return [`${title}:`, ...blocks].join('\n\n');
}
