import { buildReading } from '../../test/support/buildReading';
import {
  applyDraftKey,
  clearDraftValue,
  findDraftQuestion,
  getDraftNoteText,
  getDraftTakenAtMs,
  getDraftTimeFields,
  getDraftTiming,
  getDraftValueText,
  getPreviewValueMgdl,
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

  test('does not change between two digits five minutes apart', () => {
    const draft = pressKeys(pressKeys({}, ['9'], '20:55'), ['8'], '21:00');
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
  [{}, false],
])('new draft %j has unsaved edits: %s', (draft, isExpected) => {
  expect(hasUnsavedEdits(draft, createContext('12:00'))).toBe(isExpected);
});

test('an empty draft shows no value, time or note', () => {
  expect([getDraftValueText({}, 'mgdl'), getDraftTakenAtMs({}), getDraftNoteText({})]).toEqual([
    '',
    undefined,
    '',
  ]);
});

test('clearing the value keeps the note', () => {
  expect(clearDraftValue({ valueText: '98', noteText: 'Dizzy' })).toEqual({
    valueText: '',
    noteText: 'Dizzy',
  });
});

describe('an edit', () => {
  const TAKEN_AT_MS = Date.parse('2027-01-07T08:00:00Z');
  const original = buildReading({ valueMgdl: 450, takenAt: '2027-01-07T08:00:00Z', note: 'Cake' });

  test.each([
    ['erase', '45'],
    ['9', '9'],
  ])('with first key %s turns 450 into "%s"', (key, expectedText) => {
    expect(pressKeys({ original }, [key], '12:00').valueText).toBe(expectedText);
  });

  test.each([
    [undefined, TAKEN_AT_MS],
    [5000, 5000],
  ])('with takenAtMs %s shows the time %d', (takenAtMs, expectedMs) => {
    expect(getDraftTakenAtMs({ original, takenAtMs })).toBe(expectedMs);
  });

  test.each([
    [undefined, 'Cake'],
    ['', ''],
  ])('with noteText %j shows the note "%s"', (noteText, expectedText) => {
    expect(getDraftNoteText({ original, noteText })).toBe(expectedText);
  });

  test.each([
    [undefined, 450],
    ['25', undefined],
    ['250', 250],
  ])('with valueText %j previews %s', (valueText, expectedMgdl) => {
    expect(getPreviewValueMgdl({ original, valueText }, 'mgdl')).toBe(expectedMgdl);
  });

  test.each([
    ['450', undefined],
    ['451', 'extreme'],
  ])('of 450 to %s has the question %s', (valueText, expectedKind) => {
    expect(findDraftQuestion({ original, valueText }, 'mgdl', false)?.kind).toBe(expectedKind);
  });

  test.each([
    ['6.2', 112],
    ['6.3', 113.4],
  ])('of 112 mg/dL to %s mmol/L stores %d', (valueText, expectedMgdl) => {
    const draft = { original: { ...original, valueMgdl: 112 }, valueText };
    const { fields } = resolveDraft(draft, { ...createContext('12:00'), unit: 'mmol' });
    expect(fields.valueMgdl).toBe(expectedMgdl);
  });

  test('that retypes the same time keeps the stored timestamp', () => {
    expect(getDraftTimeFields({ original, takenAtMs: TAKEN_AT_MS }, 0)).toEqual({
      takenAt: '2027-01-07T08:00:00Z',
    });
  });

  test.each([
    [{}, false],
    [{ valueText: '450', noteText: 'Cake ' }, false],
    [{ timing: 'Bedtime' }, true],
    [{ valueText: '' }, true],
  ])('with %j has unsaved edits: %s', (changes, isExpected) => {
    expect(hasUnsavedEdits({ original, ...changes }, createContext('12:00'))).toBe(isExpected);
  });
});
