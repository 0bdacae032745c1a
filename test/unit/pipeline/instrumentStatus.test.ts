import { buildLibrary } from '../../../pipeline/build/buildLibrary';
import { createBuildOptions, readInstrument, updateEntry } from './buildInputs';

let options;
beforeAll(() => {
  options = createBuildOptions();
  updateEntry(options, 'talking-drums-act-1975', {
    repeal: {
      replacedBy: ['moonlight-markets-act-2023'],
      evidence: { secondarySource: 'the Daily Drum', url: 'https://drum.example/news' },
    },
  });
  updateEntry(options, 'long-voyages-act-2015', { kind: 'state_law', jurisdiction: 'Lagos' });
  buildLibrary(options);
});

test('a repealed Act links to its replacement and the repealing section', () => {
  expect(readInstrument(options, 'kite-flying-act-1990')).toMatchObject({
    status: 'repealed',
    statusNote: 'Repealed by the Kite Flying Act 2020 (Section 3).',
    repealingSectionId: 'kite-flying-act-2020/s-3',
    replacedBy: [{ documentId: 'kite-flying-act-2020', title: 'Kite Flying Act 2020' }],
  });
});

test('a replacement links back to the Act that it replaces', () => {
  expect(readInstrument(options, 'kite-flying-act-2020').replaces).toEqual([
    { documentId: 'kite-flying-act-1990', title: 'Kite Flying Act 1990' },
  ]);
});

test('a repeal known from a secondary source names that source', () => {
  expect(readInstrument(options, 'talking-drums-act-1975').statusNote).toContain(
    'a secondary source, the Daily Drum (drum.example)',
  );
});

test('an amended Act links to its amending Act', () => {
  expect(readInstrument(options, 'airship-passengers-act-2001')).toMatchObject({
    status: 'amended',
    amendedBy: [{ documentId: 'airship-passengers-amendment-act-2010' }],
  });
});

test('an amending Act links to its principal Act', () => {
  expect(readInstrument(options, 'airship-passengers-amendment-act-2010').amends).toMatchObject([
    { documentId: 'airship-passengers-act-2001' },
  ]);
});

test('an Act with no recorded change is unverified', () => {
  expect(readInstrument(options, 'kite-flying-act-2020')).toMatchObject({ status: 'unverified' });
});

test('a copy taken from a bill keeps its flag and warning', () => {
  expect(readInstrument(options, 'airship-passengers-amendment-act-2010').copy).toMatchObject({
    isBill: true,
    warnings: [expect.stringContaining('bill')],
  });
});

test.each([
  ['kite-flying-act-1990', 'act', 'KFA · 1990 · Cap. K901'],
  ['long-voyages-act-2015', 'act', 'LVA · Lagos State law · 2015'],
  ['lagos-lantern-court-2019', 'rule', 'Lagos · 2019'],
])('%s has type=%s and subtitle=%s', (documentId, type, subtitle) => {
  expect(readInstrument(options, documentId)).toMatchObject({ type, subtitle });
});
