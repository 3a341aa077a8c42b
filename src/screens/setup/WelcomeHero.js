import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Card } from '../../components/Card.js';
import { Chip } from '../../components/Chip.js';
import { HeaderPanel } from '../../components/Header.js';
import { Price } from '../../components/Price.js';
import { Row } from '../../components/Row.js';
import { Tag } from '../../components/Tag.js';
import { IconTile } from '../../components/Tiles.js';
import { useIsLargeText } from '../../hooks/useIsLargeText.js';
import { LANGUAGES } from '../../i18n/resources.js';
import { setLanguage } from '../../store/settingsSlice.js';
import { createStyles, spacing } from '../../theme/index.js';

const ILLUSTRATION_PRICE = 1190;

/** The app's name and promise, with the language switch and an illustration of a result. */
export function WelcomeHero() {
  const styles = useStyles();
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const isLargeText = useIsLargeText();
  const otherLanguage = i18n.language === 'he' ? 'en' : 'he';
  return (
    <HeaderPanel style={styles.hero}>
      <Chip
        variant="onHeader"
        isCompact
        icon="language"
        label={LANGUAGES[otherLanguage].name}
        onPress={() => dispatch(setLanguage(otherLanguage))}
        style={styles.language}
      />
      <View style={styles.brand}>
        <IconTile icon="basket" size={84} color="brand" background="brandSurface" />
        <AppText role="heading" variant="display" color="onHeader" isCompact>
          {t('common.appName')}
        </AppText>
        <AppText color="onHeaderSecondary" isCentered>
          {t('setup.welcome.tagline')}
        </AppText>
        {!isLargeText && (
          <View aria-hidden style={styles.illustration}>
            <Card>
              <Row
                leading={<IconTile icon="barcode-outline" />}
                title={t('setup.welcome.exampleProduct')}
                subtitle={t('setup.welcome.exampleDistance')}
                value={
                  <>
                    <Price agorot={ILLUSTRATION_PRICE} variant="heading" color="cheapest" />
                    <Tag tone="cheapest" label={t('common.cheapest')} />
                  </>
                }
              />
            </Card>
          </View>
        )}
      </View>
    </HeaderPanel>
  );
}

const useStyles = createStyles(() => ({
  hero: { flexGrow: 1, gap: 0, paddingBottom: 36 },
  language: { alignSelf: 'flex-end' },
  brand: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  illustration: {
    alignSelf: 'stretch',
    marginHorizontal: spacing.xl,
    marginTop: spacing.xl,
    transform: [{ rotate: '-2deg' }],
  },
}));
