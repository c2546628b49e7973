// Renders the logo to the icon, splash and favicon images in assets/.
import { fileURLToPath } from 'node:url';

import { chromium } from '@playwright/test';

import { chromiumLaunchOptions } from '../e2e/support/chromiumLaunchOptions.js';
import { DEFAULT_MODULE_ID, createColors } from '../src/theme/colors.js';
import { LOGO_SHAPES, LOGO_SIZE } from '../src/theme/logo.js';

// `logoFraction` keeps the logo inside the circle that Android crops its icons and splash to.
const IMAGES = [
  { name: 'icon', size: 1024, logoFraction: 0.6, isOpaque: true },
  { name: 'adaptive-icon', size: 1024, logoFraction: 0.42 },
  { name: 'splash-icon', size: 512, logoFraction: 0.66 },
  { name: 'splash-icon-dark', size: 512, logoFraction: 0.66, colorScheme: 'dark' },
  { name: 'favicon', size: 96, logoFraction: 1 },
];

function createLogoHtml({ logoFraction, isOpaque, colorScheme = 'light' }) {
  const colors = createColors({ colorScheme, moduleId: DEFAULT_MODULE_ID });
  const paths = LOGO_SHAPES.map(
    ({ color, path }) => `<path d="${path}" fill="${colors.series[color]}"/>`,
  );
  const background = isOpaque ? colors.screenBackground : 'transparent';
  return `<body style="margin:0;height:100vh;display:grid;place-items:center;background:${background}">
    <svg width="${logoFraction * 100}vw" viewBox="0 0 ${LOGO_SIZE} ${LOGO_SIZE}">${paths.join('')}</svg>`;
}

const browser = await chromium.launch(chromiumLaunchOptions);
for (const image of IMAGES) {
  const page = await browser.newPage({ viewport: { width: image.size, height: image.size } });
  await page.setContent(createLogoHtml(image));
  const path = fileURLToPath(new URL(`../assets/${image.name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: !image.isOpaque });
}
await browser.close();
