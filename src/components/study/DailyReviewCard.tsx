import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Typography } from '@/components/ui/Typography';
import { formatCount } from '@/lib/format/numbers';
import { formatWallClockDate, getNigerianDate } from '@/lib/format/wallClock';
import type { ReviewQueue } from '@/lib/study/reviewSchedule';
import { MAXIMUM_REVIEW_QUESTION_COUNT } from '@/lib/study/startAttempt';
import { createThemedStyles, radius, spacing } from '@/theme';

function describeQueue({ dueQuestionIds: { length: dueCount }, nextDueAt }: ReviewQueue) {
  if (dueCount > 0) {
    return {
      title: `${formatCount(dueCount, 'question')} due today`,
      message:
        dueCount > MAXIMUM_REVIEW_QUESTION_COUNT
          ? `Take them ${MAXIMUM_REVIEW_QUESTION_COUNT} at a time, the longest overdue first.`
          : 'You missed these before. Each one you get right comes back later.',
    };
  }
  return {
    title: 'Nothing due today',
    message:
      nextDueAt === null
        ? 'Questions you get wrong come back here before you forget them.'
        : `Your next review is on ${formatWallClockDate(getNigerianDate(nextDueAt))}.`,
  };
}

type Props = { queue: ReviewQueue; isResumable: boolean; onStart: () => void };

export function DailyReviewCard({ queue, isResumable, onStart }: Props) {
  const styles = useStyles();
  const { title, message } = describeQueue(queue);
  return (
    <View style={styles.card}>
      <Typography variant="overline" color="digestAccent" role="heading">
        Daily review
      </Typography>
      <Typography variant="lawHeading" color="onDigest">
        {title}
      </Typography>
      <Typography variant="caption" color="onDigestSecondary">
        {message}
      </Typography>
      {queue.dueQuestionIds.length > 0 && (
        <Button
          variant="secondary"
          label={isResumable ? 'Resume review' : 'Start review'}
          onPress={onStart}
          style={styles.button}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.digestBackground,
  },
  button: { marginTop: spacing.sm },
}));
