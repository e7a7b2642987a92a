import { sum } from 'd3-array';
import { escape } from 'html-escaper';
import {
  BLOCK_GAP,
  BOLD_WIDTH_FACTOR,
  FONT_SIZE,
  HEADING_FONT_SIZE,
  LINE_HEIGHT,
  SMALL_FONT_SIZE,
  type Block,
} from './pageLayout';
import { estimateLineCount, estimatePrintWidth } from './textMetrics';

export function stackBlocks(blocks: Block[]): Block {
  return {
    height: sum(blocks, (block) => block.height),
    renderHtml: () => blocks.map((block) => block.renderHtml()).join(''),
  };
}

export function createParagraph(text: string, width: number, className = ''): Block {
  return {
    height: estimateLineCount(text, width, FONT_SIZE * BOLD_WIDTH_FACTOR) * LINE_HEIGHT,
    renderHtml: () => `<p class="${className}">${escape(text)}</p>`,
  };
}

/** `legend` is beside `title` where both fit on one line, and below it otherwise. */
export function createHeading(title: string, legend: string, width: number): Block {
  const titleFontSize = HEADING_FONT_SIZE * BOLD_WIDTH_FACTOR;
  const titleWidth = estimatePrintWidth(title, titleFontSize);
  const fitsOneLine = titleWidth + BLOCK_GAP + estimatePrintWidth(legend, SMALL_FONT_SIZE) <= width;
  const wrappedLineCount =
    estimateLineCount(title, width, titleFontSize) +
    estimateLineCount(legend, width, SMALL_FONT_SIZE);
  return {
    height: (fitsOneLine ? 1 : wrappedLineCount) * LINE_HEIGHT,
    renderHtml: () =>
      `<div class="spread"><h2>${escape(title)}</h2><p class="legend">${escape(legend)}</p></div>`,
  };
}
