import { StyleSheet, View } from 'react-native';

import { ListRow, type RowEdges } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { calculatePercentage, type Score } from '@/lib/study/attempt';
import { spacing } from '@/theme';

import { getScoreTone } from './scoreTone';

type Props = RowEdges & { title: string; score: Score; context?: string; onPress?: () => void };

export function ScoreRow({ title, score, context, onPress, ...edges }: Props) {
  const percentage = calculatePercentage(score);
  const counts = `${score.correctCount} of ${score.questionCount} correct`;
  return (
    <ListRow
      {...edges}
      title={title}
      subtitle={[`${percentage}%`, counts, context].filter(Boolean).join(' · ')}
      hasChevron={onPress !== undefined}
      onPress={onPress}
    >
      <View aria-hidden style={styles.bar}>
        <ProgressBar label={title} ratio={percentage / 100} tone={getScoreTone(score)} />
      </View>
    </ListRow>
  );
}

const styles = StyleSheet.create({
  bar: { paddingVertical: spacing.xs },
});
