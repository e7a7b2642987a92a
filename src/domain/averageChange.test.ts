import { buildPeriod, buildTimeline, getTimestampDaysAgo } from '../../test/support/periodFixtures';
import { findAverageChange } from './averageChange';
import { filterPeriod } from './period';

function repeatFields(count, daysAgo, valueMgdl, timing = 'Fasting') {
  return Array(count).fill({ takenAt: getTimestampDaysAgo(daysAgo), valueMgdl, timing });
}

function listBothPeriods(previousMgdl, currentMgdl, timing = 'Fasting', count = 5) {
  return [
    ...repeatFields(count, 45, previousMgdl, timing),
    ...repeatFields(count, 15, currentMgdl, timing),
  ];
}

function findChange(fields, { timing = 'Any', unit = 'mgdl' } = {}) {
  return findAverageChange(buildTimeline(fields), filterPeriod(buildPeriod(fields), timing), unit);
}

test.each([
  ['mgdl', 130, 116, 'lower', 14],
  ['mgdl', 130, 135, 'higher', 5],
  ['mgdl', 130, 126, 'same', 4],
  // 7.3 to 7.0, and 7.0 to 7.2.
  ['mmol', 131.4, 126, 'lower', 5.4],
  ['mmol', 126, 129.6, 'same', 3.6],
])('in %s, %d then %d is %s', (unit, previousMgdl, currentMgdl, direction, differenceMgdl) => {
  expect(findChange(listBothPeriods(previousMgdl, currentMgdl), { unit })).toMatchObject({
    direction,
    differenceMgdl,
  });
});

test('subtracts the displayed averages, not the unrounded ones', () => {
  expect(findChange(listBothPeriods(124.5, 120.4))).toMatchObject({
    direction: 'lower',
    differenceMgdl: 5,
  });
});

test('the period before is 30 to 59 days ago', () => {
  const fields = [
    ...repeatFields(5, 29, 100),
    ...repeatFields(3, 30, 110),
    ...repeatFields(3, 59, 130),
    ...repeatFields(3, 60, 500),
  ];
  expect(findChange(fields)).toMatchObject({ averageMgdl: 100, differenceMgdl: 20 });
});

test.each([
  [4, 5],
  [5, 4],
])('%d earlier and %d current readings give no comparison', (previousCount, currentCount) => {
  expect(
    findChange([...repeatFields(previousCount, 45, 150), ...repeatFields(currentCount, 15, 120)]),
  ).toBeUndefined();
});

describe('the compared timing', () => {
  const AFTER_MEAL = listBothPeriods(190, 170, 'AfterMeal', 6);
  const BEDTIME = listBothPeriods(140, 150, 'Bedtime', 7);
  const ALL_TIMINGS = [...listBothPeriods(130, 116), ...AFTER_MEAL, ...BEDTIME];

  test('is Fasting, even when another has more readings', () => {
    expect(findChange(ALL_TIMINGS)).toMatchObject({ timing: 'Fasting', differenceMgdl: 14 });
  });

  test('is the filtered one', () => {
    expect(findChange(ALL_TIMINGS, { timing: 'AfterMeal' })).toMatchObject({
      timing: 'AfterMeal',
      differenceMgdl: 20,
    });
  });

  test('is never replaced when the filtered one has too few readings', () => {
    expect(findChange(ALL_TIMINGS, { timing: 'BeforeMeal' })).toBeUndefined();
  });

  test('is the one with most readings when Fasting has too few', () => {
    const fields = [...listBothPeriods(130, 116, 'Fasting', 4), ...AFTER_MEAL, ...BEDTIME];
    expect(findChange(fields)).toMatchObject({ timing: 'Bedtime', differenceMgdl: 10 });
  });
});
