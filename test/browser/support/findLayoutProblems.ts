/** Runs inside the page, so it must not reference anything outside its own body. */
export function findLayoutProblems() {
  const MIN_TEXT_SIZE = 20;
  const MIN_TARGET_SIZE = 56;
  const TOLERANCE = 1;
  const CONTROL_SELECTOR = 'button, input, textarea, [role=button], [role=radio], [role=switch]';
  const root =
    [...document.querySelectorAll('[aria-modal]')].at(-1) ??
    [...document.querySelectorAll('main')].find((main) => main.checkVisibility());
  const problems = [];

  function listAncestors(element) {
    return element ? [element, ...listAncestors(element.parentElement)] : [];
  }

  function isScroller(element) {
    return /auto|scroll/.test(getComputedStyle(element).overflowY);
  }

  function createRange(node, start = 0, end = node.length) {
    const range = document.createRange();
    range.setStart(node, start);
    range.setEnd(node, end);
    return range;
  }

  function isClipped(rect, element) {
    // A line box is taller than its glyphs.
    const leading = rect.height * 0.15;
    let isInsideScroller = false;
    return listAncestors(element).some((ancestor) => {
      isInsideScroller ||= isScroller(ancestor);
      const { overflowX, borderLeftWidth } = getComputedStyle(ancestor);
      if (overflowX === 'visible' && borderLeftWidth === '0px') return false;
      const box = ancestor.getBoundingClientRect();
      if (rect.left < box.left - TOLERANCE || rect.right > box.right + TOLERANCE) return true;
      return (
        !isInsideScroller && (rect.top + leading < box.top || rect.bottom - leading > box.bottom)
      );
    });
  }

  function checkText(node) {
    const element = node.parentElement;
    if (!node.data.trim() || !element.checkVisibility()) return;
    const style = getComputedStyle(element);
    if (parseFloat(style.fontSize) < MIN_TEXT_SIZE) problems.push(`Small text: ${node.data}`);
    if (style.textOverflow === 'ellipsis') problems.push(`Ellipsis: ${node.data}`);
    // A line may break after a hyphen, and between ideographs.
    for (const { 0: word, index } of node.data.matchAll(/[^\s\p{sc=Han}-]+/gu)) {
      const range = createRange(node, index, index + word.length);
      const lineTops = new Set([...range.getClientRects()].map((rect) => Math.round(rect.top)));
      if (lineTops.size > 1) problems.push(`Broken word: ${word}`);
      if (isClipped(range.getBoundingClientRect(), element)) problems.push(`Clipped text: ${word}`);
    }
  }

  function getVisibleRect(element) {
    const boxes = [element, ...listAncestors(element).filter(isScroller)].map((item) =>
      item.getBoundingClientRect(),
    );
    const top = Math.max(...boxes.map((box) => box.top));
    const bottom = Math.min(...boxes.map((box) => box.bottom));
    return { left: boxes[0].left, right: boxes[0].right, top, bottom };
  }

  function isOverlapping(first, second) {
    const width = Math.min(first.right, second.right) - Math.max(first.left, second.left);
    const height = Math.min(first.bottom, second.bottom) - Math.max(first.top, second.top);
    return width > TOLERANCE && height > TOLERANCE;
  }

  /** A list may scroll under its sticky header, and any control but a key past its scroller's edge. */
  function isCovered(control, visibleRect) {
    const scrollers = listAncestors(control).filter(isScroller);
    const { left, right, top, bottom } = visibleRect;
    const heightInView = Math.min(bottom, innerHeight) - Math.max(top, 0);
    const mustBeWhole = scrollers.length === 0 || control.closest('[data-testid=keypad]');
    if (heightInView < control.getBoundingClientRect().height - TOLERANCE)
      return Boolean(mustBeWhole);
    if (control.ariaDisabled === 'true' || scrollers.some((scroller) => scroller.scrollTop > 0))
      return false;
    const [centerX, centerY] = [(left + right) / 2, (top + bottom) / 2];
    const edgePoints = [
      [left + 3, centerY],
      [right - 3, centerY],
      [centerX, top + 3],
      [centerX, bottom - 3],
    ];
    return edgePoints.some((point) => {
      const topElement = document
        .elementsFromPoint(...point)
        .find((element) => element.dataset.testid !== 'double-tap-guard');
      return !control.contains(topElement);
    });
  }

  const walker = document.createTreeWalker(root, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) checkText(walker.currentNode);

  const controls = [...root.querySelectorAll(CONTROL_SELECTOR)].filter((control) =>
    control.checkVisibility(),
  );
  const visibleRects = controls.map(getVisibleRect);
  controls.forEach((control, index) => {
    const { width, height } = control.getBoundingClientRect();
    if (Math.min(width, height) < MIN_TARGET_SIZE - 0.01)
      problems.push(`Small target: ${control.ariaLabel}`);
    if (isCovered(control, visibleRects[index]))
      problems.push(`Covered control: ${control.ariaLabel}`);
    if (visibleRects.slice(0, index).some((rect) => isOverlapping(rect, visibleRects[index]))) {
      problems.push(`Overlapping control: ${control.ariaLabel}`);
    }
  });
  return [...new Set(problems)];
}
