import pTimeout from 'p-timeout';

const BASE_TIMEOUT_MS = 20_000;
const TIMEOUT_PER_PAGE_MS = 400;

/** In points, at 72 to the inch. expo-print takes integers on Android. */
export interface PageSize {
  width: number;
  height: number;
}

export interface ReportDocument {
  html: string;
  fileName: string;
  pageSize: PageSize;
  pageCount: number;
}

export interface RenderedPdf {
  /** Opens the share sheet, and resolves when it closes. It also resolves when the user cancels. */
  openShareSheet(): Promise<void>;
}

export interface ReportExporter {
  renderPdf(document: ReportDocument): Promise<RenderedPdf>;
  removeReportFiles(): void;
}

/** Rejects with p-timeout's `TimeoutError` when the print engine does not respond. */
export function renderPdfWithTimeout(
  exporter: ReportExporter,
  document: ReportDocument,
): Promise<RenderedPdf> {
  const milliseconds = BASE_TIMEOUT_MS + document.pageCount * TIMEOUT_PER_PAGE_MS;
  return pTimeout(exporter.renderPdf(document), { milliseconds });
}
