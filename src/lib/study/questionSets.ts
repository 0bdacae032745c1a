import { GAP_MARKER_PATTERN, type Question } from '@contracts/questions';

export type IndexRange = { firstIndex: number; lastIndex: number };

export type PassageSegment = { text: string; gapNumber: number | null };

export function isSameQuestionSet(first: Question | undefined, second: Question): boolean {
  return second.questionSet !== undefined && first?.questionSet?.id === second.questionSet.id;
}

/** Moves the questions of each set to the position of the first one, in their authored order. */
export function groupQuestionSets(questions: Question[]): Question[] {
  const groupsById = new Map<string, Question[]>();
  for (const question of questions) {
    const groupId = question.questionSet?.id ?? question.id;
    groupsById.set(groupId, [...(groupsById.get(groupId) ?? []), question]);
  }
  const getQuestionNumber = ({ questionSet }: Question) => questionSet?.questionNumber ?? 0;
  return [...groupsById.values()].flatMap((group) =>
    group.sort((first, second) => getQuestionNumber(first) - getQuestionNumber(second)),
  );
}

/** Returns the consecutive questions that share the set of `questions[index]`, including itself. */
export function findQuestionSetRange(questions: Question[], index: number): IndexRange {
  const question = questions[index];
  let firstIndex = index;
  let lastIndex = index;
  while (question && isSameQuestionSet(questions[firstIndex - 1], question)) firstIndex -= 1;
  while (question && isSameQuestionSet(questions[lastIndex + 1], question)) lastIndex += 1;
  return { firstIndex, lastIndex };
}

/** Splits `paragraph` into plain text, whose `gapNumber` is null, and gap markers. */
export function splitPassageParagraph(paragraph: string): PassageSegment[] {
  // Splitting on a capturing pattern alternates text and gap numbers.
  return paragraph
    .split(GAP_MARKER_PATTERN)
    .map((text, index) =>
      index % 2 === 0 ? { text, gapNumber: null } : { text: '', gapNumber: Number(text) },
    );
}
