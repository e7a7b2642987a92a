import type { FlashListRef } from '@shopify/flash-list';
import { bisectRight } from 'd3-array';

// Scroll offsets are rounded to pixels.
const ROUNDING_TOLERANCE = 1;
const EMPTY_LAYOUT = { y: 0, height: 0 };

/** `top` puts an item first. `visible` scrolls only if the item is not in full view. */
export type Alignment = 'top' | 'visible';

type ListMeasurements = Pick<
  FlashListRef<unknown>,
  | 'getLayout'
  | 'getWindowSize'
  | 'getFirstItemOffset'
  | 'getFirstVisibleIndex'
  | 'getAbsoluteLastScrollOffset'
>;

/** Positions in a list whose top edge is covered by the header of the current section. */
export class SectionGeometry {
  constructor(
    private readonly list: ListMeasurements,
    private readonly headerIndices: readonly number[],
    private readonly getPinnedHeight: () => number,
  ) {}

  /** The position of the viewport among the items. It is negative while the list header shows. */
  getViewportTop(): number {
    return this.list.getAbsoluteLastScrollOffset() - this.list.getFirstItemOffset();
  }

  findHeaderIndex(index: number): number {
    return this.headerIndices[bisectRight(this.headerIndices, index) - 1] ?? 0;
  }

  /** Returns the first item in view. A header takes over once it is half under the pinned one. */
  findTopIndex(): number {
    const index = Math.max(0, this.list.getFirstVisibleIndex());
    const nextIndex = index + 1;
    const nextLayout = this.list.getLayout(nextIndex);
    if (!nextLayout) return index;
    const isNextHeader = this.findHeaderIndex(nextIndex) === nextIndex;
    const coveredHeight = isNextHeader ? nextLayout.height / 2 : this.getHeaderHeight(index);
    const nextTop = nextLayout.y - this.getViewportTop();
    return nextTop <= coveredHeight + ROUNDING_TOLERANCE ? nextIndex : index;
  }

  /** The `viewOffset` that shows item `index` first, below its section's header. */
  getViewOffset(index: number, alignment: Alignment): number {
    const headerHeight = this.findHeaderIndex(index) === index ? 0 : this.getHeaderHeight(index);
    const isListStart = index <= 1;
    const leadingHeight = headerHeight + (isListStart ? this.list.getFirstItemOffset() : 0);
    if (alignment === 'top') return -leadingHeight;
    // With large text, the headers alone can push the item out of view.
    const spareHeight = this.list.getWindowSize().height - this.getLayout(index).height;
    return leadingHeight <= spareHeight ? -leadingHeight : -this.getPinnedHeight();
  }

  getScrollOffset(index: number, alignment: Alignment): number {
    const itemOffset = this.list.getFirstItemOffset() + this.getLayout(index).y;
    return itemOffset + this.getViewOffset(index, alignment);
  }

  isAligned(index: number, alignment: Alignment): boolean {
    if (alignment === 'visible') return this.isFullyVisible(index);
    return this.getScrollOffset(index, alignment) === this.list.getAbsoluteLastScrollOffset();
  }

  private isFullyVisible(index: number): boolean {
    const { y, height } = this.getLayout(index);
    const top = y - this.getViewportTop();
    return (
      top + ROUNDING_TOLERANCE >= this.getHeaderHeight(index) &&
      top + height <= this.list.getWindowSize().height
    );
  }

  private getHeaderHeight(index: number): number {
    return this.getLayout(this.findHeaderIndex(index)).height;
  }

  private getLayout(index: number): { y: number; height: number } {
    return this.list.getLayout(index) ?? EMPTY_LAYOUT;
  }
}
