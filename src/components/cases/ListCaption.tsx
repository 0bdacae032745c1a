import { StyleSheet } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { spacing } from '@/theme';

type Props = { text: string };

export function ListCaption({ text }: Props) {
  return (
    <Typography variant="caption" color="textSecondary" style={styles.caption}>
      {text}
    </Typography>
  );
}

const styles = StyleSheet.create({ caption: { paddingBottom: spacing.sm } });
