import type { ReportDocument, ReportExporter } from '../../src/services/reportExporter';

const FRAME_ID = 'report-frame';

function removeReportFiles(): void {
  document.getElementById(FRAME_ID)?.remove();
}

/** Opens the browser's print dialog, where the user picks "Save as PDF". */
async function sharePdf({ html }: ReportDocument): Promise<void> {
  removeReportFiles();
  const frame = document.createElement('iframe');
  Object.assign(frame, { id: FRAME_ID, hidden: true, srcdoc: html });
  const loaded = new Promise((resolve) => frame.addEventListener('load', resolve));
  document.body.append(frame);
  await loaded;
  frame.contentWindow?.print();
}

export const browserReportExporter: ReportExporter = { sharePdf, removeReportFiles };
