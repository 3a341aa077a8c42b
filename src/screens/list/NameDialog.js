import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button.js';
import { Dialog } from '../../components/Dialog.js';
import { TextField } from '../../components/TextField.js';
import { useNameField } from '../../hooks/useNameField.js';

export function NameDialog({ title, label, initialName, maxLength, onSubmit, onClose }) {
  const { t } = useTranslation();
  const { fieldProps, submit } = useNameField({
    initialName,
    maxLength,
    onSubmit: (name) => {
      onSubmit(name);
      onClose();
    },
  });
  const inputRef = useRef(null);
  // autoFocus runs before a dialog's window can take the keyboard.
  const focusInput = () => inputRef.current?.focus();
  return (
    <Dialog icon="create-outline" title={title} onShow={focusInput} onClose={onClose}>
      <TextField {...fieldProps} ref={inputRef} selectTextOnFocus label={label} />
      <Button label={t('list.saveName')} onPress={submit} />
      <Button variant="plain" label={t('common.cancel')} onPress={onClose} />
    </Dialog>
  );
}
