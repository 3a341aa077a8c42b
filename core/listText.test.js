import fc from 'fast-check';
import { formatListText, parseListText } from './listText.js';

const OPTIONS = { seed: 1, numRuns: 500 };

/** Returns each entry as "name", with "|quantity" above 1 and a leading "✓" when checked. */
const readItems = (text) =>
  parseListText(text).entries.map(
    ({ name, quantity, checked }) =>
      `${checked ? '✓' : ''}${name}${quantity > 1 ? `|${quantity}` : ''}`,
  );

test.each([
  ['plain lines with blanks', ' חלב \r\n\r\n2 לחם\n'],
  ['WhatsApp bullets', '•\u2060  \u2060חלב\n•\u2060  \u20602 לחם'],
  ['a WhatsApp numbered list', ' 1.\u2060 \u2060חלב\n 2.\u2060 \u2060לחם x2'],
  ['WhatsApp messages on Android', '[10.1, 19:42] אמא: חלב\n[10.1, 19:43] אמא ❤️: 2 לחם'],
  ['WhatsApp messages on iOS', '\u200f[10.1.2027, 19:42:05] דנה: חלב\n\u200f2 לחם'],
  ['WhatsApp Web messages', '[7:42 PM, 1/10/2027] +972 50-000-0000: חלב\n2 לחם'],
  ['a 12-hour Hebrew time', '[10.1, 7:42 אחה״צ] דנה: חלב, 2 לחם'],
  ['a chat export', '10.1.2027, 19:42 - דנה: חלב\n10.1.2027, 19:43 - דנה: <המדיה לא נכללה>\n2 לחם'],
  ['bold headings', '*מקרר:*\nחלב\n*מאפייה*:\n- *2 לחם*'],
  ['a title', 'רשימת קניות 🛒\nחלב\n2 לחם'],
  ['Notes bullets', '\t◦\tחלב\n\t⁃\t2 לחם'],
  ['a Notes checklist', '- [ ] חלב\n- [ ] 2 לחם'],
  ['a Keep checklist', 'קניות\n☐ חלב\n  [ ] 2 לחם'],
  ['numbers with a parenthesis or a dash', '1) חלב\n2- 2 לחם'],
  ['keycap numbers', '1️⃣ חלב\n2️⃣ 2 לחם'],
  ['a sentence', 'לקנות: חלב, 2 לחם.'],
  ['lines that end with commas', 'חלב,\nלחם - 2,'],
  ['divider lines', 'חלב\n-----\n2 לחם'],
])('reads %s', (_, text) => {
  expect(readItems(text)).toEqual(['חלב', 'לחם|2']);
});

test.each(['☑ חלב', '- [x] חלב', '[X] חלב', '✅חלב', 'חלב ✔️', '~חלב~'])(
  'reads %j as checked',
  (text) => {
    expect(readItems(text)).toEqual(['✓חלב']);
  },
);

test('splits the commas of each line of a message', () => {
  expect(readItems('ירקות: בצל, גזר\nחלב')).toEqual(['בצל', 'גזר', 'חלב']);
});

test.each(['קולה 1,5 ליטר', 'גבינה (לבנה, לא צהובה)', 'גבינה, 5%, 250 גרם', 'חלב: 3%'])(
  'keeps %j as one item',
  (text) => {
    expect(readItems(text)).toEqual([text]);
  },
);

test('a bulleted line with a comma is one item', () => {
  expect(readItems('• גבינה, לא צהובה')).toEqual(['גבינה, לא צהובה']);
});

describe('limits', () => {
  test('accepts 500 items and refuses 501', () => {
    expect(parseListText('חלב\n'.repeat(500)).entries).toHaveLength(500);
    expect(parseListText('חלב\n'.repeat(501))).toEqual({ error: 'tooManyItems' });
  });

  test('accepts a name of 120 characters and refuses 121', () => {
    expect(parseListText('🍎'.repeat(120)).entries).toHaveLength(1);
    expect(parseListText('🍎'.repeat(121))).toEqual({ error: 'nameTooLong' });
  });

  // Catastrophic backtracking on any of these would never finish.
  test.each(['1', '1 ', ' x1', '1,', ', 1', '(', '<', '[1', '*_', '~', '1.', '- ', ': 1', '✓ '])(
    'refuses a long run of %j',
    (unit) => {
      const run = unit.repeat(110_000 / unit.length);
      expect(parseListText(`${run}${'א'.repeat(121)}`)).toHaveProperty('error');
    },
  );
});

const FRAGMENTS = ['חלב', 'milk', 'ביצים', '12', '3', '%', 'x', '×', ' ', ' ', ',', ':', '(', ')'];
const MORE_FRAGMENTS = ['-', '*', '.', '"', 'גרם', 'קניות', '🍎'];

test('any text gives an error or entries with a name and a valid quantity', () => {
  const unit = fc.oneof(
    fc.constantFrom(...FRAGMENTS, ...MORE_FRAGMENTS, '\n', '✓', '•', '[', ']', '~', '\u2060'),
    fc.string({ unit: 'binary', maxLength: 2 }),
  );
  fc.assert(
    fc.property(fc.string({ unit, maxLength: 40, size: 'max' }), (text) =>
      (parseListText(text).entries ?? []).every(
        ({ name, quantity }) => name.trim() !== '' && quantity >= 1 && quantity <= 99,
      ),
    ),
    OPTIONS,
  );
});

test('a shared list pastes back as the same entries', () => {
  const name = fc
    .tuple(
      fc.constantFrom('חלב', 'ביצים', 'קניות', '7 up', '2 לחם', '12 ביצים', '1.5 ליטר'),
      fc.string({ unit: fc.constantFrom(...FRAGMENTS, ...MORE_FRAGMENTS), maxLength: 6 }),
    )
    .map((parts) => parts.join('').replace(/ +/g, ' ').trim());
  const quantity = fc.oneof(fc.constant(1), fc.integer({ min: 1, max: 99 }));
  const section = fc.record({
    heading: fc.constantFrom(null, 'חלב, גבינות וביצים'),
    entries: fc.array(fc.record({ name, quantity, checked: fc.boolean() }), { minLength: 1 }),
  });
  fc.assert(
    fc.property(name, fc.array(section, { minLength: 1, maxLength: 3 }), (title, sections) => {
      const entries = sections.flatMap((block) => block.entries);
      expect(parseListText(formatListText(title, sections))).toEqual({ entries });
    }),
    OPTIONS,
  );
});
