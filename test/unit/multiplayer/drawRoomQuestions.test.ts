import { drawRoomQuestions } from '@/lib/multiplayer/drawRoomQuestions';
import { drawQuestions } from '@/lib/study/drawQuestions';

import { openStudyDatabases } from '../study/openStudyDatabases';

const listStemLengths = (questions) => questions.map(({ stem }) => stem.length);

test('keeps the 10 shortest questions of the draw', async () => {
  const databases = await openStudyDatabases();
  const candidates = await drawQuestions(databases, { subject: 'civil', questionCount: 30 });
  const expectedLengths = listStemLengths(candidates)
    .sort((first, second) => first - second)
    .slice(0, 10);
  expect(listStemLengths(await drawRoomQuestions(databases, 'civil'))).toEqual(expectedLengths);
});

test('excludes the questions of a set, although their stems are the shortest', async () => {
  const questions = await drawRoomQuestions(await openStudyDatabases(), 'property');
  expect(questions.filter(({ questionSet }) => questionSet)).toEqual([]);
});
