import { buildFormatter } from '../../../test/support/buildFormatter';
import { buildReport } from '../../../test/support/buildReport';
import { listDailyFields, TARGETS } from '../../../test/support/periodFixtures';

// Newest first, one a day: 1 Low, 2 other Normal, 4 Pre-Diabetic and 7 Diabetic. The sum is 1,862.
const FASTING_VALUES = [58, 85, 96, 104, 111, 118, 125, 140, 150, 160, 170, 175, 180, 190];
const READINGS = [
  ...listDailyFields(14, (index) => ({ valueMgdl: FASTING_VALUES[index] })),
  { timing: 'Bedtime', valueMgdl: 448 },
];
const MMOL_FORMATTER_OPTIONS = { unit: 'mmol', regionCode: 'NL', decimalSeparator: ',' };

function getSummaryText(readings, options?) {
  return buildReport(readings, options).pageTexts[0];
}

function listLowValues(summaryText) {
  return Array.from(summaryText.matchAll(/AM Fasting (\d+)/g), (match) => Number(match[1]));
}

beforeEach(() => setTimeZone('America/New_York'));

test.each([
  'Dec 9, 2026 to Jan 7, 2027 (30 days) Values in mg/dL · Generated Jan 7, 2027',
  'Average 154 mg/dL',
  'Estimated A1C 7.0% estimate, not a lab result',
  'Readings 15 on 14 days',
  'Lows 1 below 70',
  'Timing Readings Lowest Highest Average Dec 9 Dec 11 Dec 18 Dec 25 Jan 1',
  'Fasting 14 58 190 133 – – – 166 100 Before Meal 0 – – –',
  'Normal 3 (20%), 1 of them Low Pre-Diabetic 4 (27%) Diabetic 8 (53%)',
])('in mg/dL, the summary has "%s"', (expected) => {
  expect(getSummaryText(READINGS)).toContain(expected);
});

test.each([
  'Average 8,6 mmol/L',
  'Estimated A1C 7,0% 53 mmol/mol estimate, not a lab result',
  'Lows 1 below 3,9',
  'Fasting 14 3,2 10,6 7,4 – – – 9,2 5,5',
])('in mmol/L, the summary has "%s"', (expected) => {
  const formatter = buildFormatter(MMOL_FORMATTER_OPTIONS);
  expect(getSummaryText(READINGS, { formatter })).toContain(expected);
});

test.each([
  [90, /Average by month .* Average Oct Nov Dec Jan Fasting/],
  [365, /Average by quarter .* Average Q1 2026 Q2 2026 Q3 2026 Q4 2026 Q1 2027 Fasting/],
])('%d days have the column titles %s', (dayCount, pattern) => {
  expect(getSummaryText(READINGS, { dayCount })).toMatch(pattern);
});

describe('a report of one day', () => {
  test('names one date', () => {
    expect(getSummaryText([{}], { dayCount: 1 })).toContain('report Jan 7, 2027 (1 day)');
  });

  test('has no weekly averages', () => {
    expect(getSummaryText([{}], { dayCount: 1 })).not.toContain('Average by week');
  });
});

test('the header has the name and the date of birth', () => {
  const text = getSummaryText([{}], { patientName: 'Ada Okafor', birthDate: '1946-03-04' });
  expect(text).toContain('Ada Okafor Date of birth: March 4, 1946');
});

test('targets appear with the share of readings within them', () => {
  expect(getSummaryText(READINGS, { targets: TARGETS })).toContain(
    'targets: 6 of 15 (40%) Fasting and Before Meal: 80 to 130. After Meal and Bedtime: 80 to 180.',
  );
});

test('optional parts are absent by default', () => {
  expect(getSummaryText([{}])).not.toMatch(/target|Date of birth|missing|Lows Time/i);
});

test.each([
  [[{ startMs: Date.UTC(2026, 11), endMs: Date.UTC(2027, 0) }], 'report: December 2026.'],
  [[], 'report.'],
])('missing months %j give a warning that ends "%s"', (missingMonths, ending) => {
  expect(getSummaryText([{}], { missingMonths })).toContain(`may be missing from this ${ending}`);
});

test('the summary is scaled down only when its texts leave the charts no room', () => {
  const verboseFormatter = buildFormatter();
  verboseFormatter.formatMessage = (descriptor) =>
    `${verboseFormatter.i18n._(descriptor)} `.repeat(3);
  const getZoomPercent = (formatter) =>
    Number(/zoom:(\d+)%/.exec(buildReport(READINGS, { formatter, targets: TARGETS }).html)[1]);
  expect(getZoomPercent(buildFormatter())).toBe(100);
  expect(getZoomPercent(verboseFormatter)).toBeLessThan(100);
});

test.each([
  [65, false],
  [66, true],
])('with %d readings, whether the chart joins weekly averages is %s', (count, isAveraged) => {
  const text = getSummaryText(listDailyFields(count), { dayCount: 90 });
  expect(text.includes('Weekly average')).toBe(isAveraged);
});

describe('lows', () => {
  test('are listed newest first, with date, time, timing and note', () => {
    const readings = [
      { valueMgdl: 52, takenAt: '2026-12-20T21:44:00Z', timing: 'BeforeMeal', note: 'No lunch' },
      { valueMgdl: 63, takenAt: '2027-01-03T12:10:00Z' },
    ];
    expect(getSummaryText(readings)).toContain(
      'Note Jan 3, 2027 7:10 AM Fasting 63 Dec 20, 2026 4:44 PM Before Meal 52 No lunch Self-recorded',
    );
  });

  describe('that do not all fit', () => {
    // Each value from 30 to 69 once, in no order.
    const readings = listDailyFields(40, (index) => ({ valueMgdl: 30 + ((index * 7 + 3) % 40) }));

    test('are reduced to the lowest', () => {
      const values = listLowValues(getSummaryText(readings, { dayCount: 90 }));
      expect(values.slice(0, 10)).toEqual([30, 31, 32, 33, 34, 35, 36, 37, 38, 39]);
    });

    test('are followed by the number omitted', () => {
      const text = getSummaryText(readings, { dayCount: 90 });
      expect(text).toContain(`Lowest first. ${40 - listLowValues(text).length} more lows`);
    });

    test.each([undefined, 'Shaky'])('keep the short note %s', (note) => {
      const text = getSummaryText(
        readings.map((fields) => ({ ...fields, note })),
        { dayCount: 90 },
      );
      expect(text).not.toContain('See the list of all readings');
    });

    test('have no footnote when only a note is omitted', () => {
      const lows = [{ valueMgdl: 50, note: 'Shaky\n'.repeat(40) }];
      expect(getSummaryText(lows)).not.toContain('Lowest first');
    });

    test('keep their row when only the note is too long', () => {
      const note = 'Shaky\n'.repeat(12);
      const lows = listDailyFields(2, (index) => ({ valueMgdl: 50 + index, note }));
      expect(getSummaryText(lows)).toContain(
        'Jan 6, 2027 7:00 AM Fasting 51 See the list of all readings',
      );
    });
  });
});
