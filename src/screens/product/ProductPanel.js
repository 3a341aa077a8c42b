import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { selectListedQuantity } from '../../store/listSelectors.js';
import { addItemWithToast } from '../../store/listThunks.js';
import { hideToast } from '../../store/toastSlice.js';
import { AddToListBar } from './AddToListBar.js';
import { PriceSheet } from './PriceSheet.js';
import { UnknownProductSheet } from './UnknownProductSheet.js';
import { useProductOffers } from './useProductOffers.js';
import { useReportedFlag } from '../../hooks/useReportedFlag.js';

/**
 * The panel for one barcode: its prices, or the reason there are none, with "Add to list".
 * `onEditingChange` reports whether the shopper is typing or has changed the quantity.
 */
export function ProductPanel({ barcode, onClose, onEditingChange, hasBackdrop }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const result = useProductOffers(barcode);
  const listedQuantity = useSelector((state) => selectListedQuantity(state, result?.barcode));
  const [quantity, setQuantity] = useState(1);
  const [isTyping, setIsTyping] = useState(false);

  // The previous product's toast would cover this one's prices.
  useEffect(() => {
    dispatch(hideToast());
  }, [barcode, dispatch]);
  useReportedFlag(isTyping || quantity !== 1, onEditingChange);

  if (result === undefined) {
    return null;
  }

  const { product, offers } = result;
  const addToList = (entry) => {
    dispatch(addItemWithToast({ ...entry, quantity }));
    onClose();
  };
  const sheetProps = { quantity, hasBackdrop, onClose, onTypingChange: setIsTyping };

  if (product === undefined) {
    return (
      <UnknownProductSheet
        {...sheetProps}
        barcode={result.barcode}
        onQuantityChange={setQuantity}
        onAdd={(name) => addToList({ name })}
      />
    );
  }

  const listedKey = product.isWeighted ? 'product.listedWeight' : 'product.listedCount';
  return (
    <PriceSheet
      {...sheetProps}
      product={product}
      offers={offers}
      footer={
        <AddToListBar
          quantity={quantity}
          isWeighted={product.isWeighted}
          note={listedQuantity > 0 && t(listedKey, { quantity: listedQuantity })}
          onQuantityChange={setQuantity}
          onAdd={() => addToList({ product })}
        />
      }
    />
  );
}
