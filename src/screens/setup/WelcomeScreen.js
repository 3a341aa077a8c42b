import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Screen, ScreenFooter } from '../../components/Screen.js';
import { Touchable } from '../../components/Touchable.js';
import { MIN_TOUCH_SIZE, spacing } from '../../theme/index.js';
import { LocationButtons } from './LocationButtons.js';
import { WelcomeHero } from './WelcomeHero.js';

export function WelcomeScreen({ navigation }) {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScrollView bounces={false} contentContainerStyle={styles.content}>
        <WelcomeHero />
        <View style={styles.question}>
          <AppText role="heading" variant="heading">
            {t('setup.welcome.title')}
          </AppText>
          <AppText color="textSecondary">{t('setup.welcome.message')}</AppText>
        </View>
        <ScreenFooter>
          <LocationButtons />
          <Touchable
            role="link"
            onPress={() => navigation.navigate('Privacy')}
            style={styles.privacy}
          >
            <Icon name="lock-closed" size={14} color="textSecondary" />
            <AppText variant="caption" color="textSecondary" style={styles.privacyText}>
              {t('setup.welcome.privacy')}
            </AppText>
          </Touchable>
        </ScreenFooter>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  question: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xxl },
  privacy: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    marginBottom: -spacing.md,
  },
  privacyText: { flexShrink: 1 },
});
