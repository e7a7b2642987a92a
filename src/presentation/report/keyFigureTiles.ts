import { sum } from 'd3-array';
import { escape } from 'html-escaper';
import {
  BLOCK_GAP,
  BOLD_WIDTH_FACTOR,
  FIGURE_FONT_SIZE,
  FIGURE_LINE_HEIGHT,
  FONT_SIZE,
  LINE_HEIGHT,
  RULE_WIDTH,
  TILE_PADDING,
  VALUE_PADDING,
  type Block,
} from './pageLayout';
import type { KeyFigure } from './reportContent';
import { fitColumns } from './tableLayout';
import { estimateLineCount, estimatePrintWidth } from './textMetrics';

const TITLE_SIZE = FONT_SIZE * BOLD_WIDTH_FACTOR;
const HORIZONTAL_INSETS = 2 * (TILE_PADDING.horizontal + RULE_WIDTH);
const VERTICAL_INSETS = 2 * (TILE_PADDING.vertical + RULE_WIDTH);

type Tile = KeyFigure & { width: number };

function measureValue({ value = '' }: KeyFigure): number {
  return estimatePrintWidth(value, FIGURE_FONT_SIZE * BOLD_WIDTH_FACTOR) + VALUE_PADDING;
}

function listCaptions({ caption, secondCaption }: KeyFigure): string[] {
  return secondCaption ? [caption, secondCaption] : [caption];
}

function measureTile(figure: KeyFigure): number {
  const captionWidths = listCaptions(figure).map((caption) => estimatePrintWidth(caption));
  const figureWidth = measureValue(figure) + Math.max(...captionWidths);
  const contentWidth = Math.max(figureWidth, estimatePrintWidth(figure.title, TITLE_SIZE));
  return Math.ceil(contentWidth + HORIZONTAL_INSETS);
}

function estimateTileHeight(tile: Tile): number {
  const contentWidth = tile.width - HORIZONTAL_INSETS;
  const titleLineCount = estimateLineCount(tile.title, contentWidth, TITLE_SIZE);
  const captionLineCount = sum(listCaptions(tile), (caption) =>
    estimateLineCount(caption, contentWidth - measureValue(tile)),
  );
  // The caption's first line is beside the value.
  const lineCount = titleLineCount + captionLineCount - 1;
  return lineCount * LINE_HEIGHT + FIGURE_LINE_HEIGHT + VERTICAL_INSETS;
}

function renderTile(tile: Tile): string {
  const { title, value, width } = tile;
  const captions = listCaptions(tile).map(escape).join('<br>');
  return `<div class="tile" style="width:${width.toFixed(1)}pt">
    <p class="strong">${escape(title)}</p>
    <p class="figure">${value ? `<b>${escape(value)}</b>` : ''} <span>${captions}</span></p>
  </div>`;
}

export function createTilesBlock(figures: KeyFigure[], width: number): Block {
  const tiles = fitColumns(
    figures.map((figure) => ({ ...figure, width: measureTile(figure) })),
    width - (figures.length - 1) * BLOCK_GAP,
  );
  return {
    height: Math.max(...tiles.map(estimateTileHeight)),
    renderHtml: () => `<div class="tiles">${tiles.map(renderTile).join('')}</div>`,
  };
}
