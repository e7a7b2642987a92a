import { expect, test } from './support/fixtures';

test('Automatic names the unit of the region', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await expect(app.getRadio('Automatic')).toBeChecked();
  await expect(app.getText('Automatic means mg/dL')).toBeVisible();
});

test('a setting that cannot be stored is reported and not applied', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await app.breakStorage('setItem');
  await app.tap('mmol/L');
  await expect(app.getDialog()).toContainText('could not be saved');
  await app.tap('OK');
  await expect(app.getRadio('Automatic')).toBeChecked();
});

for (const [fontScale, expectedSize] of [
  [1, '24px'],
  [2, '48px'],
]) {
  test(`Large text adds to a system scale of ${fontScale}, after a restart too`, async ({
    app,
    page,
  }) => {
    await app.launch({ path: '/settings' });
    await app.tap('Large text');
    await expect(page.getByRole('switch', { name: 'Large text' })).toBeChecked();
    await app.openPath(`/?fontScale=${fontScale}`);
    await expect(app.getText('the number on your meter')).toHaveCSS('font-size', expectedSize);
  });
}

test('About shows the category table in the chosen unit', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await app.tap('mmol/L', 'About');
  await expect(app.getText(/^(below|[\d.]+ (to|or)) /)).toHaveText([
    'below 3.9',
    '3.9 to 5.5',
    '5.6 to 6.9',
    '7.0 or more',
    'below 3.9',
    '3.9 to 7.7',
    '7.8 to 11.0',
    '11.1 or more',
  ]);
});
