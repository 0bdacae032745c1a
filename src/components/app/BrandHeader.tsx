import { Image, StyleSheet, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { radius, spacing } from '@/theme';

export function BrandHeader() {
  return (
    <View style={styles.header}>
      <Image source={require('../../../assets/images/icon.png')} aria-hidden style={styles.icon} />
      <Typography variant="screenTitle" role="heading" scale={1.3} maxFontSizeMultiplier={1.3}>
        Coram
      </Typography>
      <Typography color="textSecondary">Nigerian law, offline</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', paddingVertical: spacing.xl },
  icon: { width: 76, height: 76, marginBottom: spacing.lg, borderRadius: radius.xl },
});
