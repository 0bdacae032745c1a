import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/theme';

import { BackButton } from './BackButton';
import { Typography } from './Typography';

type Props = { title: string; subtitle?: string; onBack?: () => void; children?: ReactNode };

/** A stack screen's back button and title, with `children` as its actions. */
export function StackHeader({ title, subtitle, onBack, children }: Props) {
  return (
    <View style={styles.header}>
      <BackButton onPress={onBack} />
      <View style={styles.titles}>
        <Typography variant="title" role="heading" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography
            variant="caption"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={1.1}
          >
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.xs,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  titles: { flex: 1, paddingRight: spacing.sm },
});
