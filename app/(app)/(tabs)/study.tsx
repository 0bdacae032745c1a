import { router } from 'expo-router';

import { StudyOverview } from '@/components/study/StudyOverview';
import { Pill } from '@/components/ui/Pill';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { TabHeader } from '@/components/ui/TabHeader';
import { useStudyOverview } from '@/hooks/study/useStudyQueries';

export default function StudyRoute() {
  const query = useStudyOverview();
  return (
    <ScreenFrame hasBottomBar>
      <TabHeader title="Study">
        <Pill
          label="Stats"
          icon="stats-chart-outline"
          onPress={() => router.push('/study/stats')}
        />
      </TabHeader>
      <QueryView query={query}>{(overview) => <StudyOverview {...overview} />}</QueryView>
    </ScreenFrame>
  );
}
