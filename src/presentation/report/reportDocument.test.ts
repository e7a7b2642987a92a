import * as fc from 'fast-check';
import { buildFormatter } from '../../../test/support/buildFormatter';
import { buildReport } from '../../../test/support/buildReport';
import { getTimestampDaysAgo, listDailyFields } from '../../../test/support/periodFixtures';
import { TIMINGS } from '../../domain/reading';

function listMatchedNumbers(text, pattern) {
  return Array.from(text.matchAll(pattern), (match) => Number(match[1])).sort((a, b) => a - b);
}

beforeEach(() => setTimeZone('America/New_York'));

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['GB', 595, 842],
  [null, 595, 842],
])('region %s prints on %d by %d points', (regionCode, width, height) => {
  const { pageSize } = buildReport([{}], { formatter: buildFormatter({ regionCode }) });
  expect(pageSize).toEqual({ width, height });
});

test('the language of the document is that of the formatter', () => {
  const { html } = buildReport([{}], { formatter: buildFormatter({ regionCode: 'IE' }) });
  expect(html).toContain('<html lang="en-IE">');
});

test('the file name has the local date', () => {
  setTimeZone('Pacific/Auckland');
  expect(buildReport([{}]).fileName).toBe('Blood-glucose-report-2027-01-08.pdf');
});

test('the document references no external resource', () => {
  expect(buildReport([{}]).html).not.toMatch(/src=|href=|url\(|@import|<script/);
});

test.each([
  ['a short note', '<img> & $&'],
  ['a long note', '<img> & $& '.repeat(20).trim()],
])('markup in %s stays text', (_name, note) => {
  const { pageTexts } = buildReport([{ valueMgdl: 55, note }]);
  expect(pageTexts).toEqual([expect.stringContaining(note), expect.stringContaining(note)]);
});

test('markup in the name is escaped wherever it appears', () => {
  expect(buildReport([{}], { patientName: '<img src=x>' }).html).not.toContain('<img');
});

test('every footer has the name and its page number', () => {
  const { pageTexts } = buildReport([{}], { patientName: 'Ada & <Bo>' });
  expect(pageTexts.map((text) => text.split('not a diagnosis. ')[1].trim())).toEqual([
    'Ada & <Bo> · mg/dL · Page 1 of 2',
    'Ada & <Bo> · mg/dL · Page 2 of 2',
  ]);
});

test.each([
  [45, '45 Low 7:00 AM', '45 Low (Normal)'],
  [94, '94 7:00 AM', '94 Normal'],
  [112, '112 △ 7:00 AM', '112 Pre-Diabetic △'],
  [299, '299 ▲ 7:00 AM', '299 Diabetic ▲ '],
  [300, '300 ▲▲ 7:00 AM', '300 Diabetic ▲▲'],
])('fasting %d is "%s" in the grid and "%s" in the table', (valueMgdl, gridText, tableText) => {
  const [grid, table] = buildReport([{ valueMgdl }]).pageTexts[1].split('All readings');
  expect(grid).toContain(`Thu, Jan 7 ${gridText}`);
  expect(table).toContain(`Jan 7, 2027 7:00 AM Fasting ${tableText}`);
});

test('the grid marks a reading that has a note', () => {
  const { pageTexts } = buildReport(
    listDailyFields(2, (index) => (index === 1 ? { note: 'Tea' } : {})),
  );
  expect(pageTexts[1]).toContain('7:00 AM Wed, Jan 6 112 △ 7:00 AM ✎');
});

test('the grid explains its marks', () => {
  expect(buildReport([{}]).pageTexts[1]).toContain(
    '△ Pre-Diabetic · ▲ Diabetic · ▲▲ 300 or more · ✎ has a note',
  );
});

test('the grid names a folded gap', () => {
  expect(buildReport([{}]).pageTexts[1]).toContain('No readings from Dec 9 to Jan 6 (29 days)');
});

test('the grid and the table give the time where a reading was taken', () => {
  const { pageTexts } = buildReport([{ takenAt: '2026-12-20T01:30:00Z', utcOffsetMinutes: 330 }]);
  expect(pageTexts[1]).toContain('Sat, Dec 19 112 △ 8:30 PM 7:00 AM where taken');
  expect(pageTexts[1]).toContain('Pre-Diabetic △ It was 7:00 AM on Dec 20 where this was taken.');
});

test('a line break in a note is kept', () => {
  expect(buildReport([{ note: 'Toast\r\nTea' }]).html).toContain('Toast<br>Tea');
});

test.each([
  ['Late dinner', 1],
  ['Late dinner '.repeat(10), 6],
])('the note "%s" spans %d columns', (note, columnCount) => {
  expect(buildReport([{ note }]).html).toContain(`colspan="${columnCount}">Late dinner`);
});

test.each([
  ['capitals', 6, 'WALKED FOR HALF AN HOUR AFTER A LATE DINNER '],
  ['Tamil', 7, 'இன்று காலை உணவுக்குப் பிறகு அரை மணி நேரம் நடந்தேன் '],
])('30 notes of 280 characters in %s take at most %d pages', (_name, maxPageCount, phrase) => {
  const readings = listDailyFields(30, () => ({ note: ''.padEnd(280, phrase) }));
  expect(buildReport(readings).pageCount).toBeLessThanOrEqual(maxPageCount);
});

test.each([
  [false, '12:05 AM 112 △ 12:05 PM'],
  [true, '00:05 112 △ 12:05 No'],
])('with uses24HourClock %s, midnight and noon print as "%s"', (uses24HourClock, expected) => {
  const readings = [{ takenAt: '2027-01-07T17:05:00Z' }, { takenAt: '2027-01-07T05:05:00Z' }];
  const { pageTexts } = buildReport(readings, { formatter: buildFormatter({ uses24HourClock }) });
  expect(pageTexts[1]).toContain(expected);
});

test('each reading is once in the grid and once in the table', () => {
  const fieldsArbitrary = fc.record({
    takenAt: fc.oneof(fc.constant(3), fc.nat(364)).map(getTimestampDaysAgo),
    timing: fc.constantFrom(...TIMINGS),
    note: fc.constantFrom(undefined, 'Tea', 'Long walk '.repeat(28)),
  });
  const listArbitrary = fc.array(fieldsArbitrary, { minLength: 1, maxLength: 400, size: 'max' });
  const property = fc.property(listArbitrary, (fieldsList) => {
    const readings = fieldsList.map((fields, index) => ({ ...fields, valueMgdl: 40 + index }));
    const values = readings.map((reading) => reading.valueMgdl);
    const text = buildReport(readings, { dayCount: 365 }).pageTexts.slice(1).join(' ');
    expect(listMatchedNumbers(text, / (\d{2,3}) (?:Low |△ |▲+ )?\d:00 AM/g)).toEqual(values);
    expect(listMatchedNumbers(text, /AM (?:Fasting|\w+ Meal|Bedtime) (\d+)/g)).toEqual(values);
  });
  fc.assert(property, { seed: 1, numRuns: 15 });
});
