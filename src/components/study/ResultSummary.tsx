import { SUBJECTS } from '@contracts/questions';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { Typography } from '@/components/ui/Typography';
import { useQuizStart } from '@/hooks/study/useAttemptMutations';
import { formatCount } from '@/lib/format/numbers';
import {
  type Attempt,
  calculateScore,
  calculateSubjectScores,
  countUnanswered,
  isExpired,
  isTimed,
} from '@/lib/study/attempt';
import { formatDuration } from '@/lib/study/formatDuration';
import { spacing } from '@/theme';

import { ScoreRing } from './ScoreRing';
import { ScoreRow } from './ScoreRow';

type Props = { attempt: Attempt };

export function ResultSummary({ attempt }: Props) {
  const { startQuiz, isStarting } = useQuizStart('replace');
  const { items, startedAt } = attempt;
  const finishedAt = attempt.finishedAt ?? startedAt;
  const score = calculateScore(items);
  const subjectScores = calculateSubjectScores(items);
  const wrongCount = score.questionCount - score.correctCount;
  const unansweredCount = countUnanswered(items);
  const notices = [
    isExpired(attempt, finishedAt) && 'Time ran out.',
    unansweredCount > 0 && `${formatCount(unansweredCount, 'unanswered question')} marked wrong.`,
  ].filter(Boolean);

  return (
    <View style={styles.summary}>
      <Card style={styles.card}>
        <ScoreRing score={score} />
        <View style={styles.texts}>
          <Typography variant="title" scale={1.3} role="heading" maxFontSizeMultiplier={1.2}>
            {score.correctCount} out of {score.questionCount}
          </Typography>
          <Typography color="textSecondary">{attempt.title}</Typography>
          {isTimed(attempt) && (
            <Typography variant="caption" color="textSecondary">
              Time taken {formatDuration(finishedAt - startedAt)}
            </Typography>
          )}
        </View>
      </Card>
      {notices.length > 0 && <Notice message={notices.join(' ')} />}
      {wrongCount > 0 && (
        <Button
          icon="refresh"
          label="Retry wrong ones"
          isBusy={isStarting}
          onPress={() => startQuiz({ type: 'retry', attempt })}
        />
      )}
      {subjectScores.length > 1 && (
        <View>
          <GroupTitle title="By course" />
          {subjectScores.map((subjectScore, index) => (
            <ScoreRow
              key={subjectScore.subject}
              title={SUBJECTS[subjectScore.subject].title}
              score={subjectScore}
              {...getRowEdges(index, subjectScores.length)}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: spacing.md },
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    alignItems: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
  texts: { flexGrow: 1, flexBasis: 150, gap: 2 },
});
