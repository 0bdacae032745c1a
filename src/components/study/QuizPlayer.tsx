import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenFrame } from '@/components/ui/ScreenFrame';
import { useConfirm } from '@/context/ConfirmContext';
import { formatCount } from '@/lib/format/numbers';
import { type Attempt, countUnanswered, isTimed } from '@/lib/study/attempt';
import type { QuizSession } from '@/lib/study/quizSession';
import { sizes, spacing } from '@/theme';

import { CurrentQuestionSet } from './CurrentQuestionSet';
import { QuestionGridSheet } from './QuestionGridSheet';
import { QuizHeader } from './QuizHeader';
import { QuizQuestion } from './QuizQuestion';

type Props = { session: QuizSession; attempt: Attempt; isSubmitting: boolean };

export function QuizPlayer({ session, attempt, isSubmitting }: Props) {
  const navigation = useNavigation();
  const requestConfirmation = useConfirm();
  const [isGridOpen, setIsGridOpen] = useState(false);
  const [collapsedSetId, setCollapsedSetId] = useState<string | null>(null);
  const { items, currentIndex } = attempt;
  const item = items[currentIndex];
  const submitLabel = isTimed(attempt) ? 'Submit' : 'Finish';

  usePreventRemove(isTimed(attempt), async ({ data }) => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this exam?',
      message: 'The clock keeps running. Your answers are saved, and you can resume from Study.',
      confirmLabel: 'Leave exam',
      cancelLabel: 'Keep going',
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });

  async function requestSubmission() {
    setIsGridOpen(false);
    const unansweredCount = countUnanswered(items);
    const isConfirmed =
      (unansweredCount === 0 && !isTimed(attempt)) ||
      (await requestConfirmation({
        title: `${submitLabel} now?`,
        message:
          unansweredCount > 0
            ? `${formatCount(unansweredCount, 'unanswered question')} will count as wrong.`
            : 'You can’t change your answers afterwards.',
        confirmLabel: `${submitLabel} and see result`,
        cancelLabel: 'Keep going',
      }));
    if (isConfirmed) await session.submitAttempt();
  }

  function selectGridQuestion(questionIndex: number) {
    setIsGridOpen(false);
    void session.showQuestion(questionIndex);
  }

  return (
    <ScreenFrame>
      <QuizHeader attempt={attempt} onOpenGrid={() => setIsGridOpen(true)} />
      {item && (
        <QuizQuestion
          key={currentIndex}
          item={item}
          hasFeedback={!isTimed(attempt)}
          onSelect={session.selectOption}
        >
          <CurrentQuestionSet
            attempt={attempt}
            collapsedSetId={collapsedSetId}
            onCollapsedSetChange={setCollapsedSetId}
          />
        </QuizQuestion>
      )}
      <View style={styles.controls}>
        <IconButton
          icon="arrow-back"
          label="Previous question"
          isDisabled={currentIndex === 0}
          onPress={() => session.showQuestion(currentIndex - 1)}
        />
        <Button
          variant="secondary"
          icon={item?.isFlagged ? 'flag' : 'flag-outline'}
          label={item?.isFlagged ? 'Unflag' : 'Flag'}
          onPress={session.toggleFlag}
          style={styles.flagButton}
        />
        <Button
          style={styles.mainButton}
          isBusy={isSubmitting}
          {...(currentIndex === items.length - 1
            ? { label: submitLabel, onPress: requestSubmission }
            : { label: 'Next', onPress: () => session.showQuestion(currentIndex + 1) })}
        />
      </View>
      <QuestionGridSheet
        attempt={attempt}
        isOpen={isGridOpen}
        onClose={() => setIsGridOpen(false)}
        onSelect={selectGridQuestion}
        onSubmit={requestSubmission}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: sizes.screenMargin,
    paddingVertical: spacing.sm,
  },
  flagButton: { paddingHorizontal: spacing.lg },
  mainButton: { flexGrow: 1 },
});
