import { useLocalSearchParams } from 'expo-router';

import { PrincipleList } from '@/components/cases/PrincipleList';
import { QueryView } from '@/components/ui/QueryView';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { StackHeader } from '@/components/ui/StackHeader';
import { useTopicPrinciplesQuery } from '@/hooks/cases/useCaseQueries';
import { formatCount } from '@/lib/format/numbers';

export default function TopicRoute() {
  const { subjectId, topicId } = useLocalSearchParams<{ subjectId: string; topicId: string }>();
  const query = useTopicPrinciplesQuery(`${subjectId}/${topicId}`);
  const topic = query.data?.topic;
  return (
    <ScreenFrame>
      <StackHeader
        title={topic?.title ?? 'Principles'}
        subtitle={
          topic
            ? `${topic.subjectTitle} · ${formatCount(topic.principleCount, 'principle')}`
            : undefined
        }
      />
      <QueryView query={query}>
        {({ principles }) => <PrincipleList principles={principles} />}
      </QueryView>
    </ScreenFrame>
  );
}
