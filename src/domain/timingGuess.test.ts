import { guessTiming } from './timingGuess';

test.each([
  [0, 'Bedtime'],
  [3, 'Bedtime'],
  [4, 'Fasting'],
  [9, 'Fasting'],
  [10, 'AfterMeal'],
  [20, 'AfterMeal'],
  [21, 'Bedtime'],
])('hour %d guesses %s when After Meal was used last', (hour, expectedTiming) => {
  expect(guessTiming(hour, 'AfterMeal')).toBe(expectedTiming);
});
