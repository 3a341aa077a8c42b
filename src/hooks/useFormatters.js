import { useTranslation } from 'react-i18next';
import { createFormatters } from '../i18n/createFormatters.js';

// Intl.DateTimeFormat is slow to construct on Hermes, so rows share one set per language.
const formattersByLanguage = {};

export function useFormatters() {
  const { language, getFixedT } = useTranslation().i18n;
  formattersByLanguage[language] ??= createFormatters(getFixedT(language), language);
  return formattersByLanguage[language];
}
