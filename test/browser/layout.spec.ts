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

  for (const unit of ['mg/dL', 'mmol/L']) {
    test(`Log needs no scrolling in ${unit}`, async ({ app }) => {
      await app.launch({ path: '/settings' });
      await app.tap(unit, 'Back', 'Log reading');
      await expect(app.getButton('Erase')).toBeInViewport({ ratio: 1 });
    });
  }

  test('Home needs no scrolling', async ({ app }) => {
    await app.launch({ readings: [{}] });
    await expect(app.getButton('Settings')).toBeInViewport({ ratio: 1 });
  });

  test('the time editor shows AM and PM without scrolling', async ({ app }) => {
    await app.launch({ path: '/log' });
    await app.tap(/^Time taken/);
    await expect(app.getRadio('PM')).toBeInViewport({ ratio: 1 });
    await expect(app.getDialog().getByRole('button', { name: 'Erase' })).toBeInViewport({
      ratio: 1,
    });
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

  test('the note and Save fit above a system keyboard', async ({ app, page }) => {
    await app.launch({ path: '/log' });
    await app.tap('Add note');
    await page.setViewportSize({ width: 667, height: 375 - 200 });
    await expect(page.getByRole('textbox')).toBeInViewport({ ratio: 0.8 });
    await expect(app.getButton('Save')).toBeInViewport({ ratio: 1 });
  });
});

test.describe('on a tablet', () => {
  test.use({ viewport: { width: 820, height: 1180 } });

  test('Home puts the hero beside the buttons', async ({ app }) => {
    await app.launch({ readings: [{}] });
    await expectSideBySide(app.getByTestId('last-reading'), app.getButton('Log reading'));
  });

  test('Log puts the keypad beside the fields', async ({ app }) => {
    await app.launch({ path: '/log' });
    await expectSideBySide(app.getRadio('Fasting'), app.getButton('1'));
  });

  test('History shows notes inline', async ({ app }) => {
    await app.launch({ path: '/history', readings: [{ note: 'Глюкоза 飯後 <5 & ok' }] });
    await expect(app.getByTestId('reading-row')).toContainText('Глюкоза 飯後 <5 & ok');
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
