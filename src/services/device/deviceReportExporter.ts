import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { RenderedPdf, ReportDocument, ReportExporter } from '../reportExporter';

// expo-print writes to this cache subdirectory on both platforms.
const PRINT_DIRECTORY_NAME = 'Print';

function removeReportFiles(): void {
  const directory = new Directory(Paths.cache, PRINT_DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

async function shareFile(uri: string, fileName: string): Promise<void> {
  const namedFile = new File(Paths.cache, PRINT_DIRECTORY_NAME, fileName);
  await new File(uri).move(namedFile);
  await shareAsync(namedFile.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}

async function renderPdf({ html, fileName, pageSize }: ReportDocument): Promise<RenderedPdf> {
  // The receiving app may read the file after the sheet closes, so it stays until the next report.
  removeReportFiles();
  const { uri } = await printToFileAsync({ html, ...pageSize, textZoom: 100 });
  return { openShareSheet: () => shareFile(uri, fileName) };
}

export const deviceReportExporter: ReportExporter = { renderPdf, removeReportFiles };
