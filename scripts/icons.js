// Draws the phone's icons and splash image from app/public/icon.svg.
import { chromium } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { APP, findChromium } from './commands.js';

const SIZE = 1024;

// Both systems cut an icon to their own shape, and Android shows only the middle two thirds of its layer.
const STYLES = {
  'icon.png': '#ground { rx: 0 }',
  'adaptive-icon.png': '#ground { display: none } svg { scale: 0.66 }',
  'splash-icon.png': '',
};

const drawing = await readFile(join(APP, 'public', 'icon.svg'), 'utf8');
const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const [name, style] of Object.entries(STYLES)) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${style}</style>${drawing}`);
  await page.screenshot({ path: join(APP, 'assets', name), omitBackground: true });
}
await browser.close();
