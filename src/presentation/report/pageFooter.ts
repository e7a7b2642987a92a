import { escape } from 'html-escaper';
import { BLOCK_GAP, LINE_HEIGHT, type LayoutContext } from './pageLayout';
import { formatPageNumber, REPORT_LABELS } from './reportContent';
import { estimateLineCount, estimatePrintWidth } from './textMetrics';

// The page count depends on the footer's height, so the estimate assumes a long number.
const WIDEST_PAGE_NUMBER = 9999;

export interface PageFooter {
  height: number;
  renderHtml: (pageNumber: number, pageCount: number) => string;
}

export function createPageFooter(
  patientName: string | undefined,
  { formatter, width }: LayoutContext,
): PageFooter {
  const disclaimer = formatter.formatMessage(REPORT_LABELS.disclaimer);
  const disclaimerWidth = Math.ceil(Math.min(estimatePrintWidth(disclaimer) + 1, width / 2));
  const formatReference = (pageNumber: number, pageCount: number): string =>
    `${formatter.unitSymbol} · ${formatPageNumber(pageNumber, pageCount, formatter)}`;
  const widestText = `${patientName ?? ''} · ${formatReference(WIDEST_PAGE_NUMBER, WIDEST_PAGE_NUMBER)}`;
  const lineCount = Math.max(
    estimateLineCount(disclaimer, disclaimerWidth),
    estimateLineCount(widestText, width - disclaimerWidth - BLOCK_GAP),
  );
  const nameHtml = patientName ? `<bdi>${escape(patientName)}</bdi> · ` : '';
  return {
    height: BLOCK_GAP + lineCount * LINE_HEIGHT,
    renderHtml: (pageNumber, pageCount) => `<footer>
      <p style="width:${disclaimerWidth}pt">${escape(disclaimer)}</p>
      <p class="reference">${nameHtml}${escape(formatReference(pageNumber, pageCount))}</p>
    </footer>`,
  };
}
