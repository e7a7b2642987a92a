import { expect, test } from './support/fixtures';

// The Spanish catalogue is loaded on demand, which the dev server handles differently from a build.
test.use({ locale: 'es-US' });

test('npm run dev logs a reading, judges it and lists it in History', async ({ app }) => {
  test.slow(true, 'The first request bundles the app');
  await app.launch();
  await app.logReading('112');
  await app.tap('History');
  await expect(app.getByTestId('reading-row')).toContainText(/^112mg\/dL.*prediab.*En ayunas/i);
});
