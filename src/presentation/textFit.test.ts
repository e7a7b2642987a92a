import { estimateTextHeight, fitTextSize } from './textFit';

// "W" is 1 em wide.
test.each([
  ['keeps a size that fits', 'WWWW', { width: 200 }, 40],
  ['shrinks to one line', 'WWWW', { width: 120 }, 30],
  ['stops at the minimum size', 'WWWW', { width: 40 }, 20],
  ['shrinks until the longest word fits', 'WWWW WW', { width: 100, height: 500 }, 25],
  ['shrinks until the lines fit the height', 'WW WW WW', { width: 100, height: 105 }, 28],
])('fitTextSize %s', (_name, text, box, expectedSize) => {
  expect(fitTextSize(text, 40, box)).toBe(expectedSize);
});

test('a line break starts a new line', () => {
  expect(estimateTextHeight('W\nW', 20, 300)).toBe(50);
});
