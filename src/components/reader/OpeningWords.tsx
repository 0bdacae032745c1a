import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { selectExcerptBlocks } from '@/lib/reader/excerpt';
import { getHeadingScale } from '@/lib/reader/headingScale';
import { createThemedStyles, spacing } from '@/theme';

function formatOpeningWords(body: string, pinpoint: string): string {
  const blocks = selectExcerptBlocks(body, pinpoint);
  const paragraphIndex = blocks.findIndex(
    (block) => block.type === 'paragraph' && block.pinpoint === pinpoint,
  );
  return blocks
    .slice(0, paragraphIndex)
    .flatMap((block) => (block.type === 'paragraph' ? [block.marker, block.text] : ['…']))
    .filter(Boolean)
    .join(' ');
}

type Props = { body: string; pinpoint: string };

/**
 * Repeats the words that introduce the paragraph at `pinpoint`, which is incomplete without them.
 * They grow less than the law's text, so that the paragraph itself stays on screen.
 */
export function OpeningWords({ body, pinpoint }: Props) {
  const styles = useStyles();
  const scale = getHeadingScale(useSettings().settings.fontScale);
  const openingWords = formatOpeningWords(body, pinpoint);
  if (openingWords === '') return null;
  return (
    <View style={styles.panel}>
      <Typography variant="overline" color="textSecondary" maxFontSizeMultiplier={1.2}>
        Opening words
      </Typography>
      <Typography selectable variant="excerpt" scale={scale} maxFontSizeMultiplier={1.2}>
        {openingWords}
      </Typography>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    gap: 2,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.primary,
  },
}));
