import { findLayoutProblems } from './support/findLayoutProblems';
import { expect, test } from './support/fixtures';

const DEVICES = [
  [375, 667, { top: 20 }],
  [375, 812, { top: 50, bottom: 34 }],
  [412, 780, { top: 24, bottom: 48 }],
  [844, 390, { left: 47, right: 47, bottom: 21 }],
  [1180, 820, { top: 24, bottom: 20 }],
];
// Each has Large text on top, so these give text scales from 1.2 to the maximum.
const SYSTEM_TEXT_SCALES = [1, 1.125, 1.667, 3.571];

for (const [width, height, insets] of DEVICES) {
  test(`${width}x${height} with safe areas shows every key at every text size`, async ({
    app,
    page,
    context,
  }) => {
    await page.setViewportSize({ width, height });
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
    await app.launch({ path: '/settings' });
    await app.tap('mmol/L', 'Large text');

    for (const fontScale of SYSTEM_TEXT_SCALES) {
      await app.openPath(`/log?fontScale=${fontScale}`);
      await app.tap('Save');
      await expect(page.getByRole('alert')).toBeInViewport({ ratio: 1 });
      expect(await page.evaluate(findLayoutProblems), `error at ${fontScale}`).toEqual([]);

      await app.typeOnKeypad('10.8');
      await expect(app.getByTestId('draft-value')).toBeInViewport({ ratio: 1 });
      await expect(app.getControl(/Fasting$/)).toBeInViewport({ ratio: 1 });
      expect(await page.evaluate(findLayoutProblems), `Log at ${fontScale}`).toEqual([]);

      await app.tapFormField(/^Time taken/);
      expect(await page.evaluate(findLayoutProblems), `time at ${fontScale}`).toEqual([]);
    }
  });
}

test('a folded timing can be changed', async ({ app }) => {
  await app.launch({ path: '/log?fontScale=2' });
  await app.tap('9', '9', 'Meal timing: Fasting', 'After Meal');
  await app.saveAndReturnHome();
  expect(await app.getStoredReadings()).toMatchObject([{ valueMgdl: 99, timing: 'AfterMeal' }]);
});
