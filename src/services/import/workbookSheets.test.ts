import { sum } from 'd3-array';
import { unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/universal';
import { buildWorkbook } from '../../../test/import/sampleFiles';
import { readWorkbookSheets } from './workbookSheets';

jest.mock('read-excel-file/universal', () =>
  jest.fn(jest.requireActual('read-excel-file/universal').default),
);

function buildWorkbookWithFile(path, bytes) {
  return zipSync({ ...unzipSync(buildWorkbook({ Log: [[101]] })), [path]: bytes }, { level: 0 });
}

async function readFilledCells(workbook) {
  const [{ rows }] = await readWorkbookSheets(workbook);
  return rows.flatMap(({ cells }) => cells).filter(Boolean);
}

test.each([
  ['a date with a time', 45730.3125, '2025-03-14 07:30:00'],
  ['a morning time', 0.375, '9:00:00'],
  ['an evening time', 0.875, '21:00:00'],
  ['a time that counts from 1904', 1462.375, '9:00:00'],
  ['a number too large for a date', 1e12, '#VALUE!'],
])('%s, stored as %d, reads as %s', async (_name, serial, text) => {
  expect(await readFilledCells(buildWorkbook({ Log: [[{ serial }]] }))).toEqual([text]);
});

test.each([
  ['cell', '<row r="1"><c r="A1"><v>101</v></c></row><row r="2000"><c r="XFD2000" s="1"/></row>'],
  ['row', '<row r="1"><c r="ALL1"><v>101</v></c></row><row r="21000" ht="15"></row>'],
])(
  'a distant %s that is formatted but empty does not make a sheet too large',
  async (_name, xml) => {
    expect(await readFilledCells(buildWorkbook({ Log: xml }))).toEqual(['101']);
  },
);

test('a cell keeps its surrounding spaces, which a note in a saved copy may have', async () => {
  const workbook = buildWorkbook({ Log: [['  after a walk ']] });
  expect(await readFilledCells(workbook)).toEqual(['  after a walk ']);
});

test('a workbook that unpacks to exactly 20 MB is not too large', async () => {
  const files = Object.values(unzipSync(buildWorkbook({ Log: [[101]] })));
  const padding = new Uint8Array(20 * 2 ** 20 - sum(files, (bytes) => bytes.length));
  expect(await readFilledCells(buildWorkbookWithFile('xl/padding.xml', padding))).toEqual(['101']);
});

test('a picture of 21 MB does not count towards the unpacked size', async () => {
  const workbook = buildWorkbookWithFile('xl/media/image1.bmp', new Uint8Array(21 * 2 ** 20));
  expect(await readFilledCells(workbook)).toEqual(['101']);
});

test.each(['xl/sheet.xml.bak', 'backup/xl/sheet.xml'])(
  'an invalid cell in %s is ignored',
  async (path) => {
    const workbook = buildWorkbookWithFile(path, Uint8Array.from(Buffer.from('<c r="?">')));
    expect(await readFilledCells(workbook)).toEqual(['101']);
  },
);

test('a sheet of 703 columns and 1,600 rows is not too large', async () => {
  const workbook = buildWorkbook({ Log: '<row r="1600"><c r="AAA1600"><v>101</v></c></row>' });
  expect(await readFilledCells(workbook)).toEqual(['101']);
});

test('a cell without a position does not hide that a sheet is too large', async () => {
  const xml =
    '<row r="1"><c t="n"><v>1</v></c></row><row r="1300"><c r="XFD1300"><v>1</v></c></row>';
  await expect(readWorkbookSheets(buildWorkbook({ Log: xml }))).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
});

test('the library gets an uncompressed archive, because Hermes has no Worker', async () => {
  await readWorkbookSheets(buildWorkbook({ Log: [[101]] }));
  const [archive] = readXlsxFile.mock.lastCall;
  expect(Buffer.from(archive).toString()).toContain('<c r="A1"><v>101</v></c>');
});
