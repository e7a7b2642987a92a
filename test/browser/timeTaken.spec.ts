import { expect, test } from './support/fixtures';

const TIME_BUTTON = /^Time taken/;

async function saveAndGetTakenAt(app) {
  await app.saveAndReturnHome();
  const [reading] = await app.getStoredReadings();
  return new Date(reading.takenAt);
}

test("last night's reading takes six taps plus digits", async ({ app }) => {
  await app.launch();
  await app.tap('Log reading', '9', '9', TIME_BUTTON, 'Yesterday', '9', '3', '0', 'PM', 'Done');
  await app.saveAndReturnHome();
  expect(await app.getStoredReadings()).toMatchObject([
    { takenAt: '2027-01-07T02:30:00.000Z', timing: 'Bedtime' },
  ]);
});

test('the confirmation of a back-dated reading shows its category and date', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/log' });
  await app.tap('9', '9', TIME_BUTTON, 'Day earlier', 'Day earlier', '8', 'Done');
  await page.clock.pauseAt('2027-01-07T07:50:00-05:00');
  await app.tap('Save');
  await expect(page.getByRole('status')).toHaveText(/Saved.*99.*Normal.*Tuesday, Jan 5, 8:00 AM/);
});

test('a picked timing survives a change of time', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.tap('After Meal', TIME_BUTTON, '7', '0', '0', 'Done');
  await expect(app.getRadio('After Meal')).toBeChecked();
});

test('Pick a date reaches an older day', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap('9', '9', TIME_BUTTON, '8', 'Pick a date');
  await page.getByLabel('Date', { exact: true }).fill('2019-06-15');
  await app.tap('Done');
  expect(await saveAndGetTakenAt(app)).toEqual(new Date('2019-06-15T08:00:00-04:00'));
});

for (const [digits, expectedMessage] of [
  ['800', 'in the future'],
  ['775', 'not a time of day'],
]) {
  test(`typing ${digits} is refused as ${expectedMessage}`, async ({ app, page }) => {
    await app.launch({ path: '/log' });
    await app.tap(TIME_BUTTON, ...digits, 'Done');
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('an untouched time is the moment of saving', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap('9', '9', TIME_BUTTON, 'Done');
  await page.clock.setFixedTime('2027-01-07T08:42:10-05:00');
  expect(await saveAndGetTakenAt(app)).toEqual(new Date('2027-01-07T08:42:10-05:00'));
});

test('hardware digits go to the open time editor only', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap('9', '9', TIME_BUTTON);
  await page.keyboard.type('6:15\n');
  await expect(app.getButton(TIME_BUTTON)).toHaveText('Today 6:15 AM');
  await expect(app.getByTestId('draft-value')).toHaveText('99');
});

test('Escape closes the time editor and keeps the entry', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap('9', '9', TIME_BUTTON);
  await page.keyboard.press('Escape');
  await expect(app.getDialog()).toHaveCount(0);
  await expect(app.getByTestId('draft-value')).toHaveText('99');
});

test('a time that the clocks skipped is refused', async ({ app, page }) => {
  await app.launch({ path: '/log', now: '2026-03-08T09:00:00-04:00' });
  await app.tap(TIME_BUTTON, '2', '3', '0', 'Done');
  await expect(page.getByRole('alert')).toContainText('skipped this time');
});

for (const [occurrence, offset] of [
  ['The first', '-04:00'],
  ['The second', '-05:00'],
]) {
  test(`"${occurrence}" of a repeated time has offset ${offset}`, async ({ app }) => {
    await app.launch({ path: '/log', now: '2026-11-01T09:00:00-05:00' });
    await app.tap('9', '9', TIME_BUTTON, '1', '3', '0', occurrence, 'Done');
    expect(await saveAndGetTakenAt(app)).toEqual(new Date(`2026-11-01T01:30:00${offset}`));
  });
}

test("the editor opens at a stored reading's own time", async ({ app }) => {
  await app.launch({ readings: [{ takenAt: '2027-01-06T07:15:00-05:00' }] });
  await app.tap(/^Last reading/, TIME_BUTTON);
  await expect(app.getByTestId('draft-time')).toHaveText('7:15');
  await expect(app.getRadio('Yesterday')).toBeChecked();
});

test.describe('on a 24-hour phone', () => {
  test.use({ locale: 'en-GB' });

  test('yesterday 22:30 needs no AM or PM', async ({ app }) => {
    await app.launch({ path: '/log' });
    await app.tap('7', TIME_BUTTON, 'Yesterday', ...'2230');
    await expect(app.getRadio('PM')).toHaveCount(0);
    await app.tap('Done');
    expect(await saveAndGetTakenAt(app)).toEqual(new Date('2027-01-06T22:30:00-05:00'));
  });
});

test('the display says AM or PM', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap(TIME_BUTTON, 'Yesterday', ...'945');
  await expect(page.getByTestId('draft-time').locator('..')).toHaveText('9:45AM');
});

test('typing the current minute fixes the time', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.tap(TIME_BUTTON, ...'742', 'Done');
  await expect(app.getButton(TIME_BUTTON)).toHaveText('Today 7:42 AM');
});
