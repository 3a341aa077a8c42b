// Hermes has no Intl.PluralRules, and Hebrew needs its dual form.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { isolateText } from '../../core/bidi.js';
import { DEFAULT_LANGUAGE, resources } from './resources.js';

export function createI18n(language = DEFAULT_LANGUAGE) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    fallbackLng: DEFAULT_LANGUAGE,
    resources,
    initAsync: false,
    // Every interpolated value is isolated, so a name or price cannot reorder its sentence.
    interpolation: { escapeValue: true, escape: (value) => isolateText(String(value)) },
  });
  return i18n;
}
