// Draws the app icons and the splash image into assets/.
import { chromium } from '@playwright/test';

import { findChromium } from './chromium.mjs';

const SIZE_PX = 1024;

/**
 * A reticle with a bullet's path arcing down through it, on a 200-unit square.
 * @param {string} color
 * @param {number} scale
 * @returns {string}
 */
function drawMark(color, scale) {
  return `<g transform="translate(100 100) scale(${scale})" fill="none" stroke="${color}" stroke-linecap="round">
    <circle r="84" stroke-width="11" />
    <path d="M0-84v26M0 84v-26M-84 0h16M84 0h-16" stroke-width="9" stroke-linecap="butt" />
    <path d="M-50 14Q-8-62 30-4" stroke-width="11" />
    <circle cx="44" cy="24" r="13" fill="${color}" stroke="none" />
  </g>`;
}

// An adaptive icon's mark stays within the central 61% that every launcher mask keeps.
const IMAGES = {
  icon: `<rect width="200" height="200" fill="#0A0A0A" />${drawMark('#FFB000', 0.82)}`,
  'adaptive-icon': drawMark('#FFB000', 0.58),
  'monochrome-icon': drawMark('#FFFFFF', 0.58),
  'splash-icon': drawMark('#FFB000', 0.7),
};

const browser = await chromium.launch({ executablePath: findChromium() });
const page = await browser.newPage({ viewport: { width: SIZE_PX, height: SIZE_PX } });
for (const [name, shapes] of Object.entries(IMAGES)) {
  await page.setContent(
    `<body style="margin: 0"><svg viewBox="0 0 200 200" style="display: block">${shapes}</svg>`,
  );
  await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
}
await browser.close();
