import fc from 'fast-check';

import { extractDefinitions } from '../../../pipeline/dictionary/extractDefinitions';

test('keeps a definition with its paragraphs and closing words', () => {
  const body =
    '(1)\tIn this Part—\n\t"kite" includes—\n\t\t(a)\ta box kite,\n\tbut not a bird;\n\t“string” means twine.\n(2)\tOther words.';

  expect(extractDefinitions(body)).toEqual([
    {
      term: 'kite',
      body: '"kite" includes—\n\t(a)\ta box kite,\nbut not a bird;',
      scope: 'In this Part—',
    },
    { term: 'string', body: '“string” means twine.', scope: 'In this Part—' },
  ]);
});

test.each([
  ['is cut short', '"kite" means a frame of'],
  ['has a list with no items', '"kite" means—'],
  ['runs into another definition', '"kite" means a toy; "string" means twine.'],
])('leaves out a definition that %s', (_fault, body) => {
  expect(extractDefinitions(body)).toEqual([]);
});

test.each([
  ['a kite', 'kite'],
  ['An airship', 'airship'],
  ['the Kite Board', 'Kite Board'],
  ['theatre kite', 'theatre kite'],
  ['the 2090 Festival', 'the 2090 Festival'],
])('lists the definition of "%s" under "%s"', (printedTerm, expectedTerm) => {
  expect(extractDefinitions(`"${printedTerm}" means a toy.`)[0].term).toBe(expectedTerm);
});

test('returns every well-formed definition word for word', () => {
  const entries = fc.array(fc.tuple(fc.stringMatching(/^[a-z]{2,20}$/), fc.lorem()), {
    minLength: 1,
  });
  fc.assert(
    fc.property(entries, (pairs) => {
      const lines = pairs.map(([term, meaning]) => `"${term}" means ${meaning};`);
      expect(extractDefinitions(lines.join('\n')).map(({ body }) => body)).toEqual(lines);
    }),
    { seed: 1 },
  );
});
