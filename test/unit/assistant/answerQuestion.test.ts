import path from 'node:path';

import fc from 'fast-check';

import { answerQuestion, MAXIMUM_QUESTION_LENGTH } from '@/lib/assistant/answerQuestion';
import { formatExtract } from '@/lib/assistant/describePassage';
import { groupDuplicates } from '@/lib/assistant/groupDuplicates';
import { suggestSearchTerms } from '@/lib/assistant/suggestSearchTerms';

import { runAssistantQuery } from '../../../pipeline/assistant/runAssistantQuery';
import { openNodeDatabase } from '../../../pipeline/sqlite/openNodeDatabase';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';

const library = openNodeDatabase(path.join(getFixtureLibraryDirectory(), 'library.db'));
afterAll(() => library.close());

const getAnswer = (question, homeState = null) => answerQuestion(library, question, homeState);
const listSectionIds = async (question, homeState = null) =>
  (await getAnswer(question, homeState)).passages.map(({ section }) => section.id);

test.each([
  ['a guide keyword', 'Can I launch a paper bird?', 'kite-flying-act-2020/s-1'],
  ['a thesaurus phrase', 'What length may my ball of wool be?', 'kite-flying-act-2020/s-2'],
  ['another word form', 'complaining passengers', 'airship-passengers-act-2001/s-2'],
  ['a misspelt word', 'lenght of strinng of a kite', 'kite-flying-act-2020/s-2'],
  ['a State', 'Time for service of a claim in Lagos', 'lagos-lantern-court-2019/o-5-r-2'],
  ['a typed reference', 'What does section 2A of the APA say?', 'airship-passengers-act-2001/s-2a'],
])('finds the provision from %s', async (_, question, expectedSectionId) => {
  expect((await listSectionIds(question))[0]).toBe(expectedSectionId);
});

test('ranks current law above the repealed law that it replaced', async () => {
  expect((await listSectionIds('Length of string of a kite'))[0]).toBe('kite-flying-act-2020/s-2');
});

test('quotes the provision and never its guide', async () => {
  const [passage] = (await getAnswer('Do I need a kite permit?')).passages;

  expect(formatExtract(passage.extract)).toBe(
    '(1) Any person may fly a kite without a licence.\n(2) Subsection (1) does not apply within sight of an airship.',
  );
});

test('never quotes a reversed case, even for its own words', async () => {
  const caseId = 'united-zeppelin-carriers-ltd-v-tortoise-2009';
  const { body } = await library.getFirst('SELECT body FROM sections WHERE id = ?', [
    `${caseId}/p-1`,
  ]);

  expect((await listSectionIds(body)).filter((id) => id.startsWith(caseId))).toEqual([]);
});

test.each(['How do I bake plantain bread?', '', '?!', 'what is the'])(
  'declines %j',
  async (question) => {
    expect(await listSectionIds(question)).toEqual([]);
  },
);

test.each([
  ['Can I fly a kite in Atlantis?', /Nigerian law only/],
  ['What does section 99 of the APA say?', /Section 99 not found/],
  ['kite '.repeat(MAXIMUM_QUESTION_LENGTH), /at most 500 characters/],
])('declines with the cause (row %#)', async (question, expectedNotice) => {
  expect(await getAnswer(question)).toEqual({
    passages: [],
    notices: [expect.stringMatching(expectedNotice)],
  });
});

test('reports a named instrument whose text is absent', async () => {
  const { notices } = await getAnswer('Does the Moonlight Markets Act allow kites?');

  expect(notices).toEqual(['We don’t hold the text of the Moonlight Markets Act.']);
});

test('reports a subject whose governing law is absent', async () => {
  expect((await getAnswer('May I fly a paper lantern?')).notices).toEqual([
    'We don’t hold the lantern laws.',
  ]);
});

test('a case named in the question supplies the passages', async () => {
  const [sectionId] = await listSectionIds('What was decided in Fox v The State?');

  expect(sectionId).toMatch(/^fox-v-the-state-2023\//);
});

test('warns when the best match is the law of another State', async () => {
  expect(
    (await getAnswer('Form of claim in the Lagos Lantern Court Rules', 'Kano')).notices,
  ).toEqual(['The best match is Lagos State law. Kano State law may differ.']);
});

test('groups passages that have the same words', async () => {
  const [passage] = (await getAnswer('s 2 Kite Flying Act 2020')).passages;
  const [other] = (await getAnswer('s 2 Kite Flying Act 1990')).passages;

  const groups = groupDuplicates([passage, { ...other, number: 2 }, { ...passage, number: 3 }]);

  expect(groups.map((group) => group.map(({ number }) => number))).toEqual([[1, 3], [2]]);
});

test('suggests only search terms that have results', async () => {
  expect(await suggestSearchTerms(library, 'Is plantain tasty in a thunderstorm?')).toEqual([
    'thunderstorm',
    'fundamental rights',
    'fair hearing',
  ]);
});

test('content:query lists the cited passages', async () => {
  const { results } = await runAssistantQuery(library, 'Length of string of a kite', {
    homeState: null,
  });

  expect(results[0]).toEqual({
    type: 'act',
    documentTitle: 'Kite Flying Act',
    year: 2020,
    status: 'unverified',
    sectionNumber: '2',
    heading: 'Length of string',
    text: 'The string of a kite shall not exceed two hundred metres.',
  });
});

test('any text gives at most 5 passages with scores from 0.3 to 1', async () => {
  const word = fc.oneof(fc.string(), fc.constantFrom('kite', 'passenger', 'claim', '"', 's.1'));
  await fc.assert(
    fc.asyncProperty(fc.array(word, { maxLength: 5 }), async (words) => {
      const { passages } = await getAnswer(words.join(' '));
      return passages.length <= 5 && passages.every(({ score }) => score >= 0.3 && score <= 1);
    }),
    { seed: 1, numRuns: 100 },
  );
});
