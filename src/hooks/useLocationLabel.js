import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { joinParts } from '../../core/bidi.js';
import { findNearestLocality } from '../../core/localities/index.js';
import { selectLocation } from '../store/locationSlice.js';
import { useFormatters } from './useFormatters.js';

/** Names the set location: the matched address, or the locality nearest to the device position. */
export function useLocationLabel() {
  const isEnglish = useTranslation().i18n.language === 'en';
  const { formatRadius } = useFormatters();
  const location = useSelector(selectLocation);

  return useMemo(() => {
    const getLocalityName = () => findNearestLocality(location)[isEnglish ? 'nameEn' : 'name'];
    const label = location[isEnglish ? 'addressTextEn' : 'addressText'] ?? getLocalityName();
    // An address label ends with its locality.
    const locality = label.split(', ').at(-1);
    const radius = formatRadius(location.radiusKm);
    return {
      label,
      localityWithRadius: joinParts(locality, radius),
      labelWithRadius: joinParts(label, radius),
    };
  }, [formatRadius, isEnglish, location]);
}
