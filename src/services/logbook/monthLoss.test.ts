import { buildReading } from '../../../test/support/buildReading';
import { subtractRecoveredRecords } from './monthLoss';

const LOSS = { detectedAt: '2027-01-07T12:00:00.000Z', missingCount: 3, isNoticePending: true };

test.each([
  [{ takenAt: '2027-01-07T12:00:00Z' }, 2],
  [{ takenAt: '2027-01-07T12:00:01Z' }, 3],
  [{ takenAt: '2027-01-02T12:00:00Z', deleted: true }, 3],
])('a recovered record with %j leaves %d of 3 readings missing', (fields, missingCount) => {
  expect(subtractRecoveredRecords(LOSS, [buildReading(fields)])).toEqual({ ...LOSS, missingCount });
});
