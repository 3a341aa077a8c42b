import { CATEGORIES } from '../../categories.js';
import { classifyItem } from '../classifyItem.js';
import { buildTermTrie } from '../termTrie.js';
import { LEXICON_SECTIONS } from './index.js';
import { OVERRIDE_RULES } from './overrideRules.js';

const DECIDING_ROLES = ['heads', 'foods', 'brands'];

function listTerms(node, words = []) {
  const ownTerms = node.senses ? [{ text: words.join(' '), senses: node.senses }] : [];
  const children = [...(node.children ?? [])];
  return ownTerms.concat(children.flatMap(([word, child]) => listTerms(child, [...words, word])));
}

const terms = listTerms(buildTermTrie(LEXICON_SECTIONS));

test('every category has a Hebrew and an English section', () => {
  const categories = LEXICON_SECTIONS.map(({ category }) => category).filter(Boolean);
  expect(categories).toEqual([...CATEGORIES, ...CATEGORIES]);
});

test('every term consists of words that a name can be split into', () => {
  const isReachable = ({ text }) =>
    text.split(' ').every((word) => /^([א-ת]+|[a-z]+|%)$/.test(word));
  expect(terms.filter((term) => !isReachable(term))).toEqual([]);
});

test('every head, food and brand alone is classified under its own category', () => {
  const isMisclassified = ({ text, senses }) =>
    senses.some(
      ({ category, role }) =>
        DECIDING_ROLES.includes(role) && classifyItem(text).category !== category,
    );
  expect(terms.filter(isMisclassified)).toEqual([]);
});

test('every ambiguous term is also listed under a category', () => {
  const isOnlyAmbiguous = ({ senses }) => senses.every(({ role }) => role === 'ambiguous');
  expect(terms.filter(isOnlyAmbiguous)).toEqual([]);
});

test('override rules name only categories of the fixed set', () => {
  const categories = OVERRIDE_RULES.flatMap(({ category, replaces = [] }) => [
    category,
    ...replaces,
  ]);
  expect(CATEGORIES).toEqual(expect.arrayContaining(categories.filter(Boolean)));
});
