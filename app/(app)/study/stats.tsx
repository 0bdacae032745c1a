import { router } from 'expo-router';

import { StatisticsList } from '@/components/study/StatisticsList';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useStatistics } from '@/hooks/study/useStudyQueries';

export default function StatisticsRoute() {
  const query = useStatistics();
  return (
    <ScreenFrame>
      <StackHeader title="Stats" />
      <QueryView query={query}>
        {(statistics) =>
          statistics.attempts.length > 0 ? (
            <StatisticsList {...statistics} />
          ) : (
            <EmptyState
              icon="stats-chart-outline"
              title="No attempts yet"
              message="Finish a set of questions to see your trend and your weakest topics."
              action={{ label: 'Set up a practice', onPress: () => router.push('/study/setup') }}
            />
          )
        }
      </QueryView>
    </ScreenFrame>
  );
}
