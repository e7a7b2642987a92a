import { TARGETS } from '../../test/support/periodFixtures';
import { parseLimitInput } from './targetInput';

test.each([
  ['lowerMgdl', '70', 'mgdl', 70],
  ['lowerMgdl', '3.9', 'mmol', 70.2],
  ['lowerMgdl', '129', 'mgdl', 129],
  ['preprandialUpperMgdl', '7', 'mmol', 126],
  ['preprandialUpperMgdl', '180', 'mgdl', 180],
  ['postprandialUpperMgdl', '300', 'mgdl', 300],
  ['postprandialUpperMgdl', '16.7', 'mmol', 300.6],
])('%s accepts %s %s', (limit, text, unit, valueMgdl) => {
  expect(parseLimitInput(limit, { text, unit }, TARGETS)).toEqual({ valueMgdl });
});

test.each([
  ['', 'mgdl', 'outOfRange'],
  ['4.4', 'mgdl', 'outOfRange'],
  ['301', 'mgdl', 'outOfRange'],
  ['16.8', 'mmol', 'outOfRange'],
  ['80', 'mmol', 'outOfRange'],
  ['69', 'mgdl', 'low'],
  ['3.8', 'mmol', 'low'],
])('"%s" %s is rejected as %s', (text, unit, code) => {
  expect(parseLimitInput('lowerMgdl', { text, unit }, {})).toEqual({ error: { code } });
});

test.each([
  ['lowerMgdl', '130', 'notBelowUpper', 130],
  ['preprandialUpperMgdl', '80', 'notAboveLower', 80],
  ['preprandialUpperMgdl', '181', 'abovePostprandial', 180],
  ['postprandialUpperMgdl', '129', 'belowPreprandial', 130],
])('%s of %s contradicts 80, 130 and 180 with %s', (limit, text, code, otherMgdl) => {
  expect(parseLimitInput(limit, { text, unit: 'mgdl' }, TARGETS)).toEqual({
    error: { code, otherMgdl },
  });
});

test('a lower limit of 7.2 mmol/L equals an upper limit of 130 mg/dL', () => {
  const { error } = parseLimitInput('lowerMgdl', { text: '7.2', unit: 'mmol' }, TARGETS);
  expect(error.code).toBe('notBelowUpper');
});
