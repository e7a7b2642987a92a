import { unzipSync, zipSync } from 'fflate';
import { buildWorkbook } from '../../../test/import/sampleFiles';
import { readWorkbookSheets } from './workbookSheets';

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

test('a picture of 21 MB does not count towards the unpacked size', async () => {
  const files = {
    ...unzipSync(buildWorkbook({ Log: [[101]] })),
    'xl/media/image1.bmp': new Uint8Array(21 * 2 ** 20),
  };
  expect(await readFilledCells(zipSync(files, { level: 0 }))).toEqual(['101']);
});
