import { expect, test } from './support/fixtures';

const TIME_BUTTON = /^Time taken/;

async function saveAndGetTakenAt(app) {
  await app.saveAndReturnHome();
  const [reading] = await app.getStoredReadings();
  return new Date(reading.takenAt);
}

test("last night's reading takes five taps plus digits", async ({ app }) => {
  await app.launch();
  await app.tap('Log reading', '9', '9', TIME_BUTTON, 'Yesterday', '9', '3', '0', 'Use 9:30 PM');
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
  await app.tap('9', '9', TIME_BUTTON, 'Day earlier', 'Day earlier', '8', 'Use 8:00 AM');
  await page.clock.pauseAt('2027-01-07T07:50:00-05:00');
  await app.tap('Save');
  await expect(page.getByRole('status')).toHaveText(/Saved.*99.*Normal.*Tuesday, Jan 5, 8:00 AM/);
});

test('a picked timing survives a change of time', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.tap('After Meal', TIME_BUTTON, '7', '0', '0', 'Use 7:00 AM');
  await expect(app.getRadio('After Meal')).toBeChecked();
});

test('Pick date reaches an older day', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap('9', '9', TIME_BUTTON, '8', 'Pick date');
  await page.getByLabel('Date', { exact: true }).fill('2019-06-15');
  await app.tap('Done', 'Use 8:00 AM');
  expect(await saveAndGetTakenAt(app)).toEqual(new Date('2019-06-15T08:00:00-04:00'));
});

for (const [digits, expectedMessage] of [
  ['800', 'in the future'],
  ['775', 'not a time of day'],
]) {
  test(`typing ${digits} is refused as ${expectedMessage}`, async ({ app, page }) => {
    await app.launch({ path: '/log' });
    await app.tap(TIME_BUTTON, ...digits, /AM$/);
    await expect(page.getByRole('alert')).toContainText(expectedMessage);
  });
}

test('an untouched time is the moment of saving', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap('9', '9', TIME_BUTTON, 'Use 7:42 AM');
  await page.clock.setFixedTime('2027-01-07T08:42:10-05:00');
  expect(await saveAndGetTakenAt(app)).toEqual(new Date('2027-01-07T08:42:10-05:00'));
});

test('hardware digits go to the open time editor only', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap('9', '9', TIME_BUTTON);
  await page.keyboard.type('6:15');
  await app.tap('Use 6:15 AM');
  await expect(app.getButton(TIME_BUTTON)).toHaveText('Today 6:15 AM');
  await expect(app.getByTestId('draft-value')).toHaveText('99');
});

test('a bounced Escape closes the time editor and keeps the entry', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap('9', '9', TIME_BUTTON);
  await page.clock.pauseAt('2027-01-07T07:50:00-05:00');
  await page.keyboard.press('Escape');
  await page.keyboard.press('Escape');
  await expect(app.getDialog()).toHaveCount(0);
  await expect(app.getByTestId('draft-value')).toHaveText('99');
});

test('a time that the clocks skipped is refused', async ({ app, page }) => {
  await app.launch({ path: '/log', now: '2026-03-08T09:00:00-04:00' });
  await app.tap(TIME_BUTTON, '2', '3', '0', 'Use 2:30 AM');
  await expect(page.getByRole('alert')).toContainText('skipped this time');
});

for (const [occurrence, offset] of [
  ['The first', '-04:00'],
  ['The second', '-05:00'],
]) {
  test(`"${occurrence}" of a repeated time has offset ${offset}`, async ({ app }) => {
    await app.launch({ path: '/log', now: '2026-11-01T09:00:00-05:00' });
    await app.tap('9', '9', TIME_BUTTON, '1', '3', '0', 'Use 1:30 AM', occurrence);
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
    await expect(app.getButton(/PM$/)).toHaveCount(0);
    await app.tap('Done');
    expect(await saveAndGetTakenAt(app)).toEqual(new Date('2027-01-06T22:30:00-05:00'));
  });
});

test('Enter does not guess AM or PM', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap(TIME_BUTTON, 'Yesterday');
  await page.keyboard.type('930\n');
  await expect(page.getByRole('alert')).toHaveText('Choose AM or PM below.');
});

test('Erase corrects the last digit of a chosen time', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.tap('9', '9', TIME_BUTTON, 'Yesterday', ...'1035', 'Use 10:35 PM');
  await app.tap(TIME_BUTTON, 'Erase', '0', /PM$/);
  expect(await saveAndGetTakenAt(app)).toEqual(new Date('2027-01-06T22:30:00-05:00'));
});

test('a double tap on Yesterday after a refused time picks yesterday', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.tap(TIME_BUTTON, ...'930', 'Use 9:30 PM');
  await app.doubleTap(app.getRadio('Yesterday'), 1500);
  await expect(app.getDialog()).toContainText('9:30Yesterday, Jan 6');
});

test('a digit after a refused time starts a new time', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.tap(TIME_BUTTON, ...'775', 'AM', ...'715');
  await expect(app.getByTestId('draft-time')).toHaveText('7:15');
});

test('typing the current minute fixes the time', async ({ app }) => {
  await app.launch({ path: '/log' });
  await app.tap(TIME_BUTTON, ...'742', 'Use 7:42 AM');
  await expect(app.getButton(TIME_BUTTON)).toHaveText('Today 7:42 AM');
});

test.describe('after a back-dated save', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ path: '/log' });
    await app.tap(...'150', TIME_BUTTON, 'Yesterday', '9', 'Use 9:00 PM', 'Save');
  });

  test('Home names what was saved', async ({ app }) => {
    await expect(app.getText('Saved: 150 mg/dL, Bedtime, Yesterday, 9:00 PM')).toBeInViewport();
  });

  test('two more readings over two days take seven taps besides digits', async ({ app }) => {
    await app.tap('Add another', '7', 'Use 7:00 AM', ...'104', 'Save');
    await app.tap('Add another', 'Day earlier', ...'10', 'Use 10:00 PM', ...'161');
    await app.saveAndReturnHome();
    expect(await app.getStoredReadings()).toMatchObject([
      { valueMgdl: 150 },
      { valueMgdl: 104, timing: 'Fasting', takenAt: '2027-01-06T12:00:00.000Z' },
      { valueMgdl: 161, timing: 'Bedtime', takenAt: '2027-01-06T03:00:00.000Z' },
    ]);
  });

  test('Add another requires a time', async ({ app, page }) => {
    await app.tap('Add another', 'PM');
    await expect(page.getByRole('alert')).toContainText('not a time of day');
  });

  test('cancelling that time returns to the offer', async ({ app }) => {
    await app.tap('Add another', 'Cancel');
    await expect(app.getButton('Add another')).toBeVisible();
  });

  test('an ordinary reading ends the offer', async ({ app }) => {
    await app.logReading('99');
    await expect(app.getByTestId('last-reading')).toContainText('Just now');
    await expect(app.getButton('Add another')).toHaveCount(0);
  });
});
