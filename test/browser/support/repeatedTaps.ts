import { expect } from '@playwright/test';

const REPEAT_DELAYS_MS = [150, 750, 950];
const EDGE_INSET = 2;

/** Runs inside the page. Returns what is stored, what is drafted, and which view is open. */
function readAppState() {
  const listVisible = (selector) =>
    [...document.querySelectorAll(selector)].filter((element) => element.checkVisibility());
  const { unitMode, largeText, syncEnabled, targets, reportPreferences } = JSON.parse(
    localStorage.getItem('tallydrop:settings'),
  );
  const readings = Object.keys(localStorage)
    .filter((key) => key.startsWith('tallydrop:readings:'))
    .sort()
    .flatMap((key) => JSON.parse(localStorage.getItem(key)).records);
  return {
    readings: readings.map(({ id, updatedAt }) => `${id} ${updatedAt}`),
    settings: { unitMode, largeText, syncEnabled, targets, reportPreferences },
    draft: listVisible('[data-testid^=draft-], input, textarea').map(
      (field) => field.value ?? field.textContent,
    ),
    controls: listVisible('[aria-modal], button[aria-label], [aria-checked=true]')
      .filter((control) => !control.matches('[data-testid$=-row]'))
      .map((control) => control.ariaLabel),
  };
}

function listCenterAndEdges({ x, y, width, height }) {
  const [centerX, centerY] = [x + width / 2, y + height / 2];
  return [
    [centerX, centerY],
    [x + EDGE_INSET, centerY],
    [x + width - EDGE_INSET, centerY],
    [centerX, y + EDGE_INSET],
    [centerX, y + height - EDGE_INSET],
  ];
}

/** Advances the paused clock 1 ms at a time until `locator` is visible, and returns that time. */
async function advanceUntilVisible(page, locator) {
  let elapsedMs = 0;
  await expect(async () => {
    await page.clock.runFor(1);
    elapsedMs += 1;
    expect(await locator.first().isVisible(), String(locator)).toBe(true);
  }).toPass({ intervals: [20], timeout: 15_000 });
  return elapsedMs;
}

/**
 * Taps each named control, then repeats that tap at every delay and position, and expects no
 * repeat to change anything. The last name only marks the final view. The clock must be paused.
 */
export async function tapWithRepeats(app, names) {
  const { page } = app;
  const savedConfirmation = page.getByRole('heading', { name: 'Saved', exact: true });
  for (const [index, name] of names.slice(0, -1).entries()) {
    const control = app.getControl(name).first();
    await control.scrollIntoViewIfNeeded();
    const box = await control.boundingBox();
    await control.click();
    let elapsedMs = await advanceUntilVisible(
      page,
      app.getControl(names[index + 1]).or(savedConfirmation),
    );

    const expectedState = await page.evaluate(readAppState);
    for (const delayMs of REPEAT_DELAYS_MS) {
      await page.clock.runFor(Math.max(0, delayMs - elapsedMs));
      elapsedMs = Math.max(elapsedMs, delayMs);
      for (const [x, y] of listCenterAndEdges(box)) await page.mouse.click(x, y);
      expect(await page.evaluate(readAppState), `${name} after ${delayMs} ms`).toEqual(
        expectedState,
      );
    }
    await page.clock.runFor(500);
  }
}
