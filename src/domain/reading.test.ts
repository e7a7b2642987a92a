import { buildReading } from '../../test/support/buildReading';
import { isLive } from './reading';

test('a reading that is stored with `purged: false` is live', () => {
  expect(isLive(buildReading({ purged: false }))).toBe(true);
});
