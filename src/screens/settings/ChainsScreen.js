import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { isBranchInRange } from '../../../core/geo.js';
import { Banner } from '../../components/Banner.js';
import { Card } from '../../components/Card.js';
import { CheckMark } from '../../components/CheckMark.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { Header } from '../../components/Header.js';
import { PricesUnavailable } from '../../components/PricesUnavailable.js';
import { Row } from '../../components/Row.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { ChainTile } from '../../components/Tiles.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectChains, selectSyncedBranches } from '../../store/branchSelectors.js';
import { selectLocation } from '../../store/locationSlice.js';
import { selectDisabledChainIds, setChainsEnabled } from '../../store/settingsSlice.js';

const CHAIN_TYPES = ['supermarket', 'discount', 'pharmacy', 'convenience'];

/** Returns the chains of each type with their `branchCount` in range, the most branches first. */
function groupChains(chains, nearbyBranches) {
  const countedChains = chains
    .map((chain) => ({
      ...chain,
      branchCount: nearbyBranches.filter((branch) => branch.chainId === chain.id).length,
    }))
    .sort((first, second) => second.branchCount - first.branchCount);
  const getType = (chain) =>
    CHAIN_TYPES.includes(chain.chainType) ? chain.chainType : 'supermarket';
  return CHAIN_TYPES.map((chainType) => ({
    chainType,
    chains: countedChains.filter((chain) => getType(chain) === chainType),
  })).filter((group) => group.chains.length > 0);
}

export function ChainsScreen() {
  const { t } = useTranslation();
  const { formatChainName } = useFormatters();
  const dispatch = useDispatch();
  const chains = useSelector(selectChains);
  const disabledChainIds = useSelector(selectDisabledChainIds);
  const { radiusKm } = useSelector(selectLocation);
  const nearbyBranches = useSelector(selectSyncedBranches).filter((branch) =>
    isBranchInRange(branch, radiusKm),
  );
  const isEnabled = (chain) => !disabledChainIds.includes(chain.id);
  const enabledCount = chains.filter(isEnabled).length;
  const setEnabled = (changedChains, enabled) =>
    dispatch(setChainsEnabled({ chainIds: changedChains.map((chain) => chain.id), enabled }));

  return (
    <Screen>
      <Header
        hasBack
        title={t('settings.chains.title')}
        subtitle={
          chains.length > 0 &&
          t('settings.chains.summary', { enabledCount, chainCount: chains.length })
        }
      />
      <ScreenBody>
        {chains.length === 0 ? (
          <PricesUnavailable />
        ) : (
          <ChipGroup>
            <Chip
              icon="checkmark-done"
              label={t('settings.chains.all')}
              onPress={() => setEnabled(chains, true)}
            />
            <Chip
              icon="close"
              label={t('settings.chains.none')}
              onPress={() => setEnabled(chains, false)}
            />
          </ChipGroup>
        )}
        {chains.length > 0 && enabledCount === 0 && (
          <Banner icon="information-circle-outline" message={t('status.noChains.message')} />
        )}
        {groupChains(chains, nearbyBranches).map((group) => (
          <Fragment key={group.chainType}>
            <SectionTitle title={t(`settings.chains.types.${group.chainType}`)} />
            <Card>
              {group.chains.map((chain) => (
                <Row
                  key={chain.id}
                  role="checkbox"
                  aria-checked={isEnabled(chain)}
                  leading={<ChainTile chain={chain} />}
                  title={formatChainName(chain)}
                  subtitle={t('settings.location.branchesInRange', { count: chain.branchCount })}
                  trailing={<CheckMark isChecked={isEnabled(chain)} />}
                  onPress={() => setEnabled([chain], !isEnabled(chain))}
                />
              ))}
            </Card>
          </Fragment>
        ))}
      </ScreenBody>
    </Screen>
  );
}
