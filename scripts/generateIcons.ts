import { readFileSync } from 'node:fs';
import path from 'node:path';
import { chromium } from '@playwright/test';
import { findChromiumPath } from '../test/support/chromium';

interface IconStyle {
  background: string;
  markColor: string;
  /** The height of the mark as a fraction of the image. */
  markScale: number;
}

const ASSETS_DIRECTORY = path.join(__dirname, '../src/assets');
const IMAGE_SIZE_PX = 1024;
const CRIMSON_GRADIENT = 'linear-gradient(135deg, #A8161D, #7B0C12)';

const STYLE_BY_FILE_NAME: Record<string, IconStyle> = {
  // Also the watch icon, so the mark must fit a circular crop.
  'icon.png': { background: CRIMSON_GRADIENT, markColor: 'white', markScale: 0.72 },
  // Android's safe zone is the central 66 of 108 dp.
  'adaptive-icon.png': { background: 'transparent', markColor: 'white', markScale: 0.48 },
  'splash-light.png': { background: 'transparent', markColor: '#A8161D', markScale: 1 },
  'splash-dark.png': { background: 'transparent', markColor: '#F2D0D0', markScale: 1 },
};

function buildIconHtml(markSvg: string, { background, markColor, markScale }: IconStyle): string {
  return `<!doctype html>
    <style>
      body { margin: 0; height: 100vh; display: grid; place-items: center; }
      body { background: ${background}; color: ${markColor}; }
      svg { height: ${markScale * IMAGE_SIZE_PX}px; }
    </style>
    ${markSvg}`;
}

async function generateIcons(): Promise<void> {
  const markSvg = readFileSync(path.join(ASSETS_DIRECTORY, 'mark.svg'), 'utf8');
  const browser = await chromium.launch({ executablePath: findChromiumPath() });
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX } });
  for (const [fileName, style] of Object.entries(STYLE_BY_FILE_NAME)) {
    await page.setContent(buildIconHtml(markSvg, style));
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, fileName),
      omitBackground: style.background === 'transparent',
    });
  }
  await browser.close();
}

void generateIcons();
