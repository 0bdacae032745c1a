import fs from 'node:fs';
import path from 'node:path';

import type { Browser } from 'playwright-core';

const COLUMN_COUNT = 4;
const IMAGES_PER_SHEET = 8;

const SHEET_STYLE = `
  body { display: inline-grid; gap: 12px; margin: 0; padding: 12px; background: #555; }
  figure { margin: 0; color: white; font: 16px/26px sans-serif; }
  img { display: block; zoom: 0.5; }`;

function renderFigure(imagePath: string): string {
  const source = `data:image/png;base64,${fs.readFileSync(imagePath, 'base64')}`;
  return `<figure>${path.basename(imagePath, '.png')}<img src="${source}"></figure>`;
}

/** Tiles the 2x images into `<outputPrefix>-1.png`, `-2.png` and so on, and returns those paths. */
export async function writeContactSheets(
  browser: Browser,
  imagePaths: string[],
  outputPrefix: string,
) {
  const page = await browser.newPage({ viewport: { width: 2100, height: 1800 } });
  const sheetPaths: string[] = [];
  for (let startIndex = 0; startIndex < imagePaths.length; startIndex += IMAGES_PER_SHEET) {
    const figures = imagePaths.slice(startIndex, startIndex + IMAGES_PER_SHEET).map(renderFigure);
    const columns = `grid-template-columns: repeat(${Math.min(COLUMN_COUNT, figures.length)}, auto)`;
    await page.setContent(
      `<!doctype html><style>${SHEET_STYLE}</style><body style="${columns}">${figures.join('')}`,
    );
    const sheetPath = `${outputPrefix}-${sheetPaths.length + 1}.png`;
    await page.locator('body').screenshot({ path: sheetPath });
    sheetPaths.push(sheetPath);
  }
  await page.close();
  return sheetPaths;
}
