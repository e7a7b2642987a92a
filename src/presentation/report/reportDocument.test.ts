import * as fc from 'fast-check';
import { buildFormatter, buildPeriod, listDailyFields } from '../../../test/support/periodFixtures';
import { getPageSize } from './pageLayout';
import { paginateReadings } from './pagination';
import { buildReportDocument } from './reportDocument';

function buildDocument(readingFields, formatterOptions?) {
  return buildReportDocument(buildPeriod(readingFields), buildFormatter(formatterOptions), false);
}

test.each([
  ['US', 612, 792],
  ['CA', 612, 792],
  ['GB', 595, 842],
  [null, 595, 842],
])('region %s prints on %d by %d points', (regionCode, width, height) => {
  expect(buildDocument([{}], { regionCode }).pageSize).toEqual({ width, height });
});

test('the file name has the local date', () => {
  setTimeZone('Pacific/Auckland');
  expect(buildDocument([{}]).fileName).toBe('Blood-glucose-report-2027-01-08.pdf');
});

test('markup in a note is escaped', () => {
  expect(buildDocument([{ note: '<img src="x"> & $&' }]).html).toContain(
    '&lt;img src=&quot;x&quot;&gt; &amp; $&amp;',
  );
});

test('a low reading is labelled Low before its category', () => {
  expect(buildDocument([{ valueMgdl: 45 }]).html).toContain('Low</b> (Normal)');
});

test('a line break in a note is kept', () => {
  expect(buildDocument([{ note: 'Toast\r\nTea' }]).html).toContain('Toast<br>Tea');
});

test('the document references no external resource', () => {
  expect(buildDocument([{}]).html).not.toMatch(/src=|href=|url\(|@import|<script/);
});

test.each([
  [false, ['12:05 PM', '12:05 AM']],
  [true, ['12:05', '00:05']],
])('with uses24HourClock %s, noon and midnight print as %j', (uses24HourClock, expectedTimes) => {
  const readings = [{ takenAt: '2027-01-07T12:05:00Z' }, { takenAt: '2027-01-07T00:05:00Z' }];
  const { html } = buildDocument(readings, { uses24HourClock });
  expect(html.replace(/\s/g, ' ').match(/\d\d:05[^<]*/g)).toEqual(expectedTimes);
});

test('the A1C uses the regional decimal separator', () => {
  const readings = listDailyFields(14, () => ({ valueMgdl: 154 }));
  expect(buildDocument(readings, { unit: 'mmol', decimalSeparator: ',' }).html).toContain('7,0%');
});

test('pagination keeps every reading once, in order', () => {
  const notesArbitrary = fc.array(fc.string({ unit: 'binary', maxLength: 280, size: 'max' }), {
    maxLength: 30,
    size: 'max',
  });
  const property = fc.property(notesArbitrary, (notes) => {
    const { readings } = buildPeriod(notes.map((note) => ({ note })));
    expect(paginateReadings(readings, getPageSize('US')).flat()).toEqual(readings);
  });
  fc.assert(property, { seed: 1, numRuns: 25 });
});
