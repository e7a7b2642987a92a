import { max, sum } from 'd3-array';
import { escape } from 'html-escaper';
import {
  BOLD_WIDTH_FACTOR,
  CELL_PADDING,
  FONT_SIZE,
  HEADING_GAP,
  LINE_HEIGHT,
  RULE_WIDTH,
  TABLE_HEAD_FONT_SIZE,
  type Block,
} from './pageLayout';
import { stackBlocks } from './textBlocks';
import { estimateLineCount, estimatePrintWidth } from './textMetrics';

const TITLE_SIZE = TABLE_HEAD_FONT_SIZE * BOLD_WIDTH_FACTOR;

export interface Column {
  title: string;
  width: number;
  /** `shrinkColumns` keeps at least this width. */
  minWidth?: number;
}

export interface Table {
  /** Also the table's CSS class. */
  name: 'timings' | 'lows' | 'grid' | 'readings';
  /** `heading` and `head` repeat on every page that the table spans. */
  heading?: Block;
  head: Block;
  columns: Column[];
  rows: Block[];
}

/** Returns the width at which neither `title` nor any of `texts` wraps. */
export function measureColumn(title: string, texts: string[]): number {
  const textWidth = max(texts, (text) => estimatePrintWidth(text)) ?? 0;
  const contentWidth = Math.max(textWidth, estimatePrintWidth(title, TITLE_SIZE));
  // The extra point absorbs floating-point error in `estimateLineCount`.
  return contentWidth + 1 + 2 * CELL_PADDING.horizontal;
}

/** Returns the width at which `title` and `texts` wrap without breaking a word. */
export function measureMinColumn(title: string, texts: string[]): number {
  const words = texts.flatMap((text) => text.split(' '));
  return Math.max(...title.split(' ').map((titleWord) => measureColumn(titleWord, words)));
}

/** Narrows the widest columns, whose text then wraps, until the total is at most `maxWidth`. */
export function shrinkColumns<T extends Column>(columns: T[], maxWidth: number): T[] {
  let widthLimit = Math.ceil(max(columns, (column) => column.width) ?? 0);
  const getWidth = ({ width, minWidth = 0 }: Column): number =>
    Math.max(minWidth, Math.min(width, widthLimit));
  while (widthLimit > 0 && sum(columns, getWidth) > maxWidth) widthLimit -= 1;
  return columns.map((column) => ({ ...column, width: getWidth(column) }));
}

/** Returns columns whose widths add up to exactly `totalWidth`. */
export function fitColumns<T extends Column>(columns: T[], totalWidth: number): T[] {
  const shrunkColumns = shrinkColumns(columns, totalWidth);
  const scale = totalWidth / sum(shrunkColumns, (column) => column.width);
  return shrunkColumns.map((column) => ({ ...column, width: column.width * scale }));
}

export function countCellLines(text: string, columnWidth: number, fontSize = FONT_SIZE): number {
  return estimateLineCount(text, columnWidth - 2 * CELL_PADDING.horizontal, fontSize);
}

export function countTitleLines({ title, width }: Column): number {
  return countCellLines(title, width, TITLE_SIZE);
}

export function getRowHeight(lineCount: number): number {
  return lineCount * LINE_HEIGHT + 2 * CELL_PADDING.vertical + RULE_WIDTH;
}

export function createTableHead(columns: Column[]): Block {
  return {
    height: getRowHeight(Math.max(...columns.map(countTitleLines))),
    renderHtml: () =>
      `<tr>${columns.map(({ title }) => `<th>${escape(title)}</th>`).join('')}</tr>`,
  };
}

export function toTableBlock({ name, heading, head, columns, rows }: Table): Block {
  const body = stackBlocks(rows);
  const renderHtml = (): string => {
    const columnTags = columns.map(({ width }) => `<col style="width:${width.toFixed(1)}pt">`);
    return `<div>${heading?.renderHtml() ?? ''}<table class="${name}">
      <colgroup>${columnTags.join('')}</colgroup>
      <thead>${head.renderHtml()}</thead>
      <tbody>${body.renderHtml()}</tbody>
    </table></div>`;
  };
  const headingHeight = heading ? heading.height + HEADING_GAP : 0;
  return { height: headingHeight + head.height + body.height, renderHtml };
}
