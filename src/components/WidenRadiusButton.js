import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS_OPTIONS_KM } from '../../core/limits.js';
import { useFormatters } from '../hooks/useFormatters.js';
import { selectLocation } from '../store/locationSlice.js';
import { changeRadius } from '../store/locationThunks.js';
import { Button } from './Button.js';

/** Offers the next larger radius that reaches `minimumMeters`. Absent at the largest radius. */
export function WidenRadiusButton({ minimumMeters = 0, variant }) {
  const { t } = useTranslation();
  const { formatRadius } = useFormatters();
  const dispatch = useDispatch();
  const { radiusKm } = useSelector(selectLocation);
  const nextRadiusKm = RADIUS_OPTIONS_KM.find(
    (optionKm) => optionKm > radiusKm && optionKm * 1000 >= minimumMeters,
  );

  if (nextRadiusKm === undefined) {
    return null;
  }
  return (
    <Button
      variant={variant}
      icon="expand-outline"
      label={t('status.noBranches.widen', { radius: formatRadius(nextRadiusKm) })}
      onPress={() => dispatch(changeRadius(nextRadiusKm))}
    />
  );
}
