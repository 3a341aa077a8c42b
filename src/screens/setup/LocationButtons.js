import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { useLocateDevice } from './useLocateDevice.js';

/** The two ways to set the location. */
export function LocationButtons({ onLocated }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLocating, locate } = useLocateDevice(onLocated);
  return (
    <>
      <Button
        icon="navigate"
        label={t(isLocating ? 'setup.locating' : 'setup.useMyLocation')}
        isBusy={isLocating}
        onPress={locate}
      />
      <Button
        variant="secondary"
        icon="search"
        label={t('setup.enterAddress')}
        onPress={() => navigation.navigate('Address')}
      />
    </>
  );
}
