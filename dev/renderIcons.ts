import fs from 'node:fs';
import path from 'node:path';

import { launchChromium } from './node/chromium';

const ASSETS_DIRECTORY = path.resolve(__dirname, '../assets');
const SIZE_PIXELS = 1024;

/** Android masks adaptive and splash icons to a circle, so the mark is scaled to fit inside it. */
const IMAGES = [
  { fileName: 'icon.png', scale: 0.88, background: 'linear-gradient(#11504D, #0B3B3A)' },
  { fileName: 'adaptive-icon.png', scale: 0.62 },
  { fileName: 'monochrome-icon.png', scale: 0.62, filter: 'brightness(0)' },
  { fileName: 'splash-icon.png', scale: 0.8 },
];

async function renderIcons() {
  const mark = fs.readFileSync(path.join(ASSETS_DIRECTORY, 'source/mark.svg'), 'utf8');
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: SIZE_PIXELS, height: SIZE_PIXELS } });
  for (const { fileName, scale, background = 'none', filter = 'none' } of IMAGES) {
    const style = `body { margin: 0; background: ${background} }
      svg { display: block; scale: ${scale}; filter: ${filter} }`;
    await page.setContent(`<!doctype html><style>${style}</style>${mark}`);
    await page.screenshot({
      path: path.join(ASSETS_DIRECTORY, 'images', fileName),
      omitBackground: true,
    });
  }
  await browser.close();
}

void renderIcons();
