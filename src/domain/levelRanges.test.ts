import { getLevelRanges } from './levelRanges';
import { toValueText } from './units';

test.each([
  ['Fasting', 'mgdl', ['20-69', '70-99', '100-125', '126-600']],
  ['AfterMeal', 'mgdl', ['20-69', '70-139', '140-199', '200-600']],
  ['Fasting', 'mmol', ['1.1-3.8', '3.9-5.5', '5.6-6.9', '7.0-33.3']],
  ['AfterMeal', 'mmol', ['1.1-3.8', '3.9-7.7', '7.8-11.0', '11.1-33.3']],
])('the levels for %s in %s are %j', (timing, unit, expectedRanges) => {
  const { Low, Normal, PreDiabetic, Diabetic } = getLevelRanges(timing, unit);
  const ranges = [Low, Normal, PreDiabetic, Diabetic].map(
    ({ minMgdl, maxMgdl }) => `${toValueText(minMgdl, unit)}-${toValueText(maxMgdl, unit)}`,
  );
  expect(ranges).toEqual(expectedRanges);
});
