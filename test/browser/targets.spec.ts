import { listImprovingFields } from '../support/periodFixtures';
import { enterTargets } from './support/enterTargets';
import { expect, test } from './support/fixtures';

const LIMITS = ['80', '130', '180'];

function getLimitRows(app) {
  return app.getButton(/^(Lower|Upper) limit/);
}

test('targets are off at first, and the page says that they stay on this device', async ({
  app,
}) => {
  await app.launch({ path: '/targets' });
  await expect(app.getText('Targets are off')).toBeVisible();
  await expect(app.getText('Targets stay on this device')).toBeVisible();
});

test('after a restart, Trends counts and charts the targets', async ({ app }) => {
  await app.launch({ path: '/targets', readings: listImprovingFields() });
  await enterTargets(app, LIMITS);
  await app.openPath('/trends');
  await expect(app.getText('34 of 51 within your target')).toBeVisible();
  await expect(app.getText(/^Target:/)).toHaveText(['Target: 80 to 130', 'Target: 80 to 180']);
});

test.describe('in the UK', () => {
  test.use({ locale: 'en-GB' });

  test('limits are typed and shown in mmol/L', async ({ app }) => {
    await app.launch({ path: '/targets' });
    await enterTargets(app, ['4.4', '7.2', '10']);
    await expect(getLimitRows(app)).toContainText(['4.4 mmol/L', '7.2 mmol/L', '10.0 mmol/L']);
  });
});

test('an upper limit below the lower one is refused', async ({ app }) => {
  await app.launch({ path: '/targets' });
  await app.tap('Enter targets', '9', '0', 'Next', '8', '5', 'Next');
  await expect(app.getDialog()).toContainText('above your lower limit, which is 90 mg/dL.');
});

test('Back returns to the previous limit with its number', async ({ app }) => {
  await app.launch({ path: '/targets' });
  await app.tap('Enter targets', '9', '0', 'Next', '1', 'Back');
  await expect(app.getByTestId('limit-value')).toHaveText('90');
});

test('changing one limit keeps the others', async ({ app }) => {
  await app.launch({ path: '/targets' });
  await enterTargets(app, LIMITS);
  await app.tap(/^Upper limit, fasting/, '1', '4', '5', 'Save');
  await expect(getLimitRows(app)).toContainText(['80 mg/dL', '145 mg/dL', '180 mg/dL']);
});

test('removed targets stay off after a restart', async ({ app }) => {
  await app.launch({ path: '/targets' });
  await enterTargets(app, LIMITS);
  await app.tap('Remove targets', 'Remove');
  await app.getButton('Enter targets').waitFor();
  await app.openPath('/targets');
  await expect(app.getText('Targets are off')).toBeVisible();
});

test('a failed save is shown and can be repeated', async ({ app }) => {
  await app.launch({ path: '/targets' });
  await enterTargets(app, LIMITS);
  await app.breakStorage('setItem', 'settings');
  await app.tap(/^Lower limit/, '9', '5', 'Save');
  await expect(app.getDialog()).toContainText('Your targets could not be saved.');
  await app.restoreStorage();
  await app.tap('OK', 'Save');
  await expect(getLimitRows(app).first()).toContainText('95 mg/dL');
});

for (const [width, height, fontScale] of [
  [375, 667, 1],
  [375, 667, 1.25],
  [375, 667, 3.571],
  [667, 375, 3.571],
]) {
  test(`the editor needs no scrolling at ${width}x${height}, ${fontScale}x and Large text`, async ({
    app,
    page,
  }) => {
    // The status bar takes 20 pt, and is hidden in landscape.
    await page.setViewportSize({ width, height: height > width ? height - 20 : height });
    await app.launch({ path: `/settings?fontScale=${fontScale}` });
    await app.tap('Large text', "My doctor's targets", 'Enter targets');
    await app.getButton('Erase').waitFor();
    await page.keyboard.type('80\n130');
    const buttons = ['1', '0', 'Erase', 'Next'].map((name) => app.getButton(name));
    for (const element of [app.getByTestId('limit-value'), ...buttons]) {
      await expect(element).toBeInViewport({ ratio: 1 });
    }
  });
}
