import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { createThemedStyles, radius, spacing } from '@/theme';

type Props = { number: number };

export function CitationNumber({ number }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.circle}>
      <Typography variant="captionStrong" color="primary">
        {number}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    minWidth: 26,
    minHeight: 26,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
}));
