import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { parseBarcode } from '../../../core/barcode.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { Sheet, SheetBody, SheetTextInput } from '../../components/Sheet.js';
import { TextField } from '../../components/TextField.js';
import { fonts, MAX_COMPACT_FONT_SCALE } from '../../theme/index.js';

function BarcodeForm({ onSubmit }) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  const [failure, setFailure] = useState(null);

  function changeDigits(nextDigits) {
    setDigits(nextDigits);
    setFailure(null);
  }

  function submit() {
    const result = parseBarcode(digits);
    if (result.error) {
      setFailure(result);
    } else {
      onSubmit(result.barcode);
    }
  }

  return (
    <>
      <AppText color="textSecondary">{t('scan.manualEntry.message')}</AppText>
      <TextField
        autoFocus
        icon="barcode-outline"
        label={t('scan.manualEntry.field')}
        inputMode="numeric"
        maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        InputComponent={SheetTextInput}
        inputStyle={digits !== '' && styles.digits}
        value={digits}
        error={
          failure && t(`scan.manualEntry.errors.${failure.error}`, { count: failure.digitCount })
        }
        onChangeText={changeDigits}
        onSubmitEditing={submit}
      />
      <Button
        label={t('scan.manualEntry.submit')}
        isDisabled={digits.trim() === ''}
        onPress={submit}
      />
    </>
  );
}

export function ManualEntrySheet({ onSubmit, onClose }) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose}>
      <SheetBody title={t('scan.manualEntry.title')} onClose={onClose}>
        <BarcodeForm onSubmit={onSubmit} />
      </SheetBody>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  digits: { fontFamily: fonts.medium, fontSize: 19, letterSpacing: 0.5, writingDirection: 'ltr' },
});
