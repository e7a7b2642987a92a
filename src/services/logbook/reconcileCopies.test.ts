import { OLD_KEY, oldReadings, serializeRecords } from '../../../test/logbook/fixtures';
import { reconcileCopies } from './reconcileCopies';

const LOSS = { detectedAt: '2026-01-01T00:00:00.000Z', missingCount: 2, isNoticePending: false };
const READS = {
  valid: { status: 'found', json: serializeRecords(...oldReadings) },
  markedWithLoss: {
    status: 'found',
    json: JSON.stringify({ version: 1, loss: LOSS, records: [] }),
  },
  corrupt: { status: 'found', json: '{' },
  truncatedWithFiveReadings: { status: 'found', json: '{"version":1,"readingCount":5,' },
  unterminated: {
    status: 'found',
    json: JSON.stringify({ version: 1, readingCount: 3, records: oldReadings }).slice(0, -2),
  },
  lost: { status: 'found', json: '' },
  newerVersion: { status: 'found', json: '{"version":2}' },
  absent: { status: 'absent' },
  unreadable: { status: 'unreadable' },
  unlisted: { status: 'unlisted' },
};

function reconcileReads(primaryName, replicaName) {
  return reconcileCopies(OLD_KEY, { primary: READS[primaryName], replica: READS[replicaName] }, 0);
}

test.each([
  ['valid', 'unreadable', undefined],
  ['unreadable', 'valid', undefined],
  ['corrupt', 'unreadable', 'unreadable'],
  ['absent', 'newerVersion', 'newerVersion'],
  ['unlisted', 'absent', 'unreadable'],
])('primary %s and replica %s give the failure %s', (primaryName, replicaName, failure) => {
  expect(reconcileReads(primaryName, replicaName).failure).toBe(failure);
});

test.each([
  ['valid', 'markedWithLoss', undefined],
  ['valid', 'corrupt', undefined],
  ['absent', 'markedWithLoss', LOSS],
])('primary %s and replica %s give the loss %j', (primaryName, replicaName, loss) => {
  expect(reconcileReads(primaryName, replicaName).metadata.loss).toEqual(loss);
});

test.each(['absent', 'lost'])(
  'a corrupt replica is a loss when the primary copy is %s',
  (primaryName) => {
    expect(reconcileReads(primaryName, 'corrupt')).toMatchObject({
      metadata: { loss: { missingCount: null, isNoticePending: true } },
      needsRepair: true,
      corruptTexts: ['{'],
    });
  },
);

test.each([
  ['a later edit', { valueMgdl: 55, updatedAt: '2021-01-01T00:00:00Z' }, [55, 97, 188]],
  ['a second reading with equal content', { id: 'second' }, [143, 97, 188, 143]],
])('%s that only the replica holds is kept', (_name, changes, expectedValues) => {
  const json = serializeRecords(...oldReadings, { ...oldReadings[0], ...changes });
  const { records } = reconcileCopies(
    OLD_KEY,
    { primary: READS.valid, replica: { status: 'found', json } },
    0,
  );
  expect(records.map(({ valueMgdl }) => valueMgdl)).toEqual(expectedValues);
});

test('an edit that only the replica holds is kept when another reading has equal content', () => {
  const [reading] = oldReadings;
  const edit = { ...reading, valueMgdl: 55, updatedAt: '2021-01-01T00:00:00Z' };
  const primary = { status: 'found', json: serializeRecords(reading, { ...edit, id: 'second' }) };
  const replica = { status: 'found', json: serializeRecords(edit) };
  expect(reconcileCopies(OLD_KEY, { primary, replica }, 0).records).toMatchObject([
    { id: reading.id, valueMgdl: 55 },
    { id: 'second' },
  ]);
});

test('an absent primary copy is repaired from a corrupt replica that has every reading', () => {
  expect(reconcileReads('absent', 'unterminated')).toMatchObject({
    records: oldReadings,
    needsRepair: true,
  });
});

test('an outdated replica is not quarantined with the corrupt primary copy', () => {
  expect(reconcileReads('truncatedWithFiveReadings', 'valid').corruptTexts).toEqual([
    READS.truncatedWithFiveReadings.json,
  ]);
});
