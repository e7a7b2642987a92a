import { buildReading } from '../../../test/support/buildReading';
import { toPurgedRecord } from '../../domain/versioning';
import { selectPlannedIds } from './deletionIntent';

const INTENT = { confirmedAtMs: Date.parse('2027-01-08T12:00:00Z'), keptIds: ['kept'] };
const NOW_MS = Date.parse('2027-01-08T13:00:00Z');

test('a resumed deletion erases what existed at the confirmation', () => {
  const records = [
    buildReading({ id: 'kept', createdAt: '2027-01-08T11:00:00Z' }),
    buildReading({ id: 'atConfirmation', createdAt: '2027-01-08T12:00:00Z' }),
    buildReading({ id: 'afterConfirmation', createdAt: '2027-01-08T12:00:01Z' }),
    buildReading({ id: 'fromFastClock', createdAt: '2028-01-08T12:00:00Z' }),
    toPurgedRecord('purged', '2027-01-08T11:00:00Z'),
  ];
  expect(selectPlannedIds(INTENT, records, NOW_MS)).toEqual([
    'atConfirmation',
    'fromFastClock',
    'purged',
  ]);
});
