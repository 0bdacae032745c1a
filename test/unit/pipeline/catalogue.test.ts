import path from 'node:path';

import { CONTENT_DIRECTORY } from '../../../pipeline/build/directories';
import { describeMissingTexts } from '../../../pipeline/catalogue/copies';
import { readCatalogue } from '../../../pipeline/catalogue/readCatalogue';
import { createTemporaryDirectory } from '../../support/temporaryDirectories';
import { createBuildOptions } from './buildInputs';

const readEntries = (directory) => readCatalogue(directory).map(({ value }) => value);
const entries = readEntries(CONTENT_DIRECTORY);

test('an absent catalogue directory has no entries', () => {
  expect(readCatalogue(path.join(createTemporaryDirectory(), 'absent'))).toEqual([]);
});

test('no two instruments share a title and year', () => {
  const keys = entries.map(({ title, year }) => `${title} ${year}`);
  expect(keys.filter((key, index) => keys.indexOf(key) !== index)).toEqual([]);
});

test('no instrument is repealed or amended by an older one', () => {
  const yearsById = new Map(entries.map(({ id, year }) => [id, year]));
  const invalidEntries = entries.filter(({ year, repeal, amendments }) =>
    [...(repeal?.replacedBy ?? []), ...amendments.map(({ amendedBy }) => amendedBy)].some(
      (relatedId) => (yearsById.get(relatedId) ?? Infinity) < (year ?? 0),
    ),
  );
  expect(invalidEntries.map(({ id }) => id)).toEqual([]);
});

test('every official source is on a government domain', () => {
  const urls = entries.map(({ officialSource }) => new URL(officialSource.url));
  expect(urls.filter(({ hostname }) => !hostname.endsWith('.gov.ng'))).toEqual([]);
});

test('the notice for an empty corpus gives the download command', () => {
  expect(describeMissingTexts(entries, createTemporaryDirectory())).toContain(
    'npm run content:download',
  );
});

test('a complete corpus gives no notice', () => {
  const { contentDirectory, corpusDirectory } = createBuildOptions();
  expect(describeMissingTexts(readEntries(contentDirectory), corpusDirectory)).toBeNull();
});
