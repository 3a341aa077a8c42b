import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { DEFAULT_RADIUS_KM, MAX_ADDRESS_LENGTH } from '../../../core/limits.js';
import { Banner } from '../../components/Banner.js';
import { Button } from '../../components/Button.js';
import { Header } from '../../components/Header.js';
import { RadiusPicker } from '../../components/RadiusPicker.js';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen.js';
import { TextField } from '../../components/TextField.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectIsOnline } from '../../store/deviceSlice.js';
import { selectLocation } from '../../store/locationSlice.js';
import { chooseAddress } from '../../store/locationThunks.js';
import { AddressCandidates, MatchedAddress } from './AddressResults.js';
import { LocalitySuggestions } from './LocalitySuggestions.js';
import { PositionErrorBanner } from './PositionErrorBanner.js';
import { useAddressLookup } from './useAddressLookup.js';

const RETRYABLE_ERROR_CODES = ['offline', 'network', 'busy'];

export function AddressScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatAddressLabel } = useFormatters();
  const dispatch = useDispatch();
  const location = useSelector(selectLocation);
  const isOnline = useSelector(selectIsOnline);
  const [radiusKm, setRadiusKm] = useState(location?.radiusKm ?? DEFAULT_RADIUS_KM);
  const { text, result, lookUp, changeText, chooseMatch } = useAddressLookup();
  const { match, candidates, errorCode, isPending } = result;
  const positionErrorCode = route.params?.positionErrorCode;
  const isRetryable = RETRYABLE_ERROR_CODES.includes(errorCode);
  const errorMessage =
    errorCode && t(`setup.address.errors.${errorCode}`, { maxLength: MAX_ADDRESS_LENGTH });
  useAnnouncement(errorMessage);

  function selectMatch(selectedMatch) {
    Keyboard.dismiss();
    chooseMatch(selectedMatch, formatAddressLabel(selectedMatch));
  }

  function confirmMatch() {
    // On first launch, setting the location replaces the setup screens by itself.
    if (location !== null) {
      navigation.popToTop();
    }
    dispatch(chooseAddress(match, radiusKm));
  }

  return (
    <Screen>
      <Header hasBack title={t('setup.enterAddress')}>
        <TextField
          autoFocus
          autoCorrect={false}
          autoComplete="street-address"
          icon="search"
          label={t('setup.address.field')}
          returnKeyType="search"
          value={text}
          onChangeText={changeText}
          onSubmitEditing={() => lookUp(text)}
        />
      </Header>
      <ScreenBody>
        {positionErrorCode && text === '' && <PositionErrorBanner errorCode={positionErrorCode} />}
        {errorMessage && (
          <Banner
            tone={isRetryable ? 'warning' : 'danger'}
            icon={isRetryable ? 'cloud-offline-outline' : 'alert-circle-outline'}
            message={errorMessage}
            action={isRetryable && { label: t('common.retry'), onPress: () => lookUp(text) }}
          />
        )}
        {match && <MatchedAddress match={match} />}
        {candidates && <AddressCandidates candidates={candidates} onSelect={selectMatch} />}
        {!match && !candidates && !isPending && (
          <LocalitySuggestions
            text={text}
            isLocalityOnly={!isOnline || errorCode !== undefined}
            onSelectLocality={selectMatch}
            onSelectAddress={lookUp}
          />
        )}
        <RadiusPicker radiusKm={radiusKm} onChange={setRadiusKm} />
      </ScreenBody>
      <ScreenFooter>
        {match ? (
          <Button label={t('common.continue')} onPress={confirmMatch} />
        ) : (
          <Button
            label={t('setup.address.submit')}
            isBusy={isPending}
            isDisabled={text.trim() === ''}
            onPress={() => lookUp(text)}
          />
        )}
      </ScreenFooter>
    </Screen>
  );
}
