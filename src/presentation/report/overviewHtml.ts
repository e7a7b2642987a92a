import { filterPeriod, type Period } from '../../domain/period';
import { TIMINGS } from '../../domain/reading';
import { drawChart } from '../chart/chartDrawing';
import { buildLegend } from '../chart/chartLegend';
import type { Formatter } from '../formatter';
import { LIGHT_PALETTE } from '../tokens';
import { wording } from '../wording';
import { renderDrawing } from './drawingHtml';
import { FONT_SIZE } from './pageLayout';
import {
  describeA1c,
  describeDates,
  describeLevelCounts,
  formatAverage,
} from './periodDescriptions';
import { renderLevel } from './tableHtml';

const CHART_HEIGHT = 175;
const MARK_STYLE = { palette: LIGHT_PALETTE, lineWidth: 1.4 };

export function renderHeader(period: Period, formatter: Formatter, isIncomplete: boolean): string {
  const text = wording.report;
  const dayCount = wording.statistics.formatDayCount(period.dayCount);
  const generationDate = formatter.formatDate(formatter.todayStartMs, 'monthDayYear');
  return `<header>
    <div class="spread"><h1>${text.documentTitle}</h1><p class="name">${text.nameField}</p></div>
    <p><b>${describeDates(period, formatter)}</b> (${dayCount})</p>
    <p>${text.formatUnit(wording.units[formatter.unit])} · ${text.formatGenerated(generationDate)}</p>
    ${isIncomplete ? `<p><b>${text.incomplete}</b></p>` : ''}
  </header>`;
}

function renderTile(title: string, content: string): string {
  return `<div class="tile"><h2>${title}</h2><p>${content}</p></div>`;
}

function renderFigure(value: string | number): string {
  return `<b class="figure">${value}</b>`;
}

export function renderTiles(period: Period, formatter: Formatter): string {
  const text = wording.statistics;
  const average = formatAverage(period, formatter) ?? text.noAverage;
  const a1c = describeA1c(period, formatter);
  const a1cValue = a1c.value ? renderFigure(a1c.value) : `<b>${text.noA1c}</b>`;
  return `<div class="columns">
    <div class="columns">
      ${renderTile(text.average, `${renderFigure(average)} ${wording.units[formatter.unit]}`)}
      ${renderTile(text.readings, renderFigure(period.readings.length))}
    </div>
    <div class="columns">${renderTile(text.a1c, `${a1cValue} ${a1c.caption}`)}</div>
  </div>`;
}

function renderSummaryRow(
  tag: 'th' | 'td',
  label: string,
  ...figures: (string | number)[]
): string {
  const figureCells = figures.map((figure) => `<${tag} class="number">${figure}</${tag}>`);
  return `<tr><${tag}>${label}</${tag}>${figureCells.join('')}</tr>`;
}

export function renderCounts(period: Period, formatter: Formatter): string {
  const text = wording.statistics;
  const categoryRows = describeLevelCounts(period).map(({ level, count }) =>
    renderSummaryRow('td', renderLevel(level), count),
  );
  const timingRows = TIMINGS.map((timing) => {
    const timingPeriod = filterPeriod(period, timing);
    const average = formatAverage(timingPeriod, formatter) ?? text.noAverage;
    return renderSummaryRow('td', wording.timings[timing], timingPeriod.readings.length, average);
  });
  return `<div class="columns">
    <div><table>
      ${renderSummaryRow('th', text.timings, text.readings, text.average)}${timingRows.join('')}
    </table></div>
    <div><table>
      ${renderSummaryRow('th', text.categories, text.readings)}${categoryRows.join('')}
    </table></div>
  </div>`;
}

export function renderChart(period: Period, formatter: Formatter, width: number): string {
  const size = { width, height: CHART_HEIGHT, fontSize: FONT_SIZE };
  const legendEntries = buildLegend(period, formatter, MARK_STYLE).map(
    ({ swatch, title, detail = '' }) =>
      `<div>${renderDrawing(swatch)}<p><b>${title}</b><br>${detail}</p></div>`,
  );
  return `<figure>
    ${renderDrawing(drawChart(period, size, formatter, MARK_STYLE))}
    <figcaption class="legend">${legendEntries.join('')}</figcaption>
  </figure>`;
}
