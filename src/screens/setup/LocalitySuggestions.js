import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_ADDRESS_LENGTH } from '../../../core/limits.js';
import { suggestLocalities } from '../../../core/localities/index.js';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Row } from '../../components/Row.js';
import { IconTile } from '../../components/Tiles.js';

const SUGGESTION_COUNT = 5;

function createLocalityMatch({ name, nameEn, lat, lng }) {
  return { label: name, labelEn: nameEn, lat, lng, precision: 'locality' };
}

/**
 * Completes the locality in `text` from the list on the phone. A suggestion with a street needs
 * the server, so with `isLocalityOnly` the street is left out.
 */
export function LocalitySuggestions({ text, isLocalityOnly, onSelectLocality, onSelectAddress }) {
  const { t } = useTranslation();
  const suggestions = useMemo(
    () => (text.length > MAX_ADDRESS_LENGTH ? [] : suggestLocalities(text, SUGGESTION_COUNT)),
    [text],
  );
  const isTypedInHebrew = /[א-ת]/.test(text);

  if (suggestions.length === 0) {
    return (
      <AppText variant="caption" color="textSecondary">
        {t('setup.address.hint')}
      </AppText>
    );
  }
  return (
    <Card>
      {suggestions.map(({ locality, streetText }) => {
        const localityName = isTypedInHebrew ? locality.name : locality.nameEn;
        const hasStreet = streetText !== '' && !isLocalityOnly;
        const title = hasStreet ? `${streetText}, ${localityName}` : localityName;
        return (
          <Row
            key={locality.code}
            hasChevron
            leading={<IconTile icon="location-outline" />}
            title={title}
            subtitle={t(`setup.districts.${locality.district}`)}
            onPress={() =>
              hasStreet ? onSelectAddress(title) : onSelectLocality(createLocalityMatch(locality))
            }
          />
        );
      })}
    </Card>
  );
}
