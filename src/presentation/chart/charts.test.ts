import { buildParsedCharts } from '../../../test/support/parseChart';
import {
  buildPeriod,
  getTimestampDaysAgo,
  listDailyFields,
  TARGETS,
} from '../../../test/support/periodFixtures';
import { filterPeriod } from '../../domain/period';

function buildDailyChart(values, options = {}, dayCount = 30) {
  const fields = listDailyFields(values.length, (index) => ({ valueMgdl: values[index] }));
  return buildParsedCharts(buildPeriod(fields, dayCount), options)[0];
}

function buildChartOfDays(daysAgoList) {
  const fields = daysAgoList.map((daysAgo) => ({ takenAt: getTimestampDaysAgo(daysAgo) }));
  return buildParsedCharts(buildPeriod(fields, 90))[0];
}

test.each([
  [[], 'Any', []],
  [['Fasting', 'BeforeMeal'], 'Any', ['Fasting and Before Meal']],
  [['Bedtime'], 'Any', ['After Meal and Bedtime']],
  [['AfterMeal', 'Fasting'], 'Any', ['Fasting and Before Meal', 'After Meal and Bedtime']],
  [['AfterMeal', 'Fasting'], 'AfterMeal', ['After Meal']],
])('timings %j with filter %s give the charts %j', (timings, filter, titles) => {
  const period = filterPeriod(buildPeriod(timings.map((timing) => ({ timing }))), filter);
  expect(buildParsedCharts(period).map(({ title }) => title)).toEqual(titles);
});

test('each low gets a low marker at its value', () => {
  const { markers, getValueAt } = buildDailyChart([120, 58, 110, 21, 70]);
  const lowMarkers = markers.filter(({ level }) => level === 'Low');
  expect(lowMarkers.map(({ y }) => Math.round(getValueAt(y)))).toEqual([58, 21]);
});

test('the four levels differ in shape, whatever their size', () => {
  const markerPaths = buildDailyChart([58, 90, 110, 140]).drawing.paths.filter(
    ({ fill, stroke }) => fill && stroke,
  );
  expect(new Set(markerPaths.map(({ d }) => d.replace(/[\d.]/g, ''))).size).toBe(4);
});

describe('a reading of 600 among readings of 126 to 138', () => {
  const VALUES = [126, 138, 600, 130, 134];

  test.each([
    ['mgdl', '600'],
    ['mmol', '33.3'],
  ])('is labelled in %s', (unit, text) => {
    expect(buildDailyChart(VALUES, { unit }).outlierLabels).toMatchObject([{ text }]);
  });

  test('is pinned just above the rest', () => {
    const { outlierMarkers, getValueAt } = buildDailyChart(VALUES);
    // 138, plus 9% of the axis from 70 to 138.
    expect(getValueAt(outlierMarkers[0].y)).toBeCloseTo(144.12, 1);
  });

  test('is pinned together with its retest', () => {
    expect(buildDailyChart([560, ...VALUES]).outlierLabels).toMatchObject([
      { text: '600' },
      { text: '560' },
    ]);
  });
});

test('evenly spread high readings are not pinned', () => {
  expect(buildDailyChart([150, 220, 290, 360, 430, 500]).outlierMarkers).toEqual([]);
});

test.each([
  [7, [4]],
  [8, [2, 2]],
  [75, [2, 2]],
])('readings %d days apart give lines of %j points', (gapDayCount, pointCounts) => {
  const { readingLines } = buildChartOfDays([0, 1, 1 + gapDayCount, 2 + gapDayCount]);
  expect(readingLines.map((points) => points.length)).toEqual(pointCounts);
});

describe('a dense chart', () => {
  // Each week averages 1 more than the week after it.
  const VALUES = Array.from(
    { length: 84 },
    (_, daysAgo) => 120 + Math.floor(daysAgo / 7) + 5 * ((daysAgo % 7) - 3),
  );

  test('keeps a marker for every reading', () => {
    expect(buildDailyChart(VALUES, {}, 90).markers).toHaveLength(84);
  });

  test('joins weekly averages instead of readings', () => {
    const { readingLines, averageLines, getValueAt } = buildDailyChart(VALUES, {}, 90);
    expect(readingLines).toEqual([]);
    expect(averageLines[0].map(({ y }) => Math.round(getValueAt(y)))).toEqual([
      120, 121, 122, 123, 124, 125, 126, 127, 128, 129, 130, 131,
    ]);
  });

  test('joins daily averages in a range of 30 days', () => {
    const fields = [100, 110, 150].flatMap((valueMgdl) =>
      listDailyFields(30, () => ({ valueMgdl })),
    );
    const [{ averageLines, getValueAt }] = buildParsedCharts(buildPeriod(fields));
    expect(averageLines[0].map(({ y }) => Math.round(getValueAt(y)))).toEqual(Array(30).fill(120));
  });

  test('breaks the line of averages at a gap', () => {
    const daysAgoList = [0, 7, 14, 70, 77].flatMap((daysAgo) => Array(20).fill(daysAgo));
    expect(buildChartOfDays(daysAgoList).averageLines.map((points) => points.length)).toEqual([
      3, 2,
    ]);
  });
});

test.each([
  ['phone', 30, ['Dec 9', 'Dec 19', 'Dec 28', 'Jan 7']],
  ['largeText', 30, ['Dec 9', 'Jan 7']],
  ['pdf', 1, ['Jan 7']],
])('the %s format labels %d days with %j', (format, dayCount, texts) => {
  const { dateLabels } = buildDailyChart([120], { format }, dayCount);
  expect(dateLabels.map(({ text }) => text)).toEqual(texts);
});

test.each([
  ['mgdl', ['Normal: 70 to 99', 'Normal: 70 to 139']],
  ['mmol', ['Normal: 3.9 to 5.5', 'Normal: 3.9 to 7.7']],
])('each legend gives its own band in %s', (unit, labels) => {
  const period = buildPeriod([{ timing: 'Fasting' }, { timing: 'Bedtime' }]);
  expect(buildParsedCharts(period, { unit }).map(({ legend }) => legend[0].label)).toEqual(labels);
});

test('the legend lists only the marks that the chart contains', () => {
  const { legend } = buildDailyChart([58, 130, 600], { targets: TARGETS });
  expect(legend.map(({ label }) => label)).toEqual([
    'Normal: 70 to 99',
    'Low',
    'Diabetic',
    'Above the chart',
    'Target: 80 to 130',
  ]);
});

test('the accessibility label gives the count, dates, extremes, average and categories', () => {
  expect(buildDailyChart([100, 110, 210]).accessibilityLabel).toBe(
    'Line chart of 3 readings, Dec 9, 2026 to Jan 7, 2027. Lowest 100, highest 210, average 140 milligrams per deciliter. Pre-Diabetic 2 (67%). Diabetic 1 (33%).',
  );
});
