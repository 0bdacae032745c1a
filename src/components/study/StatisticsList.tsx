import { SUBJECT_IDS, type SubjectId, SUBJECTS } from '@contracts/questions';
import { router } from 'expo-router';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { PillGroup } from '@/components/ui/PillGroup';
import { VirtualList } from '@/components/ui/VirtualList';
import { buildAttemptHref } from '@/hooks/study/useAttemptMutations';
import { buildReaderHref } from '@/lib/library/readerLocation';
import { sumScores } from '@/lib/study/attempt';
import {
  buildSubjectTrends,
  filterAttemptsBySubject,
  type PastAttempt,
  selectWeakestTopics,
  type TopicProgress,
} from '@/lib/study/statistics';
import { spacing } from '@/theme';

import { formatAttemptSubtitle } from './formatAttemptSubtitle';
import { ScoreBadge } from './ScoreBadge';
import { ScoreRow } from './ScoreRow';
import { TrendCard } from './TrendCard';

type Props = { attempts: PastAttempt[]; topicProgress: TopicProgress[] };

export function StatisticsList({ attempts, topicProgress }: Props) {
  const [selectedSubject, setSelectedSubject] = useState<SubjectId | null>(null);
  const subjects = SUBJECT_IDS.filter((id) => filterAttemptsBySubject(attempts, id).length > 0);
  // Deleting a subject's last attempt removes its pill.
  const subject = subjects.find((id) => id === selectedSubject) ?? null;
  const visibleAttempts = subject ? filterAttemptsBySubject(attempts, subject) : attempts;
  const visibleProgress = topicProgress.filter(
    ({ topic }) => subject === null || topic.subject === subject,
  );

  return (
    <>
      <PillGroup
        isScrollable
        label="Subject"
        options={[
          { value: null, label: 'All subjects' },
          ...subjects.map((value) => ({ value, label: SUBJECTS[value].title })),
        ]}
        value={subject}
        onChange={setSelectedSubject}
      />
      <VirtualList
        key={subject}
        data={visibleAttempts}
        keyExtractor={(attempt) => attempt.id}
        ListHeaderComponent={
          <StatisticsSummary attempts={visibleAttempts} topicProgress={visibleProgress} />
        }
        renderItem={({ item: attempt, index }) => {
          const score = sumScores(attempt.scores);
          return (
            <ListRow
              {...getRowEdges(index, visibleAttempts.length)}
              title={attempt.title}
              subtitle={`${formatAttemptSubtitle(attempt)} · ${score.correctCount} of ${score.questionCount}`}
              badge={<ScoreBadge score={score} />}
              hasChevron
              onPress={() => router.push(buildAttemptHref(attempt.id))}
            />
          );
        }}
      />
    </>
  );
}

function StatisticsSummary({ attempts, topicProgress }: Props) {
  const weakestTopics = selectWeakestTopics(topicProgress);
  const trends = buildSubjectTrends(attempts);
  return (
    <View>
      {weakestTopics.length > 0 && <GroupTitle title="Weakest topics" />}
      {weakestTopics.map(({ topic, score }, index) => (
        <ScoreRow
          key={topic.id}
          {...getRowEdges(index, weakestTopics.length)}
          title={topic.title}
          context={SUBJECTS[topic.subject].title}
          score={score}
          onPress={() => router.push(buildReaderHref({ documentId: topic.id }))}
        />
      ))}
      {trends.length > 0 && <GroupTitle title="By subject, weakest first" />}
      <View style={styles.trends}>
        {trends.map((trend) => (
          <TrendCard key={trend.subject} trend={trend} />
        ))}
      </View>
      <GroupTitle title="Past attempts" />
    </View>
  );
}

const styles = StyleSheet.create({
  trends: { gap: spacing.md },
});
