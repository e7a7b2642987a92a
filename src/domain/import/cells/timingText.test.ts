import { parseMark, parseTimingInNote, parseTimingTags } from './timingText';

test.each([
  ['after a big meal', 'AfterMeal'],
  ['after a big breakfast', 'AfterMeal'],
  ['before a big lunch', 'BeforeMeal'],
  ['before a big dinner', 'BeforeMeal'],
  ['before the meal, fasting', 'Fasting'],
  ['did not fast', undefined],
  ['2 hours', 'AfterMeal'],
  ['2 hours before lunch', 'BeforeMeal'],
  ['BGAfterLunch', 'AfterMeal'],
  ['PRe lunch', 'BeforeMeal'],
  ['before(80-130)lunch', 'BeforeMeal'],
])('the tags "%s" give %s', (text, timing) => {
  expect(parseTimingTags(text).timing).toBe(timing);
});

test('a tag without a timing does not hide a later one', () => {
  expect(parseTimingTags('lunch, after meal')).toEqual({ hour: 12, timing: 'AfterMeal' });
});

test('the tag AM gives a meridiem', () => {
  expect(parseTimingTags('AM')).toEqual({ meridiem: 'AM' });
});

test('a sentence that mentions fasting gives no timing', () => {
  expect(parseTimingInNote('skipped fasting today')).toEqual({});
});

test.each([
  ['1', true],
  ['✓', true],
  ['0', false],
  ['11', undefined],
  ['2x', undefined],
  ['no idea', undefined],
  ['no lunch', undefined],
])('the mark %s is %s', (text, expectedMark) => {
  expect(parseMark(text)).toBe(expectedMark);
});

test('a note can name a dose beside its timing', () => {
  expect(parseTimingInNote('before lunch and insulin').timing).toBe('BeforeMeal');
});
