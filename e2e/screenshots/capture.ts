import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { Browser } from 'playwright-core';

import { launchChromium } from '../../dev/node/chromium';
import { exportPreview } from '../../dev/node/expoCli';
import { PROJECT_DIRECTORY } from '../../pipeline/build/directories';
import { type PreviewServer, startPreviewServer } from '../support/startPreviewServer';
import { captureScene } from './captureScene';
import { listFeatures, loadScenes, type Scene } from './scene';
import { type Layout, VARIANTS } from './variants';
import { writeContactSheets } from './writeContactSheets';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');

const { values: options } = parseArgs({
  options: {
    feature: { type: 'string' },
    scene: { type: 'string' },
    variant: { type: 'string' },
    library: { type: 'string', default: path.join(PROJECT_DIRECTORY, 'build/library') },
  },
});

/** Returns the comma-separated names given for the option, or all names when it is absent. */
function selectNames(optionName: 'feature' | 'scene' | 'variant', availableNames: string[]) {
  const names = options[optionName]?.split(',') ?? availableNames;
  const unknownName = names.find((name) => !availableNames.includes(name));
  if (unknownName !== undefined) {
    throw new Error(`Unknown --${optionName}: value=${unknownName}, expected=${availableNames}`);
  }
  return names;
}

async function captureFeature(browser: Browser, server: PreviewServer, feature: string) {
  const scenes = await loadScenes(feature);
  const sceneNames = selectNames(
    'scene',
    scenes.map(({ name }) => name),
  );
  const variantNames = selectNames(
    'variant',
    VARIANTS.map(({ name }) => name),
  );
  const variants = VARIANTS.filter(({ name }) => variantNames.includes(name));
  const layouts = [...new Set(variants.map(({ layout }) => layout))];

  async function captureLayout(scene: Scene, layout: Layout) {
    const captures = variants
      .filter((variant) => variant.layout === layout)
      .map(({ name, colorScheme }) => ({
        colorScheme,
        imagePath: path.join(OUTPUT_DIRECTORY, feature, `${scene.name}.${name}.png`),
      }));
    const faults = await captureScene(browser, server, { scene, layout, captures });
    const imagePaths = captures.map(({ imagePath }) => imagePath);
    console.log([imagePaths.join(' '), ...faults].join('\n  '));
    if (faults.length > 0) process.exitCode = 1;
    return imagePaths;
  }

  const imagePaths: string[] = [];
  for (const scene of scenes.filter(({ name }) => sceneNames.includes(name))) {
    const pathsByLayout = await Promise.all(layouts.map((layout) => captureLayout(scene, layout)));
    imagePaths.push(...pathsByLayout.flat());
  }
  const sheetPaths = await writeContactSheets(
    browser,
    imagePaths,
    path.join(OUTPUT_DIRECTORY, feature),
  );
  console.log(`Contact sheets: ${sheetPaths.join(' ')}`);
}

async function captureScreenshots(temporaryDirectory: string) {
  if (options.scene && !options.feature) throw new Error('--scene requires --feature');
  const features = selectNames('feature', listFeatures());
  if (!fs.existsSync(path.join(options.library, 'library.json'))) {
    throw new Error(`No library: libraryDirectory=${options.library}. Run npm run content:build.`);
  }

  const server = await startPreviewServer({
    libraryDirectory: options.library,
    profilesDirectory: path.join(temporaryDirectory, 'profiles'),
    getExportDirectory() {
      const exportDirectory = path.join(temporaryDirectory, 'export');
      exportPreview(exportDirectory);
      return exportDirectory;
    },
  });
  const browser = await launchChromium();
  try {
    for (const feature of features) await captureFeature(browser, server, feature);
  } finally {
    await browser.close();
    server.stop();
  }
}

const temporaryDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'coram-screenshots-'));
process.on('exit', () => fs.rmSync(temporaryDirectory, { recursive: true, force: true }));
captureScreenshots(temporaryDirectory).catch((error) => {
  console.error(error.message);
  process.exit(1);
});
