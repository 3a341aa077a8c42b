import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Banner } from '../../components/Banner.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { selectIsSorting, selectUnreviewedCount } from '../../store/listSelectors.js';
import { selectIsGrouped, setGrouped } from '../../store/settingsSlice.js';
import { sortActiveList } from '../../store/sortThunks.js';
import { selectHasPrices } from '../../store/statusSelectors.js';
import { spacing } from '../../theme/index.js';

function SortButton() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isOnline = useSelector(selectIsOnline);
  const isSorting = useSelector(selectIsSorting);
  return (
    <View style={styles.sort}>
      <Chip
        variant="tonal"
        icon="sparkles"
        label={t('list.sort')}
        isBusy={isSorting}
        isDisabled={!isOnline}
        onPress={() => !isSorting && dispatch(sortActiveList())}
      />
      {!isOnline && (
        <AppText variant="footnote" color="textSecondary">
          {t('list.needsConnection')}
        </AppText>
      )}
    </View>
  );
}

/** The view toggle, "Sort with AI", and the notices above the items. */
export function ListToolbar() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isGrouped = useSelector(selectIsGrouped);
  const unreviewedCount = useSelector(selectUnreviewedCount);
  const hasPrices = useSelector(selectHasPrices);
  return (
    <View style={styles.toolbar}>
      <View style={styles.controls}>
        <ChipGroup style={styles.views}>
          <Chip
            label={t('list.grouped')}
            isSelected={isGrouped}
            onPress={() => dispatch(setGrouped(true))}
          />
          <Chip
            label={t('list.flat')}
            isSelected={!isGrouped}
            onPress={() => dispatch(setGrouped(false))}
          />
        </ChipGroup>
        <SortButton />
      </View>
      <PriceStatus />
      {hasPrices && unreviewedCount > 0 && (
        <Banner
          tone="neutral"
          icon="link"
          message={t('list.unpricedNotice', { count: unreviewedCount })}
          action={{ label: t('match.title'), onPress: () => navigation.navigate('Match') }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: { gap: spacing.sm, paddingTop: spacing.sm, paddingBottom: spacing.md },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  views: { flexShrink: 1, columnGap: 6 },
  sort: { alignItems: 'center' },
});
