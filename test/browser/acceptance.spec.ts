import { expect, test } from './support/fixtures';

test('first launch shows an empty Home and asks for nothing', async ({ app, page }) => {
  await app.launch();
  await expect(app.getText('No readings yet')).toBeVisible();
  await expect(page.getByRole('button')).toHaveText([
    'Bring in readings',
    'History',
    'Trends',
    'Report',
    'Settings',
    'Log reading',
  ]);
  await expect(page.getByRole('textbox')).toHaveCount(0);
});

test('quick log of 112 Fasting shows Pre-Diabetic on Home', async ({ app }) => {
  await app.launch({ now: '2027-01-07T12:00:00-05:00' });
  await app.tap('Log reading', '1', '1', '2', 'Fasting', 'Save');
  await expect(app.getByTestId('last-reading')).toContainText(/112.*mg\/dL.*Fasting.*Pre-Diabetic/);
});

test('the first reading takes two taps plus digits when the guess is right', async ({ app }) => {
  await app.launch();
  await app.tap('Log reading', '9', '5', 'Save');
  await expect
    .poll(() => app.getStoredReadings())
    .toMatchObject([{ valueMgdl: 95, timing: 'Fasting', source: 'phone' }]);
});

test('the same value after a meal is Normal', async ({ app }) => {
  await app.launch();
  await app.logReading('112', 'After Meal');
  await expect(app.getByTestId('last-reading')).toContainText(/112.*After Meal.*Normal/);
});

test.describe('in the UK', () => {
  test.use({ locale: 'en-GB' });

  test('6.2 mmol/L shows as 112 after a switch to mg/dL', async ({ app }) => {
    await app.launch();
    await app.logReading('6.2');
    await app.tap('History');
    await expect(app.getByTestId('reading-row')).toContainText('6.2mmol/L');
    await app.tap('Back', 'Settings', 'mg/dL', 'Back', 'History');
    await expect(app.getByTestId('reading-row')).toContainText('112mg/dL');
    expect(await app.getStoredReadings()).toMatchObject([{ valueMgdl: 111.6 }]);
  });
});

test('900 mg/dL is blocked with the meter message', async ({ app }) => {
  await app.launch();
  await app.tap('Log reading', '9', '0', '0', 'Save');
  await expect(app.getText('Check the number on your meter.')).toBeInViewport();
  await expect(app.getByTestId('draft-value')).toHaveText('900');
  expect(await app.getStoredReadings()).toEqual([]);
});

test('an edited note persists after a restart', async ({ app, page }) => {
  await app.launch({ readings: [{ note: 'Before' }] });
  await app.tap(/^Last reading/, /^Edit note/);
  await page.getByRole('textbox').fill('After a walk');
  await app.saveAndReturnHome();
  await app.openPath('/history');
  await app.getByTestId('reading-row').click();
  await expect(app.getText('After a walk')).toBeVisible();
});

test('a deleted reading disappears from History', async ({ app }) => {
  await app.launch({ path: '/history', readings: [{ valueMgdl: 112 }, { valueMgdl: 95 }] });
  await app.tap(/^112 /, 'Delete');
  await expect(app.getDialog()).toContainText('112 mg/dL, Fasting, Today, 7:00 AM');
  await app.tap('Delete');
  await expect(app.getByTestId('reading-row')).toHaveText([/^95/]);
});

test('three days get three headers with averages, newest first', async ({ app }) => {
  const readings = [
    { valueMgdl: 90, takenAt: '2027-01-05T08:00:00-05:00' },
    { valueMgdl: 100, takenAt: '2027-01-07T00:15:00-05:00' },
    { valueMgdl: 112, takenAt: '2027-01-07T07:00:00-05:00' },
    { valueMgdl: 134, takenAt: '2027-01-06T23:30:00-05:00' },
    { valueMgdl: 205, takenAt: '2027-01-06T14:10:00-05:00' },
  ];
  await app.launch({ readings });
  await app.tap('History');
  await expect(app.getByTestId('day-header')).toHaveText([
    'Today, Jan 7Average 106',
    'Yesterday, Jan 6Average 170',
    'Tuesday, Jan 5Average 90',
  ]);
});

test('a watch reading logged out of range arrives after reconnection', async ({ app, page }) => {
  await page.setViewportSize({ width: 1400, height: 900 });
  await app.launch({ path: '/history', readings: [{ valueMgdl: 128 }] });
  await app.tap('Dev tools');
  await expect(app.getText('Last: 128.')).toBeVisible();
  await page.getByLabel('Phone in range').uncheck();
  await app.tap('Watch: higher', 'Watch: higher', 'Bedtime', 'Save on watch');
  await expect(app.getText('Waiting: 1.')).toBeVisible();
  await expect(app.getByTestId('reading-row')).toHaveCount(1);

  await page.getByLabel('Phone in range').check();
  await expect(app.getByTestId('watch-mark')).toHaveCount(1);
  await app.tap(/^130 .*Bedtime/);
  await expect(app.getText('Logged on the watch')).toBeVisible();
  expect((await app.getStoredReadings())[0]).toMatchObject({ valueMgdl: 130, source: 'watch' });
});

test('a logged reading is in History after a restart', async ({ app }) => {
  await app.launch();
  await app.logReading('143');
  await app.openPath('/history');
  await expect(app.getByTestId('reading-row')).toHaveText([/^143.*Diabetic/]);
});
