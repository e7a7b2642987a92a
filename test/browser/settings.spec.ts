import { buildReading } from '../support/buildReading';
import { expect, test } from './support/fixtures';

const READINGS = [
  { valueMgdl: 112, note: 'Private note' },
  { valueMgdl: 143, takenAt: '2026-03-01T12:00:00Z' },
];

function getCloudReadings(page) {
  return page.evaluate(() => globalThis.tallydropDev.cloud.readings());
}

function setCloudMode(page, mode) {
  return page.evaluate((cloudMode) => globalThis.tallydropDev.cloud.setMode(cloudMode), mode);
}

test('Automatic names the unit of the region', async ({ app }) => {
  await app.launch({ path: '/settings' });
  await expect(app.getRadio('Automatic')).toBeChecked();
  await expect(app.getText('Automatic means mg/dL')).toBeVisible();
});

test('a setting that cannot be stored is reported and not applied', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await app.breakStorage('setItem');
  await app.tap('mmol/L');
  await expect(page.getByRole('alert')).toContainText('could not be saved');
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

test.describe('Delete all data', () => {
  test.beforeEach(({ app }) => app.launch({ path: '/settings', readings: READINGS }));

  test('leaves no value or note on the device or in the cloud', async ({ app, page }) => {
    await page.evaluate(() => localStorage.setItem('tallydrop:readings:2020-01', 'Private damage'));
    await app.openPath('/settings');
    await expect.poll(() => getCloudReadings(page)).toHaveLength(2);
    await app.tap('Delete all data');
    await expect(app.getDialog()).toContainText('This deletes 2 readings');
    await app.tap('Continue');
    await expect(app.getDialog()).toContainText('2 readings will be gone for good');
    await app.tap('Delete for good');
    await expect(app.getText('All your readings were deleted.')).toBeVisible();
    expect(JSON.stringify(await app.getRawStorage())).not.toMatch(/valueMgdl|Private/);
    await expect.poll(() => getCloudReadings(page)).toEqual([]);
  });

  test('is not confirmed by a double tap', async ({ app }) => {
    await app.tap('Delete all data');
    await app.doubleTap(app.getButton('Continue'), 0);
    await expect(app.getDialog()).toContainText('Are you sure?');
  });

  test('is not confirmed by pressing Enter twice', async ({ app, page }) => {
    await app.tap('Delete all data');
    await app.getButton('Continue').press('Enter');
    await expect(app.getButton('Cancel')).toBeFocused();
    await page.keyboard.press('Enter');
    await expect(app.getDialog()).toHaveCount(0);
    expect(await app.getStoredReadings()).toHaveLength(2);
  });
});

test.describe('the sync card', () => {
  test('says "Saved on this device only." when signed out', async ({ app }) => {
    await app.launch({ path: '/settings?cloud=signedOut' });
    await expect(app.getText('Saved on this device only.')).toBeVisible();
  });

  test('counts changes made offline, and sends them on reconnect', async ({ app, page }) => {
    await app.launch({ path: '/?cloud=offline' });
    await app.logReading('112');
    await app.tap('Settings');
    await expect(app.getText('1 change waiting')).toBeVisible();
    await setCloudMode(page, 'online');
    await expect(app.getText('Last synced: Today')).toBeVisible();
    expect(await getCloudReadings(page)).toMatchObject([{ valueMgdl: 112 }]);
  });

  test('sends nothing while switched off', async ({ app, page }) => {
    await app.launch({ path: '/settings' });
    await app.tap('Cloud sync');
    await expect(app.getText('Saved on this device only.')).toBeVisible();
    await app.tap('Back');
    await app.logReading('112');
    await setCloudMode(page, 'online');
    await page.clock.runFor(10_000);
    expect(await getCloudReadings(page)).toEqual([]);
  });
});

test("another device's reading appears in History", async ({ app, page }) => {
  await app.launch({ path: '/history' });
  await page.evaluate(
    (reading) => globalThis.tallydropDev.cloud.put([reading]),
    buildReading({ valueMgdl: 177 }),
  );
  await setCloudMode(page, 'online');
  await expect(app.getByTestId('reading-row')).toHaveText([/^177/]);
});
