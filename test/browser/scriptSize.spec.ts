import { expect, test } from './support/fixtures';
import { measureStartupKilobytes } from './support/scriptSize';

const LIMIT_KILOBYTES = 2100;

// Polish loads the largest catalogue, in addition to all that English loads.
test.use({ locale: 'pl-PL' });

test('the JavaScript loaded before Home stays under its limit', async ({ app }) => {
  expect(await measureStartupKilobytes(app)).toBeLessThan(LIMIT_KILOBYTES);
});
