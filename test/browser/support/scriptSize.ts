import { sum } from 'd3-array';

/** Opens Home, and resolves to the uncompressed size of all JavaScript loaded so far. */
export async function measureStartupKilobytes(app) {
  await app.openPath('/');
  const resources = await app.page.evaluate(() =>
    performance.getEntriesByType('resource').map((entry) => entry.toJSON()),
  );
  const scripts = resources.filter(({ name }) => new URL(name).pathname.endsWith('.js'));
  if (scripts.length === 0) throw new Error('The page reported no script resources');
  return sum(scripts, ({ decodedBodySize }) => decodedBodySize) / 1000;
}
