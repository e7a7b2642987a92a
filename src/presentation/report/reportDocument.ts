import { formatISO } from 'date-fns/formatISO';
import type { Period } from '../../domain/period';
import type { ReportDocument } from '../../services/reportExporter';
import type { Formatter } from '../formatter';
import { wording } from '../wording';
import { renderChart, renderCounts, renderHeader, renderTiles } from './overviewHtml';
import { getContentSize, getPageSize } from './pageLayout';
import { paginateReadings } from './pagination';
import { buildStyleSheet } from './reportStyles';
import { renderReadingTable } from './tableHtml';

/** `isIncomplete` adds a warning that unreadable stored readings may be missing. */
export function buildReportDocument(
  period: Period,
  formatter: Formatter,
  isIncomplete: boolean,
): ReportDocument {
  const text = wording.report;
  const pageSize = getPageSize(formatter.region.regionCode);
  const overview = `<div class="overview">
    ${renderHeader(period, formatter, isIncomplete)}
    ${renderTiles(period, formatter)}
    ${renderCounts(period, formatter)}
    ${renderChart(period, formatter, getContentSize(pageSize).width)}
  </div>`;

  const pages = paginateReadings(period.readings, pageSize);
  const sections = pages.map(
    (readings, pageIndex) => `<section class="page">
      <div class="content">
        ${pageIndex === 0 ? overview : ''}
        ${renderReadingTable(readings, formatter)}
      </div>
      <footer class="spread">
        <p>${text.footer}</p>
        <p>${text.formatUnit(wording.units[formatter.unit])} · ${text.formatPageNumber(pageIndex + 1, pages.length)}</p>
      </footer>
    </section>`,
  );

  const html = `<!DOCTYPE html>
<html lang="en">
  <head>
    <meta charset="utf-8">
    <title>${text.documentTitle}</title>
    <style>${buildStyleSheet(pageSize)}</style>
  </head>
  <body>${sections.join('')}</body>
</html>`;
  const isoDate = formatISO(formatter.todayStartMs, { representation: 'date' });
  return { html, pageSize, fileName: text.formatFileName(isoDate) };
}
