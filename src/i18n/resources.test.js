import { readdirSync, readFileSync } from 'node:fs';
import { CATEGORIES } from '../../core/categories.js';
import { resources } from './resources.js';

const PLURAL_SUFFIX = /_(zero|one|two|other)$/;

function flattenEntries(tree, prefix = '') {
  return Object.entries(tree).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : flattenEntries(value, `${prefix}${name}.`),
  );
}

const HEBREW = Object.fromEntries(flattenEntries(resources.he.translation));
const ENGLISH = Object.fromEntries(flattenEntries(resources.en.translation));

const sortUnique = (values) => [...new Set(values)].sort();

/** Returns the keys as the source spells them, without plural suffixes. */
const listKeys = (texts) =>
  sortUnique(Object.keys(texts).map((key) => key.replace(PLURAL_SUFFIX, '')));

/** Returns each key's placeholders over all its plural forms, since "one" is often spelled out. */
function getPlaceholdersByKey(texts) {
  const placeholdersByKey = {};
  for (const [fullKey, text] of Object.entries(texts)) {
    const key = fullKey.replace(PLURAL_SUFFIX, '');
    const placeholders = text.match(/{{.*?}}/g) ?? [];
    placeholdersByKey[key] = sortUnique([...(placeholdersByKey[key] ?? []), ...placeholders]);
  }
  return placeholdersByKey;
}

describe('the two languages', () => {
  test('have the same keys', () => {
    expect(listKeys(HEBREW)).toEqual(listKeys(ENGLISH));
  });

  test('have the same placeholders', () => {
    expect(getPlaceholdersByKey(HEBREW)).toEqual(getPlaceholdersByKey(ENGLISH));
  });

  test.each([
    ['Hebrew', HEBREW, ['one', 'two', 'other']],
    ['English', ENGLISH, ['one', 'other']],
  ])('have every plural form that %s needs', (_, texts, forms) => {
    const requiredKeys = Object.keys(texts)
      .filter((key) => PLURAL_SUFFIX.test(key))
      .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

    expect(requiredKeys.filter((key) => !(key in texts))).toEqual([]);
  });

  test('leave no English text untranslated in Hebrew', () => {
    const copiedKeys = Object.keys(HEBREW).filter(
      (key) => HEBREW[key] === ENGLISH[key] && /[a-z]/i.test(HEBREW[key].replace(/{{.*?}}/g, '')),
    );

    expect(copiedKeys).toEqual([]);
  });

  test('name every category', () => {
    expect(Object.keys(resources.he.translation.categories).sort()).toEqual(sortUnique(CATEGORIES));
  });
});

describe('the source', () => {
  const sourceDirectory = new URL('../', import.meta.url);
  const source = readdirSync(sourceDirectory, { recursive: true })
    .filter((path) => path.endsWith('.js') && !/\.test\.js$|^database|^services|locales/.test(path))
    .map((path) => readFileSync(new URL(path, sourceDirectory), 'utf8'))
    .join('\n');

  // A reference is a string that starts with a namespace. `${...}` stands for one segment, and a
  // reference may name a group whose last segment is appended elsewhere.
  const namespaces = Object.keys(resources.he.translation).join('|');
  const references = sortUnique(
    source.match(new RegExp(`(?<=['\`])(${namespaces})\\.[\\w.\${}]+(?=['\`])`, 'g')),
  );
  const refersTo = (reference, key) =>
    new RegExp(`^${reference.replace(/\${.*?}/g, '\\w+')}(\\.(title|message))?$`).test(key);
  const keys = listKeys(HEBREW);

  test('refers only to keys that exist', () => {
    expect(references.filter((reference) => !keys.some((key) => refersTo(reference, key)))).toEqual(
      [],
    );
  });

  test('uses every key', () => {
    expect(keys.filter((key) => !references.some((reference) => refersTo(reference, key)))).toEqual(
      [],
    );
  });
});
