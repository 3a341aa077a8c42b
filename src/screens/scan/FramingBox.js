import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { createStyles, radii, spacing } from '../../theme/index.js';

/** The box's edges as fractions of the camera view. */
export const FRAMING_BOX = { left: 0.12, right: 0.88, top: 0.35, bottom: 0.58 };

const CORNER_SIZE = 42;
const CORNER_WIDTH = 4;
const CORNER_RADIUS = 22;

const toPercent = (fraction) => `${Math.round(fraction * 100)}%`;

export function FramingBox({ hasHint }) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <>
      <View aria-hidden style={styles.box}>
        <View style={[styles.corner, styles.topStart]} />
        <View style={[styles.corner, styles.topEnd]} />
        <View style={[styles.corner, styles.bottomStart]} />
        <View style={[styles.corner, styles.bottomEnd]} />
        <View style={styles.line} />
      </View>
      {hasHint && (
        <View style={styles.hintArea}>
          <View style={styles.hint}>
            <AppText variant="label" color="onHeader" isCentered isCompact>
              {t('scan.hint')}
            </AppText>
          </View>
        </View>
      )}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    position: 'absolute',
    start: toPercent(FRAMING_BOX.left),
    end: toPercent(1 - FRAMING_BOX.right),
    top: toPercent(FRAMING_BOX.top),
    bottom: toPercent(1 - FRAMING_BOX.bottom),
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  corner: {
    position: 'absolute',
    width: CORNER_SIZE,
    height: CORNER_SIZE,
    borderColor: colors.onHeader,
  },
  topStart: {
    top: 0,
    start: 0,
    borderTopWidth: CORNER_WIDTH,
    borderStartWidth: CORNER_WIDTH,
    borderTopStartRadius: CORNER_RADIUS,
  },
  topEnd: {
    top: 0,
    end: 0,
    borderTopWidth: CORNER_WIDTH,
    borderEndWidth: CORNER_WIDTH,
    borderTopEndRadius: CORNER_RADIUS,
  },
  bottomStart: {
    bottom: 0,
    start: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderStartWidth: CORNER_WIDTH,
    borderBottomStartRadius: CORNER_RADIUS,
  },
  bottomEnd: {
    bottom: 0,
    end: 0,
    borderBottomWidth: CORNER_WIDTH,
    borderEndWidth: CORNER_WIDTH,
    borderBottomEndRadius: CORNER_RADIUS,
  },
  line: {
    height: 2,
    marginHorizontal: spacing.xxl,
    backgroundColor: colors.scanLine,
    borderRadius: 1,
  },
  hintArea: {
    position: 'absolute',
    top: toPercent(FRAMING_BOX.bottom),
    start: 0,
    end: 0,
    alignItems: 'center',
    padding: spacing.xl,
    pointerEvents: 'none',
  },
  hint: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.cameraControl,
    borderRadius: radii.pill,
  },
}));
