import { buildFormatter } from '../../../test/support/buildFormatter';
import { buildPeriod, listImprovingFields, TARGETS } from '../../../test/support/periodFixtures';
import { describeTargetShare, describeTargetStatus } from './targetDescriptions';

test.each([
  [75, TARGETS, 'Below your target'],
  [128, TARGETS, 'Within your target'],
  [135, TARGETS, 'Above your target'],
  [128, null, undefined],
])('a fasting %d with targets %j reads %s', (valueMgdl, targets, expectedText) => {
  const reading = { valueMgdl, timing: 'Fasting' };
  expect(describeTargetStatus(reading, targets, buildFormatter())).toBe(expectedText);
});

test('counts each reading against the limits of its own timing', () => {
  const { readings } = buildPeriod(listImprovingFields());
  expect(describeTargetShare(readings, TARGETS, buildFormatter())).toBe(
    '34 of 51 within your target',
  );
});
