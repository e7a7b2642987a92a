import * as fc from 'fast-check';
import { applyValueKey, parseCompleteValueInput, parseValueInput } from './valueInput';

const NAMED_KEYS = { '.': 'decimal', '<': 'erase' };

function typeKeys(keys) {
  return Array.from(keys, (key) => NAMED_KEYS[key] ?? key).reduce(applyValueKey, '');
}

test.each([
  ['0095', '95'],
  ['.5', '0.5'],
  ['6..2', '6.2'],
  ['6.2.', '6.2'],
  ['1120', '1120'],
  ['1234567', '123456'],
  ['119<2', '112'],
  ['<<9', '9'],
])('keys %s display %s', (keys, expectedText) => {
  expect(typeKeys(keys)).toBe(expectedText);
});

test.each([
  ['1.1', 'mmol', 19.8],
  ['33.3', 'mmol', 599.4],
  ['7', 'mmol', 126],
  ['7.', 'mmol', 126],
  ['6.20', 'mmol', 111.6],
  ['20', 'mgdl', 20],
  ['600', 'mgdl', 600],
])('%s %s is accepted as %d mg/dL', (text, unit, expectedMgdl) => {
  expect(parseValueInput({ text, unit })).toBe(expectedMgdl);
});

test.each([
  ['1.0', 'mmol'],
  ['33.4', 'mmol'],
  ['6.25', 'mmol'],
  ['62', 'mmol'],
  ['', 'mmol'],
  ['19', 'mgdl'],
  ['601', 'mgdl'],
  ['1120', 'mgdl'],
  ['25.0', 'mgdl'],
  ['', 'mgdl'],
])('"%s" %s is blocked', (text, unit) => {
  expect(parseValueInput({ text, unit })).toBeUndefined();
});

test.each([
  ['61', 'mgdl'],
  ['250', 'mgdl'],
  ['3.8', 'mmol'],
])('%s %s counts as complete', (text, unit) => {
  expect(parseCompleteValueInput({ text, unit })).toBeDefined();
});

test('no prefix of a valid value counts as complete', () => {
  const validInput = fc.oneof(
    fc.integer({ min: 20, max: 600 }).map((value) => ({ text: String(value), unit: 'mgdl' })),
    fc
      .integer({ min: 11, max: 333 })
      .map((tenths) => ({ text: (tenths / 10).toFixed(1), unit: 'mmol' })),
  );
  fc.assert(
    fc.property(validInput, ({ text, unit }) => {
      const prefixes = Array.from(text, (_, index) => text.slice(0, index));
      expect(prefixes.filter((prefix) => parseCompleteValueInput({ text: prefix, unit }))).toEqual(
        [],
      );
    }),
    { seed: 1, numRuns: 3000 },
  );
});

test('an accepted value contains every significant digit that was typed', () => {
  const keySequence = fc.array(fc.constantFrom(...'001234567..'), { maxLength: 9 });
  const getSignificantDigits = (text) => text.replaceAll('.', '').replace(/^0+/, '');
  fc.assert(
    fc.property(keySequence, fc.constantFrom('mgdl', 'mmol'), (keys, unit) => {
      const text = typeKeys(keys);
      fc.pre(parseValueInput({ text, unit }) !== undefined);
      expect(getSignificantDigits(text)).toBe(getSignificantDigits(keys.join('')));
    }),
    { seed: 2, numRuns: 1000 },
  );
});
