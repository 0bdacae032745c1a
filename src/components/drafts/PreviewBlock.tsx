import { memo } from 'react';
import { Text, View } from 'react-native';

import { Typography } from '@/components/ui/Typography';
import { useSettings } from '@/context/SettingsContext';
import { useTextScale } from '@/hooks/reader/useTextScale';
import { type Block, BLOCK_STYLES, type BlockStyle, type Run } from '@/lib/drafts/documentModel';
import { createThemedStyles, fonts, spacing } from '@/theme';

/** Shrinks the `excerpt` variant, so that a phone's line holds about half of a printed one. */
const TEXT_SCALE = 0.87;
const LABEL_WIDTH = 32;

type TextProps = { runs: Run[]; blockStyle: BlockStyle; scale: number };

function RunsText({ runs, blockStyle, scale }: TextProps) {
  const styles = useStyles();
  const { alignment, isBold, isCapitalized, isUnderlined } = blockStyle;
  return (
    <Typography
      variant="excerpt"
      scale={scale}
      style={[
        // At a phone's width, justification leaves wide spaces between words.
        { textAlign: alignment === 'justify' ? 'left' : alignment },
        isBold && styles.bold,
        isUnderlined && styles.underlined,
      ]}
    >
      {runs.map((run, index) => {
        const text = isCapitalized ? run.text.toUpperCase() : run.text;
        if (!run.isBold && !run.isMissing) return text;
        return (
          <Text key={index} style={[run.isBold && styles.bold, run.isMissing && styles.missing]}>
            {text}
          </Text>
        );
      })}
    </Typography>
  );
}

type Props = { block: Block };

function BlockView({ block: { style, runs, trailingRuns, numbering } }: Props) {
  const styles = useStyles();
  const scale = TEXT_SCALE * useSettings().settings.fontScale;
  const labelWidth = LABEL_WIDTH * useTextScale(scale);
  const blockStyle = BLOCK_STYLES[style];
  const { spaceBeforePoints = 0, indentRatio } = blockStyle;
  const paddingLeft = indentRatio ? '20%' : (numbering?.level ?? 0) * labelWidth;
  return (
    <View
      style={[
        styles.row,
        { paddingTop: spaceBeforePoints / 2, paddingLeft },
        trailingRuns && styles.columns,
      ]}
    >
      {numbering && (
        <Typography variant="excerpt" scale={scale} style={{ minWidth: labelWidth }}>
          {numbering.label}
        </Typography>
      )}
      <View style={trailingRuns ? styles.column : styles.body}>
        <RunsText runs={runs} blockStyle={blockStyle} scale={scale} />
      </View>
      {trailingRuns && (
        <>
          <View style={styles.leader} />
          <View style={styles.column}>
            <RunsText
              runs={trailingRuns}
              blockStyle={{ ...blockStyle, alignment: 'right' }}
              scale={scale}
            />
          </View>
        </>
      )}
    </View>
  );
}

/** Every render of a draft creates new blocks, so they are compared by content. */
export const PreviewBlock = memo(
  BlockView,
  (previous, next) => JSON.stringify(previous.block) === JSON.stringify(next.block),
);

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row' },
  columns: { flexWrap: 'wrap', alignItems: 'flex-end', justifyContent: 'flex-end' },
  body: { flex: 1 },
  column: { maxWidth: '100%' },
  leader: {
    flexGrow: 1,
    minWidth: spacing.md,
    height: 1,
    marginHorizontal: spacing.xs,
    marginBottom: 6,
    backgroundColor: colors.border,
  },
  bold: { fontFamily: fonts.serifSemiBold },
  underlined: { textDecorationLine: 'underline' },
  missing: { color: colors.warning, backgroundColor: colors.warningContainer },
}));
