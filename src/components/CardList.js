import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme/index.js';
import { CardSegment } from './Card.js';
import { useBottomPadding } from './Screen.js';

/** Reordered or filtered rows start from the top instead of following the first visible row. */
const KEEP_SCROLL_OFFSET = { disabled: true };

/** A screen's virtualized list, with the standard margins. */
export function ScreenList(listProps) {
  const paddingBottom = useBottomPadding();
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
      {...listProps}
    />
  );
}

/** A ScreenList whose `records` form one card, under a `header` that scrolls with it. */
export function CardList({ records, getKey, renderRow, header, ...listProps }) {
  return (
    <ScreenList
      data={records}
      keyExtractor={getKey}
      ListHeaderComponent={
        <View style={styles.header}>
          {/* The two empty views make the gap serve as one margin when `header` renders nothing. */}
          <View />
          {header}
          <View />
        </View>
      }
      renderItem={({ item, index }) => (
        <CardSegment isFirst={index === 0} isLast={index === records.length - 1}>
          {renderRow(item)}
        </CardSegment>
      )}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.md } });
