import { splitTimeDigits } from './timeInput';

test('a whole hour is displayed with 00 minutes', () => {
  expect(splitTimeDigits('7')).toEqual(['7', '00']);
});
