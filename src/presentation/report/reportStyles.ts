import type { PageSize } from '../../services/reportExporter';
import { LIGHT_PALETTE } from '../tokens';
import {
  CELL_PADDING,
  FONT_SIZE,
  FOOTER_HEIGHT,
  getContentSize,
  LINE_HEIGHT,
  OVERVIEW_HEIGHT,
  PAGE_MARGIN,
  RULE_WIDTH,
  TABLE_HEAD_HEIGHT,
} from './pageLayout';

/**
 * Three choices keep WebKit on iOS and Chromium on Android in agreement:
 * - Margins are padding, because iOS does not apply `@page` margins.
 * - A page is exactly as wide as the paper. WebKit lays out 1.25 px to the point where Chromium
 *   uses 1.33, and shrinks wider content to fit, so both reach the same scale.
 * - A page omits its bottom margin, so rounding cannot overflow into a blank page.
 */
export function buildStyleSheet(pageSize: PageSize): string {
  const { text, secondaryText, heading, controlBorder, hairline } = LIGHT_PALETTE;
  return `
@page { size: ${pageSize.width}pt ${pageSize.height}pt; margin: 0; }
* { box-sizing: border-box; margin: 0; }
html { -webkit-text-size-adjust: 100%; }
body { font: ${FONT_SIZE}pt/${LINE_HEIGHT}pt Arial, Roboto, sans-serif; color: ${text}; font-variant-ligatures: no-common-ligatures; }
h1 { font-size: 20pt; line-height: 28pt; color: ${heading}; white-space: nowrap; }
h2 { font-size: inherit; color: ${heading}; }
svg { display: block; flex: none; }

.page { width: ${pageSize.width}pt; padding: ${PAGE_MARGIN}pt ${PAGE_MARGIN}pt 0; }
.page + .page { page-break-before: always; }
.content { min-height: ${getContentSize(pageSize).height - FOOTER_HEIGHT}pt; }
.spread { display: flex; justify-content: space-between; align-items: flex-end; gap: 12pt; }
footer { height: ${FOOTER_HEIGHT}pt; color: ${secondaryText}; }

.overview { height: ${OVERVIEW_HEIGHT}pt; padding-bottom: 10pt; display: flex; flex-direction: column; justify-content: space-between; }
.name { width: 220pt; margin-bottom: 4pt; border-bottom: ${RULE_WIDTH}pt solid ${text}; }
.columns { display: flex; gap: 12pt; }
.columns > * { flex: 1; }
.tile { padding: 7pt 10pt; border: ${RULE_WIDTH}pt solid ${controlBorder}; border-radius: 8pt; }
.figure { font-size: 20pt; line-height: 26pt; }
.legend { margin-top: 4pt; display: flex; gap: 20pt; justify-content: center; }
.legend > div { display: flex; align-items: center; gap: 5pt; }

table { width: 100%; table-layout: fixed; border-spacing: 0; }
tr { page-break-inside: avoid; }
th, td { padding: ${CELL_PADDING.vertical}pt ${CELL_PADDING.horizontal}pt; text-align: left; white-space: nowrap; }
th { height: ${TABLE_HEAD_HEIGHT}pt; color: ${heading}; border-bottom: ${2 * RULE_WIDTH}pt solid; }
td { vertical-align: top; border-bottom: ${RULE_WIDTH}pt solid ${hairline}; }
.number { text-align: right; padding-right: 10pt; }
.note { white-space: normal; overflow-wrap: anywhere; text-align: start; }
.low { padding: 0 3pt; border: ${2 * RULE_WIDTH}pt solid; border-radius: 3pt; }
.overview .low { margin-left: 12pt; }
`;
}
