import { createStorageAdapters } from '../../test/support/memoryStorage';
import { ReplicatedValue } from './replicatedValue';

test.each([
  ['storage', 'replicaStorage'],
  ['replicaStorage', 'storage'],
])('a read copies the value from %s to %s', async (intactName, emptyName) => {
  const adapters = createStorageAdapters();
  adapters[intactName].values.set('key', 'account-1');
  await new ReplicatedValue(adapters, 'key').readValue();
  expect(adapters[emptyName].values.get('key')).toBe('account-1');
});

test('an absent value is null although the replica is unreadable', async () => {
  const adapters = createStorageAdapters();
  jest.spyOn(adapters.replicaStorage, 'getItem').mockRejectedValue(new Error('I/O error'));
  expect(await new ReplicatedValue(adapters, 'key').readValue()).toBeNull();
});

test('a value that both copies hold is read from full storage', async () => {
  const adapters = createStorageAdapters();
  await new ReplicatedValue(adapters, 'key').writeValue('account-1');
  jest.spyOn(adapters.storage, 'setItem').mockRejectedValue(new Error('ENOSPC'));
  expect(await new ReplicatedValue(adapters, 'key').readValue()).toBe('account-1');
});
