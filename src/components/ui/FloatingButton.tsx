import { useIsShortWindow } from '@/hooks/useIsShortWindow';
import { createThemedStyles, radius, sizes, spacing } from '@/theme';

import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = sizes.button + 2 * spacing.xxl;

type Props = { label: string; icon: IconName; onPress: () => void };

/** In a short window it shows only its icon, so that it covers less of the content. */
export function FloatingButton({ label, icon, onPress }: Props) {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  if (isShortWindow) {
    return (
      <Touchable aria-label={label} onPress={onPress} style={[styles.floating, styles.iconOnly]}>
        <Icon name={icon} size={26} color="onPrimary" />
      </Touchable>
    );
  }
  return (
    <Button label={label} icon={icon} onPress={onPress} style={[styles.floating, styles.labeled]} />
  );
}

const useStyles = createThemedStyles((colors) => ({
  floating: {
    position: 'absolute',
    right: sizes.screenMargin,
    bottom: spacing.lg,
    boxShadow: `0 6px 16px ${colors.shadow}`,
  },
  labeled: { paddingHorizontal: spacing.xl },
  iconOnly: {
    width: sizes.button,
    height: sizes.button,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.lg,
    backgroundColor: colors.primary,
  },
}));
