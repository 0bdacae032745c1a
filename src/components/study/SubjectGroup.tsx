import { type SubjectId, SUBJECTS } from '@contracts/questions';
import { router } from 'expo-router';
import { View } from 'react-native';

import { GroupTitle } from '@/components/ui/GroupTitle';
import { Icon, type IconName } from '@/components/ui/Icon';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { formatCount } from '@/lib/format/numbers';
import { sumScores } from '@/lib/study/attempt';
import type { TopicProgress } from '@/lib/study/statistics';
import { countQuestions } from '@/lib/study/topics';
import { createThemedStyles, radius, spacing } from '@/theme';

const SUBJECT_ICONS: Record<SubjectId, IconName> = {
  civil: 'documents-outline',
  criminal: 'finger-print-outline',
  corporate: 'business-outline',
  property: 'key-outline',
  ethics: 'ribbon-outline',
  evidence: 'eye-outline',
  land: 'map-outline',
  equity: 'git-compare-outline',
  tort: 'bandage-outline',
};

type Props = { title: string; subjects: SubjectId[]; topicProgress: TopicProgress[] };

export function SubjectGroup({ title, subjects, topicProgress }: Props) {
  const styles = useStyles();
  return (
    <View>
      <GroupTitle title={title} />
      {subjects.map((subject, index) => {
        const progress = topicProgress.filter(({ topic }) => topic.subject === subject);
        const questionCount = countQuestions(progress.map(({ topic }) => topic));
        const answeredCount = sumScores(progress.map(({ score }) => score)).questionCount;
        const questionSummary =
          answeredCount > 0
            ? `${answeredCount} of ${questionCount} answered`
            : formatCount(questionCount, 'question');
        return (
          <ListRow
            key={subject}
            {...getRowEdges(index, subjects.length)}
            title={SUBJECTS[subject].title}
            subtitle={`${formatCount(progress.length, 'topic')} · ${questionSummary}`}
            leading={
              <View style={styles.icon}>
                <Icon name={SUBJECT_ICONS[subject]} size={20} color="primary" />
              </View>
            }
            hasChevron
            onPress={() =>
              router.push({ pathname: '/study/subject/[subject]', params: { subject } })
            }
          >
            {answeredCount > 0 && (
              <View aria-hidden style={styles.bar}>
                <ProgressBar label="Answered" ratio={answeredCount / questionCount} />
              </View>
            )}
          </ListRow>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  icon: { padding: 10, borderRadius: radius.md, backgroundColor: colors.primaryContainer },
  bar: { paddingVertical: spacing.xs },
}));
