import { auditScreen, DISPLAY_CONFIGURATIONS } from './support/audit';
import { expect, test } from './support/fixtures';

test('About leads to Sources', async ({ app }) => {
  await app.launch({ path: '/about' });
  await app.tap('Sources');
  await expect(app.getText(/^Source: /)).toContainText([
    'Merck Manual',
    'American Diabetes Association',
    'Nathan DM',
    'NGSP',
  ]);
});

test("About shows Google Play's health disclaimer", async ({ app }) => {
  await app.launch({ path: '/about' });
  await expect(
    app.getText(
      'not a medical device and does not diagnose, treat, cure, or prevent any medical condition.',
    ),
  ).toBeVisible();
});

// A changed limit fails here, because the cited pages would no longer support it.
for (const { locale, limits } of [
  { locale: 'en-US', limits: [/100 mg.+126 mg/, /140 mg.+200 mg/, /below 70 mg/] },
  { locale: 'en-GB', limits: [/5\.6 mmol.+7\.0 mmol/, /7\.8 mmol.+11\.1 mmol/, /below 3\.9 mmol/] },
]) {
  test.describe(locale, () => {
    test.use({ locale });

    test("states the limits in the user's unit", async ({ app }) => {
      await app.launch({ path: '/sources' });
      await expect(app.getText(/\d (mg\/dL|mmol\/L)/)).toHaveText(limits);
    });
  });
}

test('each button opens the website of its own source', async ({ app, page }) => {
  const hostnames = [];
  await page.exposeFunction('recordUrl', (url) => hostnames.push(new URL(url).hostname));
  await app.launch({ path: '/sources' });
  await page.evaluate(() => {
    window.open = globalThis.recordUrl;
  });
  for (const button of await page.getByRole('button', { name: 'Open website' }).all()) {
    await button.press('Enter');
  }
  await expect
    .poll(() => hostnames)
    .toEqual(['www.merckmanuals.com', 'diabetes.org', 'pmc.ncbi.nlm.nih.gov', 'www.ngsp.org']);
});

test('says so when a website cannot be opened', async ({ app, page }) => {
  await app.launch({ path: '/sources' });
  await page.evaluate(() => {
    window.open = () => {
      throw new Error('No handler for the URL');
    };
  });
  await page.getByRole('button', { name: 'Open website' }).first().click();
  await expect(app.getDialog()).toContainText('The website did not open');
});

const NARROWEST_CONFIGURATIONS = DISPLAY_CONFIGURATIONS.filter(
  ({ contextOptions }) => contextOptions.viewport.width === 320,
);

for (const { name, fontScale, contextOptions } of NARROWEST_CONFIGURATIONS) {
  test.describe(name, () => {
    test.use(contextOptions);

    test('Sources passes the audit', async ({ app, page }) => {
      await app.launch({ path: `/sources?fontScale=${fontScale}` });
      expect(await auditScreen(page)).toEqual([]);
    });
  });
}
