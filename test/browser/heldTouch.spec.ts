import { expect, test } from './support/fixtures';

test.use({ hasTouch: true });

/** Taps Log reading, then holds a second touch there from 950 ms until 1,370 ms. */
test.beforeEach(async ({ app, page, context }) => {
  await app.launch();
  await page.clock.pauseAt('2027-01-07T12:50:00Z');
  const devTools = await context.newCDPSession(page);
  const { x, y, width, height } = await app.getButton('Log reading').boundingBox();
  await app.getButton('Log reading').tap();
  await page.clock.runFor(950);
  await expect(app.getButton('Save')).toBeVisible();

  const touchPoints = [{ x: x + width / 2, y: y + height / 2 }];
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints });
  await page.clock.runFor(420);
  const click = await page.evaluateHandle(() => ({
    dispatched: new Promise((resolve) => addEventListener('click', () => resolve(), true)),
  }));
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await click.evaluate(({ dispatched }) => dispatched);
});

test('a touch that is held past the double-tap guard presses nothing', async ({ app }) => {
  await expect(app.getText('Type the number in mg/dL')).toBeVisible();
});

test('the guard expires after that touch', async ({ app, page }) => {
  await page.clock.runFor(200);
  await expect(app.getByTestId('double-tap-guard')).toHaveCount(0);
});
