import { useMemo, useState } from 'react';
import { useDispatch } from 'react-redux';
import { hasLineBreak, parseListText } from '../../../core/listText.js';
import { addItems } from '../../store/listThunks.js';
import { showToast } from '../../store/toastSlice.js';

/**
 * The add field's `text`, read as `entries` or as an `error`. Pasted lines are added at once.
 * Text that is refused stays in the field.
 */
export function useAddField() {
  const dispatch = useDispatch();
  const [text, setText] = useState('');
  const { entries = [], error } = useMemo(() => parseListText(text), [text]);

  function addEntries(newEntries) {
    if (newEntries.length > 0) {
      dispatch(addItems(newEntries));
    }
    if (newEntries.length > 1) {
      dispatch(showToast({ messageKey: 'list.itemsAdded', values: { count: newEntries.length } }));
    }
    setText('');
  }

  function changeText(nextText) {
    // While refused lines are being corrected, each keystroke must not count as a paste.
    const isPaste = hasLineBreak(nextText) && !hasLineBreak(text);
    const pastedEntries = isPaste && parseListText(nextText).entries;
    if (pastedEntries) {
      addEntries(pastedEntries);
    } else {
      setText(nextText);
    }
  }

  return {
    text,
    entries,
    error,
    changeText,
    submit: () => !error && addEntries(entries),
    clear: () => setText(''),
  };
}
