import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';
import { AppText } from '../components/AppText.js';
import { Icon } from '../components/Icon.js';
import { Touchable } from '../components/Touchable.js';
import { useDirection } from '../hooks/useDirection.js';
import { createStyles, spacing } from '../theme/index.js';

const TABS = {
  Scan: { icon: 'barcode', labelKey: 'tabs.scan' },
  List: { icon: 'basket', labelKey: 'tabs.list' },
  Stores: { icon: 'storefront', labelKey: 'tabs.stores' },
  Settings: { icon: 'settings', labelKey: 'tabs.settings' },
};

// iOS has no trait for tabs, and VoiceOver would read them as plain text.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

const SPRING = { duration: 300, dampingRatio: 0.75 };

function Indicator({ index, tabCount }) {
  const styles = useStyles();
  // Transforms are physical, so the offset is mirrored here.
  const offsetPercent = (useDirection() === 'rtl' ? -100 : 100) * index;
  const animatedStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: withSpring(`${offsetPercent}%`, SPRING) }] }),
    [offsetPercent],
  );
  return (
    <Animated.View style={[styles.indicatorSlot, { width: `${100 / tabCount}%` }, animatedStyle]}>
      <View style={styles.indicator} />
    </Animated.View>
  );
}

export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <View testID="tab-bar" role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <Indicator index={state.index} tabCount={state.routes.length} />
      {state.routes.map((route, index) => {
        const { icon, labelKey } = TABS[route.name];
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            aria-label={t(labelKey)}
            aria-selected={isSelected}
            onPress={() => navigation.navigate(route.name)}
            style={styles.tab}
          >
            <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
            <AppText variant={isSelected ? 'tag' : 'footnote'} color={color} isCompact>
              {t(labelKey)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderTopWidth: 1,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
  indicatorSlot: { position: 'absolute', top: -1, start: 0, alignItems: 'center' },
  indicator: { width: '60%', height: 3, backgroundColor: colors.primary, borderRadius: 2 },
}));
