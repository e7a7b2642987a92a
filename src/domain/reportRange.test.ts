import { addReportDate, findLastReportDate, resolveRange, restoreRange } from './reportRange';

const CONTEXT = { today: '2027-01-07', lastReportDate: '2026-12-01' };

describe('resolveRange', () => {
  test.each([
    [{ type: 'preset', dayCount: 90 }, 90],
    [{ type: 'dayCount', text: '45' }, 45],
  ])('%j gives %d days', (range, dayCount) => {
    expect(resolveRange(range, CONTEXT)).toEqual({ dayCount });
  });

  test.each([
    ['2027-01-07', { dayCount: 1 }],
    ['2026-10-31', { dayCount: 69 }],
    ['2026-01-08', { dayCount: 365 }],
    ['2026-01-07', { error: 'startTooOld' }],
    ['2027-01-08', { error: 'startInFuture' }],
  ])('since %s gives %j', (date, expected) => {
    setTimeZone('America/New_York');
    expect(resolveRange({ type: 'sinceDate', date }, CONTEXT)).toEqual(expected);
  });

  test('since the last report includes the day of that report', () => {
    expect(resolveRange({ type: 'sinceLastReport' }, CONTEXT)).toEqual({ dayCount: 38 });
  });
});

describe('restoreRange', () => {
  test('defaults to 30 days', () => {
    expect(restoreRange(undefined, CONTEXT)).toEqual({ type: 'preset', dayCount: 30 });
  });

  test('keeps a valid range', () => {
    const range = { type: 'dayCount', text: '45' };
    expect(restoreRange(range, CONTEXT)).toBe(range);
  });

  test('replaces a start date that has become too old with 365 days', () => {
    const range = restoreRange({ type: 'sinceDate', date: '2025-12-01' }, CONTEXT);
    expect(range).toEqual({ type: 'dayCount', text: '365' });
  });

  test('replaces since the last report with 30 days when there is no report', () => {
    const range = restoreRange({ type: 'sinceLastReport' }, { today: '2027-01-07' });
    expect(range).toEqual({ type: 'preset', dayCount: 30 });
  });
});

test.each([
  [[], undefined],
  [['2028-01-07'], undefined],
  [['2027-01-07'], '2027-01-07'],
  [['2027-01-07', '2026-10-01'], '2026-10-01'],
  [['2027-01-06', '2026-10-01'], '2027-01-06'],
  [['2028-01-07', '2026-10-01'], '2026-10-01'],
])('on 7 January 2027, the last report of %j is %s', (reportDates, expected) => {
  expect(findLastReportDate(reportDates, '2027-01-07')).toBe(expected);
});

test.each([
  [['2026-10-01', '2026-07-01']],
  [['2027-01-07', '2026-10-01']],
  [['2028-01-07', '2026-10-01']],
])('adding today to %j keeps today and the report before it', (reportDates) => {
  expect(addReportDate(reportDates, '2027-01-07')).toEqual(['2027-01-07', '2026-10-01']);
});
