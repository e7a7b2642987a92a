import Papa from 'papaparse';
import { EXPECTED_FORMATS } from './expectedFormats';
import {
  createImportDevice,
  listExclusions,
  listReadings,
  planOnEmptyDevice,
  readFixture,
} from './importDevice';
import { buildWorkbook } from './sampleFiles';

/** The ways in which people and spreadsheets save a file again. */
const VARIANTS = {
  semicolons: (rows) => Papa.unparse(rows, { delimiter: ';' }),
  'decimal commas': (rows) =>
    Papa.unparse(
      rows.map((cells) => cells.map((cell) => cell.replace(/^(\d+)\.(\d+)$/, '$1,$2'))),
      { delimiter: ';' },
    ),
  'tabs in UTF-16': (rows) =>
    Buffer.from(`\ufeff${Papa.unparse(rows, { delimiter: '\t' })}`, 'utf16le'),
  'Windows-1252': (rows) => Buffer.from(Papa.unparse(rows).replaceAll('\u202f', ' '), 'latin1'),
  'old Mac line ends': (rows) => Papa.unparse(rows, { newline: '\r' }),
  'quotes and a space after each comma': (rows) =>
    Papa.unparse(rows, { quotes: true, delimiter: ', ' }),
  'upper case': (rows) => Papa.unparse(rows).toUpperCase(),
  'empty rows': (rows) =>
    Papa.unparse(rows.flatMap((cells, index) => (index > 1 ? [cells, ['', '']] : [cells]))),
  'title rows': (rows) => Papa.unparse([['Diary'], ['Exported', '2027-01-02'], [], ...rows]),
  'a workbook': (rows) => buildWorkbook({ Sheet1: rows }),
};

const toLowerCase = (lines) => lines.map((line) => line.toLowerCase());

describe.each(EXPECTED_FORMATS)(
  '$name',
  ({ name, delimiter = ',', choices, readings, exclusions = [] }) => {
    const text = readFixture(name);

    test('gives its readings', async () => {
      expect(listReadings(await planOnEmptyDevice(text, choices))).toEqual(readings);
    });

    test('lists each other row with its reason', async () => {
      expect(listExclusions(await planOnEmptyDevice(text, choices))).toEqual(exclusions);
    });

    test('adds nothing the second time', async () => {
      const device = createImportDevice();
      await device.importFile(text, choices);
      expect(await device.planFile(text, choices)).toMatchObject({
        changes: [],
        existingCount: readings.length,
      });
    });

    test.each(Object.keys(VARIANTS))('gives the same readings saved with %s', async (variant) => {
      const content = VARIANTS[variant](Papa.parse(text, { delimiter }).data);
      const plan = await planOnEmptyDevice(content, choices);
      expect(toLowerCase(listReadings(plan))).toEqual(toLowerCase(readings));
    });
  },
);
