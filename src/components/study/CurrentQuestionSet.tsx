import { type Attempt, isRevealed } from '@/lib/study/attempt';
import { findQuestionSetRange } from '@/lib/study/questionSets';

import { QuestionSetCard } from './QuestionSetCard';

type Props = {
  attempt: Attempt;
  collapsedSetId: string | null;
  onCollapsedSetChange: (setId: string | null) => void;
};

/** The set of the attempt's current question. It can be collapsed after its first question. */
export function CurrentQuestionSet({ attempt, collapsedSetId, onCollapsedSetChange }: Props) {
  const { items, currentIndex } = attempt;
  const item = items[currentIndex];
  const questionSet = item?.question.questionSet;
  if (!item || !questionSet) return null;

  const { options, correctIndex } = item.question;
  const range = findQuestionSetRange(
    items.map((other) => other.question),
    currentIndex,
  );
  const isCollapsible = currentIndex > range.firstIndex;
  const isCollapsed = isCollapsible && questionSet.id === collapsedSetId;

  return (
    <QuestionSetCard
      questionSet={questionSet}
      range={range}
      gapAnswer={isRevealed(attempt, item) ? options[correctIndex] : undefined}
      isCollapsed={isCollapsed}
      onToggle={
        isCollapsible ? () => onCollapsedSetChange(isCollapsed ? null : questionSet.id) : undefined
      }
    />
  );
}
