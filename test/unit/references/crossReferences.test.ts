import fc from 'fast-check';

import { findCrossReferences } from '@/lib/references/crossReferences';
import { findReferences } from '@/lib/references/findReferences';

import { createTestLibrary } from '../search/createTestLibrary';
import { REFERENCE_DOCUMENTS } from './referenceDocuments';

/** Returns "linked text -> target" for `text`, placed in a new section of the document. */
async function listLinks(documentId, text, section = {}) {
  const citingSection = { slug: 'citing', number: '200', body: text, ...section };
  const library = createTestLibrary(
    REFERENCE_DOCUMENTS.map((document) =>
      document.id === documentId
        ? { ...document, sections: [...document.sections, citingSection] }
        : document,
    ),
  );
  const sectionId = `${documentId}/citing`;
  const [links] = await findCrossReferences(library, { documentId, sectionId, texts: [text] });
  return links.map(
    ({ start, end, location }) =>
      `${text.slice(start, end)} -> ${location.sectionId}${location.pinpoint ?? ''}`,
  );
}

test.each([
  ['cama', 'under section 18 of this Act', ['section 18 -> cama/18']],
  ['cama', 'Subject to section 18 (1) (a), a kite flies.', ['section 18 (1) (a) -> cama/18(1)(a)']],
  ['cama', 'subsection (2) of section 5 of this Act', ['subsection (2) of section 5 -> cama/5(2)']],
  ['cama', 'sections 97 and 98 of this Act', ['sections 97 -> cama/97', '98 -> cama/98']],
  ['cama', 'section 36 of the Constitution', ['section 36 -> cfrn/36']],
  ['cama', 'section 84 of the Evidence Act applies', ['section 84 -> evidence/84']],
  ['cama', 'section 84 of the Evidence Act, 1945', ['section 84 -> old-evidence/84']],
  ['cama', 'section 84 of the Evidence Act, Cap. E14', ['section 84 -> old-evidence/84']],
  [
    'cama',
    'section 1 or section 5 of the Land Use Act',
    ['section 1 -> lua/1', 'section 5 -> lua/5'],
  ],
  ['cama', 'section 5 of the National Drug Law Enforcement Agency Act', ['section 5 -> ndlea/5']],
  ['cfrn', 'section 36 of this Constitution', ['section 36 -> cfrn/36']],
  ['criminal-code', 'section 5 of this Code', ['section 5 -> criminal-code/5']],
  [
    'evidence-amendment',
    'Section 84 of the Principal Act is amended',
    ['Section 84 -> evidence/84'],
  ],
])('in %s, %j links %j', async (documentId, text, expectedLinks) => {
  expect(await listLinks(documentId, text)).toEqual(expectedLinks);
});

test.each([
  ['cama', 'section 999 of this Act'],
  ['cama', 'section 18 (9) of this Act'],
  ['cama', 'section 5 of that Act'],
  ['cama', 'section 5 thereof'],
  ['cama', 'section 5 of the Unheard Of Act'],
  ['cama', 'section 5 of this Schedule'],
  ['cama', 'sub-section 1 above'],
  ['cama', 'section 5 of the Constitution of the Association'],
  ['cama', 'section 5 of the 1979 Constitution'],
  ['cama', 'section 5 of the Constitution of the Federal Republic of Nigeria, 1979'],
  ['cama', 'section 5 of the Criminal Code of Lagos State'],
  ['cama', 'section 5 of the Criminal Code Law'],
  ['cama', 'The Police Act applies, except section 5.'],
  ['cama', 'The Kite Act is amended by inserting "section 5 of this Act".'],
  ['lua', 'section 36 of the Constitution'],
  ['lua', 'section 84 of the Evidence Act'],
  ['criminal-code', 'section 5 of this Act'],
  ['evidence-amendment', 'Insert after section 5 a new section.'],
  ['evidence-amendment', 'as in section 5 of this Act'],
  ['lagos', 'section 5 of the Law'],
])('in %s, %j links nothing', async (documentId, text) => {
  expect(await listLinks(documentId, text)).toEqual([]);
});

test.each([
  ['rule 2 of this Order', ['rule 2 -> lagos/Order 5 Rule 2']],
  ['subject to Rule 1, a claim', ['Rule 1 -> lagos/Order 5 Rule 1']],
  ['Order 2 Rule 1 of these Rules', ['Order 2 Rule 1 -> lagos/Order 2 Rule 1']],
  ['where an order is made', []],
  ['Order 2 Rule 1 and Rule 2', ['Order 2 Rule 1 -> lagos/Order 2 Rule 1']],
  ['rule 1 of Order 2', ['rule 1 -> lagos/Order 2 Rule 1']],
])('within Order 5, %j links %j', async (text, expectedLinks) => {
  expect(await listLinks('lagos', text, { number: 'Order 5 Rule 9' })).toEqual(expectedLinks);
});

test('a bare section number in a schedule links nothing', async () => {
  expect(await listLinks('cama', 'See section 5.', { kind: 'schedule' })).toEqual([]);
});

test('references are ordered and do not overlap for any text', () => {
  const fragmentArbitrary = fc.constantFrom(
    'section ',
    'Order ',
    'rule ',
    '5',
    '12A',
    '(1)',
    '(a)',
    ' and ',
    ', ',
    '-',
    ' of ',
    'this Act',
    'the Kite Act',
    'İ',
    '\n',
  );
  fc.assert(
    fc.property(fc.array(fragmentArbitrary, { maxLength: 25 }), (fragments) => {
      const text = fragments.join('');
      let previousEnd = 0;
      for (const { start, end } of findReferences(text)) {
        expect(start >= previousEnd && end > start && end <= text.length).toBe(true);
        previousEnd = end;
      }
    }),
    { seed: 1, numRuns: 1000 },
  );
});
