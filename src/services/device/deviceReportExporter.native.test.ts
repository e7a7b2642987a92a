import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { deviceReportExporter } from './deviceReportExporter';

// expo-file-system runs on the in-memory native mock that it ships. These two ship none.
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const DOCUMENT = {
  html: '<p>Report</p>',
  fileName: 'report-2027-01-07.pdf',
  pageSize: { width: 595, height: 842 },
};

/** Mirrors ExpoPrintToFile.swift and FileUtils.kt: a generated name under `<cache>/Print`. */
async function writePrintedFile({ html }) {
  const file = new File(Paths.cache, 'Print', '0b7e1c52-6f0a-4c1d-9d57-3a8f2e4b6c10.pdf');
  file.create({ intermediates: true });
  file.write(html);
  return { uri: file.uri, numberOfPages: 1 };
}

async function sharePdf(document) {
  const pdf = await deviceReportExporter.renderPdf(document);
  await pdf.openShareSheet();
}

function listReportFileNames() {
  const directory = new Directory(Paths.cache, 'Print');
  return directory.exists ? directory.list().map((file) => file.name) : [];
}

beforeEach(() => {
  printToFileAsync.mockReset().mockImplementation(writePrintedFile);
  shareAsync.mockReset().mockResolvedValue(null);
  deviceReportExporter.removeReportFiles();
});

test('prints at the page size of the document, without the system text zoom', async () => {
  await sharePdf(DOCUMENT);
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: DOCUMENT.html,
    width: 595,
    height: 842,
    textZoom: 100,
  });
});

test('shares the printed file as a PDF under its dated name', async () => {
  await sharePdf(DOCUMENT);
  const [uri, options] = shareAsync.mock.lastCall;
  expect(uri).toMatch(/^file:.*\/report-2027-01-07\.pdf$/);
  expect(await new File(uri).text()).toBe(DOCUMENT.html);
  expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

test.each([DOCUMENT.fileName, 'report-2027-01-08.pdf'])(
  'a second report named %s replaces the first',
  async (fileName) => {
    await sharePdf(DOCUMENT);
    await sharePdf({ ...DOCUMENT, fileName });
    expect(listReportFileNames()).toEqual([fileName]);
  },
);

test('removeReportFiles deletes a shared report', async () => {
  await sharePdf(DOCUMENT);
  deviceReportExporter.removeReportFiles();
  expect(listReportFileNames()).toEqual([]);
});

test('removeReportFiles deletes a file that was printed but never renamed', async () => {
  await writePrintedFile(DOCUMENT);
  deviceReportExporter.removeReportFiles();
  expect(listReportFileNames()).toEqual([]);
});

test('rejects without sharing when printing fails', async () => {
  printToFileAsync.mockRejectedValue(new Error('PdfNotRenderedException'));
  await expect(sharePdf(DOCUMENT)).rejects.toThrow('PdfNotRendered');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('rejects when the share sheet cannot open', async () => {
  shareAsync.mockRejectedValue(new Error('SharingFailedException'));
  await expect(sharePdf(DOCUMENT)).rejects.toThrow('SharingFailed');
});
