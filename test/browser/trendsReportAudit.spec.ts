import { listDailyFields } from '../support/periodFixtures';
import { auditScreen, DISPLAY_CONFIGURATIONS } from './support/audit';
import { expect, test } from './support/fixtures';

// Both extremes of the valid range, with the widest average and A1C.
const READINGS = listDailyFields(40, (index) => ({
  valueMgdl: index % 4 === 0 ? 20 : 600,
  timing: 'BeforeMeal',
  note: 'Late dinner last night',
}));

async function expectAccessible(app, expectedText) {
  await app.getText(expectedText).first().scrollIntoViewIfNeeded();
  expect.soft(await auditScreen(app.page), expectedText).toEqual([]);
}

function breakPrinting(page) {
  return page.addInitScript(() => {
    window.print = () => {
      throw new Error('Injected failure');
    };
  });
}

for (const { name, fontScale, contextOptions } of DISPLAY_CONFIGURATIONS) {
  test.describe(name, () => {
    test.use(contextOptions);

    test('Trends passes the audit', async ({ app }) => {
      await app.launch({ path: `/trends?fontScale=${fontScale}`, readings: READINGS });
      await expectAccessible(app, 'Blood sugar');
      await app.tap('7 days', 'Before Meal');
      await expectAccessible(app, 'Not enough readings yet.');
      await app.tap('Bedtime');
      await expectAccessible(app, 'more Bedtime readings');
    });

    test('Report passes the audit', async ({ app, page }) => {
      await breakPrinting(page);
      await app.launch({ path: `/report?fontScale=${fontScale}`, readings: READINGS });
      await expectAccessible(app, 'All readings');
      await app.tap('Custom');
      await page.getByRole('textbox').fill('400');
      await expectAccessible(app, 'Too many days');
      await app.tap('90 days', 'Share PDF');
      await expectAccessible(app, 'The PDF could not be shared');
    });

    test('the empty states pass the audit', async ({ app }) => {
      await app.launch({ path: `/trends?fontScale=${fontScale}` });
      await expectAccessible(app, 'Log a few more readings');
      await app.tap('Back', 'Report');
      await expectAccessible(app, 'No readings in these days');
    });

    test('the storage errors pass the audit', async ({ app }) => {
      await app.launch({ readings: READINGS });
      await app.breakStorage('getItem', 'readings');
      for (const path of ['/trends', '/report']) {
        await app.openPath(`${path}?fontScale=${fontScale}`);
        await expectAccessible(app, 'could not be opened');
      }
    });
  });
}
