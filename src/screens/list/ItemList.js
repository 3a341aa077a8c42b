import { createSelector } from '@reduxjs/toolkit';
import { memo, useEffect, useRef, useState } from 'react';
import { shallowEqual, useSelector } from 'react-redux';
import { CardSegment } from '../../components/Card.js';
import { ScreenList } from '../../components/CardList.js';
import { selectLastAddition, selectListSections } from '../../store/listSelectors.js';
import { CategoryHeading } from './CategoryHeading.js';
import { ItemRow } from './ItemRow.js';
import { ListToolbar } from './ListToolbar.js';

/** Rows carry ids and not items, so that editing an item re-renders that row and not the list. */
const selectRows = createSelector([selectListSections], (sections) =>
  sections.flatMap(({ category, listItems }) => [
    ...(category === null ? [] : [{ type: 'heading', key: category, count: listItems.length }]),
    ...listItems.map(({ id }, index) => ({
      type: 'item',
      key: id,
      isFirst: index === 0,
      isLast: index === listItems.length - 1,
    })),
  ]),
);

function areRowsEqual(first, second) {
  return (
    first.length === second.length && first.every((row, index) => shallowEqual(row, second[index]))
  );
}

// The list unmounts while the add field shows suggestions, so this outlives the component.
const revealedAdditions = new WeakSet();

/** Scrolls to each newly added item, which may have landed in a category far down the list. */
function useRevealAddition(listRef, rows, isLoaded) {
  const addition = useSelector(selectLastAddition);
  useEffect(() => {
    const index = rows.findIndex((row) => row.key === addition?.id);
    if (isLoaded && index >= 0 && !revealedAdditions.has(addition)) {
      revealedAdditions.add(addition);
      const { startIndex, endIndex } = listRef.current.computeVisibleIndices();
      if (index < startIndex || index >= endIndex) {
        listRef.current.scrollToIndex({ index, viewPosition: 0.5 });
      }
    }
  }, [addition, isLoaded, listRef, rows]);
}

export const ItemList = memo(function ItemList({ onOpenItem }) {
  const rows = useSelector(selectRows, areRowsEqual);
  const listRef = useRef(null);
  const [isLoaded, setIsLoaded] = useState(false);
  useRevealAddition(listRef, rows, isLoaded);

  return (
    <ScreenList
      ref={listRef}
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      ListHeaderComponent={ListToolbar}
      onLoad={() => setIsLoaded(true)}
      renderItem={({ item: row, index }) =>
        row.type === 'heading' ? (
          <CategoryHeading category={row.key} count={row.count} isFirst={index === 0} />
        ) : (
          <CardSegment isFirst={row.isFirst} isLast={row.isLast}>
            <ItemRow id={row.key} onOpen={onOpenItem} />
          </CardSegment>
        )
      }
    />
  );
});
