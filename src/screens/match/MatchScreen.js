import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { CardList } from '../../components/CardList.js';
import { Header } from '../../components/Header.js';
import { PriceStatus } from '../../components/PriceStatus.js';
import { PricesUnavailable } from '../../components/PricesUnavailable.js';
import { Screen, ScreenBody, ScreenFooter } from '../../components/Screen.js';
import { useProductProposals } from '../../hooks/useProductProposals.js';
import { applyProductMatches } from '../../store/listThunks.js';
import { selectHasPrices } from '../../store/statusSelectors.js';
import { useTheme } from '../../theme/index.js';
import { ProductPicker } from '../product/ProductPicker.js';
import { ProposalRow } from './ProposalRow.js';

/** Proposes a catalog product for each custom item, to accept, change or skip in one step. */
export function MatchScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const hasPrices = useSelector(selectHasPrices);
  const initialProposals = useProductProposals(route.params?.listItemId);
  const [changesById, setChangesById] = useState({});
  const [pickingItem, setPickingItem] = useState(null);

  const proposals = initialProposals?.map((proposal) => ({
    ...proposal,
    ...changesById[proposal.listItem.id],
  }));
  const changeProposal = ({ id }, changes) =>
    setChangesById({ ...changesById, [id]: { ...changesById[id], ...changes } });

  function applyProposals() {
    const choices = proposals.map(({ listItem, product, quantity, isAccepted }) => ({
      listItem,
      quantity,
      product: isAccepted ? product : null,
    }));
    dispatch(applyProductMatches(choices));
    navigation.goBack();
  }

  return (
    <Screen>
      <Header hasBack title={t('match.title')} />
      {hasPrices && proposals ? (
        <>
          <CardList
            records={proposals}
            getKey={({ listItem }) => listItem.id}
            header={
              <>
                <PriceStatus />
                <AppText color="textSecondary">{t('match.message')}</AppText>
              </>
            }
            renderRow={(proposal) => (
              <ProposalRow
                proposal={proposal}
                onToggle={() =>
                  changeProposal(proposal.listItem, { isAccepted: !proposal.isAccepted })
                }
                onChange={() => setPickingItem(proposal.listItem)}
                onQuantityChange={(quantity) => changeProposal(proposal.listItem, { quantity })}
              />
            )}
          />
          <ScreenFooter>
            <Button
              testID="apply-matches"
              label={t('match.apply', {
                count: proposals.filter(({ isAccepted }) => isAccepted).length,
              })}
              onPress={applyProposals}
            />
          </ScreenFooter>
        </>
      ) : (
        <ScreenBody>
          {hasPrices ? (
            <ActivityIndicator size="large" color={colors.primary} />
          ) : (
            <PricesUnavailable />
          )}
        </ScreenBody>
      )}
      {pickingItem && (
        <ProductPicker
          initialQuery={pickingItem.customName}
          onSelect={(product) =>
            changeProposal(pickingItem, { product, quantity: undefined, isAccepted: true })
          }
          onClose={() => setPickingItem(null)}
        />
      )}
    </Screen>
  );
}
