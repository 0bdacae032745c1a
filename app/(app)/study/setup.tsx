import { subjectIdSchema } from '@contracts/questions';
import { useLocalSearchParams } from 'expo-router';

import { PracticeSetupForm } from '@/components/study/PracticeSetupForm';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useTopics } from '@/hooks/study/useStudyQueries';

export default function PracticeSetupRoute() {
  const subject = subjectIdSchema.catch('civil').parse(useLocalSearchParams().subject);
  const query = useTopics();
  return (
    <ScreenFrame>
      <StackHeader title="Practice setup" />
      <QueryView query={query}>
        {(topics) => <PracticeSetupForm topics={topics} initialSubject={subject} />}
      </QueryView>
    </ScreenFrame>
  );
}
