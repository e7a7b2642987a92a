import { auditScreen, DISPLAY_CONFIGURATIONS } from './support/audit';
import { expect, test } from './support/fixtures';

const READINGS = [
  {
    valueMgdl: 188,
    timing: 'AfterMeal',
    takenAt: '2027-01-06T12:48:00-05:00',
    source: 'watch',
    note: 'Cake at the café, forgot metformin',
  },
  { valueMgdl: 58, timing: 'BeforeMeal', takenAt: '2027-01-06T11:50:00-05:00', note: 'Shaky' },
  { valueMgdl: 588, timing: 'Bedtime', takenAt: '2026-09-30T22:00:00-04:00', note: 'More cake' },
];
const LANDSCAPE_PHONE = {
  name: '667x375 at 2x',
  fontScale: 2,
  contextOptions: { viewport: { width: 667, height: 375 } },
};

for (const { name, fontScale, contextOptions } of [...DISPLAY_CONFIGURATIONS, LANDSCAPE_PHONE]) {
  test.describe(name, () => {
    test.use(contextOptions);

    test('every state of History passes the audit', async ({ app, page }) => {
      const auditState = async (stateName, taps) => {
        await app.tap(...taps);
        expect.soft(await auditScreen(page), stateName).toEqual([]);
      };
      await app.launch({ path: `/history?fontScale=${fontScale}`, readings: READINGS });
      await auditState('list', []);
      await auditState('months', ['Month']);
      await auditState('years', ['Year']);
      await auditState('Find', [/^2027/, /^January/, 'Find', 'Before Meal']);
      await page.getByRole('textbox').fill('cake');
      await auditState('no matches', ['Pre-Diabetic', /^Show/]);
      await auditState('matches', ['Find', 'Any timing', 'Any category', /^Show/]);
      await auditState('Undo', [/After Meal, .*Cake/, 'Delete', 'Delete']);
      await auditState('restored row', ['Undo']);
    });
  });
}
