import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { getProductCategory } from '../../../core/listItem.js';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { CategoryTile } from '../../components/Tiles.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { spacing } from '../../theme/index.js';

export function ProductHeader({ product, onClose }) {
  const { t } = useTranslation();
  const { formatProductDetails } = useFormatters();
  const details = formatProductDetails(product);
  return (
    <View style={styles.header}>
      <CategoryTile category={getProductCategory(product)} size={52} />
      <View style={styles.names}>
        <AppText role="heading" variant="subheading" style={styles.name}>
          {product.name}
        </AppText>
        {details !== '' && (
          <AppText variant="caption" color="textSecondary">
            {details}
          </AppText>
        )}
      </View>
      <IconButton icon="close" label={t('common.close')} onPress={onClose} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  names: { flex: 1, gap: 2 },
  name: { fontSize: 18, lineHeight: 23 },
});
