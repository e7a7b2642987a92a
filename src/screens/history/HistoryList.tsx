import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, useState, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/layoutStyles';
import type { Timeline } from '../../domain/timeline';
import { isDayHeader, type HistoryItem, type HistoryItems } from '../../presentation/historyItems';
import { DayHeader } from './DayHeader';
import { ReadingRow } from './ReadingRow';

const TOP_OFFSET_LIMIT = 40;
// About three rows on each side of the viewport. A month jump renders them several times.
const DRAW_DISTANCE = 250;

interface HistoryListProps extends HistoryItems {
  timeline: Timeline;
  isFiltered: boolean;
  header: ReactElement;
  listRef: Ref<FlashListRef<HistoryItem>>;
}

function getItemKey(item: HistoryItem): string {
  return isDayHeader(item) ? String(item.dayStartMs) : item.id;
}

function getItemType(item: HistoryItem): string {
  return isDayHeader(item) ? 'header' : 'row';
}

function isDayBoundary(item: HistoryItem | undefined): boolean {
  return item === undefined || isDayHeader(item);
}

export const HistoryList = memo(function HistoryList(props: HistoryListProps): ReactElement {
  const { items, headerIndices, timeline, isFiltered, header, listRef } = props;
  // FlashList keeps the visible rows in place, which would hide a new day above them. Remounting
  // shows that day, unless the user has scrolled away from the top.
  const firstKey = items[0] && getItemKey(items[0]);
  const [mountKey, setMountKey] = useState(firstKey);
  const [isAtTop, setIsAtTop] = useState(true);
  if (isAtTop && mountKey !== firstKey) setMountKey(firstKey);

  const renderItem = useCallback<ListRenderItem<HistoryItem>>(
    ({ item, index, target }) =>
      isDayHeader(item) ? (
        <DayHeader
          dayStartMs={item.dayStartMs}
          timeline={timeline}
          isFiltered={isFiltered}
          isStickyCopy={target === 'StickyHeader'}
        />
      ) : (
        <ReadingRow
          reading={item}
          isFirstOfDay={isDayBoundary(items[index - 1])}
          isLastOfDay={isDayBoundary(items[index + 1])}
        />
      ),
    [items, timeline, isFiltered],
  );
  return (
    <View testID="history-list" style={layout.fill}>
      <FlashList
        key={mountKey}
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        drawDistance={DRAW_DISTANCE}
        ListHeaderComponent={header}
        // With no row to focus, a keyboard needs the list itself to scroll its header.
        tabIndex={items.length === 0 ? 0 : undefined}
        onScroll={({ nativeEvent }) => setIsAtTop(nativeEvent.contentOffset.y < TOP_OFFSET_LIMIT)}
        stickyHeaderIndices={headerIndices}
      />
    </View>
  );
});
