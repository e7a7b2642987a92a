import { listDailyFields } from '../support/periodFixtures';
import { auditScreen, DISPLAY_CONFIGURATIONS } from './support/audit';
import { enterTargets } from './support/enterTargets';
import { expect, test } from './support/fixtures';

// Both extremes of the valid range, with the widest average and A1C.
const READINGS = listDailyFields(40, (index) => ({
  valueMgdl: index % 4 === 0 ? 20 : 600,
  timing: 'BeforeMeal',
}));
const LIMITS_BY_LOCALE = { 'en-US': ['80', '130', '180'], 'en-GB': ['4.4', '7.2', '10'] };

async function expectAccessible(app, expectedText) {
  await app.getText(expectedText).first().scrollIntoViewIfNeeded();
  expect.soft(await auditScreen(app.page), expectedText).toEqual([]);
}

for (const { name, fontScale, contextOptions } of DISPLAY_CONFIGURATIONS) {
  test.describe(name, () => {
    test.use(contextOptions);

    test('Trends passes the audit', async ({ app }) => {
      await app.launch({ path: `/trends?fontScale=${fontScale}`, readings: READINGS });
      await expectAccessible(app, 'the 30 days before.');
      await app.tap('7 days');
      await expectAccessible(app, 'Not enough readings yet.');
      const isFilterCollapsed = await app.getButton('All timings').isVisible();
      if (isFilterCollapsed) {
        await app.tap('All timings');
        await expectAccessible(app, 'Meal timing');
      }
      await app.tap('Bedtime');
      await expectAccessible(app, 'Log a few more readings');
    });

    test('the targets pages pass the audit', async ({ app }) => {
      await app.launch({ path: `/targets?fontScale=${fontScale}` });
      await expectAccessible(app, 'Targets are off');
      await enterTargets(app, LIMITS_BY_LOCALE[contextOptions.locale]);
      await expectAccessible(app, 'Lower limit');
      await app.tap(/^Upper limit, fasting/);
      await app.getButton('Erase').waitFor();
      await app.page.keyboard.type('888888');
      await expectAccessible(app, '888888');
      await app.tap('Save');
      await expectAccessible(app, 'Check this limit');
    });
  });
}
