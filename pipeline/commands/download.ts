import { parseArgs } from 'node:util';

import { throwContentErrors } from '../build/contentFiles';
import { CONTENT_DIRECTORY, getCorpusDirectory } from '../build/directories';
import { runCommand } from '../build/runCommand';
import { readCatalogue } from '../catalogue/readCatalogue';
import { downloadCorpus } from '../download/downloadCorpus';

void runCommand(async () => {
  // The command takes no arguments. Parsing rejects any before a download starts.
  parseArgs({});
  const corpusDirectory = getCorpusDirectory();
  const { downloadedCount, alreadyPresentCount, errorMessages } = await downloadCorpus({
    copies: readCatalogue(CONTENT_DIRECTORY).flatMap(({ value }) => value.copies),
    corpusDirectory,
    onProgress: console.log,
  });
  console.log(
    `${corpusDirectory}: ${downloadedCount} downloaded, ${alreadyPresentCount} already present, ${errorMessages.length} failed`,
  );
  throwContentErrors(errorMessages);
});
