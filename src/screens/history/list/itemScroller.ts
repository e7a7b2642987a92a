import type { FlashListRef } from '@shopify/flash-list';
import type { Alignment, SectionGeometry } from './sectionGeometry';

// No scroll event follows if the list is covered by another screen, or cannot scroll further.
const SCROLL_EVENT_TIMEOUT_MS = 100;

type ScrollableList = Pick<FlashListRef<unknown>, 'scrollToOffset' | 'scrollToIndex'>;

interface ActiveScroll {
  index: number;
  alignment: Alignment;
  offset: number;
}

/** Scrolls to an item whose offset is an estimate until the items around it are measured. */
export class ItemScroller {
  private activeScroll: ActiveScroll | undefined;
  private resolveScrollEvent: (() => void) | undefined;

  get isScrolling(): boolean {
    return this.activeScroll !== undefined;
  }

  get targetIndex(): number | undefined {
    return this.activeScroll?.index;
  }

  async scrollToItem(
    list: ScrollableList,
    geometry: SectionGeometry,
    index: number,
    alignment: Alignment,
  ): Promise<void> {
    const scroll = { index, alignment, offset: geometry.getScrollOffset(index, alignment) };
    this.activeScroll = scroll;
    // From a distance, scrollToIndex also renders the two screens before the item.
    await new Promise<void>((resolve) => {
      this.resolveScrollEvent = resolve;
      setTimeout(resolve, SCROLL_EVENT_TIMEOUT_MS);
      list.scrollToOffset({ offset: scroll.offset, animated: false });
    });
    if (this.activeScroll !== scroll) return;
    const viewOffset = geometry.getViewOffset(index, alignment);
    await list.scrollToIndex({ index, viewOffset, animated: false });
    if (this.activeScroll === scroll) this.activeScroll = undefined;
  }

  handleScrollEvent(): void {
    this.resolveScrollEvent?.();
  }

  /** FlashList suspends its offset correction during scrollToIndex, yet measuring moves the item. */
  correctOffset(list: ScrollableList, geometry: SectionGeometry): void {
    const scroll = this.activeScroll;
    if (!scroll) return;
    const offset = geometry.getScrollOffset(scroll.index, scroll.alignment);
    if (offset !== scroll.offset) list.scrollToOffset({ offset, animated: false });
    scroll.offset = offset;
  }
}
