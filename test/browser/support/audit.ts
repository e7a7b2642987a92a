import axe from 'axe-core';
import { findLayoutProblems } from './findLayoutProblems';

/** Pairs every window size with several text scales, and each scale with both themes and units. */
export const DISPLAY_CONFIGURATIONS = [
  [320, 568, 1, 'light', 'en-GB'],
  [320, 568, 3.571, 'dark', 'en-US'],
  [375, 667, 1, 'dark', 'en-US'],
  [375, 667, 1.2, 'light', 'en-GB'],
  [375, 667, 2, 'light', 'en-GB'],
  [390, 844, 1, 'light', 'en-US'],
  [390, 844, 3.571, 'light', 'en-GB'],
  [820, 1180, 1, 'dark', 'en-GB'],
  [820, 1180, 3.571, 'light', 'en-US'],
  [1180, 820, 1, 'light', 'en-US'],
  [1180, 820, 2, 'dark', 'en-US'],
].map(([width, height, fontScale, colorScheme, locale]) => ({
  name: `${width}x${height} at ${fontScale}x, ${colorScheme}, ${locale}`,
  fontScale,
  contextOptions: { viewport: { width, height }, colorScheme, locale },
}));

async function findAxeViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() =>
    globalThis.axe.run({
      rules: { 'color-contrast-enhanced': { enabled: true } },
      resultTypes: ['violations'],
    }),
  );
  return violations.map(({ id, nodes }) => `axe ${id}: ${nodes[0].html.slice(0, 160)}`);
}

/** Returns one line for each accessibility problem of the visible screen or dialog. */
export async function auditScreen(page) {
  return [...(await page.evaluate(findLayoutProblems)), ...(await findAxeViolations(page))];
}

/** Runs inside the page. Reports the controls that have moved since its last call, scrolling aside. */
function compareControlPositions() {
  const previousPositions = globalThis.controlPositions ?? new Map();
  const controls = [...document.querySelectorAll('button, [role=radio], [role=switch]')].filter(
    (control) => control.checkVisibility(),
  );
  function getPosition(control) {
    let { top, left, width, height } = control.getBoundingClientRect();
    for (let parent = control.parentElement; parent; parent = parent.parentElement) {
      top += parent.scrollTop;
    }
    return [top, left, width, height];
  }
  globalThis.controlPositions = new Map(controls.map((control) => [control, getPosition(control)]));
  return controls
    .filter((control) =>
      previousPositions
        .get(control)
        ?.some((value, index) => Math.abs(value - getPosition(control)[index]) > 1),
    )
    .map((control) => `Moved control: ${control.ariaLabel}`);
}

/** Taps each named control, and returns one line for each control that a tap moved. */
export async function auditTaps(app, names) {
  const problems = [];
  for (const name of names) {
    await app.getControl(name).waitFor();
    await app.page.evaluate(compareControlPositions);
    await app.tap(name);
    problems.push(...(await app.page.evaluate(compareControlPositions)));
  }
  return problems;
}
