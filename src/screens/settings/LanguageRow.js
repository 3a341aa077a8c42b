import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { Row } from '../../components/Row.js';
import { IconTile } from '../../components/Tiles.js';
import { LANGUAGES } from '../../i18n/resources.js';
import { setLanguage } from '../../store/settingsSlice.js';

export function LanguageRow() {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Row
      leading={<IconTile icon="language" />}
      title={t('settings.language')}
      value={
        <ChipGroup>
          {Object.entries(LANGUAGES).map(([language, { name }]) => (
            <Chip
              key={language}
              label={name}
              isSelected={language === i18n.language}
              onPress={() => dispatch(setLanguage(language))}
            />
          ))}
        </ChipGroup>
      }
    />
  );
}
