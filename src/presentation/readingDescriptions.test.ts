import { cross, range } from 'd3-array';
import { getLevel, LEVELS } from '../domain/category';
import { TIMINGS } from '../domain/reading';
import { fromMgdl } from '../domain/units';
import { Formatter } from './formatter';
import { getGaugePosition } from './gaugeGeometry';
import { explainLevel } from './levelExplanation';
import { describeMeasurement } from './readingDescriptions';

const ALL_MEASUREMENTS = cross(range(20, 601), TIMINGS, (valueMgdl, timing) => ({
  valueMgdl,
  timing,
}));

function createFormatter(unit) {
  return new Formatter(unit, { decimalSeparator: '.' }, 0);
}

function isTrueOfValue(sentence, value) {
  const [first, second] = sentence.match(/\d+(\.\d)?/g).map(Number);
  if (sentence.includes('before rounding')) return value === first;
  if (sentence.includes('below')) return value < first;
  return value >= first && value <= (second ?? Infinity);
}

test.each(['mgdl', 'mmol'])('in %s, every explanation is true of the displayed value', (unit) => {
  const formatter = createFormatter(unit);
  const contradictions = ALL_MEASUREMENTS.filter(
    (measurement) =>
      !isTrueOfValue(explainLevel(measurement, formatter), fromMgdl(measurement.valueMgdl, unit)),
  );
  expect(contradictions).toEqual([]);
});

test.each([explainLevel, describeMeasurement])(
  '%p never calls a low reading normal',
  (describeReading) => {
    const sentence = describeReading({ valueMgdl: 45, timing: 'Fasting' }, createFormatter('mgdl'));
    expect(sentence).toMatch(/\blow\b/i);
    expect(sentence).not.toMatch(/normal/i);
  },
);

test("the gauge marker always lies on its level's segment", () => {
  for (const measurement of ALL_MEASUREMENTS) {
    const segmentIndex = Math.floor(getGaugePosition(measurement) * LEVELS.length);
    expect(LEVELS[segmentIndex]).toBe(getLevel(measurement.valueMgdl, measurement.timing));
  }
});
