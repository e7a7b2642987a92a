import { pullPages } from '../../src/services/sync/pullPages';

export async function pullAllPages(store, since = new Map()) {
  const cursor = new Map(since);
  const records = [];
  await pullPages(store, cursor, {}, ({ files }) => {
    files.forEach((file) => cursor.set(file.id, file.cursorEntry));
    records.push(...files.flatMap((file) => file.records));
  });
  return { cursor, records };
}
