import { createStorageAdapters } from '../../test/support/memoryStorage';
import { runBeforeNextCall } from '../../test/sync/testDevice';
import { ReplicaWriter } from './replicaWriter';

let replica;
let writer;

beforeEach(() => {
  const adapters = createStorageAdapters();
  replica = adapters.replicaStorage;
  writer = new ReplicaWriter(adapters);
});

test('a value that is queued during a write of the same key is written too', async () => {
  runBeforeNextCall(replica, 'setItem', () => writer.enqueueWrite('key', 'second'));
  writer.enqueueWrite('key', 'first');
  await writer.flushWrites();
  expect(replica.values.get('key')).toBe('second');
});

test('a value that replaces a queued removal also waits for the other key', async () => {
  jest.spyOn(replica, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  writer.enqueueWrite('newMonth', 'with the moved reading');
  writer.enqueueWrite('oldMonth', 'without it', { removesRecords: true });
  writer.enqueueWrite('oldMonth', 'without it, edited');
  await writer.flushWrites();
  expect(replica.setItem.mock.calls.map(([key]) => key)).not.toContain('oldMonth');
});

test('a deletion stores its value', async () => {
  await writer.writeDeletion('month', 'the other readings');
  expect(replica.values.get('month')).toBe('the other readings');
});

test('a deletion is stored although the write of another key fails', async () => {
  const { setItem } = replica;
  replica.setItem = (key, value) =>
    key === 'otherMonth' ? Promise.reject(new Error('ENOSPC')) : setItem(key, value);
  writer.enqueueWrite('otherMonth', 'a new reading');
  await writer.writeDeletion('month', 'the other readings');
  expect(replica.values.get('month')).toBe('the other readings');
});

test('a deletion completes a move whose first writes failed', async () => {
  const setItem = jest.spyOn(replica, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  writer.enqueueWrite('newMonth', 'with the moved reading');
  writer.enqueueWrite('oldMonth', 'without it', { removesRecords: true });
  await writer.flushWrites();
  setItem.mockRestore();
  await writer.writeDeletion('otherMonth', 'a tombstone');
  expect(Object.fromEntries(replica.values)).toEqual({
    newMonth: 'with the moved reading',
    oldMonth: 'without it',
    otherMonth: 'a tombstone',
  });
});
