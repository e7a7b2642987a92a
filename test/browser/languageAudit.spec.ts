import { listDailyFields } from '../support/periodFixtures';
import { findLayoutProblems } from './support/findLayoutProblems';
import { expect, test } from './support/fixtures';
import { LANGUAGE_TOURS } from './support/languageTours';
import { exportReportPdf, listBrokenWords } from './support/reportPdf';

const LOCALES = ['en-GB', 'es-ES', 'de-DE', 'fr-FR', 'pt-BR', 'it-IT', 'nl-NL', 'pl-PL'];
const FONT_SCALES = [1, 3.571];

// Every timing and level occurs. The newest reading has the longest category name.
const READINGS = listDailyFields(190, (index) => ({
  valueMgdl: [115, 50, 600, 90, 160][index % 5],
  timing: ['BeforeMeal', 'Bedtime', 'AfterMeal', 'Fasting'][index % 4],
}));

test.use({ viewport: { width: 320, height: 568 } });

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale });

    // These ranges have the most week columns and the most month columns.
    for (const dayCount of ['42', '190']) {
      test(`the PDF of ${dayCount} days cuts and breaks no word`, async ({ app, page }) => {
        await app.launch({ path: '/report' });
        await app.seedReadings(READINGS);
        await app.tap('Custom');
        await page.getByRole('textbox').fill(dayCount);
        const { overflows, reportPage } = await exportReportPdf(app);
        expect([...overflows, ...(await listBrokenWords(reportPage))]).toEqual([]);
      });
    }
  });

  for (const fontScale of FONT_SCALES) {
    test.describe(`${locale} at ${fontScale}x`, () => {
      test.use({ locale });

      for (const [tourName, runTour] of Object.entries(LANGUAGE_TOURS)) {
        test(`the ${tourName} screens have no layout problem`, async ({ app, page }) => {
          const audit = async (stateName, ...taps) => {
            await app.tap(...taps);
            expect.soft(await page.evaluate(findLayoutProblems), stateName).toEqual([]);
          };
          await app.launch({ path: `/?fontScale=${fontScale}` });
          await audit('empty Home');
          await app.seedReadings(READINGS);
          await runTour(app, audit);
        });
      }
    });
  }
}
