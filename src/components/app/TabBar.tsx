import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { Typography } from '@/components/ui/Typography';
import { TABS } from '@/constants/tabs';
import { createThemedStyles, radius, spacing } from '@/theme';

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const styles = useStyles();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View style={styles.backdrop}>
      <View
        role="tablist"
        style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.sm) }]}
      >
        {TABS.map(({ name, label, icon }) => {
          const isSelected = name === selectedName;
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}
            >
              <View style={[styles.iconPill, isSelected && styles.selectedIconPill]}>
                <Icon name={icon} size={21} color={isSelected ? 'onPrimary' : 'textSecondary'} />
              </View>
              <Typography
                variant="small"
                color={isSelected ? 'primary' : 'textSecondary'}
                maxFontSizeMultiplier={1.3}
              >
                {label}
              </Typography>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  backdrop: { backgroundColor: colors.background },
  bar: {
    flexDirection: 'row',
    paddingTop: 10,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: spacing.xs },
  iconPill: {
    width: 48,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.pill,
  },
  selectedIconPill: { backgroundColor: colors.primary },
}));
