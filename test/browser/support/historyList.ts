import { createSampleReadings } from '../../../dev/sampleReadings';
import { expect } from './fixtures';

/** Four a day, from October 2016 to the day before the tests' clock. */
export function createTenYearsOfReadings() {
  return createSampleReadings(15_000, Date.parse('2027-01-06T23:00:00-05:00'), 7);
}

/** Returns the rows and day headers that intersect the list's viewport, in DOM order. */
export function getVisibleItems(app) {
  return app.getByTestId('history-list').evaluate((list) => {
    const viewport = list.getBoundingClientRect();
    return [...list.querySelectorAll('[data-testid=reading-row], [data-testid=day-header]')]
      .map((item) => {
        const { top, bottom } = item.getBoundingClientRect();
        const visibleHeight = Math.min(bottom, viewport.bottom) - Math.max(top, viewport.top);
        return {
          label: item.ariaLabel ?? item.firstElementChild.ariaLabel,
          top: Math.round(top - viewport.top),
          coverage: visibleHeight / viewport.height,
        };
      })
      .filter((item) => item.coverage > 0.01);
  });
}

export async function getViewportCoverage(app) {
  return (await getVisibleItems(app)).reduce((sum, item) => sum + item.coverage, 0);
}

/** Expects a full list that starts with the header of `day`, and no other day pinned over it. */
export async function expectDayAtTop(app, day) {
  await expect(async () => {
    expect((await getVisibleItems(app))[0].label).toContain(day);
    expect(await app.getByTestId('sticky-day').filter({ hasNotText: day }).count()).toBe(0);
    expect(await getViewportCoverage(app)).toBeGreaterThan(0.85);
  }).toPass({ timeout: 15_000 });
}

/** `month` is such as "March 2019". */
export async function goToMonth(app, month) {
  await app.tap('Month', 'Year', new RegExp(`^${month.slice(-4)}`));
  const card = app.getButton(new RegExp(`^${month}`));
  await app.getByTestId('month-list').hover();
  await expect(async () => {
    if (!(await card.isVisible())) await app.page.mouse.wheel(0, 300);
    await expect(card).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [0], timeout: 15_000 });
  await card.click();
}
