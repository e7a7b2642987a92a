import type { ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useState, type ReactElement, type Ref } from 'react';
import { isFilterActive, type ReadingFilter } from '../../domain/readingFilter';
import type { Timeline } from '../../domain/timeline';
import { useAppearance } from '../../context/appearance';
import { isDayHeader, type HistoryItem } from '../../presentation/historyItems';
import { DayHeader } from './DayHeader';
import { HistoryListHeader } from './HistoryListHeader';
import { SectionedList, type SectionedListHandle } from './list/SectionedList';
import type { ScrollRequest } from './list/useListPosition';
import { ReadingRow, type RowHighlight } from './ReadingRow';
import { useHistoryItems } from './useHistoryItems';
import { useHistoryLayout } from './useHistoryLayout';

const TOP_OFFSET_LIMIT = 40;

interface HistoryListProps {
  timeline: Timeline;
  filter: ReadingFilter;
  /** The readings of `timeline` that match `filter`. */
  matches: Timeline;
  highlightedId: string | undefined;
  highlight: RowHighlight;
  /** Its key is the id of a reading. */
  scrollRequest: ScrollRequest | undefined;
  onPressReading: (id: string) => void;
  listRef: Ref<SectionedListHandle<HistoryItem>>;
}

function getItemKey(item: HistoryItem): string {
  return isDayHeader(item) ? String(item.dayStartMs) : item.id;
}

function isDayBoundary(item: HistoryItem | undefined): boolean {
  return item === undefined || isDayHeader(item);
}

export const HistoryList = memo(function HistoryList(props: HistoryListProps): ReactElement {
  const {
    timeline,
    filter,
    matches,
    highlightedId,
    highlight,
    scrollRequest,
    onPressReading,
    listRef,
  } = props;
  const { isWide } = useAppearance();
  const { listWidth } = useHistoryLayout();
  const { items, headerIndices } = useHistoryItems(matches);
  const isFiltered = isFilterActive(filter);
  const showsNotes = isFiltered || isWide;

  // FlashList keeps the visible rows in place, which would hide a new day above them. Remounting
  // shows that day, so the list's key follows the first item until the user scrolls away.
  const [frozenListKey, setFrozenListKey] = useState<string>();
  const listKey = frozenListKey ?? (items[0] && getItemKey(items[0]));

  // FlashList estimates heights by type.
  const getItemType = useCallback(
    (item: HistoryItem) => {
      if (isDayHeader(item)) return 'header';
      return showsNotes && item.note ? 'rowWithNote' : 'row';
    },
    [showsNotes],
  );
  const renderItem = useCallback<ListRenderItem<HistoryItem>>(
    ({ item, index }) =>
      isDayHeader(item) ? (
        <DayHeader dayStartMs={item.dayStartMs} timeline={timeline} isFiltered={isFiltered} />
      ) : (
        <ReadingRow
          reading={item}
          width={listWidth}
          isFirstOfDay={isDayBoundary(items[index - 1])}
          isLastOfDay={isDayBoundary(items[index + 1])}
          onPress={onPressReading}
          showsNote={showsNotes}
          query={filter.query}
          highlight={item.id === highlightedId ? highlight : undefined}
        />
      ),
    [
      items,
      timeline,
      isFiltered,
      listWidth,
      onPressReading,
      showsNotes,
      filter.query,
      highlightedId,
      highlight,
    ],
  );
  return (
    <SectionedList
      key={listKey}
      ref={listRef}
      testID="history-list"
      items={items}
      headerIndices={headerIndices}
      getKey={getItemKey}
      getItemType={getItemType}
      renderItem={renderItem}
      renderPinnedHeader={(item) =>
        isDayHeader(item) && (
          <DayHeader
            isPinned
            dayStartMs={item.dayStartMs}
            timeline={timeline}
            isFiltered={isFiltered}
          />
        )
      }
      ListHeaderComponent={<HistoryListHeader filter={filter} matches={matches} />}
      scrollRequest={scrollRequest}
      onScrollOffsetChange={(offset) =>
        setFrozenListKey(offset < TOP_OFFSET_LIMIT ? undefined : listKey)
      }
    />
  );
});
