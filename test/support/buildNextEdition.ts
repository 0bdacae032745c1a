import fs from 'node:fs';
import path from 'node:path';

import { buildLibrary } from '../../pipeline/build/buildLibrary';
import { writeFixtureInputs } from '../fixtures/library/buildFixtureLibrary';
import { createTemporaryDirectory } from './temporaryDirectories';

export const REMOVED_DOCUMENT_ID = 'talking-drums-act-1975';

/** Builds edition 2 of the fixture library. One instrument is gone, so every later row id moves. */
export function buildNextEdition() {
  const inputs = writeFixtureInputs(createTemporaryDirectory());
  const edition = { version: 2, builtAt: '2027-02-01T00:00:00.000Z' };
  fs.writeFileSync(path.join(inputs.contentDirectory, 'edition.json'), JSON.stringify(edition));
  fs.rmSync(path.join(inputs.contentDirectory, 'catalogue', `${REMOVED_DOCUMENT_ID}.json`));
  const directory = createTemporaryDirectory();
  const { manifest } = buildLibrary({ ...inputs, outputDirectory: directory });
  return { directory, manifest, archive: fs.readFileSync(path.join(directory, 'library.db.gz')) };
}
