import { readFileSync } from 'node:fs';
import path from 'node:path';

import Database from 'better-sqlite3';

import { checkContentLinks, findLinkError } from '../../../pipeline/build/contentLinks';

const database = new Database(':memory:');
database.exec(readFileSync(path.join(__dirname, '../../../pipeline/build/schema.sql'), 'utf8'));
database.exec(`
  INSERT INTO documents (id, type, title, short_title, subtitle, sort_key, section_count)
  VALUES ('held', 'act', '', '', '', '', 1), ('absent', 'act', '', '', '', '', 0);
  INSERT INTO absent_preferred_copies VALUES ('absent');
  INSERT INTO sections (id, document_id, position, kind, label, heading, division, body)
  VALUES ('held/s-1', 'held', 0, 'provision', '', '', '', '(1)\tOne\n(12)\tTwelve\n\t(a)\tFirst');
`);

afterAll(() => database.close());

test.each(['held', 'held/s-1', 'held/s-1(1)', 'held/s-1(12)(a)', 'absent/s-9(4)'])(
  'resolves %s',
  (link) => {
    expect(findLinkError(database, link)).toBeNull();
  },
);

test.each([
  ['unknown/s-1', 'unknown documentId=unknown'],
  ['held/s-2', 'unknown sectionId=held/s-2'],
  ['held/s-1(2)', 'has no pinpoint=(2)'],
  ['held/s-1(1)(a)', 'has no pinpoint=(1)(a)'],
  ['held/s-1(1', 'expected the form'],
  ['held(1)', 'expected the form'],
  ['', 'expected the form'],
])('rejects "%s"', (link, expectedMessage) => {
  expect(findLinkError(database, link)).toContain(expectedMessage);
});

test('reports every unresolved link with its file', () => {
  const linkUses = [
    { filePath: 'first.json', link: 'held/s-2' },
    { filePath: 'second.json', link: 'unknown' },
  ];
  expect(() => checkContentLinks(database, linkUses)).toThrow(/^first\.json: .*\nsecond\.json: /);
});
