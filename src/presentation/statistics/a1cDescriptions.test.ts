import { buildFormatter } from '../../../test/support/buildFormatter';
import {
  buildPeriod,
  getTimestampDaysAgo,
  listDailyFields,
} from '../../../test/support/periodFixtures';
import { describeA1c } from './a1cDescriptions';

const MEAN_OF_154 = listDailyFields(14, () => ({ valueMgdl: 154 }));

test.each([
  [{ regionCode: 'US', unit: 'mmol' }, '7.0%', undefined],
  [{ regionCode: 'GB', unit: 'mmol' }, '7.0%', '53 mmol/mol'],
  [{ regionCode: 'DE', unit: 'mgdl', decimalSeparator: ',' }, '7,0%', '53 mmol/mol'],
])('with %j, a mean of 154 mg/dL reads %s and %s', (region, percentage, mmolPerMol) => {
  expect(describeA1c(buildPeriod(MEAN_OF_154), buildFormatter(region))).toEqual({
    percentage,
    mmolPerMol,
    caption: 'estimate, not a lab result',
  });
});

test('7 days ask for a longer range', () => {
  expect(describeA1c(buildPeriod(MEAN_OF_154, 7), buildFormatter())).toEqual({
    caption: 'Not enough readings yet.',
    requirement: 'An estimate takes at least 14 days.',
    advice: 'Choose a longer range.',
  });
});

test.each([
  [[0, 1, 2, 3, 4, 5, 6, 7, 13], '1 more reading.'],
  [[1, 2, 3, 4, 5, 13], '4 more readings.'],
  [[0, 1, 2, 3, 4, 5, 6, 7, 8, 9], '1 more reading, on Jan 11.'],
  [[0, 1, 2, 3, 4, 5, 6], '3 more readings, the last on Jan 14.'],
  [
    [20, 20, 20, 21, 21, 21, 22, 22, 22, 23, 23, 23],
    '3 more readings on 3 different days, the first today and the last on Jan 9.',
  ],
  [
    [...Array(9).fill(0), 13],
    '5 more readings on 5 different days, the first tomorrow and the last on Jan 12.',
  ],
  // These leave the range before enough further days can be logged.
  [[27, 28, 29], '10 more readings on 7 different days, the first today and the last on Jan 20.'],
])('readings from %j days ago still need %s', (daysAgoList, expectedText) => {
  const period = buildPeriod(daysAgoList.map((days) => ({ takenAt: getTimestampDaysAgo(days) })));
  expect(describeA1c(period, buildFormatter()).advice).toBe(`Still needed: ${expectedText}`);
});
