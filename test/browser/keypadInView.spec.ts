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

// mmol/L with a 12-hour clock has the most controls.
test.use({ locale: 'en-IN' });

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
    await app.tap('Large text');

    for (const fontScale of SYSTEM_TEXT_SCALES) {
      await app.openPath(`/log?fontScale=${fontScale}`);
      await app.tap('Save');
      await expect(app.getText('Check the number on your meter.')).toBeInViewport({ ratio: 1 });
      expect(await page.evaluate(findLayoutProblems), `error at ${fontScale}`).toEqual([]);
      // An error that is too long for the display opens a dialog.
      if (await app.getDialog().isVisible()) await app.tap('OK');

      for (const digits of ['31', '62']) {
        await app.tap(...digits, 'Save');
        const answers = await app.getDialog().getByRole('button', { name: /\d/ }).all();
        expect(answers).toHaveLength(2);
        for (const answer of answers) await expect(answer).toBeInViewport({ ratio: 0.99 });
        await app.tap('Type it again');
      }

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
  await app.tap('7', 'Meal timing: Fasting', 'After Meal');
  await app.saveAndReturnHome();
  expect(await app.getStoredReadings()).toMatchObject([{ valueMgdl: 126, timing: 'AfterMeal' }]);
});

for (const [width, height, fontScale] of [
  [375, 647, 1],
  [360, 728, 1],
  [390, 844, 1],
  [375, 647, 2],
]) {
  test(`the time editor takes a quick first digit at ${width}x${height}, ${fontScale}x`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.launch({ path: `/log?fontScale=${fontScale}` });
    await page.clock.pauseAt('2027-01-07T07:50:00-05:00');
    await app.tapFormField(/^Time taken/);
    for (const digit of '1130') await app.tapCenter(await app.getButton(digit).boundingBox());
    await expect(app.getByTestId('draft-time')).toHaveText('11:30');
  });
}
