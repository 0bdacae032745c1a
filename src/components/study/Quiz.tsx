import { ErrorState } from '@/components/ui/ErrorState';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useQuizSession } from '@/hooks/study/useQuizSession';
import type { Attempt } from '@/lib/study/attempt';

import { QuizPlayer } from './QuizPlayer';
import { QuizResult } from './QuizResult';

type Props = { storedAttempt: Attempt };

/** The player and the result share a route, so a deadline never navigates away from another screen. */
export function Quiz({ storedAttempt }: Props) {
  const { session, state } = useQuizSession(storedAttempt);
  const { attempt } = state;

  if (state.status === 'finished') return <QuizResult attempt={attempt} />;
  if (state.status === 'failed') {
    return (
      <ScreenFrame>
        <StackHeader title={attempt.title} />
        <ErrorState
          title="Time is up. Your answers are safe, but couldn’t be marked"
          error={state.error}
          onRetry={session.submitAttempt}
        />
      </ScreenFrame>
    );
  }
  const isSubmitting = state.status === 'submitting';
  return <QuizPlayer session={session} attempt={attempt} isSubmitting={isSubmitting} />;
}
