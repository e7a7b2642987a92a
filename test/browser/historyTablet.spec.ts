import { expect, test } from './support/fixtures';

const READINGS = [
  { valueMgdl: 204, timing: 'AfterMeal', takenAt: '2027-01-06T14:10:00-05:00' },
  { valueMgdl: 95, timing: 'Fasting', takenAt: '2026-12-28T07:00:00-05:00', note: 'Slept badly' },
];

test.use({ viewport: { width: 820, height: 1180 } });
test.beforeEach(({ app }) => app.launch({ path: '/history', readings: READINGS }));

for (const [orientation, width, height] of [
  ['portrait', 820, 1180],
  ['landscape', 1180, 820],
]) {
  test(`the newest reading opens beside the list in ${orientation}`, async ({ app, page }) => {
    await page.setViewportSize({ width, height });
    await expect(app.getByTestId('selected-reading')).toContainText('204');
    await expect(async () => {
      const list = await app.getByTestId('history-list').boundingBox();
      const pane = await app.getByTestId('selected-reading').boundingBox();
      expect(list.x + list.width).toBeLessThan(width / 2);
      expect(pane.x).toBeGreaterThan(width / 2);
    }).toPass();
  });
}

test('a tap shows a reading without leaving History', async ({ app, page }) => {
  await app.tap(/^95 /);
  await expect(app.getByTestId('selected-reading')).toContainText('Slept badly');
  await expect(app.getButton(/Selected$/)).toContainText('95');
  await expect(page).toHaveURL('/history');
});

test('the pane follows a jump to a month', async ({ app }) => {
  await app.tap('Month', /^December/);
  await expect(app.getByTestId('selected-reading')).toContainText('Slept badly');
});

test('the pane shows a saved change', async ({ app }) => {
  await app.tap(/^95 /, 'Change', 'Bedtime', 'Save');
  await expect(app.getByTestId('selected-reading')).toContainText('Bedtime');
});

test('after a deletion, no other reading appears under Delete', async ({ app }) => {
  await app.tap('Delete', 'Delete');
  await expect(app.getByTestId('selected-reading')).toContainText('Choose a reading');
  await expect(app.getButton('Delete')).toHaveCount(0);
});

test('Undo puts the reading back in the pane', async ({ app }) => {
  await app.tap(/^95 /, 'Delete', 'Delete', 'Undo');
  await expect(app.getByTestId('selected-reading')).toContainText('Slept badly');
});

test('a phone in landscape has no pane', async ({ app, page }) => {
  await page.setViewportSize({ width: 844, height: 390 });
  await expect(app.getByTestId('selected-reading')).toHaveCount(0);
  await app.tap(/^204 /);
  await expect(page).toHaveURL(/\/reading\//);
});
