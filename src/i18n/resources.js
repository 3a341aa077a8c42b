import * as en from './locales/en/index.js';
import * as he from './locales/he/index.js';

export const DEFAULT_LANGUAGE = 'he';

/** Each language is named in itself, so that it can be found from the other. */
export const LANGUAGES = {
  he: { name: 'עברית', direction: 'rtl', locale: 'he-IL', shortMonthStyle: 'numeric' },
  en: { name: 'English', direction: 'ltr', locale: 'en-GB', shortMonthStyle: 'short' },
};

export const resources = { he: { translation: { ...he } }, en: { translation: { ...en } } };
