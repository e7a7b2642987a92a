import { findLayoutProblems } from './support/findLayoutProblems';
import { expect, test } from './support/fixtures';
import { LANGUAGE_TOURS, listTourReadings } from './support/languageTours';
import { exportReportPdf, listBrokenWords } from './support/reportPdf';

const LOCALES = ['en-GB', 'es-ES', 'de-DE', 'fr-FR', 'pt-BR', 'it-IT', 'nl-NL', 'pl-PL'];
const DISPLAYS = [
  { width: 320, height: 568, fontScale: 1, tours: LANGUAGE_TOURS },
  { width: 320, height: 568, fontScale: 3.571, tours: LANGUAGE_TOURS },
  // The smallest phone on which Log shows all of its fields.
  { width: 375, height: 667, fontScale: 1, tours: { logging: LANGUAGE_TOURS.logging } },
];

for (const locale of LOCALES) {
  test.describe(locale, () => {
    test.use({ locale });

    // These ranges have the most week columns and the most month columns.
    for (const dayCount of [42, 190]) {
      test(`the PDF of ${dayCount} days cuts and breaks no word`, async ({ app, page }) => {
        await app.launch({ path: '/report' });
        await app.seedReadings(listTourReadings(dayCount));
        await app.tap('Custom');
        await page.getByRole('textbox').fill(String(dayCount));
        const { overflows, reportPage } = await exportReportPdf(app);
        expect([...overflows, ...(await listBrokenWords(reportPage))]).toEqual([]);
      });
    }
  });

  for (const { width, height, fontScale, tours } of DISPLAYS) {
    test.describe(`${locale} on ${width}x${height} at ${fontScale}x`, () => {
      test.use({ locale, viewport: { width, height } });

      for (const [tourName, runTour] of Object.entries(tours)) {
        test(`the ${tourName} screens have no layout problem`, async ({ app, page }) => {
          const audit = async (stateName, ...taps) => {
            await app.tap(...taps);
            expect.soft(await page.evaluate(findLayoutProblems), stateName).toEqual([]);
          };
          await app.launch({ path: `/?fontScale=${fontScale}` });
          await audit('empty Home');
          await app.seedReadings(listTourReadings(40));
          await runTour(app, audit);
        });
      }
    });
  }
}
