import { appendFileSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { buildLibrary } from '../../../pipeline/build/buildLibrary';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';
import { createBuildOptions, readOutputFile } from '../pipeline/buildInputs';

const CASE_ID = 'hare-v-attorney-general-of-cloud-state-2022';

const openFixtureLibrary = () =>
  new Database(readFileSync(path.join(getFixtureLibraryDirectory(), 'library.db')));
const listValues = (database, sql) => database.prepare(sql).pluck().all();

function updateCase(options, changes) {
  const filePath = path.join(options.contentDirectory, 'cases', `${CASE_ID}.json`);
  writeFileSync(
    filePath,
    JSON.stringify({ ...JSON.parse(readFileSync(filePath, 'utf8')), ...changes }),
  );
}

const PRINCIPLE = {
  number: 1,
  topic: 'pastimes/strings',
  text: 'Twine is measured.',
  lines: [6, 6],
};

test.each([
  [{ subjects: ['astrology'] }, /unknown subject=astrology/],
  [{ principles: [{ ...PRINCIPLE, topic: 'pastimes/yo-yos' }] }, /unknown topic=pastimes\/yo-yos/],
  [{ principles: [{ ...PRINCIPLE, lines: [6, 900] }] }, /lastLine=900 exceeds lineCount/],
  [{ principles: [PRINCIPLE, PRINCIPLE] }, /Duplicate section id/],
  [{ date: '2021-01-01' }, /Expected a date within year/],
  [
    { laterHistory: { treatment: 'overruled', caseId: 'unknown', note: 'Gone.' } },
    /is not a later case/,
  ],
])('rejects a case with %j', (changes, expectedError) => {
  const options = createBuildOptions();
  updateCase(options, changes);
  expect(() => buildLibrary(options)).toThrow(expectedError);
});

test('rejects a judgment file whose checksum differs', () => {
  const options = createBuildOptions();
  appendFileSync(path.join(options.corpusDirectory, 'judgments', `${CASE_ID}.txt`), 'Altered.');
  expect(() => buildLibrary(options)).toThrow(/checksum mismatch/);
});

test('keeps the summary and principles when the judgment files are absent', () => {
  const options = createBuildOptions();
  rmSync(path.join(options.corpusDirectory, 'judgments'), { recursive: true });

  buildLibrary(options);

  const database = new Database(readOutputFile(options, 'library.db'));
  const sectionIds = listValues(
    database,
    `SELECT id FROM sections WHERE document_id = '${CASE_ID}' ORDER BY position`,
  );
  expect(sectionIds).toEqual(
    ['facts', 'issues', 'held', 'order', 'p-1', 'p-2'].map((slug) => `${CASE_ID}/${slug}`),
  );
  expect(listValues(database, 'SELECT case_id FROM judgments')).toEqual([]);
});

test('stores no words of a judgment that identifies a protected person', () => {
  const database = openFixtureLibrary();
  expect(listValues(database, 'SELECT case_id FROM judgments')).not.toContain(
    'fox-v-the-state-2023',
  );
  expect(database.serialize().includes('Duckling')).toBe(false);
});

test('keeps reversed, obiter and former-law principles out of the digest', () => {
  expect(
    listValues(
      openFixtureLibrary(),
      "SELECT DISTINCT section_id FROM digest_items WHERE kind = 'principle' ORDER BY 1",
    ),
  ).toEqual([
    `${CASE_ID}/p-1`,
    'tortoise-v-united-zeppelin-carriers-ltd-2012/p-1',
    'tortoise-v-united-zeppelin-carriers-ltd-2012/p-2',
  ]);
});

describe('a doubted case', () => {
  let database;
  beforeAll(() => {
    const options = createBuildOptions();
    updateCase(options, { laterHistory: { treatment: 'doubted', caseId: null, note: 'Unsure.' } });
    buildLibrary(options);
    database = new Database(readOutputFile(options, 'library.db'));
  });

  test('carries the warning in its subtitle', () => {
    expect(listValues(database, `SELECT subtitle FROM documents WHERE id = '${CASE_ID}'`)).toEqual([
      expect.stringMatching(/^Check later history · /),
    ]);
  });

  test('has no principle in the digest', () => {
    expect(listValues(database, 'SELECT section_id FROM digest_items')).not.toContain(
      `${CASE_ID}/p-1`,
    );
  });
});
