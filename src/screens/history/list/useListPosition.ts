import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { useAppearance } from '../../../context/appearance';
import type { SectionedItems } from '../../../presentation/historyItems';
import { SectionGeometry, type Alignment } from './sectionGeometry';

/** Each new object scrolls the list once, as soon as the list has an item with `key`. */
export interface ScrollRequest {
  key: string;
  alignment: Alignment;
}

export interface ListPositionOptions<Item> extends SectionedItems<Item> {
  getKey: (item: Item) => string;
  scrollRequest: ScrollRequest | undefined;
}

interface ListPosition<Item> {
  listRef: RefObject<FlashListRef<Item> | null>;
  /** Undefined until the first header has scrolled out of view. */
  pinnedHeader: Item | undefined;
  /** Must run after each scroll event and each layout pass of the list. */
  updatePosition: () => void;
  setPinnedHeight: (height: number) => void;
}

// Outlives a list, so that a remounted list does not repeat a request.
const handledRequests = new WeakSet<ScrollRequest>();

/**
 * FlashList estimates the items that it has not measured, so an offset means another item after
 * a rotation or a change of text size. This tracks the top item by key, and scrolls back to it.
 */
export function useListPosition<Item>(options: ListPositionOptions<Item>): ListPosition<Item> {
  const { items, headerIndices, getKey, scrollRequest } = options;
  const { textScale, fullWidth } = useAppearance();
  const [pinnedHeader, setPinnedHeader] = useState<Item>();
  const listRef = useRef<FlashListRef<Item>>(null);
  const anchorRef = useRef<{ key: string; layoutKey: string }>(undefined);
  const activeScrollRef = useRef<{ index: number; alignment: Alignment; offset: number }>(
    undefined,
  );
  const pinnedHeightRef = useRef(0);

  const updatePosition = useCallback(() => {
    const list = listRef.current;
    if (!list) return;
    const geometry = new SectionGeometry(list, headerIndices, pinnedHeightRef.current);
    // A rotation changes the measured width and the window's metrics in either order.
    const layoutKey = [list.getWindowSize().width, fullWidth, textScale].join();

    const startScroll = ({ key, alignment }: ScrollRequest): boolean => {
      const index = items.findIndex((item) => getKey(item) === key);
      if (index === -1) return false;
      anchorRef.current = { key, layoutKey };
      const scroll = { index, alignment, offset: geometry.getScrollOffset(index, alignment) };
      const isAligned = scroll.offset === list.getAbsoluteLastScrollOffset();
      if (isAligned || (alignment === 'visible' && geometry.isFullyVisible(index))) return true;
      activeScrollRef.current = scroll;
      const viewOffset = geometry.getViewOffset(index, alignment);
      void list.scrollToIndex({ index, viewOffset, animated: false }).then(() => {
        if (activeScrollRef.current === scroll) activeScrollRef.current = undefined;
      });
      return true;
    };

    if (scrollRequest && !handledRequests.has(scrollRequest)) {
      const isStarted = startScroll(scrollRequest);
      if (isStarted) handledRequests.add(scrollRequest);
    }
    if (anchorRef.current && anchorRef.current.layoutKey !== layoutKey) {
      startScroll({ key: anchorRef.current.key, alignment: 'top' });
    }

    // FlashList suspends its offset correction during scrollToIndex, yet measuring moves the item.
    const activeScroll = activeScrollRef.current;
    if (activeScroll) {
      const offset = geometry.getScrollOffset(activeScroll.index, activeScroll.alignment);
      if (offset !== activeScroll.offset) list.scrollToOffset({ offset, animated: false });
      activeScroll.offset = offset;
    }

    const topIndex = geometry.findTopIndex();
    const topItem = items[topIndex];
    if (!activeScroll)
      anchorRef.current = topItem ? { key: getKey(topItem), layoutKey } : undefined;
    const isScrolled = geometry.getViewportTop() > 0;
    setPinnedHeader(isScrolled ? items[geometry.findHeaderIndex(topIndex)] : undefined);
  }, [items, headerIndices, getKey, scrollRequest, fullWidth, textScale]);

  const setPinnedHeight = (height: number): void => {
    pinnedHeightRef.current = height;
    updatePosition();
  };
  return { listRef, pinnedHeader, updatePosition, setPinnedHeight };
}
