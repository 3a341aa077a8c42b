import { useCallback, useState } from 'react';
import { useSelector } from 'react-redux';
import { Screen } from '../../components/Screen.js';
import { selectItemCount } from '../../store/listSelectors.js';
import { AddField } from './AddField.js';
import { EmptyList } from './EmptyList.js';
import { ItemList } from './ItemList.js';
import { ItemSheet } from './ItemSheet.js';
import { ListFooter } from './ListFooter.js';
import { ListHeader } from './ListHeader.js';
import { Suggestions } from './Suggestions.js';
import { useAddField } from './useAddField.js';

export function ListScreen() {
  const hasItems = useSelector((state) => selectItemCount(state) > 0);
  const addField = useAddField();
  const [openItemId, setOpenItemId] = useState(null);
  const closeItem = useCallback(() => setOpenItemId(null), []);
  const isTyping = addField.text.trim() !== '';

  return (
    <Screen>
      <ListHeader>
        <AddField addField={addField} />
      </ListHeader>
      {isTyping && <Suggestions addField={addField} />}
      {!isTyping && !hasItems && <EmptyList />}
      {!isTyping && hasItems && (
        <>
          <ItemList onOpenItem={setOpenItemId} />
          <ListFooter />
        </>
      )}
      {openItemId !== null && <ItemSheet id={openItemId} onClose={closeItem} />}
    </Screen>
  );
}
