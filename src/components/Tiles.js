import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons/static';
import { StyleSheet, View } from 'react-native';
import { useFormatters } from '../hooks/useFormatters.js';
import { CATEGORY_STYLES } from '../theme/categoryStyles.js';
import { useTheme } from '../theme/index.js';
import { AppText } from './AppText.js';
import { Icon } from './Icon.js';

const DEFAULT_SIZE = 42;
const TINT_ALPHA = '22';

function Tile({ size, backgroundColor, children }) {
  const shape = { width: size, height: size, borderRadius: size / 3, backgroundColor };
  return (
    <View aria-hidden style={[styles.tile, shape]}>
      {children}
    </View>
  );
}

export function IconTile({ icon, size = DEFAULT_SIZE, color = 'primary', background = 'tile' }) {
  const { colors } = useTheme();
  return (
    <Tile size={size} backgroundColor={colors[background]}>
      <Icon name={icon} size={size / 2} color={color} />
    </Tile>
  );
}

export function CategoryTile({ category, size = DEFAULT_SIZE }) {
  const { scheme } = useTheme();
  const { icon, [scheme]: tint } = CATEGORY_STYLES[category] ?? CATEGORY_STYLES.other;
  return (
    <Tile size={size} backgroundColor={`${tint}${TINT_ALPHA}`}>
      <MaterialDesignIcons name={icon} size={size * 0.55} color={tint} />
    </Tile>
  );
}

function getInitials(name) {
  const [firstWord, secondWord] = name.split(/[\s.-]+/);
  if (secondWord && /^\D/.test(secondWord)) {
    return firstWord[0] + secondWord[0];
  }
  // A doubled letter is skipped: two yods read as a quotation mark.
  return [...new Set(firstWord)].slice(0, 2).join('');
}

export function ChainTile({ chain, size = DEFAULT_SIZE }) {
  const { formatChainName } = useFormatters();
  return (
    <Tile size={size} backgroundColor={chain.colour}>
      <AppText
        variant="subheading"
        color="onChain"
        allowFontScaling={false}
        style={{ fontSize: size * 0.37 }}
      >
        {getInitials(formatChainName(chain))}
      </AppText>
    </Tile>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', justifyContent: 'center' },
});
