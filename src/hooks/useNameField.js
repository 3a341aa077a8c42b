import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { cleanText } from '../../core/text.js';

/**
 * State for a TextField that takes a name of 1 to `maxLength` characters.
 * `submit` calls `onSubmit(name)` when it is valid, and otherwise shows why it is not.
 */
export function useNameField({ initialName = '', maxLength, onSubmit }) {
  const { t } = useTranslation();
  const [value, setValue] = useState(initialName);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const name = cleanText(value);
  const isTooLong = [...name].length > maxLength;

  function submit() {
    setIsSubmitted(true);
    if (name !== '' && !isTooLong) {
      onSubmit(name);
    }
  }

  const error =
    (isTooLong && t('common.nameTooLong', { maxLength })) ||
    (isSubmitted && name === '' && t('common.nameRequired'));
  return {
    submit,
    fieldProps: {
      value,
      error,
      onChangeText: setValue,
      onSubmitEditing: submit,
      returnKeyType: 'done',
    },
  };
}
