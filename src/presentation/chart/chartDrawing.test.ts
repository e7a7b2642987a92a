import { pairs, sort } from 'd3-array';
import * as fc from 'fast-check';
import {
  buildFormatter,
  buildPeriod,
  getTimestampDaysAgo,
  listDailyFields,
} from '../../../test/support/periodFixtures';
import { filterPeriod } from '../../domain/period';
import { LIGHT_PALETTE } from '../tokens';
import { describeChart } from './chartDescription';
import { drawChart } from './chartDrawing';
import { buildLegend } from './chartLegend';

const SIZE = { width: 324, height: 250, fontSize: 20 };
const LARGE_TEXT_SIZE = { width: 269, height: 400, fontSize: 40 };
const STYLE = { palette: LIGHT_PALETTE, lineWidth: 3 };

function buildDailyPeriod(values) {
  return buildPeriod(listDailyFields(values.length, (index) => ({ valueMgdl: values[index] })));
}

function getLinePoints({ paths }) {
  const { d } = paths.find((path) => path.strokeWidth === STYLE.lineWidth);
  return Array.from(d.matchAll(/[ML]([-\d.]+),([-\d.]+)/g), ([, x, y]) => ({
    x: Number(x),
    y: Number(y),
  }));
}

function checkRandomCharts(assertChart) {
  const property = fc.property(
    fc.uniqueArray(fc.integer({ min: 20, max: 600 }), { minLength: 1, maxLength: 8 }),
    fc.constantFrom('mgdl', 'mmol'),
    fc.constantFrom('Any', 'Fasting'),
    fc.constantFrom(SIZE, LARGE_TEXT_SIZE),
    (values, unit, timing, size) => {
      const period = filterPeriod(buildDailyPeriod(values), timing);
      assertChart(drawChart(period, size, buildFormatter({ unit }), STYLE), values);
    },
  );
  fc.assert(property, { seed: 1, numRuns: 500 });
}

test('the line has one point for each reading', () => {
  checkRandomCharts((chart, values) => expect(getLinePoints(chart)).toHaveLength(values.length));
});

test('distinct values get distinct heights, so none is clamped', () => {
  checkRandomCharts((chart, values) => {
    expect(new Set(getLinePoints(chart).map(({ y }) => y)).size).toBe(values.length);
  });
});

test('every point lies inside the drawing', () => {
  checkRandomCharts((chart) => {
    const isOutside = ({ x, y }) => x < 0 || x > chart.width || y < 0 || y > chart.height;
    expect(getLinePoints(chart).filter(isOutside)).toEqual([]);
  });
});

test('no label is cut off at the top', () => {
  checkRandomCharts(({ labels, fontSize }) => {
    expect(labels.filter(({ y }) => y < 0.8 * fontSize)).toEqual([]);
  });
});

test('value labels never overlap', () => {
  checkRandomCharts(({ labels, fontSize }) => {
    const baselines = sort(labels.filter((label) => label.textAnchor === 'end').map(({ y }) => y));
    expect(Math.min(...pairs(baselines, (upper, lower) => lower - upper))).toBeGreaterThanOrEqual(
      fontSize,
    );
  });
});

test('horizontal distance is proportional to elapsed time', () => {
  const period = buildPeriod([0, 1, 11].map((days) => ({ takenAt: getTimestampDaysAgo(days) })));
  const [first, second, third] = getLinePoints(drawChart(period, SIZE, buildFormatter(), STYLE));
  expect((second.x - first.x) / (third.x - second.x)).toBeCloseTo(10, 1);
});

test('large text still labels the first and the last day', () => {
  const { labels } = drawChart(
    buildDailyPeriod([300]),
    LARGE_TEXT_SIZE,
    buildFormatter({ unit: 'mmol' }),
    STYLE,
  );
  const dateLabels = labels.filter((label) => label.textAnchor === 'middle');
  expect(dateLabels.map(({ text }) => text)).toEqual(['Dec', '9', 'Jan', '7']);
});

test('every limit keeps its label when a value of 600 compresses the bands', () => {
  const { labels } = drawChart(buildDailyPeriod([20, 600]), SIZE, buildFormatter(), STYLE);
  expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(['70', '99', '139']));
});

test.each([
  ['Any', 'mgdl', ['Normal: 70 to 99', 'Normal: 70 to 139']],
  ['Any', 'mmol', ['Normal: 3.9 to 5.5', 'Normal: 3.9 to 7.7']],
  ['BeforeMeal', 'mgdl', ['Normal: 70 to 99']],
  ['Bedtime', 'mgdl', ['Normal: 70 to 139']],
])('the legend for timing %s in %s is %j', (timing, unit, expectedTitles) => {
  const period = filterPeriod(buildDailyPeriod([100]), timing);
  const legend = buildLegend(period, buildFormatter({ unit }), STYLE);
  expect(legend.map(({ title }) => title)).toEqual(expectedTitles);
});

test('the accessibility label gives the count, dates, extremes and average', () => {
  expect(describeChart(buildDailyPeriod([60, 120, 210]), buildFormatter())).toBe(
    'Line chart of 3 readings, Dec 9, 2026 to Jan 7, 2027. Lowest 60, highest 210, average 130 milligrams per deciliter.',
  );
});
