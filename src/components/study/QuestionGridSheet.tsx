import { SUBJECTS } from '@contracts/questions';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Sheet, type SheetState } from '@/components/ui/Sheet';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { type Attempt, isAnswered, isCorrect, isTimed, type QuizItem } from '@/lib/study/attempt';
import { radius, spacing, TONE_COLORS, useColors } from '@/theme';

const CELL_STATES = {
  unanswered: { label: 'not answered', tone: 'neutral', icon: 'ellipse-outline' },
  answered: { label: 'answered', tone: 'primary', icon: 'ellipse' },
  correct: { label: 'correct', tone: 'success', icon: 'checkmark' },
  wrong: { label: 'wrong', tone: 'error', icon: 'close' },
} as const;

function getCellState(attempt: Attempt, item: QuizItem) {
  if (!isAnswered(item)) return CELL_STATES.unanswered;
  if (isTimed(attempt)) return CELL_STATES.answered;
  return isCorrect(item) ? CELL_STATES.correct : CELL_STATES.wrong;
}

/** Returns the course's title for the first question of each course in a mock, and otherwise null. */
function getCourseTitle({ mode, items }: Attempt, { question }: QuizItem, index: number) {
  const isFirstOfCourse = question.subject !== items[index - 1]?.question.subject;
  return mode === 'mock' && isFirstOfCourse ? SUBJECTS[question.subject].title : null;
}

type Props = SheetState & {
  attempt: Attempt;
  onSelect: (questionIndex: number) => void;
  onSubmit: () => void;
};

export function QuestionGridSheet({ attempt, onSelect, onSubmit, ...sheetState }: Props) {
  const colors = useColors();
  const { items, currentIndex } = attempt;
  return (
    <Sheet title="All questions" {...sheetState}>
      <View style={styles.summary}>
        <Typography variant="caption" color="textSecondary" style={styles.counts}>
          {items.filter(isAnswered).length} of {items.length} answered{'\n'}
          {items.filter((item) => item.isFlagged).length} flagged
        </Typography>
        <Button
          variant="secondary"
          label={isTimed(attempt) ? 'Submit now' : 'Finish now'}
          onPress={onSubmit}
          style={styles.submitButton}
        />
      </View>
      <View style={styles.grid}>
        {items.map((item, index) => {
          const { label, tone, icon } = getCellState(attempt, item);
          const { foreground, background } = TONE_COLORS[tone];
          const courseTitle = getCourseTitle(attempt, item, index);
          return (
            <Fragment key={index}>
              {courseTitle && (
                <Typography variant="captionStrong" role="heading" style={styles.courseTitle}>
                  {courseTitle}
                </Typography>
              )}
              <View style={styles.slot}>
                <Touchable
                  aria-label={`Question ${index + 1}, ${label}${item.isFlagged ? ', flagged' : ''}`}
                  onPress={() => onSelect(index)}
                  style={[
                    styles.cell,
                    {
                      backgroundColor: colors[background],
                      borderColor: colors[index === currentIndex ? 'text' : background],
                    },
                  ]}
                >
                  <Typography variant="bodyStrong" color={foreground} maxFontSizeMultiplier={1.3}>
                    {index + 1}
                  </Typography>
                  <View style={styles.marks}>
                    <Icon name={icon} size={11} color={foreground} />
                    {item.isFlagged && <Icon name="flag" size={12} color="warning" />}
                  </View>
                </Touchable>
              </View>
            </Fragment>
          );
        })}
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  counts: { flexGrow: 1, flexBasis: 120 },
  submitButton: { paddingHorizontal: spacing.lg },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  courseTitle: { width: '100%', padding: spacing.xs, paddingTop: spacing.sm },
  slot: { width: '20%', padding: spacing.xs },
  cell: { alignItems: 'center', paddingVertical: 6, borderWidth: 2, borderRadius: radius.sm },
  marks: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, height: 14 },
});
