import { View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { selectExcerptBlocks } from '@/lib/reader/excerpt';
import { createThemedStyles, spacing } from '@/theme';

import { BodyBlockView } from './BodyBlockView';

const TEXT_SCALE = 0.88;

type Props = { body: string; pinpoint: string };

/** Repeats the words that introduce the paragraph at `pinpoint`, which is incomplete without them. */
export function OpeningWords({ body, pinpoint }: Props) {
  const styles = useStyles();
  const scale = useSettings().settings.fontScale * TEXT_SCALE;
  const blocks = selectExcerptBlocks(body, pinpoint);
  const paragraphIndex = blocks.findIndex(
    (block) => block.type === 'paragraph' && block.pinpoint === pinpoint,
  );
  if (paragraphIndex <= 0) return null;
  return (
    <View style={styles.panel}>
      <Typography variant="overline" color="textSecondary" maxFontSizeMultiplier={1.2}>
        Opening words
      </Typography>
      {blocks.slice(0, paragraphIndex).map((block, index) => (
        <BodyBlockView key={index} block={block} scale={scale} />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  panel: {
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.border,
  },
}));
