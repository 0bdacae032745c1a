import { createHash } from 'node:crypto';
import { appendFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { buildLibrary } from '../../../pipeline/build/buildLibrary';
import {
  createBuildOptions,
  getEntryPath,
  readEntry,
  readInstrument,
  readOutputFile,
  updateEntry,
} from './buildInputs';

const OUTPUT_FILE_NAMES = ['library.db', 'library.db.gz', 'library.json'];

const calculateMd5 = (contents) => createHash('md5').update(contents).digest('hex');
const hashOutputFiles = (options) =>
  OUTPUT_FILE_NAMES.map((fileName) => calculateMd5(readOutputFile(options, fileName)));

let options;
beforeEach(() => {
  options = createBuildOptions();
});

describe('output', () => {
  test('the manifest describes the database inside the archive', () => {
    const { manifest } = buildLibrary(options);
    const archive = readOutputFile(options, 'library.db.gz');
    expect(manifest).toMatchObject({
      version: 1,
      builtAt: '2027-01-01T00:00:00Z',
      databaseBytes: readOutputFile(options, 'library.db').length,
      databaseMd5: calculateMd5(gunzipSync(archive)),
      archiveBytes: archive.length,
    });
  });

  test('the same input in another directory gives the same bytes', () => {
    const otherOptions = createBuildOptions();
    buildLibrary(options);
    buildLibrary(otherOptions);
    expect(hashOutputFiles(otherOptions)).toEqual(hashOutputFiles(options));
  });

  test('a failed build leaves the previous output in place', () => {
    buildLibrary(options);
    const expectedHashes = hashOutputFiles(options);
    writeFileSync(getEntryPath(options, 'kite-flying-act-2020'), '{');
    expect(() => buildLibrary(options)).toThrow();
    expect(hashOutputFiles(options)).toEqual(expectedHashes);
  });
});

describe('staleness', () => {
  beforeEach(() => {
    buildLibrary(options);
  });

  test('skips the build when the inputs are unchanged', () => {
    expect(buildLibrary(options).isRebuilt).toBe(false);
  });

  test('rebuilds after a content file changes', () => {
    updateEntry(options, 'kite-flying-act-2020', { aliases: [] });
    expect(buildLibrary(options).isRebuilt).toBe(true);
  });

  test('rebuilds after a corpus file is removed', () => {
    rmSync(path.join(options.corpusDirectory, 'talking-drums-act-1975.txt'));
    expect(buildLibrary(options).isRebuilt).toBe(true);
  });

  test('rebuilds after an output file is removed', () => {
    rmSync(path.join(options.outputDirectory, 'library.db.gz'));
    expect(buildLibrary(options).isRebuilt).toBe(true);
  });
});

describe('malformed input', () => {
  test.each([
    ['a value of the wrong type', { year: '1990' }, /kite-flying-act-1990\.json: year: /],
    ['a misspelt key', { alias: [] }, /kite-flying-act-1990\.json: .*"alias"/],
    ['an id that differs from the file name', { id: 'kite' }, /must match id=kite/],
    ['rules without a court type', { kind: 'rules' }, /courtType is required/],
    [
      'an unknown replacement',
      { repeal: { replacedBy: ['no-such-act'], evidence: { link: 'kite-flying-act-2020' } } },
      /"no-such-act" is not the id of another catalogue entry/,
    ],
    [
      'a repeal without evidence',
      { repeal: { replacedBy: ['kite-flying-act-2020'] } },
      /repeal\.evidence/,
    ],
    [
      'a repealing section that does not exist',
      {
        repeal: {
          replacedBy: ['kite-flying-act-2020'],
          evidence: { link: 'kite-flying-act-2020/s-99' },
        },
      },
      /kite-flying-act-1990\.json: .*unknown sectionId=kite-flying-act-2020\/s-99/,
    ],
  ])('rejects %s', (_name, changes, expectedMessage) => {
    updateEntry(options, 'kite-flying-act-1990', changes);
    expect(() => buildLibrary(options)).toThrow(expectedMessage);
  });

  test('names every malformed file in one error', () => {
    writeFileSync(getEntryPath(options, 'kite-flying-act-1990'), '{');
    writeFileSync(getEntryPath(options, 'kite-flying-act-2020'), '');
    expect(() => buildLibrary(options)).toThrow(/1990\.json: .*\n.*2020\.json: /);
  });

  test('rejects a copy path outside the corpus directory', () => {
    const [copy] = readEntry(options, 'kite-flying-act-2020').copies;
    updateEntry(options, 'kite-flying-act-2020', { copies: [{ ...copy, path: '../outside.txt' }] });
    expect(() => buildLibrary(options)).toThrow(/copies\[0\]\.path/);
  });

  test('rejects a copy whose checksum differs', () => {
    appendFileSync(path.join(options.corpusDirectory, 'kite-flying-act-2020.txt'), 'edited');
    expect(() => buildLibrary(options)).toThrow(/kite-flying-act-2020\.txt: checksum mismatch/);
  });
});

describe('absent copies', () => {
  test('lists an instrument without text when the corpus is absent', () => {
    rmSync(options.corpusDirectory, { recursive: true });
    buildLibrary(options);
    expect(readInstrument(options, 'kite-flying-act-1990')).toMatchObject({
      status: 'repealed',
      statusNote: 'Repealed by the Kite Flying Act 2020.',
      repealingSectionId: null,
      sectionCount: 0,
      copy: null,
    });
  });

  test('uses and describes the first copy that is present', () => {
    const [copy] = readEntry(options, 'kite-flying-act-2020').copies;
    const copies = [
      { ...copy, path: 'absent.txt', sourceName: 'First' },
      { ...copy, sourceName: 'Second' },
      { ...copy, sourceName: 'Third' },
    ];
    updateEntry(options, 'kite-flying-act-2020', { copies });
    buildLibrary(options);
    expect(readInstrument(options, 'kite-flying-act-2020').copy?.sourceName).toBe('Second');
  });
});
