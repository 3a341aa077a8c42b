import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { formatBarcode, isInStoreBarcode } from '../../../core/barcode.js';
import { MAX_ITEM_NAME_LENGTH } from '../../../core/limits.js';
import { EmptyState } from '../../components/EmptyState.js';
import { PricesUnavailable } from '../../components/PricesUnavailable.js';
import { Sheet, SheetBody, SheetTextInput } from '../../components/Sheet.js';
import { TextField } from '../../components/TextField.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useNameField } from '../../hooks/useNameField.js';
import { selectHasPrices } from '../../store/statusSelectors.js';
import { AddToListBar } from './AddToListBar.js';
import { useReportedFlag } from '../../hooks/useReportedFlag.js';

function Explanation({ barcode }) {
  const { t } = useTranslation();
  const hasPrices = useSelector(selectHasPrices);
  const isWeightLabel = isInStoreBarcode(barcode);
  const stateKey = isWeightLabel ? 'product.weightLabel' : 'product.notFound';
  const title = t(`${stateKey}.title`);
  useAnnouncement(hasPrices && title);

  if (!hasPrices) {
    return <PricesUnavailable isSmall />;
  }
  return (
    <EmptyState
      isSmall
      icon={isWeightLabel ? 'scale-outline' : 'help'}
      title={title}
      message={t(`${stateKey}.message`, { barcode: formatBarcode(barcode) })}
    />
  );
}

function CustomItemForm({ quantity, onQuantityChange, onTypingChange, onAdd }) {
  const { t } = useTranslation();
  const { fieldProps, submit } = useNameField({ maxLength: MAX_ITEM_NAME_LENGTH, onSubmit: onAdd });
  const [isFocused, setIsFocused] = useState(false);
  useReportedFlag(isFocused || fieldProps.value !== '', onTypingChange);

  return (
    <>
      <TextField
        {...fieldProps}
        label={t('product.customName')}
        InputComponent={SheetTextInput}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
      />
      <AddToListBar quantity={quantity} onQuantityChange={onQuantityChange} onAdd={submit} />
    </>
  );
}

/** For a barcode without a catalog entry: says why, and adds it as a custom item by name. */
export function UnknownProductSheet({ barcode, hasBackdrop, onClose, ...formProps }) {
  return (
    <Sheet hasBackdrop={hasBackdrop} onClose={onClose}>
      <SheetBody onClose={onClose}>
        <Explanation barcode={barcode} />
        <CustomItemForm {...formProps} />
      </SheetBody>
    </Sheet>
  );
}
