import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import { chromium, type Page } from '@playwright/test';

const BRAND_COLOR = '#2C77A5';

interface Icon {
  name: string;
  drawing: 'mark' | 'silhouette';
  sizePixels: number;
  /** The drawing's share of the width. Android masks adaptive icons to the central 61%. */
  scale: number;
  /** A CSS background; transparent if absent. */
  background?: string;
}

const ICONS: Icon[] = [
  { name: 'icon', drawing: 'mark', sizePixels: 1024, scale: 0.9, background: BRAND_COLOR },
  { name: 'adaptive_icon', drawing: 'mark', sizePixels: 1024, scale: 0.58 },
  { name: 'monochrome_icon', drawing: 'silhouette', sizePixels: 1024, scale: 0.58 },
  { name: 'notification_icon', drawing: 'silhouette', sizePixels: 96, scale: 1.1 },
  {
    name: 'splash_icon',
    drawing: 'mark',
    sizePixels: 1024,
    scale: 0.78,
    background: `radial-gradient(closest-side, ${BRAND_COLOR} 99.7%, transparent)`,
  },
];

async function renderIcon(page: Page, icon: Icon): Promise<void> {
  const svg = readFileSync(join(__dirname, `${icon.drawing}.svg`), 'utf8');
  await page.setViewportSize({ width: icon.sizePixels, height: icon.sizePixels });
  await page.setContent(`
    <div style="position: fixed; inset: 0; background: ${icon.background ?? 'none'}">
      <div style="scale: ${icon.scale}">${svg}</div>
    </div>`);
  await page.screenshot({ path: join(__dirname, '..', `${icon.name}.png`), omitBackground: true });
}

async function renderIcons(chromiumPath: string | undefined): Promise<void> {
  const browser = await chromium.launch({ executablePath: chromiumPath });
  const page = await browser.newPage();
  for (const icon of ICONS) {
    await renderIcon(page, icon);
  }
  await browser.close();
}

void renderIcons(process.argv[2]);
