/** Exports the Android and iOS bundles, and checks what each one holds. */
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';

import { runExpo } from '../dev/node/expoCli';
import { PROJECT_DIRECTORY } from '../pipeline/build/directories';

const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'build/export');
const UNSHIPPED_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|pipeline|server)\//;
const EXPECTED_FONT_NAMES = [
  'Inter_400Regular',
  'Inter_500Medium',
  'Inter_600SemiBold',
  'Ionicons',
  'LeagueSpartan_700Bold',
  'NotoSerif_400Regular',
  'NotoSerif_400Regular_Italic',
  'NotoSerif_600SemiBold',
];

function readJson(fileName: string) {
  return JSON.parse(fs.readFileSync(path.join(OUTPUT_DIRECTORY, fileName), 'utf8'));
}

runExpo('.', ['export', '--source-maps', '--output-dir', OUTPUT_DIRECTORY]);

for (const platform of ['android', 'ios']) {
  const { bundle, assets } = readJson('metadata.json').fileMetadata[platform];
  const sources: string[] = readJson(`${bundle}.map`).sources;

  // This also proves that source paths have the form that UNSHIPPED_SOURCE_PATTERN expects.
  assert(
    sources.includes('/src/services/native/createNativeServices.ts'),
    `Bundle has no Expo adapters: platform=${platform}`,
  );
  const unshippedSources = sources.filter((source) => UNSHIPPED_SOURCE_PATTERN.test(source));
  assert.deepEqual(
    unshippedSources,
    [],
    `Bundle holds development code: platform=${platform}, sources=${unshippedSources}`,
  );
  assert(
    assets.some(({ ext }: { ext: string }) => ext === 'db'),
    `Bundle has no library.db: platform=${platform}`,
  );
  const unexpectedFontNames = sources
    .filter((source) => source.endsWith('.ttf'))
    .map((source) => path.basename(source, '.ttf'))
    .filter((fontName) => !EXPECTED_FONT_NAMES.includes(fontName));
  assert.deepEqual(
    unexpectedFontNames,
    [],
    `Bundle holds unused fonts: platform=${platform}, fontNames=${unexpectedFontNames}`,
  );
  console.log(`Bundle checked: platform=${platform}, sourceCount=${sources.length}`);
}
