import { StyleSheet, View } from 'react-native';

import type { LibraryDocument } from '@contracts/library';

import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { getHeadingScale } from '@/lib/reader/headingScale';
import { spacing } from '@/theme';

const TITLE_SCALE = 1.15;

type Props = { document: LibraryDocument };

export function DocumentTitle({ document }: Props) {
  const scale = getHeadingScale(useSettings().settings.fontScale);
  return (
    <View style={styles.title}>
      <Typography selectable variant="lawHeading" role="heading" scale={scale * TITLE_SCALE}>
        {document.title}
      </Typography>
      {document.subtitle ? (
        <Typography selectable color="textSecondary">
          {document.subtitle}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { gap: spacing.xs },
});
