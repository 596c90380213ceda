// Renders assets/source/*.svg to the PNG files that app.config.ts names.
import fs from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumLaunchOptions } from './chromium';
import { resolveProjectPath } from './project-root';
import { runMain } from './run-main';

/** Android's launcher masks keep only the central 66 of an adaptive icon's 108 units. */
const ADAPTIVE_ICON_SCALE = 0.6;
/** Android crops the splash image to a circle. */
const SPLASH_SCALE = 0.9;
const WHITE_SILHOUETTE = 'filter: brightness(0) invert(1)';

function formatLayer(sourceName: string, scale = 1, style = ''): string {
  const svg = fs.readFileSync(resolveProjectPath('assets/source', sourceName), 'utf8');
  return `<div style="position: fixed; inset: 0; scale: ${scale}; ${style}">${svg}</div>`;
}

const background = formatLayer('background.svg');

const IMAGES = [
  { name: 'icon', sizePx: 1024, html: background + formatLayer('balloon.svg') },
  { name: 'splash-icon', sizePx: 1024, html: formatLayer('balloon.svg', SPLASH_SCALE) },
  { name: 'adaptive-icon-background', sizePx: 432, html: background },
  {
    name: 'adaptive-icon-foreground',
    sizePx: 1024,
    html: formatLayer('balloon.svg', ADAPTIVE_ICON_SCALE),
  },
  {
    name: 'adaptive-icon-monochrome',
    sizePx: 1024,
    html: formatLayer('balloon.svg', ADAPTIVE_ICON_SCALE, WHITE_SILHOUETTE),
  },
  {
    name: 'notification-icon',
    sizePx: 96,
    html: formatLayer('balloon.svg', 1.25, WHITE_SILHOUETTE),
  },
];

runMain(async () => {
  const browser = await chromium.launch(getChromiumLaunchOptions());
  try {
    for (const { name, sizePx, html } of IMAGES) {
      const page = await browser.newPage({ viewport: { width: sizePx, height: sizePx } });
      await page.setContent(html);
      await page.screenshot({
        path: resolveProjectPath('assets/images', `${name}.png`),
        omitBackground: true,
      });
    }
  } finally {
    await browser.close();
  }
});
