import { router } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow, type RowEdges } from '@/components/ui/ListRow';
import { buildAttemptHref, useAttemptDeletion } from '@/hooks/study/useAttemptMutations';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { isExpired, isTimed, QUIZ_MODES } from '@/lib/study/attempt';
import type { UnfinishedAttempt } from '@/lib/study/attemptStore';
import { formatDuration } from '@/lib/study/formatDuration';

const COUNTDOWN_INTERVAL_MS = 1000;

type Props = RowEdges & { attempt: UnfinishedAttempt };

export function UnfinishedAttemptRow({ attempt, ...edges }: Props) {
  const requestDeletion = useAttemptDeletion();
  const nowEpochMs = useCurrentTime(isTimed(attempt) ? COUNTDOWN_INTERVAL_MS : undefined);
  const { id, title, mode, deadlineAt, answeredCount, questionCount } = attempt;
  const hasExpired = isExpired(attempt, nowEpochMs);
  const details = [
    QUIZ_MODES[mode].label,
    `${answeredCount} of ${questionCount} answered`,
    deadlineAt && (hasExpired ? 'Time is up' : `${formatDuration(deadlineAt - nowEpochMs)} left`),
  ];
  return (
    <ListRow
      {...edges}
      icon={hasExpired ? 'timer-outline' : 'play-circle-outline'}
      title={`${hasExpired ? 'See result' : 'Resume'}: ${title}`}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => router.push(buildAttemptHref(id))}
      trailing={
        <IconButton
          icon="trash-outline"
          label={`Delete attempt: ${title}`}
          size={20}
          color="textSecondary"
          onPress={() => requestDeletion(id)}
        />
      }
    />
  );
}
