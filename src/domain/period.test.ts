import { buildPeriod, listDailyFields } from '../../test/support/periodFixtures';
import { filterPeriod, findMostFrequentTiming, hasTrend, splitByTimingGroup } from './period';

test('7 days are today and the 6 days before it', () => {
  const included = ['2027-01-07T23:59:59Z', '2027-01-01T00:00:00Z'];
  const excluded = ['2027-01-08T00:00:00Z', '2026-12-31T23:59:59Z'];
  const fields = [...included, ...excluded].map((takenAt) => ({ takenAt }));
  expect(buildPeriod(fields, 7).readings.map((reading) => reading.takenAt)).toEqual(included);
});

test('a timing filter keeps only that timing', () => {
  const period = buildPeriod([{ timing: 'Fasting' }, { timing: 'Bedtime' }]);
  expect(filterPeriod(period, 'Bedtime').readings).toMatchObject([{ timing: 'Bedtime' }]);
});

test('a trend needs 3 readings', () => {
  expect(hasTrend(buildPeriod(listDailyFields(2)))).toBe(false);
  expect(hasTrend(buildPeriod(listDailyFields(3)))).toBe(true);
});

test('finds the timing with most readings', () => {
  const fields = ['Fasting', 'Bedtime', 'Bedtime'].map((timing) => ({ timing }));
  expect(findMostFrequentTiming(buildPeriod(fields))).toBe('Bedtime');
});

test('a timing group without readings gets no period', () => {
  const period = buildPeriod([{ timing: 'AfterMeal' }, { timing: 'Bedtime' }]);
  expect(splitByTimingGroup(period)).toEqual([period]);
});
