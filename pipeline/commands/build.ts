import path from 'node:path';
import { parseArgs } from 'node:util';

import { formatMegabytes } from '@/lib/format/numbers';

import { buildLibrary } from '../build/buildLibrary';
import { CONTENT_DIRECTORY, getCorpusDirectory, OUTPUT_DIRECTORY } from '../build/directories';
import { runCommand } from '../build/runCommand';
import { describeMissingTexts } from '../catalogue/copies';
import { readCatalogue } from '../catalogue/readCatalogue';

void runCommand(() => {
  const { values } = parseArgs({ options: { output: { type: 'string' } } });
  const outputDirectory = path.resolve(values.output ?? OUTPUT_DIRECTORY);
  const corpusDirectory = getCorpusDirectory();

  const { manifest, isRebuilt } = buildLibrary({
    contentDirectory: CONTENT_DIRECTORY,
    corpusDirectory,
    outputDirectory,
    onProgress: console.log,
  });
  console.log(
    `Library version ${manifest.version} ${isRebuilt ? 'built' : 'is up to date'} in ${outputDirectory}`,
    `(database ${formatMegabytes(manifest.databaseBytes)}, archive ${formatMegabytes(manifest.archiveBytes)})`,
  );

  const entries = readCatalogue(CONTENT_DIRECTORY).map(({ value }) => value);
  const missingTextsNotice = describeMissingTexts(entries, corpusDirectory);
  if (missingTextsNotice !== null) console.log(`\n${missingTextsNotice}`);
});
