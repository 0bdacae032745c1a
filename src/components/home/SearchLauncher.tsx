import { router } from 'expo-router';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

export function SearchLauncher() {
  const styles = useStyles();
  return (
    <Touchable onPress={() => router.push('/search')} style={styles.bar}>
      <Icon name="search-outline" size={20} color="textSecondary" />
      <Typography
        color="textSecondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.3}
        style={styles.prompt}
      >
        Search, or type “s.36 CFRN”
      </Typography>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    minHeight: sizes.input,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderRadius: radius.md,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  prompt: { flex: 1 },
}));
