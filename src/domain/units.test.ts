import { fromMgdl, resolveUnit, toMgdl, toValueText } from './units';

test('every mmol/L value from 1.1 to 33.3 is displayed as typed', () => {
  for (let tenths = 11; tenths <= 333; tenths += 1) {
    const text = (tenths / 10).toFixed(1);
    expect(toValueText(toMgdl(Number(text), 'mmol'), 'mmol')).toBe(text);
  }
});

test('9.2 mmol/L is stored as 165.6', () => {
  expect(toMgdl(9.2, 'mmol')).toBe(165.6);
});

test('the mean of two adjacent mmol/L values always rounds up', () => {
  for (let tenths = 11; tenths < 333; tenths += 1) {
    const meanMgdl = (toMgdl(tenths / 10, 'mmol') + toMgdl((tenths + 1) / 10, 'mmol')) / 2;
    expect(fromMgdl(meanMgdl, 'mmol')).toBe((tenths + 1) / 10);
  }
});

test.each([
  ['auto', 'US', 'mgdl'],
  ['auto', 'GB', 'mmol'],
  ['auto', null, 'mmol'],
  ['mmol', 'US', 'mmol'],
  ['mgdl', 'DE', 'mgdl'],
])('mode %s in region %s resolves to %s', (unitMode, regionCode, expectedUnit) => {
  expect(resolveUnit(unitMode, regionCode)).toBe(expectedUnit);
});
