import { createThemedStyles, sizes, spacing } from '@/theme';

import { Button } from './Button';
import type { IconName } from './Icon';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.button + 2 * spacing.xxl;

type Props = { label: string; icon: IconName; onPress: () => void };

export function FloatingButton(props: Props) {
  const styles = useStyles();
  return <Button {...props} style={styles.button} />;
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    position: 'absolute',
    right: sizes.screenMargin,
    bottom: spacing.lg,
    paddingHorizontal: spacing.xl,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
}));
