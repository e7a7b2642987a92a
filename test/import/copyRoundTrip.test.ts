import * as fc from 'fast-check';
import { readdirSync, readFileSync } from 'node:fs';
import Papa from 'papaparse';
import { TIMINGS } from '../../src/domain/reading';
import { Formatter } from '../../src/presentation/formatter';
import { buildCopyText } from '../../src/presentation/import/copyDocument';
import { buildReading } from '../support/buildReading';
import {
  buildCopy,
  GERMAN_REGION,
  planOnEmptyDevice,
  readFixture,
  US_REGION,
} from './importDevice';

const FROZEN_READINGS = [
  {
    id: '7c0e5d1a-0000-4000-8000-000000000001',
    valueMgdl: 111.6,
    takenAt: '2027-01-06T12:36:41.250Z',
    utcOffsetMinutes: -300,
    note: '=1+1',
    createdAt: '2027-01-06T12:36:50.000Z',
    updatedAt: '2027-01-06T18:00:00.000Z',
  },
  {
    id: '7c0e5d1a-0000-4000-8000-000000000002',
    valueMgdl: 65,
    takenAt: '2026-07-04T18:05:00.000Z',
    utcOffsetMinutes: 120,
    timing: 'AfterMeal',
    note: 'Café, "two" cups\nthen a walk',
    source: 'watch',
    createdAt: '2026-07-04T18:05:09.000Z',
    updatedAt: '2026-07-04T18:05:09.000Z',
  },
  {
    id: '7c0e5d1a-0000-4000-8000-000000000003',
    valueMgdl: 204,
    takenAt: '2026-02-04T03:10:00.000Z',
    timing: 'Bedtime',
    source: 'tablet',
    createdAt: '2026-02-04T03:11:00.000Z',
    updatedAt: '2026-02-04T03:11:00.000Z',
  },
].map(buildReading);

async function restoreReadings(text) {
  return (await planOnEmptyDevice(text)).changes.map(({ reading }) => reading);
}

describe('the frozen copy of release 1.1', () => {
  test('restores field for field', async () => {
    expect(await restoreReadings(readFixture('copy-v1'))).toEqual(FROZEN_READINGS);
  });

  test('is what Save a copy writes', async () => {
    setTimeZone('America/New_York');
    expect(await buildCopy(FROZEN_READINGS)).toBe(readFixture('copy-v1'));
  });

  test('is the example in the docs', async () => {
    const [, example] = /```csv\n([^`]+)```/.exec(readFileSync('docs/import.md', 'utf8'));
    expect(await restoreReadings(example)).toEqual(FROZEN_READINGS);
  });

  test.each([
    ['month first', '$2/$3/$1,'],
    ['day first', '$3.$2.$1,'],
  ])('needs no question after a spreadsheet saves its dates %s', async (_name, replacement) => {
    const text = readFixture('copy-v1').replace(/^(\d{4})-(\d\d)-(\d\d),/gm, replacement);
    expect(await restoreReadings(text)).toEqual(FROZEN_READINGS);
  });
});

test.each(['=1+1', '-5 after walk', '+2', '@home', '=A1\nsecond line', '1/2', '007', 'TRUE'])(
  'the note %j is written as text',
  async (note) => {
    const { data } = Papa.parse(await buildCopy([buildReading({ note })]));
    expect(data[1][6]).toBe(`'${note}`);
  },
);

test('a region with a decimal comma gets semicolons', async () => {
  const text = await buildCopy([buildReading({ valueMgdl: 111.6 })], 'mmol', GERMAN_REGION);
  expect(text).toContain('\r\n2027-01-07;12:00;6,2;mmol/L;');
});

const LANGUAGES = readdirSync('src/locales').flatMap((name) => /^(.+)\.po$/.exec(name)?.[1] ?? []);

test.each(LANGUAGES)(
  'the visible columns of a copy in "%s" are readable on their own',
  async (language) => {
    const formatter = new Formatter('mgdl', US_REGION, 0);
    formatter.i18n.load(
      formatter.i18n.locale,
      jest.requireActual(`../../src/locales/${language}`).messages,
    );
    const fields = TIMINGS.map((timing, index) => ({
      timing,
      valueMgdl: 100 + index,
      note: `n${index}`,
      takenAt: `2027-01-0${7 - index}T15:00:00.000Z`,
    }));
    const { data } = Papa.parse(await buildCopyText(fields.map(buildReading), formatter));
    const plan = await planOnEmptyDevice(Papa.unparse(data.map((cells) => cells.slice(0, 7))));
    expect(plan).toMatchObject({
      guessedColumns: [],
      changes: fields.map((reading) => ({ reading, adjustments: [] })),
    });
  },
);

test('a copy longer than one parser chunk restores whole', async () => {
  const readings = Array.from({ length: 1200 }, (_, index) =>
    buildReading({
      takenAt: new Date(1.7e12 - index * 3_600_000).toISOString(),
      note: `"a",\n`.repeat(50) + index,
    }),
  );
  expect(await restoreReadings(await buildCopy(readings))).toEqual(readings);
});

test('any readings restore field for field, whatever the zones, unit and region', async () => {
  const timeZone = fc.constantFrom(
    'UTC',
    'America/New_York',
    'Asia/Kathmandu',
    'Pacific/Kiritimati',
    'Australia/Lord_Howe',
  );
  const timestamp = fc
    .oneof(fc.integer({ min: 0, max: 2e12 }), fc.constant(Date.parse('2026-11-01T06:30:00Z')))
    .map((epochMs) => new Date(epochMs).toISOString());
  const notePart = fc.oneof(
    fc.constantFrom(
      ...'=+-@\'",; \t\r\n1',
      'n/a',
      'Date',
      'average',
      'control test',
      'After Meal',
      '2025-03-14',
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const reading = fc
    .record({
      id: fc.uuid(),
      valueMgdl: fc.integer({ min: 195, max: 6004 }).map((tenths) => tenths / 10),
      takenAt: timestamp,
      utcOffsetMinutes: fc.option(fc.integer({ min: -720, max: 840 }), { nil: undefined }),
      timing: fc.constantFrom(...TIMINGS),
      note: fc.array(notePart, { maxLength: 4 }).map((parts) => parts.join('') || undefined),
      source: fc.constantFrom('phone', 'tablet', 'watch'),
      createdAt: timestamp,
      updatedAt: timestamp,
    })
    .map(buildReading);
  const scenario = fc.record({
    readings: fc.uniqueArray(reading, { minLength: 1, selector: ({ id }) => id }),
    unit: fc.constantFrom('mgdl', 'mmol'),
    region: fc.constantFrom(US_REGION, GERMAN_REGION),
    savingZone: timeZone,
    restoringZone: timeZone,
  });
  const indexById = (readings) => Object.fromEntries(readings.map((each) => [each.id, each]));

  await fc.assert(
    fc.asyncProperty(scenario, async ({ readings, unit, region, savingZone, restoringZone }) => {
      setTimeZone(savingZone);
      const text = await buildCopy(readings, unit, region);
      setTimeZone(restoringZone);
      expect(indexById(await restoreReadings(text))).toEqual(indexById(readings));
    }),
    { seed: 19, numRuns: Number(process.env.COPY_RUN_COUNT ?? 150) },
  );
});
