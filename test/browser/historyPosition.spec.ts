import { DEFAULT_NOW } from './support/appDriver';
import { expect, test } from './support/fixtures';
import {
  createTenYearsOfReadings,
  expectDayAtTop,
  getViewportCoverage,
  getVisibleItems,
  goToMonth,
} from './support/historyList';

const MAX_ELEMENT_COUNT = 1500;
const PORTRAIT = { width: 390, height: 844 };
const LANDSCAPE = { width: 844, height: 390 };

function launchHistory(app, query = '') {
  return app.launch({ path: `/history?${query}`, readings: createTenYearsOfReadings() });
}

/** Runs inside the page. Scrolls by `deltaY` in each of five consecutive frames. */
async function flingList(list, deltaY) {
  const scroller = [...list.querySelectorAll('div')].find(
    (element) => getComputedStyle(element).overflowY === 'auto',
  );
  for (let frameIndex = 0; frameIndex < 5; frameIndex += 1) {
    scroller.scrollTop += deltaY;
    await new Promise((resolve) => scroller.addEventListener('scroll', resolve, { once: true }));
    await new Promise(requestAnimationFrame);
  }
}

for (const fontScale of [1, 2]) {
  test(`turning the phone and back keeps the day at ${fontScale}x text`, async ({ app, page }) => {
    await launchHistory(app, `fontScale=${fontScale}`);
    await goToMonth(app, 'March 2019');
    await expectDayAtTop(app, 'Mar 31, 2019');
    for (const viewport of [LANDSCAPE, PORTRAIT]) {
      await page.setViewportSize(viewport);
      await page.clock.runFor(1000);
      await expectDayAtTop(app, 'Mar 31, 2019');
    }
  });
}

test('a change of text size keeps the day', async ({ app, page }) => {
  await launchHistory(app, 'tools');
  await page.addStyleTag({ content: 'aside { top: 40% !important }' });
  await goToMonth(app, 'March 2019');
  await expectDayAtTop(app, 'Mar 31, 2019');
  await app.tap('Dev tools');
  for (const textScale of ['2', '1.35', '1']) {
    await page.getByLabel('Text scale').selectOption(textScale);
    await page.clock.runFor(1000);
    await expectDayAtTop(app, 'Mar 31, 2019');
  }
});

test('turning the phone while a reading is open keeps the day', async ({ app, page }) => {
  await launchHistory(app, 'fontScale=1.35');
  await goToMonth(app, 'March 2019');
  await expectDayAtTop(app, 'Mar 31, 2019');
  await app.getByTestId('history-list').click({ position: { x: 30, y: 150 } });
  await app.getButton('Save').waitFor();
  await page.setViewportSize(LANDSCAPE);
  await app.tap('Back');
  await expectDayAtTop(app, 'Mar 31, 2019');
});

test('Today returns to the newest day in one tap', async ({ app }) => {
  await launchHistory(app);
  await goToMonth(app, 'October 2016');
  await expectDayAtTop(app, 'Oct 31, 2016');
  await app.tap('Today');
  await expectDayAtTop(app, 'Yesterday');
});

test('a new day is not hidden above the viewport', async ({ app }) => {
  await launchHistory(app);
  await expectDayAtTop(app, 'Yesterday');
  await app.seedReadings([{ valueMgdl: 599, takenAt: DEFAULT_NOW }]);
  await expect(app.getButton(/^599 /)).toBeInViewport({ ratio: 1 });
});

test('a new day does not move a list that shows an older month', async ({ app, page }) => {
  await launchHistory(app);
  await goToMonth(app, 'November 2020');
  await expectDayAtTop(app, 'Nov 30, 2020');
  await app.seedReadings([{ takenAt: DEFAULT_NOW }]);
  await page.clock.runFor(1000);
  await expectDayAtTop(app, 'Nov 30, 2020');
});

test('a new day that arrives during a month jump does not move its target', async ({
  app,
  page,
}) => {
  await launchHistory(app);
  await goToMonth(app, 'November 2020');
  await app.seedReadings([{ takenAt: DEFAULT_NOW }]);
  await page.clock.runFor(1000);
  await expectDayAtTop(app, 'Nov 30, 2020');
});

test('the pinned header names the day of the rows under it', async ({ app, page }) => {
  await launchHistory(app);
  await goToMonth(app, 'November 2020');
  await expectDayAtTop(app, 'Nov 30, 2020');
  await app.getByTestId('history-list').hover();
  await page.mouse.wheel(0, -200);
  await expect(app.getByTestId('sticky-day')).toContainText('Dec 1, 2020');
  await page.mouse.wheel(0, 300);
  await expect(app.getByTestId('sticky-day')).toContainText('Nov 30, 2020');
});

test.describe('after eight long flings', () => {
  test.beforeEach(async ({ app }) => {
    await launchHistory(app);
    await app.tap('Find', 'Cancel');
    // FlashList mounts cells ahead in proportion to the velocity.
    for (const deltaY of [2000, 8000, 90_000, -3000, 60_000, 20_000, -5000, 2000]) {
      await app.getByTestId('history-list').evaluate(flingList, deltaY);
    }
    await expect(app.getByTestId('sticky-day')).toContainText('2021');
  });

  test('the page has under 1,500 elements', async ({ page }) => {
    await expect.poll(() => page.locator('*').count()).toBeLessThan(MAX_ELEMENT_COUNT);
  });

  test('rows fill the list, in reading order', async ({ app }) => {
    await expect(async () => {
      const tops = (await getVisibleItems(app)).map((item) => item.top);
      expect(tops).toEqual(tops.toSorted((left, right) => left - right));
      expect(await getViewportCoverage(app)).toBeGreaterThan(0.95);
    }).toPass();
  });
});

test('returning from a reading keeps the position and the search', async ({ app, page }) => {
  await launchHistory(app);
  await app.tap('Find', 'Fasting', /^Show/);
  await goToMonth(app, 'May 2022');
  await expectDayAtTop(app, 'May 31, 2022');
  const itemsBefore = await getVisibleItems(app);
  await app.getByTestId('history-list').click({ position: { x: 30, y: 110 } });
  await expect(app.getButton('Delete')).toBeVisible();
  expect(await page.locator('*').count()).toBeLessThan(MAX_ELEMENT_COUNT);
  await app.tap('Back');
  await expect(app.getText('3,750 readings found')).toBeVisible();
  expect(new Set(await getVisibleItems(app))).toEqual(new Set(itemsBefore));
});

test('all 15,000 readings are there after a restart', async ({ app, page }) => {
  await launchHistory(app);
  const count = await page.evaluate(async () => (await globalThis.tallydropDev.readings()).length);
  expect(count).toBe(15_000);
});
