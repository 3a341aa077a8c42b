import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { Row } from '../../components/Row.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { IconTile } from '../../components/Tiles.js';

/** The icon of each topic, by section. The keys are also the translation keys. */
const SECTIONS = {
  sent: {
    area: 'grid-outline',
    address: 'search',
    names: 'sparkles-outline',
    map: 'map-outline',
    connection: 'globe-outline',
  },
  kept: { device: 'phone-portrait-outline', backup: 'cloud-outline' },
  credits: { prices: 'pricetags-outline', places: 'location-outline', type: 'text' },
};

export function PrivacyScreen() {
  const { t } = useTranslation();
  return (
    <Screen>
      <Header hasBack title={t('settings.privacy.title')} />
      <ScreenBody>
        <AppText>{t('settings.privacy.introduction')}</AppText>
        {Object.entries(SECTIONS).map(([section, icons]) => (
          <Fragment key={section}>
            <SectionTitle title={t(`settings.privacy.${section}.title`)} />
            <Card>
              {Object.entries(icons).map(([topic, icon]) => (
                <Row
                  key={topic}
                  leading={<IconTile icon={icon} />}
                  title={t(`settings.privacy.${section}.${topic}.title`)}
                  subtitle={t(`settings.privacy.${section}.${topic}.text`)}
                  style={styles.topic}
                />
              ))}
            </Card>
          </Fragment>
        ))}
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ topic: { alignItems: 'flex-start' } });
