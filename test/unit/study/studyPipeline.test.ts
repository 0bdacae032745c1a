import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { buildLibrary } from '../../../pipeline/build/buildLibrary';
import { extractSectionLinks } from '../../../pipeline/build/linkedDocuments';
import { listBiasErrors, measureAnswerBias } from '../../../pipeline/study/answerBias';
import { findSimilarPairs } from '../../../pipeline/study/nearDuplicates';
import { parseNote } from '../../../pipeline/study/parseNote';
import { writeFixtureInputs } from '../../fixtures/library/buildFixtureLibrary';
import { createQuestion } from '../../support/seedAttempt';
import { createTemporaryDirectory } from '../../support/temporaryDirectories';

const FRONT_MATTER = '---\ntitle: Kites: the basics\norder: 2\nsummary: About kites.\n---\n';
const NOTE_PATH = 'notes/corporate/balloon-companies.md';
const SETS_PATH = 'question-sets/property.json';
const QUESTIONS_PATH = 'questions/civil/balloon-suits.json';

const extractLinks = (body) =>
  extractSectionLinks({ id: 'note/a', kind: 'text', label: '', heading: '', division: '', body });

test('converts Markdown with CRLF line ends to section bodies', () => {
  const markdown = '\n## Rule\n\n- One\n2. Two\n\n| A | B |\n| --- | --- |\n| 1 | 2 |\n';
  expect(parseNote('a.md', (FRONT_MATTER + markdown).replaceAll('\n', '\r\n'))).toEqual({
    title: 'Kites: the basics',
    order: 2,
    summary: 'About kites.',
    sections: [{ heading: 'Rule', body: '•\tOne\n2.\tTwo\n| A | B |\n| 1 | 2 |' }],
  });
});

test('addresses a link in a table by its cell', () => {
  expect(extractLinks('Intro\n| A | B |\n| x | See [[kite/s-1|section 1]] |').links).toEqual([
    { rowIndex: 2, textIndex: 3, start: 4, end: 13, link: 'kite/s-1' },
  ]);
});

test('link offsets select exactly the link texts', () => {
  const word = fc.stringMatching(/^[a-z₦ẹ()]{1,8}$/);
  const property = fc.property(fc.array(fc.tuple(word, word), { minLength: 1 }), (pairs) => {
    const markup = pairs.map(([prefix, text]) => `${prefix} [[kite|${text}]]`).join(' ');
    const { body, links } = extractLinks(markup);
    expect(links.map(({ start, end }) => body.slice(start, end))).toEqual(
      pairs.map(([, text]) => text),
    );
  });
  fc.assert(property, { seed: 1 });
});

test('splits a length rank between options of equal length', () => {
  expect(measureAnswerBias([createQuestion(1)]).lengthRankShares).toEqual([0.5, 0.5, 0, 0]);
});

test.each([
  {
    measure: 'positionShares',
    getOverrides: () => ({ options: ['a', 'b', 'c', 'd'], correctIndex: 0 }),
  },
  {
    measure: 'lengthRankShares',
    getOverrides: (index) => ({
      options: ['a', 'b', 'c', 'd'].with(index % 4, 'longest'),
      correctIndex: index % 4,
    }),
  },
])('rejects biased $measure from 100 questions', ({ measure, getOverrides }) => {
  const questions = Array.from({ length: 100 }, (_, index) =>
    createQuestion(index, getOverrides(index)),
  );
  expect(listBiasErrors(questions)).toEqual([expect.stringContaining(measure)]);
  expect(listBiasErrors(questions.slice(1))).toEqual([]);
});

test('finds a question that differs only in a name', () => {
  const stem = 'flies a kite over the market at noon and loses the string. Which way does it go?';
  const questions = [
    createQuestion(1, { stem: `Ada ${stem}` }),
    createQuestion(2),
    createQuestion(3, { stem: `Musa ${stem}` }),
  ];
  expect(findSimilarPairs(questions)).toMatchObject([
    { firstId: questions[0].id, secondId: questions[2].id },
  ]);
});

test.each([
  [NOTE_PATH, 's-1(2)(b)|', 's-1(9)|', /has no pinpoint=\(9\)/],
  [NOTE_PATH, '|first meeting]]', ']]', /malformed link markup/],
  [NOTE_PATH, 'order: 1', 'order: first', /balloon-companies\.md.*order/s],
  [QUESTIONS_PATH, '/s-1(1)', '/s-9999', /unknown sectionId/],
  [QUESTIONS_PATH, 'suits-2"', 'suits-1"', /duplicate question id/],
  [QUESTIONS_PATH, '"Turn back"', '"A logbook entry"', /distinct options/],
  [QUESTIONS_PATH, '202, Chidi passes waypoint 2', '201, Bello passes waypoint 1', /Near-dup/],
  [SETS_PATH, '[2]', '[4]', /Gap marker mismatch/],
  [SETS_PATH, 'out to sea', 'out to [1]', /Gap marker mismatch/],
  [SETS_PATH, '"property-tear"', '"property-storm"', /distinct set ids/],
  [SETS_PATH, '"balloon-leases"', '"kite-leases"', /note-property-kite-leases/],
])('the build rejects %s with "%s" replaced by "%s"', (file, text, replacement, expectedError) => {
  const inputs = writeFixtureInputs(createTemporaryDirectory());
  const filePath = path.join(inputs.contentDirectory, file);
  writeFileSync(filePath, readFileSync(filePath, 'utf8').replace(text, replacement));
  expect(() => buildLibrary({ ...inputs, outputDirectory: createTemporaryDirectory() })).toThrow(
    expectedError,
  );
});
