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
