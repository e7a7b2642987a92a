import { expect, test } from './support/fixtures';

test('a back-dated entry does not replace the last reading', async ({ app }) => {
  await app.launch({ readings: [{ valueMgdl: 112 }] });
  await app.tap('Log reading', '9', '0', /^Time taken/, 'Yesterday', 'Use 7:42 AM');
  await app.saveAndReturnHome();
  await expect(app.getByTestId('last-reading')).toContainText(/112mg.*1 reading.*101 mg\/dL/);
});

test('the figures move on at midnight', async ({ app, page }) => {
  const readings = [
    { valueMgdl: 100, takenAt: '2027-01-07T23:30:00-05:00' },
    { valueMgdl: 200, takenAt: '2027-01-01T00:00:00-05:00' },
  ];
  await app.launch({ now: '2027-01-07T23:50:00-05:00', readings });
  await expect(app.getByTestId('last-reading')).toContainText(/20 minutes ago.*1 reading.*150 mg/);
  await page.clock.fastForward('15:00');
  await expect(app.getByTestId('last-reading')).toContainText(/35 minutes ago.*0 readings.*100 mg/);
});

test('the figures refresh on return to the foreground', async ({ app, page }) => {
  await app.launch({ readings: [{}] });
  await page.clock.setSystemTime('2027-01-20T08:00:00-05:00');
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.getByTestId('last-reading')).toContainText(/13 days ago.*0 readings.*None/);
});

test.describe('after travel', () => {
  // Chromium allows one override at a time, so the context must not set its own.
  test.use({ timezoneId: '' });

  test('History regroups in the new time zone', async ({ app, page, context }) => {
    const devTools = await context.newCDPSession(page);
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'America/New_York' });
    await app.launch({ path: '/history', readings: [{ takenAt: '2027-01-06T22:00:00-05:00' }] });
    await expect(app.getByTestId('day-header')).toContainText('Yesterday, Jan 6');
    await devTools.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Kolkata' });
    await page.clock.fastForward('01:00');
    await expect(app.getByTestId('day-header')).toContainText('Today, Jan 7');
    await expect(app.getByTestId('reading-row')).toContainText('8:30 AM');
  });
});

const CARE_ADVICE = 'Follow your care plan. Get help if you feel unwell.';

test('a low is never called Normal on Saved, Home or Reading', async ({ app, page }) => {
  await app.launch({ path: '/log' });
  await app.tap('5', '8');
  await page.clock.pauseAt('2027-01-07T07:45:00-05:00');
  await app.tap('Save');
  await expect(page.getByRole('status')).toHaveText(
    `Low blood sugar${CARE_ADVICE}Saved58mg/dLFasting`,
  );
  await page.clock.resume();
  await expect(app.getByTestId('last-reading')).toContainText(`Low blood sugar${CARE_ADVICE}`);
  await expect(app.getText(/normal/i)).toHaveCount(0);
  await app.tap(/^Last reading/);
  await expect(app.getText(/^Low$/)).toBeVisible();
  await expect(app.getText(/normal/i)).toHaveCount(0);
});

test('a back-dated low is marked although it is not the last reading', async ({ app }) => {
  await app.launch({ path: '/log', readings: [{ takenAt: '2027-01-07T07:40:00-05:00' }] });
  await app.tap('4', '5', /^Time taken/, ...'730', 'Use 7:30 AM');
  await app.saveAndReturnHome();
  await expect(app.getText(/^Low$/)).toBeVisible();
  await expect(app.getText(CARE_ADVICE)).toBeVisible();
});

test('the care advice after a very high reading ends after an hour', async ({ app, page }) => {
  await app.launch({ readings: [{ valueMgdl: 300 }] });
  await expect(app.getText(CARE_ADVICE)).toBeVisible();
  await page.clock.fastForward('20:00');
  await expect(app.getText(CARE_ADVICE)).toHaveCount(0);
});

test.describe('with a reading dated a year ahead', () => {
  const FUTURE_READING = { valueMgdl: 120, takenAt: '2028-01-07T12:00:00Z' };

  test('Home shows the real last reading', async ({ app }) => {
    await app.launch({ readings: [FUTURE_READING, { valueMgdl: 55 }] });
    await expect(app.getByTestId('last-reading')).toContainText('55mg/dL');
  });

  test('Home gives its date if there is no other', async ({ app }) => {
    await app.launch({ readings: [FUTURE_READING] });
    await expect(app.getByTestId('last-reading')).toContainText('Jan 7, 2028');
  });
});
