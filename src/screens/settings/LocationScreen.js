import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Card } from '../../components/Card.js';
import { Header } from '../../components/Header.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { Row } from '../../components/Row.js';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen.js';
import { IconTile } from '../../components/Tiles.js';
import { useLocationLabel } from '../../hooks/useLocationLabel.js';
import { selectBranchesInRange } from '../../store/branchSelectors.js';
import { selectLocation } from '../../store/locationSlice.js';
import { LocationButtons } from '../setup/LocationButtons.js';
import { RadiusSetting } from './RadiusSetting.js';

export function LocationScreen({ navigation }) {
  const { t } = useTranslation();
  const { mode } = useSelector(selectLocation);
  const branches = useSelector(selectBranchesInRange);
  const chainCount = new Set(branches.map((branch) => branch.chainId)).size;
  return (
    <Screen>
      <Header hasBack title={t('settings.location.title')} />
      <ScreenBody>
        <PriceStatus />
        <Card>
          <Row
            leading={
              <IconTile icon={mode === 'device' ? 'navigate-outline' : 'location-outline'} />
            }
            title={useLocationLabel().label}
            subtitle={t(`settings.location.modes.${mode}`)}
          />
          <RadiusSetting />
          <Row
            leading={<IconTile icon="storefront-outline" />}
            title={t('settings.location.branchesInRange', { count: branches.length })}
            subtitle={chainCount > 0 && t('settings.location.chainCount', { count: chainCount })}
          />
        </Card>
      </ScreenBody>
      <ScreenFooter>
        <LocationButtons onLocated={() => navigation.goBack()} />
      </ScreenFooter>
    </Screen>
  );
}
