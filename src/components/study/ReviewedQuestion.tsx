import { useState } from 'react';
import { View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Typography } from '@/components/ui/Typography';
import { isAnswered, isCorrect, type QuizItem } from '@/lib/study/attempt';
import { createThemedStyles, spacing } from '@/theme';

import { AnswerOptions } from './AnswerOptions';
import { Explanation } from './Explanation';
import { QuestionSetCard } from './QuestionSetCard';
import { QuestionStem } from './QuestionStem';

type Props = {
  item: QuizItem;
  questionNumber: number;
  /** True when the previous row shows the same set, which then starts collapsed in this one. */
  isSetRepeated?: boolean;
};

export function ReviewedQuestion({ item, questionNumber, isSetRepeated = false }: Props) {
  const styles = useStyles();
  const { question } = item;
  // The list recycles this component, so the state records which question it belongs to.
  const [expandedQuestionId, setExpandedQuestionId] = useState<string | null>(null);
  const isCollapsed = isSetRepeated && expandedQuestionId !== question.id;
  const toggleSet = () => setExpandedQuestionId(isCollapsed ? question.id : null);
  return (
    <View style={styles.question}>
      <View style={styles.header}>
        <Typography variant="bodyStrong" role="heading" style={styles.title}>
          Question {questionNumber}
        </Typography>
        {item.isFlagged && <Badge label="Flagged" tone="warning" />}
        {isCorrect(item) ? (
          <Badge label="Correct" tone="success" />
        ) : (
          <Badge label={isAnswered(item) ? 'Wrong' : 'Wrong: not answered'} tone="error" />
        )}
      </View>
      {question.questionSet && (
        <QuestionSetCard
          questionSet={question.questionSet}
          gapAnswer={question.options[question.correctIndex]}
          isCollapsed={isCollapsed}
          onToggle={isSetRepeated ? toggleSet : undefined}
        />
      )}
      <QuestionStem stem={question.stem} />
      <AnswerOptions
        options={question.options}
        selectedIndex={item.selectedIndex}
        correctIndex={question.correctIndex}
      />
      <Explanation question={question} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  question: {
    gap: spacing.md,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xxl,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  header: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  title: { flexGrow: 1 },
}));
