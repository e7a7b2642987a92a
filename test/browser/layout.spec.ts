import { auditScreen } from './support/audit';
import { expect, test } from './support/fixtures';

async function expectSideBySide(leftLocator, rightLocator) {
  const left = await leftLocator.boundingBox();
  const right = await rightLocator.boundingBox();
  expect(right.x).toBeGreaterThan(left.x + left.width);
  expect(right.y).toBeLessThan(left.y + left.height);
}

test.describe('on a small phone', () => {
  // 375x667, less the status bar.
  test.use({ viewport: { width: 375, height: 647 } });

  test('Home and Log are intact at the largest text size', async ({ app, page }) => {
    await app.launch({ path: '/?fontScale=3.571', readings: [{ valueMgdl: 588 }] });
    await expect(app.getText('Last reading')).toHaveCSS('font-size', '40px');
    expect(await auditScreen(page)).toEqual([]);
    await app.tap('Log reading', '1', '2', '0');
    await expect(app.getByTestId('draft-value')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
    expect(await auditScreen(page)).toEqual([]);
  });

  test('Home needs no scrolling', async ({ app }) => {
    await app.launch({ readings: [{}] });
    await expect(app.getButton('Settings')).toBeInViewport({ ratio: 1 });
  });

  test('Home needs no scrolling after a low', async ({ app }) => {
    await app.launch();
    await app.logReading('58');
    await expect(app.getByTestId('last-reading')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('Settings')).toBeInViewport({ ratio: 1 });
  });

  test('Home needs no scrolling after a back-dated low', async ({ app }) => {
    await app.launch({ path: '/log' });
    await app.tap('5', '8', /^Time taken/, ...'730', 'Use 7:30 AM', 'Save');
    await expect(app.getButton('Settings')).toBeInViewport({ ratio: 1 });
  });

  test('the empty Home shows its sentence at the largest text size', async ({ app }) => {
    await app.launch({ path: '/?fontScale=3.571' });
    await expect(app.getText('Tap the red button')).toBeInViewport({ ratio: 1 });
  });

  test('Home scrolls back to a new reading', async ({ app }) => {
    await app.launch({ path: '/?fontScale=3.571', readings: [{}] });
    await app.getButton('Settings').scrollIntoViewIfNeeded();
    await app.logReading('58');
    await expect(app.getText('Low blood sugar')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('on a phone in landscape', () => {
  test.use({ viewport: { width: 667, height: 375 } });

  test('Log shows the timings and every key', async ({ app, page }) => {
    await app.launch({ path: '/log' });
    await expect(app.getRadio('Bedtime')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton('0')).toBeInViewport({ ratio: 1 });
    expect(await auditScreen(page)).toEqual([]);
  });

  test('the note and Done fit above a system keyboard', async ({ app, page }) => {
    await app.launch({ path: '/log' });
    await app.tapFormField('Add note');
    await page.setViewportSize({ width: 667, height: 375 - 200 });
    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 0.8 });
    await expect(app.getButton('Done')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test('Home puts the hero beside the buttons', async ({ app }) => {
    await app.launch({ readings: [{}] });
    await expectSideBySide(app.getByTestId('last-reading'), app.getButton('History'));
  });

  test('Log puts the keypad beside the fields', async ({ app }) => {
    await app.launch({ path: '/log' });
    await expectSideBySide(app.getRadio('Fasting'), app.getButton('1'));
  });

  test("Home lists today's readings", async ({ app }) => {
    const readings = [
      { valueMgdl: 95 },
      { valueMgdl: 131, takenAt: '2027-01-07T06:00:00Z' },
      { valueMgdl: 177, takenAt: '2027-01-07T04:00:00Z' },
    ];
    await app.launch({ readings });
    await expect(app.getByTestId('today-readings').getByRole('button')).toHaveText([/^95/, /^131/]);
  });

  test('a draft survives rotation and is stored with source tablet', async ({ app, page }) => {
    await app.launch({ path: '/log' });
    await app.tap('9', '9', 'Bedtime');
    await page.setViewportSize({ width: 1180, height: 820 });
    await app.saveAndReturnHome();
    expect(await app.getStoredReadings()).toMatchObject([
      { valueMgdl: 99, timing: 'Bedtime', source: 'tablet' },
    ]);
  });
});

test.describe('by keyboard', () => {
  test('Tab shows a focus ring, and Enter presses the control', async ({ app, page }) => {
    await app.launch({ path: '/log' });
    await page.keyboard.press('Tab');
    await expect(app.getButton('Cancel')).toHaveCSS('outline-style', 'solid');
    await page.keyboard.press('Enter');
    await expect(app.getText('No readings yet')).toBeVisible();
  });

  test('Space selects a choice', async ({ app }) => {
    await app.launch({ path: '/log' });
    await app.getRadio('Bedtime').press('Space');
    await expect(app.getRadio('Bedtime')).toBeChecked();
  });

  test('a dialog takes focus and gives it back', async ({ app, page }) => {
    await app.launch({ path: '/reading/first', readings: [{ id: 'first' }] });
    await app.getButton('Delete').press('Enter');
    await expect(app.getDialog().locator(':focus')).toContainText('Delete this reading?');
    await page.keyboard.press('Escape');
    await expect(app.getButton('Delete')).toBeFocused();
  });
});
