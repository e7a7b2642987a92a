import { buildReading } from '../support/buildReading';
import { auditScreen } from './support/audit';
import { expect, test } from './support/fixtures';

const DECEMBER_KEY = 'tallydrop:readings:2026-12';
const CORRUPT_JSON = '{"version":1,"records":[{"valueMgdl":13';

async function launchWithDecember(app, json, readings) {
  await app.launch({ readings });
  await app.page.evaluate(([key, value]) => localStorage.setItem(key, value), [DECEMBER_KEY, json]);
  await app.openPath('/');
}

/** Calls `methodName` on the object store that holds the replica, and resolves to its result. */
function callReplicaStore(page, methodName) {
  return page.evaluate(
    (method) =>
      new Promise((resolve) => {
        indexedDB.open('keyval-store').onsuccess = ({ target }) => {
          const transaction = target.result.transaction('keyval', 'readwrite');
          const request = transaction.objectStore('keyval')[method]();
          transaction.oncomplete = () => resolve(request.result);
        };
      }),
    methodName,
  );
}

test('a typed reading and the unit survive the loss of the primary storage', async ({
  app,
  page,
}) => {
  await app.launch();
  await app.logReading('112');
  await app.tap('Settings', 'mmol/L', 'Back');
  await page.evaluate(() => localStorage.clear());
  await app.openPath('/');
  await expect(app.getByTestId('last-reading')).toContainText('6.2');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('Delete all leaves no reading in the replica', async ({ app, page }) => {
  const readReplica = async () => (await callReplicaStore(page, 'getAll')).join();
  await app.launch({ path: '/settings', readings: [{ note: 'Walk' }] });
  expect(await readReplica()).toContain('Walk');
  await app.tap('Delete all data', 'Continue', 'Delete for good', 'OK');
  expect(await readReplica()).not.toMatch(/Walk|valueMgdl|takenAt/);
});

test('a corrupt month is named and quarantined, and the rest opens', async ({ app, page }) => {
  await launchWithDecember(app, CORRUPT_JSON, [{ valueMgdl: 112 }]);
  await expect(page.getByRole('alert')).toContainText('December 2026 may be missing');
  await expect(app.getByTestId('last-reading')).toContainText('112');
  expect(Object.values(await app.getRawStorage())).toContain(CORRUPT_JSON);
  expect(await auditScreen(page)).toEqual([]);
});

test('the notice goes when the cloud restores the month', async ({ app, page }) => {
  await launchWithDecember(app, CORRUPT_JSON, [{ valueMgdl: 112 }]);
  await expect(page.getByRole('alert')).toBeVisible();
  await page.evaluate(
    async (reading) => {
      await globalThis.tallydropDev.cloud.put([reading]);
      globalThis.tallydropDev.cloud.setMode('online');
    },
    buildReading({ takenAt: '2026-12-20T12:00:00.000Z' }),
  );
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('a logbook that is wholly corrupt is not shown as empty', async ({ app, page }) => {
  await launchWithDecember(app, CORRUPT_JSON, []);
  await app.openPath('/history');
  await expect(page.getByRole('alert')).toContainText('damaged');
  await expect(app.getText('No readings yet')).toHaveCount(0);
});

test('settings without a valid copy say that sync is off', async ({ app, page }) => {
  await page.addInitScript(() => localStorage.setItem('tallydrop:settings', '{"version":1,"sy'));
  await app.launch();
  await expect(page.getByRole('alert')).toContainText('sync is switched off');
  expect(await auditScreen(page)).toEqual([]);
  await app.tap('OK');
  await expect(page.getByRole('alert')).toHaveCount(0);
});

test('data of a newer version asks for an update and stays untouched', async ({ app, page }) => {
  await launchWithDecember(app, '{"version":2}', []);
  await app.logReading('112');
  await expect(page.getByRole('alert')).toContainText('update the app');
  expect((await app.getRawStorage())[DECEMBER_KEY]).toBe('{"version":2}');
});

test('a failed read offers a retry instead of an empty logbook', async ({ app, page }) => {
  // Signed out, so that no sync rewrites the replica after it is cleared.
  await app.launch({ path: '/?cloud=signedOut', readings: [{ valueMgdl: 112 }] });
  await app.breakStorage('getItem', 'readings');
  await callReplicaStore(page, 'clear');
  await app.openPath('/');
  await expect(page.getByRole('alert')).toContainText('January 2027 could not be opened');
  await expect(app.getText('No readings yet')).toHaveCount(0);
  // Stops the automatic retry from running first.
  await page.clock.pauseAt('2027-01-07T07:50:00-05:00');
  await app.restoreStorage();
  await app.tap('Try again');
  await expect(app.getByTestId('last-reading')).toContainText('112');
});

test('a crash in a screen offers a way back', async ({ app, page, problems }) => {
  await app.launch({ path: '/history', readings: [{ note: 'Walk' }] });
  await page.evaluate(() => Reflect.deleteProperty(String.prototype, 'normalize'));
  await app.tap('Find', 'Fasting');
  await expect(app.getText('Something went wrong')).toBeVisible();
  await app.tap('Go to Home');
  await expect(app.getByTestId('last-reading')).toBeVisible();
  expect(problems.splice(0)).toEqual([expect.stringContaining('normalize')]);
});
