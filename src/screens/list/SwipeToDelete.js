import { useLayoutEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { AppText } from '../../components/AppText.js';
import { Icon } from '../../components/Icon.js';
import { Touchable } from '../../components/Touchable.js';
import { useDirection } from '../../hooks/useDirection.js';
import { createStyles } from '../../theme/index.js';

const ACTION_WIDTH = 84;
/** A swipe this long deletes without a tap on the button. */
const DELETE_DISTANCE = 200;
const ACTIVATION_DISTANCE = 14;

/**
 * Reveals a delete button at the trailing side. Gesture Handler's Swipeable reads the direction
 * once from I18nManager, so it cannot follow a language change.
 */
export function SwipeToDelete({ itemId, onDelete, children }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const openingSign = useDirection() === 'rtl' ? 1 : -1;
  const offset = useSharedValue(0);
  const [openItemId, setOpenItemId] = useState(null);
  const isOpen = openItemId === itemId;

  // The list recycles this component for other items.
  useLayoutEffect(() => offset.set(0), [itemId, offset]);

  const pan = Gesture.Pan()
    .activeOffsetX([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .failOffsetY([-ACTIVATION_DISTANCE, ACTIVATION_DISTANCE])
    .onChange((event) => offset.set(Math.max(0, offset.get() + event.changeX * openingSign)))
    .onEnd(() => {
      const shouldDelete = offset.get() > DELETE_DISTANCE;
      const shouldOpen = !shouldDelete && offset.get() > ACTION_WIDTH / 2;
      offset.set(withTiming(shouldOpen ? ACTION_WIDTH : 0, { duration: 160 }));
      scheduleOnRN(setOpenItemId, shouldOpen ? itemId : null);
      if (shouldDelete) {
        scheduleOnRN(onDelete);
      }
    })
    .withTestId(`swipe-${itemId}`);

  const slideStyle = useAnimatedStyle(
    () => ({ transform: [{ translateX: offset.get() * openingSign }] }),
    [openingSign],
  );
  const revealStyle = useAnimatedStyle(() => ({ opacity: offset.get() > 0 ? 1 : 0 }), []);

  return (
    <View>
      <Animated.View aria-hidden={!isOpen} style={[styles.underlay, revealStyle]}>
        <Touchable
          aria-label={t('list.deleteItem')}
          focusable={isOpen}
          onPress={onDelete}
          style={styles.action}
        >
          <Icon name="trash-outline" color="danger" />
          <AppText variant="tag" color="danger" isCompact>
            {t('list.deleteItem')}
          </AppText>
        </Touchable>
      </Animated.View>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={slideStyle}>{children}</Animated.View>
      </GestureDetector>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  underlay: {
    ...StyleSheet.absoluteFill,
    alignItems: 'flex-end',
    backgroundColor: colors.dangerSurface,
  },
  action: { flex: 1, width: ACTION_WIDTH, alignItems: 'center', justifyContent: 'center' },
}));
