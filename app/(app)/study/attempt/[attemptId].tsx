import { useLocalSearchParams } from 'expo-router';

import { Quiz } from '@/components/study/Quiz';
import { navigateBack } from '@/components/ui/BackButton';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useStoredAttempt } from '@/hooks/study/useStudyQueries';

export default function AttemptRoute() {
  const { attemptId } = useLocalSearchParams<{ attemptId: string }>();
  const query = useStoredAttempt(attemptId);

  if (query.data) return <Quiz key={attemptId} storedAttempt={query.data} />;
  return (
    <ScreenFrame>
      <StackHeader title="Questions" />
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="help-outline"
            title="Attempt not found"
            message="It may have been deleted."
            action={{ label: 'Go back', onPress: navigateBack }}
          />
        )}
      </QueryView>
    </ScreenFrame>
  );
}
