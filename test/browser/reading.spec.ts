import { buildReading } from '../support/buildReading';
import { expect, test } from './support/fixtures';

const ORIGINAL = {
  id: 'original',
  valueMgdl: 112,
  takenAt: '2027-01-06T12:15:27.345Z',
  timing: 'Fasting',
  note: 'Late dinner',
};

test.beforeEach(async ({ app }) => {
  await app.launch({ readings: [ORIGINAL] });
});

test('editing only the note in mmol/L keeps the other fields exactly', async ({ app, page }) => {
  await app.tap('Settings', 'mmol/L', 'Back', /^Last reading/, /^Edit note/);
  await page.getByRole('textbox').fill('Early dinner');
  await app.saveAndReturnHome();
  expect(await app.getStoredReadings()).toMatchObject([{ ...ORIGINAL, note: 'Early dinner' }]);
});

test('typing after Change replaces the value', async ({ app }) => {
  await app.tap(/^Last reading/, 'Change', '1', '2', '1');
  await app.saveAndReturnHome();
  expect(await app.getStoredReadings()).toMatchObject([{ ...ORIGINAL, valueMgdl: 121 }]);
});

test('the explanation follows the timing', async ({ app }) => {
  await app.tap(/^Last reading/);
  await expect(
    app.getText('For a fasting reading, 100 to 125 is the pre-diabetic range.'),
  ).toBeVisible();
  await app.tap('After Meal');
  await expect(app.getText('After a meal, 70 to 139 is the normal range.')).toBeVisible();
});

test('leaving without edits asks nothing', async ({ app }) => {
  await app.tap(/^Last reading/, 'Bedtime', 'Fasting', 'Back');
  await expect(app.getByTestId('last-reading')).toBeVisible();
});

test('Keep editing keeps unsaved edits', async ({ app }) => {
  await app.tap(/^Last reading/, 'Bedtime', 'Back', 'Keep editing');
  await expect(app.getRadio('Bedtime')).toBeChecked();
});

test('Discard changes leaves the reading as it was', async ({ app }) => {
  await app.tap(/^Last reading/, 'Bedtime', 'Back', 'Discard changes');
  await expect(app.getByTestId('last-reading')).toContainText('Fasting');
});

test('Undo stays, and restores the reading with its note', async ({ app, page }) => {
  await app.tap(/^Last reading/, 'Bedtime', 'Delete', 'Delete');
  await expect(app.getButton('Undo')).toBeVisible();
  await page.clock.fastForward('30:00');
  await app.tap('Undo');
  await expect(app.getByTestId('reading-row')).toBeInViewport();
  expect(await app.getStoredReadings()).toMatchObject([ORIGINAL]);
});

test('deleting drops the note from storage at once', async ({ app }) => {
  await app.tap(/^Last reading/, 'Delete', 'Delete');
  await expect(app.getButton('Undo')).toBeVisible();
  expect(JSON.stringify(await app.getRawStorage())).not.toContain(ORIGINAL.note);
});

test('Undo ends when the user leaves History', async ({ app }) => {
  await app.tap('History', /^112 /, 'Delete', 'Delete');
  await expect(app.getButton('Undo')).toBeVisible();
  await app.tap('Back', 'History');
  await expect(app.getButton('Back')).toBeVisible();
  await expect(app.getButton('Undo')).toHaveCount(0);
});

for (const [path, expectedTitle] of [
  ['/reading/unknown', 'This reading is no longer here'],
  ['/unknown/route', 'We could not find that page'],
]) {
  test(`${path} offers a way home`, async ({ app }) => {
    await app.openPath(path);
    await expect(app.getText(expectedTitle)).toBeVisible();
    await app.tap('Go to Home');
    await expect(app.getByTestId('last-reading')).toBeVisible();
  });
}

test('the gauge shows the limits of the chosen timing', async ({ app }) => {
  await app.tap(/^Last reading/, 'After Meal');
  await expect(app.getByTestId('level-gauge').getByText(/\d/)).toHaveText(['70', '140', '200']);
});

test('Delete is not on screen with the Erase key', async ({ app }) => {
  await app.tap(/^Last reading/, 'Change');
  await expect(app.getButton('Erase')).toBeVisible();
  await expect(app.getButton('Delete')).toHaveCount(0);
});

test('Delete on full storage gives the advice that Save gives', async ({ app }) => {
  await app.breakStorage('setItem');
  await app.tap(/^Last reading/, 'Delete', 'Delete');
  await expect(app.getDialog()).toContainText(/could not be deleted.*Free some space/);
});

test('a reading from another time zone also gives its local time', async ({ app }) => {
  await app.seedReadings([{ id: 'india', takenAt: '2026-12-20T01:30:00Z', utcOffsetMinutes: 330 }]);
  await app.openPath('/reading/india');
  await expect(app.getButton(/^Time taken/)).toHaveText('Saturday, Dec 19, 2026, 8:30 PM');
  await expect(app.getText('It was 7:00 AM on Dec 20 where this was taken.')).toBeVisible();
});

test.describe('while another device changes the reading', () => {
  function putInCloud(page, changes) {
    const reading = buildReading({ ...ORIGINAL, updatedAt: '2027-01-07T12:00:00Z', ...changes });
    return page.evaluate((record) => globalThis.tallydropDev.cloud.put([record]), reading);
  }

  test('an untouched value follows it, and an edited note is kept', async ({ app, page }) => {
    await app.tap(/^Last reading/, /^Edit note/);
    await page.getByRole('textbox').fill('Early dinner');
    await putInCloud(page, { valueMgdl: 95 });
    await page.evaluate(() => globalThis.tallydropDev.cloud.setMode('online'));
    await expect(app.getByTestId('draft-value')).toHaveText('95');
    await app.saveAndReturnHome();
    expect(await app.getStoredReadings()).toMatchObject([{ valueMgdl: 95, note: 'Early dinner' }]);
  });

  test('opening the reading pulls the change', async ({ app, page }) => {
    await app.tap('Settings');
    await app.getText(/^Up to date/).waitFor();
    await putInCloud(page, { valueMgdl: 88 });
    await app.tap('Back', /^Last reading/);
    await expect(app.getByTestId('draft-value')).toHaveText('88');
  });

  test('a deletion is reported, and Save is gone', async ({ app, page }) => {
    await app.tap(/^Last reading/);
    await putInCloud(page, { deleted: true, note: undefined });
    await page.evaluate(() => globalThis.tallydropDev.cloud.setMode('online'));
    await expect(page.getByRole('alert')).toHaveText('This reading was deleted on another device.');
    await expect(app.getButton('Save')).toHaveCount(0);
  });

  test('bringing a deleted reading back keeps the unsaved edits', async ({ app, page }) => {
    await app.tap(/^Last reading/, 'Bedtime');
    await putInCloud(page, { deleted: true, note: undefined });
    await page.evaluate(() => globalThis.tallydropDev.cloud.setMode('online'));
    await app.tap('Bring it back');
    await app.saveAndReturnHome();
    expect(await app.getStoredReadings()).toMatchObject([{ ...ORIGINAL, timing: 'Bedtime' }]);
  });
});
