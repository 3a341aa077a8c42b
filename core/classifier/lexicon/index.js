import { ENGLISH_SECTIONS } from './en/index.js';
import { HEBREW_SECTIONS } from './he/index.js';

/**
 * A section holds the terms of one category in one language, as comma-separated lists by role:
 *
 * - `heads`: nouns that name a product (יוגורט, shampoo).
 * - `foods`: nouns that name a product alone, and a flavour or ingredient after another (תות, milk).
 * - `generics`: nouns used in several categories, listed under the usual one (קרם, sauce).
 * - `brands`: brands that sell in one category (מילקה, Colgate).
 * - `hints`: words that only lean towards a category. A hint may be listed in several.
 * - `compounds`: heads of several words, grouped by their first word.
 *
 * The `common` sections have no category:
 *
 * - `prepositions`: words that start a modifier (בטעם, with).
 * - `neutrals`: valid words that must not be inflected or corrected into a term.
 * - `ambiguous`: terms sold in two aisles (טחינה), which alone do not make an answer confident.
 */
export const LEXICON_SECTIONS = [...HEBREW_SECTIONS, ...ENGLISH_SECTIONS];
