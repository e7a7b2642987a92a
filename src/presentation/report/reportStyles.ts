import type { PageSize } from '../../services/reportExporter';
import { LIGHT_PALETTE } from '../tokens';
import {
  BLOCK_GAP,
  CELL_PADDING,
  FIGURE_FONT_SIZE,
  FIGURE_LINE_HEIGHT,
  FONT_SIZE,
  HEADING_FONT_SIZE,
  HEADING_GAP,
  LINE_HEIGHT,
  PAGE_MARGIN,
  RULE_WIDTH,
  SMALL_FONT_SIZE,
  TABLE_GAP,
  TABLE_HEAD_FONT_SIZE,
  TILE_PADDING,
  TITLE_FONT_SIZE,
  TITLE_LINE_HEIGHT,
  VALUE_PADDING,
} from './pageLayout';

const { text, secondaryText, heading, controlBorder, hairline, low, onLow, categories } =
  LIGHT_PALETTE;

const TEXT_RULES = `
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body { font: ${FONT_SIZE}pt/${LINE_HEIGHT}pt Arial, Roboto, sans-serif; color: ${text}; font-variant-ligatures: no-common-ligatures; overflow-wrap: anywhere; }
h1 { font-size: ${TITLE_FONT_SIZE}pt; line-height: ${TITLE_LINE_HEIGHT}pt; color: ${heading}; }
h2 { font-size: ${HEADING_FONT_SIZE}pt; color: ${heading}; }
small { font-size: ${SMALL_FONT_SIZE}pt; line-height: 1; color: ${secondaryText}; }
svg { display: block; flex: none; }
.strong { font-weight: bold; }
.legend { font-size: ${SMALL_FONT_SIZE}pt; color: ${secondaryText}; }
.spread, figcaption { display: flex; flex-wrap: wrap; justify-content: space-between; column-gap: ${BLOCK_GAP}pt; }
.entry { display: flex; align-items: center; gap: ${VALUE_PADDING}pt; }
`;

// If text is taller than estimated, the charts shrink, so the summary never leaves its page.
const SUMMARY_RULES = `
.summary { display: flex; flex-direction: column; gap: ${BLOCK_GAP}pt; }
figure { min-height: 0; display: flex; flex-direction: column; }
figure > svg { flex: 0 1 auto; min-height: 0; }
figcaption h2 { flex-grow: 1; }
figcaption { justify-content: flex-end; }
header, .tiles { display: flex; gap: ${BLOCK_GAP}pt; }
.patient { padding-top: ${BLOCK_GAP}pt; text-align: right; }
.name { font-size: ${HEADING_FONT_SIZE}pt; font-weight: bold; }
.name-line { text-align: left; color: ${secondaryText}; border-bottom: ${RULE_WIDTH}pt solid; }
.warning { padding-left: ${BLOCK_GAP - 3}pt; border-left: 3pt solid; }
.tile { padding: ${TILE_PADDING.vertical}pt ${TILE_PADDING.horizontal}pt; border: ${RULE_WIDTH}pt solid ${controlBorder}; border-radius: 7pt; }
.figure { display: flex; align-items: baseline; gap: ${VALUE_PADDING}pt; }
.figure b { font-size: ${FIGURE_FONT_SIZE}pt; line-height: ${FIGURE_LINE_HEIGHT}pt; white-space: nowrap; }
.bar { margin-bottom: ${HEADING_GAP}pt; border-radius: 2pt; overflow: hidden; }
.timings th + th, .timings td + td { text-align: right; }
.timings td:nth-child(5) { font-weight: bold; }
.timings .group th { border: 0; padding-bottom: 0; font-weight: normal; color: ${secondaryText}; }
.day-part td:first-child { padding-left: ${CELL_PADDING.horizontal + BLOCK_GAP}pt; }
.day-part td { border-top-color: transparent; color: ${secondaryText}; }
`;

// Print engines may drop backgrounds. Marks carry the meaning, and Low's fill is a thick border.
const TABLE_RULES = `
table { width: 100%; table-layout: fixed; border-spacing: 0; }
.spread + table { margin-top: ${HEADING_GAP}pt; }
tr { page-break-inside: avoid; }
th, td { padding: ${CELL_PADDING.vertical}pt ${CELL_PADDING.horizontal}pt; text-align: start; }
th { font-size: ${TABLE_HEAD_FONT_SIZE}pt; vertical-align: bottom; color: ${heading}; border-bottom: ${RULE_WIDTH}pt solid; }
td { vertical-align: top; border-top: ${RULE_WIDTH}pt solid ${hairline}; }
.detail td { padding-top: 0; border: 0; }
.gap, .origin { font-style: italic; color: ${secondaryText}; }
.chip { padding: 0 ${VALUE_PADDING}pt; border-radius: 3pt; }
.readings .chip { margin-left: ${-VALUE_PADDING}pt; }
.PreDiabetic { background: ${categories.PreDiabetic.mark}38; }
.Diabetic, .VeryHigh { background: ${categories.Diabetic.mark}33; }
.VeryHigh { padding: 0 ${VALUE_PADDING - RULE_WIDTH}pt; border: ${RULE_WIDTH}pt solid; }
.Low { display: inline-block; height: 0; padding: 0; line-height: 0; white-space: nowrap; color: ${onLow}; border: solid ${low}; border-width: 6pt ${VALUE_PADDING}pt; }
`;

/**
 * Three choices keep WebKit on iOS and Chromium on Android in agreement:
 * - Margins are padding, because iOS does not apply `@page` margins.
 * - A page is exactly as wide as the paper. WebKit lays out 1.25 px to the point where Chromium
 *   uses 1.33, and shrinks wider content to fit, so both reach the same scale.
 * - A page omits its bottom margin, so rounding cannot overflow into a blank page.
 */
export function buildStyleSheet(pageSize: PageSize, bodyHeight: number): string {
  return `${TEXT_RULES}${TABLE_RULES}${SUMMARY_RULES}
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
.page { width: ${pageSize.width}pt; padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0; }
.page + .page { page-break-before: always; }
.content { min-height: ${bodyHeight}pt; }
.content > * + * { margin-top: ${TABLE_GAP}pt; }
footer { padding-top: ${BLOCK_GAP}pt; display: flex; gap: ${BLOCK_GAP}pt; color: ${secondaryText}; }
.reference { flex: 1; text-align: right; }
`;
}
