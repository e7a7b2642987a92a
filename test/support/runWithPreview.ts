import { chromium } from '@playwright/test';
import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';
import { findChromiumPath } from './chromium';

/** Serves dist/ on a free loopback port, and calls `task` with a browser and the base URL. */
export async function runWithPreview(task) {
  const server = createServer(sirv('dist', { single: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  try {
    await task(browser, `http://127.0.0.1:${server.address().port}`);
  } finally {
    await browser.close();
    server.close();
  }
}
