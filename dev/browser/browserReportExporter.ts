import type {
  RenderedPdf,
  ReportDocument,
  ReportExporter,
} from '../../src/services/reportExporter';

const FRAME_ID = 'report-frame';

function removeReportFiles(): void {
  document.getElementById(FRAME_ID)?.remove();
}

/** The browser's print dialog, with its "Save as PDF", replaces the share sheet. */
async function renderPdf({ html }: ReportDocument): Promise<RenderedPdf> {
  removeReportFiles();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, hidden: true, srcdoc: html });
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  await loaded;
  return { openShareSheet: async () => frame.contentWindow?.print() };
}

export const browserReportExporter: ReportExporter = { renderPdf, removeReportFiles };
