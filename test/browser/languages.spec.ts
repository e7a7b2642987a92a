import { readFileSync } from 'node:fs';
import { expect, test } from './support/fixtures';
import { exportReportPdf } from './support/reportPdf';

const LETTER = [612, 792];
const CATALOG_SCRIPT_PATTERN = /\/([a-z]{2}(?:-GB)?)-\w+\.js$/;
const READINGS = [{ valueMgdl: 115 }];

function setPreferredLanguages(languages) {
  Object.defineProperty(navigator, 'languages', { value: languages, configurable: true });
}

test.describe('Spanish in the US', () => {
  test.use({ locale: 'es-US' });

  test('logs in Spanish and in mg/dL', async ({ app, page }) => {
    await app.launch();
    await app.logReading('112');
    await expect(app.getByTestId('last-reading')).toContainText('112mg/dLEn ayunas');
    await expect(page.locator('html')).toHaveAttribute('lang', 'es');
  });

  test('prints a Spanish report on Letter paper', async ({ app }) => {
    await app.launch({ path: '/report', readings: READINGS });
    const { pageTexts, pageSize, reportPage } = await exportReportPdf(app);
    expect(pageTexts[0]).toMatch(/Informe de glucemia.*Valores en mg\/dL/);
    expect(pageSize).toEqual(LETTER);
    await expect(reportPage.locator('html')).toHaveAttribute('lang', 'es-US');
  });

  test('"Report in English" changes only the language of the report', async ({ app }) => {
    await app.launch({ path: '/report', readings: READINGS });
    await app.tap('Report in English');
    await expect(app.getText('Blood glucose report')).toBeVisible();
    await expect(app.getText('Añadir nombre y fecha de nacimiento')).toBeVisible();
    const { pageTexts, pageSize } = await exportReportPdf(app);
    expect(pageTexts[0]).toMatch(/Blood glucose report.*Values in mg\/dL/);
    expect(pageSize).toEqual(LETTER);
  });

  test('"Report in English" is remembered', async ({ app }) => {
    await app.launch({ path: '/report', readings: READINGS });
    await app.tap('Report in English');
    await app.getText('Blood glucose report').waitFor();
    await app.openPath('/report');
    await expect(app.getControl('Report in English')).toBeChecked();
  });

  test('a saved copy has a Spanish name and headings', async ({ app, page }) => {
    await app.launch({ path: '/settings', readings: READINGS });
    const [download] = await Promise.all([page.waitForEvent('download'), app.tap('Save a copy')]);
    expect(download.suggestedFilename()).toBe('Tallydrop-mediciones-2027-01-07.csv');
    expect(readFileSync(await download.path(), 'utf8')).toContain('Fecha,Hora,Valor,Unidad,');
  });
});

test('an English app does not offer "Report in English"', async ({ app }) => {
  await app.launch({ path: '/report', readings: READINGS });
  await app.getText('Blood glucose report').waitFor();
  await expect(app.page.getByRole('switch')).toHaveCount(0);
});

test('an unsupported first language gives the unit, and the second the words', async ({ app }) => {
  await app.page.addInitScript(setPreferredLanguages, ['sv-SE', 'es-US']);
  await app.launch({ path: '/log' });
  await expect(app.getText('Escriba el número en mmol/L')).toBeVisible();
});

test('British English spells "colours"', async ({ app }) => {
  await app.page.addInitScript(setPreferredLanguages, ['en-GB']);
  await app.launch({ path: '/about' });
  await expect(app.getText('What the colours mean')).toBeVisible();
});

test('a change of language applies without a restart, and keeps the draft', async ({
  app,
  page,
}) => {
  await app.launch({ path: '/log' });
  await app.typeOnKeypad('112');
  await page.evaluate(setPreferredLanguages, ['fr-US']);
  await page.clock.fastForward('01:00');
  await expect(app.getText('À jeun')).toBeVisible();
  await expect(app.getByTestId('draft-value')).toHaveText('112');
});

for (const [languageTag, expectedCatalogs] of [
  ['en-US', []],
  ['pl-PL', ['pl']],
]) {
  test(`${languageTag} loads no other catalogue`, async ({ app, page }) => {
    const urls = [];
    page.on('request', (request) => urls.push(request.url()));
    await page.addInitScript(setPreferredLanguages, [languageTag]);
    await app.launch();
    expect(urls.flatMap((url) => CATALOG_SCRIPT_PATTERN.exec(url)?.[1] ?? [])).toEqual(
      expectedCatalogs,
    );
  });
}
