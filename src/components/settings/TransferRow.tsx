import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { spacing } from '@/theme';

type Props = {
  icon: IconName;
  title: string;
  subtitle: string;
  /** Replaces the subtitle while the transfer runs. */
  progress: { label: string; ratio: number } | null;
  isFirst?: boolean;
  onPress?: () => void;
};

export function TransferRow({ subtitle, progress, ...rowProps }: Props) {
  return (
    <ListRow {...rowProps} subtitle={progress?.label ?? subtitle}>
      {progress && (
        <View style={styles.progress}>
          <ProgressBar label={rowProps.title} ratio={progress.ratio} />
        </View>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  progress: { paddingVertical: spacing.xs },
});
