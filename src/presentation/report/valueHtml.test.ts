import { buildFormatter } from '../../../test/support/buildFormatter';
import { measureValue } from './valueHtml';

test('the estimated width of a low value covers its bold text and padding', () => {
  // "69 Low" is 3.39 em in Arial Bold: 33.9 points, and 3 points of padding on each side.
  expect(measureValue(69, buildFormatter())).toBeGreaterThanOrEqual(39.9);
});
