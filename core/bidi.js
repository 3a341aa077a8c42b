const LEFT_TO_RIGHT_ISOLATE = '\u2066';
const RIGHT_TO_LEFT_ISOLATE = '\u2067';
const POP_ISOLATE = '\u2069';
const RIGHT_TO_LEFT_MARK = '\u200f';

const HEBREW_LETTER = /[א-ת]/;
const LATIN_LETTER = /[a-z]/i;
const STARTS_WITH_HEBREW = /^[^a-zא-ת]*[א-ת]/i;
const INNERMOST_ISOLATE = /[\u2066\u2067][^\u2066\u2067\u2069]*\u2069/g;

function removeIsolates(text) {
  const outerText = text.replace(INNERMOST_ISOLATE, '');
  return outerText === text ? text : removeIsolates(outerText);
}

/** Wraps `text` so that it keeps its own order inside a sentence. Any Hebrew makes it RTL. */
export function isolateText(text) {
  if (text !== '' && removeIsolates(text) === '') {
    return text;
  }
  const opening = HEBREW_LETTER.test(removeIsolates(text))
    ? RIGHT_TO_LEFT_ISOLATE
    : LEFT_TO_RIGHT_ISOLATE;
  return `${opening}${text}${POP_ISOLATE}`;
}

/** Joins the non-empty `parts` with a middle dot, each isolated. */
export function joinParts(...parts) {
  return parts.filter(Boolean).map(isolateText).join(' · ');
}

/**
 * Returns the `direction` of a paragraph, and its `text` with a direction mark where needed:
 * Android takes the direction from the first letter, so "Coca-Cola זירו" needs one.
 */
export function resolveParagraph(text, screenDirection) {
  const outerText = removeIsolates(text);
  if (STARTS_WITH_HEBREW.test(outerText)) {
    return { direction: 'rtl', text };
  }
  const isRightToLeft =
    HEBREW_LETTER.test(outerText) || (screenDirection === 'rtl' && !LATIN_LETTER.test(outerText));
  return isRightToLeft
    ? { direction: 'rtl', text: `${RIGHT_TO_LEFT_MARK}${text}` }
    : { direction: 'ltr', text };
}
