import { sort } from 'd3-array';

const DEBOUNCE_MS = 150;
const ROW_SELECTOR = '[data-testid=reading-row], [data-testid=month-row], [data-testid=report-row]';

function sortCells(container: Element): void {
  const cells = Array.from(container.querySelectorAll<HTMLElement>(':scope > div'));
  const sortedCells = sort(cells, (cell) => cell.offsetTop);
  if (sortedCells.every((cell, index) => cell === cells[index])) return;
  // Moving an element blurs it, so the others move around the focused one.
  const fixedIndex = Math.max(
    0,
    sortedCells.findIndex((cell) => cell.matches(':focus-within')),
  );
  sortedCells[fixedIndex]?.before(...sortedCells.slice(0, fixedIndex));
  sortedCells[fixedIndex]?.after(...sortedCells.slice(fixedIndex + 1));
}

function sortAllLists(): void {
  document.querySelectorAll(`div:has(> div > :is(${ROW_SELECTOR}))`).forEach(sortCells);
}

/**
 * FlashList recycles cells out of order. Phone screen readers follow screen position, but a
 * browser's screen reader and Tab key follow the DOM.
 */
export function keepListsInVisualOrder(): void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  new MutationObserver(() => {
    clearTimeout(timer);
    timer = setTimeout(sortAllLists, DEBOUNCE_MS);
  }).observe(document.body, { subtree: true, childList: true, attributeFilter: ['aria-label'] });
}
