import { buildReading } from '../support/buildReading';
import { auditScreen, DISPLAY_CONFIGURATIONS } from './support/audit';
import { callCloud } from './support/cloudDriver';
import { expect, test } from './support/fixtures';

const READINGS = [
  { valueMgdl: 112, note: 'Private note' },
  { valueMgdl: 143, takenAt: '2026-03-01T12:00:00Z' },
];

async function launchSynced(app, path = '/settings') {
  await app.launch({ path, readings: READINGS });
  await expect(app.getText(/^Up to date/)).toBeVisible();
}

test.describe('after a sync', () => {
  test.beforeEach(({ app }) => launchSynced(app));

  test('leaves no value or note on the device or in the cloud', async ({ app, page }) => {
    await app.tap('Delete all data', 'Continue', 'Delete for good');
    await expect(app.getDialog()).toContainText('All your readings were deleted.');
    expect(JSON.stringify(await app.getRawStorage())).not.toMatch(/valueMgdl|Private/);
    expect(await callCloud(page, 'readings')).toEqual([]);
  });

  test('both dialogs count readings that only a slow cloud holds', async ({ app, page }) => {
    await callCloud(page, 'setMode', 'slow');
    await callCloud(page, 'put', [buildReading({ id: 'remote' })]);
    await app.tap('Delete all data');
    await expect(app.getDialog()).toContainText('Counting your readings');
    await page.clock.runFor(4000);
    await expect(app.getDialog()).toContainText(/deletes 3 readings.*cloud and your other devices/);
    await app.tap('Continue');
    await expect(app.getDialog()).toContainText(/3 readings will be gone.*cloud and your other/);
  });

  test('offline, it leaves the cloud copy and switches sync off', async ({ app, page }) => {
    await callCloud(page, 'setMode', 'offline');
    await app.tap('Delete all data');
    await expect(app.getDialog()).toContainText('Delete from this device only?');
    await app.tap('Continue', 'Delete for good', 'OK');
    expect(await app.getStoredReadings()).toEqual([]);
    await callCloud(page, 'setMode', 'online');
    await app.tap('Cloud sync');
    await expect.poll(() => app.getStoredReadings()).toHaveLength(2);
  });

  test('offers to save a copy first', async ({ app, page }) => {
    const download = page.waitForEvent('download');
    await app.tap('Delete all data');
    await app.getDialog().getByRole('button', { name: 'Save a copy' }).click();
    expect((await download).suggestedFilename()).toMatch(/\.csv$/);
  });

  test('cannot be closed while it runs', async ({ app, page }) => {
    await app.tap('Delete all data', 'Continue');
    await callCloud(page, 'setMode', 'slow');
    await app.tap('Delete for good');
    await page.keyboard.press('Escape');
    await expect(app.getDialog()).toContainText('Deleting your data');
  });

  test('finishes at the next launch after an interruption', async ({ app, page }) => {
    await app.tap('Delete all data', 'Continue');
    await page.evaluate(() => {
      const { setItem } = Storage.prototype;
      Storage.prototype.setItem = function (key, value) {
        if (key.includes('2026-03')) throw new Error('App was killed');
        setItem.call(this, key, value);
      };
    });
    await app.tap('Delete for good');
    await expect(app.getDialog()).toContainText('did not finish');
    await page.goto('/');
    await expect(app.getDialog()).toContainText('All your readings were deleted.');
    expect(await app.getStoredReadings()).toEqual([]);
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

const AUDITED_CONFIGURATIONS = DISPLAY_CONFIGURATIONS.filter(({ name }) =>
  /^(320x568 at 3.571x|375x667 at 1x|820x1180 at 3.571x)/.test(name),
);

for (const { name, fontScale, contextOptions } of AUDITED_CONFIGURATIONS) {
  test.describe(name, () => {
    test.use(contextOptions);
    test.beforeEach(({ app }) => launchSynced(app, `/settings?fontScale=${fontScale}`));

    test('no confirm button appears where the previous button was', async ({ app, page }) => {
      await callCloud(page, 'setMode', 'slow');
      await app.tap('Delete all data');
      const cancelBox = await app.getButton('Cancel').boundingBox();
      const continueBox = await app.getButton('Continue').boundingBox();
      await app.tap('Continue');
      const deleteBox = await app.getButton('Delete for good').boundingBox();
      expect(continueBox.y + continueBox.height).toBeLessThan(Math.min(cancelBox.y, deleteBox.y));
    });

    test('every dialog passes the audit', async ({ app, page }) => {
      await callCloud(page, 'setMode', 'slow');
      await app.tap('Delete all data');
      expect(await auditScreen(page)).toEqual([]);
      await callCloud(page, 'setMode', 'failing');
      for (const buttonName of ['Continue', 'Delete for good', 'OK']) {
        await app.getButton(buttonName).waitFor();
        expect(await auditScreen(page)).toEqual([]);
        await app.tap(buttonName);
      }
    });
  });
}
