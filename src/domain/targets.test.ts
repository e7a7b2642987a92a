import { TARGETS } from '../../test/support/periodFixtures';
import { getTargetStatus } from './targets';

test.each([
  [79, 'Fasting', 'below'],
  [80, 'Bedtime', 'within'],
  [130, 'Fasting', 'within'],
  [131, 'Fasting', 'above'],
  [131, 'BeforeMeal', 'above'],
  [180, 'AfterMeal', 'within'],
  [180, 'Bedtime', 'within'],
  [181, 'AfterMeal', 'above'],
])('%d mg/dL at %s is %s targets of 80, 130 and 180', (valueMgdl, timing, status) => {
  expect(getTargetStatus(valueMgdl, timing, TARGETS)).toBe(status);
});

test.each([
  [77.4, 'below'],
  [79.2, 'within'],
  [129.6, 'within'],
  [131.4, 'above'],
])('a stored %d is %s targets of 4.4 to 7.2 mmol/L', (valueMgdl, status) => {
  const targets = { ...TARGETS, lowerMgdl: 79.2, preprandialUpperMgdl: 129.6 };
  expect(getTargetStatus(valueMgdl, 'Fasting', targets)).toBe(status);
});

test('a low is below target even when it is above the lower limit', () => {
  expect(getTargetStatus(69, 'Fasting', { ...TARGETS, lowerMgdl: 60 })).toBe('below');
});
