import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { Row } from '../../components/Row.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { IconTile } from '../../components/Tiles.js';
import { useLocationLabel } from '../../hooks/useLocationLabel.js';
import { selectChains } from '../../store/branchSelectors.js';
import { deleteAllData } from '../../store/resetThunks.js';
import { selectDisabledChainIds } from '../../store/settingsSlice.js';
import { DeleteAllDialog } from './DeleteAllDialog.js';
import { LanguageRow } from './LanguageRow.js';
import { RadiusSetting } from './RadiusSetting.js';
import { RefreshRow } from './RefreshRow.js';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const locationLabel = useLocationLabel().label;
  const chains = useSelector(selectChains);
  const disabledChainIds = useSelector(selectDisabledChainIds);
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const enabledCount = chains.filter((chain) => !disabledChainIds.includes(chain.id)).length;

  return (
    <Screen>
      <Header title={t('tabs.settings')} />
      <ScreenBody>
        <PriceStatus />
        <Card>
          <Row
            hasChevron
            leading={<IconTile icon="location-outline" />}
            title={t('settings.location.title')}
            subtitle={locationLabel}
            onPress={() => navigation.navigate('Location')}
          />
          <RadiusSetting />
          <Row
            hasChevron
            leading={<IconTile icon="storefront-outline" />}
            title={t('settings.chains.title')}
            subtitle={
              chains.length > 0 &&
              t('settings.chains.summary', { enabledCount, chainCount: chains.length })
            }
            onPress={() => navigation.navigate('Chains')}
          />
        </Card>
        <Card>
          <RefreshRow />
          <LanguageRow />
          <Row
            hasChevron
            leading={<IconTile icon="lock-closed-outline" />}
            title={t('settings.privacy.title')}
            onPress={() => navigation.navigate('Privacy')}
          />
        </Card>
        <Button
          variant="danger"
          icon="trash-outline"
          label={t('settings.deleteAll.button')}
          onPress={() => setIsConfirmingDeletion(true)}
        />
      </ScreenBody>
      {isConfirmingDeletion && (
        <DeleteAllDialog
          onConfirm={() => dispatch(deleteAllData())}
          onClose={() => setIsConfirmingDeletion(false)}
        />
      )}
    </Screen>
  );
}
