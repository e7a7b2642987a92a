import { buildReading } from '../support/buildReading';
import { expect, test } from './support/fixtures';

async function getSavedValues(app) {
  await app.getByTestId('last-reading').waitFor();
  return (await app.getStoredReadings()).map((reading) => reading.valueMgdl);
}

test.describe('in mg/dL', () => {
  test.beforeEach(({ app }) => app.launch({ path: '/log' }));

  for (const digits of ['558', '25']) {
    test(`${digits} saves after one question`, async ({ app }) => {
      await app.tap(...digits, 'Save', `Yes, save ${digits} mg/dL`);
      expect(await getSavedValues(app)).toEqual([Number(digits)]);
    });
  }

  test('Type it again replaces a bounced value', async ({ app }) => {
    await app.tap(...'558', 'Save', 'Type it again', ...'58', 'Save');
    expect(await getSavedValues(app)).toEqual([58]);
  });

  for (const digits of ['', '900']) {
    test(`a blocked "${digits}" says what to do about HI or LO`, async ({ app }) => {
      await app.tap(...digits, 'Save');
      await expect(app.getText(/HI or LO.*test again.*medical help/i)).toBeInViewport({ ratio: 1 });
    });
  }

  test('the keys stay where they were while an error showed', async ({ app }) => {
    await app.tap('Save');
    const keyBoxes = await Promise.all([...'112'].map((key) => app.getButton(key).boundingBox()));
    for (const box of keyBoxes) await app.tapCenter(box);
    await expect(app.getByTestId('draft-value')).toHaveText('112');
  });
});

test.describe('in the UK', () => {
  test.use({ locale: 'en-GB' });

  for (const [answer, expectedMgdl] of [
    ['3.1 mmol/L', 55.8],
    ['31.0 mmol/L', 558],
  ]) {
    test(`"31" answered with ${answer} stores ${expectedMgdl}`, async ({ app }) => {
      await app.launch({ path: '/log' });
      await app.tap('3', '1', 'Save', answer);
      expect(await getSavedValues(app)).toEqual([expectedMgdl]);
    });
  }

  test('after a typed reading, "62" offers only 6.2 and points to Settings', async ({ app }) => {
    await app.launch();
    await app.logReading('5.4');
    await app.tap('Log reading', '6', '2', 'Save');
    await expect(app.getDialog().getByRole('button')).toHaveText(['Back', /6\.2/, 'Type it again']);
    await expect(
      app.getText('If your meter shows mg/dL, change the unit in Settings.'),
    ).toBeVisible();
  });

  test('leaving the offer of another unit keeps the unit', async ({ app }) => {
    await app.launch({ path: '/log' });
    await app.tap('6', '2', 'Save', 'Back', 'Cancel', 'Log reading');
    await expect(app.getText('Type the number in mmol/L')).toBeVisible();
  });
});

test.describe('in India', () => {
  test.use({ locale: 'en-IN' });

  test('a first reading of 112 offers mg/dL first, and saves in it', async ({ app }) => {
    await app.launch({ path: '/log' });
    await app.tap(...'112', 'Save');
    await expect(app.getDialog().getByRole('button').nth(1)).toContainText('My meter shows mg/dL');
    await app.tap(/^My meter shows/);
    await expect(app.getByTestId('last-reading')).toContainText('112mg/dL');
  });

  test('a synced reading does not end that offer', async ({ app, page }) => {
    await app.launch();
    await page.evaluate(async (reading) => {
      await globalThis.tallydropDev.cloud.put([reading]);
      globalThis.tallydropDev.cloud.setMode('online');
    }, buildReading());
    await app.getByTestId('last-reading').waitFor();
    await app.openPath('/log');
    await app.tap(...'130', 'Save');
    await expect(app.getButton(/^My meter shows mg/)).toBeVisible();
  });
});
