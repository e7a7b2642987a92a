import { readFileSync } from 'node:fs';
import { buildReading } from '../support/buildReading';
import { auditScreen } from './support/audit';
import { callCloud, switchCloudAccount } from './support/cloudDriver';
import { expect, test } from './support/fixtures';

const version1 = JSON.parse(readFileSync(`${__dirname}/../fixtures/sync-v1.json`, 'utf8'));

test('says "Saved on this device only." when signed out', async ({ app }) => {
  await app.launch({ path: '/settings?cloud=signedOut' });
  await expect(app.getText('Saved on this device only.')).toBeVisible();
});

test('counts changes made offline, and sends them on reconnect', async ({ app, page }) => {
  await app.launch({ path: '/?cloud=offline' });
  await app.logReading('112');
  await app.tap('Settings');
  await expect(app.getText('1 change waiting')).toBeVisible();
  await callCloud(page, 'setMode', 'online');
  await expect(app.getText('Last synced: Today')).toBeVisible();
  expect(await callCloud(page, 'readings')).toMatchObject([{ valueMgdl: 112 }]);
});

test('sends nothing while switched off', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await app.tap('Cloud sync');
  await expect(app.getText('Saved on this device only.')).toBeVisible();
  await app.tap('Back');
  await app.logReading('112');
  await callCloud(page, 'setMode', 'online');
  await page.clock.runFor(10_000);
  expect(await callCloud(page, 'readings')).toEqual([]);
});

test("another device's reading appears in History within a minute", async ({ app, page }) => {
  await app.launch({ path: '/history' });
  await page.clock.runFor(5000);
  await callCloud(page, 'put', [buildReading({ valueMgdl: 177 })]);
  await page.clock.runFor(60_000);
  await expect(app.getByTestId('reading-row')).toHaveText([/177/]);
});

test('"Sync now" fetches a reading despite a truncated download', async ({ app, page }) => {
  await app.launch({ path: '/settings' });
  await expect(app.getText(/^Up to date/)).toBeVisible();
  await callCloud(page, 'put', [buildReading({ valueMgdl: 177 })]);
  await callCloud(page, 'truncateNextRead');
  await app.tap('Sync now');
  await expect.poll(() => app.getStoredReadings()).toMatchObject([{ valueMgdl: 177 }]);
});

test('a changing status moves no control', async ({ app, page }) => {
  await app.launch({ path: '/settings?cloud=offline&fontScale=2', readings: [{}] });
  await expect(app.getText('Your cloud cannot be reached.')).toBeVisible();
  await app.getText('iPhone and Android').scrollIntoViewIfNeeded();
  const getPositions = () =>
    page
      .getByRole('button')
      .evaluateAll((buttons) => buttons.map((button) => button.getBoundingClientRect().y));
  const positions = await getPositions();
  await callCloud(page, 'setMode', 'online');
  await expect(app.getText(/^Up to date/)).toBeVisible();
  expect(await getPositions()).toEqual(positions);
});

test('another account is merged only after both counts are confirmed', async ({ app, page }) => {
  await app.launch({ path: '/settings?fontScale=3.571', readings: [{}] });
  await expect(app.getText(/^Up to date/)).toBeVisible();
  await switchCloudAccount(page);
  await callCloud(page, 'put', [buildReading(), buildReading()]);
  await app.tap('Sync now', 'Copy to this cloud');
  await expect(app.getDialog()).toContainText('has 1 reading. This cloud account has 2 readings.');
  expect(await auditScreen(page)).toEqual([]);
  expect(await app.getStoredReadings()).toHaveLength(1);
  await app.tap('Combine');
  await expect.poll(() => app.getStoredReadings()).toHaveLength(3);
});

test('asks before sending the purges that release 1.0 left queued', async ({ app, page }) => {
  await page.addInitScript(
    (storedValues) => Object.assign(localStorage, storedValues),
    version1.deviceWithQueuedPurges,
  );
  await app.launch({ path: '/settings?fontScale=3.571' });
  await callCloud(page, 'put', JSON.parse(version1.cloudFiles['v1-1']).records);
  await app.tap('Cloud sync', 'Review deletions');
  expect(await auditScreen(page)).toEqual([]);
  await app.tap('Keep them');
  await expect.poll(() => app.getStoredReadings()).toHaveLength(2);
});
