import { BAR_FINALS_COURSES, SUBJECT_IDS, SUBJECTS } from '@contracts/questions';
import { router } from 'expo-router';
import { View } from 'react-native';

import { AdCard } from '@/components/premium/AdCard';
import { getRowEdges, ListRow } from '@/components/ui/ListRow';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Typography } from '@/components/ui/Typography';
import { useConfirm } from '@/context/ConfirmContext';
import { buildAttemptHref, useQuizStart } from '@/hooks/study/useAttemptMutations';
import type { UnfinishedAttempt } from '@/lib/study/attemptStore';
import type { ReviewQueue } from '@/lib/study/reviewSchedule';
import type { TopicProgress } from '@/lib/study/statistics';

import { DailyReviewCard } from './DailyReviewCard';
import { SubjectGroup } from './SubjectGroup';
import { UnfinishedAttemptRow } from './UnfinishedAttemptRow';

const OTHER_SUBJECTS = SUBJECT_IDS.filter((subject) => !SUBJECTS[subject].isBarFinalsCourse);

type Props = {
  unfinishedAttempts: UnfinishedAttempt[];
  reviewQueue: ReviewQueue;
  topicProgress: TopicProgress[];
};

export function StudyOverview({ unfinishedAttempts, reviewQueue, topicProgress }: Props) {
  const requestConfirmation = useConfirm();
  const { startQuiz } = useQuizStart();
  const unfinishedReview = unfinishedAttempts.find(({ mode }) => mode === 'review');

  function openReview() {
    if (unfinishedReview) router.push(buildAttemptHref(unfinishedReview.id));
    else startQuiz({ type: 'review' });
  }

  async function requestMock() {
    const isConfirmed = await requestConfirmation({
      title: 'Start the Bar Finals mock?',
      message:
        '100 questions in 60 minutes, marked at the end. The clock keeps running if you leave.',
      confirmLabel: 'Start mock',
    });
    if (isConfirmed) startQuiz({ type: 'mock' });
  }

  return (
    <ScrollContent>
      {unfinishedAttempts.length > 0 && (
        <View>
          {unfinishedAttempts.map((attempt, index) => (
            <UnfinishedAttemptRow
              key={attempt.id}
              attempt={attempt}
              {...getRowEdges(index, unfinishedAttempts.length)}
            />
          ))}
        </View>
      )}
      <DailyReviewCard queue={reviewQueue} isResumable={!!unfinishedReview} onStart={openReview} />
      <View>
        <ListRow
          isFirst
          hasChevron
          icon="create-outline"
          title="Practice"
          subtitle="One subject, with feedback or timed"
          onPress={() => router.push('/study/setup')}
        />
        <ListRow
          hasChevron
          icon="timer-outline"
          title="Bar Finals mock"
          subtitle="100 questions, five courses, 60 minutes"
          onPress={requestMock}
        />
        <ListRow
          isLast
          hasChevron
          icon="people-outline"
          title="Multiplayer"
          subtitle="Play your study group live"
          onPress={() => router.push('/multiplayer')}
        />
      </View>
      <SubjectGroup
        title="Bar Finals courses"
        subjects={BAR_FINALS_COURSES}
        topicProgress={topicProgress}
      />
      <SubjectGroup
        title="Other subjects"
        subjects={OTHER_SUBJECTS}
        topicProgress={topicProgress}
      />
      <Typography variant="caption" color="textSecondary">
        The notes and questions are model-written. They are not past questions and have no
        connection with the Nigerian Law School. Check them against the law they cite.
      </Typography>
      <AdCard placement="study" />
    </ScrollContent>
  );
}
