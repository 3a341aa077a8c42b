import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { EmptyState } from '../../components/EmptyState.js';
import { Header } from '../../components/Header.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { Screen, ScreenBody } from '../../components/Screen.js';
import { ChainTile } from '../../components/Tiles.js';
import { useFormatters } from '../../hooks/useFormatters.js';
import { selectBranchById } from '../../store/branchSelectors.js';
import { selectItemCount } from '../../store/listSelectors.js';
import { ProductPanel } from '../product/ProductPanel.js';
import { BranchBasket } from './BranchBasket.js';
import { BranchInfo } from './BranchInfo.js';
import { BranchProducts } from './BranchProducts.js';

const SECTIONS = ['list', 'products', 'promotions'];

function BranchContent({ branch }) {
  const { t } = useTranslation();
  const hasItems = useSelector(selectItemCount) > 0;
  const [section, setSection] = useState(hasItems ? 'list' : 'products');
  // The search field moves to the top while in use, where the keyboard cannot cover it.
  const [isSearching, setIsSearching] = useState(false);
  const [openBarcode, setOpenBarcode] = useState(null);

  const header = (
    <>
      <PriceStatus />
      {!isSearching && <BranchInfo branch={branch} />}
      <ChipGroup>
        {SECTIONS.map((option) => (
          <Chip
            key={option}
            label={t(`branch.sections.${option}`)}
            isSelected={option === section}
            onPress={() => setSection(option)}
          />
        ))}
      </ChipGroup>
    </>
  );
  const listProps = { branch, header, onOpenProduct: setOpenBarcode };

  return (
    <>
      {section === 'list' ? (
        <BranchBasket {...listProps} />
      ) : (
        <BranchProducts
          {...listProps}
          onSearchingChange={setIsSearching}
          isPromotedOnly={section === 'promotions'}
        />
      )}
      {openBarcode !== null && (
        <ProductPanel barcode={openBarcode} onClose={() => setOpenBarcode(null)} />
      )}
    </>
  );
}

export function BranchScreen({ route }) {
  const { t } = useTranslation();
  const { formatBranchName, formatDistance } = useFormatters();
  const branch = useSelector((state) => selectBranchById(state, route.params.branchId));

  if (branch === null) {
    return (
      <Screen>
        <Header hasBack title={t('tabs.stores')} />
        <ScreenBody>
          <EmptyState
            icon="storefront-outline"
            title={t('branch.gone.title')}
            message={t('branch.gone.message')}
          />
        </ScreenBody>
      </Screen>
    );
  }
  return (
    <Screen>
      <Header
        hasBack
        title={formatBranchName(branch)}
        subtitle={t('branch.distance', { distance: formatDistance(branch) })}
        actions={<ChainTile chain={branch.chain} />}
      />
      <BranchContent key={branch.id} branch={branch} />
    </Screen>
  );
}
