import type { FlashListRef } from '@shopify/flash-list';
import { useCallback, useRef, useState, type RefObject } from 'react';
import { useAppearance } from '../../../context/appearance';
import type { SectionedItems } from '../../../presentation/historyItems';
import { ItemScroller } from './itemScroller';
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
  /** Must run after each layout pass of the list. */
  updatePosition: () => void;
  handleScroll: () => void;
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
  const [scroller] = useState(() => new ItemScroller());
  const pinnedHeightRef = useRef(0);

  const updatePosition = useCallback(() => {
    const list = listRef.current;
    if (!list) return;
    const geometry = new SectionGeometry(list, headerIndices, () => pinnedHeightRef.current);
    // A rotation changes the measured width and the window's metrics in either order.
    const layoutKey = [list.getWindowSize().width, fullWidth, textScale].join();

    const startScroll = ({ key, alignment }: ScrollRequest): boolean => {
      const index = items.findIndex((item) => getKey(item) === key);
      if (index === -1) return false;
      anchorRef.current = { key, layoutKey };
      if (!geometry.isAligned(index, alignment)) {
        void scroller.scrollToItem(list, geometry, index, alignment);
      }
      return true;
    };

    if (scrollRequest && !handledRequests.has(scrollRequest)) {
      const isStarted = startScroll(scrollRequest);
      if (isStarted) handledRequests.add(scrollRequest);
    }
    const anchor = anchorRef.current;
    // FlashList does not compensate for items that a sync inserts during a scroll.
    const targetItem = scroller.targetIndex === undefined ? undefined : items[scroller.targetIndex];
    const hasTargetMoved = targetItem !== undefined && getKey(targetItem) !== anchor?.key;
    if (anchor && (anchor.layoutKey !== layoutKey || hasTargetMoved)) {
      startScroll({ key: anchor.key, alignment: 'top' });
    }

    scroller.correctOffset(list, geometry);

    const topIndex = geometry.findTopIndex();
    const topItem = items[topIndex];
    if (!scroller.isScrolling) {
      anchorRef.current = topItem ? { key: getKey(topItem), layoutKey } : undefined;
    }
    const isScrolled = geometry.getViewportTop() > 0;
    setPinnedHeader(isScrolled ? items[geometry.findHeaderIndex(topIndex)] : undefined);
  }, [items, headerIndices, getKey, scrollRequest, scroller, fullWidth, textScale]);

  const handleScroll = (): void => {
    scroller.handleScrollEvent();
    updatePosition();
  };
  const setPinnedHeight = (height: number): void => {
    pinnedHeightRef.current = height;
    updatePosition();
  };
  return { listRef, pinnedHeader, updatePosition, handleScroll, setPinnedHeight };
}
