import { router } from 'expo-router';

import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { useQuizStart } from '@/hooks/study/useAttemptMutations';
import { useTopics } from '@/hooks/study/useStudyQueries';
import { buildReaderHref } from '@/lib/library/readerLocation';

type Props = { noteId: string };

export function TopicTestButton({ noteId, variant }: Props & { variant?: 'secondary' }) {
  const { startQuiz, isStarting } = useQuizStart();
  const topic = useTopics().data?.find(({ id }) => id === noteId);
  if (!topic || topic.questionCount === 0) return null;
  return (
    <Button
      icon="school-outline"
      label="Test me on this topic"
      variant={variant}
      isBusy={isStarting}
      onPress={() => startQuiz({ type: 'topic', topic })}
    />
  );
}

export function NextTopicRow({ noteId }: Props) {
  const topics = useTopics().data ?? [];
  const topicIndex = topics.findIndex(({ id }) => id === noteId);
  const nextTopic = topics[topicIndex + 1];
  if (!nextTopic || nextTopic.subject !== topics[topicIndex]?.subject) return null;
  return (
    <ListRow
      isFirst
      isLast
      hasChevron
      title={`Next topic: ${nextTopic.title}`}
      subtitle={nextTopic.summary}
      onPress={() => router.replace(buildReaderHref({ documentId: nextTopic.id }))}
    />
  );
}
