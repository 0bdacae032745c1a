import type { Question, SubjectId } from '@contracts/questions';
import { ROOM_QUESTION_COUNT } from '@contracts/rooms';

import { UserFacingError } from '@/lib/errors/UserFacingError';
import type { StudyDatabases } from '@/lib/study/attempt';
import { drawQuestions } from '@/lib/study/drawQuestions';

const CANDIDATE_COUNT = 3 * ROOM_QUESTION_COUNT;

function countCharacters({ stem, options }: Question): number {
  return stem.length + options.join('').length;
}

/** Keeps the shortest standalone questions of a draw, because a round is too short for more text. */
export async function drawRoomQuestions(
  databases: StudyDatabases,
  subject: SubjectId,
): Promise<Question[]> {
  const candidates = await drawQuestions(databases, {
    subject,
    questionCount: CANDIDATE_COUNT,
    isStandaloneOnly: true,
  });
  if (candidates.length < ROOM_QUESTION_COUNT) {
    throw new UserFacingError(
      `Too few questions: subject=${subject}, questionCount=${candidates.length}`,
      `This subject has fewer than ${ROOM_QUESTION_COUNT} questions. Choose another.`,
    );
  }
  return candidates
    .sort((first, second) => countCharacters(first) - countCharacters(second))
    .slice(0, ROOM_QUESTION_COUNT);
}
