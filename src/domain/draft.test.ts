import { buildReading } from '../../test/support/buildReading';
import {
  applyDraftKey,
  getDraftTimeFields,
  getDraftTiming,
  hasUnsavedEdits,
  resolveDraft,
} from './draft';

function createContext(time) {
  return { unit: 'mgdl', nowMs: Date.parse(`2027-01-07T${time}Z`), lastMealTiming: 'AfterMeal' };
}

function pressKeys(draft, keys, time) {
  return keys.reduce((current, key) => applyDraftKey(current, key, createContext(time)), draft);
}

describe('the timing guess', () => {
  test('does not change between typing and saving', () => {
    const draft = pressKeys({}, ['9', '8'], '09:59');
    expect(getDraftTiming(draft, createContext('10:01'))).toBe('Fasting');
  });

  test('does not change between two digits', () => {
    const draft = pressKeys(pressKeys({}, ['9'], '20:59'), ['8'], '21:00');
    expect(getDraftTiming(draft, createContext('21:00'))).toBe('AfterMeal');
  });

  test('follows the clock again once the number is erased', () => {
    const draft = pressKeys({}, ['9', 'erase'], '20:59');
    expect(getDraftTiming(draft, createContext('21:00'))).toBe('Bedtime');
  });

  test('is made again when a number from hours ago is corrected', () => {
    const draft = pressKeys(pressKeys({}, ['9', '8'], '00:00'), ['erase', '5'], '07:00');
    expect(getDraftTiming(draft, createContext('07:00'))).toBe('Fasting');
  });
});

describe('the UTC offset', () => {
  const JULY_MS = Date.parse('2026-07-01T12:00Z');
  const JANUARY_MS = Date.parse('2027-01-07T12:00Z');

  test.each([
    ['a new reading', {}, -300],
    ['a reading back-dated to summer', { takenAtMs: JULY_MS }, -240],
    [
      'an edited time from another zone',
      { original: buildReading({ utcOffsetMinutes: 330 }), takenAtMs: JULY_MS },
      330,
    ],
    ['an untouched reading from release 1.0', { original: buildReading() }, undefined],
  ])('of %s in New York', (_name, draft, expectedMinutes) => {
    setTimeZone('America/New_York');
    expect(getDraftTimeFields(draft, JANUARY_MS).utcOffsetMinutes).toBe(expectedMinutes);
  });
});

test.each([
  [{}, 'invalidValue'],
  [{ valueText: '99', takenAtMs: Date.parse('2027-01-07T12:06Z') }, 'futureTime'],
  [{ valueText: '99', noteText: 'a'.repeat(281) }, 'noteTooLong'],
])('draft %# is refused', (draft, error) => {
  expect(resolveDraft(draft, createContext('12:00'))).toEqual({ error });
});

test.each([
  [{ timing: 'Bedtime', noteText: ' ' }, false],
  [{ valueText: '9' }, true],
  [{ noteText: 'Dizzy' }, true],
  [{ takenAtMs: 0 }, true],
])('new draft %j has unsaved edits: %s', (draft, isExpected) => {
  expect(hasUnsavedEdits(draft, createContext('12:00'))).toBe(isExpected);
});
