import { useWindowDimensions, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';
import { createThemedStyles, radius, spacing } from '@/theme';

/** In points at the default text size. Below it, a labelled pill does not fit beside the modes. */
const MINIMUM_LABELLED_WIDTH = 360;

type Props = { filterCount: number; onPress: () => void };

export function FilterButton({ filterCount, onPress }: Props) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const isActive = filterCount > 0;
  const label = isActive ? `Filters · ${filterCount}` : 'Filters';

  if (width / fontScale >= MINIMUM_LABELLED_WIDTH) {
    return <Pill label={label} icon="options-outline" isSelected={isActive} onPress={onPress} />;
  }
  return (
    <View style={[styles.button, isActive && styles.activeButton]}>
      <IconButton
        icon="options-outline"
        label={label}
        color={isActive ? 'primary' : 'textSecondary'}
        onPress={onPress}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  // The icon's own padding lines it up with the screen margin.
  button: { marginRight: -spacing.sm },
  activeButton: { borderRadius: radius.pill, backgroundColor: colors.primaryContainer },
}));
