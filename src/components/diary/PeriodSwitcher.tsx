import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Typography } from '@/components/ui/Typography';

type Props = { title: string; unit: 'month' | 'week'; onStep: (direction: -1 | 1) => void };

export function PeriodSwitcher({ title, unit, onStep }: Props) {
  return (
    <View style={styles.row}>
      <Typography variant="groupTitle" role="heading" aria-live="polite" style={styles.title}>
        {title}
      </Typography>
      <IconButton icon="chevron-back" label={`Previous ${unit}`} onPress={() => onStep(-1)} />
      <IconButton icon="chevron-forward" label={`Next ${unit}`} onPress={() => onStep(1)} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
});
