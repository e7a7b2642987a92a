import { expect, test } from './support/fixtures';
import { createTenYearsOfReadings, expectDayAtTop, goToMonth } from './support/historyList';

const READINGS = [
  { valueMgdl: 130, takenAt: '2027-01-02T07:00:00-05:00' },
  { valueMgdl: 110, takenAt: '2026-12-31T23:30:00-05:00' },
  { valueMgdl: 120, takenAt: '2026-12-20T07:00:00-05:00' },
  { valueMgdl: 90, takenAt: '2026-12-10T07:00:00-05:00' },
  { valueMgdl: 60, takenAt: '2026-12-01T00:00:00-05:00' },
  { valueMgdl: 101, takenAt: '2026-09-15T07:00:00-04:00' },
];

test.describe('with a few months', () => {
  test.beforeEach(({ app }) => app.launch({ path: '/history', readings: READINGS }));

  test('one list crosses the years, with the count and average of each month', async ({ app }) => {
    await app.tap('Month');
    await expect(app.getByTestId('month-row')).toHaveText([
      /^January1 readingAverage 130$/,
      /^December4 readingsAverage 95$/,
      /^September1 readingAverage 101$/,
    ]);
  });

  test('a screen reader gets the bar in words', async ({ app }) => {
    await app.tap('Month');
    await expect(app.getButton(/^December/)).toHaveAccessibleName(
      'December 2026. 4 readings. Average 95 milligrams per deciliter. ' +
        'Normal 2 (50%), 1 of them Low. Pre-Diabetic 2 (50%).',
    );
  });

  test('during a search, the months count only the matches', async ({ app }) => {
    await app.tap('Find', 'Pre-Diabetic', /^Show/, 'Month');
    await expect(app.getByTestId('month-row')).toHaveText([
      /^December2 readingsAverage 115$/,
      /^September/,
    ]);
  });

  test('a year sums its months', async ({ app }) => {
    await app.tap('Month', 'Year');
    await expect(app.getButton(/^2026/)).toHaveAccessibleName(/^2026\. 5 readings\. Average 96 /);
  });
});

test('ten years back is four taps away on a small phone', async ({ app, page }) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await app.launch({ path: '/history', readings: createTenYearsOfReadings() });
  await app.tap('Month', 'Year');
  await expect(app.getButton(/^2016/)).toBeInViewport({ ratio: 1 });
  await app.tap(/^2016/, /^December 2016/);
  await expectDayAtTop(app, 'Dec 31, 2016');
});

for (const fontScale of [1, 2]) {
  test(`the list opens at the month in view, at ${fontScale}x text`, async ({ app }) => {
    await app.launch({
      path: `/history?fontScale=${fontScale}`,
      readings: createTenYearsOfReadings(),
    });
    await goToMonth(app, 'March 2019');
    await expectDayAtTop(app, 'Mar 31, 2019');
    await app.tap('Month');
    await expect(app.getButton(/^March 2019/)).toBeInViewport({ ratio: 1 });
    await expect(app.getButton(/^May 2019/)).not.toBeInViewport();
    await expect(app.getDialog().getByText('2019').last()).toBeInViewport({ ratio: 1 });
  });
}
