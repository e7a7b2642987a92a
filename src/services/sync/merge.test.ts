import { buildReading } from '../../../test/support/buildReading';
import { toPurgedRecord } from '../../domain/versioning';
import { overridePurge } from './merge';

const IMPORTED_AT = '2027-01-08T12:00:00.000Z';

test.each([
  [IMPORTED_AT, '2027-01-08T12:00:00.001Z'],
  ['2027-01-01T12:00:00.000Z', undefined],
])(
  'a purge from %s gives an imported reading of January 7 the new timestamp %s',
  (purgedAt, updatedAt) => {
    const reading = buildReading();
    const purge = toPurgedRecord(reading.id, purgedAt);
    expect(overridePurge(purge, reading, Date.parse(IMPORTED_AT))?.updatedAt).toBe(updatedAt);
  },
);

test.each([
  ['no local version', undefined],
  ['a local tombstone', buildReading({ id: 'purged', deleted: true })],
])('a purge is not overridden with %s', (_name, local) => {
  const purge = toPurgedRecord('purged', IMPORTED_AT);
  expect(overridePurge(purge, local, Date.parse(IMPORTED_AT))).toBeUndefined();
});
