import { range } from 'd3-array';
import { expect, test } from './support/fixtures';

// Two a day, going back from 6 January. Each has its own value: 100, 101 and so on.
const READINGS = range(120).map((index) => ({
  valueMgdl: 100 + index,
  takenAt: new Date(Date.parse('2027-01-06T20:00:00-05:00') - index * 12 * 3_600_000).toISOString(),
}));

async function expectRestoredRowInView(app, value) {
  const row = app.getButton(new RegExp(`^${value} .*Restored$`));
  await expect(row.getByText('Restored')).toBeVisible();
  await expect(row).toBeInViewport({ ratio: 0.99 });
  const isUncovered = (element) => {
    const { left, top, width } = element.getBoundingClientRect();
    return element.contains(document.elementFromPoint(left + width / 2, top + 4));
  };
  await expect.poll(() => row.evaluate(isUncovered)).toBe(true);
}

for (const fontScale of [1, 2]) {
  test.describe(`on a small phone at ${fontScale}x text`, () => {
    test.use({ viewport: { width: 375, height: 667 } });
    test.beforeEach(({ app }) =>
      app.launch({ path: `/history?fontScale=${fontScale}`, readings: READINGS }),
    );

    test('Undo shows and marks the newest row', async ({ app }) => {
      await app.tap(/^100 /, 'Delete', 'Delete', 'Undo');
      await expectRestoredRowInView(app, 100);
    });

    test('Undo shows and marks the top visible row of a scrolled list', async ({ app }) => {
      await app.tap('Month', /^December/, /^112 /, 'Delete', 'Delete', 'Undo');
      await expectRestoredRowInView(app, 112);
    });

    test('Undo ends a search that would hide the row', async ({ app }) => {
      await app.tap('Month', /^November/, /^174 /, 'Delete', 'Delete');
      await app.tap('Find', 'Pre-Diabetic', /^Show/, 'Undo');
      await expectRestoredRowInView(app, 174);
    });
  });
}

for (const [width, height] of [
  [667, 375],
  [844, 390],
]) {
  test(`at ${width}x${height} and 2x text, the banner leaves room for a row, and closes`, async ({
    app,
    page,
  }) => {
    await page.setViewportSize({ width, height });
    await app.launch({ path: '/history?fontScale=2', readings: READINGS });
    await app.tap(/^100 /, 'Delete', 'Delete');
    await expect(app.getButton('Undo')).toBeInViewport({ ratio: 1 });
    await expect(app.getButton(/^101 /)).toBeInViewport({ ratio: 0.9 });
    await app.tap('Close');
    await expect(app.getButton('Undo')).toHaveCount(0);
    await expect(app.getButton('Month')).toBeInViewport({ ratio: 1 });
  });
}

test.describe('Undo on full storage', () => {
  test.use({ viewport: { width: 375, height: 667 } });
  test.beforeEach(async ({ app }) => {
    await app.launch({ path: '/history?fontScale=2', readings: READINGS });
    await app.tap(/^100 /, 'Delete', 'Delete');
    await app.getButton('Undo').waitFor();
    await app.breakStorage('setItem');
    await app.tap('Undo');
  });

  test('gives the advice that Save gives, whole at 2x text', async ({ app }) => {
    await expect(app.getText(/storage may be full\. Free some space/)).toBeInViewport({ ratio: 1 });
  });

  test('can be tried again', async ({ app }) => {
    await app.tap('OK');
    await app.restoreStorage();
    await app.tap('Undo');
    await expectRestoredRowInView(app, 100);
  });
});
