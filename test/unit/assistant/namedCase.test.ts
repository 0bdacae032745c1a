import path from 'node:path';

import { answerQuestion } from '@/lib/assistant/answerQuestion';
import { findNamedCase } from '@/lib/assistant/namedCase';

import { openNodeDatabase } from '../../../pipeline/sqlite/openNodeDatabase';
import { getFixtureLibraryDirectory } from '../../support/fixtureLibrary';

const library = openNodeDatabase(path.join(getFixtureLibraryDirectory(), 'library.db'));
afterAll(() => library.close());

const getAnswer = (question) => answerQuestion(library, question, null);
const listDocumentIds = ({ passages }) => [...new Set(passages.map(({ document }) => document.id))];

test.each([
  'Hare v Attorney-General of Cloud State',
  'What did the Supreme Court decide in Hare v. A.-G. Cloud State?',
  'what does hare vs attorney general of cloud state say',
  'Summarise the case of Hare v Attorney-General of Cloud State (2022)',
])('answers %j from that case alone', async (question) => {
  expect(listDocumentIds(await getAnswer(question))).toEqual([
    'hare-v-attorney-general-of-cloud-state-2022',
  ]);
});

test('reports a case that the library lacks, and quotes nothing', async () => {
  expect(await getAnswer('What was held in Tortoise v Badger?')).toEqual({
    passages: [],
    notices: ['That case is not in this library.'],
  });
});

test('reports a case that shares no party with a held case', async () => {
  expect((await getAnswer('What was held in Otter v Badger?')).notices).toEqual([
    'That case is not in this library.',
  ]);
});

test('does not answer a point about a missing case from a different case', async () => {
  const { body } = await library.getFirst('SELECT body FROM sections WHERE id = ?', [
    'tortoise-v-united-zeppelin-carriers-ltd-2012/p-1',
  ]);

  const { passages } = await getAnswer(`What does Hare v Badger say about this: ${body}`);

  expect(passages.filter(({ document }) => document.type === 'case')).toEqual([]);
});

test('reports the reversal of a named case, and quotes nothing', async () => {
  expect(await getAnswer('Is United Zeppelin Carriers Ltd v Tortoise still good law?')).toEqual({
    passages: [],
    notices: [expect.stringContaining('(2009): Reversed on appeal.')],
  });
});

test.each(['Explain void v voidable', 'federal court vs state court'])(
  'does not read the comparison %j as a case',
  async (question) => {
    expect(await findNamedCase(library, question)).toBeNull();
  },
);
