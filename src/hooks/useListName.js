import { useTranslation } from 'react-i18next';
import { LANGUAGES } from '../i18n/resources.js';

/** Returns a function that names a list or its absence. The default name follows the language. */
export function useListName() {
  const { t } = useTranslation();
  const isDefaultName = (name) =>
    Object.keys(LANGUAGES).some((lng) => t('list.defaultName', { lng }) === name);
  return (name) => (name === undefined || isDefaultName(name) ? t('list.defaultName') : name);
}
