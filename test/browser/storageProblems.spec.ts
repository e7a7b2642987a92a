import { expect, test } from './support/fixtures';

const DECEMBER_KEY = 'tallydrop:readings:2026-12';
const CORRUPT_JSON = '{"version":1,"records":[{"valueMgdl":13';

async function launchWithDecember(app, json, readings) {
  await app.launch({ readings });
  await app.page.evaluate(([key, value]) => localStorage.setItem(key, value), [DECEMBER_KEY, json]);
  await app.openPath('/');
}

test('a corrupt month is set aside, and the rest opens', async ({ app, page }) => {
  await launchWithDecember(app, CORRUPT_JSON, [{ valueMgdl: 112 }]);
  await expect(page.getByRole('alert')).toContainText('set aside, not deleted');
  await expect(app.getByTestId('last-reading')).toContainText('112');
  expect(Object.values(await app.getRawStorage())).toContain(CORRUPT_JSON);
});

test('a logbook that is wholly corrupt is not shown as empty', async ({ app, page }) => {
  await launchWithDecember(app, CORRUPT_JSON, []);
  await app.openPath('/history');
  await expect(page.getByRole('alert')).toContainText('damaged');
  await expect(app.getText('No readings yet')).toHaveCount(0);
});

test('data of a newer version asks for an update and stays untouched', async ({ app, page }) => {
  await launchWithDecember(app, '{"version":2}', []);
  await app.logReading('112');
  await expect(page.getByRole('alert')).toContainText('update the app');
  expect((await app.getRawStorage())[DECEMBER_KEY]).toBe('{"version":2}');
});

test('a failed read offers a retry instead of an empty logbook', async ({ app, page }) => {
  await app.launch({ readings: [{ valueMgdl: 112 }] });
  await app.breakStorage('getItem', 'readings');
  await app.openPath('/');
  await expect(page.getByRole('alert')).toContainText('could not be opened');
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
