import { listExclusions, listReadings, planOnEmptyDevice } from '../../../test/import/importDevice';
import { buildWorkbook } from '../../../test/import/sampleFiles';
import { readTables } from './readTables';

test.each([
  ['binary data', 'notATable', 'SQLite format 3\0\x10\x01\x02'],
  ['a row of 1,025 columns', 'notATable', `2025-03-14,101${','.repeat(1023)}x`],
  ['dates without values', 'noValues', 'Date,Glucose\n2025-03-14,'],
])('refuses %s as %s', async (_name, code, content) => {
  await expect(planOnEmptyDevice(content)).rejects.toMatchObject({ code });
});

test('refuses a file over 20 MB whose size is reported as 0', async () => {
  const file = { sizeBytes: 0, readBytes: async () => new Uint8Array(20 * 2 ** 20 + 1) };
  await expect(readTables(file)).rejects.toMatchObject({ code: 'fileTooLarge' });
});

test.each([
  ['blank cells beyond column 1,024', `Date,Fasting\n2025-03-14,101${', '.repeat(1030)}`],
  ['carriage returns as line ends', 'Date,Fasting\r2025-03-14,101'],
  ['semicolons and a title with commas', 'Ann, Bob, Cyd, Dee, Eli\nDate;Fasting\n2025-03-14;101'],
  [
    'a blank sheet',
    buildWorkbook({
      Blank: [[' ']],
      Log: [
        ['Date', 'Fasting'],
        ['2025-03-14', 101],
      ],
    }),
  ],
])('reads a file with %s', async (_name, content) => {
  expect(listReadings(await planOnEmptyDevice(content))).toEqual(['2025-03-14 07:00 101 Fasting']);
});

test('a workbook time without a date can still mean the evening', async () => {
  const rows = [
    ['Date', 'Time', 'Note', 'Bedtime'],
    [{ serial: 45730 }, { serial: 0.375 }, '', 130],
  ];
  const plan = await planOnEmptyDevice(buildWorkbook({ Log: rows }));
  expect(listReadings(plan)).toEqual(['2025-03-14 21:00 130 Bedtime']);
});

test('an exclusion names no sheet when the other sheets are empty', async () => {
  const workbook = buildWorkbook({
    Empty: [],
    Log: [
      ['Date', 'Glucose'],
      ['2025-03-14', 'HI'],
    ],
  });
  expect((await planOnEmptyDevice(workbook)).exclusions[0].row.sheetName).toBeUndefined();
});

test('a doubled carriage return does not change the row numbers', async () => {
  const plan = await planOnEmptyDevice('Date,Glucose\r\r\n2025-03-14,HI');
  expect(listExclusions(plan)).toEqual(['2 outOfRange']);
});

test('a stray quotation mark in the last row loses no reading', async () => {
  const plan = await planOnEmptyDevice('Date,Fasting,Note\n2025-03-14,101,"big lunch');
  expect(listReadings(plan)).toEqual(['2025-03-14 07:00 101 Fasting big lunch']);
});

test('an unusable strip value among sensor values is listed', async () => {
  const plan = await planOnEmptyDevice(
    'Date;Sensor glucose;Strip glucose\n2025-03-14;101;\n2025-03-15;;HI',
  );
  expect(listExclusions(plan)).toEqual(['3 outOfRange', '2 sensorValue']);
});

test('text with a byte-order mark is not checked for a wrong encoding', async () => {
  const plan = await planOnEmptyDevice('\ufeffDate;Fasting;Note\n2025-03-14;101;jäääär');
  expect(listReadings(plan)).toEqual(['2025-03-14 07:00 101 Fasting jäääär']);
});

test('a file of exactly 20 MB is judged by its content', async () => {
  const bytes = Buffer.alloc(20 * 2 ** 20, '%PDF');
  const file = { sizeBytes: bytes.length, readBytes: async () => bytes };
  await expect(readTables(file)).rejects.toMatchObject({ code: 'pdf' });
});

describe('a note at the end of a long file', () => {
  const text = `Date;Fasting;Note${'\n2025-03-14;101;'.repeat(1000)}`;
  const listNotes = ({ changes }) => changes.map(({ reading }) => reading.note).filter(Boolean);

  test('does not make the file binary with its control characters', async () => {
    expect(listNotes(await planOnEmptyDevice(`${text}Tired\x01\x01`))).toEqual(['Tired']);
  });

  test('does not change the encoding with a Polish word', async () => {
    const bytes = Uint8Array.from(Buffer.from(`${text}Crème at the cukiernia`, 'latin1'));
    expect(listNotes(await planOnEmptyDevice(bytes))).toEqual(['Crème at the cukiernia']);
  });
});
