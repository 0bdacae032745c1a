import { router } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Typography } from '@/components/ui/Typography';
import { LIBRARY_CATEGORIES } from '@/constants/libraryCategories';
import { spacing } from '@/theme';

/** The narrowest screen, at normal text size, on which three labels fit side by side. */
const THREE_COLUMN_WIDTH = 350;

export function LibraryTiles() {
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale >= THREE_COLUMN_WIDTH ? '30%' : '45%';
  return (
    <View style={styles.grid}>
      {LIBRARY_CATEGORIES.map(({ value, label, icon }) => (
        <Card
          key={value}
          onPress={() => router.navigate({ pathname: '/library', params: { category: value } })}
          style={[styles.tile, { flexBasis }]}
        >
          <Icon name={icon} size={24} color="primary" />
          <Typography variant="bodyStrong" scale={0.95}>
            {label}
          </Typography>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: { flexGrow: 1, padding: spacing.md, paddingRight: spacing.xs },
});
