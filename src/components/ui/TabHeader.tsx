import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '@/theme';

import { Typography } from './Typography';

type Props = { title: string; subtitle?: string; children?: ReactNode };

/** A tab's large title, with `children` as its actions. */
export function TabHeader({ title, subtitle, children }: Props) {
  return (
    <View style={styles.header}>
      <View style={styles.titles}>
        <Typography variant="screenTitle" role="heading" maxFontSizeMultiplier={1.3}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textSecondary" maxFontSizeMultiplier={1.1}>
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
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: sizes.screenMargin,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  titles: { flex: 1 },
});
