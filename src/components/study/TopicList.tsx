import { type SubjectId, SUBJECTS } from '@contracts/questions';
import { router } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { GroupTitle } from '@/components/ui/GroupTitle';
import { QueryView } from '@/components/ui/QueryView';
import { VirtualList } from '@/components/ui/VirtualList';
import { useTopicProgress } from '@/hooks/study/useStudyQueries';
import { groupRows } from '@/lib/library/groupRows';

import { TopicRow } from './TopicRow';

/** With a null `subject`, every subject is listed under its title. */
type Props = { subject: SubjectId | null };

export function TopicList({ subject }: Props) {
  const query = useTopicProgress();
  return (
    <QueryView query={query}>
      {(topicProgress) => {
        const items = topicProgress
          .filter(({ topic }) => subject === null || topic.subject === subject)
          .map((progress) => ({ ...progress, id: progress.topic.id }));
        const rows = groupRows(items, ({ topic }) => SUBJECTS[topic.subject].title);
        return (
          <VirtualList
            key={subject}
            data={rows.filter((row) => subject === null || row.type === 'item')}
            keyExtractor={(row) => row.key}
            getItemType={(row) => row.type}
            renderItem={({ item: row }) =>
              row.type === 'header' ? (
                <GroupTitle title={row.title} />
              ) : (
                <TopicRow {...row.item} isFirst={row.isFirst} isLast={row.isLast} />
              )
            }
            ListEmptyComponent={
              <EmptyState
                icon="school-outline"
                title="No notes here yet"
                message="This edition of the library has no study notes for this subject."
                action={{ label: 'Search the library', onPress: () => router.push('/search') }}
              />
            }
          />
        );
      }}
    </QueryView>
  );
}
