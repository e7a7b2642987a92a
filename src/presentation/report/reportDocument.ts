import { msg } from '@lingui/core/macro';
import { escape } from 'html-escaper';
import { toIsoDate } from '../../domain/isoDate';
import type { PageSize, ReportDocument } from '../../services/reportExporter';
import type { Formatter } from '../formatter';
import { createGridTable } from './gridTable';
import { createPageFooter, type PageFooter } from './pageFooter';
import { getContentSize, getPageSize, type LayoutContext } from './pageLayout';
import { paginateTables } from './pagination';
import { createReadingTable } from './readingTable';
import { REPORT_LABELS, type ReportContent } from './reportContent';
import { buildStyleSheet } from './reportStyles';
import { renderSummaryPage } from './summaryPage';
import { toTableBlock, type Table } from './tableLayout';
import { stackBlocks } from './textBlocks';

/** Page numbers, both included. */
export interface PageRange {
  firstPage: number;
  lastPage: number;
}

/** A paginated report without its HTML. The preview takes its page numbers from it. */
export interface ReportLayout {
  content: ReportContent;
  context: LayoutContext;
  pageSize: PageSize;
  /** The height of a page between its top margin and its footer. */
  bodyHeight: number;
  footer: PageFooter;
  /** The tables on each page after the summary. */
  tablePages: Table[][];
  pageCount: number;
}

const SUMMARY_PAGE_COUNT = 1;

/** `formatter` alone determines the language, the unit and the paper. */
export function layOutReport(content: ReportContent, formatter: Formatter): ReportLayout {
  const pageSize = getPageSize(formatter.region.regionCode);
  const { width, height } = getContentSize(pageSize);
  const context = { formatter, width };
  const footer = createPageFooter(content.patientName, context);
  const bodyHeight = height - footer.height;
  const tables = [
    createGridTable(content.figures.gridRows, context),
    createReadingTable(content.period.readings, context),
  ];
  const tablePages = paginateTables(tables, bodyHeight);
  const pageCount = SUMMARY_PAGE_COUNT + tablePages.length;
  return { content, context, pageSize, bodyHeight, footer, tablePages, pageCount };
}

export function findTablePages({ tablePages }: ReportLayout, name: Table['name']): PageRange {
  const containsTable = tablePages.map((tables) => tables.some((table) => table.name === name));
  return {
    firstPage: SUMMARY_PAGE_COUNT + containsTable.indexOf(true) + 1,
    lastPage: SUMMARY_PAGE_COUNT + containsTable.lastIndexOf(true) + 1,
  };
}

export function renderReportDocument(layout: ReportLayout): ReportDocument {
  const { content, context, pageSize, bodyHeight, footer, tablePages, pageCount } = layout;
  const { formatter } = context;
  const pageBodies = [
    renderSummaryPage(content, bodyHeight, context),
    ...tablePages.map((tables) => stackBlocks(tables.map(toTableBlock)).renderHtml()),
  ];
  const pages = pageBodies.map(
    (body, pageIndex) => `<section class="page">
      <div class="content">${body}</div>${footer.renderHtml(pageIndex + 1, pageCount)}
    </section>`,
  );
  const html = `<!DOCTYPE html>
<html lang="${escape(formatter.i18n.locale)}">
  <head>
    <meta charset="utf-8">
    <title>${escape(formatter.formatMessage(REPORT_LABELS.title))}</title>
    <style>${buildStyleSheet(pageSize, bodyHeight)}</style>
  </head>
  <body>${pages.join('')}</body>
</html>`;
  const baseName = formatter.formatMessage(
    msg({ message: 'Blood-glucose-report', comment: 'A file name: no spaces or slashes' }),
  );
  const fileName = `${baseName}-${toIsoDate(formatter.todayStartMs)}.pdf`;
  return { html, pageSize, pageCount, fileName };
}
