import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MIN_TOUCH_SIZE, radii, spacing, useTheme } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Gradient } from './Gradient.js';
import { Icon } from './Icon.js';
import { IconButton } from './IconButton.js';
import { Touchable } from './Touchable.js';

/** The brown panel at the top of a screen, extending under the status bar. */
export function HeaderPanel({ style, children }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.panel, { paddingTop: insets.top + spacing.sm }, style]}>
      <Gradient colors={[colors.headerStart, colors.headerEnd]} />
      {children}
    </View>
  );
}

/** `actions` go at the trailing side, and `children`, such as a search field, under the title. */
export function Header({ title, subtitle, hasBack, onTitlePress, titleHint, actions, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const navigation = useNavigation();
  const titleBlock = (
    <>
      <View style={styles.titleLine}>
        <AppText
          role="heading"
          variant={hasBack ? 'heading' : 'title'}
          color="onHeader"
          numberOfLines={onTitlePress ? 1 : 2}
          isCompact
          style={styles.title}
        >
          {title}
        </AppText>
        {onTitlePress && <Icon name="chevron-down" size={20} color="onHeader" />}
      </View>
      {Boolean(subtitle) && (
        <AppText variant="caption" color="onHeaderSecondary" numberOfLines={2} isCompact>
          {subtitle}
        </AppText>
      )}
    </>
  );

  return (
    <HeaderPanel>
      <View style={styles.bar}>
        {hasBack && (
          <IconButton
            variant="onHeader"
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
            style={styles.back}
          />
        )}
        {onTitlePress ? (
          <Touchable accessibilityHint={titleHint} onPress={onTitlePress} style={styles.titleBlock}>
            {titleBlock}
          </Touchable>
        ) : (
          <View style={styles.titleBlock}>{titleBlock}</View>
        )}
        {actions}
      </View>
      {children}
    </HeaderPanel>
  );
}

const useStyles = createStyles((colors) => ({
  panel: {
    zIndex: 1,
    gap: spacing.md,
    overflow: 'hidden',
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.headerEnd,
    borderBottomLeftRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
  },
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  back: { marginEnd: spacing.xs },
  titleBlock: { flex: 1, minHeight: MIN_TOUCH_SIZE + spacing.xs, justifyContent: 'center' },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  title: { flexShrink: 1 },
}));
