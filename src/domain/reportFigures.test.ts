import { buildPeriod, getTimestampDaysAgo } from '../../test/support/periodFixtures';
import { computeReportFigures } from './reportFigures';

test('the covered days are the days with at least one reading', () => {
  const fields = [0, 0, 2, 20].map((age) => ({ takenAt: getTimestampDaysAgo(age) }));
  expect(computeReportFigures(buildPeriod(fields)).coveredDayCount).toBe(3);
});

test('the lows are the values that round below 70 mg/dL, lowest first', () => {
  const fields = [69.4, 70, 45, 69.5, 58].map((valueMgdl) => ({ valueMgdl }));
  const { lows } = computeReportFigures(buildPeriod(fields));
  expect(lows.map((low) => low.valueMgdl)).toEqual([45, 58, 69.4]);
});
