import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useImperativeHandle, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../../../components/layoutStyles';
import { useAppearance } from '../../../context/appearance';
import { useListPosition, type ListPositionOptions } from './useListPosition';

// About three rows on each side of the viewport.
const DRAW_DISTANCE = 250;
// A fling mounts cells ahead of the viewport, and by default FlashList keeps them all.
const MAX_RECYCLED_CELL_COUNT = 8;
// By default the first screen is mounted and measured two cells at a time.
const OVERRIDE_PROPS = { initialDrawBatchSize: 16 };

export interface SectionedListHandle<Item> {
  getHeaderInView: () => Item | undefined;
}

interface SectionedListProps<Item>
  extends
    ListPositionOptions<Item>,
    Pick<FlashListProps<Item>, 'renderItem' | 'getItemType' | 'ListHeaderComponent'> {
  /** Renders the visual copy of a section's header. Screen readers get the one in the list. */
  renderPinnedHeader: (header: Item) => ReactNode;
  onScrollOffsetChange?: (offset: number) => void;
  testID: string;
  ref?: Ref<SectionedListHandle<Item>>;
}

/**
 * A FlashList that keeps its position and pins the current section's header. FlashList's own
 * sticky header follows scroll events only, so it names the wrong section after a layout change.
 */
export function SectionedList<Item>({ ref, ...props }: SectionedListProps<Item>): ReactElement {
  const { items, onScrollOffsetChange } = props;
  const { palette } = useAppearance();
  const { listRef, pinnedHeader, updatePosition, handleScroll, setPinnedHeight } =
    useListPosition(props);
  useImperativeHandle(ref, () => ({ getHeaderInView: () => pinnedHeader ?? items[0] }));
  return (
    <View testID={props.testID} style={layout.fill}>
      <FlashList
        ref={listRef}
        data={items}
        renderItem={props.renderItem}
        keyExtractor={props.getKey}
        getItemType={props.getItemType}
        ListHeaderComponent={props.ListHeaderComponent}
        drawDistance={DRAW_DISTANCE}
        maxItemsInRecyclePool={MAX_RECYCLED_CELL_COUNT}
        overrideProps={OVERRIDE_PROPS}
        // With no row to focus, a keyboard needs the list itself to scroll its header.
        tabIndex={items.length === 0 ? 0 : undefined}
        onCommitLayoutEffect={updatePosition}
        onScroll={({ nativeEvent }) => {
          handleScroll();
          onScrollOffsetChange?.(nativeEvent.contentOffset.y);
        }}
      />
      {pinnedHeader !== undefined && (
        <View
          aria-hidden
          onLayout={({ nativeEvent }) => setPinnedHeight(nativeEvent.layout.height)}
          style={[styles.pinnedHeader, { backgroundColor: palette.page }]}
        >
          {props.renderPinnedHeader(pinnedHeader)}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  pinnedHeader: { position: 'absolute', top: 0, left: 0, right: 0 },
});
