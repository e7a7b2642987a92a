import { allReadings } from '../../../test/logbook/fixtures';
import { isLogbookIncomplete, isLogbookLoaded } from './logbookState';

test.each([
  [1, {}, false],
  [1, { loadFailure: 'unreadable' }, true],
  [1, { hasCorruptData: true, isCorruptionNoticePending: true }, true],
  [1, { hasCorruptData: true }, false],
  [0, {}, false],
  [0, { hasCorruptData: true }, true],
])('a logbook with %d readings and %j is incomplete: %s', (count, problems, isExpected) => {
  const state = {
    timeline: allReadings.slice(0, count),
    isCorruptionNoticePending: false,
    ...problems,
  };
  expect(isLogbookIncomplete(state)).toBe(isExpected);
});

test('a logbook with only its recent months is not loaded', () => {
  expect(isLogbookLoaded({ loadPhase: 'recent' })).toBe(false);
});
