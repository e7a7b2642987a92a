import { unescape } from 'html-escaper';
import { computeReportFigures } from '../../src/domain/reportFigures';
import { layOutReport, renderReportDocument } from '../../src/presentation/report/reportDocument';
import { buildFormatter } from './buildFormatter';
import { buildPeriod } from './periodFixtures';

/** Returns the widths of the columns or tiles in `html`, in points. */
export function listWidths(html) {
  return Array.from(html.matchAll(/style="width:(.+?)pt"/g), (match) => Number(match[1]));
}

export function extractText(html) {
  return unescape(html.replace(/<[^>]*>/g, ' ')).replace(/\s+/g, ' ');
}

/** Returns the report's document, with the text of each page. For Jest only. */
export function buildReport(
  readingFields,
  { dayCount, formatter = buildFormatter(), ...overrides } = {},
) {
  const period = buildPeriod(readingFields, dayCount);
  const content = { period, figures: computeReportFigures(period), targets: null, ...overrides };
  const document = renderReportDocument(layOutReport(content, formatter));
  const pageTexts = document.html.match(/<section[^]*?<\/section>/g).map(extractText);
  return { ...document, pageTexts };
}
