import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Touchable } from './Touchable';
import { Typography } from './Typography';

type Props = {
  title: string;
  action?: { label: string; accessibilityLabel?: string; onPress: () => void };
};

export function GroupTitle({ title, action }: Props) {
  return (
    <View style={styles.row}>
      <Typography variant="groupTitle" role="heading" style={styles.title}>
        {title}
      </Typography>
      {action && (
        <Touchable
          aria-label={action.accessibilityLabel}
          onPress={action.onPress}
          style={styles.action}
        >
          <Typography variant="captionStrong" color="primary">
            {action.label}
          </Typography>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  title: { flex: 1, paddingVertical: spacing.sm },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
});
