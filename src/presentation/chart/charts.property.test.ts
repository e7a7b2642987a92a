import { pairs, sort } from 'd3-array';
import * as fc from 'fast-check';
import { buildParsedCharts, CHART_FORMATS } from '../../../test/support/parseChart';
import { buildPeriod, TARGETS } from '../../../test/support/periodFixtures';

const HOUR_COUNT = 30 * 24;
const MGDL_PER_UNIT = { mgdl: 1, mmol: 18 };
const GROUPS = {
  preprandial: {
    timings: ['Fasting', 'BeforeMeal'],
    preDiabetic: 100,
    diabetic: 126,
    upperTarget: 130,
  },
  postprandial: {
    timings: ['AfterMeal', 'Bedtime'],
    preDiabetic: 140,
    diabetic: 200,
    upperTarget: 180,
  },
};

const valueArbitrary = fc.oneof(
  { weight: 6, arbitrary: fc.integer({ min: 600, max: 2100 }).map((tenths) => tenths / 10) },
  { weight: 3, arbitrary: fc.constantFrom(69.4, 69.5, 99.4, 99.5, 139.4, 139.5) },
  { weight: 1, arbitrary: fc.integer({ min: 20, max: 600 }) },
);
const entryArbitrary = fc.record({
  hour: fc.nat(HOUR_COUNT - 1),
  valueMgdl: valueArbitrary,
  timing: fc.constantFrom('Fasting', 'BeforeMeal', 'AfterMeal', 'Bedtime'),
});
const caseArbitrary = fc.record({
  entries: fc.uniqueArray(entryArbitrary, {
    selector: ({ hour }) => hour,
    maxLength: 80,
    size: 'max',
  }),
  unit: fc.constantFrom('mgdl', 'mmol'),
  targets: fc.constantFrom(null, TARGETS),
  format: fc.constantFrom(...Object.keys(CHART_FORMATS)),
});

function getExpectedLevel(valueMgdl, { preDiabetic, diabetic }) {
  if (valueMgdl < 69.5) return 'Low';
  if (valueMgdl < preDiabetic - 0.5) return 'Normal';
  return valueMgdl < diabetic - 0.5 ? 'PreDiabetic' : 'Diabetic';
}

/** Pairs the markers, from left to right, with the chart's entries, from oldest to newest. */
function buildCaseCharts({ entries, ...options }) {
  const fields = entries.map(({ hour, ...entry }) => ({
    ...entry,
    takenAt: new Date(Date.UTC(2026, 11, 9, hour)).toISOString(),
  }));
  return buildParsedCharts(buildPeriod(fields), options).map((chart) => {
    const ownEntries = sort(entries, ({ hour }) => hour).filter(({ timing }) =>
      GROUPS[chart.group].timings.includes(timing),
    );
    const points = sort([...chart.markers, ...chart.outlierMarkers], ({ x }) => x).map(
      (marker, index) => ({ ...marker, ...ownEntries[index] }),
    );
    return {
      ...chart,
      ...options,
      entryCount: ownEntries.length,
      points,
      inliers: points.filter(({ level }) => level),
      outliers: points.filter(({ level }) => !level),
    };
  });
}

function checkRandomCharts(assertChart) {
  const property = fc.property(caseArbitrary, (testCase) =>
    buildCaseCharts(testCase).forEach(assertChart),
  );
  fc.assert(property, { seed: 17, numRuns: 100 });
}

test('each reading has one point, at its time', () => {
  checkRandomCharts(({ points, entryCount, band }) => {
    expect(points).toHaveLength(entryCount);
    for (const { x, hour } of points) {
      expect(((x - band.left) / (band.right - band.left)) * HOUR_COUNT).toBeCloseTo(hour, 1);
    }
  });
});

test('every point that is not pinned lies at its value', () => {
  checkRandomCharts(({ inliers, getValueAt }) => {
    for (const { y, valueMgdl } of inliers) expect(getValueAt(y)).toBeCloseTo(valueMgdl, 1);
  });
});

test('a point lies inside the band exactly when it is Normal and not low', () => {
  checkRandomCharts(({ points, band, group }) => {
    expect(points.filter(({ y }) => y >= band.top && y <= band.bottom)).toEqual(
      points.filter(({ valueMgdl }) => getExpectedLevel(valueMgdl, GROUPS[group]) === 'Normal'),
    );
  });
});

test('every point has the colour of its level', () => {
  checkRandomCharts(({ points, group }) => {
    expect(points.map(({ level = 'Diabetic' }) => level)).toEqual(
      points.map(({ valueMgdl }) => getExpectedLevel(valueMgdl, GROUPS[group])),
    );
  });
});

test('every axis label lies at its value', () => {
  checkRandomCharts(({ axisLabels, getValueAt, unit }) => {
    expect(axisLabels.length).toBeGreaterThanOrEqual(2);
    for (const { centerY, text } of axisLabels) {
      expect(getValueAt(centerY)).toBeCloseTo(Number(text) * MGDL_PER_UNIT[unit], 1);
    }
  });
});

test('axis labels never overlap', () => {
  checkRandomCharts(({ axisLabels, drawing }) => {
    const gaps = pairs(sort(axisLabels.map(({ y }) => y)), (upper, lower) => lower - upper);
    expect(Math.min(...gaps)).toBeGreaterThanOrEqual(drawing.fontSize);
  });
});

test('every pinned point is labelled with its value', () => {
  checkRandomCharts(({ outliers, outlierLabels, unit }) => {
    expect(outlierLabels).toHaveLength(outliers.length);
    for (const [index, { valueMgdl }] of outliers.entries()) {
      const labelledMgdl = Number(outlierLabels[index].text) * MGDL_PER_UNIT[unit];
      expect(Math.abs(labelledMgdl - valueMgdl)).toBeLessThan(1);
    }
  });
});

test('labels of pinned points never overlap', () => {
  checkRandomCharts(({ outlierLabels, drawing }) => {
    const distances = pairs(outlierLabels, (left, right) => right.x - left.x);
    expect(Math.min(...distances)).toBeGreaterThan(2 * drawing.fontSize);
  });
});

test('target lines lie at the limits of the timing group', () => {
  checkRandomCharts(({ targetYs, targets, group, getValueAt }) => {
    const expectedLimits = targets ? [80, GROUPS[group].upperTarget] : [];
    expect(targetYs.map(getValueAt)).toEqual(
      expectedLimits.map((limit) => expect.closeTo(limit, 1)),
    );
  });
});

test('no label is cut off at the top or the bottom', () => {
  checkRandomCharts(({ drawing: { labels, height, fontSize } }) => {
    expect(labels.filter(({ y }) => y < 0.8 * fontSize || y > height - 0.25 * fontSize)).toEqual(
      [],
    );
  });
});
