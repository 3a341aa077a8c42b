// Hermes has no Intl.PluralRules, so it is removed before the module loads.
let createI18n;

beforeAll(async () => {
  delete Intl.PluralRules;
  ({ createI18n } = await import('./createI18n.js'));
});

test.each([
  [0, 'אין פריטים'],
  [1, 'פריט אחד'],
  [2, 'שני פריטים'],
  [3, '\u20663\u2069 פריטים'],
  [20, '\u206620\u2069 פריטים'],
])('Hebrew counts %i items without a native Intl.PluralRules', (count, expectedText) => {
  expect(createI18n('he').t('list.itemCount', { count })).toBe(expectedText);
});

test('the default language is Hebrew', () => {
  expect(createI18n().language).toBe('he');
});

test('an interpolated name is isolated in its own direction', () => {
  const text = createI18n('en').t('list.itemAdded', { name: 'Coca-Cola זירו' });

  expect(text).toContain('\u2067Coca-Cola זירו\u2069');
});

test.each(['M&M’s <mini>', '$t(common.appName)', '{{name}}', '$& $1'])(
  'the name %s is interpolated as plain text',
  (name) => {
    expect(createI18n('en').t('list.itemAdded', { name })).toContain(`\u2066${name}\u2069`);
  },
);
