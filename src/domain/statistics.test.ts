import { countCategories, getAverageMgdl, listLevelCounts } from './statistics';

test('the average is not rounded', () => {
  expect(getAverageMgdl([{ valueMgdl: 100 }, { valueMgdl: 101 }])).toBe(100.5);
});

test('the average of no readings is undefined', () => {
  expect(getAverageMgdl([])).toBeUndefined();
});

test('each reading is counted in the category for its own timing', () => {
  const { byCategory } = countCategories([
    { valueMgdl: 130, timing: 'Fasting' },
    { valueMgdl: 130, timing: 'AfterMeal' },
    { valueMgdl: 199.8, timing: 'Bedtime' },
  ]);
  expect(byCategory).toEqual({ Normal: 1, PreDiabetic: 0, Diabetic: 2 });
});

test('a low reading is counted as both Normal and low', () => {
  const readings = [69, 70].map((valueMgdl) => ({ valueMgdl, timing: 'Fasting' }));
  expect(countCategories(readings)).toMatchObject({ byCategory: { Normal: 2 }, lowCount: 1 });
});

test('level counts take the lows out of Normal and omit empty levels', () => {
  const counts = { byCategory: { Normal: 5, PreDiabetic: 0, Diabetic: 7 }, lowCount: 2 };
  expect(listLevelCounts(counts)).toEqual([
    { level: 'Low', count: 2 },
    { level: 'Normal', count: 3 },
    { level: 'Diabetic', count: 7 },
  ]);
});
