import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { TextField } from '../../components/TextField.js';
import { useBackButton } from '../../hooks/useBackButton.js';

const MAX_ROW_COUNT = 4;

export function AddField({ addField }) {
  const { t } = useTranslation();
  useBackButton(addField.clear, useIsFocused() && addField.text !== '');
  // A single-line input would turn the line breaks of a pasted list into spaces.
  return (
    <TextField
      multiline
      rows={Math.min(MAX_ROW_COUNT, addField.text.split('\n').length)}
      submitBehavior={addField.text === '' ? 'blurAndSubmit' : 'submit'}
      returnKeyType="done"
      icon="add"
      label={t('list.addField')}
      inputStyle={styles.input}
      value={addField.text}
      onChangeText={addField.changeText}
      onSubmitEditing={addField.submit}
    />
  );
}

const styles = StyleSheet.create({ input: { paddingTop: 14, paddingBottom: 14 } });
