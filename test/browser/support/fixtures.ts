import { test as baseTest, expect } from '@playwright/test';
import { AppDriver } from './appDriver';

export { expect };

/** Every test fails on a console error, an uncaught exception or a request to another origin. */
export const test = baseTest.extend({
  problems: [
    async ({ context, baseURL }, provide) => {
      const problems = [];
      context.on('console', (message) => {
        if (message.type() === 'error') problems.push(`Console error: ${message.text()}`);
      });
      context.on('weberror', (webError) => problems.push(`Uncaught: ${webError.error()}`));
      await context.route(
        (url) => url.origin !== baseURL,
        (route) => {
          problems.push(`Cross-origin request: ${route.request().url()}`);
          return route.abort();
        },
      );
      await provide(problems);
      expect(problems).toEqual([]);
    },
    { auto: true },
  ],
  app: ({ page, locale }, provide) =>
    provide(new AppDriver(page, new Intl.Locale(locale).language)),
});
