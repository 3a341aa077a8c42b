import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { MAX_ITEM_NAME_LENGTH } from '../../../core/limits.js';
import { Button } from '../../components/Button.js';
import { Card } from '../../components/Card.js';
import { Chip, ChipGroup } from '../../components/Chip.js';
import { QuantityStepper } from '../../components/QuantityStepper.js';
import { Row } from '../../components/Row.js';
import { Sheet, SheetBody } from '../../components/Sheet.js';
import { CategoryTile, IconTile } from '../../components/Tiles.js';
import { selectItemCategory, selectListItem } from '../../store/listSelectors.js';
import {
  changeCategory,
  changeQuantity,
  deleteItems,
  renameItem,
  replaceProduct,
} from '../../store/listThunks.js';
import { spacing } from '../../theme/index.js';
import { ProductPicker } from '../product/ProductPicker.js';
import { PriceSheet } from '../product/PriceSheet.js';
import { useProductOffers } from '../product/useProductOffers.js';
import { CategorySheet } from './CategorySheet.js';
import { NameDialog } from './NameDialog.js';

function ItemActions({ listItem }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <View style={styles.actions}>
      <QuantityStepper
        isLarge
        quantity={listItem.quantity}
        isWeighted={listItem.isWeighted}
        onChange={(quantity) => dispatch(changeQuantity(listItem.id, quantity))}
      />
      <Button
        variant="danger"
        icon="trash-outline"
        label={t('list.deleteItem')}
        onPress={() => dispatch(deleteItems([listItem]))}
        style={styles.deleteButton}
      />
    </View>
  );
}

function ProductItemSheet({ listItem, category, onChangeCategory, onReplace, onClose }) {
  const { t } = useTranslation();
  const result = useProductOffers(listItem.barcode);
  if (result === undefined) {
    return null;
  }
  // A product that left the catalog is described by what the list remembers of it.
  const product = result.product ?? { ...listItem, name: listItem.productName };
  return (
    <PriceSheet
      product={product}
      offers={result.offers}
      quantity={listItem.quantity}
      footer={<ItemActions listItem={listItem} />}
      onClose={onClose}
    >
      <ChipGroup>
        <Chip
          icon="grid-outline"
          label={t(`categories.${category}`)}
          aria-label={t('list.changeCategory')}
          aria-valuetext={t(`categories.${category}`)}
          onPress={onChangeCategory}
        />
        <Chip icon="swap-horizontal" label={t('list.replaceProduct')} onPress={onReplace} />
      </ChipGroup>
    </PriceSheet>
  );
}

function CustomItemSheet({ listItem, category, onChangeCategory, onRename, onClose }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const matchProduct = () => {
    onClose();
    navigation.navigate('Match', { listItemId: listItem.id });
  };
  return (
    <Sheet onClose={onClose}>
      <SheetBody title={listItem.customName} onClose={onClose}>
        <Card>
          <Row
            hasChevron
            leading={<IconTile icon="link" />}
            title={t('list.matchItem')}
            subtitle={t('list.matchItemHint')}
            onPress={matchProduct}
          />
          <Row
            hasChevron
            leading={<CategoryTile category={category} />}
            title={t(`categories.${category}`)}
            subtitle={t('list.changeCategory')}
            onPress={onChangeCategory}
          />
          <Row
            hasChevron
            leading={<IconTile icon="create-outline" />}
            title={t('list.rename')}
            onPress={onRename}
          />
        </Card>
        <ItemActions listItem={listItem} />
      </SheetBody>
    </Sheet>
  );
}

/** One list item's prices, category, quantity and deletion. It closes when the item is gone. */
export function ItemSheet({ id, onClose }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const listItem = useSelector((state) => selectListItem(state, id));
  const category = useSelector((state) => listItem && selectItemCategory(state, listItem));
  const [step, setStep] = useState('details');
  const isDeleted = listItem === undefined;
  useEffect(() => {
    if (isDeleted) {
      onClose();
    }
  }, [isDeleted, onClose]);

  if (isDeleted) {
    return null;
  }
  if (step === 'category') {
    return (
      <CategorySheet
        category={category}
        onSelect={(chosen) => dispatch(changeCategory(listItem, chosen))}
        onClose={onClose}
      />
    );
  }
  if (step === 'name') {
    return (
      <NameDialog
        title={t('list.rename')}
        label={t('product.customName')}
        initialName={listItem.customName}
        maxLength={MAX_ITEM_NAME_LENGTH}
        onSubmit={(name) => dispatch(renameItem(listItem, name))}
        onClose={onClose}
      />
    );
  }

  if (step === 'product') {
    // The first word is the kind of product, so it finds the other brands and sizes.
    const [firstWord] = listItem.productName.split(' ');
    return (
      <ProductPicker
        initialQuery={firstWord}
        onSelect={(product) => dispatch(replaceProduct(listItem, product))}
        onClose={onClose}
      />
    );
  }

  const sheetProps = { listItem, category, onClose, onChangeCategory: () => setStep('category') };
  return listItem.barcode === null ? (
    <CustomItemSheet {...sheetProps} onRename={() => setStep('name')} />
  ) : (
    <ProductItemSheet {...sheetProps} onReplace={() => setStep('product')} />
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: spacing.md },
  deleteButton: { flex: 1 },
});
