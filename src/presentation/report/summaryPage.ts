import { sum } from 'd3-array';
import { escape } from 'html-escaper';
import { getTimingGroup } from '../../domain/category';
import type { Period } from '../../domain/period';
import type { Targets } from '../../domain/targets';
import { buildCharts, type Chart } from '../chart/charts';
import { LIGHT_PALETTE } from '../tokens';
import { createCategoryBlock } from './categoryBlock';
import { renderDrawing } from './drawingHtml';
import { createTilesBlock } from './keyFigureTiles';
import { createLowsBlock } from './lowsTable';
import {
  BLOCK_GAP,
  LINE_HEIGHT,
  SMALL_FONT_SIZE,
  type Block,
  type LayoutContext,
} from './pageLayout';
import {
  describeMissingMonths,
  describeTargets,
  listKeyFigures,
  type ReportContent,
} from './reportContent';
import { createHeaderBlock } from './summaryHeader';
import { getRowHeight } from './tableLayout';
import { createParagraph, stackBlocks } from './textBlocks';
import { createTimingBlock } from './timingTable';

// Both heights include the chart's title.
const MIN_CHART_HEIGHT = 104;
const MAX_CHART_HEIGHT = 220;
// The table head, one low and the number of omitted lows.
const MIN_LOWS_HEIGHT = 3 * getRowHeight(1);
const ZOOM_PERCENT = { initial: 100, step: 5, min: 75 };
const MARK_STYLE = { palette: LIGHT_PALETTE, lineWidth: 1.4 };

function createTargetsBlock(period: Period, targets: Targets, context: LayoutContext): Block {
  const { share, limits } = describeTargets(period, targets, context.formatter);
  return stackBlocks([
    createParagraph(share, context.width, 'strong'),
    createParagraph(limits, context.width),
  ]);
}

function listBlocksAboveCharts(content: ReportContent, context: LayoutContext): Block[] {
  const { period, figures, targets, missingMonths } = content;
  const { formatter, width } = context;
  const warning = missingMonths && describeMissingMonths(missingMonths, formatter);
  return [
    createHeaderBlock(content, context),
    warning ? createParagraph(warning, width - BLOCK_GAP, 'strong warning') : undefined,
    createTilesBlock(listKeyFigures(content, formatter), width),
    createTimingBlock(figures.timingSummary, context),
    createCategoryBlock(figures.categoryCounts, context),
    targets ? createTargetsBlock(period, targets, context) : undefined,
  ].filter((block) => block !== undefined);
}

function renderChart({ title, legend, drawing }: Chart): string {
  const entries = legend.map(
    ({ swatch, label }) => `<p class="entry legend">${renderDrawing(swatch)}${escape(label)}</p>`,
  );
  return `<figure>
    <figcaption><h2>${escape(title)}</h2>${entries.join('')}</figcaption>
    ${renderDrawing(drawing)}
  </figure>`;
}

function measureBlocks(blocks: Block[]): number {
  return sum(blocks, (block) => block.height + BLOCK_GAP);
}

function renderBlocks(blocks: Block[]): string {
  return blocks.map((block) => `<div>${block.renderHtml()}</div>`).join('');
}

/**
 * The lows take the height that they need, until the charts are at their minimum height. If even
 * the minimum heights do not fit, as with long translations, the whole summary is scaled down.
 */
export function renderSummaryPage(
  content: ReportContent,
  bodyHeight: number,
  pageContext: LayoutContext,
  zoomPercent = ZOOM_PERCENT.initial,
): string {
  const { period, figures, targets } = content;
  const { formatter } = pageContext;
  const width = Math.floor((pageContext.width * 100) / zoomPercent);
  const height = Math.floor((bodyHeight * 100) / zoomPercent);
  const context = { formatter, width };
  const upperBlocks = listBlocksAboveCharts(content, context);
  const chartCount = new Set(period.readings.map(({ timing }) => getTimingGroup(timing))).size;
  const freeHeight = height - measureBlocks(upperBlocks) - (chartCount - 1) * BLOCK_GAP;

  const maxLowsHeight = freeHeight - chartCount * MIN_CHART_HEIGHT - BLOCK_GAP;
  const minLowsHeight = figures.lows.length > 0 ? MIN_LOWS_HEIGHT : 0;
  if (maxLowsHeight < minLowsHeight && zoomPercent > ZOOM_PERCENT.min) {
    return renderSummaryPage(content, bodyHeight, pageContext, zoomPercent - ZOOM_PERCENT.step);
  }
  const lowerBlocks =
    figures.lows.length > 0 ? [createLowsBlock(figures.lows, maxLowsHeight, context)] : [];

  const fittingHeight = Math.floor((freeHeight - measureBlocks(lowerBlocks)) / chartCount);
  const chartHeight = Math.min(MAX_CHART_HEIGHT, Math.max(MIN_CHART_HEIGHT, fittingHeight));
  const size = { width, height: chartHeight - LINE_HEIGHT, fontSize: SMALL_FONT_SIZE };
  const charts = buildCharts(period, { size, style: MARK_STYLE, formatter, targets });

  return `<div class="summary" style="height:${height}pt;zoom:${zoomPercent}%">
    ${renderBlocks(upperBlocks)}${charts.map(renderChart).join('')}${renderBlocks(lowerBlocks)}
  </div>`;
}
