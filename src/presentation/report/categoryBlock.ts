import { sum } from 'd3-array';
import { escape } from 'html-escaper';
import type { Level } from '../../domain/category';
import { listLevelCounts, type CategoryCounts } from '../../domain/statistics';
import type { DrawingPath } from '../chart/drawing';
import { LIGHT_PALETTE } from '../tokens';
import { renderDrawing } from './drawingHtml';
import {
  BLOCK_GAP,
  BOLD_WIDTH_FACTOR,
  FONT_SIZE,
  HEADING_GAP,
  LINE_HEIGHT,
  type Block,
  type LayoutContext,
} from './pageLayout';
import { listCategoryTexts } from './reportContent';
import { estimatePrintWidth } from './textMetrics';

const BAR_HEIGHT = 9;
const SEGMENT_GAP = 1.5;
// One low among hundreds of readings must stay visible.
const MIN_SEGMENT_WIDTH = 2;

function drawSegment(level: Level, left: number, width: number): DrawingPath {
  const fill = level === 'Low' ? LIGHT_PALETTE.low : LIGHT_PALETTE.categories[level].mark;
  return { d: `M${left},0h${width}v${BAR_HEIGHT}h${-width}z`, fill };
}

/** SVG, because print engines may drop backgrounds. */
function renderSegments(paths: DrawingPath[], width: number): string {
  return renderDrawing({ width, height: BAR_HEIGHT, fontSize: FONT_SIZE, paths, labels: [] });
}

function renderBar(counts: CategoryCounts, width: number): string {
  const levelCounts = listLevelCounts(counts);
  const totalCount = sum(levelCounts, ({ count }) => count);
  const flexibleWidth =
    width + SEGMENT_GAP - levelCounts.length * (MIN_SEGMENT_WIDTH + SEGMENT_GAP);
  const paths: DrawingPath[] = [];
  let left = 0;
  for (const { level, count } of levelCounts) {
    const segmentWidth = MIN_SEGMENT_WIDTH + (flexibleWidth * count) / totalCount;
    paths.push(drawSegment(level, left, segmentWidth));
    left += segmentWidth + SEGMENT_GAP;
  }
  return renderSegments(paths, width);
}

export function createCategoryBlock(
  counts: CategoryCounts,
  { formatter, width }: LayoutContext,
): Block {
  const shares = listCategoryTexts(counts, formatter);
  const totalWidth = sum(
    shares,
    ({ label, detail }) =>
      BAR_HEIGHT +
      BLOCK_GAP +
      estimatePrintWidth(label) * BOLD_WIDTH_FACTOR +
      estimatePrintWidth(` ${detail}`),
  );
  const lineCount = totalWidth <= width ? 1 : shares.length;
  const renderHtml = (): string => {
    const entries = shares.map(({ category, label, detail }) => {
      const swatch = renderSegments([drawSegment(category, 0, BAR_HEIGHT)], BAR_HEIGHT);
      return `<p class="entry">${swatch}<span><b>${escape(label)}</b> ${escape(detail)}</span></p>`;
    });
    return `<div class="bar">${renderBar(counts, width)}</div>
      <div class="spread categories">${entries.join('')}</div>`;
  };
  return { height: BAR_HEIGHT + HEADING_GAP + lineCount * LINE_HEIGHT, renderHtml };
}
