import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { compareBranchTotals } from '../../../core/basket.js';
import { joinParts } from '../../../core/bidi.js';
import { Banner } from '../../components/Banner.js';
import { CardList } from '../../components/CardList.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { Header } from '../../components/Header.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useListName } from '../../hooks/useListName.js';
import { selectBasket, selectCheapestBranch } from '../../store/basketSelectors.js';
import { selectActiveList, selectCustomCount } from '../../store/listSelectors.js';
import { BasketAdvice } from './BasketAdvice.js';
import { BranchTotalRow } from './BranchTotalRow.js';
import { NothingToCompare } from './NothingToCompare.js';
import { WinnerCard } from './WinnerCard.js';

function BranchTotals({ basket, winner, onMatch }) {
  const { t } = useTranslation();
  const customCount = useSelector(selectCustomCount);
  const [isSortedByTotal, setIsSortedByTotal] = useState(true);
  const branchTotals = useMemo(
    () =>
      isSortedByTotal ? [...basket.branchTotals].sort(compareBranchTotals) : basket.branchTotals,
    [basket, isSortedByTotal],
  );
  const highestTotal = Math.max(...branchTotals.map(({ total }) => total));

  return (
    <CardList
      records={branchTotals}
      getKey={({ branch }) => branch.id}
      header={
        <>
          <PriceStatus />
          <WinnerCard winner={winner} />
          <BasketAdvice basket={basket} />
          {customCount > 0 && (
            <Banner
              tone="neutral"
              icon="link"
              message={t('basket.customNotice', { count: customCount })}
              action={{ label: t('match.title'), onPress: onMatch }}
            />
          )}
          <SectionTitle title={t('basket.allBranches')}>
            <ChipGroup>
              <Chip
                label={t('basket.byTotal')}
                isSelected={isSortedByTotal}
                onPress={() => setIsSortedByTotal(true)}
              />
              <Chip
                label={t('basket.byDistance')}
                isSelected={!isSortedByTotal}
                onPress={() => setIsSortedByTotal(false)}
              />
            </ChipGroup>
          </SectionTitle>
        </>
      }
      renderRow={(branchTotal) => (
        <BranchTotalRow branchTotal={branchTotal} winner={winner} highestTotal={highestTotal} />
      )}
    />
  );
}

export function BasketScreen({ navigation }) {
  const { t } = useTranslation();
  const getListName = useListName();
  const listName = getListName(useSelector((state) => selectActiveList(state)?.name));
  const basket = useSelector(selectBasket);
  const winner = useSelector(selectCheapestBranch);
  const branchCount = basket.branches.length;
  const openMatch = () => navigation.navigate('Match');
  return (
    <Screen>
      <Header
        hasBack
        title={t('basket.title')}
        subtitle={joinParts(
          listName,
          branchCount > 0 && t('common.branchCount', { count: branchCount }),
        )}
      />
      {winner === null ? (
        <NothingToCompare onMatch={openMatch} />
      ) : (
        <BranchTotals basket={basket} winner={winner} onMatch={openMatch} />
      )}
    </Screen>
  );
}
