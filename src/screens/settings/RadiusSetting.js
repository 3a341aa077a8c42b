import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { RadiusPicker } from '../../components/RadiusPicker.js';
import { selectLocation } from '../../store/locationSlice.js';
import { changeRadius } from '../../store/locationThunks.js';
import { spacing } from '../../theme/index.js';

export function RadiusSetting() {
  const dispatch = useDispatch();
  const { radiusKm } = useSelector(selectLocation);
  return (
    <RadiusPicker
      radiusKm={radiusKm}
      onChange={(nextRadiusKm) => dispatch(changeRadius(nextRadiusKm))}
      style={styles.picker}
    />
  );
}

const styles = StyleSheet.create({ picker: { padding: spacing.md, paddingBottom: spacing.sm } });
