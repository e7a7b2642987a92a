import { zipSync } from 'fflate';
import { readTables } from '../../src/services/import/readTables';
import { buildReading } from '../support/buildReading';
import { buildCopy, createImportDevice, planOnEmptyDevice, readFixture } from './importDevice';
import { buildMeterFile, buildWorkbook } from './sampleFiles';

const toBytes = (text) => Buffer.from(text, 'latin1');

test.each([
  ['an empty file', 'emptyFile', ''],
  ['blank rows', 'emptyFile', '\ufeff \r\n\r\n'],
  ['a PDF', 'pdf', '%PDF-1.7\n1 0 obj'],
  ['a JPEG photo', 'image', toBytes('\xff\xd8\xff\xe0\0\x10JFIF')],
  ['a HEIC photo', 'image', toBytes('\0\0\0\x18ftypheic')],
  ['an .xls workbook', 'legacyWorkbook', toBytes('\xd0\xcf\x11\xe0\xa1\xb1')],
  ['a ZIP file', 'archive', zipSync({ 'readings.csv': new Uint8Array(4) })],
  ['a truncated workbook', 'corruptWorkbook', buildWorkbook({ Log: [['Date']] }).slice(0, 200)],
  [
    'a workbook with a cell in its far corner',
    'fileTooLarge',
    buildWorkbook({ Log: '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row>' }),
  ],
  [
    'a workbook with an impossible row',
    'corruptWorkbook',
    buildWorkbook({ Log: '<row r="99999999999"></row>' }),
  ],
  ['JSON', 'notATable', '{"date":"2025-03-14","value":100}'],
  [
    'Windows-1250 text without Polish headings',
    'undecodableText',
    toBytes('Date;Sugar;Note\n2025-03-14;100;b\xf3l g\xb3owy'),
  ],
  ['a header alone', 'noValues', 'Date,Time,Glucose\n'],
  ['blood pressure', 'noValues', 'Date,Systolic,Diastolic,Pulse\n2025-03-14,130,85,70'],
  [
    'a grid titled as blood pressure',
    'noValues',
    'Blutdrucktagebuch\nDatum;morgens;abends\n14.03.2025;130/80;135/85',
  ],
  ['a list titled as weight', 'noValues', 'My weight\nDate,Value\n2025-03-14,182'],
  ['a row for each week', 'noDates', 'Week of,Mon,Tue,Wed,Thu,Fri\n2025-03-17,101,102,103,104,105'],
  ['values without dates', 'noDates', 'Glucose,Note\n100,a\n120,b'],
  [
    'a sensor export without strips',
    'onlySensorValues',
    readFixture('libreview-de').replace(',84,', ',,'),
  ],
])('refuses %s as %s', async (_name, code, content) => {
  await expect(planOnEmptyDevice(content)).rejects.toMatchObject({ code });
});

test('names the row of a quotation mark that would swallow the rest', async () => {
  const text = 'Date,Glucose,Note\n2025-03-14,100,\n2025-03-15,101,"big lunch\n2025-03-16,102,';
  await expect(planOnEmptyDevice(text)).rejects.toMatchObject({
    code: 'unclosedQuote',
    details: { rowNumber: 3 },
  });
});

test('refuses a file over 20 MB without reading it', async () => {
  const readBytes = jest.fn();
  await expect(readTables({ sizeBytes: 20 * 2 ** 20 + 1, readBytes })).rejects.toMatchObject({
    code: 'fileTooLarge',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

test('refuses a workbook of over 20 MB unpacked', async () => {
  const workbook = zipSync({ 'xl/workbook.xml': new Uint8Array(21 * 2 ** 20) }, { level: 1 });
  await expect(planOnEmptyDevice(workbook)).rejects.toMatchObject({ code: 'fileTooLarge' });
});

describe('a logbook with 99,998 readings', () => {
  function createNearlyFullDevice() {
    const device = createImportDevice();
    const state = { loadPhase: 'complete', missingMonths: [], timeline: new Array(99_998) };
    jest.spyOn(device.logbook.store, 'getState').mockReturnValue(state);
    return device;
  }

  test('takes two more', async () => {
    expect((await createNearlyFullDevice().planFile(buildMeterFile(2))).changes).toHaveLength(2);
  });

  test('takes three corrections', async () => {
    const device = createNearlyFullDevice();
    const readings = [buildReading(), buildReading(), buildReading()];
    await device.logbook.commitRecords(() => readings);
    const copy = await buildCopy(readings.map((reading) => ({ ...reading, valueMgdl: 95 })));
    expect((await device.planFile(copy)).changes).toHaveLength(3);
  });

  test('refuses three more', async () => {
    await expect(createNearlyFullDevice().planFile(buildMeterFile(3))).rejects.toMatchObject({
      code: 'logbookFull',
    });
  });
});

test('refuses more readings than one month can store', async () => {
  await expect(planOnEmptyDevice(buildMeterFile(8000, 1), { isSensor: 0 })).rejects.toMatchObject({
    code: 'monthFull',
  });
});
