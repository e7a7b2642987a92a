import { createStorageAdapters } from '../../../test/support/memoryStorage';
import { CursorStorage } from './cursorStorage';

test('a removed entry does not return after a restart', async () => {
  const adapters = createStorageAdapters();
  const cursorStorage = new CursorStorage(adapters);
  await cursorStorage.putEntry('kept', 'first');
  await cursorStorage.putEntry('removed', 'second');
  await cursorStorage.removeEntries(['removed']);
  const restartedStorage = new CursorStorage(adapters);
  await restartedStorage.loadCursor();
  expect([...restartedStorage.getCursor()]).toEqual([['kept', 'first']]);
});
