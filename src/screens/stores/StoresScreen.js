import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Header } from '../../components/Header.js';
import { PricesUnavailable } from '../../components/PricesUnavailable.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { TextField } from '../../components/TextField.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { useServices } from '../../hooks/useServices.js';
import { selectBranchesInRange } from '../../store/branchSelectors.js';
import { selectLocation } from '../../store/locationSlice.js';
import { BranchList } from './BranchList.js';
import { BranchMap } from './BranchMap.js';
import { ViewSwitch } from './ViewSwitch.js';

export function StoresScreen() {
  const { t } = useTranslation();
  const { formatRadius } = useFormatters();
  const { map } = useServices();
  const branches = useSelector(selectBranchesInRange);
  const location = useSelector(selectLocation);
  const [chosenView, setChosenView] = useState('map');
  const [query, setQuery] = useState('');
  const hasBranches = branches.length > 0;
  const view = map.isAvailable ? chosenView : 'list';

  return (
    <Screen>
      <Header
        title={t('tabs.stores')}
        subtitle={
          hasBranches &&
          t('stores.summary', { count: branches.length, radius: formatRadius(location.radiusKm) })
        }
        actions={
          hasBranches && map.isAvailable && <ViewSwitch view={view} onChange={setChosenView} />
        }
      >
        {hasBranches && view === 'list' && (
          <TextField
            autoCorrect={false}
            icon="search"
            label={t('stores.search')}
            returnKeyType="search"
            value={query}
            onChangeText={setQuery}
          />
        )}
      </Header>
      {hasBranches && view === 'list' && <BranchList query={query} />}
      {hasBranches && view === 'map' && (
        // A new location remounts the map, which then fits the new circle.
        <BranchMap
          key={`${location.lat} ${location.lng} ${location.radiusKm}`}
          branches={branches}
          location={location}
        />
      )}
      {!hasBranches && (
        <ScreenBody>
          <PricesUnavailable />
        </ScreenBody>
      )}
    </Screen>
  );
}
