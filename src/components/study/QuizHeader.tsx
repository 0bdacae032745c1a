import { StyleSheet, View } from 'react-native';

import { navigateBack } from '@/components/ui/BackButton';
import { IconButton } from '@/components/ui/IconButton';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Typography } from '@/components/ui/Typography';
import { type Attempt, isAnswered } from '@/lib/study/attempt';
import { sizes, spacing } from '@/theme';

import { Countdown } from './Countdown';

type Props = { attempt: Attempt; onOpenGrid: () => void };

export function QuizHeader({ attempt: { items, currentIndex, deadlineAt }, onOpenGrid }: Props) {
  return (
    <View>
      <View style={styles.row}>
        <IconButton icon="close" label="Leave" onPress={navigateBack} />
        <Typography
          variant="bodyStrong"
          role="heading"
          aria-live="polite"
          maxFontSizeMultiplier={deadlineAt === null ? 1.3 : 1.1}
          style={[styles.title, deadlineAt === null && styles.centeredTitle]}
        >
          Question {currentIndex + 1} of {items.length}
        </Typography>
        {deadlineAt !== null && <Countdown deadlineAt={deadlineAt} />}
        <IconButton icon="grid-outline" label="All questions" size={22} onPress={onOpenGrid} />
      </View>
      <View style={styles.progress}>
        <ProgressBar label="Answered" ratio={items.filter(isAnswered).length / items.length} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', padding: spacing.xs },
  title: { flex: 1 },
  centeredTitle: { textAlign: 'center' },
  progress: { paddingHorizontal: sizes.screenMargin, paddingBottom: spacing.sm },
});
