import { router, useLocalSearchParams } from 'expo-router';

import { TaxonomyList } from '@/components/cases/TaxonomyList';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useTopicsQuery } from '@/hooks/cases/useCaseQueries';
import { buildTopicHref } from '@/lib/cases/caseRoutes';

export default function SubjectRoute() {
  const { subjectId } = useLocalSearchParams<{ subjectId: string }>();
  const query = useTopicsQuery(subjectId);
  return (
    <ScreenFrame>
      <StackHeader
        title={query.data?.[0]?.subjectTitle ?? 'Principles'}
        subtitle="Choose a topic"
      />
      <QueryView query={query}>
        {(topics) => (
          <TaxonomyList
            entries={topics}
            onOpen={(topicId) => router.push(buildTopicHref(topicId))}
          />
        )}
      </QueryView>
    </ScreenFrame>
  );
}
