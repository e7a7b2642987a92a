import { estimateTextHeight, fitLongestWord, fitTextSize } from './textFit';

// "W" is 1 em wide.
test.each([
  ['keeps a size that fits', 'WWWW', { width: 200 }, 40],
  ['shrinks to one line', 'WWWW', { width: 120 }, 30],
  ['stops at the minimum size', 'WWWW', { width: 40 }, 20],
  ['shrinks until the longest word fits', 'WWWW WW', { width: 100, height: 500 }, 25],
  ['breaks after a hyphen', 'WW-WWW', { width: 105, height: 500 }, 35],
  ['shrinks until the lines fit the height', 'WW WW WW', { width: 100, height: 105 }, 28],
])('fitTextSize %s', (_name, text, box, expectedSize) => {
  expect(fitTextSize(text, 40, box)).toBe(expectedSize);
});

test('a line break starts a new line', () => {
  expect(estimateTextHeight('W\nW', 20, 300)).toBe(50);
});

test.each([
  ['keeps a size at which the text can wrap', 'WWW WWW WWW', 40],
  ['shrinks until the longest word fits', 'W WWWW', 30],
  ['lets a line break after a hyphen', 'WW-WWW', 40],
  ['stops at the minimum size', 'WWWWWWW', 20],
  ['ignores a word that must break anyway', 'WWWWW WWWWWWWWWWWW', 24],
])('fitLongestWord %s', (_name, text, expectedSize) => {
  expect(fitLongestWord(text, 40, 120)).toBe(expectedSize);
});
