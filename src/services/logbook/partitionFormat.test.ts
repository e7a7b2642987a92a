import { OLD_KEY, oldReadings, serializeRecords } from '../../../test/logbook/fixtures';
import { buildReading } from '../../../test/support/buildReading';
import { toPurgedRecord } from '../../domain/versioning';
import {
  assertWithinCapacity,
  EMPTY_METADATA,
  parsePartition,
  serializePartition,
} from './partitionFormat';

test.each([
  ['2020-04-30T23:59:59.999Z', 'corrupt'],
  ['2020-05-01T00:00:00.000Z', 'valid'],
  ['2020-05-31T23:59:59.999Z', 'valid'],
  ['2020-06-01T00:00:00.000Z', 'corrupt'],
])('May 2020 with a reading from %s is %s', (takenAt, status) => {
  expect(parsePartition(OLD_KEY, serializeRecords(buildReading({ takenAt }))).status).toBe(status);
});

test('a month with fewer readings than it declares is corrupt', () => {
  const json = JSON.stringify({ version: 1, readingCount: 5, records: oldReadings });
  expect(parsePartition(OLD_KEY, json)).toMatchObject({ status: 'corrupt', declaredCount: 5 });
});

test('without a declared count, each invalid entry counts as a reading', () => {
  expect(parsePartition(OLD_KEY, serializeRecords(...oldReadings, {})).declaredCount).toBe(4);
});

test('the declared count includes newer entries and excludes tombstones', () => {
  const newerEntry = buildReading({ timing: 'Snack' });
  const json = serializePartition({
    records: [...oldReadings, buildReading({ deleted: true })],
    metadata: {
      ...EMPTY_METADATA,
      newerEntries: [newerEntry, newerEntry, { ...newerEntry, deleted: true }],
    },
  });
  expect(JSON.parse(json).readingCount).toBe(5);
});

test.each([
  ['only purged records', undefined, []],
  ['a newer entry', 'Trip', [buildReading({ timing: 'Snack' })]],
])('the unknown label of a month with %s is %s', (_name, expectedLabel, newerEntries) => {
  const json = serializePartition({
    records: [toPurgedRecord('a', '2027-01-07T12:00:00Z')],
    metadata: { newerEntries, unknownFields: { label: 'Trip' } },
  });
  expect(JSON.parse(json).label).toBe(expectedLabel);
});

test('a month can grow to exactly 1.9 MB', () => {
  expect(() => assertWithinCapacity('x'.repeat(1_900_000), { insertsRecords: true })).not.toThrow();
});

test('a reading in a shard of purged records is corruption', () => {
  const partition = parsePartition(
    'tallydrop:readings:0000-purged-0',
    serializeRecords(oldReadings[0]),
  );
  expect(partition).toMatchObject({ status: 'corrupt', records: [] });
});

test('a readingCount that is not a number does not make a month corrupt', () => {
  const json = JSON.stringify({ version: 1, readingCount: 'three', records: oldReadings });
  expect(parsePartition(OLD_KEY, json).status).toBe('valid');
});
