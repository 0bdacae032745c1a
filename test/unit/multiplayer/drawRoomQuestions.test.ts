import { drawRoomQuestions } from '@/lib/multiplayer/drawRoomQuestions';
import type { StudyDatabases } from '@/lib/study/attempt';
import { drawQuestions } from '@/lib/study/drawQuestions';

jest.mock('@/lib/study/drawQuestions');

test('keeps the 10 shortest questions of the draw', async () => {
  const candidates = Array.from({ length: 30 }, (_, index) => ({
    stem: 'x'.repeat(30 - index),
    options: [],
  }));
  (drawQuestions as jest.Mock).mockResolvedValue(candidates);
  const questions = await drawRoomQuestions({} as StudyDatabases, 'civil');
  expect(questions.map(({ stem }) => stem.length)).toEqual([1, 2, 3, 4, 5, 6, 7, 8, 9, 10]);
});
