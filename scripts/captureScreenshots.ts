import type { Browser } from '@playwright/test';
import { createSampleReadings } from '../dev/sampleReadings';
import { AppDriver } from '../test/browser/support/appDriver';
import { runWithPreview } from '../test/support/runWithPreview';

const NOW = '2027-01-07T09:45:00Z';
const SAMPLE_COUNT = 160;
const SAMPLE_SEED = 5;
const TAPS_BY_SCREEN = {
  home: [],
  log: ['Log reading', '1', '1', '2'],
  history: ['History'],
  trends: ['Trends'],
};

async function captureScreenshots(browser: Browser, baseURL: string): Promise<void> {
  const page = await browser.newPage({
    baseURL,
    viewport: { width: 390, height: 780 },
    locale: 'en-US',
    timezoneId: 'UTC',
  });
  const app = new AppDriver(page);
  await app.launch({
    now: NOW,
    readings: createSampleReadings(SAMPLE_COUNT, Date.parse(NOW), SAMPLE_SEED),
  });
  for (const [screenName, taps] of Object.entries(TAPS_BY_SCREEN)) {
    await app.openPath('/');
    await app.tap(...taps);
    // Lists and charts render after their first layout.
    await page.waitForTimeout(500);
    await page.screenshot({ path: `docs/screenshots/${screenName}.png` });
  }
}

void runWithPreview(captureScreenshots);
