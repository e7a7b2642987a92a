import { yieldToEventLoop } from '../yieldToEventLoop';

const MAX_BLOCKING_MS = 30;
const ITEMS_PER_CLOCK_CHECK = 100;

/** Lets rendering and input run during a long loop. */
export async function forEachWithYield<Item>(
  items: readonly Item[],
  visitItem: (item: Item, index: number) => void,
): Promise<void> {
  let lastYieldMs = performance.now();
  for (const [index, item] of items.entries()) {
    visitItem(item, index);
    if (index % ITEMS_PER_CLOCK_CHECK === 0 && performance.now() - lastYieldMs > MAX_BLOCKING_MS) {
      await yieldToEventLoop();
      lastYieldMs = performance.now();
    }
  }
}
