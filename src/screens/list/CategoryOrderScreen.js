import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { CATEGORIES } from '../../../core/categories.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { CardSegment } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { IconButton } from '../../components/IconButton.js';
import { Row } from '../../components/Row.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { CategoryTile } from '../../components/Tiles.js';
import { selectCategoryOrder, setCategoryOrder } from '../../store/settingsSlice.js';
import { spacing } from '../../theme/index.js';

export function CategoryOrderScreen() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const order = useSelector(selectCategoryOrder);

  function renderMoveButton(index, step, icon, labelKey) {
    const swap = () => {
      const nextOrder = [...order];
      [nextOrder[index], nextOrder[index + step]] = [order[index + step], order[index]];
      dispatch(setCategoryOrder(nextOrder));
    };
    const label = t(labelKey, { category: t(`categories.${order[index]}`) });
    return (
      <IconButton
        icon={icon}
        label={label}
        isDisabled={order[index + step] === undefined}
        onPress={swap}
      />
    );
  }

  return (
    <Screen>
      <Header hasBack title={t('list.categoryOrder.title')} />
      <ScreenBody>
        <AppText color="textSecondary">{t('list.categoryOrder.message')}</AppText>
        <View>
          {order.map((category, index) => (
            <Animated.View key={category} layout={LinearTransition.duration(180)}>
              <CardSegment isFirst={index === 0} isLast={index === order.length - 1}>
                <Row
                  leading={<CategoryTile category={category} />}
                  title={t(`categories.${category}`)}
                  value={
                    <View style={styles.buttons}>
                      {renderMoveButton(index, -1, 'arrow-up', 'list.categoryOrder.moveUp')}
                      {renderMoveButton(index, 1, 'arrow-down', 'list.categoryOrder.moveDown')}
                    </View>
                  }
                />
              </CardSegment>
            </Animated.View>
          ))}
        </View>
        <Button
          variant="secondary"
          label={t('list.categoryOrder.reset')}
          onPress={() => dispatch(setCategoryOrder(CATEGORIES))}
        />
      </ScreenBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', gap: spacing.sm } });
