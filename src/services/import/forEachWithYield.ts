import { yieldToEventLoop } from '../yieldToEventLoop';

const ITEMS_PER_YIELD = 2000;

/** Lets rendering and input run during a long loop. */
export async function forEachWithYield<Item>(
  items: readonly Item[],
  visitItem: (item: Item) => void,
): Promise<void> {
  for (let startIndex = 0; startIndex < items.length; startIndex += ITEMS_PER_YIELD) {
    if (startIndex > 0) await yieldToEventLoop();
    for (const item of items.slice(startIndex, startIndex + ITEMS_PER_YIELD)) visitItem(item);
  }
}
