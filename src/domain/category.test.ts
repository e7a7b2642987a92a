import { getCategory, isLow } from './category';
import { toMgdl } from './units';

test.each([
  ['Fasting', 'mgdl', [99, 100, 125, 126]],
  ['BeforeMeal', 'mgdl', [99, 100, 125, 126]],
  ['AfterMeal', 'mgdl', [139, 140, 199, 200]],
  ['Bedtime', 'mgdl', [139, 140, 199, 200]],
  ['Fasting', 'mmol', [5.5, 5.6, 6.9, 7.0]],
  ['AfterMeal', 'mmol', [7.7, 7.8, 11.0, 11.1]],
])('%s in %s changes category within %j', (timing, unit, values) => {
  const categories = values.map((value) => getCategory(toMgdl(value, unit), timing));
  expect(categories).toEqual(['Normal', 'PreDiabetic', 'PreDiabetic', 'Diabetic']);
});

test.each([
  [69, 'mgdl', true],
  [70, 'mgdl', false],
  [3.8, 'mmol', true],
  [3.9, 'mmol', false],
])('isLow for %d %s is %s', (value, unit, expected) => {
  expect(isLow(toMgdl(value, unit))).toBe(expected);
});

test('a low value keeps the Normal category', () => {
  expect(getCategory(45, 'Fasting')).toBe('Normal');
});
