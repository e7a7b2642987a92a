import { needsCareAdvice } from './careAdvice';

const NOW_MS = Date.parse('2027-01-07T12:00Z');

test.each([
  [69, '12:00', true],
  [70, '12:00', false],
  [298.8, '12:00', false],
  [300, '12:00', true],
  [58, '11:01', true],
  [58, '11:00', false],
  [58, '12:06', false],
])('at noon, %d mg/dL taken at %s needs advice: %s', (valueMgdl, time, isExpected) => {
  expect(needsCareAdvice({ valueMgdl, takenAt: `2027-01-07T${time}Z` }, NOW_MS)).toBe(isExpected);
});
