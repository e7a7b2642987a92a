import { auditScreen, DISPLAY_CONFIGURATIONS } from './support/audit';
import { expect, test } from './support/fixtures';

// The widest value, chips, weekday and month, with every mark that a row can carry.
const READINGS = [
  { valueMgdl: 188, timing: 'AfterMeal', note: 'Late dinner last night', source: 'watch' },
  {
    valueMgdl: 48,
    timing: 'BeforeMeal',
    note: 'Shaky',
    source: 'watch',
    takenAt: '2027-01-06T15:58:00Z',
  },
  { valueMgdl: 599, timing: 'BeforeMeal', takenAt: '2026-09-30T16:00:00Z' },
];

/** Each entry names a state and the taps that lead to it from the previous one. */
const TOURS = {
  logging: [
    ['Home', []],
    ['Log', ['Log reading']],
    ['blocked value', [...'1888', 'Save']],
    ['longest input', [...'88']],
    ['time editor', [/^Time taken/, 'Day earlier', 'Day earlier']],
    ['invalid time', [...'88888', 'Done']],
    ['back-dated Log', ['Erase', 'Erase', 'Erase', 'Erase', 'Done']],
    ['note editor', ['Add note']],
  ],
  history: [
    ['History', ['History']],
    ['month dialog', ['Go to month', '2026']],
    ['Find', ['Cancel', 'Find', 'Before Meal', 'Pre-Diabetic']],
    ['no matches', [/^Show/]],
    ['Reading', ['Clear', /After Meal/]],
    ['discard dialog', ['Before Meal', 'Back']],
    ['delete dialog', ['Keep editing', 'Delete']],
    ['Undo', ['Delete']],
    ['low Home', ['Back']],
  ],
  settings: [
    ['Settings', ['Settings']],
    ['About', ['About']],
    ['Privacy', ['Back', 'Privacy']],
    ['first confirmation', ['Back', 'Delete all data']],
    ['second confirmation', ['Continue']],
    ['empty Home', ['Delete for good', 'Back']],
    ['empty History', ['History']],
  ],
};

function defineTourTests(fontScale, setUpTaps = []) {
  for (const [tourName, steps] of Object.entries(TOURS)) {
    test(`the ${tourName} screens pass the audit`, async ({ app, page }) => {
      await app.launch({ path: `/?fontScale=${fontScale}`, readings: READINGS });
      await app.tap(...setUpTaps);
      for (const [stateName, taps] of steps) {
        await app.tap(...taps);
        expect.soft(await auditScreen(page), stateName).toEqual([]);
      }
    });
  }
}

for (const { name, fontScale, contextOptions } of DISPLAY_CONFIGURATIONS) {
  test.describe(name, () => {
    test.use(contextOptions);
    defineTourTests(fontScale);

    test('the keys stay in place while a value is typed', async ({ app, page }) => {
      await app.launch({ path: `/log?fontScale=${fontScale}`, now: '2027-01-07T22:00:00-05:00' });
      const expectedBox = await app.getButton('5').boundingBox();
      await page.keyboard.type(contextOptions.locale === 'en-US' ? '188' : '10.8');
      await expect(app.getText('Pre-Diabetic')).toBeInViewport();
      expect(await app.getButton('5').boundingBox()).toEqual(expectedBox);
    });
  });
}

test.describe('the smallest phone with Large text on top of the largest system size', () => {
  test.use({ viewport: { width: 320, height: 568 } });
  defineTourTests(3.571, ['Settings', 'Large text', 'Back']);
});

test.describe('the audit itself', () => {
  const FAULTS = [
    ['Small text', 'h1 { font-size: 19px !important }'],
    ['Small target', 'button { min-height: 0 !important; height: 55px !important }'],
    ['Clipped text', 'h1 { width: 60px; overflow: hidden; white-space: nowrap !important }'],
    ['Broken word', 'h1 { width: 60px }'],
    ['Ellipsis', 'h1 { text-overflow: ellipsis }'],
    ['Overlapping control', 'button { margin-bottom: -40px !important }'],
    ['axe color-contrast', 'h1 { color: #ccc !important }'],
  ];
  for (const [expectedProblem, content] of FAULTS) {
    test(`reports ${expectedProblem}`, async ({ app, page }) => {
      await app.launch();
      await page.addStyleTag({ content });
      expect(await auditScreen(page)).toContainEqual(expect.stringContaining(expectedProblem));
    });
  }
});
