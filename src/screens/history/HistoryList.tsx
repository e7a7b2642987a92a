import { FlashList, type FlashListRef, type ListRenderItem } from '@shopify/flash-list';
import { memo, useCallback, type ReactElement, type Ref } from 'react';
import { View } from 'react-native';
import { layout } from '../../components/layoutStyles';
import { useAppearance } from '../../context/appearance';
import { isDayHeader, type HistoryItem, type HistoryItems } from '../../presentation/historyItems';
import { DayHeader } from './DayHeader';
import { ReadingRow } from './ReadingRow';

interface HistoryListProps extends HistoryItems {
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
  const { items, headerIndices, isFiltered, header, listRef } = props;
  const { isStacked } = useAppearance();
  const renderItem = useCallback<ListRenderItem<HistoryItem>>(
    ({ item, index, target }) =>
      isDayHeader(item) ? (
        <DayHeader
          dayStartMs={item.dayStartMs}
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
    [items, isFiltered],
  );
  return (
    <View testID="history-list" style={layout.fill}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={renderItem}
        keyExtractor={getItemKey}
        getItemType={getItemType}
        ListHeaderComponent={header}
        // With large text a header is three lines high, and would cover half of the list.
        stickyHeaderIndices={isStacked ? undefined : headerIndices}
      />
    </View>
  );
});
